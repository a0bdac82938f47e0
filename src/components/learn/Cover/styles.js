import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.6, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.tile },
  small: { width: 56, aspectRatio: 1 },
});
