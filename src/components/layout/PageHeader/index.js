import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { IconTile } from '../../common/Icon/index.js';
import { IconButton } from '../../common/IconButton/index.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

// The header doesn't scroll, so it must leave room for the page at the largest text sizes.
const LARGEST_SCALE = 1.3;

export function PageHeader({ icon, title, subtitle, action, onBack }) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Go back" onPress={onBack} />}
      {!(onBack && action) && <IconTile name={icon} size={42} color={colors.control} fill={colors.tile} />}
      <View style={styles.words}>
        <Text variant="header" role="heading" maxFontSizeMultiplier={LARGEST_SCALE}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="subtitle" numberOfLines={2} maxFontSizeMultiplier={LARGEST_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
