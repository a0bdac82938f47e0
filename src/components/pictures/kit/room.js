import { Circle, Ellipse, Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { Sprig } from './land.js';
import { At, Backdrop, Box, Stroke } from './shapes.js';
import { Moon, Rain, Stars, Sun } from './sky.js';

export const Room = ({ wall = paint.lilac, floor = paint.haze, rug }) => (
  <>
    <Backdrop color={wall} />
    <Box y={159} w={320} h={6} fill={shade(wall, 0.06)} />
    <Box y={164} w={320} h={36} fill={floor} />
    {rug && <Ellipse cx={160} cy={184} rx={122} ry={11} fill={rug} />}
  </>
);

const VIEWS = {
  day: {
    sky: paint.sky,
    land: paint.mint,
    weather: <Sun x={12} y={23} size={0.4} color={paint.honey} halo={paint.cream} />,
  },
  rain: { sky: paint.lavender, land: paint.iris, weather: <Rain x={-28} y={2} w={58} h={50} count={20} /> },
  night: {
    sky: paint.midnight,
    land: paint.indigo,
    weather: (
      <>
        <Stars x={-28} y={4} w={56} h={46} count={9} />
        <Moon x={13} y={20} size={0.75} />
      </>
    ),
  },
};

/** Hangs from the middle of its top edge. */
export function Window({ view = 'day', frame = paint.white, curtains, ...place }) {
  const { sky, land, weather } = VIEWS[view];
  return (
    <At {...place}>
      <Box x={-32} w={64} h={72} fill={sky} />
      {weather}
      <Path d="M-32 56Q-18 44 0 55T32 52V72H-32z" fill={land} />
      <Path d="M-32 68Q0 56 32 64V72H-32z" fill={shade(land)} />
      <Stroke d="M-32 0H32V72H-32zM-37 73H37" color={frame} width={4} />
      <Stroke d="M0 0V72M-32 38H32" color={frame} />
      {curtains && (
        <>
          <Path d="M-44-6H-20Q-22 30-36 50Q-32 66-33 84H-44zM44-6H20Q22 30 36 50Q32 66 33 84H44z" fill={curtains} />
          <Stroke d="M-32-4Q-33 26-40 48M32-4Q33 26 40 48M-43 50h7M43 50h-7" color={shade(curtains)} width={1.4} />
          <Stroke d="M-48-6H48" color={paint.slate} width={2.5} />
        </>
      )}
    </At>
  );
}

export const Painting = (place) => (
  <At {...place}>
    <Box x={-17} y={-20} w={34} h={40} r={2} fill={paint.white} />
    <Box x={-13} y={-16} w={26} h={32} fill={paint.petal} />
    <Circle cx={3} cy={-5} r={5} fill={paint.cream} />
    <Path d="M-13 6Q-6-2 2 5T13 4V16H-13z" fill={paint.violet} />
  </At>
);

export const Shelf = ({ w = 64, children, ...place }) => (
  <At {...place}>
    {children}
    <Stroke d={`M${8 - w / 2} 3v5M${w / 2 - 8} 3v5`} color={paint.mauve} />
    <Box x={-w / 2} w={w} h={3.5} r={1.5} fill={paint.wood} />
  </At>
);

export const Pendant = ({ color = paint.plum, ...place }) => (
  <At {...place}>
    <Stroke d="M0-70V-12" color={paint.slate} width={1.3} />
    <Circle r={5} fill={paint.honey} />
    <Path d="M-18 0C-17-19 17-19 18 0z" fill={color} />
  </At>
);

export const Lamp = ({ height = 100, halo: [outer, inner], ...place }) => (
  <At {...place}>
    <Circle cy={-height - 8} r={46} fill={outer} opacity={0.5} />
    <Circle cy={-height - 8} r={30} fill={inner} opacity={0.7} />
    <Stroke d={`M-9 -1H9M0 -1V${-height}`} color={paint.midnight} width={2.5} />
    <Path d={`M-16 ${-height}l7-22h18l7 22z`} fill={paint.glow} />
  </At>
);

export const Pot = ({ color = paint.pink, children, ...place }) => (
  <At {...place}>
    <At y={-17}>{children}</At>
    <Path d="M-10-16H10L8-2Q7.5 0 5 0H-5Q-7.5 0-8-2z" fill={color} />
    <Box x={-11.5} y={-19} w={23} h={5} r={1.5} fill={shade(color)} />
  </At>
);

export const SpikyPlant = (props) => (
  <Pot {...props}>
    <Path d="M-7 0Q-17-14-17-32Q-5-20 0 0zM7 0Q18-16 16-36Q5-22 0 0z" fill={paint.leaf} />
    <Path d="M-5 0Q-12-24-5-46Q2-26 1 0zM0 0Q-1-22 7-41Q11-20 6 0z" fill={paint.pine} />
  </Pot>
);

export const Plant = (props) => (
  <Pot {...props}>
    <Sprig x={-3} turn={-24} size={0.75} color={paint.leaf} />
    <Sprig x={3} turn={26} size={0.7} color={paint.leaf} />
    <Sprig />
  </Pot>
);
