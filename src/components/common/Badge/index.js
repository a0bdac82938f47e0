import { View } from 'react-native';
import { tones } from '../../../constants/theme.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

export function Badge({ label, tone = 'info' }) {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Dot color={ink} />
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

export const Dot = ({ color, size = 7 }) => (
  <View style={[styles.dot, { backgroundColor: color, width: size, height: size }]} />
);
