import { View } from 'react-native';
import { tones } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { Button } from '../Button/index.js';
import { Icon } from '../Icon/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

/** Shows nothing without a `message`. `action` is a button's props. */
export function Banner({ tone = 'info', icon, title, message, action, children }) {
  useAnnouncement(tone === 'error' && message);
  if (!message) return null;
  const { ink, fill } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: `${ink}55` }]}
    >
      <Icon name={icon ?? tones[tone].icon} color={ink} />
      <View style={styles.body}>
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        <Text color={ink}>{message}</Text>
        {action && <Button variant="outline" style={styles.action} {...action} />}
        {children}
      </View>
    </View>
  );
}
