import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.controlPressed },
  words: { flex: 1 },
});
