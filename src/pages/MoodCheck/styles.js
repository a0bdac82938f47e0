import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  question: { gap: space.md, marginTop: space.sm },
});
