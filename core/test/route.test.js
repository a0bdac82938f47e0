import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extendOutline, measureRoute, splitsOf, stretchesOf, weightOnDay } from '../index.js';
import { square, trace } from './traces.js';

test('splits give the moving time of each kilometre, and of what is left', () => {
  const { route } = measureRoute(
    'run',
    trace([
      [400, 2.5],
      [100, 4],
      [120, 0],
      [150, 4],
      [200, 2],
    ]),
  );
  const splits = splitsOf(route, 1000);
  assert.deepEqual(
    splits.map(({ distanceM }) => Math.round(distanceM / 50) * 50),
    [1000, 1000, 400],
  );
  assert.deepEqual(
    splits.map(({ movingSec }) => Math.round(movingSec / 25) * 25),
    [400, 250, 200],
  );
  assert.deepEqual(splitsOf(trace([[900, 3]]), 1000), []);
});

test('an outline stays small, and keeps its corners, its ends and its gaps', () => {
  const fixes = trace([[3500, 1]], { shape: square(1000) });
  fixes[1500].gap = true;
  const outline = fixes.reduce((sofar, fix) => extendOutline(sofar, [fix]), []);
  assert.ok(outline.length <= 300);
  assert.equal(stretchesOf(outline).length, 2);
  for (const [east, north] of [
    [0, 0],
    [1000, 0],
    [1000, 1000],
    [0, 1000],
    [0, 500],
  ]) {
    assert.ok(outline.some(({ x, y }) => Math.hypot(x - east, y - north) < 3));
  }
});

test('a route across the date line is drawn the short way', () => {
  const outline = extendOutline([], trace([[200, 1]], { origin: { lat: -16.8, lng: 179.999 } }));
  assert.equal(Math.round(outline.at(-1).x), 200);
});

test('an activity takes the weight of its own day', () => {
  const weighed = (day, weightKg) => ({ recordedAt: new Date(2026, 5, day, 20).toISOString(), weightKg });
  assert.equal(weightOnDay([weighed(1, 70), weighed(2, 71), weighed(3, 72)], new Date(2026, 5, 2, 8)), 71);
});
