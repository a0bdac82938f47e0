import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  track: { backgroundColor: colors.hairline, borderRadius: 6, overflow: 'hidden' },
  upright: { height: 88, justifyContent: 'flex-end', backgroundColor: colors.well },
  fill: { borderRadius: 6 },
});
