import { metresBetween } from './geo.js';
import { WORST_ACCURACY_M } from './signal.js';
import { isSlow, medianSpeed, speedOf, sumOf } from './strides.js';

// Is the person moving? Drift comes in short bursts that wander and fade. Walking carries on.

const REPORTED = { strides: 3, metres: 5 };
const STRAIGHT = { seconds: 7, hops: 4, share: 0.98 };
const AWAY = { strides: 6, metres: 12 };
// Laps of a yard lead nowhere, so their only sign is that they keep going.
const STRIDES_OF_LAPS = 12;
// The errors of two fixes can't add up to more than this.
const BEYOND_DOUBT_M = 2 * WORST_ACCURACY_M;
const OUTLIER = 2.5;
const BRISK_MPS = { walk: 2.5, run: 5, cycle: 12 };

const hadLift = ({ metres, silentSec }, type, usualMps) =>
  silentSec > 0 && metres / silentSec > Math.max(BRISK_MPS[type], 2 * usualMps);

/** Whether someone stood, lost the signal and turned up too far away, as from a platform to the next station. */
export const waitedForLift = (stride, type) => stride.hops > 1 && hadLift(stride, type, 0);

/** Whether someone who was moving at `usualMps` went on through this stride, and under their own power. */
export function keepsMoving(stride, type, usualMps) {
  return (
    !hadLift(stride, type, usualMps) && (!isSlow(stride) || (stride.silentSec > 0 && stride.reachM > BEYOND_DOUBT_M))
  );
}

/** Whether these strides, with no stop between them, show a person on the move. The first may include standing. */
export function showMovement(held) {
  if (held.length >= STRIDES_OF_LAPS) return true;
  // One long hop would make any drift after it look straight and far.
  const strides = held.length > 1 && held[0].metres > OUTLIER * held[1].metres ? held.slice(1) : held;
  if (strides.length < 2) return false;

  const newest = strides.at(-1);
  const pathM = sumOf(strides, 'metres');
  // A receiver that is finding its place slides fast, then slows.
  if (speedOf(newest) < pathM / sumOf(strides, 'seconds') / 2) return false;

  const awayM = metresBetween(strides[0].from, newest.to);
  const hasLasted = pathM >= STRAIGHT.seconds * medianSpeed(strides) && sumOf(strides, 'hops') >= STRAIGHT.hops;
  return (
    (strides.length >= REPORTED.strides && sumOf(strides, 'reportedM') >= REPORTED.metres) ||
    (hasLasted && awayM >= STRAIGHT.share * pathM) ||
    (strides.length >= AWAY.strides && awayM >= AWAY.metres) ||
    awayM > BEYOND_DOUBT_M
  );
}

/** The strides to credit on setting off, and their pace. A jump at their start is a poor fix, and is left out. */
export function departure(strides) {
  const usualMps = medianSpeed(strides);
  const paceMps = Math.min(usualMps, speedOf(strides.at(-1)));
  const start = strides.findIndex((stride) => speedOf(stride) <= OUTLIER * usualMps);
  return { paceMps, strides: strides.slice(start) };
}
