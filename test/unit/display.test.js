import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../core/test/support.js';
import { formatClock, formatDistance, formatRate, NO_VALUE } from '../../src/utils/format.js';
import { readBoxes, toBoxes } from '../../src/utils/measureText.js';
import { withMonthTotals } from '../../src/utils/months.js';
import { roundTicks, thinSeries } from '../../src/utils/plot.js';

const IMPERIAL = { units: 'imperial' };

test('a pace never ends in :60, and is a dash when there is none', () => {
  assert.equal(formatRate('run', 5000 / 1799), '6:00 /km');
  for (const speed of [0 / 5, 0 / 0]) assert.equal(formatRate('run', speed), NO_VALUE);
  assert.equal(formatClock(3599.6), '1:00:00');
});

test('imperial figures are in miles', () => {
  assert.equal(formatDistance(5000, IMPERIAL), '3.11 mi');
  assert.equal(formatRate('walk', 1.341, IMPERIAL), '20:00 /mi');
  assert.equal(formatRate('cycle', 5, IMPERIAL), '11.2 mph');
});

test('a walk at 00:30 on 1 March in Tokyo is listed under March', () => {
  process.env.TZ = 'Asia/Tokyo';
  const walks = ['02-27T23:00', '02-28T23:30', '03-01T00:30'].map((time) => ({
    startedAt: new Date(`2026-${time}+09:00`).toISOString(),
    distanceM: 100,
    movingSec: 60,
  }));
  const months = withMonthTotals(walks).filter(({ month }) => month);
  assert.deepEqual(
    months.map(({ month, count, distanceM }) => [new Date(month).getMonth() + 1, count, distanceM]),
    [
      [3, 1, 100],
      [2, 2, 200],
    ],
  );
});

test('feet and inches read back as typed, and a fraction of a foot is not guessed at', () => {
  assert.deepEqual(toBoxes('height', readBoxes('height', ['5', ' 4,5'], IMPERIAL), IMPERIAL), ['5', '4.5']);
  assert.equal(readBoxes('height', ['6', ''], IMPERIAL), 182.88);
  for (const typed of ['5.4|', '5|14']) assert.equal(typeof readBoxes('height', typed.split('|'), IMPERIAL), 'string');
});

test('a chart’s scale spans its values in a few tidy steps', () => {
  const value = fc.integer({ min: 20, max: 6000 }).map((tenths) => tenths / 10);
  holds(
    fc.property(value, value, (a, b) => {
      const ticks = roundTicks(Math.min(a, b), Math.max(a, b));
      assert.ok(ticks[0] <= Math.min(a, b) && ticks.at(-1) >= Math.max(a, b));
      assert.ok(ticks.length >= 3 && ticks.length <= 7 && ticks.every((tick) => String(tick).length <= 5));
    }),
  );
});

test('thinning five years of readings keeps the peak and both ends', () => {
  const points = Array.from({ length: 1826 }, (_, t) => ({ t, value: t === 901 ? 210 : 120 + (t % 7) }));
  const thinned = thinSeries(points, 60);
  assert.ok(thinned.length <= 124);
  for (const t of [0, 901, 1825]) assert.ok(thinned.includes(points[t]));
});
