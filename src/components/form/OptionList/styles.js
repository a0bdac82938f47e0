import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.tile,
  },
  chosen: { backgroundColor: colors.well, borderColor: colors.control },
  words: { flex: 1 },
});
