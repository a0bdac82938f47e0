import { Badge } from '../../index.js';

export function SyncBadge({ row }) {
  if (!row.unsent) return null;
  return row.failure ? <Badge tone="error" label="Sync failed" /> : <Badge tone="warning" label="Pending sync" />;
}
