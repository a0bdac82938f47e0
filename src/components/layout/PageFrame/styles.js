import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});
