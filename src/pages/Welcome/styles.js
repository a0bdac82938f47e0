import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  promises: { marginVertical: space.lg },
});
