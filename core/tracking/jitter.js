import { metresBetween, moveBy, offsetFrom } from './geo.js';

// A turn bends the track the same way twice running, and jitter bends it back. Measuring that lets
// us smooth only as much as the receiver needs: most smooth their own fixes, and more would cut corners.

const MEMORY_FIXES = 20;
const SMOOTHING_SEC_PER_M = 1.5;
const DENSE_INTERVAL_MS = 2500;

export const createJitter = () => ({ recent: [], count: 0, variance: 0, place: null });

/** The standard deviation of a fix's error along one axis, of the kind that changes with every fix. */
export const jitterM = ({ variance }) => Math.sqrt(Math.max(0, variance));

/** How far `middle` lies from where a steady, straight walk would have put it. */
function bendAt(before, middle, after) {
  const share = (middle.t - before.t) / (after.t - before.t);
  const part = offsetFrom(before, middle);
  const whole = offsetFrom(before, after);
  return { east: part.east - share * whole.east, north: part.north - share * whole.north };
}

function varianceOf([a, b, c, d]) {
  // Between sparse fixes a person has time to double back too, so they need further signs of standing.
  const isDense = d.t - a.t <= 3 * DENSE_INTERVAL_MS;
  if (!isDense && (d.speed > 0 || metresBetween(b, c) > (c.acc ?? 0))) return 0;
  const first = bendAt(a, b, c);
  const second = bendAt(b, c, d);
  return -(first.east * second.east + first.north * second.north) / 2;
}

function learn(jitter, fix) {
  const four = [...jitter.recent, fix];
  jitter.recent = four.slice(-3);
  if (four.length < 4) return;
  // One spike is not a noisy receiver.
  const limit = 1 + 10 * Math.max(0, jitter.variance);
  jitter.count = Math.min(jitter.count + 1, MEMORY_FIXES);
  jitter.variance += (Math.max(-limit, Math.min(varianceOf(four), limit)) - jitter.variance) / jitter.count;
}

/** The fix, drawn towards the ones before it as far as their jitter calls for. */
export function steady(jitter, fix) {
  learn(jitter, fix);
  const lagSec = SMOOTHING_SEC_PER_M * jitterM(jitter);
  const previous = jitter.place;
  jitter.place = fix;
  if (lagSec > 0) {
    const pull = lagSec / (lagSec + (fix.t - previous.t) / 1000);
    const { east, north } = offsetFrom(fix, previous);
    jitter.place = { ...fix, ...moveBy(fix, { east: pull * east, north: pull * north }) };
  }
  return jitter.place;
}
