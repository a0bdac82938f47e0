import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  listHead: { gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
