import { StyleSheet } from 'react-native';
import { centred, colors, hairline, radius, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  // Wider than the gutter allows, so that seven thumb-sized days fit on the narrowest phone.
  grid: {
    ...hairline,
    marginHorizontal: -space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.lg,
  },
  head: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: { ...centred, height: sizes.touch, borderRadius: radius.md },
  pressed: { backgroundColor: colors.tile },
  chosen: { backgroundColor: colors.control },
});
