import { useRecordActions, useRecords } from '../../../stores/records.js';
import { IconButton } from '../../index.js';

export function RefreshButton({ variant }) {
  const { refresh } = useRecordActions();
  const refreshing = useRecords((state) => state.refreshing);
  return <IconButton icon="refresh" label="Refresh" variant={variant} busy={refreshing} onPress={refresh} />;
}
