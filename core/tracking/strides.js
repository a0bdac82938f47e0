import { metresBetween } from './geo.js';

// A stride is the shortest move that means anything. A phone that lies still seldom completes one.

const STRIDE_M = 1.9;
const STRIDE_PER_JITTER = 4;
const JITTERY_M = 0.3;
const KEPT_PLACES = 8;
const SILENCE_SEC = 9;
const STOP_SEC = 8;
const SLOWEST_MPS = 0.3;
const WALKING_MPS = 0.5;

const secondsBetween = (from, to) => (to.t - from.t) / 1000;
export const speedOf = (stride) => stride.metres / stride.seconds;
export const isSlow = (stride) => stride.reachM / stride.seconds < SLOWEST_MPS;
export const sumOf = (strides, key) => strides.reduce((sum, stride) => sum + stride[key], 0);
export const medianSpeed = (strides) => strides.map(speedOf).sort((a, b) => a - b)[Math.floor(strides.length / 2)];

/** A trail is the stride under way. */
export const startTrail = (from) => ({ from, places: [], pathM: 0, reportedM: 0 });

/** The trail's longest straight line that ends at its newest place, and the way there after a U-turn. */
function reachOf({ from, places }) {
  const to = places.at(-1);
  let turn = from;
  let lineM = metresBetween(from, to);
  for (const place of places) {
    const metres = metresBetween(place, to);
    if (metres > lineM) [turn, lineM] = [place, metres];
  }
  return { lineM, reachM: metresBetween(from, turn) + lineM };
}

export function extendTrail(trail, place) {
  const previous = trail.places.at(-1) ?? trail.from;
  trail.pathM += metresBetween(previous, place);
  trail.reportedM += ((previous.speed + place.speed) / 2) * secondsBetween(previous, place);
  trail.places = [...trail.places, place].slice(-KEPT_PLACES);
}

/** Whether the person has stayed put for the trail's last few seconds. */
export function hasStalled({ from, places }) {
  const to = places.at(-1);
  const since = places.length < KEPT_PLACES ? from : places[0];
  return secondsBetween(from, to) >= STOP_SEC && metresBetween(since, to) < SLOWEST_MPS * secondsBetween(since, to);
}

/**
 * `metres` is the length through the positions, `reachM` the same without their wiggles, and `reportedM` the
 * length by the receiver's own speed. `silentSec` is the loss of signal that the stride ends with, if any.
 */
export function toStride(trail, jitterM) {
  const { from, places, pathM, reportedM } = trail;
  const to = places.at(-1);
  const { lineM, reachM } = reachOf(trail);
  const jittery = jitterM > JITTERY_M;
  const seconds = secondsBetween(from, to);
  const lastHopSec = secondsBetween(places.at(-2) ?? from, to);
  // With jitter, small laps never get far enough. A reported walking speed stands in for that.
  const backedM = reportedM >= WALKING_MPS * seconds ? reportedM : 0;
  return {
    from,
    to,
    metres: jittery ? reachM : pathM,
    reachM,
    reportedM,
    seconds,
    hops: places.length,
    complete: lineM >= STRIDE_M && Math.max(lineM, backedM) >= STRIDE_M + STRIDE_PER_JITTER * jitterM,
    jittery,
    silentSec: lastHopSec > SILENCE_SEC ? lastHopSec : 0,
  };
}
