import { StyleSheet } from 'react-native';
import { centred, colors, hairline, radius, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  well: { ...hairline, gap: 0, padding: space.xs, backgroundColor: colors.well, borderRadius: radius.md },
  choice: { ...centred, flexDirection: 'row', gap: space.xs, minHeight: sizes.touch, minWidth: sizes.touch },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.sm },
  chip: { ...hairline, paddingHorizontal: space.lg, backgroundColor: colors.card, borderRadius: radius.pill },
  pressed: { backgroundColor: colors.tile },
  chosen: { backgroundColor: colors.control },
});
