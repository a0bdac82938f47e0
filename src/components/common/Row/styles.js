import { StyleSheet } from 'react-native';
import { colors, hairline, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  row: {
    ...hairline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 72,
    padding: space.md,
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.md,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  pressed: { backgroundColor: colors.well },
});
