import { StyleSheet } from 'react-native';
import { centred, colors, radius, sizes } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  button: { ...centred, width: sizes.touch, height: sizes.touch, borderRadius: radius.md },
  tile: { backgroundColor: colors.note },
  round: { backgroundColor: colors.tile, borderRadius: radius.pill },
  pressed: { backgroundColor: colors.outline },
});
