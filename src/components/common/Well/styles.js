import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  well: { backgroundColor: colors.well, borderRadius: radius.md, padding: space.md, gap: 2 },
});
