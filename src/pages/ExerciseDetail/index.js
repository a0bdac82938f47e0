import { adviseExercise, sessionParts, zoneToday } from '@wendwell/core';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { ZoneLine } from '../../components/exercise/ZoneLine/index.js';
import { Banner, Bullets, Button, Card, Page, Text, Well } from '../../components/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { CAUTIONS, STOP_SIGNS } from '../../content/cautions.js';
import { planReasonText, stepsOf } from '../../content/exercise.js';
import { useProfile, useRule } from '../../stores/records.js';

export function ExerciseDetail({ navigation, route }) {
  const { type } = route.params;
  const { label, icon } = ACTIVITIES[type];
  const advice = useRule(adviseExercise);
  const profile = useProfile();
  const session = advice.sessions.find((each) => each.type === type);

  // A new reading can take this session out of the plan while its page is open.
  if (!session) {
    return (
      <Page icon={icon} title={label}>
        <Banner tone="warning" title="No longer in your plan" message={planReasonText(advice, profile)} />
      </Page>
    );
  }

  const { targetMinutes } = advice.week;
  const track = () => navigation.popTo('Tabs', { screen: 'Track', params: { type } });
  return (
    <Page
      icon={icon}
      title={label}
      subtitle={`${session.minutes} min, ${session.perWeek}× a week`}
      footer={<Button icon="play" label="Start tracking" onPress={track} />}
    >
      <ReadinessAlerts alerts={advice.alerts} />
      {targetMinutes < advice.weeklyMinutes && (
        <Banner
          message={`This week’s target is ${targetMinutes} min in all. While you build up, go out less often or shorten the main part.`}
        />
      )}
      {stepsOf(type, zoneToday(advice, type), sessionParts(session.minutes, advice.cautions)).map((step, index) => (
        <Card
          key={step.title}
          icon={`numeric-${index + 1}-circle-outline`}
          title={step.title}
          aside={<Text variant="value">{`${step.minutes} min`}</Text>}
        >
          <Text>{step.text}</Text>
          <Well>
            <ZoneLine zone={advice.zones[step.zone - 1]} />
          </Well>
        </Card>
      ))}
      <Card icon="shield-check-outline" title="Stay safe">
        <Bullets items={[STOP_SIGNS, ...advice.cautions.map((caution) => CAUTIONS[caution].key)]} />
      </Card>
    </Page>
  );
}
