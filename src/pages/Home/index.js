import { adviseExercise } from '@wendwell/core';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { WeekCard } from '../../components/exercise/WeekCard/index.js';
import { Button, Columns, Page, Row } from '../../components/index.js';
import { useRule } from '../../stores/records.js';
import { BmiCard } from './BmiCard.js';
import { Greeting } from './Greeting.js';
import { LastActivity } from './LastActivity.js';
import { LastMood } from './LastMood.js';
import { RejectionNotice } from './RejectionNotice.js';
import { SyncStatus } from './SyncStatus.js';

export function Home({ navigation }) {
  const advice = useRule(adviseExercise);
  // The key takes the page back to its top, where a new alert is.
  return (
    <Page key={advice.readiness}>
      <Greeting />
      <ReadinessAlerts alerts={advice.alerts} />
      <RejectionNotice />
      <SyncStatus />
      <Columns least={150}>
        <Button icon="play" label="Start activity" onPress={() => navigation.navigate('Track')} />
        <Button
          variant="outline"
          icon="head-heart-outline"
          label="Mood check"
          onPress={() => navigation.navigate('MoodIntro')}
        />
      </Columns>
      <BmiCard />
      <WeekCard advice={advice} tellsReadiness />
      <LastActivity />
      <LastMood />
      <Row
        icon="clipboard-pulse-outline"
        title="Health data"
        caption="Weight, blood pressure and blood sugar"
        onPress={() => navigation.navigate('HealthData')}
      />
      <Row
        icon="book-open-page-variant-outline"
        title="Learn"
        caption="Short reads for daily habits"
        onPress={() => navigation.navigate('Learn')}
      />
    </Page>
  );
}
