import { useAccountActions } from '../../../stores/account.js';
import { useUser } from '../../../stores/provider.js';
import { useRecording } from '../../../stores/recording.js';
import { useRecords } from '../../../stores/records.js';
import { plural } from '../../../utils/format.js';
import { Banner, ConfirmButton } from '../../index.js';

const DELETION =
  'You asked to delete this account, and the server has not confirmed it. Signing out clears this phone, unsent entries too. Sign in again to see whether the account is gone.';
const SESSION = 'Tracking stops. Your session so far waits on this phone until you sign in here again.';
const unsent = (count) =>
  `${plural(count, 'entry has', 'entries have')} not been uploaded. Unsent entries stay on this phone until you sign in here again.`;

function Warnings() {
  const { deletion } = useUser();
  const unsentCount = useRecords((state) => state.unsentCount);
  const hasSession = useRecording((state) => state.session !== null);
  if (deletion.isAsked()) return <Banner tone="warning" message={DELETION} />;
  return (
    <>
      <Banner tone="warning" message={unsentCount > 0 && unsent(unsentCount)} />
      <Banner tone="warning" message={hasSession && SESSION} />
    </>
  );
}

export function SignOutButton({ variant = 'ghost' }) {
  const { signOut } = useAccountActions();
  return (
    <ConfirmButton
      variant={variant}
      icon="logout"
      label="Sign out"
      question="Sign out?"
      message="You will need your password to sign in again."
      onConfirm={signOut}
    >
      <Warnings />
    </ConfirmButton>
  );
}
