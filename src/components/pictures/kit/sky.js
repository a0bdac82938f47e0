import { Circle, Path } from 'react-native-svg';
import { paint } from '../palette.js';
import { At, discs, Stroke } from './shapes.js';

export const Sun = ({ color = paint.pink, halo = paint.mist, ...place }) => (
  <At {...place}>
    <Circle r={25} fill={halo} />
    <Circle r={17} fill={color} />
  </At>
);

export const Moon = (place) => (
  <At {...place}>
    <Path d="M1-12C-15-11-16 11 0 12Q8 12 11.5 5C1 8-5-4 1-12z" fill={paint.glow} />
  </At>
);

export const Cloud = ({ color = paint.white, ...place }) => (
  <At {...place}>
    <Path d="M-22 0C-31 0-30-12-20-11C-19-23 0-25 4-14C10-18 18-15 18-9C28-11 30 0 22 0z" fill={color} />
  </At>
);

export const Birds = ({ color = paint.violet, ...place }) => (
  <At {...place}>
    <Stroke d="M0 0q4-3 7 2q3-5 7-3M20-9q3-2 5 1.5q2-4 5-2.5" color={color} width={1.3} />
  </At>
);

// Irrational steps spread the points evenly with no visible grid, and the same way on every render.
const scatter = (count, w, h) =>
  Array.from({ length: count }, (_, i) => [
    Math.round(((0.3 + i * 0.7549) % 1) * w),
    Math.round(((0.2 + i * 0.5698) % 1) * h),
  ]);

export const Stars = ({ w = 320, h = 100, count = 22, ...place }) => (
  <At {...place}>
    <Path d={discs(...scatter(count, w, h).map(([x, y], i) => [x, y, i % 3 ? 0.75 : 1.25]))} fill={paint.cream} />
  </At>
);

export function Rain({ w = 320, h = 170, count = 56, color = paint.white, ...place }) {
  const drops = scatter(count, w, h).map(([x, y]) => `M${x} ${y}l-1.5 6`);
  return (
    <At {...place}>
      <Stroke d={drops.join('')} color={color} width={1.2} />
    </At>
  );
}
