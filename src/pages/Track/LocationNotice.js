import { Banner } from '../../components/index.js';
import { FOREGROUND_ONLY, LOCATION_BLOCKS } from '../../content/location.js';
import { useDevice } from '../../stores/provider.js';
import { useLocationAccess, useRecorder } from '../../stores/recording.js';

const KEPT = 'No distance is being counted. What you have recorded is kept.';

/** What is wrong with location access, if anything, and the way to mend it. */
export function LocationNotice() {
  const { location } = useDevice();
  const { access, request } = useLocationAccess();
  const { watch } = useRecorder();
  const settings = { label: 'Open Settings', onPress: location.openSettings };
  const block = LOCATION_BLOCKS[access];

  if (block) return <Banner tone="error" icon={block.icon} title={block.title} message={KEPT} action={settings} />;
  if (access === 'unasked') {
    return (
      <Banner
        tone="error"
        title="Location permission has run out"
        message={KEPT}
        action={{ label: 'Allow location', onPress: () => request().then(() => watch()) }}
      />
    );
  }
  return access === 'foreground' && <Banner tone="warning" message={FOREGROUND_ONLY} action={settings} />;
}
