import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { ACTIVITY_FACTORS, CONDITIONS, GOAL_PACES, GOAL_TYPES, planNutrition } from '../index.js';
import { describeItem, planMeals, swapMeal } from '../meals/index.js';
import { holds, NOW, recordsOf } from './support.js';

const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'];
const NOTHING = { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, sodiumMg: 0 };

// NOW is a Monday.
const WEEK = Array.from({ length: 7 }, (_, days) => addDays(NOW, days));

const anyWeight = fc.integer({ min: 25, max: 300 });
const anyDay = fc.nat(365).map((days) => addDays(NOW, days));
const anyPerson = fc.record({
  sex: fc.constantFrom('female', 'male'),
  age: fc.integer({ min: 18, max: 120 }),
  heightCm: fc.integer({ min: 100, max: 250 }),
  weightKg: anyWeight,
  activityLevel: fc.constantFrom(...Object.keys(ACTIVITY_FACTORS)),
  conditions: fc.subarray(CONDITIONS),
  vegetarian: fc.boolean(),
  reading: fc.constantFrom({}, { systolic: 118, diastolic: 76 }, { systolic: 140, diastolic: 80 }),
  goal: fc.record({
    type: fc.constantFrom(...GOAL_TYPES),
    targetWeightKg: anyWeight,
    paceKgPerWeek: fc.constantFrom(...GOAL_PACES),
  }),
});
const anyRecords = anyPerson.map(recordsOf);

const idsOf = ({ meals }) => meals.map(({ id }) => id);
const stored = (choices) => JSON.parse(JSON.stringify(choices));
const textOf = (meal) => [meal.name, ...meal.items.map((item) => describeItem(item))].join('; ');

function assertKeepsLimits({ meals, totals, sodiumLimitMg }, records, now) {
  const { goalKcal, macros } = planNutrition(records, now);
  const has = (condition) => records.profile.conditions.includes(condition);
  const allAre = (flag) => meals.every(({ flags }) => flags.includes(flag));

  if (meals.length === 0) {
    assert.ok(has('kidney_disease') && macros.proteinG * 4 < goalKcal * 0.04, 'only a tiny protein limit gives none');
    return;
  }
  assert.deepEqual(
    meals.map(({ mealSlot }) => mealSlot),
    SLOTS,
  );
  assert.ok(Math.abs(totals.kcal - goalKcal) <= goalKcal / (goalKcal <= 4500 ? 20 : 10));
  for (const { portion } of meals) {
    assert.ok(portion % 0.25 === 0 && portion >= 0.5 && portion <= Math.max(3, goalKcal / 1500));
  }

  const needsLowSalt =
    records.metrics[0].systolic >= 140 || ['hypertension', 'heart_disease', 'kidney_disease'].some(has);
  assert.equal(sodiumLimitMg, needsLowSalt ? 2000 : null);
  if (needsLowSalt) assert.ok(allAre('low_salt') && totals.sodiumMg <= 2000);
  if (has('diabetes')) assert.ok(allAre('low_sugar') && totals.carbsG * 400 <= totals.kcal * 45);
  if (has('kidney_disease')) assert.ok(totals.proteinG * 10 <= macros.proteinG * 11);
}

test('any valid profile gets a plan within its kcal and medical limits, in whole numbers that add up', () => {
  holds(
    fc.property(anyRecords, anyDay, (records, day) => {
      const plan = planMeals(records, day);
      assertKeepsLimits(plan, records, day);
      for (const nutrient of Object.keys(NOTHING)) {
        const amounts = plan.meals.map((meal) => meal[nutrient]);
        const sum = amounts.reduce((a, b) => a + b, 0);
        assert.ok(amounts.every(Number.isInteger));
        assert.equal(plan.totals[nutrient], sum);
      }
    }),
    600,
  );
});

test('a 62-year-old with hypertension gets a varied week that meets each macro, vegetarian or not', () => {
  for (const vegetarian of [false, true]) {
    const records = recordsOf({ age: 62, weightKg: 78, conditions: ['hypertension'], vegetarian });
    const plans = WEEK.map((day) => planMeals(records, day));
    for (const [macro, target] of Object.entries(planNutrition(records, NOW).macros)) {
      for (const { totals } of plans) assert.ok(Math.abs(totals[macro] - target) <= target / 10, macro);
    }
    const ids = plans.flatMap(idsOf);
    for (const id of ids) assert.ok(ids.filter((other) => other === id).length <= 3, id);
  }
});

test('the largest goal there can be still gets a plan under the sodium limit', () => {
  const largest = { sex: 'male', age: 18, heightCm: 250, weightKg: 299, activityLevel: 'very_active' };
  const goal = { type: 'gain', targetWeightKg: 300, paceKgPerWeek: 0.5 };
  const records = recordsOf({ ...largest, goal, conditions: ['hypertension', 'diabetes'], vegetarian: true });
  for (const day of WEEK) assertKeepsLimits(planMeals(records, day), records, day);
});

test('there are no meals and no swap without a weight, or where no plan keeps the protein limit', () => {
  const tallAndLight = { sex: 'male', age: 18, heightCm: 250, weightKg: 25, activityLevel: 'very_active' };
  for (const [person, sodiumLimitMg] of [
    [{ weightKg: null }, null],
    [{ ...tallAndLight, conditions: ['kidney_disease'] }, 2000],
  ]) {
    const records = recordsOf(person);
    assert.deepEqual(planMeals(records, NOW), { meals: [], totals: NOTHING, sodiumLimitMg, choices: null });
    assert.equal(swapMeal(records, NOW, null, 'lunch'), null);
  }
});

test('a plan is the same from midnight to midnight, and when its choices are handed back', () => {
  holds(
    fc.property(anyRecords, (records) => {
      const plan = planMeals(records, new Date(2026, 5, 15, 0, 0));
      assert.deepEqual(planMeals(records, new Date(2026, 5, 15, 23, 59)), plan);
      assert.deepEqual(planMeals(records, NOW, stored(plan.choices)), plan);
    }),
    100,
  );
});

test('a new weight keeps the dishes', () => {
  holds(
    fc.property(anyPerson, fc.constantFrom(-1, 1), (person, changeKg) => {
      const before = { ...person, conditions: [], reading: {}, goal: null };
      const plan = planMeals(recordsOf(before), NOW);
      const after = recordsOf({ ...before, weightKg: before.weightKg + changeKg });
      assert.deepEqual(idsOf(planMeals(after, NOW, plan.choices)), idsOf(plan));
    }),
    100,
  );
});

test('choices made before a change of health are never honoured against a limit', () => {
  holds(
    fc.property(anyPerson, anyPerson, (before, { conditions, reading }) => {
      const records = recordsOf({ ...before, conditions, reading });
      const old = planMeals(recordsOf(before), NOW).choices;
      const lookingCurrent = { ...planMeals(records, NOW).choices, ids: old?.ids };
      for (const choices of [old, lookingCurrent]) assertKeepsLimits(planMeals(records, NOW, choices), records, NOW);
    }),
    150,
  );
});

test('choices for another day, diet or goal, or from another release, are dropped', () => {
  const records = recordsOf();
  const fresh = planMeals(records, NOW);
  const swapped = swapMeal(records, NOW, fresh.choices, 'lunch');
  for (const choices of [
    planMeals(records, WEEK[1]).choices,
    planMeals(recordsOf({ vegetarian: true }), NOW).choices,
    planMeals(recordsOf({ activityLevel: 'sedentary' }), NOW).choices,
    { ...swapped, ids: ['withdrawn-dish', ...swapped.ids.slice(1)] },
    { ...swapped, ids: [...swapped.ids].reverse() },
    { ...swapped, ids: null },
    { ...swapped, passed: 3 },
    'text',
    [],
  ]) {
    assert.deepEqual(planMeals(records, NOW, choices), fresh);
  }
});

test('a swap changes that one dish, and keeps every limit', () => {
  holds(
    fc.property(anyRecords, anyDay, fc.constantFrom(...SLOTS), (records, day, mealSlot) => {
      const before = planMeals(records, day);
      const choices = swapMeal(records, day, before.choices, mealSlot);
      fc.pre(choices !== null);
      const after = planMeals(records, day, stored(choices));
      const changed = SLOTS.filter((_, slot) => after.meals[slot].id !== before.meals[slot].id);
      assert.deepEqual(changed, [mealSlot]);
      assert.deepEqual(after.choices, choices);
      assertKeepsLimits(after, records, day);
    }),
    200,
  );
});

/** The meals that a slot shows, swap after swap, up to the first that comes round again. */
function swapRound(records, day, mealSlot) {
  const round = [];
  let choices;
  while (choices !== null) {
    const plan = planMeals(records, day, choices);
    const meal = plan.meals[SLOTS.indexOf(mealSlot)];
    if (round.some(({ id }) => id === meal.id)) return round;
    round.push(meal);
    choices = swapMeal(records, day, plan.choices, mealSlot);
  }
  assert.fail('the swaps ran out instead of starting again');
}

const allOnOffer = (person, day) => SLOTS.flatMap((mealSlot) => swapRound(recordsOf(person), day, mealSlot));

test('repeated swaps go through the alternatives before any comes round again', () => {
  for (const mealSlot of SLOTS) assert.ok(swapRound(recordsOf(), NOW, mealSlot).length >= 20, mealSlot);
});

test('a vegetarian is offered no fish, meat or Parmesan', () => {
  const animal = /\b(beef|sirloin|pork|lamb|chicken|turkey|salmon|trout|tuna|cod|tilapia|prawns?|parmesan)\b/i;
  assert.ok(allOnOffer({}, NOW).some((meal) => animal.test(textOf(meal))));
  for (const meal of allOnOffer({ vegetarian: true }, NOW)) assert.doesNotMatch(textOf(meal), animal);
});

test('pregnancy is offered no tuna, soft cheese or tahini, and oily fish in two meals of a week at most', () => {
  const oilyFishMeals = new Set();
  for (const day of WEEK) {
    for (const meal of allOnOffer({ conditions: ['pregnancy'] }, day)) {
      assert.doesNotMatch(textOf(meal), /tuna|feta|ricotta|tahini/i);
      if (/salmon|trout/.test(textOf(meal))) oilyFishMeals.add(`${day.getDay()} ${meal.mealSlot}`);
    }
  }
  assert.equal(oilyFishMeals.size, 2);
});
