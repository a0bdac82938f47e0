import { StyleSheet } from 'react-native';
import { centred, colors, hairline, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  frame: { ...hairline, height: 250, backgroundColor: colors.well, borderRadius: radius.lg, overflow: 'hidden' },
  live: { height: 180 },
  empty: { ...centred, gap: space.sm, padding: space.lg },
  picture: { flex: 1 },
  legend: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  key: { marginRight: space.sm },
});
