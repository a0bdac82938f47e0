import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -space.sm, paddingHorizontal: space.xs },
});
