import { StyleSheet } from 'react-native';
import { radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { borderRadius: radius.pill },
});
