import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { SCENES } from '../scenes/index.js';
import { styles } from './styles.js';

/** A picture that fills its frame, cropped around its centre. Without a `label` it is decoration. */
export const Scene = memo(function Scene({ name, label, style }) {
  const Drawing = SCENES[name];
  const access = label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true };
  return (
    <View style={[styles.frame, style]} {...access}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice" style={styles.canvas}>
        <Drawing />
      </Svg>
    </View>
  );
});
