import { StyleSheet } from 'react-native';
import { radius, sizes, space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1 },
  body: { flex: 1, gap: space.xs },
  action: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: sizes.touch, marginTop: space.xs },
});
