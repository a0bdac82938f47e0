import { StyleSheet } from 'react-native';
import { centred, space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  donut: { ...centred, alignSelf: 'center', width: 160, height: 160 },
  ring: { position: 'absolute' },
  meal: { gap: space.xs },
  swap: { marginVertical: -space.md, marginRight: -space.sm, paddingHorizontal: space.sm },
});
