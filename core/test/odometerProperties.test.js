import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundTo } from '../numbers.js';
import { createOdometer, endStretch, measureRoute, takeFixes } from '../tracking/odometer.js';
import { holds } from './support.js';
import { circle, shifted, square, straight, toAndFro, trace, withJitter } from './traces.js';

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
const types = fc.constantFrom('walk', 'run', 'cycle');
const phase = fc.tuple(fc.integer({ min: 5, max: 90 }), fc.oneof(fc.constant(0), tenths(0, 2), tenths(0, 15)));

const recordings = fc
  .record({
    phases: fc.array(phase, { minLength: 1, maxLength: 5 }),
    shape: fc.constantFrom(straight, circle(7), square(30), toAndFro(10)),
    everySec: fc.constantFrom(0.5, 1, 2, 5, 15),
    withSpeed: fc.boolean(),
    deviationM: fc.constantFrom(0, 0.3, 3),
    seed: fc.integer({ min: 1, max: 1e6 }),
  })
  .map(({ phases, deviationM, seed, ...options }) => withJitter(trace(phases, options), deviationM, seed));

const IMPOSSIBLE = [{ lat: NaN }, { lng: 200 }, { lat: 0, lng: 0 }, { t: Infinity }, { acc: 31 }, { acc: -1 }];
const ODD = [{ acc: NaN }, { acc: undefined }, { speed: -1 }, { speed: Infinity }, { speed: 11 }, {}];

const fault = fc.record({
  from: fc.nat(200),
  count: fc.integer({ min: 1, max: 30 }),
  north: fc.constantFrom(0, 8, 50, 3000),
  fields: fc.constantFrom(...IMPOSSIBLE, ...ODD),
});

const damagedRecordings = fc.tuple(recordings, fc.array(fault, { maxLength: 6 })).map(([fixes, faults]) =>
  fixes.map((fix, index) => {
    const found = faults.find(({ from, count }) => index >= from && index < from + count);
    return found ? { ...shifted(fix, { north: found.north }), ...found.fields } : fix;
  }),
);

test('batches, their order within, repeats and storage change nothing', () => {
  holds(
    fc.property(types, damagedRecordings, fc.integer({ min: 1, max: 20 }), (type, fixes, size) => {
      let odometer = createOdometer(type);
      const route = [];
      for (let start = 0; start < fixes.length; start += size) {
        const batch = fixes.slice(start, start + size);
        route.push(...takeFixes(odometer, [...batch, ...batch].reverse()));
        odometer = JSON.parse(JSON.stringify(odometer));
      }
      route.push(...endStretch(odometer));
      const { distanceM, movingSec } = odometer;
      assert.deepEqual({ distanceM, movingSec: Math.round(movingSec), route }, measureRoute(type, fixes));
    }),
  );
});

test('the totals never run backwards, and the odometer stays small and storable', () => {
  const strictly = (key, value) => {
    assert.ok(value !== undefined && (typeof value !== 'number' || Number.isFinite(value)), `${key} is ${value}`);
    return value;
  };
  holds(
    fc.property(types, damagedRecordings, fc.nat(200), (type, fixes, pauseAt) => {
      const odometer = createOdometer(type);
      fixes.forEach((fix, index) => {
        const { distanceM, movingSec } = odometer;
        if (index === pauseAt) endStretch(odometer);
        takeFixes(odometer, [fix]);
        assert.ok(odometer.distanceM >= distanceM && odometer.movingSec >= movingSec && odometer.speedMps >= 0);
        assert.ok(JSON.stringify(odometer, strictly).length < 7000);
      });
    }),
    100,
  );
});

test('the route runs forwards from zero to the totals, and gains nothing across a gap', () => {
  holds(
    fc.property(types, damagedRecordings, fc.nat(200), (type, fixes, pauseAt) => {
      const paused = fixes.map((fix, index) => ({ ...fix, gap: index === pauseAt }));
      const { distanceM, route } = measureRoute(type, paused);
      assert.equal(route.at(-1)?.distanceM ?? 0, roundTo(distanceM, 1));
      assert.ok(route.length === 0 || (route[0].distanceM === 0 && !route[0].gap));
      route.slice(1).forEach((point, index) => {
        const before = route[index];
        assert.ok(point.t > before.t);
        assert.ok(point.gap ? point.distanceM === before.distanceM : point.distanceM >= before.distanceM);
        assert.ok(point.movingSec - before.movingSec <= (point.t - before.t) / 1000 + 0.11);
      });
    }),
  );
});

test('impossible fixes might as well not have come', () => {
  const extras = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...IMPOSSIBLE)));
  holds(
    fc.property(types, recordings, extras, (type, fixes, faults) => {
      const impossible = faults.map(([index, fields]) => ({ ...fixes[index % fixes.length], ...fields }));
      assert.deepEqual(measureRoute(type, [...impossible, ...fixes]), measureRoute(type, fixes));
    }),
    100,
  );
});

test('a steady walk between two stands is within 3% anywhere on Earth', () => {
  const origins = fc.record({ lat: tenths(-80, 80).filter(Boolean), lng: tenths(-180, 180) });
  holds(
    fc.property(origins, tenths(0.5, 4), fc.constantFrom(0.5, 1, 2, 5), fc.nat(60), (origin, speed, everySec, wait) => {
      const fixes = trace(
        [
          [wait, 0],
          [240, speed],
          [wait, 0],
        ],
        { origin, everySec },
      );
      const { distanceM, movingSec } = measureRoute('walk', fixes);
      assert.ok(Math.abs(distanceM / (240 * speed) - 1) <= 0.03 && Math.abs(movingSec / 240 - 1) <= 0.03);
    }),
  );
});
