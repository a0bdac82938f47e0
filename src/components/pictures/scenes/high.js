import { Circle, Path } from 'react-native-svg';
import {
  Armchair,
  At,
  Backdrop,
  Birds,
  Books,
  Box,
  cast,
  Cloud,
  Flowers,
  Grass,
  Headset,
  Hill,
  Jar,
  Lamp,
  Mug,
  Painting,
  Pendant,
  Person,
  Phone,
  Plant,
  Poplar,
  Room,
  Shelf,
  Shopping,
  SleepingCat,
  Sofa,
  SpikyPlant,
  Stroke,
  Sun,
  Table,
  Window,
} from '../kit/index.js';
import { paint, shade } from '../palette.js';

const SofaCall = () => (
  <>
    <Room wall={paint.blush} floor={paint.petal} rug={paint.mist} />
    <Painting x={186} y={50} />
    <Shelf x={256} y={58} w={56}>
      <Books x={-8} />
      <Jar x={18} size={0.8} />
    </Shelf>
    <Pendant x={52} y={48} />
    <Plant x={32} y={178} size={1.3} color={paint.violet} />
    <At x={164} y={184} size={1.25}>
      <Sofa />
      <Person who={cast.ada} x={-32} y={1} pose="sit" near="phone" far="lap" nod={-4} inNear={<Phone />} />
      <SleepingCat x={36} y={-30} color={paint.white} flip />
    </At>
    <Table x={286} y={180} w={36} height={46}>
      <Mug color={paint.plum} size={1.2} />
    </Table>
  </>
);

const Helpline = () => (
  <>
    <Backdrop color={paint.iris} />
    <Window x={54} y={28} size={1.1} view="night" frame={paint.lilac} />
    <Box x={98} y={90} w={66} h={88} r={18} fill={paint.midnight} />
    <Lamp x={276} y={160} size={1.3} height={44} halo={[paint.lavender, paint.haze]} />
    <Person who={cast.gwen} x={142} y={232} size={1.8} pose="sit" near="table" nod={4} onHead={<Headset />} />
    <Box y={160} w={320} h={80} fill={shade(paint.wood)} />
    <Box y={156} w={320} h={18} fill={paint.wood} />
    <Path d="M188 162L198 116H256L246 162z" fill={paint.lilac} />
    <Stroke d="M168 162H246" color={paint.white} width={3.5} />
    <Circle cx={222} cy={139} r={5} fill={paint.lavender} />
    <Mug x={78} y={165} size={1.6} />
    <SpikyPlant x={30} y={165} size={0.7} color={paint.plum} />
  </>
);

const Visitor = () => (
  <>
    <Backdrop color={paint.haze} />
    <Stroke d="M18 24h16M28 32h16M116 18h14M286 60h16M278 68h14M70 140h14" color={paint.lavender} width={3} />
    <Box y={172} w={320} h={28} fill={paint.iris} />
    <Box x={160} y={18} w={92} h={154} r={3} fill={paint.white} />
    <Box x={166} y={24} w={80} h={148} fill={paint.glow} />
    <Path d="M166 172H246L232 200H96z" fill={paint.cream} opacity={0.8} />
    <Path d="M246 24L226 32V166L246 172z" fill={paint.plum} />
    <Circle cx={231} cy={106} r={2} fill={paint.honey} />
    <Box x={22} y={54} w={48} h={52} fill={paint.glow} />
    <Stroke d="M22 54H70V106H22zM46 54V106M22 78H70" color={paint.white} width={3} />
    <Flowers x={34} y={108} size={0.8} />
    <Flowers x={58} y={108} size={0.8} color={paint.plum} />
    <Box x={17} y={106} w={58} h={11} r={2} fill={paint.violet} />
    <Person who={cast.hana} x={202} y={173} far="offer" nod={4} flip />
    <Person who={cast.ben} x={120} y={186} size={1.08} far="offer" inNear={<Shopping />} />
    <Plant x={284} y={182} size={1.1} />
  </>
);

const RainyWindow = () => (
  <>
    <Room wall={paint.cream} floor={paint.petal} rug={paint.blush} />
    <Window x={212} y={22} size={1.4} view="rain" curtains={paint.rose} />
    <SpikyPlant x={234} y={122} size={0.55} color={paint.honey} />
    <Painting x={36} y={48} size={0.9} />
    <At x={102} y={185} size={1.25}>
      <Armchair />
      <Person
        who={cast.dev}
        pose="sit"
        near="hold"
        far="lap"
        inNear={<Mug x={7} y={5} color={paint.honey} />}
        nod={-4}
      />
    </At>
    <SleepingCat x={222} y={186} size={1.15} flip />
  </>
);

const Dawn = () => (
  <>
    <Backdrop color={paint.petal} />
    <Circle cx={226} cy={112} r={104} fill={paint.blush} />
    <Sun x={226} y={108} size={2} color={paint.honey} halo={paint.cream} />
    <Cloud x={54} y={44} color={paint.blush} />
    <Birds x={240} y={42} color={paint.mauve} />
    <Hill y={118} color={paint.haze} />
    <Hill y={146} color={paint.lavender} flip />
    <Poplar x={280} y={158} size={0.6} />
    <Poplar x={294} y={162} size={0.8} />
    <Path d="M0 156C90 146 210 164 300 200H0z" fill={paint.leaf} />
    <Person who={cast.cora} x={140} y={174} size={1.15} pose="ground" near="knee" far="rest" />
    <Person who={cast.joel} x={78} y={184} size={1.25} pose="ground" near="knee" far="rest" nod={-4} />
    <Flowers x={26} y={190} color={paint.white} />
    <Grass x={214} y={192} />
  </>
);

export const high = { sofaCall: SofaCall, helpline: Helpline, visitor: Visitor, rainyWindow: RainyWindow, dawn: Dawn };
