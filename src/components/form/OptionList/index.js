import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Icon } from '../../common/Icon/index.js';
import { Tappable } from '../../common/Tappable/index.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

const MARKS = { radio: ['circle-outline', 'check-circle'], checkbox: ['checkbox-blank-outline', 'checkbox-marked'] };

/** Rows for `choices`, `{ value: { label, hint } }`: checkboxes when `value` is a list, radios otherwise. */
export function OptionList({ label, choices, value, onChange }) {
  const many = Array.isArray(value);
  const role = many ? 'checkbox' : 'radio';
  const toggled = (key) => (value.includes(key) ? value.filter((other) => other !== key) : [...value, key]);
  return (
    <View {...(!many && { role: 'radiogroup', 'aria-label': label })} style={styles.list}>
      {Object.entries(choices).map(([key, choice]) => {
        const chosen = many ? value.includes(key) : key === String(value);
        return (
          <Tappable
            key={key}
            role={role}
            aria-checked={chosen}
            onPress={() => onChange(many ? toggled(key) : (choice.value ?? key))}
            style={({ pressed }) => [styles.option, (chosen || pressed) && styles.chosen]}
          >
            <View style={styles.words}>
              <Text variant="strong">{choice.label}</Text>
              {choice.hint && <Text variant="subtitle">{choice.hint}</Text>}
            </View>
            <Icon name={MARKS[role][Number(chosen)]} size={24} color={chosen ? colors.control : colors.inputEdge} />
          </Tappable>
        );
      })}
    </View>
  );
}
