import { ActivityIndicator } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Icon } from '../Icon/index.js';
import { Tappable } from '../Tappable/index.js';
import { styles } from './styles.js';

/** `variant` is `tile`, `round` or `bare`. */
export function IconButton({ icon, label, variant = 'tile', busy = false, ...tappable }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      {...tappable}
      style={({ pressed }) => [styles.button, styles[variant], pressed && styles.pressed]}
    >
      {busy ? (
        <ActivityIndicator color={colors.control} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={colors.control} />
      )}
    </Tappable>
  );
}
