import { useState } from 'react';
import { useTask } from '../../../hooks/useTask.js';
import { Banner } from '../Banner/index.js';
import { Button } from '../Button/index.js';
import { Dialog } from '../Dialog/index.js';

/** A button for what can't be undone. It asks first, and shows a failure inside the question. */
export function ConfirmButton({ question, message, confirmLabel, onConfirm, children, ...button }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const task = useTask(() => onConfirm().then(close));
  return (
    <>
      <Button variant="danger" {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={question}
          message={message}
          confirm={{ label: confirmLabel ?? button.label, variant: 'danger', busy: task.busy, onPress: task.run }}
          cancel={{ onPress: close }}
        >
          {children}
          <Banner tone="error" message={task.error?.message} />
        </Dialog>
      )}
    </>
  );
}
