import { useAccountActions } from '../../../stores/account.js';
import { useRecording } from '../../../stores/recording.js';
import { useRecords } from '../../../stores/records.js';
import { plural } from '../../../utils/format.js';
import { Banner, ConfirmButton } from '../../index.js';

export function SignOutButton({ variant = 'ghost' }) {
  const { signOut } = useAccountActions();
  const unsentCount = useRecords((state) => state.unsentCount);
  const hasSession = useRecording((state) => state.session !== null);
  return (
    <ConfirmButton
      variant={variant}
      icon="logout"
      label="Sign out"
      question="Sign out?"
      message="You will need your password to sign in again."
      onConfirm={signOut}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          message={`${plural(unsentCount, 'entry has', 'entries have')} not been uploaded. Unsent entries stay on this phone until you sign in here again.`}
        />
      )}
      {hasSession && (
        <Banner
          tone="warning"
          message="Tracking stops. Your session so far waits on this phone until you sign in here again."
        />
      )}
    </ConfirmButton>
  );
}
