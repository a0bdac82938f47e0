import { ActivityIndicator } from 'react-native';
import { Icon } from '../Icon/index.js';
import { Tappable } from '../Tappable/index.js';
import { Text } from '../Text/index.js';
import { LOOKS, styles } from './styles.js';

export function Button({ label, icon, variant = 'primary', busy = false, disabled = false, onPress, style, ...props }) {
  const { ink, fill, pressedFill, edge = fill } = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centred>
        {label}
      </Text>
    </Tappable>
  );
}
