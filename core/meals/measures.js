/**
 * The ways to measure a food. Each has the `unitG` that one of its units weighs, `round` to give the
 * nearest amount that a cook can measure, and that amount as `metric` and `imperial` text.
 */

const OUNCE_G = 28.35;
const CUP_ML = 236.6;
const TBSP_PER_CUP = 16;
const TSP_PER_TBSP = 3;

const SIGNS_BY_TWELFTHS = { 0: '', 3: '¼', 4: '⅓', 6: '½', 8: '⅔', 9: '¾' };

/** Never less than one step, so that a small portion loses no ingredient. */
const toStep = (amount, step) => (Math.round(amount / step) || 1) * step;

function withFraction(amount) {
  const twelfths = Math.round(amount * 12);
  return `${Math.floor(twelfths / 12) || ''}${SIGNS_BY_TWELFTHS[twelfths % 12]}`;
}

function inCups(exact) {
  const tbsp = toStep(exact * TBSP_PER_CUP, 1);
  if (tbsp < TBSP_PER_CUP / 4) return `${tbsp} tbsp`;
  const [quarters, thirds] = [toStep(exact, 1 / 4), toStep(exact, 1 / 3)];
  const nearest = Math.abs(thirds - exact) < Math.abs(quarters - exact) ? thirds : quarters;
  return `${withFraction(nearest)} ${nearest > 1 ? 'cups' : 'cup'}`;
}

const inOunces = (exact) => `${withFraction(toStep(exact, exact < 3 ? 0.25 : 0.5))} oz`;

function inSpoons(tsp) {
  const tbsp = tsp / TSP_PER_TBSP;
  return tbsp >= 1 && tbsp % 0.5 === 0 ? `${withFraction(tbsp)} tbsp` : `${withFraction(tsp)} tsp`;
}

const WEIGHED = { unitG: 1, round: (grams) => toStep(grams, grams < 100 ? 5 : 10), metric: (grams) => `${grams} g` };

/** Amounts are grams. */
export const ounces = { ...WEIGHED, imperial: (grams) => inOunces(grams / OUNCE_G) };
export const cups = (cupG) => ({ ...WEIGHED, imperial: (grams) => inCups(grams / cupG) });

/** Amounts are millilitres. */
export const poured = (cupG) => ({
  unitG: cupG / CUP_ML,
  round: (ml) => toStep(ml, ml < 100 ? 5 : 25),
  metric: (ml) => `${ml} ml`,
  imperial: (ml) => inCups(ml / CUP_ML),
});

/** Amounts are teaspoons: by halves up to two tablespoons, then by half tablespoons. */
export const spoons = (tbspG) => ({
  unitG: tbspG / TSP_PER_TBSP,
  round: (tsp) => toStep(tsp, tsp < 2 * TSP_PER_TBSP ? 0.5 : TSP_PER_TBSP / 2),
  metric: inSpoons,
  imperial: inSpoons,
});

const countedBy = (step) => (unitG) => ({
  unitG,
  round: (count) => toStep(count, step),
  metric: withFraction,
  imperial: withFraction,
});

/** Amounts are pieces. */
export const whole = countedBy(1);
export const halves = countedBy(0.5);
