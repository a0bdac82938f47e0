import { ACTIVITY_FACTORS, formatMeasure } from '@wendwell/core';
import { ACTIVITY_LEVEL_CHOICES } from '../constants/labels.js';
import { plural } from '../utils/format.js';

export const REFERRALS = {
  conditions:
    'Your conditions each ask something different of your diet. Have a dietitian check these figures before you follow them.',
  high_energy:
    'A need of over 4,500 kcal is more than a formula can judge well. Have a dietitian check these figures before you follow them.',
};

export const CONDITION_NOTES = {
  pregnancy:
    'In pregnancy you need about 340 kcal a day more in the second trimester, and 450 more in the third, on top of the figures here, and at least 175 g of carbohydrate a day. BMI categories don’t apply, and there is no weight-loss goal.',
  kidney_disease:
    'With kidney disease, follow your care team first. Dialysis needs more protein than is shown here, and these meals don’t plan for potassium or phosphorus.',
};

export const LAPSES = {
  reached: { tone: 'success', message: 'You have reached your target, so your figures now keep your weight steady.' },
  pregnancy: {
    tone: 'warning',
    message: 'Losing weight isn’t advised in pregnancy, so your goal no longer applies.',
  },
  low_bmi: {
    tone: 'warning',
    message: 'Your goal would take your BMI under 18.5, so your figures keep your weight steady.',
  },
};

export const MACRO_LIMITS = {
  kidney_protein: 'With kidney disease, protein is held to 0.8 g for each kg of your weight.',
  protein_half: 'Protein stops at half of your calories.',
  protein_high: 'Over 35% of your calories come from protein, which is a lot. A dietitian can check that it suits you.',
  diabetes_carbs: 'With diabetes, carbohydrate is held to 45% of your calories, and fat makes up the rest.',
};

export const floorNote = ({ goalKcal }) =>
  `Raised to ${goalKcal} kcal, the least that Wendwell suggests without a doctor’s supervision.`;

export const explainBmr = ({ sex, age, heightCm, weightKg }, prefs) =>
  `BMR is what your body uses at rest, estimated for a ${sex === 'male' ? 'man' : 'woman'} of ${age}, ${formatMeasure('height', heightCm, prefs)} and ${formatMeasure('weight', weightKg, prefs)}.`;

export const explainTdee = ({ activityLevel }) =>
  `TDEE is what you use in a whole day: your BMR × ${ACTIVITY_FACTORS[activityLevel]} for your activity level (${ACTIVITY_LEVEL_CHOICES[activityLevel].label.toLowerCase()}).`;

export function explainGoal({ goalType, tdee, changeKcal }, goal, profile) {
  if (goalType === 'maintain' && profile.conditions.includes('pregnancy'))
    return `You use ${tdee} kcal before the extra that pregnancy needs. Gaining weight is expected.`;
  if (goalType === 'maintain') return `To keep your weight, eat the ${tdee} kcal that you use.`;
  if (goalType === 'gain') return `To gain weight, eat ${changeKcal} kcal more than the ${tdee} that you use.`;
  return `Losing ${formatMeasure('weight', goal.paceKgPerWeek, profile)} a week means eating ${-changeKcal} kcal a day less than the ${tdee} that you use.`;
}

export function paceNote({ isOffPace, likelyWeeks }) {
  if (!isOffPace) return null;
  if (likelyWeeks === null)
    return 'At this intake your weight is unlikely to fall. More activity, or a dietitian, can help.';
  return `At this intake, about ${plural(likelyWeeks, 'week')} is more likely.`;
}
