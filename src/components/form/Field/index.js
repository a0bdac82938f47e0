import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <View role="group" aria-label={label} style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="subtitle" color={colors.error} role="alert">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
