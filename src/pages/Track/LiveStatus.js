import { Badge, Banner, Inline } from '../../components/index.js';
import { useLocationAccess } from '../../stores/recording.js';
import { useSignal } from './useSignal.js';

// It takes a few steps to tell walking from GPS drift.
const SETTING_OFF_MS = 8000;

export function LiveStatus({ session, now }) {
  const { allowed } = useLocationAccess();
  const { label, tone, note, counts } = useSignal(now);

  if (session.status === 'paused') {
    return (
      <Inline>
        <Badge tone="warning" label="Paused: nothing is counted" />
      </Inline>
    );
  }

  if (!allowed) return null;

  const isStill = counts && session.odometer.speedMps === 0 && now - session.changedAt > SETTING_OFF_MS;
  return (
    <>
      <Inline spread>
        {isStill ? <Badge tone="warning" label="Not moving" /> : <Badge tone="accent" label="Recording" />}
        <Badge tone={tone} label={label} />
      </Inline>
      <Banner tone={tone} icon="satellite-variant" message={note} />
    </>
  );
}
