import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { styles } from './styles.js';

export function Icon({ name, size = 20, color = colors.accent }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({ name, size = 36, color, fill = colors.wash, round }) {
  return (
    <View style={[styles.tile, round && styles.round, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}
