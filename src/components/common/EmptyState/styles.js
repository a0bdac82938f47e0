import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.lg },
  action: { marginTop: space.sm, minWidth: 160, maxWidth: '100%' },
});
