import { bmiCategoryOf, bmiOf } from '../person.js';

const isReached = ({ type, targetWeightKg }, weightKg) =>
  weightKg !== null && (type === 'lose' ? weightKg <= targetWeightKg : weightKg >= targetWeightKg);

function refuseLosing(person) {
  if (person.has('pregnancy'))
    return 'Losing weight isn’t advised in pregnancy. Choose Maintain, and ask your midwife or doctor.';
  if (person.bmiCategory === 'under')
    return 'Your BMI is under 18.5, so losing weight isn’t advised. Choose Maintain or Gain.';
  return null;
}

function refuseTarget({ type, targetWeightKg }, { weightKg, heightCm }) {
  if (targetWeightKg == null) return 'Enter a target weight.';
  if (isReached({ type, targetWeightKg }, weightKg)) {
    return `To ${type} weight, choose a target ${type === 'lose' ? 'below' : 'above'} your current weight.`;
  }
  if (type === 'lose' && heightCm && bmiCategoryOf(bmiOf(targetWeightKg, heightCm)) === 'under') {
    return 'That target would put your BMI under 18.5. Choose a higher one.';
  }
  return null;
}

/** Why `person` may not set this goal, as `{ field: message }`, or null when they may. */
export function refuseGoal(goal, person) {
  if (goal.type === 'maintain') return null;
  const type = goal.type === 'lose' && refuseLosing(person);
  if (type) return { type };
  const targetWeightKg = refuseTarget(goal, person);
  if (targetWeightKg) return { targetWeightKg };
  return goal.paceKgPerWeek ? null : { paceKgPerWeek: 'Choose a pace.' };
}

function lapseOf(goal, person) {
  if (goal.type === 'lose' && person.has('pregnancy')) return 'pregnancy';
  if (isReached(goal, person.weightKg)) return 'reached';
  return refuseGoal(goal, person) && 'low_bmi';
}

/** A stored goal acts as maintain once it is reached or no longer allowed. `lapse` says why. */
export function judgeGoal(goal, person) {
  if (!goal || goal.type === 'maintain') return { goalType: 'maintain', lapse: null };
  const lapse = lapseOf(goal, person);
  return { goalType: lapse ? 'maintain' : goal.type, lapse };
}
