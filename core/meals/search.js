import { byCost, scorerFor } from './score.js';
import { REPEAT } from './taste.js';

/** Each way to take two of the four slots, followed by the two that stay. */
const PAIRS = [
  [1, 2, 0, 3],
  [0, 3, 1, 2],
  [0, 1, 2, 3],
  [2, 3, 0, 1],
  [0, 2, 1, 3],
  [1, 3, 0, 2],
];

const MOST_TURNS = 3 * PAIRS.length;

// Summed in another order, the same plan can look a hair cheaper.
const LEAST_GAIN = 0.01;

const NO_PLAN = { servings: [], cost: Infinity };

/**
 * The searches for `needs`. Each gives the cheapest plan that it finds within the kcal tolerance, as
 * `{ servings, cost }` with a serving a slot. The cost is infinite where it finds none.
 */
export function searchFor(needs) {
  const score = scorerFor(needs);
  const leastKcal = needs.targets.kcal - needs.kcalSlack;
  const mostKcal = needs.targets.kcal + needs.kcalSlack;

  /**
   * The cheapest way to fill the two slots of `pair` around the other two `servings`, or null if none is
   * under `ceiling`. Nearly all of the time goes here, on an engine with no JIT: hence the plain loops.
   */
  function refill(servings, options, [i, j, k, l], ceiling) {
    const [firsts, seconds, c, d] = [options[i], options[j], servings[k], servings[l]];
    const keptCost = c.cost + d.cost + (c.staples & d.staples ? REPEAT : 0);
    const addedCost = (x) => x.cost + (x.staples & c.staples ? REPEAT : 0) + (x.staples & d.staples ? REPEAT : 0);
    const secondCosts = seconds.map(addedCost);
    let best = null;

    for (let first = 0; first < firsts.length; first++) {
      const a = firsts[first];
      const costOfThree = keptCost + addedCost(a);
      if (costOfThree >= ceiling) continue;
      const kcal = a.kcal + c.kcal + d.kcal;
      const proteinG = a.proteinG + c.proteinG + d.proteinG;
      const fatG = a.fatG + c.fatG + d.fatG;
      const carbsG = a.carbsG + c.carbsG + d.carbsG;
      const sodiumMg = a.sodiumMg + c.sodiumMg + d.sodiumMg;

      for (let second = 0; second < seconds.length; second++) {
        const b = seconds[second];
        const dayKcal = kcal + b.kcal;
        if (dayKcal < leastKcal || dayKcal > mostKcal) continue;
        let cost = costOfThree + secondCosts[second] + (a.staples & b.staples ? REPEAT : 0);
        if (cost >= ceiling) continue;
        cost += score(dayKcal, proteinG + b.proteinG, fatG + b.fatG, carbsG + b.carbsG, sodiumMg + b.sodiumMg);
        if (cost >= ceiling) continue;
        ceiling = cost;
        best = { [i]: a, [j]: b };
      }
    }
    return best && { servings: servings.map((serving, slot) => best[slot] ?? serving), cost: ceiling };
  }

  /** Tries every mix of portions for four dishes. */
  function fitPortions(dishes) {
    const options = dishes.map((dish) => dish.servings());
    let plan = NO_PLAN;
    for (const breakfast of options[0]) {
      for (const snack of options[3])
        plan = refill([breakfast, null, null, snack], options, PAIRS[0], plan.cost) ?? plan;
    }
    return plan;
  }

  /** Starts from each slot's cheapest serving, and replaces two meals at a time until no pair can be bettered. */
  function pickDishes(menus) {
    const options = menus.map((menu) => menu.flatMap((dish) => dish.servings()).sort(byCost));
    if (options.some((servings) => servings.length === 0)) return NO_PLAN;

    let plan = { servings: options.map((servings) => servings[0]), cost: Infinity };
    for (let turn = 0, settled = 0; settled < PAIRS.length && turn < MOST_TURNS; turn++) {
      const better = refill(plan.servings, options, PAIRS[turn % PAIRS.length], plan.cost - LEAST_GAIN);
      settled = better ? 1 : settled + 1;
      plan = better ?? plan;
    }
    return plan;
  }

  return { fitPortions, pickDishes };
}
