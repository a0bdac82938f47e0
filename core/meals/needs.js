import { DIABETES_CARB_SHARE } from '../nutrition/macros.js';
import { planNutrition } from '../nutrition/plan.js';
import { describePerson } from '../person.js';

const LOW_SALT_CONDITIONS = ['hypertension', 'heart_disease', 'kidney_disease'];
const SODIUM_LIMIT_MG = 2000;
const KIDNEY_PROTEIN_PERCENT = 110;

const kcalPercentFor = (goalKcal) => (goalKcal <= 4500 ? 5 : 10);

/** What a day's meals must give someone and spare them, or null with no weight. A limit that is null doesn't apply. */
export function describeNeeds(records, now) {
  const { goalKcal, macros } = planNutrition(records, now);
  if (goalKcal === null) return null;

  const { has, pressureIsHigh } = describePerson(records, now);
  const needsLowSalt = pressureIsHigh || LOW_SALT_CONDITIONS.some(has);
  return {
    targets: { kcal: goalKcal, ...macros },
    kcalSlack: Math.floor((goalKcal * kcalPercentFor(goalKcal)) / 100),
    sodiumLimitMg: needsLowSalt ? SODIUM_LIMIT_MG : null,
    proteinLimitG: has('kidney_disease') ? Math.floor((macros.proteinG * KIDNEY_PROTEIN_PERCENT) / 100) : null,
    carbShareLimit: has('diabetes') ? DIABETES_CARB_SHARE : null,
    flags: [has('diabetes') && 'low_sugar', needsLowSalt && 'low_salt'].filter(Boolean),
    isVegetarian: Boolean(records.profile.vegetarian),
    hasKidneyDisease: has('kidney_disease'),
    isPregnant: has('pregnancy'),
  };
}
