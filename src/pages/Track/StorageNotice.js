import { Banner } from '../../components/index.js';
import { useRecording } from '../../stores/recording.js';

export function StorageNotice() {
  const storageFull = useRecording((state) => state.storageFull);
  return (
    storageFull && (
      <Banner
        tone="warning"
        icon="harddisk-remove"
        title="Your phone’s storage is full"
        message="Keep Wendwell open until you have saved this session. With a connection, Save uploads it straight away."
      />
    )
  );
}
