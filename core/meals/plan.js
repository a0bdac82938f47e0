import { dayOf } from './calendar.js';
import { readChoices, writeChoices } from './choices.js';
import { menuFor } from './menu.js';
import { describeNeeds } from './needs.js';
import { BREACH, byCost, MISS } from './score.js';
import { searchFor } from './search.js';
import { serve } from './serving.js';
import { MEAL_SLOTS } from './templates/index.js';

const NUTRIENTS = ['kcal', 'proteinG', 'fatG', 'carbsG', 'sodiumMg'];

/** How many of a slot's most fitting dishes one search looks at. */
const SHORTLIST = 7;

const closestFirst = (dishes) => [...dishes].sort((a, b) => a.lopsidedness - b.lopsidedness);

/** The two closest to the targets lead, so that matters of taste can't crowd out the only dishes that fit. */
const bestFirst = (dishes) => [...new Set([...closestFirst(dishes).slice(0, 2), ...[...dishes].sort(byCost)])];

/** Today's rota comes first. Only where it misses a target does variety give way to the closest dishes of all. */
const ATTEMPTS = [(menu) => bestFirst(menu.filter((dish) => dish.isOnRota)), closestFirst];

function chooseDishes(menus, search) {
  let chosen = null;
  for (const rank of ATTEMPTS) {
    const { servings, cost } = search.pickDishes(menus.map((menu) => rank(menu).slice(0, SHORTLIST)));
    const dishes = servings.map(({ template }, slot) => menus[slot].find(({ id }) => id === template.id));
    if (cost < MISS) return dishes;
    if (cost < BREACH) chosen ??= dishes;
  }
  return chosen;
}

/** The day's dishes and their servings: the stored ones while they keep every limit, or else new ones, or null. */
function settleDay(needs, now, choices) {
  const day = dayOf(now);
  const menus = MEAL_SLOTS.map((mealSlot) => menuFor(mealSlot, needs, day));
  const search = searchFor(needs);
  function settle(dishes, passed) {
    if (!dishes) return null;
    const { servings, cost } = search.fitPortions(dishes);
    return cost < BREACH ? { day, menus, search, dishes, passed, servings } : null;
  }

  const stored = readChoices(choices, needs, day, menus);
  return settle(stored?.dishes, stored?.passed) ?? settle(chooseDishes(menus, search), []);
}

/**
 * The meals for the local day of `now`. There are none with no weight on record, or where no plan keeps
 * the medical limits. Handing the returned `choices` back keeps the same dishes while they still suit.
 */
export function planMeals(records, now, choices) {
  const needs = describeNeeds(records, now);
  const plan = needs && settleDay(needs, now, choices);
  const meals = (plan?.servings ?? []).map(({ template, portion }, slot) => serve(template, MEAL_SLOTS[slot], portion));
  const totalOf = (nutrient) => meals.reduce((sum, meal) => sum + meal[nutrient], 0);
  return {
    meals,
    totals: Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, totalOf(nutrient)])),
    sodiumLimitMg: needs?.sodiumLimitMg ?? null,
    choices: plan && writeChoices(needs, plan.day, plan.dishes, plan.passed),
  };
}

/**
 * Choices with another dish in `mealSlot`, or null if no other keeps the limits. Repeated swaps go from the
 * best fit to the worst, and start again only when all have been offered.
 */
export function swapMeal(records, now, choices, mealSlot) {
  const needs = describeNeeds(records, now);
  const plan = needs && settleDay(needs, now, choices);
  const slot = MEAL_SLOTS.indexOf(mealSlot);
  if (!plan || slot < 0) return null;

  const { day, menus, search, dishes } = plan;
  function bestExcept(passed) {
    const [best] = menus[slot]
      .filter(({ id }) => !passed.includes(id))
      .map((other) => dishes.map((dish, at) => (at === slot ? other : dish)))
      .map((swapped) => ({ swapped, cost: search.fitPortions(swapped).cost }))
      .sort(byCost);
    return best?.cost < BREACH ? writeChoices(needs, day, best.swapped, passed) : null;
  }

  const current = dishes[slot].id;
  const ofOtherSlots = plan.passed.filter((passedId) => !menus[slot].some(({ id }) => id === passedId));
  return bestExcept([...plan.passed, current]) ?? bestExcept([...ofOtherSlots, current]);
}
