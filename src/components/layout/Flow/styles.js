import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: space.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline, paddingTop: space.md },
});
