import fc from 'fast-check';
import { ACTIVITY_LEVELS, CONDITIONS, GOAL_PACES, GOAL_TYPES, SEXES } from '../index.js';

const between = (min, max) => fc.integer({ min, max });
const weight = between(250, 3000).map((tenths) => tenths / 10);

/** The whole valid range of people, as `recordsOf` takes them. */
export const anyone = fc.record({
  sex: fc.constantFrom(...SEXES),
  age: between(18, 120),
  heightCm: between(100, 250),
  weightKg: weight,
  activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
  conditions: fc.oneof(fc.subarray(CONDITIONS, { maxLength: 1 }), fc.subarray(CONDITIONS)),
  goal: fc.option(
    fc.record({
      type: fc.constantFrom(...GOAL_TYPES),
      targetWeightKg: weight,
      paceKgPerWeek: fc.constantFrom(...GOAL_PACES),
    }),
  ),
  reading: fc.oneof(
    fc.constant({}),
    fc
      .record({ systolic: between(70, 250), diastolic: between(40, 150) })
      .filter(({ systolic, diastolic }) => diastolic < systolic),
  ),
});
