import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ageOn, bmiCategoryOf, bmiOf, describePerson, latestWith } from '../index.js';
import { NOW, recordsOf } from './support.js';

test('someone born on 29 February is a year older on 1 March', () => {
  assert.equal(ageOn('2008-02-29', new Date(2026, 1, 28, 23)), 17);
  assert.equal(ageOn('2008-02-29', new Date(2026, 2, 1)), 18);
  assert.equal(ageOn('2008-02-29', new Date(2028, 1, 29)), 20);
});

test('latest is per field, by the time of the reading, and the last saved wins a tie', () => {
  const metrics = [
    { recordedAt: '2026-06-10T08:00:00Z', weightKg: 70 },
    { recordedAt: '2026-06-10T10:00:00+02:00', weightKg: 71 },
    { recordedAt: '2026-06-12T08:00:00Z', weightKg: null, systolic: 120 },
    { recordedAt: '2026-01-01T08:00:00Z', weightKg: 90 },
  ];
  assert.equal(latestWith(metrics, 'weightKg').weightKg, 71);
  assert.equal(latestWith(metrics, 'restingHr'), null);
});

test('BMI is rounded, then classified', () => {
  assert.equal(bmiOf(99.84, 200), 25);
  assert.deepEqual([18.4, 18.5, 24.9, 25, 29.9, 30].map(bmiCategoryOf), [
    'under',
    'normal',
    'normal',
    'over',
    'over',
    'obese',
  ]);
});

test('with no weight on record, none is invented', () => {
  const { weightKg, bmi, bmiCategory } = describePerson({ ...recordsOf(), metrics: [] }, NOW);
  assert.deepEqual([weightKg, bmi, bmiCategory], [null, null, null]);
});
