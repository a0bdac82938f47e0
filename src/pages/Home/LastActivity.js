import { useNavigation } from '@react-navigation/native';
import { FigureCard } from '../../components/index.js';
import { SyncBadge } from '../../components/sync/SyncBadge/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { useEntries, useProfile } from '../../stores/records.js';
import { formatDate, formatDistance, formatMinutes } from '../../utils/format.js';

export function LastActivity() {
  const navigation = useNavigation();
  const profile = useProfile();
  const last = useEntries('activities').at(-1);
  if (!last)
    return (
      <FigureCard
        icon="walk"
        label="Last activity"
        value="Start your first walk."
        onPress={() => navigation.navigate('Track')}
      />
    );

  const { label, icon } = ACTIVITIES[last.type];
  return (
    <FigureCard
      icon={icon}
      label="Last activity"
      value={`${label} · ${formatDistance(last.distanceM, profile)}`}
      caption={`${formatDate(last.startedAt)} · ${formatMinutes(last.movingSec)}`}
      badge={<SyncBadge row={last} />}
      onPress={() => navigation.navigate('HistoryDetail', { id: last.id })}
    />
  );
}
