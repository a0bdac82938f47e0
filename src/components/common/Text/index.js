import { Text as NativeText } from 'react-native';
import { styles } from './styles.js';

/** `variant` names a style of the theme's `type`. */
export function Text({ variant = 'copy', color, centred, style, ...props }) {
  return (
    <NativeText
      style={[styles.base, styles[variant], color && { color }, centred && styles.centred, style]}
      {...props}
    />
  );
}
