import { moveBy } from '../tracking/geo.js';
import { NOW } from './support.js';

// Made-up recordings. A shape gives the place, in metres from the origin, after so many metres along it.

export const ORIGIN = { lat: 52.52, lng: 13.405 };

export const straight = (metres) => ({ east: metres, north: 0 });

export const circle = (width) => (metres) => ({
  east: (width / 2) * Math.sin(metres / (width / 2)),
  north: (width / 2) * (1 - Math.cos(metres / (width / 2))),
});

export const toAndFro = (length) => (metres) => ({
  east: length - Math.abs((metres % (2 * length)) - length),
  north: 0,
});

export const square = (side) => (metres) => {
  const along = (edge) => Math.max(0, Math.min((metres % (4 * side)) - edge * side, side));
  return { east: along(0) - along(2), north: along(1) - along(3) };
};

/** East and north by turns, as through a grid of streets. */
export const staircase = (block) => (metres) => {
  const east = Math.floor(metres / (2 * block)) * block + Math.min(metres % (2 * block), block);
  return { east, north: metres - east };
};

/** The fixes of someone who follows `shape` in phases of `[seconds, metres per second]`. */
export function trace(phases, { shape = straight, everySec = 1, withSpeed = false, origin = ORIGIN, acc = 5 } = {}) {
  const fixes = [];
  let [startSec, startM] = [0, 0];
  for (const [seconds, speed] of phases) {
    while (fixes.length * everySec <= startSec + seconds) {
      const second = fixes.length * everySec;
      const place = moveBy(origin, shape(startM + (second - startSec) * speed));
      fixes.push({ ...place, t: +NOW + Math.round(second * 1000), acc, speed: withSpeed ? speed : null });
    }
    startSec += seconds;
    startM += seconds * speed;
  }
  return fixes;
}

export const shifted = (fix, offset) => ({ ...fix, ...moveBy(fix, offset) });

/** Adds a fresh, normally distributed error to every fix. */
export function withJitter(fixes, deviationM, seed = 62) {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const error = () => deviationM * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return fixes.map((fix) => shifted(fix, { east: error(), north: error() }));
}
