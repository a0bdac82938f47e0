import { Circle, Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { At, Box, discs, Stroke } from './shapes.js';

export const Steam = ({ color = paint.white, ...place }) => (
  <At {...place}>
    <Stroke d="M-2 0q-2-2.5 0-5t0-5M2.5-1q-2-2 0-4t0-4" color={color} width={1.1} />
  </At>
);

export const Mug = ({ color = paint.white, ...place }) => (
  <At {...place}>
    <Stroke d="M-4-8C-10-9-10-2-4-3" color={color} width={1.6} />
    <Path d="M-5-10.5H5V-3Q5 0 2 0H-2Q-5 0-5-3z" fill={color} />
    <Steam y={-13} />
  </At>
);

export const Teapot = ({ color = paint.indigo, ...place }) => (
  <At {...place}>
    <Stroke d="M-8-13C-17-15-16-3-8-4M8-5Q13-6 14-13" color={color} width={2.5} />
    <Path d={`M-7 0C-17-22 17-22 7 0z${discs([0, -18, 2])}`} fill={color} />
    <Stroke d="M-6-9H6" color={paint.white} width={1.2} />
  </At>
);

export const Phone = (place) => (
  <At turn={-8} {...place}>
    <Box x={-3} y={-13} w={7} h={16} r={2} fill={paint.white} />
    <Circle cx={-0.5} cy={-10.5} r={0.9} fill={paint.slate} />
  </At>
);

export const OpenBook = ({ color = paint.indigo, ...place }) => (
  <At {...place}>
    <Path d="M-11-17Q-4-18 0-13Q4-18 11-17V-4H-11z" fill={paint.white} />
    <Path d="M0-12L-13-15V0L0 3z" fill={color} />
    <Path d="M0-12L13-15V0L0 3z" fill={shade(color, 0.25)} />
  </At>
);

export const Books = (place) => (
  <At {...place}>
    <Box x={-12} y={-20} w={6} h={20} r={1} fill={paint.indigo} />
    <Box x={-5.5} y={-16} w={5} h={16} r={1} fill={paint.honey} />
    <Box y={-19} w={5} h={19} r={1} fill={paint.pink} />
    <Path d="M5.5-15L10-17L16-2L11.5 0z" fill={paint.pine} />
  </At>
);

export const Jar = ({ color = paint.honey, ...place }) => (
  <At {...place}>
    <Box x={-6} y={-16} w={12} h={16} r={3} fill={paint.white} />
    <Box x={-4.5} y={-10} w={9} h={8.5} r={2} fill={color} />
    <Box x={-5} y={-19} w={10} h={3.5} r={1} fill={paint.mauve} />
  </At>
);

export const Bowl = ({ color = paint.indigo, children, ...place }) => (
  <At {...place}>
    <At y={-11}>{children}</At>
    <Path d="M-16-11H16Q15-3 7 0H-7Q-15-3-16-11z" fill={color} />
  </At>
);

export const Loaf = (place) => (
  <At {...place}>
    <Path d="M-14 0C-19-17 19-17 14 0z" fill={paint.honey} />
    <Stroke d="M-7-9l2 4M-1-10l2 4M5-9l2 4" color={paint.cream} width={1.4} />
  </At>
);

/** Its origin is the handle, where a hand goes. */
export const WateringCan = (place) => (
  <At {...place}>
    <Stroke d="M6-3C-5-6-4 11 6 10M20 10L34-2" color={paint.honey} width={2.8} />
    <Box x={4} y={-5} w={18} h={20} r={3} fill={paint.honey} />
    <Stroke d="M32-5l5 6" color={shade(paint.honey)} width={3} />
  </At>
);

/** Its origin is the handle, where a hand goes. */
export const Shopping = (place) => (
  <At {...place}>
    <Stroke d="M-6 16L-13 1" color={paint.wood} width={6} />
    <Path d={discs([7, 9, 5], [12, 7, 4])} fill={paint.pine} />
    <Stroke d="M-6 12Q0-12 6 12" color={paint.plum} width={1.5} />
    <Path d="M-13 11H13L11 35H-11z" fill={paint.cream} />
    <Circle cy={23} r={4.5} fill={paint.pink} />
  </At>
);

export const Headset = () => (
  <>
    <Stroke d="M-8 0Q-8-11 0-13.5M-7 4Q-6 8-2 8.5" color={paint.midnight} width={1.6} />
    <Box x={-11.5} y={-3.5} w={7} h={10} r={3.5} fill={paint.midnight} />
    <Circle cx={-1.5} cy={8.5} r={1.5} fill={paint.midnight} />
  </>
);
