import { calendarDateOf } from '../dates.js';
import { judgeGoal } from '../nutrition/goal.js';
import { describePerson } from '../person.js';
import { cautionsFor } from './cautions.js';
import { weeklyPlan } from './plan.js';
import { judgeReadiness } from './readiness.js';
import { thisWeek } from './week.js';
import { capCauses, heartRateZones } from './zones.js';

export { sessionParts } from './cautions.js';
export { isBeyondRange, VITAL_SIGNS } from './readiness.js';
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
    lacksPressure: person.has('hypertension') && !person.pressure,
    needsClearance: capped,
    clearanceCauses,
    zones,
    ...plan,
    goalType,
    week: thisWeek(person, plan.weeklyMinutes, activities, now),
    cautions: cautionsFor(person),
  };
}

/** The zone for a type today. An alert, or a type outside the plan, leaves only the gentlest. */
export const zoneToday = ({ readiness, sessions }, type) =>
  (readiness === 'go' && sessions.find((session) => session.type === type)?.zone) || 1;

/** The alerts to show for a reading just saved. Today's is judged by itself, and an older one only if it is still the latest. */
export function alertsOnSaving(reading, records, now) {
  if (calendarDateOf(reading.recordedAt) === calendarDateOf(now)) {
    return adviseExercise({ ...records, metrics: [reading] }, new Date(reading.recordedAt)).alerts;
  }
  return adviseExercise(records, now).alerts.filter(({ entry }) => entry.id === reading.id);
}
