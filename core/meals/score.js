import { KCAL_PER_GRAM } from '../nutrition/macros.js';

const MACRO_TOLERANCE = 0.1;

/** What a macro outside its tolerance costs. It outweighs all matters of taste. */
export const MISS = 100;

/** What a broken medical limit costs. It outweighs all else, and such a plan is never shown. */
export const BREACH = 1e6;

export const byCost = (a, b) => a.cost - b.cost;

// Growing with the excess lets the search find its way back under a limit.
const breach = (amount, limit) => BREACH * (amount / limit) ** 2;

/** Gives the function that scores a day's totals against `needs`. Lower is better. */
export function scorerFor({ targets, kcalSlack, sodiumLimitMg, proteinLimitG, carbShareLimit }) {
  const proteinSlack = targets.proteinG * MACRO_TOLERANCE;
  const fatSlack = targets.fatG * MACRO_TOLERANCE;
  const carbsSlack = targets.carbsG * MACRO_TOLERANCE;

  return (kcal, proteinG, fatG, carbsG, sodiumMg) => {
    // Each error is 1 at the edge of its tolerance.
    const energy = (kcal - targets.kcal) / kcalSlack;
    const protein = (proteinG - targets.proteinG) / proteinSlack;
    const fat = (fatG - targets.fatG) / fatSlack;
    const carbs = (carbsG - targets.carbsG) / carbsSlack;

    let score = energy * energy + protein * protein + fat * fat + carbs * carbs;
    if (protein > 1 || protein < -1) score += MISS;
    if (fat > 1 || fat < -1) score += MISS;
    if (carbs > 1 || carbs < -1) score += MISS;

    if (sodiumLimitMg && sodiumMg > sodiumLimitMg) score += breach(sodiumMg, sodiumLimitMg);
    if (proteinLimitG && proteinG > proteinLimitG) score += breach(proteinG, proteinLimitG);
    if (carbShareLimit) {
      // USDA's kcal and the sum of the macros' differ by a few percent. The limit must hold by either.
      const carbKcal = carbsG * KCAL_PER_GRAM.carbsG;
      const macroKcal = carbKcal + proteinG * KCAL_PER_GRAM.proteinG + fatG * KCAL_PER_GRAM.fatG;
      const carbShare = carbKcal / Math.min(kcal, macroKcal);
      if (carbShare > carbShareLimit) score += breach(carbShare, carbShareLimit);
    }
    return score;
  };
}
