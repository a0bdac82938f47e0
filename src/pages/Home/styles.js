import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';

export const styles = StyleSheet.create({
  greeting: { paddingTop: space.md },
  gauge: { alignItems: 'center' },
  gaugeFigure: { position: 'absolute', bottom: space.md },
});
