import { StyleSheet } from 'react-native';
import { colors, hairline, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  card: {
    ...hairline,
    borderTopWidth: 4,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    padding: space.md,
    gap: space.sm,
  },
  lying: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2, alignItems: 'flex-start' },
  pressed: { backgroundColor: colors.well },
});
