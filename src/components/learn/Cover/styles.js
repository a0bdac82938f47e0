import { StyleSheet } from 'react-native';
import { radius } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.6, borderRadius: radius.md, overflow: 'hidden' },
  small: { width: 56, aspectRatio: 1 },
});
