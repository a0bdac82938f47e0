import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

export function Bullets({ items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text color={colors.accent} aria-hidden>
            •
          </Text>
          <Text style={styles.words}>{item}</Text>
        </View>
      ))}
    </View>
  );
}
