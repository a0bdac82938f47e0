import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingTop: space.xl,
  },
  emblem: { alignSelf: 'center' },
});
