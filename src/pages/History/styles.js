import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  month: { marginTop: space.sm },
  weeks: { flexDirection: 'row' },
  week: { flex: 1, alignItems: 'center', gap: space.xs },
});
