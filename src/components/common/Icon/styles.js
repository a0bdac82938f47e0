import { StyleSheet } from 'react-native';
import { centred, radius } from '../../../constants/theme.js';

export const styles = StyleSheet.create({
  tile: { ...centred, borderRadius: radius.md },
  round: { borderRadius: radius.pill },
});
