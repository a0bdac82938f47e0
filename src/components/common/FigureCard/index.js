import { View } from 'react-native';
import { colors, faint } from '../../../constants/theme.js';
import { Icon, IconTile } from '../Icon/index.js';
import { Tappable } from '../Tappable/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

/** One figure. It lies in a row when it leads somewhere, and stands with its icon on top when it doesn't. */
export function FigureCard({ icon, color = colors.accent, label, value, caption, badge, onPress, style }) {
  const frame = [styles.card, { borderTopColor: color }, style];
  const content = (
    <>
      <IconTile name={icon} size={onPress ? 52 : 36} color={color} fill={faint(color)} />
      <View style={onPress && styles.words}>
        <Text variant="subtitle">{label}</Text>
        <Text variant="value">{value}</Text>
        {caption && <Text variant="caption">{caption}</Text>}
        {badge}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View
        role="group"
        accessible
        aria-label={[`${label}: ${value}`, caption].filter(Boolean).join('. ')}
        style={frame}
      >
        {content}
      </View>
    );
  }
  return (
    <Tappable role="button" onPress={onPress} style={({ pressed }) => [frame, styles.lying, pressed && styles.pressed]}>
      {content}
      <Icon name="chevron-right" size={24} color={colors.control} />
    </Tappable>
  );
}
