import { MEAL_SLOTS } from './templates/index.js';

/** A new weight moves the goal by a percent or two. Beyond this, the day was chosen for other targets. */
const MOST_KCAL_DRIFT = 0.1;

/** What changes the kind of dishes that fit, whether it is ticked or unticked. */
const dietOf = ({ isVegetarian, carbShareLimit, proteinLimitG }) =>
  [isVegetarian, carbShareLimit, proteinLimitG].map((part) => (part ? 1 : 0)).join('');

/** `ids` are the dishes, one a slot, and `passed` those swapped away. The rest says what they were chosen for. */
export const writeChoices = (needs, day, dishes, passed) => ({
  day,
  diet: dietOf(needs),
  kcal: needs.targets.kcal,
  ids: dishes.map(({ id }) => id),
  passed,
});

/**
 * The `{ dishes, passed }` of stored choices, or null where they no longer suit. Another release may have
 * written them, so nothing in them is trusted: a dish counts only if it is on today's `menus`.
 */
export function readChoices(choices, needs, day, menus) {
  const isCurrent =
    choices?.day === day &&
    choices.diet === dietOf(needs) &&
    Number.isFinite(choices.kcal) &&
    Math.abs(needs.targets.kcal / choices.kcal - 1) <= MOST_KCAL_DRIFT;
  if (!isCurrent || !Array.isArray(choices.ids) || !Array.isArray(choices.passed)) return null;
  const dishes = MEAL_SLOTS.map((_, slot) => menus[slot].find(({ id }) => id === choices.ids[slot]));
  return dishes.every(Boolean) ? { dishes, passed: choices.passed } : null;
}
