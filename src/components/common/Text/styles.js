import { StyleSheet } from 'react-native';
import { type } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  ...type,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
