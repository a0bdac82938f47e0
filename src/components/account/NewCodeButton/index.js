import { useState } from 'react';
import { useTask } from '../../../hooks/useTask.js';
import { Banner, Button } from '../../index.js';

/** Mails another code, and says how that went. `firstProblem` shows until then. */
export function NewCodeButton({ send, firstProblem }) {
  const [sent, setSent] = useState(false);
  const task = useTask(() => send().then(() => setSent(true)));
  const problem = task.error?.message ?? (!sent && firstProblem);
  return (
    <>
      <Button variant="outline" label="Resend code" busy={task.busy} onPress={task.run} />
      {!task.busy && (
        <Banner tone={problem ? 'error' : 'success'} message={problem || (sent && 'A new code is on its way.')} />
      )}
    </>
  );
}
