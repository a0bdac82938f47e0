import { useNavigation } from '@react-navigation/native';
import { adviseExercise } from '@wendwell/core';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { WeekCard } from '../../components/exercise/WeekCard/index.js';
import { Button, Card, EmptyState, Page, Row, Segments } from '../../components/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { LOCATION_BLOCKS } from '../../content/location.js';
import { useDevice } from '../../stores/provider.js';
import { useLocationAccess } from '../../stores/recording.js';
import { useEntries, useRule } from '../../stores/records.js';
import { plural } from '../../utils/format.js';
import { LocationNotice } from './LocationNotice.js';
import { SafeZoneCard } from './SafeZoneCard.js';
import { StartButton } from './StartButton.js';

export function Ready({ type, onChoose }) {
  const navigation = useNavigation();
  const { location } = useDevice();
  const advice = useRule(adviseExercise);
  const savedCount = useEntries('activities').length;
  const { access, canAskAgain, request } = useLocationAccess();
  const block = LOCATION_BLOCKS[access];

  const footer = block ? (
    <Button icon="cog-outline" label="Open Settings" onPress={location.openSettings} />
  ) : (
    <StartButton type={type} advice={advice} />
  );
  return (
    <Page key={advice.readiness} icon="walk" title="Track" subtitle="Record a walk, run or ride" footer={footer}>
      {block ? (
        <Card>
          <EmptyState
            icon={block.icon}
            title={block.title}
            caption={block.text}
            action={canAskAgain && { label: 'Ask me again', onPress: request }}
          />
        </Card>
      ) : (
        <>
          <Segments label="Activity" choices={ACTIVITIES} value={type} onChange={onChoose} />
          <ReadinessAlerts alerts={advice.alerts} />
          {access === 'foreground' && <LocationNotice />}
          {advice.readiness !== 'wait' && <SafeZoneCard title="Your safe zone" type={type} advice={advice} />}
        </>
      )}
      <Row
        icon="history"
        title="History"
        caption={plural(savedCount, 'saved session')}
        onPress={() => navigation.navigate('History')}
      />
      <WeekCard advice={advice} tellsReadiness />
    </Page>
  );
}
