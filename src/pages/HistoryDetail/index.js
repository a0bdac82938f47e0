import { LoadState, Page } from '../../components/index.js';
import { DeleteEntryButton } from '../../components/sync/DeleteEntryButton/index.js';
import { SyncNotice } from '../../components/sync/SyncNotice/index.js';
import { ActivityFigures } from '../../components/tracking/ActivityFigures/index.js';
import { SavedRoute } from '../../components/tracking/SavedRoute/index.js';
import { SplitsCard } from '../../components/tracking/SplitsCard/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { useLoad } from '../../hooks/useLoad.js';
import { useOpenEntry } from '../../hooks/useOpenEntry.js';
import { useRecordActions } from '../../stores/records.js';
import { formatDateTime } from '../../utils/format.js';

export function HistoryDetail({ route: { params } }) {
  const activity = useOpenEntry('activities', params.id);
  const { value: route, error, reload } = useLoad(useRecordActions().readRoute, params.id);
  if (!activity) return null;

  const { label, noun, icon } = ACTIVITIES[activity.type];
  return (
    <Page icon={icon} title={label} subtitle={formatDateTime(activity.startedAt)}>
      <SyncNotice collection="activities" row={activity} />
      {route ? <SavedRoute route={route} /> : <LoadState what="the route" error={error} onRetry={reload} />}
      <ActivityFigures activity={activity} />
      {route && <SplitsCard type={activity.type} route={route} />}
      <DeleteEntryButton collection="activities" id={activity.id} noun={noun} />
    </Page>
  );
}
