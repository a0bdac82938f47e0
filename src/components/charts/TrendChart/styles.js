import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';

export const EDGE = { left: 32, bottom: 26, inset: 9 };

export const styles = StyleSheet.create({
  plot: { height: 180 },
  empty: { paddingVertical: space.xl },
  tick: { position: 'absolute', width: EDGE.left - 6, marginTop: -9, textAlign: 'right' },
  dates: {
    position: 'absolute',
    left: EDGE.left,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  oneDate: { justifyContent: 'center' },
});
