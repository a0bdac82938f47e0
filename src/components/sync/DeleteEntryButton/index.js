import { useRecordActions } from '../../../stores/records.js';
import { ConfirmButton } from '../../index.js';

export function DeleteEntryButton({ collection, id, noun }) {
  const { remove } = useRecordActions();
  return (
    <ConfirmButton
      icon="trash-can-outline"
      label="Delete"
      question={`Delete this ${noun}?`}
      message="It goes from all your phones. This can’t be undone."
      onConfirm={() => remove(collection, id)}
    />
  );
}
