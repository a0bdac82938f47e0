import { useState } from 'react';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { Banner, Button, Dialog, Text } from '../../components/index.js';
import { planReasonText } from '../../content/exercise.js';
import { LOCATION_DISCLOSURE, LOCATION_PROMPT_HINT } from '../../content/location.js';
import { useTask } from '../../hooks/useTask.js';
import { usePreference } from '../../stores/preferences.js';
import { useLocationAccess, useRecorder } from '../../stores/recording.js';
import { useProfile } from '../../stores/records.js';

/** Start, by way of the advice and the location disclosure when they are due. Advice never locks it. */
export function StartButton({ type, advice }) {
  const profile = useProfile();
  const recorder = useRecorder();
  const { allowed, request } = useLocationAccess();
  const [warnedTypes, setWarnedTypes] = usePreference('warnedTypes');
  const [step, setStep] = useState(null);

  const isOffPlan = advice.ruledOut.includes(type) && !warnedTypes.includes(type);
  const start = useTask(async () => {
    setStep(null);
    if (allowed || (await request())) await recorder.start(type);
  });
  const goOn = () => (allowed ? start.run() : setStep('disclosure'));
  const notNow = { label: 'Not now', onPress: () => setStep(null) };

  function startAnyway() {
    if (isOffPlan) setWarnedTypes([...warnedTypes, type]);
    goOn();
  }

  // One dialog serves both steps, since iOS can't present a second while the first is closing.
  const dialogs = {
    advice: (
      <Dialog
        title="Before you start"
        confirm={{ label: 'Start anyway', variant: 'outline', onPress: startAnyway }}
        cancel={{ ...notNow, variant: 'primary' }}
      >
        <ReadinessAlerts alerts={advice.alerts} offersReading={false} />
        {isOffPlan && (
          <Banner tone="warning" title="This is not in your plan" message={planReasonText(advice, profile)} />
        )}
      </Dialog>
    ),
    disclosure: (
      <Dialog
        title="Use your location?"
        message={LOCATION_DISCLOSURE}
        confirm={{ label: 'Continue', onPress: start.run }}
        cancel={notNow}
      >
        <Text>{LOCATION_PROMPT_HINT}</Text>
      </Dialog>
    ),
  };

  return (
    <>
      <Banner tone="error" message={start.error?.message} />
      <Button
        icon="play"
        label="Start"
        busy={start.busy}
        onPress={advice.readiness === 'wait' || isOffPlan ? () => setStep('advice') : goOn}
      />
      {dialogs[step]}
    </>
  );
}
