import { Circle, Path } from 'react-native-svg';
import {
  Armchair,
  At,
  Backdrop,
  Bench,
  Birds,
  Books,
  Box,
  Bush,
  cast,
  Cloud,
  Duck,
  Flowers,
  Grass,
  Hill,
  Lamp,
  Mug,
  OpenBook,
  Person,
  Plant,
  Poplar,
  Railing,
  Room,
  Shadow,
  Shelf,
  SleepingCat,
  SpikyPlant,
  Stroke,
  Sun,
  Table,
  Tree,
  Wheelchair,
  Window,
} from '../kit/index.js';
import { paint } from '../palette.js';

const Lakeside = () => (
  <>
    <Backdrop color={paint.blush} />
    <Sun x={196} y={66} halo={paint.cream} />
    <Cloud x={272} y={36} size={0.8} />
    <Hill y={98} ridge="peaks" color={paint.haze} />
    <Poplar x={280} y={114} size={0.7} />
    <Poplar x={296} y={114} size={0.9} />
    <Box y={112} w={320} h={88} fill={paint.lavender} />
    <Stroke d="M174 119h44M182 126h28M190 133h12" color={paint.blush} />
    <Stroke d="M12 126h20M270 126h28" color={paint.haze} />
    <Duck x={226} y={156} flip />
    <Duck x={254} y={152} size={0.65} flip />
    <Path d="M0 154C80 146 170 162 236 200H0z" fill={paint.mint} />
    <Shadow x={98} y={184} w={120} />
    <At x={92} y={185} size={1.2}>
      <Bench w={88} />
      <Person who={cast.hana} pose="sit" near="lap" nod={-5} eyesClosed />
    </At>
    <Stroke d="M292 200q0-20-6-34M299 200V160M305 200q0-16 7-28M284 200q-2-12-9-18" color={paint.pine} />
    <Stroke d="M287 169l-3-9M299 162v-10" color={paint.mauve} width={5} />
    <Grass x={20} y={186} />
    <Grass x={178} y={192} />
  </>
);

const Doorstep = () => (
  <>
    <Backdrop color={paint.cream} />
    <Sun x={252} y={76} size={1.4} color={paint.honey} halo={paint.glow} />
    <Birds x={196} y={36} />
    <Hill y={124} color={paint.haze} />
    <Hill y={146} ridge="gentle" color={paint.leaf} />
    <Railing x={200} y={174} posts={11} />
    <Box y={172} w={320} h={28} fill={paint.mint} />
    <Box w={128} h={176} fill={paint.lilac} />
    <Stroke d="M8 28h14M16 36h14M108 14h12M6 96h12M112 70h10" color={paint.haze} width={3} />
    <Path d="M38 170V54C38 12 106 12 106 54V170z" fill={paint.white} />
    <Path d="M44 170V55C44 20 100 20 100 55V170z" fill={paint.indigo} />
    <Path d="M54 62C52 32 92 32 90 62z" fill={paint.glow} />
    <Stroke d="M55 76H89V104H55zM55 126H89V158H55z" color={paint.iris} width={1.5} />
    <Stroke d="M65 115H79M94 112v1" color={paint.honey} width={4} />
    <Box x={30} y={169} w={84} h={10} r={2} fill={paint.lavender} />
    <Plant x={17} y={184} size={0.95} />
    <Shadow x={160} y={188} w={56} />
    <Person
      who={cast.imani}
      x={154}
      y={188}
      size={1.12}
      near="bump"
      far="raise"
      inFar={<Mug x={7} y={5} color={paint.plum} />}
      lean={-2}
      nod={-7}
      eyesClosed
    />
    <Flowers x={240} y={192} color={paint.violet} />
    <Flowers x={292} y={196} size={1.2} />
  </>
);

const Notebook = () => (
  <>
    <Room />
    <Window x={226} y={16} size={0.9} curtains={paint.rose} />
    <Shelf x={50} y={52}>
      <Books x={-12} />
      <Plant x={19} size={0.45} />
    </Shelf>
    <SpikyPlant x={36} y={176} size={1.2} color={paint.pink} />
    <Shadow x={170} y={186} w={190} />
    <At x={124} y={186} size={1.22}>
      <Table x={68} w={104} height={54}>
        <Path d="M-46 0L-42-6Q-33-8-26-4Q-19-8-10-6L-5 0z" fill={paint.white} />
        <Stroke d="M-46 0H-5" color={paint.plum} width={1.5} />
        <Mug x={14} color={paint.pink} flip />
        <Books x={36} size={0.7} />
      </Table>
      <Wheelchair>
        <Person
          who={cast.joel}
          pose="wheel"
          near="knee"
          far="table"
          lean={7}
          nod={12}
          inNear={<Stroke d="M-2-8L5 4" color={paint.plum} width={1.6} />}
        />
      </Wheelchair>
    </At>
  </>
);

const EveningBook = () => (
  <>
    <Room wall={paint.violet} floor={paint.midnight} rug={paint.indigo} />
    <Window x={248} y={28} view="night" frame={paint.haze} curtains={paint.iris} />
    <Lamp x={74} y={180} height={116} halo={[paint.iris, paint.lavender]} />
    <At x={144} y={185} size={1.25}>
      <Armchair color={paint.leaf} />
      <Person
        who={cast.elias}
        pose="sit"
        near="hold"
        far="offer"
        lean={-4}
        nod={12}
        inNear={<OpenBook x={11} y={-1} turn={8} color={paint.honey} />}
      />
    </At>
    <SleepingCat x={238} y={186} size={1.15} color={paint.mist} flip />
    <Plant x={28} y={178} size={0.9} color={paint.rose} />
  </>
);

const HealthCentre = () => (
  <>
    <Backdrop />
    <Cloud x={122} y={34} size={0.8} />
    <Hill y={128} color={paint.haze} />
    <Tree x={34} y={166} size={1.1} color={paint.rose} />
    <Box x={146} y={50} w={174} h={118} fill={paint.white} />
    <Path d="M136 52L156 22H320V52z" fill={paint.violet} />
    <Box y={164} w={320} h={36} fill={paint.mint} />
    <Path d="M180 164H240C236 190 150 198 0 198V178C80 178 170 178 180 164z" fill={paint.mist} />
    <Box x={180} y={88} w={60} h={76} fill={paint.glow} />
    <Stroke d="M180 163V88H240V163zM210 88V163M204 122v12M216 122v12" color={paint.slate} width={2.5} />
    <Circle cx={210} cy={69} r={12} fill={paint.pine} />
    <Stroke d="M210 63v12M204 69h12" color={paint.white} width={4} />
    <Path d="M260 88h20v18h-20zM283 88h20v18h-20zM260 109h20v18h-20zM283 109h20v18h-20z" fill={paint.haze} />
    <SpikyPlant x={162} y={167} size={0.7} />
    <Bush x={288} y={170} size={1.1} color={paint.leaf} />
    <Flowers x={266} y={190} />
    <Shadow x={106} y={188} w={66} />
    <Person who={cast.kira} x={106} y={188} size={0.95} pose="walk" near="back" far="forward" lean={2} />
  </>
);

export const mild = {
  lakeside: Lakeside,
  doorstep: Doorstep,
  notebook: Notebook,
  eveningBook: EveningBook,
  healthCentre: HealthCentre,
};
