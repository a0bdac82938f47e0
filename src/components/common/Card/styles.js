import { StyleSheet } from 'react-native';
import { colors, hairline, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  card: { ...hairline, backgroundColor: colors.card, borderRadius: radius.lg, padding: space.lg, gap: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexBasis: 100 },
});
