import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.6, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.tile },
  // Out of the flow, so that the frame alone decides the size.
  canvas: { position: 'absolute' },
});
