export const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, active: 1.725, very_active: 1.9 };

const FLOOR_KCAL = { female: 1200, male: 1500 };
const KCAL_PER_KG = 7700;
const GAIN_KCAL = 300;

/** Mifflin-St Jeor. */
const restingKcal = ({ weightKg, heightCm, age, sex }) =>
  10 * weightKg + 6.25 * heightCm - 5 * age + (sex === 'male' ? 5 : -161);

/** A day's energy, unrounded. `change` is what the goal asks for before the floor. */
export function dailyEnergy(person, goalType, paceKgPerWeek) {
  const bmr = restingKcal(person);
  const tdee = bmr * ACTIVITY_FACTORS[person.activityLevel];
  const change = { lose: (-paceKgPerWeek * KCAL_PER_KG) / 7, maintain: 0, gain: GAIN_KCAL }[goalType];
  const floor = FLOOR_KCAL[person.sex];
  return { bmr, tdee, change, goalKcal: Math.max(tdee + change, floor), isAtFloor: tdee + change < floor };
}

const grams = (kg) => Math.round(kg * 1000);

/**
 * Weeks at the chosen pace, worked in whole grams so that binary fractions can't add one. Where the
 * intake can't deliver that pace, `likelyWeeks` is how long it would take, or null for never.
 */
export function timeToTarget(goal, weightKg, { tdee, goalKcal }) {
  const gramsToGo = Math.abs(grams(weightKg) - grams(goal.targetWeightKg));
  const dailyKcal = goal.type === 'lose' ? tdee - goalKcal : goalKcal - tdee;
  const weeklyGrams = grams((dailyKcal * 7) / KCAL_PER_KG);
  const isOffPace = weeklyGrams < grams(goal.paceKgPerWeek);
  return {
    weeksToTarget: Math.ceil(gramsToGo / grams(goal.paceKgPerWeek)),
    isOffPace,
    likelyWeeks: isOffPace && weeklyGrams > 0 ? Math.ceil(gramsToGo / weeklyGrams) : null,
  };
}
