import { useNavigation } from '@react-navigation/native';
import { toShown, unitOf } from '@wendwell/core';
import { TrendChart } from '../../components/charts/TrendChart/index.js';
import { Badge, Banner, Button, Card, Text } from '../../components/index.js';
import { TimeToTarget } from '../../components/nutrition/TimeToTarget/index.js';
import { GOAL_CHOICES } from '../../constants/labels.js';
import { LAPSES } from '../../content/nutrition.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useHealthRecords } from '../../stores/records.js';
import { seriesOf } from '../../utils/series.js';

export function TargetCard({ plan }) {
  const navigation = useNavigation();
  const { profile, goal, metrics } = useHealthRecords();
  const [weighings] = usePeriod(
    'metrics',
    metrics.filter(({ weightKg }) => weightKg != null),
  );
  const target = plan.goalType === 'maintain' ? undefined : toShown('weight', goal.targetWeightKg, profile);
  return (
    <Card
      icon="flag-outline"
      title="Weight goal"
      aside={<Badge tone="accent" label={GOAL_CHOICES[plan.goalType].label} />}
    >
      <Banner {...LAPSES[plan.lapse]} />
      <TimeToTarget plan={plan} goal={goal} />
      <TrendChart
        lines={[{ name: 'Weight', points: seriesOf(weighings, 'weightKg', profile) }]}
        unit={unitOf('weight', profile).symbol}
        target={target}
      />
      {target !== undefined && <Text variant="caption">The dashed line is your target.</Text>}
      <Button
        variant="outline"
        icon="pencil-outline"
        label="Edit goal"
        onPress={() => navigation.navigate('EditGoal')}
      />
    </Card>
  );
}
