import { useProfile } from '../../../stores/records.js';
import { Badge, Inline } from '../../index.js';

const STATUSES = {
  pending: { label: 'Worker: Pending', tone: 'warning' },
  approved: { label: 'Worker: Approved', tone: 'success' },
  rejected: { label: 'Worker: Rejected', tone: 'error' },
};

export function WorkerBadge() {
  const status = STATUSES[useProfile().workerStatus];
  if (!status) return null;
  return (
    <Inline>
      <Badge {...status} />
    </Inline>
  );
}
