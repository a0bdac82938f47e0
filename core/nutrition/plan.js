import { roundTo } from '../numbers.js';
import { describePerson } from '../person.js';
import { dailyEnergy, timeToTarget } from './energy.js';
import { judgeGoal } from './goal.js';
import { splitMacros } from './macros.js';

const COMPETING_DIETS = ['diabetes', 'kidney_disease', 'pregnancy'];
const MOST_UNGUIDED_KCAL = 4500;

const NO_TARGET = { weeksToTarget: null, isOffPace: false, likelyWeeks: null };
const NO_FIGURES = { bmr: null, tdee: null, goalKcal: null, macros: null, ...NO_TARGET };

function referralFor(person, goalKcal) {
  if (COMPETING_DIETS.filter(person.has).length >= 2) return 'conditions';
  return goalKcal > MOST_UNGUIDED_KCAL ? 'high_energy' : null;
}

/** The day's figures, rounded as shown. They are null while no weight is on record. */
export function planNutrition(records, now) {
  const { goal } = records;
  const person = describePerson(records, now);
  const { goalType, lapse } = judgeGoal(goal, person);
  const known = { weightKg: person.weightKg, bmi: person.bmi, bmiCategory: person.bmiCategory, goalType, lapse };
  if (person.weightKg === null) return { ...known, ...NO_FIGURES };

  const energy = dailyEnergy(person, goalType, goal?.paceKgPerWeek);
  const goalKcal = roundTo(energy.goalKcal);
  return {
    ...known,
    bmr: roundTo(energy.bmr),
    tdee: roundTo(energy.tdee),
    changeKcal: energy.change,
    goalKcal,
    isAtFloor: energy.isAtFloor,
    ...(goalType === 'maintain' ? NO_TARGET : timeToTarget(goal, person.weightKg, energy)),
    ...splitMacros(person, energy.goalKcal),
    referral: referralFor(person, goalKcal),
  };
}
