import { isOnRota, luckOf, weekdayOf } from './calendar.js';
import { byCost } from './score.js';
import { kindsOf, weigh } from './serving.js';
import { dishCost, lopsidednessOf, SHARES_OF_DAY, sizeCost, stapleBits } from './taste.js';
import { TEMPLATES } from './templates/index.js';

/** The sizes that a meal is tried in, as multiples of its share of the day. */
const SIZES = [0.7, 0.85, 1, 1.15, 1.3];

const LEAST_PORTION = 0.5;
const mostPortionFor = (goalKcal) => Math.max(3, Math.floor((goalKcal / 1500) * 4) / 4);

const TUESDAY_AND_FRIDAY = [1, 4];

function isAllowed({ isAnimal, pregnancy }, needs, day) {
  if (isAnimal && needs.isVegetarian) return false;
  if (!pregnancy || !needs.isPregnant) return true;
  return pregnancy === 'limit' && TUESDAY_AND_FRIDAY.includes(weekdayOf(day));
}

const hasFlagsFor = (needs, { flags }) => needs.flags.every((flag) => flags.includes(flag));

/** A dish in each of its sensible portions. Rounding the amounts can lose a flag, so each is checked again. */
function listServings({ template, mealSlot, figures, kinds }, cost, needs) {
  const usualKcal = needs.targets.kcal * SHARES_OF_DAY[mealSlot];
  const staples = stapleBits(kinds);
  const portions = SIZES.map((size) => {
    const nearest = Math.round(((usualKcal * size) / figures.kcal) * 4) / 4;
    return Math.min(Math.max(nearest, LEAST_PORTION), mostPortionFor(needs.targets.kcal));
  });
  return [...new Set(portions)]
    .map((portion) => weigh(template, portion))
    .filter((weighed) => hasFlagsFor(needs, weighed))
    .map(({ portion, kcal, proteinG, fatG, carbsG, sodiumMg }) => {
      const servingCost = cost + sizeCost(kcal, usualKcal);
      return { template, portion, kcal, proteinG, fatG, carbsG, sodiumMg, staples, cost: servingCost };
    })
    .sort(byCost);
}

/** The dishes of a slot that someone may eat that day. */
export function menuFor(mealSlot, needs, day) {
  return TEMPLATES[mealSlot].flatMap((template, place) => {
    const kinds = kindsOf(template);
    if (!kinds.every((kind) => isAllowed(kind, needs, day))) return [];
    const figures = weigh(template, 1);
    if (!hasFlagsFor(needs, figures)) return [];

    const lopsidedness = lopsidednessOf(figures, needs.targets);
    const dish = { template, mealSlot, figures, kinds, lopsidedness, luck: luckOf(template.id, day) };
    const cost = dishCost(dish, needs);
    let servings;
    return {
      id: template.id,
      isOnRota: isOnRota(place, day),
      lopsidedness,
      cost,
      // Most dishes never reach the search, so their portions are weighed only when asked for.
      servings: () => (servings ??= listServings(dish, cost, needs)),
    };
  });
}
