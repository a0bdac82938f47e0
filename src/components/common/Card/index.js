import { View } from 'react-native';
import { IconTile } from '../Icon/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

export function Card({ title, titleColor, icon, aside, style, children }) {
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.head}>
          {icon && <IconTile name={icon} round />}
          <Text variant="title" color={titleColor} role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
