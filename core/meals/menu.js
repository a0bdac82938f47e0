import { KCAL_PER_GRAM } from '../nutrition/macros.js';
import { isOnRota, luckOf, weekdayOf } from './calendar.js';
import { KINDS } from './kinds.js';
import { kindsOf, weigh } from './serving.js';
import { TEMPLATES } from './templates/index.js';

const SHARES_OF_DAY = { breakfast: 0.25, lunch: 0.3, dinner: 0.33, snack: 0.12 };

/** The sizes that a meal is tried in, as multiples of its share of the day. */
const SIZES = [0.7, 0.85, 1, 1.15, 1.3];

const LEAST_PORTION = 0.5;
const mostPortionFor = (goalKcal) => Math.max(3, Math.floor((goalKcal / 1500) * 4) / 4);

const TUESDAY_AND_FRIDAY = [1, 4];

/** What each matter of taste costs, beside the 1 of a total at the edge of its tolerance. */
const WEIGHTS = { luck: 1.5, lopsided: 10, oddSize: 5 };

const MACROS = Object.keys(KCAL_PER_GRAM);
const STAPLES = [...new Set(Object.values(KINDS).flatMap(({ staple }) => staple ?? []))];

function isAllowed({ isAnimal, pregnancy }, needs, day) {
  if (isAnimal && needs.isVegetarian) return false;
  if (!pregnancy || !needs.isPregnant) return true;
  return pregnancy === 'limit' && TUESDAY_AND_FRIDAY.includes(weekdayOf(day));
}

/** How far a dish's split of energy is from the day's. Keeping it low spreads each macro over the meals. */
const lopsidedness = (dish, targets) =>
  MACROS.reduce(
    (sum, macro) => sum + ((dish[macro] / dish.kcal - targets[macro] / targets.kcal) * KCAL_PER_GRAM[macro]) ** 2,
    0,
  );

/** One bit for each staple, so that the search can compare two meals in one step. */
const stapleBits = (kinds) =>
  kinds.reduce((bits, { staple }) => (staple ? bits | (1 << STAPLES.indexOf(staple)) : bits), 0);

export const byCost = (a, b) => a.cost - b.cost;

function dishOf(template, mealSlot, needs, day) {
  const { targets, flags } = needs;
  const single = weigh(template, 1);
  const usualKcal = targets.kcal * SHARES_OF_DAY[mealSlot];
  const cost = WEIGHTS.luck * luckOf(template.id, day) + WEIGHTS.lopsided * lopsidedness(single, targets);

  function listServings() {
    const staples = stapleBits(kindsOf(template));
    const portions = SIZES.map((size) => {
      const quarters = Math.round(((usualKcal * size) / single.kcal) * 4) / 4;
      return Math.min(Math.max(quarters, LEAST_PORTION), mostPortionFor(targets.kcal));
    });
    return [...new Set(portions)]
      .map((portion) => weigh(template, portion))
      .filter((serving) => flags.every((flag) => serving.flags.includes(flag)))
      .map(({ portion, kcal, proteinG, fatG, carbsG, sodiumMg }) => {
        const sizeCost = WEIGHTS.oddSize * (kcal / usualKcal - 1) ** 2;
        return { template, portion, kcal, proteinG, fatG, carbsG, sodiumMg, staples, cost: cost + sizeCost };
      })
      .sort(byCost);
  }

  // Most dishes never reach the search, so their portions are weighed only when asked for.
  let servings;
  return { id: template.id, flags: single.flags, cost, servings: () => (servings ??= listServings()) };
}

/**
 * The dishes of a slot that someone may eat that day, the most fitting first. A dish's `servings()` are
 * its sensible portions. Rounding the amounts can lose a flag, so the dish and each portion must both have it.
 */
export function menuFor(mealSlot, needs, day) {
  return TEMPLATES[mealSlot]
    .flatMap((template, place) =>
      kindsOf(template).every((kind) => isAllowed(kind, needs, day))
        ? { ...dishOf(template, mealSlot, needs, day), isOnRota: isOnRota(place, day) }
        : [],
    )
    .filter((dish) => needs.flags.every((flag) => dish.flags.includes(flag)))
    .sort(byCost);
}
