import { roundTo } from '../numbers.js';

export const KCAL_PER_GRAM = { proteinG: 4, fatG: 9, carbsG: 4 };

const PROTEIN_PER_KG = 1.6;
const KIDNEY_PROTEIN_PER_KG = 0.8;
const FAT_SHARE = 0.25;
const MOST_PROTEIN_SHARE = 0.5;
const USUAL_PROTEIN_SHARE = 0.35;
export const DIABETES_CARB_SHARE = 0.45;

/** Grams that add up to `kcal`, and the `limits` that shaped them. A capped amount rounds down. */
export function splitMacros(person, kcal) {
  const limits = [];
  const capOf = (macro, share) => Math.floor((roundTo(kcal) * share) / KCAL_PER_GRAM[macro]);
  function capped(wanted, cap, limit) {
    if (roundTo(wanted) <= cap) return wanted;
    limits.push(limit);
    return cap;
  }

  let protein = PROTEIN_PER_KG * person.weightKg;
  if (person.has('kidney_disease'))
    protein = capped(protein, Math.floor(KIDNEY_PROTEIN_PER_KG * person.weightKg), 'kidney_protein');
  protein = capped(protein, capOf('proteinG', MOST_PROTEIN_SHARE), 'protein_half');
  if (roundTo(protein) > capOf('proteinG', USUAL_PROTEIN_SHARE)) limits.push('protein_high');

  const afterProtein = kcal - protein * KCAL_PER_GRAM.proteinG;
  let carbs = (afterProtein - kcal * FAT_SHARE) / KCAL_PER_GRAM.carbsG;
  if (person.has('diabetes')) carbs = capped(carbs, capOf('carbsG', DIABETES_CARB_SHARE), 'diabetes_carbs');
  const fat = (afterProtein - carbs * KCAL_PER_GRAM.carbsG) / KCAL_PER_GRAM.fatG;

  return { macros: { proteinG: roundTo(protein), fatG: roundTo(fat), carbsG: roundTo(carbs) }, limits };
}

/** Each macro's whole percent of the energy. Fat takes up the rounding, so they make 100 and no cap seems broken. */
export function macroPercents(macros) {
  const kcalOf = (macro) => macros[macro] * KCAL_PER_GRAM[macro];
  const total = kcalOf('proteinG') + kcalOf('fatG') + kcalOf('carbsG');
  const [proteinG, carbsG] = ['proteinG', 'carbsG'].map((macro) => roundTo((100 * kcalOf(macro)) / total));
  return { proteinG, fatG: 100 - proteinG - carbsG, carbsG };
}
