import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Icon } from '../Icon/index.js';
import { Tappable } from '../Tappable/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

/** One of a few short `choices`, `{ value: { label, icon } }`: segments in a well, or loose `chips`. */
export function Segments({ label, choices, value, onChange, chips }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !chips && styles.well]}>
      {Object.entries(choices).map(([key, choice]) => {
        const chosen = key === String(value);
        const ink = chosen ? colors.onControl : colors.control;
        return (
          <Tappable
            key={key}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value ?? key)}
            style={({ pressed }) => [
              styles.choice,
              chips ? styles.chip : styles.segment,
              pressed && styles.pressed,
              chosen && styles.chosen,
            ]}
          >
            {choice.icon && !chips && <Icon name={choice.icon} color={ink} />}
            <Text variant="strong" color={ink} centred>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
