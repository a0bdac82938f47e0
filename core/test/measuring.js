import assert from 'node:assert/strict';
import { offsetFrom } from '../tracking/geo.js';
import { createOdometer, measureRoute, takeFixes } from '../tracking/odometer.js';
import { ORIGIN } from './traces.js';

export const walk = (fixes) => measureRoute('walk', fixes);
export const gapsIn = ({ route }) => route.filter((point) => point.gap);
export const without = (fixes, from, to) => fixes.filter((_, index) => index <= from || index >= to);
export const changing = (fixes, from, to, change) =>
  fixes.map((fix, index) => (index >= from && index < to ? { ...fix, ...change(fix) } : fix));
export const staysOnTheLine = ({ route }) => route.every((point) => Math.abs(offsetFrom(ORIGIN, point).north) < 1);

export function near(actual, expected, share = 0.03) {
  assert.ok(Math.abs(actual - expected) <= share * expected, `${actual} is not within ${share * 100}% of ${expected}`);
}

export function measures(result, distanceM, movingSec, share) {
  near(result.distanceM, distanceM, share);
  near(result.movingSec, movingSec, share);
}

/** The live figures after each fix. */
export function live(fixes, type = 'walk') {
  const odometer = createOdometer(type);
  return fixes.map((fix) => {
    takeFixes(odometer, [fix]);
    const { distanceM, movingSec, speedMps } = odometer;
    return { distanceM, movingSec, speedMps };
  });
}
