import { Ellipse, Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { At, Box, discs, Stroke } from './shapes.js';

const RIDGES = {
  rolling: 'M0 6C40-22 84-20 134-2S240 6 320-20',
  peaks: 'M0-8C24-30 44-42 70-28S112-2 150-6S214-40 250-32S296-8 320-14',
  gentle: 'M0 6C70-10 130-6 190 0S280 4 320-6',
};

/** Ground from a ridge at about `y` down to the foot of the picture. */
export const Hill = ({ y, ridge = 'rolling', color, flip }) => (
  <At x={flip ? 320 : 0} y={y} flip={flip}>
    <Path d={`${RIDGES[ridge]}V${200 - y}H0z`} fill={color} />
  </At>
);

export const Tree = ({ color = paint.leaf, trunk = paint.mauve, ...place }) => (
  <At {...place}>
    <Path d={discs([-25, -60, 17], [24, -60, 19], [0, -58, 18])} fill={shade(color, 0.12)} />
    <Path d={discs([-23, -68, 17], [-5, -82, 20], [18, -72, 19], [0, -66, 16])} fill={color} />
    <Path d="M-4.5 0Q-2-30-1.5-66H1Q2-30 4.5 0z" fill={trunk} />
    <Stroke d="M0-38Q12-44 15-60M0-46Q-11-50-14-63" color={trunk} />
  </At>
);

export const Poplar = ({ color = paint.violet, ...place }) => (
  <At {...place}>
    <Path d="M0-46C9-38 15-8 0-7C-15-8-9-38 0-46z" fill={color} />
    <Stroke d="M0 0V-26M0-15l4-5" color={shade(color, 0.35)} width={1.4} />
  </At>
);

export const Bush = ({ color = paint.pine, ...place }) => (
  <At {...place}>
    <Path d="M-24 0C-30-10-21-19-13-15C-12-29 9-30 11-16C21-20 30-9 24 0z" fill={color} />
  </At>
);

export const Grass = ({ color = paint.pine, ...place }) => (
  <At {...place}>
    <Stroke d="M-3 0q0-4-3-6M0 0V-9M3 0q0-4 3-6" color={color} width={1.3} />
  </At>
);

export const Flowers = ({ color = paint.pink, ...place }) => (
  <At {...place}>
    <Stroke d="M-3 0q-1-8-6-13M0 0V-21M3 0q1-7 7-11" color={paint.pine} width={1.3} />
    <Path d={discs([-9, -14, 4], [0, -22, 4.5], [10, -12, 3.5])} fill={color} />
    <Path d={discs([-9, -14, 1.5], [0, -22, 1.5], [10, -12, 1.25])} fill={paint.glow} />
  </At>
);

const LEAF = 'M0 0C-7-5-6-14 0-20C6-14 7-5 0 0z';

export const Sprig = ({ color = paint.pine, ...place }) => (
  <At {...place}>
    <Stroke d="M0 0V-36" color={color} width={1.4} />
    {[-58, 56, -50, 48, 0].map((turn, i) => (
      <At key={turn} y={-9 - i * 6} turn={turn} size={0.9}>
        <Path d={LEAF} fill={color} />
      </At>
    ))}
  </At>
);

export const House = ({ wall = paint.white, roof = paint.violet, panes = paint.lavender, ...place }) => (
  <At {...place}>
    <Box x={-20} y={-29} w={40} h={29} fill={wall} />
    <Path d="M-24-28L-15-44H7V-50H13V-44H15L24-28z" fill={roof} />
    <Path d="M-14-21h8v9h-8zM-3-21h8v9h-8z" fill={panes} />
    <Box x={9} y={-18} w={7} h={18} fill={roof} />
  </At>
);

export function Railing({ posts, gap = 12, height = 34, width = 6, color = paint.white, ...place }) {
  const uprights = Array.from({ length: posts }, (_, i) => `M${i * gap} 0v${-height}`);
  return (
    <At {...place}>
      <Stroke d={uprights.join('')} color={color} width={width} />
      <Stroke d={`M0 -7h${(posts - 1) * gap}M0 ${8 - height}h${(posts - 1) * gap}`} color={color} width={width / 2} />
    </At>
  );
}

export const Shadow = ({ x, y, w }) => <Ellipse cx={x} cy={y} rx={w / 2} ry={4} fill={paint.midnight} opacity={0.12} />;
