import { useNavigation } from '@react-navigation/native';
import { ACTIVITIES } from '../../../constants/labels.js';
import { colors } from '../../../constants/theme.js';
import { useLocationAccess, useRecording } from '../../../stores/recording.js';
import { useProfile } from '../../../stores/records.js';
import { formatDistance } from '../../../utils/format.js';
import { Tappable } from '../../common/Tappable/index.js';
import { Icon, Text } from '../../index.js';
import { styles } from './styles.js';

function describe({ type, status, wasCutOff }, hasLocation) {
  const { label, noun } = ACTIVITIES[type];
  if (status === 'stopped') return `${label} not saved yet`;
  if (status === 'paused') return `${label} ${wasCutOff ? 'recovered' : 'paused'}`;
  return hasLocation ? `Recording your ${noun}` : `Your ${noun} has lost location`;
}

/** Shows on the other tabs that a session is under way, and leads to it. */
export function RecordingStrip() {
  const navigation = useNavigation();
  const profile = useProfile();
  const { access, allowed } = useLocationAccess();
  const text = useRecording(
    ({ session }) =>
      session &&
      `${describe(session, allowed || access === 'unknown')} · ${formatDistance(session.odometer.distanceM, profile)}`,
  );
  if (!text) return null;
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate('Track')}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <Icon name="record-circle-outline" color={colors.onControl} />
      <Text variant="strong" color={colors.onControl} style={styles.words}>
        {text}
      </Text>
      <Icon name="chevron-right" size={24} color={colors.onControl} />
    </Tappable>
  );
}
