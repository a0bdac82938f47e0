import { Circle, Path } from 'react-native-svg';
import {
  At,
  Backdrop,
  Birds,
  Bowl,
  Box,
  cast,
  Chair,
  Cloud,
  discs,
  Flowers,
  HairBehind,
  Head,
  Hill,
  House,
  Jar,
  Loaf,
  Pendant,
  Person,
  Plant,
  Poplar,
  Room,
  Shadow,
  Shelf,
  SleepingCat,
  Sprig,
  Stroke,
  Sun,
  Table,
  Tree,
  Window,
} from '../kit/index.js';
import { paint, shade } from '../palette.js';

// Covers are also cropped to small squares, so each keeps its subject between x = 60 and x = 260.

const Exercise = () => (
  <>
    <Backdrop />
    <Sun x={222} y={66} size={1.2} />
    <Cloud x={70} y={48} />
    <Hill y={122} color={paint.lavender} />
    <Tree x={40} y={156} size={0.8} />
    <Poplar x={250} y={154} size={1.1} color={paint.pine} />
    <Poplar x={278} y={152} size={1.4} color={paint.leaf} />
    <Hill y={150} ridge="gentle" color={paint.mint} />
    <Path d="M0 174Q160 158 320 168V192Q160 188 0 200z" fill={paint.white} />
    <Shadow x={160} y={181} w={76} />
    <Person
      who={cast.kira}
      x={154}
      y={184}
      size={1.18}
      pose="jog"
      near="pump"
      far="raise"
      lean={9}
      nod={-6}
      mouth="smile"
    />
  </>
);

const Nutrition = () => (
  <>
    <Backdrop color={paint.blush} />
    <Window x={48} y={28} size={1.1} />
    <Pendant x={160} y={32} />
    <Shelf x={272} y={48} w={56}>
      <Jar x={-12} size={1.2} />
      <Jar x={10} color={paint.pink} />
    </Shelf>
    <Box y={140} w={320} h={60} fill={paint.wood} />
    <Path d="M92 140H228L248 200H72z" fill={paint.white} />
    <Stroke d="M101 141L85 200M219 141L235 200" color={paint.petal} width={3} />
    <Plant x={284} y={156} size={1.2} color={paint.violet} />
    <Shadow x={160} y={175} w={84} />
    <Bowl x={160} y={175} size={3.5}>
      <Sprig x={-7} y={2} turn={-26} size={0.38} />
      <Path d="M3 0L9-15Q12-17 13.5-13L9 0z" fill={paint.honey} />
      <Stroke d="M11.5-15l-.5-4M12-15l2-4M12.5-14.5l3.5-2" color={paint.pine} width={1} />
      <Path d={discs([-3, -8, 4], [2, -10, 4], [5, -6, 4], [0, -3, 5])} fill={paint.leaf} />
      <Circle cx={-9} cy={-2.5} r={5.5} fill={paint.pink} />
      <Circle cx={0.5} cy={-1} r={5} fill={paint.honey} />
      <Path d={discs([8, -1.5, 2], [12, -1.5, 2], [10, -4.5, 2], [14, -4, 2], [15.5, -1, 2])} fill={paint.plum} />
      <Stroke d="M-9-7l.6-2.4" color={paint.plum} width={0.7} />
    </Bowl>
    <Box x={12} y={166} w={66} h={6} r={3} fill={paint.mauve} />
    <Loaf x={45} y={166} size={1.8} />
  </>
);

const Mental = () => (
  <>
    <Backdrop color={paint.haze} />
    <Circle cx={160} cy={108} r={94} fill={paint.lilac} />
    <Circle cx={160} cy={108} r={72} fill={paint.cream} />
    <Cloud x={50} y={54} />
    <Birds x={256} y={46} />
    <Hill y={146} color={paint.lavender} />
    <Hill y={166} ridge="gentle" color={paint.mint} />
    <Sprig x={70} y={186} size={1.5} turn={-12} />
    <Sprig x={44} y={190} turn={-24} color={paint.leaf} />
    <Sprig x={266} y={188} size={1.3} turn={16} />
    <Shadow x={164} y={180} w={120} />
    <Person
      who={cast.gwen}
      x={136}
      y={179}
      size={1.55}
      pose="ground"
      near="knee"
      far="rest"
      mouth="smile"
      nod={-6}
      eyesClosed
    />
    <Flowers x={294} y={194} color={paint.plum} />
  </>
);

const Sleep = () => (
  <>
    <Room wall={paint.indigo} floor={paint.midnight} />
    <Window x={184} y={18} size={1.1} view="night" frame={paint.lavender} curtains={paint.iris} />
    <Table x={32} y={182} w={40} height={44}>
      <Plant size={0.6} />
    </Table>
    <Box x={66} y={144} w={196} h={20} r={5} fill={paint.lilac} />
    <At x={98} y={132} turn={18}>
      <Box x={-28} y={-16} w={58} h={30} r={13} fill={paint.white} />
    </At>
    <At x={104} y={120} size={1.6} turn={-58}>
      <HairBehind who={cast.ada} />
      <Head who={cast.ada} eyesClosed />
    </At>
    <Path d="M112 166C108 136 120 112 142 112C166 112 176 124 198 120C226 116 258 128 260 166z" fill={paint.pink} />
    <Path d="M112 166C108 136 120 112 142 112Q148 112 153 113C134 122 130 146 133 166z" fill={paint.blush} />
    <Stroke d="M164 138q18 8 38 2M206 152q16 3 30-2" color={shade(paint.pink)} />
    <Stroke d="M65 100V182M262 134V182M66 167H262" color={paint.wood} width={8} />
    <SleepingCat x={218} y={123} flip />
  </>
);

const General = () => (
  <>
    <Backdrop />
    <Sun x={172} y={66} size={1.7} />
    <Cloud x={70} y={46} />
    <Cloud x={274} y={40} size={0.7} />
    <Birds x={222} y={58} />
    <Hill y={94} color={paint.lavender} />
    <House x={230} y={120} size={0.7} roof={paint.plum} />
    <Poplar x={258} y={122} size={0.7} />
    <Hill y={134} ridge="gentle" color={paint.leaf} />
    <Hill y={180} color={paint.pine} flip />
    <Path
      d="M170 100C150 105 130 110 130 120C130 136 176 134 176 150C176 168 116 172 100 200H176C180 180 214 172 214 150C214 124 148 128 148 119C148 112 162 106 178 100.5z"
      fill={paint.white}
    />
    <Tree x={84} y={156} size={0.8} color={paint.petal} />
    <Flowers x={244} y={156} size={0.7} color={paint.white} />
  </>
);

// Shown as a wide strip, so the faces stay between y = 45 and y = 155.
const Support = () => (
  <>
    <Backdrop />
    <Sun x={160} y={128} size={3.1} color={paint.glow} halo={paint.cream} />
    <Cloud x={46} y={80} size={0.8} />
    <Birds x={256} y={74} />
    <Hill y={130} color={paint.haze} />
    <Poplar x={276} y={146} color={paint.iris} />
    <Poplar x={296} y={146} size={0.75} color={paint.iris} />
    <Hill y={142} ridge="gentle" color={paint.mint} />
    <Flowers x={40} y={152} />
    <At x={160} y={185} size={1.12}>
      <Chair x={-42} />
      <Chair x={42} flip />
      <Person who={cast.hana} x={-42} pose="sit" near="table" lean={5} nod={8} eyesClosed />
      <Person who={cast.ada} x={42} pose="sit" near="table" lean={7} nod={2} flip />
      <Table w={58} height={46} />
    </At>
  </>
);

export const covers = {
  exercise: Exercise,
  nutrition: Nutrition,
  mental: Mental,
  sleep: Sleep,
  general: General,
  support: Support,
};
