import { hasSelfHarmFlag, MOOD_AREAS, scoreMood } from '@wendwell/core';
import { useEffect, useState } from 'react';
import { Bar, Button, Columns, LeaveGuard, Text } from '../../components/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { SCREENING_NOTE } from '../../content/mood.js';
import { useDevice } from '../../stores/provider.js';
import { Question } from './Question.js';

const COUNT = MOOD_AREAS.length;

export function MoodCheck({ navigation, route }) {
  const { keep } = route.params;
  const { clock, newId } = useDevice();
  const [answers, setAnswers] = useState(() => MOOD_AREAS.map(() => null));
  const [step, setStep] = useState(0);
  const [check, setCheck] = useState(null);

  // The result page does the saving, beneath the support page, so that support never waits on it.
  useEffect(() => {
    if (!check) return;
    navigation.replace('MoodResult', { check, keep });
    if (check.selfHarmFlag) navigation.navigate('MoodSupport', { beforeResult: true });
  }, [check, keep, navigation]);

  function finish() {
    const finished = { id: newId(), takenAt: clock.now().toISOString(), answers, ...scoreMood(answers) };
    setCheck((first) => first ?? finished);
  }

  const next =
    step === COUNT - 1 ? { label: 'Finish', onPress: finish } : { label: 'Next', onPress: () => setStep(step + 1) };
  const footer = (
    <Columns least={80}>
      <Button variant="secondary" label="Back" onPress={step === 0 ? navigation.goBack : () => setStep(step - 1)} />
      <Button disabled={answers[step] === null} {...next} />
    </Columns>
  );

  return (
    <MoodPage title="Mood check" subtitle={`Question ${step + 1} of ${COUNT}`} footer={footer}>
      <Bar share={(step + 1) / COUNT} thickness={4} />
      <Question
        key={step}
        area={MOOD_AREAS[step]}
        answer={answers[step]}
        onAnswer={(answer) => setAnswers(answers.map((other, index) => (index === step ? answer : other)))}
      />
      <Text variant="caption">{keep ? SCREENING_NOTE : `${SCREENING_NOTE} Nothing will be saved.`}</Text>
      <LeaveGuard
        active={answers[0] !== null && !check}
        title="Leave the check?"
        message="Your answers so far won’t be saved. You can start again at any time."
        onLeave={() => hasSelfHarmFlag(answers) && navigation.navigate('MoodSupport')}
      />
    </MoodPage>
  );
}
