import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Icon, IconTile } from '../Icon/index.js';
import { Tappable } from '../Tappable/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

export function Row({ icon, picture, title, caption, badge, onPress }) {
  return (
    <Tappable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      {picture ?? <IconTile name={icon} size={38} round />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {caption && <Text variant="subtitle">{caption}</Text>}
        </View>
        {badge}
      </View>
      <Icon name="chevron-right" size={24} color={colors.control} />
    </Tappable>
  );
}
