import { Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { At, Box, discs, Stroke } from './shapes.js';

// Every seat is 26 high, so that a sitting person with the same origin and size rests on it.

export const Bench = ({ w = 120, ...place }) => (
  <At {...place}>
    <Stroke d={`M${10 - w / 2} -3V-60M${w / 2 - 10} -3V-60`} color={paint.slate} width={3.5} />
    <Box x={-w / 2} y={-62} w={w} h={9} r={2.5} fill={paint.wood} />
    <Box x={-w / 2} y={-49} w={w} h={9} r={2.5} fill={paint.wood} />
    <Box x={-w / 2 - 3} y={-30} w={w + 6} h={8} r={3} fill={shade(paint.wood)} />
  </At>
);

export const Chair = ({ color = paint.mauve, ...place }) => (
  <At {...place}>
    <Stroke d="M-21-66L-16-25L-20-1M15-24L18-1M-18-11H16" color={color} width={3} />
    <Box x={-18} y={-27} w={38} h={5} r={2.5} fill={color} />
  </At>
);

export const Armchair = ({ color = paint.lavender, ...place }) => (
  <At {...place}>
    <Stroke d="M-20-10l-3 9M18-10l3 9" color={paint.mauve} width={3.5} />
    <Path d="M-33-66C-35-82 10-84 13-68L18-20H-26z" fill={shade(color)} />
    <Box x={10} y={-46} w={17} h={34} r={7} fill={shade(color, 0.22)} />
    <Box x={-26} y={-28} w={54} h={19} r={6} fill={color} />
    <Box x={-33} y={-47} w={16} h={38} r={8} fill={color} />
  </At>
);

export const Sofa = ({ color = paint.lavender, ...place }) => (
  <At {...place}>
    <Stroke d="M-60-10l-2 8M60-10l2 8" color={paint.mauve} width={4} />
    <Box x={-64} y={-70} w={65} h={52} r={12} fill={shade(color)} />
    <Box x={-1} y={-70} w={65} h={52} r={12} fill={shade(color)} />
    <Box x={-66} y={-20} w={132} h={11} fill={shade(color, 0.22)} />
    <Box x={-60} y={-30} w={120} h={13} r={5} fill={color} />
    <Box x={-74} y={-48} w={16} h={39} r={7} fill={color} />
    <Box x={58} y={-48} w={16} h={39} r={7} fill={color} />
  </At>
);

/** Its children stand on the top. */
export const Table = ({ w = 80, height = 50, children, ...place }) => (
  <At {...place}>
    <Stroke
      d={`M${6 - w / 2} -1l4 ${4 - height}M${w / 2 - 6} -1l-4 ${4 - height}`}
      color={shade(paint.wood)}
      width={3.5}
    />
    <Box x={-w / 2} y={-height} w={w} h={5} r={2.5} fill={paint.wood} />
    <At y={-height}>{children}</At>
  </At>
);

/** Its child is the person in it, who belongs between the frame and the near wheel. */
export const Wheelchair = ({ children, ...place }) => (
  <At {...place}>
    <Stroke d="M-27-66h7L-16-28H20L25-5H42" color={paint.slate} width={3} />
    <Stroke d="M-17-60L-15-34" color={paint.midnight} width={6} />
    {children}
    <Stroke d="M-7-45V-1M-29-23H15M-22-38L8-8M8-38L-22-8" color={paint.mist} width={0.8} />
    <Stroke d={discs([-7, -23, 17.5])} color={paint.lavender} width={1.5} />
    <Stroke d={discs([-7, -23, 22], [-7, -23, 1.5], [22, -4, 3])} color={paint.ink} width={3} />
  </At>
);
