import { roundTo } from '../numbers.js';
import { metresBetween } from './geo.js';
import { WORST_ACCURACY_M } from './signal.js';

const SAMPLE_SEC = 2;
const SAMPLE_M = 5;
const SLOWEST_MPS = 0.3;
const FASTEST_MPS = { walk: 12, run: 12, cycle: 25 };

/** An odometer is plain data of a bounded size, so it can be stored after any fix and taken up again. */
export const createOdometer = (type) => ({ type, distanceM: 0, movingSec: 0, speedMps: 0, last: null, broken: false });

const isUsable = ({ acc }) => acc == null || (acc >= 0 && acc <= WORST_ACCURACY_M);

/** Ends the stretch under way, at a pause or at the end. Returns the points that the route gains. */
export function endStretch(odometer) {
  odometer.broken ||= odometer.last !== null;
  odometer.last = null;
  odometer.speedMps = 0;
  return [];
}

function takeFix(odometer, fix) {
  if (fix.gap) endStretch(odometer);
  if (!isUsable(fix)) return [];
  const { last } = odometer;
  if (last) {
    const seconds = (fix.t - last.t) / 1000;
    const metres = metresBetween(last, fix);
    const speed = metres / seconds;
    if (seconds <= 0 || (seconds < SAMPLE_SEC && metres < SAMPLE_M) || speed > FASTEST_MPS[odometer.type]) return [];
    odometer.speedMps = speed < SLOWEST_MPS ? 0 : speed;
    if (odometer.speedMps > 0) {
      odometer.distanceM += metres;
      odometer.movingSec += seconds;
    }
  }
  odometer.last = { lat: fix.lat, lng: fix.lng, t: fix.t, acc: fix.acc ?? null, ...(odometer.broken && { gap: true }) };
  odometer.broken = false;
  return [{ ...odometer.last, distanceM: roundTo(odometer.distanceM, 1), movingSec: roundTo(odometer.movingSec, 1) }];
}

/** Advances the odometer by a batch of fixes in any order. Returns the points that the route gains. */
export const takeFixes = (odometer, fixes) =>
  [...fixes].sort((a, b) => a.t - b.t).flatMap((fix) => takeFix(odometer, fix));

export function measureRoute(type, fixes) {
  const odometer = createOdometer(type);
  const route = [...takeFixes(odometer, fixes), ...endStretch(odometer)];
  return { distanceM: odometer.distanceM, movingSec: Math.round(odometer.movingSec), route };
}
