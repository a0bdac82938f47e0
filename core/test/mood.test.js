import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hardestAreas, needsProfessional, scoreMood } from '../index.js';

test('all 16,384 sets of answers score, band and flag correctly', () => {
  const bands = ['good', 'mild', 'moderate', 'high', 'high'];
  for (let set = 0; set < 4 ** 7; set += 1) {
    const [a, b, c, d, e, f, g] = [...set.toString(4).padStart(7, '0')].map(Number);
    const score = a + b + c + d + e + f + g;
    const result = scoreMood([a, b, c, d, e, f, g]);
    assert.deepEqual(result, { score, band: bands[Math.floor(score / 5)], selfHarmFlag: g !== 0 });
    assert.equal(needsProfessional(result), score > 7 || g !== 0);
  }
});

test('the hardest areas are the highest, with self-harm always first', () => {
  assert.deepEqual(hardestAreas([0, 0, 0, 0, 0, 0, 0]), []);
  assert.deepEqual(hardestAreas([1, 0, 3, 2, 1, 0, 0]), ['sleep', 'energy', 'interest']);
  assert.deepEqual(hardestAreas([3, 3, 3, 3, 3, 3, 1]), ['self_harm', 'interest', 'low_mood']);
});
