import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scene: { aspectRatio: 320 / 110 },
});
