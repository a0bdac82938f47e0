import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { EmptyState, Inline, Page, Row, Text } from '../../components/index.js';
import { RefreshButton } from '../../components/sync/RefreshButton/index.js';
import { SyncBadge } from '../../components/sync/SyncBadge/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { useEntries, useProfile } from '../../stores/records.js';
import { formatDayTime, formatDistance, formatMinutes, plural } from '../../utils/format.js';
import { withMonthTotals } from '../../utils/months.js';
import { styles } from './styles.js';
import { WeeksChart } from './WeeksChart.js';

export function History({ navigation }) {
  const profile = useProfile();
  const activities = useEntries('activities');
  const data = useMemo(() => withMonthTotals(activities), [activities]);

  function renderItem({ item }) {
    const [distance, minutes] = [formatDistance(item.distanceM, profile), formatMinutes(item.movingSec)];
    if (item.month) {
      return (
        <Inline spread style={styles.month}>
          <Text variant="title" role="heading" aria-level={2}>
            {format(new Date(item.month), 'MMMM yyyy')}
          </Text>
          <Text variant="subtitle">{`${plural(item.count, 'session')} · ${distance} · ${minutes}`}</Text>
        </Inline>
      );
    }
    const { label, icon } = ACTIVITIES[item.type];
    return (
      <Row
        icon={icon}
        title={`${label} · ${distance}`}
        caption={`${formatDayTime(item.startedAt)} · ${minutes}`}
        badge={<SyncBadge row={item} />}
        onPress={() => navigation.navigate('HistoryDetail', { id: item.id })}
      />
    );
  }

  const track = { label: 'Go to Track', onPress: () => navigation.popTo('Tabs', { screen: 'Track' }) };
  return (
    <Page
      icon="history"
      title="History"
      subtitle="Your saved sessions"
      action={<RefreshButton />}
      list={{ data, renderItem }}
    >
      {activities.length > 0 ? (
        <WeeksChart activities={activities} />
      ) : (
        <EmptyState
          icon="walk"
          title="Start your first walk."
          caption="Each session that you save appears here, with its route."
          action={track}
        />
      )}
    </Page>
  );
}
