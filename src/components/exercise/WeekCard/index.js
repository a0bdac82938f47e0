import { Badge, Bar, Card, Text } from '../../index.js';
import { QuietReadiness } from '../QuietReadiness/index.js';

export function WeekCard({ advice, caption, tellsReadiness }) {
  const { doneMinutes, targetMinutes } = advice.week;
  const ramp = targetMinutes < advice.weeklyMinutes && `The target grows with you, up to ${advice.weeklyMinutes} min.`;
  return (
    <Card
      icon="calendar-week"
      title="This week"
      aside={doneMinutes >= targetMinutes && <Badge tone="success" label="Target met" />}
    >
      <Text variant="value">{`${doneMinutes} of ${targetMinutes} min`}</Text>
      <Bar share={doneMinutes / targetMinutes} />
      <Text variant="caption">{['Counts tracked minutes only.', caption, ramp].filter(Boolean).join(' ')}</Text>
      {tellsReadiness && <QuietReadiness advice={advice} />}
    </Card>
  );
}
