import { useTask } from '../../../hooks/useTask.js';
import { useRecordActions } from '../../../stores/records.js';
import { Banner, Button, Columns, ConfirmButton } from '../../index.js';

/** On a row's own page: that it has yet to upload, or why the server refused it and what to do. */
export function SyncNotice({ collection, row }) {
  const { retry, discard } = useRecordActions();
  const retrying = useTask(() => retry(collection, row.id));
  if (!row.unsent) return null;
  if (!row.failure)
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title="Pending sync"
        message="Saved on this phone. It uploads by itself once the server can be reached."
      />
    );
  return (
    <Banner tone="error" title="Sync failed" message={retrying.error?.message ?? row.failure}>
      <Columns least={100}>
        <Button variant="outline" label="Retry" busy={retrying.busy} onPress={retrying.run} />
        <ConfirmButton
          label="Discard"
          question="Discard what wasn’t uploaded?"
          message="It exists only on this phone, so this can’t be undone."
          onConfirm={() => discard(collection, row.id)}
        />
      </Columns>
    </Banner>
  );
}
