import { metresBetween, offsetFrom } from './geo.js';
import { medianSpeed, sumOf } from './strides.js';

// GPS errs both ways: it wobbles along a straight, which adds length, and it cuts turns short.
// So what a stride is worth depends on the course: the shape of the last few strides.

const COURSE_M = 25;
const FEWEST_LEGS = 5;
const MOST_LEGS = 10;
// The distance between the course's ends, as a share of its length.
const DIRECTNESS = { turning: 0.6, straight: 0.8 };
const LARGEST_SURGE = 1.4;
const WIDEST_WOBBLE_M = 6;
const LARGEST_CUT = 2;

export const startCourse = (paceMps) => ({ legs: [], paceMps });

/** The pace of the last few strides, which one odd stride can't shift. */
export const usualPace = ({ legs, paceMps }) => (legs.length < FEWEST_LEGS ? paceMps : medianSpeed(legs));

function addLeg(course, { from, metres, seconds }) {
  const legs = [...course.legs, { lat: from.lat, lng: from.lng, metres, seconds }].slice(-MOST_LEGS);
  while (legs.length > FEWEST_LEGS && sumOf(legs, 'metres') - legs[0].metres >= COURSE_M) legs.shift();
  course.legs = legs;
}

/** The course's length as one corner or curve, by Huygens' rule for an arc from its chord and two half chords. */
function smoothLength(legs, end, chordM) {
  const halvesM = Math.max(...legs.map((leg) => metresBetween(legs[0], leg) + metresBetween(leg, end)));
  return halvesM + (halvesM - chordM) / 3;
}

/** How much longer an arc through the stride's fixes is than the lines between them. */
function arcFactor(before, { from, to, hops }) {
  const a = offsetFrom(before, from);
  const b = offsetFrom(from, to);
  const turn = Math.atan2(a.east * b.north - a.north * b.east, a.east * b.east + a.north * b.north);
  const half = turn / hops / 2;
  return half === 0 ? 1 : half / Math.sin(half);
}

/** Nobody on foot speeds up sharply in one stride without the receiver's own speed showing it. A bike can. */
function withoutSurge(course, stride, type) {
  if (type === 'cycle' || stride.silentSec > 0) return stride.metres;
  return Math.min(stride.metres, LARGEST_SURGE * Math.max(stride.reportedM, usualPace(course) * stride.seconds));
}

/** Adds a stride to the course, and returns the metres that it is worth. */
export function measureStride(course, stride, type) {
  const metres = withoutSurge(course, stride, type);
  addLeg(course, stride);
  const { legs } = course;
  if (legs.length === 1) return metres;

  const pathM = sumOf(legs, 'metres');
  const chordM = metresBetween(legs[0], stride.to);
  const smoothM = metres * Math.min(1, smoothLength(legs, stride.to, chordM) / pathM);
  // Wobble is a few metres wide, so a zigzag of long strides is a real one.
  const straightM = Math.max(smoothM, Math.sqrt(Math.max(0, metres ** 2 - WIDEST_WOBBLE_M ** 2)));
  const turning = (DIRECTNESS.straight - chordM / pathM) / (DIRECTNESS.straight - DIRECTNESS.turning);
  if (turning <= 0) return straightM;

  const arcM = stride.jittery ? metres : metres * arcFactor(legs.at(-2), stride);
  const turnM = Math.max(arcM, Math.min(stride.reportedM, LARGEST_CUT * metres));
  return straightM + Math.min(1, turning) * (turnM - straightM);
}
