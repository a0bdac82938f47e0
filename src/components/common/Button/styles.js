import { StyleSheet } from 'react-native';
import { centred, colors, faint, radius, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});

export const LOOKS = {
  primary: { ink: colors.onControl, fill: colors.control, pressedFill: colors.controlPressed },
  secondary: { ink: colors.control, fill: colors.wash, pressedFill: colors.tile, edge: colors.tile },
  outline: { ink: colors.control, fill: colors.card, pressedFill: colors.well, edge: colors.outline },
  danger: { ink: colors.error, fill: colors.errorFill, pressedFill: faint(colors.error), edge: colors.error },
  ghost: { ink: colors.control, fill: 'transparent', pressedFill: colors.note },
  link: { ink: colors.accent, fill: 'transparent', pressedFill: colors.note },
  disabled: { ink: colors.control, fill: colors.tile },
};
