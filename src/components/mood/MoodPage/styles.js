import { StyleSheet } from 'react-native';
import { sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  help: { minHeight: sizes.touch, maxWidth: '36%', paddingHorizontal: space.md },
});
