import { Circle, Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { At, discs, Stroke } from './shapes.js';

export const SleepingCat = ({ color = paint.honey, ...place }) => (
  <At {...place}>
    <Path d="M-17 0C-24-20 10-24 13 0z" fill={color} />
    <Stroke d="M-10-13l1.5 4M-4-15l.5 4" color={shade(color, 0.2)} width={1.6} />
    <Path d="M4-8L4.5-18L10-14H14L19.5-18L20-8C21 3 3 3 4-8z" fill={shade(color, 0.07)} />
    <Stroke d="M-17-4C-20 2-8 1 0-1" color={shade(color, 0.2)} width={4} />
    <Stroke d="M7-7.5q1.5 1.5 3 0M14-7.5q1.5 1.5 3 0M11.5-4.5h1" color={paint.ink} width={0.8} />
  </At>
);

export const Dog = ({ color = paint.wood, ...place }) => (
  <At {...place}>
    <Stroke d="M-9-16L-6-2h2M9-16L6-2h2" color={shade(color)} width={4} />
    <Stroke d="M-12-18L-17-8L-18-2h2M11-17L17-2h2M-14-23Q-22-26-21-34" color={color} width={4} />
    <Stroke d="M-9-20H9L15-31" color={color} width={13} />
    <Stroke d="M17-31l8 1.5" color={color} width={7} />
    <Stroke d="M7.5-28L17-22.5" color={paint.plum} />
    <Path d="M14-38C7-39 5-28 10-27C14-27 16-34 14-38z" fill={paint.mauve} />
    <Path d={discs([18.5, -33, 1], [28, -31, 1.75])} fill={paint.ink} />
  </At>
);

export const Duck = (place) => (
  <At {...place}>
    <Path d="M9-13l6 2l-6 1.5z" fill={paint.honey} />
    <Path d={`M-12-9Q-4-5 3-8L8-9Q12 0 5 0H-4Q-11-1-12-9z${discs([6, -12, 4])}`} fill={paint.white} />
    <Circle cx={7} cy={-12.5} r={0.8} fill={paint.ink} />
    <Stroke d="M-14 3H12" color={paint.lilac} width={1.2} />
  </At>
);
