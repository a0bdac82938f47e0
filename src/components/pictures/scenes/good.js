import { Path } from 'react-native-svg';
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
    <Tree x={66} y={172} size={1.65} />
    <Shadow x={172} y={183} w={170} />
    <At x={176} y={184} size={1.12}>
      <Bench w={146} />
      <Person who={cast.ada} x={-46} pose="sit" near="lap" far="offer" />
      <Person who={cast.leon} x={48} pose="sit" near="lap" nod={5} flip />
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
    <Plant x={294} y={174} color={paint.violet} />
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
    <House x={276} y={124} size={0.6} />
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

const Balcony = () => (
  <>
    <Backdrop />
    <Sun x={264} y={48} />
    <Cloud x={196} y={42} size={0.8} />
    <House x={96} y={178} size={1.7} wall={paint.haze} roof={paint.lavender} panes={paint.lilac} />
    <House x={196} y={178} size={2} wall={paint.petal} roof={paint.rose} panes={paint.blush} />
    <House x={286} y={178} size={1.6} wall={paint.haze} roof={paint.lavender} panes={paint.lilac} />
    <Railing x={56} y={178} posts={20} gap={14} height={52} width={2} />
    <Stroke d="M50 125H320" color={paint.white} width={4} />
    <Box w={54} h={180} fill={paint.rose} />
    <Box x={-4} y={30} w={42} h={148} fill={paint.cream} />
    <Stroke d="M0 30H38V178M0 80H38M0 130H38" color={paint.white} width={4} />
    <Path d="M0 0H54L84 22q-7 9-14 0q-7 9-14 0q-7 9-14 0q-7 9-14 0q-7 9-14 0q-7 9-14 0z" fill={paint.plum} />
    <Box y={176} w={320} h={24} fill={paint.iris} />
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
    <Stroke d="M212 116l3 5M208 121l2 6M217 126l2 6M212 132l1 5" color={paint.indigo} width={1.3} />
    <Pot x={218} y={189} size={1.2} color={paint.cream}>
      <Flowers color={paint.plum} />
    </Pot>
    <Plant x={272} y={190} size={1.4} />
    <Plant x={72} y={188} size={0.7} color={paint.honey} />
  </>
);

export const good = { parkBench: ParkBench, kitchenTable: KitchenTable, dogWalk: DogWalk, balcony: Balcony };
