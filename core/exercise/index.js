import { judgeGoal } from '../nutrition/goal.js';
import { describePerson } from '../person.js';
import { cautionsFor } from './cautions.js';
import { weeklyPlan } from './plan.js';
import { judgeReadiness } from './readiness.js';
import { thisWeek } from './week.js';
import { capCauses, heartRateZones } from './zones.js';

export { sessionParts } from './cautions.js';
export { isBeyondRange } from './readiness.js';
export { minutesByWeek } from './week.js';

export function adviseExercise(records, now) {
  const { metrics = [], activities = [], goal } = records;
  const person = describePerson(records, now);
  const clearanceCauses = capCauses(person);
  const capped = clearanceCauses.length > 0;
  const zones = heartRateZones(person.age, capped);
  const { goalType } = judgeGoal(goal, person);
  const plan = weeklyPlan(person, { goalType, capped });
  return {
    ...judgeReadiness(person, metrics, now),
    needsClearance: capped,
    clearanceCauses,
    zones,
    ...plan,
    goalType,
    week: thisWeek(person, plan.weeklyMinutes, activities, now),
    cautions: cautionsFor(person),
  };
}
