import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

export function Input({ invalid, unit, accessory, onBlur, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.copy}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {unit && (
        <Text variant="subtitle" style={styles.unit} aria-hidden>
          {unit}
        </Text>
      )}
      {accessory}
    </View>
  );
}
