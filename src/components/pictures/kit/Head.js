import { Circle, Path } from 'react-native-svg';
import { hairs, paint, shade } from '../palette.js';
import { discs, Stroke } from './shapes.js';

const PARTING = 'M-9.5 4C-15-8-7-15 1-14C9-14 12.5-8 10.8-1C9-4 7-6 5-8.5C2-4-3-2-6.5-1z';

// `behind` falls behind the shoulders, `around` lies between them and the face, and `front` over the brow.
const HAIRSTYLES = {
  short: { front: 'M-8 6C-15-3-12-14-2-14.5C4-17 13-13 11-5C7-7 1-6-3-7.5C-4-4-5-2-6.5 0z' },
  balding: { front: 'M-8 6C-13 1-12-6-7.5-9.5C-5-7-5-3-6 0z' },
  bun: { behind: discs([-9, -12, 6]), front: PARTING },
  bob: { behind: 'M-11-6C-14 2-16 8-12 12C-4 14 8 14 12 11C15 7 12 0 11-6z', front: PARTING },
  long: { behind: 'M-11-6C-14 4-20 14-15 23C-6 27 8 25 13 19C16 11 12 2 11-6z', front: PARTING },
  ponytail: { behind: 'M-8-9C-17-17-20-4-29-3C-22 5-12 1-8-5z', front: PARTING },
  curls: {
    behind: discs([0, -6, 11], [-10, 4, 6], [-12, -4, 6.5], [-8, -12, 6.5], [0, -14, 6.5], [8, -11, 6], [11, -4, 4.5]),
    front: discs([-8, -4, 3.8], [-4, -8.5, 4], [2, -10, 4], [7.5, -8.5, 3.6]),
  },
  headscarf: {
    around: 'M-12-3C-12-18 13-18 13-2C13 5 12 9 10 13C13 23-4 27-15 16C-11 11-12 5-12-3z',
    front: 'M-5 11C-13 6-13-6-7-11C0-16 12-13 11.5-1C9-9-2-10-6-2C-7.5 3-6 8-2 11.5z',
    hidesEar: true,
  },
};

const MOUTHS = { smile: 'M1.2 6.2q2.5 2.2 5 0', calm: 'M1.5 6.6q2 1.3 4 0' };

export function HairBehind({ who }) {
  const { behind } = HAIRSTYLES[who.hairstyle];
  return behind ? <Path d={behind} fill={who.hair} /> : null;
}

export function Head({ who, mouth = 'calm', eyesClosed = false }) {
  const { around, front, hidesEar } = HAIRSTYLES[who.hairstyle];
  return (
    <>
      {around && <Path d={around} fill={who.hair} />}
      <Path d="M-9.5-2C-9.5-15.5 10.5-15.5 10.5-1C10.5 7 7 11.5 2 11.5C-4 11.5-9.5 6-9.5-2z" fill={who.skin} />
      {who.beard ? (
        <Path d="M-7.5 0C-5 5-1 5 3.5 4C7 4 9 5 10.4 2C11 10 8 14.5 2.5 14.5C-4 14.5-8 8-7.5 0z" fill={who.hair} />
      ) : (
        <Circle cx={-2.4} cy={4} r={2.2} fill={paint.pink} opacity={0.35} />
      )}
      <Path d={front} fill={who.hair} />
      {!hidesEar && <Circle cx={-8} cy={1.5} r={2.5} fill={who.skin} />}
      {eyesClosed ? (
        <Stroke d="M-1.4-.2q1.6 1.5 3.2 0M5.7-.2q1.4 1.5 2.8 0" color={hairs.black} width={0.9} />
      ) : (
        <Path d={discs([0.3, 0, 1], [7.25, 0, 1])} fill={hairs.black} />
      )}
      <Stroke d="M4.3 1.4l1 2h-1.3" color={shade(who.skin, 0.3)} width={0.8} />
      <Stroke d={MOUTHS[mouth]} color={hairs.black} width={0.8} />
      {who.glasses && (
        <Stroke d={`${discs([0, 0, 3.25], [7.5, 0, 3.25])}M3.3-.5h.9M-3.2-.5l-4-.7`} color={paint.slate} width={0.6} />
      )}
    </>
  );
}
