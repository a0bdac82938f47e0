import { describePerson } from '@wendwell/core';
import { Banner, Card, Columns, Stack, Text, Well } from '../../components/index.js';
import { explainBmr, explainGoal, explainTdee, floorNote } from '../../content/nutrition.js';
import { useHealthRecords, useRule } from '../../stores/records.js';
import { formatKcal } from '../../utils/format.js';

export function EnergyCard({ plan }) {
  const { profile, goal } = useHealthRecords();
  const person = useRule(describePerson);
  return (
    <Card icon="fire" title="Daily calorie target">
      <Stack gap="xs">
        <Text variant="lead">{formatKcal(plan.goalKcal)}</Text>
        <Text>{explainGoal(plan, goal, profile)}</Text>
      </Stack>
      {plan.isAtFloor && <Banner message={floorNote(plan)} />}
      <Columns>
        <Well label="BMR" value={formatKcal(plan.bmr)} />
        <Well label="TDEE" value={formatKcal(plan.tdee)} />
      </Columns>
      <Text variant="subtitle">{explainBmr(person, profile)}</Text>
      <Text variant="subtitle">{explainTdee(person)}</Text>
    </Card>
  );
}
