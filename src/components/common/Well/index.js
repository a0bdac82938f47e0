import { View } from 'react-native';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

/** A block inside a card: a labelled figure, or any content. */
export function Well({ label, value, caption, style, children }) {
  return (
    <View
      style={[styles.well, style]}
      {...(label && {
        role: 'group',
        accessible: true,
        'aria-label': [`${label}: ${value}`, caption].filter(Boolean).join('. '),
      })}
    >
      {label && <Text variant="subtitle">{label}</Text>}
      {label && <Text variant="value">{value}</Text>}
      {caption && <Text variant="caption">{caption}</Text>}
      {children}
    </View>
  );
}
