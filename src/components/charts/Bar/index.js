import { Animated, View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useEntrance } from '../../../hooks/useEntrance.js';
import { styles } from './styles.js';

/** A bar filled to `share` of its track. It only illustrates: its value must stand beside it as text. */
export function Bar({ share, color = colors.accent, thickness = 8, upright }) {
  const length = useEntrance().interpolate({ inputRange: [0, 1], outputRange: ['0%', `${Math.min(share, 1) * 100}%`] });
  const [along, across] = upright ? ['height', 'width'] : ['width', 'height'];
  return (
    <View aria-hidden style={[styles.track, upright && styles.upright, { [across]: thickness }]}>
      <Animated.View style={[styles.fill, { [along]: length, [across]: thickness, backgroundColor: color }]} />
    </View>
  );
}
