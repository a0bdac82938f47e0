import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
