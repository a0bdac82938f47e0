import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { macroPercents, planNutrition } from '../index.js';
import { anyone } from './people.js';
import { holds, NOW, recordsOf } from './support.js';

const goal = (type, targetWeightKg, paceKgPerWeek = 0.5) => ({ type, targetWeightKg, paceKgPerWeek });

function assertPlan(person, expected) {
  const plan = planNutrition(recordsOf(person), NOW);
  assert.deepEqual(plan, { ...plan, ...expected });
}

test('a woman of 30, 165 cm and 70 kg, losing 0.5 kg a week', () => {
  const figures = { bmr: 1420, tdee: 2201, goalKcal: 1651, weeksToTarget: 10, isOffPace: false };
  assertPlan({ goal: goal('lose', 65) }, { ...figures, macros: { proteinG: 112, fatG: 46, carbsG: 198 }, limits: [] });
  assertPlan(
    { goal: goal('lose', 65), conditions: ['diabetes'] },
    { ...figures, macros: { proteinG: 112, fatG: 51, carbsG: 185 }, limits: ['diabetes_carbs'] },
  );
  assertPlan({ goal: goal('maintain', 65) }, { goalKcal: 2201, weeksToTarget: null });
});

test('where the intake can’t keep the pace, the likely weeks stand beside it', () => {
  const small = { age: 60, heightCm: 155, weightKg: 58, activityLevel: 'sedentary', goal: goal('lose', 54) };
  assertPlan(small, { bmr: 1088, tdee: 1305, goalKcal: 1200, isAtFloor: true, weeksToTarget: 8, likelyWeeks: 42 });
  assertPlan({ ...small, age: 85 }, { goalKcal: 1200, isOffPace: true, likelyWeeks: null });
  assertPlan({ goal: goal('gain', 73) }, { goalKcal: 2501, weeksToTarget: 6, likelyWeeks: 11 });
  assertPlan({ goal: goal('gain', 73, 0.25) }, { weeksToTarget: 12, isOffPace: false });
});

test('weeks are worked in whole grams', () => {
  assertPlan({ weightKg: 64.4, goal: goal('lose', 62.4) }, { weeksToTarget: 4 });
});

test('a goal that is reached or no longer allowed acts as maintain', () => {
  const steady = { goalType: 'maintain', goalKcal: 2201 };
  assertPlan({ goal: goal('lose', 70) }, { ...steady, lapse: 'reached' });
  assertPlan({ goal: goal('gain', 69) }, { ...steady, lapse: 'reached' });
  assertPlan({ goal: goal('lose', 45) }, { ...steady, lapse: 'low_bmi' });
  assertPlan({ goal: goal('lose', 65), conditions: ['pregnancy'] }, { ...steady, lapse: 'pregnancy' });
});

test('competing conditions and very high needs get a referral', () => {
  assertPlan({ conditions: ['diabetes', 'hypertension'] }, { referral: null });
  assertPlan({ conditions: ['diabetes', 'kidney_disease'] }, { referral: 'conditions' });
  assertPlan({ weightKg: 200, activityLevel: 'very_active' }, { referral: 'high_energy' });
});

test('with no weight there are no figures', () => {
  assertPlan({ weightKg: null, goal: goal('lose', 65) }, { bmi: null, goalKcal: null, macros: null });
});

test('floors, sums and caps hold for everyone', () => {
  holds(
    fc.property(anyone, (person) => {
      const { goalKcal, macros, goalType, bmi } = planNutrition(recordsOf(person), NOW);
      const { proteinG, fatG, carbsG } = macros;
      const has = (condition) => person.conditions.includes(condition);
      assert.ok(goalKcal >= (person.sex === 'male' ? 1500 : 1200));
      assert.ok(Object.values(macros).every((grams) => Number.isInteger(grams) && grams > 0));
      assert.ok(Math.abs(4 * proteinG + 9 * fatG + 4 * carbsG - goalKcal) <= 10);
      assert.ok(4 * proteinG <= goalKcal / 2);
      if (has('kidney_disease')) assert.ok(proteinG <= 0.8 * person.weightKg);
      if (has('diabetes')) assert.ok(4 * carbsG <= 0.45 * goalKcal && macroPercents(macros).carbsG <= 45);
      if (has('pregnancy') || bmi < 18.5) assert.notEqual(goalType, 'lose');
    }),
    3000,
  );
});
