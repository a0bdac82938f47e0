import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOODS } from '../meals/foods.js';
import { describeItem } from '../meals/index.js';
import { KINDS } from '../meals/kinds.js';
import { serve } from '../meals/serving.js';
import { stapleBits } from '../meals/taste.js';
import { MEAL_SLOTS, TEMPLATES } from '../meals/templates/index.js';

const servedAt = (portion) =>
  MEAL_SLOTS.flatMap((mealSlot) => TEMPLATES[mealSlot].map((template) => serve(template, mealSlot, portion)));

const SINGLES = servedAt(1);
const EVERY_MEAL = Array.from({ length: 22 }, (_, step) => servedAt(0.5 + step / 4)).flat();

test('templates have their own ids and names, and a size that suits their slot', () => {
  const sizes = { breakfast: [350, 480], lunch: [480, 620], dinner: [520, 660], snack: [160, 240] };
  assert.equal(new Set(SINGLES.map(({ id }) => id)).size, SINGLES.length);
  assert.equal(new Set(SINGLES.map(({ name }) => name)).size, SINGLES.length);
  for (const { id, mealSlot, kcal } of SINGLES) {
    assert.ok(kcal >= sizes[mealSlot][0] && kcal <= sizes[mealSlot][1], `${id} has ${kcal} kcal`);
  }
});

test('every food is used, has a known kind, and has kcal near those of its macros', () => {
  const used = new Set(SINGLES.flatMap(({ items }) => items.map(({ food }) => food)));
  for (const [id, { kind, per100G }] of Object.entries(FOODS)) {
    assert.ok(used.has(id) && kind, id);
    const fromMacros = (per100G.proteinG + per100G.carbsG) * 4 + per100G.fatG * 9;
    assert.ok(Math.abs(fromMacros - per100G.kcal) <= Math.max(10, per100G.kcal * 0.2), id);
  }
});

test('every staple has a bit of its own', () => {
  const kinds = Object.values(KINDS).filter(({ staple }) => staple);
  assert.equal(new Set(kinds.map((kind) => stapleBits([kind]))).size, new Set(kinds.map(({ staple }) => staple)).size);
});

test('in every portion, the nutrients and flags are those of the amounts listed', () => {
  for (const meal of EVERY_MEAL) {
    const label = `${meal.id} × ${meal.portion}`;
    const listed = (nutrient) =>
      meal.items
        .filter(({ food }) => food)
        .map(({ food, amount }) => (amount * FOODS[food].measure.unitG * FOODS[food].per100G[nutrient]) / 100)
        .reduce((a, b) => a + b);
    for (const nutrient of ['kcal', 'proteinG', 'fatG', 'carbsG', 'sodiumMg']) {
      assert.ok(Math.abs(meal[nutrient] - listed(nutrient)) < 0.501, `${label}: ${nutrient}`);
    }
    assert.equal(meal.flags.includes('low_sugar'), listed('sugarsG') * 4 <= meal.kcal * 0.15, label);
    assert.equal(meal.flags.includes('low_salt'), meal.sodiumMg <= meal.kcal * 0.75, label);
  }
});

test('sugars that USDA leaves blank count as all of the carbohydrate', () => {
  assert.equal(FOODS.tempeh.per100G.sugarsG, 7.64);
});

test('salt is two small pinches at most, and never costs a meal its low_salt flag', () => {
  const pinchesIn = ({ items }) => items.find(({ food }) => food === 'salt')?.amount ?? 0;
  assert.equal(Math.max(...EVERY_MEAL.map(pinchesIn)), 2);
  for (const meal of EVERY_MEAL.filter(pinchesIn)) assert.ok(meal.flags.includes('low_salt'), meal.id);
});

test('a meal names the allergen of everything that its lines mention, seasoning included', () => {
  const signs = {
    milk: /skimmed milk|yogurt|cheese|cheddar|feta|ricotta|parmesan|chocolate/i,
    eggs: /\beggs?\b/i,
    fish: /salmon|trout|tuna|\bcod\b|tilapia/i,
    shellfish: /prawn/i,
    peanuts: /peanut/i,
    'tree nuts': /almond|walnut|cashew|pistachio/i,
    sesame: /sesame|tahini/i,
    soya: /soy|tofu|tempeh|edamame|bread|chocolate/i,
    wheat: /bread|pitta|chapati|pasta|egg noodles|couscous|bulgur|soy sauce/i,
    gluten: /bread|pitta|chapati|pasta|egg noodles|couscous|bulgur|soy sauce|barley|\boat/i,
    mustard: /mustard|curry powder/i,
    celery: /celery|stock/i,
  };
  for (const { id, items, allergens } of SINGLES) {
    const text = items.map((item) => describeItem(item)).join('; ');
    const mentioned = Object.keys(signs).filter((allergen) => signs[allergen].test(text));
    assert.deepEqual(allergens, mentioned.sort(), id);
  }
});

test('every amount is a whole number or a kitchen fraction, in both systems', () => {
  for (const item of EVERY_MEAL.flatMap(({ items }) => items).filter(({ food }) => food)) {
    for (const units of ['metric', 'imperial']) {
      assert.match(describeItem(item, { units }), /^([1-9]\d*[¼⅓½⅔¾]?|[¼⅓½⅔¾]) [A-Za-z ,-]+$/);
    }
  }
});

test('an item reads as a cook would measure it', () => {
  for (const [item, metric, imperial = metric] of [
    [{ food: 'boiledEgg', amount: 1 }, '1 hard-boiled egg'],
    [{ food: 'bread', amount: 2 }, '2 slices of wholemeal bread'],
    [{ food: 'peach', amount: 1.5 }, '1½ peaches'],
    [{ food: 'avocado', amount: 0.5 }, '½ small avocado'],
    [{ food: 'oliveOil', amount: 1.5 }, '1½ tsp olive oil'],
    [{ food: 'oliveOil', amount: 4.5 }, '1½ tbsp olive oil'],
    [{ food: 'brownRice', amount: 150 }, '150 g brown rice, cooked', '¾ cup brown rice, cooked'],
    [{ food: 'brownRice', amount: 270 }, '270 g brown rice, cooked', '1⅓ cups brown rice, cooked'],
    [{ food: 'walnuts', amount: 15 }, '15 g walnuts', '2 tbsp walnuts'],
    [{ food: 'salmon', amount: 130 }, '130 g salmon, cooked', '4½ oz salmon, cooked'],
    [{ food: 'milk', amount: 125 }, '125 ml semi-skimmed milk', '½ cup semi-skimmed milk'],
    [{ seasoning: 'cumin and mint' }, 'Cumin and mint, to taste'],
  ]) {
    assert.equal(describeItem(item, { units: 'metric' }), metric);
    assert.equal(describeItem(item, { units: 'imperial' }), imperial);
  }
});
