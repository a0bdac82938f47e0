import { Circle, Path } from 'react-native-svg';
import {
  At,
  Backdrop,
  Bench,
  Birds,
  Box,
  Bush,
  cast,
  Chair,
  Cloud,
  Dog,
  Flowers,
  Grass,
  Hill,
  House,
  Jar,
  Mug,
  Painting,
  Person,
  Plant,
  Poplar,
  Pot,
  Railing,
  Room,
  Shadow,
  Shelf,
  SpikyPlant,
  Stroke,
  Sun,
  Table,
  Teapot,
  Tree,
  WateringCan,
  Window,
} from '../kit/index.js';
import { paint } from '../palette.js';

const ParkBench = () => (
  <>
    <Backdrop />
    <Sun x={262} y={52} />
    <Cloud x={206} y={40} size={0.7} />
    <Hill y={112} color={paint.haze} />
    <Poplar x={282} y={146} color={paint.iris} />
    <Poplar x={302} y={144} size={0.75} color={paint.iris} />
    <Hill y={142} ridge="gentle" color={paint.mint} />
    <Tree x={58} y={170} size={1.58} />
    <Shadow x={172} y={183} w={170} />
    <At x={176} y={184} size={1.12}>
      <Bench w={156} />
      <Person who={cast.ada} x={-52} pose="sit" near="lap" far="offer" />
      <Person who={cast.leon} x={53} pose="sit" near="lap" nod={5} flip />
    </At>
    <Flowers x={26} y={190} />
    <Grass x={50} y={188} />
    <Grass x={288} y={180} />
  </>
);

const KitchenTable = () => (
  <>
    <Room wall={paint.blush} floor={paint.petal} rug={paint.mist} />
    <Window x={160} y={22} curtains={paint.lavender} />
    <Shelf x={42} y={46} w={56}>
      <Jar x={-16} />
      <Jar color={paint.pink} size={0.8} />
      <Jar x={16} color={paint.leaf} />
    </Shelf>
    <Painting x={282} y={42} size={0.8} />
    <SpikyPlant x={292} y={174} color={paint.violet} />
    <At x={160} y={186} size={1.2}>
      <Chair x={-58} />
      <Chair x={58} flip />
      <Person who={cast.farah} x={-58} pose="sit" near="table" lean={3} mouth="smile" />
      <Person who={cast.ben} x={58} pose="sit" near="lap" far="offer" mouth="smile" flip />
      <Table w={78}>
        <Mug x={-13} color={paint.plum} size={0.9} />
        <Teapot x={4} size={0.75} />
        <Mug x={21} color={paint.honey} size={0.9} flip />
      </Table>
    </At>
  </>
);

const DogWalk = () => (
  <>
    <Backdrop color={paint.cream} />
    <Sun x={232} y={62} color={paint.honey} halo={paint.glow} />
    <Cloud x={56} y={44} color={paint.petal} />
    <Birds x={172} y={40} />
    <Hill y={108} color={paint.haze} />
    <House x={274} y={128} size={0.6} />
    <Hill y={128} ridge="gentle" color={paint.mint} />
    <Tree x={42} y={146} size={0.8} />
    <Path
      d="M0 170C90 160 200 164 250 148C272 140 256 130 276 126H286C276 134 306 142 288 162C262 192 120 196 0 196z"
      fill={paint.white}
    />
    <Shadow x={128} y={183} w={76} />
    <Shadow x={210} y={177} w={50} />
    <Stroke d="M158 116Q176 152 217 147" color={paint.plum} width={1.1} />
    <Person who={cast.cora} x={128} y={183} size={1.1} pose="walk" near="back" far="forward" lean={3} mouth="smile" />
    <Dog x={209} y={177} size={1.05} />
    <Bush x={300} y={202} size={1.2} />
    <Flowers x={262} y={202} />
    <Grass x={76} y={156} />
  </>
);

const Garden = () => (
  <>
    <Backdrop />
    <Sun x={258} y={50} />
    <Cloud x={192} y={42} size={0.8} />
    <Hill y={118} color={paint.haze} />
    <Bush x={296} y={156} size={1.7} color={paint.lavender} />
    <Railing x={88} y={158} posts={20} height={28} />
    <Hill y={154} ridge="gentle" color={paint.mint} />
    <Path d="M4 166V88L44 62L84 88V166z" fill={paint.rose} />
    <Stroke d="M-2 91L44 61L90 91" color={paint.plum} width={6} />
    <Box x={27} y={98} w={34} h={68} r={2} fill={paint.mauve} />
    <Path d="M33 105h10v16H33zM45 105h10v16H45z" fill={paint.cream} />
    <Circle cx={55} cy={136} r={2} fill={paint.honey} />
    <Shadow x={130} y={189} w={60} />
    <Person
      who={cast.dev}
      x={126}
      y={189}
      size={1.12}
      far="table"
      inFar={<WateringCan turn={28} />}
      nod={9}
      mouth="smile"
    />
    <Stroke d="M211 117l3 4M207 121l2 5M217 126l2 5M212 130l1 5M222 134l1 4" color={paint.indigo} width={1.3} />
    <Pot x={218} y={191} size={1.15} color={paint.violet}>
      <Flowers />
    </Pot>
    <Plant x={268} y={191} size={1.3} />
    <SpikyPlant x={80} y={182} size={0.65} color={paint.honey} />
    <Grass x={24} y={188} />
  </>
);

export const good = { parkBench: ParkBench, kitchenTable: KitchenTable, dogWalk: DogWalk, garden: Garden };
