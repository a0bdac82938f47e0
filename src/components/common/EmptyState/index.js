import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Button } from '../Button/index.js';
import { IconTile } from '../Icon/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

export function EmptyState({ icon, picture, title, caption, action }) {
  return (
    <View style={styles.empty}>
      {picture ?? <IconTile name={icon} size={44} fill={colors.tile} />}
      <Text variant="title" centred>
        {title}
      </Text>
      {caption && <Text centred>{caption}</Text>}
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}
