import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { metresBetween } from '../tracking/geo.js';
import { createOdometer, endStretch, measureRoute, takeFixes } from '../tracking/odometer.js';
import { changing, gapsIn, live, measures, near, walk, without } from './measuring.js';
import { circle, ORIGIN, shifted, square, staircase, toAndFro, trace, withJitter } from './traces.js';

describe('clean recordings', () => {
  for (const [type, speed] of [
    ['walk', 0.5],
    ['walk', 1.4],
    ['run', 3],
    ['cycle', 8],
    ['cycle', 20],
  ]) {
    test(`a ${type} at ${speed} m/s is within 1% at any fix rate`, () => {
      for (const everySec of [0.2, 1, 2, 5, 10, 30, 60]) {
        for (const withSpeed of [false, true]) {
          const result = measureRoute(type, trace([[180, speed]], { everySec, withSpeed }));
          measures(result, 180 * speed, 180, 0.01);
          assert.deepEqual(gapsIn(result), []);
        }
      }
    });
  }

  test('301 fixes of a run arrive in one batch', () => {
    measures(measureRoute('run', trace([[600, 3]], { everySec: 2 })), 1800, 600);
  });

  for (const [name, shape] of Object.entries({
    'a 6 m circle': circle(6),
    'an 8 m circle': circle(8),
    'a 7 m square': square(7),
    'a pond': circle(30),
    'a block': square(50),
  })) {
    test(`laps of ${name} count`, () => {
      for (const speed of [0.5, 0.9]) {
        for (const withSpeed of [false, true]) {
          measures(walk(trace([[300, speed]], { shape, withSpeed })), 300 * speed, 300);
        }
      }
    });
  }

  test('pacing up and down 7 m loses only the turns that fall between fixes', () => {
    measures(walk(trace([[300, 0.6]], { shape: toAndFro(7) })), 180, 300, 0.05);
    measures(walk(trace([[300, 0.6]], { shape: toAndFro(7), withSpeed: true })), 180, 300, 0.01);
  });

  test('sparse fixes through a grid of streets are not taken for wobble', () => {
    near(walk(trace([[900, 1.4]], { shape: staircase(84), everySec: 30 })).distanceM, 1260);
  });

  test('walking and running by turns', () => {
    const phases = Array.from({ length: 10 }, (_, index) => [60, index % 2 ? 3.2 : 1.3]);
    for (const withSpeed of [false, true]) measures(measureRoute('run', trace(phases, { withSpeed })), 1350, 600);
  });

  test('the date line is crossed the short way', () => {
    measures(walk(trace([[200, 1.4]], { origin: { lat: -16.8, lng: 179.999 } })), 280, 200, 0.01);
  });
});

describe('live figures', () => {
  test('distance lags by under 3 m', () => {
    const figures = live(trace([[143, 1.4]]));
    for (let second = 10; second <= 143; second++) assert.ok(1.4 * second - figures[second].distanceM < 3);
  });

  for (const speed of [0.5, 0.8, 1.4, 3]) {
    test(`setting off and stopping at ${speed} m/s each show within 10 s`, () => {
      for (const withSpeed of [false, true]) {
        const figures = live(
          trace(
            [
              [60, 0],
              [60, speed],
              [60, 0],
            ],
            { withSpeed },
          ),
        );
        assert.deepEqual(figures[60], { distanceM: 0, movingSec: 0, speedMps: 0 });
        assert.ok(figures[70].distanceM > 0);
        for (const { speedMps } of figures.slice(70, 121)) near(speedMps, speed);
        for (const { speedMps } of figures.slice(130)) assert.equal(speedMps, 0);
      }
    });
  }

  test('speed holds steady through jitter', () => {
    for (const { speedMps } of live(withJitter(trace([[300, 1.4]]), 1)).slice(40)) near(speedMps, 1.4, 0.15);
  });
});

describe('standing', () => {
  test('a stand after a walk adds no distance or moving time', () => {
    measures(
      walk(
        trace([
          [600, 1.4],
          [300, 0],
        ]),
      ),
      840,
      600,
      0.01,
    );
  });

  test('waits at ten crossings stay out of moving time, and leave the line whole', () => {
    const result = walk(trace(Array.from({ length: 20 }, (_, index) => (index % 2 ? [20, 0] : [31, 1.4]))));
    measures(result, 434, 310);
    assert.deepEqual(gapsIn(result), []);
  });

  test('fixes that hop 1 m every 2 s count and draw nothing', () => {
    const fixes = trace([[300, 0]], { everySec: 2 }).map((fix, index) => shifted(fix, { east: index % 2 }));
    assert.deepEqual(walk(fixes), { distanceM: 0, movingSec: 0, route: [] });
  });

  test('ten minutes of jitter invent under 10 m', () => {
    for (const deviationM of [0.5, 1, 3]) {
      for (const everySec of [1, 2, 5]) {
        const { distanceM } = walk(withJitter(trace([[600, 0]], { everySec, acc: 10 }), deviationM));
        assert.ok(distanceM < 10, `${distanceM} m from ${deviationM} m of jitter every ${everySec} s`);
      }
    }
  });

  test('a position that jumps during a rest is not walked', () => {
    const fixes = trace([
      [100, 1.4],
      [200, 0],
    ]);
    const jumped = changing(fixes, 160, Infinity, (fix) => shifted(fix, { north: 70 }));
    measures(walk(jumped), 140, 100);
    measures(walk(without(jumped, 120, 160)), 140, 100);
  });

  test('a receiver that slides into place has not moved', () => {
    const fixes = trace([[120, 0]]).map((fix, second) => shifted(fix, { east: 20 * 0.7 ** second }));
    assert.equal(walk(fixes).distanceM, 0);
  });
});

describe('pauses', () => {
  const withBusRide = without(
    trace([
      [240, 1.25],
      [600, 1.5],
      [160, 1.25],
    ]),
    240,
    840,
  );

  for (const [name, resumed] of [
    ['good', { gap: true }],
    ['unusable', { gap: true, acc: 80 }],
  ]) {
    test(`a bus ride in a pause is neither counted nor drawn when the next fix is ${name}`, () => {
      const result = walk(changing(withBusRide, 241, 242, () => resumed));
      measures(result, 500, 400, 0.01);
      assert.equal(gapsIn(result).length, 1);
      near(metresBetween(ORIGIN, gapsIn(result)[0]), 1200, 0.01);
      assert.equal(gapsIn(result)[0].distanceM, 300);
    });
  }

  test('a pause before the first point leaves no gap', () => {
    assert.deepEqual(
      gapsIn(
        walk(
          changing(
            trace([
              [10, 0],
              [60, 1.4],
            ]),
            5,
            6,
            () => ({ gap: true }),
          ),
        ),
      ),
      [],
    );
  });

  test('fixes from before a pause are not counted again after it', () => {
    const fixes = trace([[100, 1.4]]);
    const odometer = createOdometer('walk');
    takeFixes(odometer, fixes);
    endStretch(odometer);
    assert.equal(odometer.speedMps, 0);
    assert.deepEqual(takeFixes(odometer, fixes), []);
    near(odometer.distanceM, 140, 0.01);
  });
});

test('six hours at five fixes a second keep the route and the odometer small', () => {
  const odometer = createOdometer('cycle');
  const route = takeFixes(odometer, trace([[21_600, 8]], { everySec: 0.2, shape: circle(5000) }));
  measures(odometer, 172_800, 21_600, 0.001);
  assert.ok(route.length <= 10_801);
  assert.ok(JSON.stringify(odometer).length < 2500);
});
