import { StyleSheet } from 'react-native';
import { centred, colors, radius, shadows, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    backgroundColor: colors.control,
    boxShadow: shadows.tabBar,
  },
  tab: { ...centred, flexGrow: 1, flexBasis: 0, height: sizes.tabBar },
  centreTab: {
    flexGrow: 0,
    flexBasis: sizes.centreTab,
    height: sizes.tabBar + sizes.centreTabRise,
    marginTop: -sizes.centreTabRise,
    justifyContent: 'flex-start',
  },
  pressed: { transform: [{ scale: 0.94 }] },
  disc: {
    ...centred,
    width: sizes.centreTab,
    height: sizes.centreTab,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.tabCentre,
    boxShadow: shadows.centreTab,
  },
  pill: { ...centred, width: '100%', maxWidth: 66, paddingVertical: 3, borderRadius: radius.md },
  centrePill: { maxWidth: 52, paddingVertical: 0, marginTop: 2 },
  activePill: { backgroundColor: colors.tile },
  label: { fontSize: 12, lineHeight: 15, fontWeight: '700' },
});
