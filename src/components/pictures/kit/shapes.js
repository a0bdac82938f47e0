import { G, Path, Rect } from 'react-native-svg';
import { paint } from '../palette.js';

/** Places a drawing. Whatever stands has its origin on the ground beneath it, and faces right until flipped. */
export const At = ({ x = 0, y = 0, size = 1, turn = 0, flip = false, children }) => (
  <G transform={`translate(${x} ${y}) scale(${flip ? -size : size} ${size}) rotate(${turn})`}>{children}</G>
);

export const Box = ({ x = 0, y = 0, w, h, r = 0, fill }) => (
  <Rect x={x} y={y} width={w} height={h} rx={r} fill={fill} />
);

export const Stroke = ({ d, color, width = 2 }) => (
  <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
);

export const Backdrop = ({ color = paint.lilac }) => <Box w={320} h={200} fill={color} />;

/** Path data for any number of `[x, y, radius]` circles. */
export const discs = (...circles) =>
  circles.map(([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`).join('');

/** A limb through `[x, y, radius]` joints. A stroke can't narrow along its length, so this is an outline. */
export function Limb({ joints, fill }) {
  const bones = joints.slice(1).map(([x2, y2, r2], i) => {
    const [x1, y1, r1] = joints[i];
    const length = Math.hypot(x2 - x1, y2 - y1);
    const edge = (x, y, r) =>
      `${(x + (r * (y2 - y1)) / length).toFixed(2)} ${(y - (r * (x2 - x1)) / length).toFixed(2)}`;
    return `M${edge(x1, y1, r1)}L${edge(x2, y2, r2)}L${edge(x2, y2, -r2)}L${edge(x1, y1, -r1)}z`;
  });
  return <Path d={discs(...joints) + bones.join('')} fill={fill} />;
}
