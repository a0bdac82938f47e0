import { useNavigation } from '@react-navigation/native';
import { Badge, Banner, Button, Row, Stack, Text } from '../../components/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { ASK_ABOUT_RUNNING, planReasonText, zoneName, ZONES } from '../../content/exercise.js';
import { useProfile } from '../../stores/records.js';

export function WeeklyPlan({ advice }) {
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <Stack gap="sm">
      <Text variant="title" role="heading" aria-level={2}>{`Your plan: ${advice.weeklyMinutes} min a week`}</Text>
      <Text>{planReasonText(advice, profile)}</Text>
      {advice.planReason === 'no_weight' && (
        <Button variant="outline" label="Add your weight" onPress={() => navigation.navigate('HealthEntry')} />
      )}
      {advice.sessions.map(({ type, minutes, perWeek, zone }) => (
        <Row
          key={type}
          icon={ACTIVITIES[type].icon}
          title={ACTIVITIES[type].label}
          caption={`${minutes} min, ${perWeek}× a week`}
          badge={<Badge tone={ZONES[zone].tone} label={zoneName(zone)} />}
          onPress={() => navigation.navigate('ExerciseDetail', { type })}
        />
      ))}
      {!advice.ruledOut.includes('cycle') && <Text variant="subtitle">No bike? Any ride can be walked instead.</Text>}
      {advice.askAboutRunning && <Banner icon="run" message={ASK_ABOUT_RUNNING} />}
    </Stack>
  );
}
