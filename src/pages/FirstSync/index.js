import { GuestPage } from '../../components/account/GuestPage/index.js';
import { SignOutButton } from '../../components/account/SignOutButton/index.js';
import { LoadState } from '../../components/index.js';
import { useRecordActions, useRefreshProblem } from '../../stores/records.js';

export function FirstSync() {
  const { refresh } = useRecordActions();
  const problem = useRefreshProblem();
  return (
    <GuestPage title="Wendwell" emblemSize={96}>
      <LoadState what="your records" error={problem} onRetry={refresh} />
      <SignOutButton />
    </GuestPage>
  );
}
