import { Ellipse, Path } from 'react-native-svg';
import { paint, shade } from '../palette.js';
import { HairBehind, Head } from './Head.js';
import { GESTURES, POSES } from './poses.js';
import { At, Box, Limb, Stroke } from './shapes.js';

// Half-widths of the body, the thigh and the upper arm.
const BUILDS = {
  slim: { body: 11, thigh: 7.2, arm: 4.4, belly: 0 },
  medium: { body: 13, thigh: 8, arm: 5, belly: 1 },
  broad: { body: 16, thigh: 9.5, arm: 5.8, belly: 3 },
};

const joint = (x, y, radius) => [x, y, radius];

function Leg({ x, bend: [kneeX, kneeY, ankleX, ankleY, tilt], width, color }) {
  return (
    <At x={x}>
      <At x={ankleX} y={ankleY} turn={tilt}>
        <Path d="M-4-1H3C6 1.5 12 1.5 12 5Q12 6 11 6H-3.5Q-5 6-4-1z" fill={paint.ink} />
      </At>
      <Limb
        joints={[joint(0, 0, width), joint(kneeX, kneeY, width * 0.75), joint(ankleX, ankleY - 2, 3.9)]}
        fill={color}
      />
    </At>
  );
}

function Arm({ x, gesture, width, color, skin, children }) {
  const [elbowX, elbowY, handX, handY] = GESTURES[gesture];
  const forearm = (part, radius) => joint(elbowX + (handX - elbowX) * part, elbowY + (handY - elbowY) * part, radius);
  return (
    <At x={x} y={-36}>
      <At x={handX} y={handY}>
        {children}
      </At>
      <Limb joints={[forearm(0.7, 2.3), forearm(0.98, 3), forearm(1.08, 2.4)]} fill={skin} />
      <Limb joints={[joint(0, 0, width), forearm(0, width * 0.85), forearm(0.66, 3.3)]} fill={color} />
    </At>
  );
}

function Torso({ who, seated }) {
  const { body, belly } = BUILDS[who.build];
  const hem = seated ? -6 : 4;
  const back = `M${-body - 0.5} ${seated ? 0 : 4}C${-body - 1} -8 ${1 - body} -18 ${-body} -32Q${-body} -42 -4 -44`;
  const front = `H4Q${body - 1} -42 ${body - 1} -32C${body} -24 ${body + belly} -14 ${body + 0.5} ${hem}`;
  return (
    <>
      <Path d={`${back}${front}Q0 ${hem + 3} ${-body - 0.5} ${seated ? 0 : 4}z`} fill={who.top} />
      {who.pregnant && <Ellipse cx={9} cy={-10} rx={14} ry={14.5} fill={who.top} />}
      <Stroke d="M.5-50v6.5" color={shade(who.skin, 0.12)} width={7.5} />
      {who.collar && <Path d="M-4-46L1-40L-3-36.5L-7-43.5zM5-46L1-40L5-36.5L7.5-43.5z" fill={paint.white} />}
    </>
  );
}

/** Someone from the cast in three-quarter view, about 135 high. `near` and `far` name the gesture of each arm. */
export function Person({
  who,
  pose = 'stand',
  near = 'down',
  far = near,
  inNear,
  inFar,
  onHead,
  lean = 0,
  nod = 0,
  mouth,
  eyesClosed,
  ...place
}) {
  const { body, thigh, arm } = BUILDS[who.build];
  const legs = POSES[pose];
  const head = { x: 1, y: -57, size: 1.08, turn: nod };
  return (
    <At {...place}>
      <At y={-legs.hipHeight}>
        <Leg x={body - thigh} bend={legs.far} width={thigh} color={shade(who.trousers)} />
        <At turn={lean}>
          <At {...head}>
            <HairBehind who={who} />
          </At>
          <Arm x={body - 6} gesture={far} width={arm} color={shade(who.top, 0.2)} skin={who.skin}>
            {inFar}
          </Arm>
        </At>
        <Box x={-body} y={-thigh} w={2 * body} h={2 * thigh} r={thigh} fill={who.trousers} />
        <Leg x={thigh - body} bend={legs.near} width={thigh} color={who.trousers} />
        <At turn={lean}>
          <Torso who={who} seated={legs.seated} />
          <At {...head}>
            <Head who={who} mouth={mouth} eyesClosed={eyesClosed} />
            {onHead}
          </At>
          <Arm x={4.5 - body} gesture={near} width={arm} color={shade(who.top, 0.1)} skin={who.skin}>
            {inNear}
          </Arm>
        </At>
      </At>
    </At>
  );
}
