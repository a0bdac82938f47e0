import { adviseExercise } from '@wendwell/core';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { WeekCard } from '../../components/exercise/WeekCard/index.js';
import { Banner, Card, Page, Row, Text } from '../../components/index.js';
import { CAUTIONS, STOP_SIGNS } from '../../content/cautions.js';
import { clearanceNote, STRENGTH_ADVICE } from '../../content/exercise.js';
import { useRule } from '../../stores/records.js';
import { WeeklyPlan } from './WeeklyPlan.js';
import { ZonesCard } from './ZonesCard.js';

export function Exercise({ navigation }) {
  const advice = useRule(adviseExercise);
  const [first, ...others] = advice.cautions.map((caution) => CAUTIONS[caution]);
  return (
    <Page key={advice.readiness} icon="heart-pulse" title="Exercise" subtitle="A plan fitted to your health">
      <ReadinessAlerts alerts={advice.alerts} />
      {advice.needsClearance && (
        <Banner
          tone="warning"
          icon="stethoscope"
          title="Get medical clearance"
          message={clearanceNote(advice.clearanceCauses)}
        />
      )}
      {first && (
        <Banner
          tone="warning"
          title={first.title}
          message={first.key}
          action={{
            label: others.length > 0 ? `See your ${others.length + 1} cautions` : 'More on this caution',
            onPress: () => navigation.navigate('Cautions'),
          }}
        />
      )}
      <WeekCard advice={advice} tellsReadiness />
      <WeeklyPlan advice={advice} />
      <ZonesCard zones={advice.zones} />
      <Card icon="hand-back-right-outline" title="Signs to stop">
        <Text>{STOP_SIGNS}</Text>
      </Card>
      <Card icon="dumbbell" title="Two strength days">
        <Text>{STRENGTH_ADVICE}</Text>
      </Card>
      <Row
        icon="book-open-variant"
        title="Where the advice comes from"
        caption="General guidance, and its sources"
        onPress={() => navigation.navigate('Sources')}
      />
    </Page>
  );
}
