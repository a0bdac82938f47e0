import { GuestPage } from '../../components/account/GuestPage/index.js';
import { LoadState } from '../../components/index.js';
import { useAccount } from '../../stores/account.js';
import { useServices } from '../../stores/provider.js';

export function StartFailure() {
  const { wake } = useServices();
  const failure = useAccount((state) => state.failure);
  return (
    <GuestPage title="Wendwell" lead="Nothing has been changed or removed." emblemSize={96}>
      <LoadState what="what is saved on this phone" error={failure} onRetry={wake} />
    </GuestPage>
  );
}
