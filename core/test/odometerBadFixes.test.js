import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { measureRoute } from '../tracking/odometer.js';
import { changing, gapsIn, live, measures, near, staysOnTheLine, walk, without } from './measuring.js';
import { circle, shifted, trace, withJitter } from './traces.js';

describe('bad fixes', () => {
  const fixes = trace([[300, 1.5]]);

  test('first fixes 2 km off are neither counted nor drawn', () => {
    for (const count of [1, 2, 6]) {
      const result = walk(changing(fixes, 0, count, (fix) => ({ ...shifted(fix, { north: 2000 }), acc: 10 })));
      near(result.distanceM, 450);
      assert.ok(staysOnTheLine(result));
      assert.deepEqual(gapsIn(result), []);
    }
  });

  test('a first fix from an hour ago, somewhere else, is left out', () => {
    const result = walk([{ ...shifted(fixes[0], { north: 2000 }), t: fixes[0].t - 3_600_000 }, ...fixes]);
    assert.deepEqual(result, walk(fixes));
  });

  for (const [name, change] of Object.entries({
    'at (0, 0)': () => ({ lat: 0, lng: 0 }),
    'with no latitude': () => ({ lat: NaN }),
    'with no longitude': () => ({ lng: null }),
    'off the globe': () => ({ lat: 91, lng: 181 }),
    'with no time': () => ({ t: NaN }),
    '200 m aside': (fix) => shifted(fix, { north: 200 }),
    '30 m aside': (fix) => shifted(fix, { north: 30 }),
  })) {
    test(`fixes ${name} are neither counted nor drawn`, () => {
      for (const count of [1, 4]) {
        const result = walk(changing(fixes, 150, 150 + count, change));
        measures(result, 450, 300, 0.01);
        assert.ok(staysOnTheLine(result));
        assert.deepEqual(gapsIn(result), []);
      }
    });
  }

  test('a wrong time does not block the fixes after it', () => {
    for (const index of [0, 1, 150]) {
      for (const ms of [60_000, 3_600_000, 1e12, -1e12]) {
        measures(live(changing(fixes, index, index + 1, ({ t }) => ({ t: t + ms }))).at(-1), 450, 300, 0.015);
      }
    }
  });

  test('a lasting jump is followed without credit', () => {
    const result = walk(changing(fixes, 150, Infinity, (fix) => shifted(fix, { north: 500 })));
    measures(result, 450, 300, 0.01);
    assert.equal(gapsIn(result).length, 1);
  });

  test('accuracy passes up to 30 m or when unknown', () => {
    for (const acc of [30, 0, null]) near(walk(trace([[60, 1.5]], { acc })).distanceM, 90);
    for (const acc of [30.1, -1]) assert.equal(walk(trace([[60, 1.5]], { acc })).distanceM, 0);
  });

  test('over 12 m/s on foot, or 25 m/s on a bike, counts for nothing', () => {
    assert.equal(measureRoute('run', trace([[60, 12.5]])).distanceM, 0);
    assert.equal(measureRoute('cycle', trace([[60, 25.5]])).distanceM, 0);
  });

  test('a speed of 0, −1 or nonsense means unknown', () => {
    for (const speed of [0, -1, undefined, NaN, Infinity]) {
      assert.deepEqual(walk(fixes.map((fix) => ({ ...fix, speed }))), walk(fixes));
    }
  });

  test('late and repeated fixes change nothing', () => {
    const echoed = fixes.flatMap((fix, index) => [fix, fix, fixes[Math.max(0, index - 7)]]);
    assert.deepEqual(live(echoed).at(-1), live(fixes).at(-1));
  });

  test('fixes that overtake each other still measure the walk', () => {
    measures(live(fixes.map((fix, index) => fixes[index ^ 1] ?? fix)).at(-1), 450, 300, 0.01);
  });

  test('small laps count through jitter when the receiver reports a walking speed', () => {
    measures(walk(withJitter(trace([[300, 1]], { shape: circle(7), withSpeed: true }), 1)), 300, 300);
  });

  test('jitter does not lengthen a walk', () => {
    for (const deviationM of [0.5, 1, 3]) measures(walk(withJitter(trace([[600, 1.4]]), deviationM)), 840, 600);
  });
});

describe('loss of signal', () => {
  test('a tunnel counts as the straight line through it', () => {
    const result = walk(without(trace([[500, 1.4]]), 100, 400));
    measures(result, 700, 500, 0.01);
    assert.deepEqual(gapsIn(result), []);
  });

  test('the first fix after a tunnel counts even if it is the last', () => {
    measures(walk(without(trace([[200, 1.4]]), 100, 200)), 280, 200, 0.01);
  });

  test('a slow bus with no signal, after a wait at its stop, is a gap', () => {
    const result = walk(
      without(
        trace([
          [100, 1.4],
          [60, 0],
          [300, 3],
          [100, 1.4],
        ]),
        160,
        460,
      ),
    );
    measures(result, 280, 200);
    assert.equal(gapsIn(result).length, 1);
  });

  test('standing during it stays out of moving time', () => {
    for (const [walkedSec, stoodSec] of [
      [0, 300],
      [20, 300],
      [60, 60],
      [60, 600],
    ]) {
      const fixes = trace([
        [100 + walkedSec, 1.4],
        [stoodSec, 0],
        [100, 1.4],
      ]);
      measures(walk(without(fixes, 100, 100 + walkedSec + stoodSec)), 1.4 * (200 + walkedSec), 200 + walkedSec);
    }
  });

  for (const [name, unseen] of Object.entries({ 'a train ride': [300, 8], 'half an hour': [1800, 1] })) {
    test(`${name} with no signal is a gap`, () => {
      const result = walk(without(trace([[100, 1.4], unseen, [100, 1.4]]), 100, 100 + unseen[0]));
      measures(result, 280, 200);
      assert.equal(gapsIn(result).length, 1);
    });
  }
});
