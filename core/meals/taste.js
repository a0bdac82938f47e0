/**
 * What makes one day better than another when both meet the targets. These costs are on the scale of
 * score.js, where a total at the edge of its tolerance costs 1.
 */
import { KCAL_PER_GRAM } from '../nutrition/macros.js';
import { KINDS } from './kinds.js';

export const SHARES_OF_DAY = { breakfast: 0.25, lunch: 0.3, dinner: 0.33, snack: 0.12 };

const WEIGHTS = { luck: 3, lopsided: 40, potassium: 10, scantProtein: 2, hardToFind: 2, oddSize: 12 };

/** What it costs when two meals of a day share a staple. */
export const REPEAT = 2.5;

const MACROS = Object.keys(KCAL_PER_GRAM);
const STAPLES = [...new Set(Object.values(KINDS).flatMap(({ staple }) => staple ?? []))];

/** One bit for each staple, so that the search can compare two meals in one step. */
export const stapleBits = (kinds) =>
  kinds.reduce((bits, { staple }) => (staple ? bits | (1 << STAPLES.indexOf(staple)) : bits), 0);

/** How far a dish's split of energy is from the day's. Keeping it low spreads each macro over the meals. */
export const lopsidednessOf = (figures, targets) =>
  MACROS.reduce(
    (sum, macro) => sum + ((figures[macro] / figures.kcal - targets[macro] / targets.kcal) * KCAL_PER_GRAM[macro]) ** 2,
    0,
  );

/** What counts against a dish before its portion and the other meals are known. */
export function dishCost({ mealSlot, figures, kinds, lopsidedness, luck }, { targets, hasKidneyDisease }) {
  const isScant = mealSlot !== 'snack' && figures.proteinG / figures.kcal < targets.proteinG / targets.kcal / 2;
  // Potassium has no limit here. But left alone, a search for little protein piles up potatoes and avocados.
  const potassiumPerKcal = hasKidneyDisease ? figures.potassiumMg / figures.kcal : 0;
  return (
    WEIGHTS.luck * luck +
    (WEIGHTS.lopsided * lopsidedness + WEIGHTS.potassium * potassiumPerKcal) * SHARES_OF_DAY[mealSlot] +
    (isScant ? WEIGHTS.scantProtein : 0) +
    (kinds.some((kind) => kind.isHardToFind) ? WEIGHTS.hardToFind : 0)
  );
}

export const sizeCost = (kcal, usualKcal) => WEIGHTS.oddSize * (kcal / usualKcal - 1) ** 2;
