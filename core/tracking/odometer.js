import { roundTo } from '../numbers.js';
import { measureStride, startCourse, usualPace } from './course.js';
import { admit, createGate, overdueFixes, usableFixes } from './gate.js';
import { metresBetween } from './geo.js';
import { createJitter, jitterM, steady } from './jitter.js';
import { departure, keepsMoving, showMovement, waitedForLift } from './movement.js';
import { stretchesOf } from './outline.js';
import { extendTrail, hasStalled, isSlow, speedOf, startTrail, toStride } from './strides.js';

// docs/tracking.md explains the method. The steps below add the route's new points to `points`.

const SPEED_MEMORY_SEC = 10;
const POINT_INTERVAL_MS = 1900;
// Drift during a stop is not worth breaking the line for.
const SMALLEST_GAP_M = 10;
// A stride under this share of the usual pace, at a start or with no signal, includes standing.
const UNBROKEN_SHARE = 0.75;

/** An odometer is plain data of a bounded size, so it can be stored after any fix and taken up again. */
export const createOdometer = (type) => ({
  type,
  distanceM: 0,
  movingSec: 0,
  speedMps: 0,
  gate: createGate(),
  jitter: createJitter(),
  trail: null,
  // Strides wait in `held` until movement is clear. From then until a stop there is a `course`.
  held: [],
  course: null,
  drawn: null,
  broken: false,
});

function draw(odometer, { lat, lng, t, acc }, points) {
  if (odometer.drawn?.t === t) return;
  points.push({
    lat: roundTo(lat, 7),
    lng: roundTo(lng, 7),
    t,
    acc: acc === null ? null : roundTo(acc, 1),
    distanceM: roundTo(odometer.distanceM, 1),
    movingSec: roundTo(odometer.movingSec, 1),
    ...(odometer.broken && odometer.drawn && { gap: true }),
  });
  odometer.drawn = { lat, lng, t };
  odometer.broken = false;
}

function credit(odometer, stride, points) {
  const { course } = odometer;
  const usualMps = usualPace(course);
  const stood = (stride.silentSec > 0 || course.legs.length === 0) && speedOf(stride) < UNBROKEN_SHARE * usualMps;
  const metres = measureStride(course, stride, odometer.type);
  const seconds = stood ? Math.min(stride.seconds, metres / usualMps) : stride.seconds;

  odometer.distanceM += metres;
  odometer.movingSec += seconds;
  odometer.speedMps ||= usualMps;
  odometer.speedMps += (metres / seconds - odometer.speedMps) * (1 - Math.exp(-seconds / SPEED_MEMORY_SEC));
  if (stride.to.t - odometer.drawn.t >= POINT_INTERVAL_MS) draw(odometer, stride.to, points);
}

function setOff(odometer, points) {
  const { strides, paceMps } = departure(odometer.held);
  const { from } = strides[0];
  odometer.held = [];
  odometer.course = startCourse(paceMps);
  odometer.broken ||= odometer.drawn !== null && metresBetween(odometer.drawn, from) > SMALLEST_GAP_M;
  draw(odometer, from, points);
  for (const stride of strides) credit(odometer, stride, points);
}

function stopAt(odometer, place, points) {
  if (odometer.course) draw(odometer, place, points);
  Object.assign(odometer, { course: null, held: [], speedMps: 0 });
}

function takeStride(odometer, stride, points) {
  const { course, type } = odometer;
  if (course && keepsMoving(stride, type, usualPace(course))) {
    credit(odometer, stride, points);
  } else if (isSlow(stride)) {
    stopAt(odometer, stride.from, points);
    // What piles up during a stand is noise. Only the way out of it can count.
    odometer.held.push({ ...stride, metres: stride.reachM, reportedM: 0 });
  } else if (course || waitedForLift(stride, type)) {
    stopAt(odometer, stride.from, points);
  } else {
    odometer.held.push(stride);
    if (showMovement(odometer.held)) setOff(odometer, points);
  }
}

function advance(odometer, fix, points) {
  const place = steady(odometer.jitter, fix);
  const { trail } = odometer;
  if (!trail) {
    odometer.trail = startTrail(place);
    return;
  }
  extendTrail(trail, place);
  const stride = toStride(trail, jitterM(odometer.jitter));
  if (stride.complete) {
    odometer.trail = startTrail(place);
    takeStride(odometer, stride, points);
  } else if (odometer.course && hasStalled(trail)) {
    odometer.speedMps = 0;
    if (isSlow(stride)) stopAt(odometer, trail.from, points);
  }
}

/** Credits the unfinished stride of someone on the move. Nothing links this place to the next. */
function breakOff(odometer, points) {
  const { jitter, trail } = odometer;
  const rest = odometer.speedMps > 0 && trail.places.length > 0 ? toStride(trail, jitterM(jitter)) : null;
  const counts = rest !== null && !isSlow(rest);
  if (counts) credit(odometer, rest, points);
  stopAt(odometer, counts ? rest.to : trail?.from, points);
  Object.assign(odometer, { jitter: createJitter(), trail: null, broken: true });
}

/** Advances the odometer by a batch of fixes in any order. Returns the points that the route gains. */
export function takeFixes(odometer, fixes) {
  const points = [];
  for (const fix of usableFixes(fixes, odometer.type)) {
    const admitted = admit(odometer.gate, fix, odometer.type);
    if (admitted.jumped) breakOff(odometer, points);
    for (const believed of admitted.fixes) advance(odometer, believed, points);
  }
  return points;
}

/** Ends the stretch under way, at a pause or at the end. Returns the points that the route gains. */
export function endStretch(odometer) {
  const points = [];
  const { gate } = odometer;
  for (const fix of overdueFixes(gate, odometer.type)) advance(odometer, fix, points);
  breakOff(odometer, points);
  const notBefore = gate.last ? Math.max(gate.last.t, odometer.drawn?.t ?? gate.last.t) : gate.notBefore;
  odometer.gate = createGate(notBefore);
  return points;
}

/** Measures a whole recording. A pause came before each fix that has `gap`. */
export function measureRoute(type, fixes) {
  const odometer = createOdometer(type);
  const route = stretchesOf(fixes).flatMap((stretch) => takeFixes(odometer, stretch).concat(endStretch(odometer)));
  return { distanceM: odometer.distanceM, movingSec: Math.round(odometer.movingSec), route };
}
