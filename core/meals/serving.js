import { KCAL_PER_GRAM } from '../nutrition/macros.js';
import { FOODS } from './foods.js';

const LOW_SUGAR_SHARE = 0.15;
const LOW_SALT_MG_PER_KCAL = 0.75;

const PINCH_SODIUM_MG = (FOODS.salt.per100G.sodiumMg * FOODS.salt.measure.unitG) / 100;
const MOST_PINCHES = 2;
const MOST_SALTED_MG = 450;

/**
 * Salt doesn't grow with the portion. A savoury dish gets what leaves it low_salt and under a quarter of the
 * day's sodium limit, so that one recipe serves everyone.
 */
function pinchesFor(kcal, sodiumMg) {
  const roomMg = Math.min(Math.floor(kcal * LOW_SALT_MG_PER_KCAL), MOST_SALTED_MG) - sodiumMg;
  return Math.min(Math.max(Math.floor(roomMg / PINCH_SODIUM_MG), 0), MOST_PINCHES);
}

const amountOf = (template, food, portion) => FOODS[food].measure.round(template.foods[food] * portion);

export const kindsOf = (template) => Object.keys(template.foods).map((food) => FOODS[food].kind);

/** The nutrients and flags of a portion, worked from its amounts as the cook will measure them. */
export function weigh(template, portion) {
  const sum = { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, sugarsG: 0, sodiumMg: 0, potassiumMg: 0 };
  for (const food in template.foods) {
    const { per100G, measure } = FOODS[food];
    const hundreds = (amountOf(template, food, portion) * measure.unitG) / 100;
    sum.kcal += per100G.kcal * hundreds;
    sum.proteinG += per100G.proteinG * hundreds;
    sum.fatG += per100G.fatG * hundreds;
    sum.carbsG += per100G.carbsG * hundreds;
    sum.sugarsG += per100G.sugarsG * hundreds;
    sum.sodiumMg += per100G.sodiumMg * hundreds;
    sum.potassiumMg += per100G.potassiumMg * hundreds;
  }

  const kcal = Math.round(sum.kcal);
  const pinches = template.isSavoury ? pinchesFor(kcal, sum.sodiumMg) : 0;
  const sodiumMg = Math.round(sum.sodiumMg + pinches * PINCH_SODIUM_MG);
  const flags = [];
  if (sum.sugarsG * KCAL_PER_GRAM.carbsG <= kcal * LOW_SUGAR_SHARE) flags.push('low_sugar');
  if (sodiumMg <= kcal * LOW_SALT_MG_PER_KCAL) flags.push('low_salt');
  return {
    flags,
    portion,
    kcal,
    proteinG: Math.round(sum.proteinG),
    fatG: Math.round(sum.fatG),
    carbsG: Math.round(sum.carbsG),
    sodiumMg,
    potassiumMg: sum.potassiumMg,
    pinches,
  };
}

/** A meal as it is shown. */
export function serve(template, mealSlot, portion) {
  const { id, name, cuisine, foods, seasoning } = template;
  const { pinches, potassiumMg: _unshown, ...figures } = weigh(template, portion);
  const allergens = [...new Set(kindsOf(template).flatMap((kind) => kind.allergens ?? []))].sort();
  const items = Object.keys(foods).map((food) => ({ food, amount: amountOf(template, food, portion) }));
  if (pinches > 0) items.push({ food: 'salt', amount: pinches });
  if (seasoning) items.push({ seasoning });
  return { id, mealSlot, name, cuisine, ...figures, allergens, items };
}

/** One of a meal's `items` as a line that a cook can measure, in `prefs.units`. */
export function describeItem({ food, amount, seasoning }, prefs = {}) {
  if (seasoning) return `${seasoning[0].toUpperCase()}${seasoning.slice(1)}, to taste`;
  const { name, measure } = FOODS[food];
  const quantity = prefs.units === 'imperial' ? measure.imperial(amount) : measure.metric(amount);
  return `${quantity} ${name.replace(/\{(\w+)\}/, amount > 1 ? '$1' : '')}`;
}
