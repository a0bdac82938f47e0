import { Path } from 'react-native-svg';
import {
  Armchair,
  At,
  Backdrop,
  Books,
  Bowl,
  Box,
  Bush,
  cast,
  Cloud,
  discs,
  Flowers,
  House,
  Jar,
  Loaf,
  Mug,
  Painting,
  Person,
  Pot,
  Rain,
  Room,
  Shadow,
  Shelf,
  SpikyPlant,
  Stars,
  Steam,
  Stroke,
  Table,
  Teapot,
  Window,
} from '../kit/index.js';
import { paint } from '../palette.js';

const ConsultingRoom = () => (
  <>
    <Room rug={paint.mist} />
    <Window x={160} y={20} curtains={paint.petal} />
    <Painting x={34} y={44} size={0.9} />
    <Shelf x={282} y={42} w={48}>
      <Books />
    </Shelf>
    <Table x={160} y={172} w={38} height={32}>
      <Pot size={0.6}>
        <Flowers color={paint.honey} />
      </Pot>
    </Table>
    <At x={76} y={185} size={1.2}>
      <Armchair color={paint.leaf} />
      <Person who={cast.dev} pose="sit" near="lap" far="offer" lean={3} />
    </At>
    <At x={244} y={185} size={1.2} flip>
      <Armchair />
      <Person who={cast.cora} pose="sit" near="lap" lean={4} nod={4} />
    </At>
  </>
);

const Umbrella = () => (
  <>
    <Backdrop color={paint.haze} />
    <House x={40} y={162} size={2} wall={paint.lavender} roof={paint.iris} panes={paint.glow} />
    <House x={290} y={162} size={1.7} wall={paint.lavender} roof={paint.iris} panes={paint.glow} />
    <Bush x={244} y={162} color={paint.iris} />
    <Box y={160} w={320} h={40} fill={paint.lilac} />
    <Rain w={96} count={22} />
    <Rain x={228} w={92} count={22} />
    <Stroke d="M36 180h44M52 186h40M240 184h44" color={paint.haze} width={7} />
    <Shadow x={162} y={189} w={110} />
    <Stroke d="M161 9V110q0 5-4 4" color={paint.midnight} />
    <Person who={cast.joel} x={135} y={189} far="raise" nod={3} />
    <Person who={cast.gwen} x={192} y={189} size={0.95} nod={4} flip />
    <Path d="M95 50C104 0 218 0 227 50Q210 41 194 48Q178 40 161 47Q144 40 128 48Q112 41 95 50z" fill={paint.plum} />
    <Path d="M128 48Q136 16 161 12.5Q186 16 194 48Q178 40 161 47Q144 40 128 48z" fill={paint.pink} />
  </>
);

const Curtains = () => (
  <>
    <Room wall={paint.blush} floor={paint.petal} />
    <Path d="M160 168H250L214 200H70z" fill={paint.cream} />
    <Window x={206} y={26} size={1.45} />
    <Path d="M146 18H196Q190 52 166 68Q174 110 170 148H146z" fill={paint.violet} />
    <Path d="M242 18H268V148H246Q240 80 242 18z" fill={paint.violet} />
    <Stroke d="M180 22Q176 48 161 66M162 22L155 64M157 78V142M255 22V142" color={paint.iris} width={1.4} />
    <Stroke d="M140 18H274" color={paint.slate} width={3} />
    <Painting x={48} y={56} />
    <Table x={48} y={176} w={52} height={46}>
      <Books x={-8} />
      <Mug x={17} color={paint.plum} flip />
    </Table>
    <Shadow x={130} y={187} w={54} />
    <Person who={cast.farah} x={126} y={187} size={1.05} far="reach" nod={-4} />
    <SpikyPlant x={294} y={178} color={paint.honey} />
  </>
);

const Soup = () => (
  <>
    <Room wall={paint.mint} floor={paint.mist} />
    <Window x={52} y={28} size={0.9} />
    <Shelf x={258} y={52} w={80}>
      <Jar x={-26} />
      <Jar x={-10} color={paint.pink} size={0.85} />
      <Teapot x={20} />
    </Shelf>
    <Box x={152} y={122} w={168} h={58} fill={paint.lavender} />
    <Box x={152} y={122} w={62} h={58} fill={paint.white} />
    <Box x={160} y={140} w={46} h={30} r={4} fill={paint.slate} />
    <Path d={discs([168, 131, 2.5], [183, 131, 2.5], [198, 131, 2.5])} fill={paint.iris} />
    <Stroke d="M267 124V178M260 136v10M274 136v10" color={paint.violet} />
    <Box x={148} y={117} w={176} h={6} r={2} fill={paint.midnight} />
    <Shadow x={124} y={188} w={60} />
    <Person
      who={cast.leon}
      x={120}
      y={188}
      size={1.12}
      far="offer"
      nod={10}
      inFar={<Stroke d="M-2-4L12 16" color={paint.mauve} width={2.5} />}
    />
    <Path d="M164 98H202V112Q202 117 197 117H169Q164 117 164 112z" fill={paint.plum} />
    <Stroke d="M159 102H207" color={paint.plum} width={3} />
    <Steam x={190} y={92} size={2.2} />
    <Bowl x={238} y={117} color={paint.white} />
    <Loaf x={284} y={117} size={1.2} />
    <SpikyPlant x={40} y={178} size={0.85} />
  </>
);

const Lighthouse = () => (
  <>
    <Backdrop color={paint.violet} />
    <Box y={92} w={320} h={50} fill={paint.iris} />
    <Box y={114} w={320} h={30} fill={paint.rose} />
    <Stars h={80} />
    <Cloud x={52} y={115} size={1.3} color={paint.rose} />
    <Cloud x={290} y={93} size={1.2} color={paint.iris} />
    <Path d="M222 44L0 16V88L222 52z" fill={paint.haze} opacity={0.4} />
    <Path d="M222 46L0 34V70L222 50z" fill={paint.cream} opacity={0.75} />
    <Box y={134} w={320} h={66} fill={paint.indigo} />
    <Path d="M204 140L212 60H232L240 140z" fill={paint.white} />
    <Path d="M210.4 76H233.6L235.2 92H208.8zM207.2 108H236.8L238.4 124H205.6z" fill={paint.pink} />
    <Box x={213} y={39} w={18} h={20} fill={paint.glow} />
    <Path d="M208 40L222 26L236 40zM206 57H238V62H206z" fill={paint.midnight} />
    <House x={268} y={139} size={0.75} wall={paint.lilac} roof={paint.plum} panes={paint.honey} />
    <Path d="M158 168Q172 164 178 152Q186 136 214 135T320 136V176Q230 178 158 168z" fill={paint.midnight} />
    <At x={98} y={168}>
      <Path d="M0-58V-14H-28Q-18-42 0-58z" fill={paint.cream} />
      <Path d="M4-50Q18-34 22-14H4z" fill={paint.petal} />
      <Path d="M-30-10H30Q26 0 16 1H-20Q-27-1-30-10z" fill={paint.honey} />
    </At>
    <Stroke d="M70 175h54M84 182h28M18 150h24M138 146h20M196 188h32M270 190h20" color={paint.iris} />
  </>
);

export const moderate = {
  consultingRoom: ConsultingRoom,
  umbrella: Umbrella,
  curtains: Curtains,
  soup: Soup,
  lighthouse: Lighthouse,
};
