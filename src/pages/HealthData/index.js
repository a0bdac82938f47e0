import { useMemo } from 'react';
import { Button, EmptyState, Page, Row } from '../../components/index.js';
import { RefreshButton } from '../../components/sync/RefreshButton/index.js';
import { SyncBadge } from '../../components/sync/SyncBadge/index.js';
import { useEntries, useProfile } from '../../stores/records.js';
import { formatDateTime } from '../../utils/format.js';
import { READING_TEXT } from '../../utils/readings.js';
import { Trends } from './Trends.js';

const readingsOf = (entry, prefs) =>
  Object.entries(READING_TEXT)
    .filter(([field]) => entry[field] != null)
    .map(([, text]) => text(entry, prefs).replaceAll(' ', '\u00a0'))
    .join(' · ');

export function HealthData({ navigation }) {
  const profile = useProfile();
  const metrics = useEntries('metrics');
  const data = useMemo(() => [...metrics].reverse(), [metrics]);

  const renderItem = ({ item }) => (
    <Row
      icon="clipboard-pulse-outline"
      title={formatDateTime(item.recordedAt)}
      caption={readingsOf(item, profile)}
      badge={<SyncBadge row={item} />}
      onPress={() => navigation.navigate('HealthEntry', { id: item.id })}
    />
  );

  return (
    <Page
      icon="clipboard-pulse-outline"
      title="Health data"
      subtitle="Your readings shape your advice"
      action={<RefreshButton />}
      list={{ data, renderItem }}
      footer={<Button icon="plus" label="Add entry" onPress={() => navigation.navigate('HealthEntry')} />}
    >
      {metrics.length > 0 ? (
        <Trends metrics={metrics} />
      ) : (
        <EmptyState
          icon="clipboard-pulse-outline"
          title="No readings yet"
          caption="Add your weight, blood pressure or blood sugar to see how they change."
        />
      )}
    </Page>
  );
}
