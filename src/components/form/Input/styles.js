import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputEdge,
  },
  focused: { borderColor: colors.heading, boxShadow: `0 0 0 1px ${colors.heading}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: space.md,
    fontSize: 16,
    color: colors.figure,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { height: 220, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: space.md },
});
