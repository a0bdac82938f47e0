import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  pager: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  slide: { flexGrow: 1, paddingHorizontal: space.lg },
  card: { flexGrow: 1 },
  dots: { justifyContent: 'center', paddingVertical: space.xs },
});
