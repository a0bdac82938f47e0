import { StyleSheet } from 'react-native';
import { centred, colors, radius, shadows, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  scrim: { ...centred, flex: 1, padding: space.lg, backgroundColor: colors.scrim },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    boxShadow: shadows.dialog,
  },
  content: { padding: space.lg, gap: space.md },
  answers: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
