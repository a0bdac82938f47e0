import { Circle, Path } from 'react-native-svg';
import { paint } from '../palette.js';

export const General = () => (
  <>
    <Circle cx={170} cy={76} r={28} fill={paint.pink} />
    <Path d="M0 110Q70 70 150 100T320 86V200H0z" fill={paint.lavender} />
    <Path d="M0 150Q80 120 170 138T320 126V200H0z" fill={paint.slate} />
  </>
);
