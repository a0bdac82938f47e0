import { ACTIVITY_TYPES } from '../schemas/activity.js';
import { isInactive } from './zones.js';

const LEAST_WEEKLY_MINUTES = 150;
const WALK_CHANGE_FOR_GOAL = { lose: 15, maintain: 0, gain: -10 };

const session = (type, minutes, perWeek, zone = 2) => ({ type, minutes, perWeek, zone });
const weeklyMinutesOf = (sessions) => sessions.reduce((sum, { minutes, perWeek }) => sum + minutes * perWeek, 0);

const WALKING = [session('walk', 30, 5)];
const LOW_IMPACT = [session('walk', 30, 3), session('cycle', 30, 2)];
const MIXES = {
  sedentary: [session('walk', 30, 3), session('run', 15, 2), session('cycle', 30, 1)],
  light: [session('walk', 35, 2), session('run', 20, 2), session('cycle', 40, 1)],
  moderate: [session('walk', 40, 2), session('run', 25, 2, 3), session('cycle', 50, 1)],
  active: [session('walk', 30, 2), session('run', 35, 3, 3), session('cycle', 60, 1)],
  very_active: [session('walk', 40, 2), session('run', 40, 3, 3), session('cycle', 70, 1, 3)],
};
// Those who are capped and inactive get no running at all.
const CAPPED_MIXES = {
  moderate: [session('walk', 45, 2), session('run', 20, 2), session('cycle', 50, 1)],
  active: [session('walk', 40, 3), session('run', 20, 2), session('cycle', 60, 1)],
  very_active: [session('walk', 50, 3), session('run', 20, 2), session('cycle', 60, 1)],
};

function mixWithRunning(person, goalType, capped) {
  const usual = (capped ? CAPPED_MIXES : MIXES)[person.activityLevel];
  const forGoal = usual.map((each) =>
    each.type === 'walk' ? { ...each, minutes: each.minutes + WALK_CHANGE_FOR_GOAL[goalType] } : each,
  );
  return weeklyMinutesOf(forGoal) < LEAST_WEEKLY_MINUTES ? usual : forGoal;
}

/** The first that matches decides. */
const GENTLE_PLANS = [
  { reason: 'pregnancy', sessions: WALKING, fits: (person) => person.has('pregnancy') },
  { reason: 'joint_problems', sessions: LOW_IMPACT, fits: (person) => person.has('joint_problems') },
  { reason: 'high_bmi', sessions: LOW_IMPACT, fits: (person) => person.bmiCategory === 'obese' },
  {
    reason: 'heart_disease',
    sessions: LOW_IMPACT,
    askAboutRunning: true,
    fits: (person) => person.has('heart_disease'),
  },
  {
    reason: 'capped_inactive',
    sessions: LOW_IMPACT,
    askAboutRunning: true,
    fits: (person, capped) => capped && isInactive(person),
  },
  // An unknown BMI may be a high one.
  { reason: 'no_weight', sessions: LOW_IMPACT, fits: (person) => person.bmi === null },
];

/** The week to arrive at, and the reason that it is this person's. */
export function weeklyPlan(person, { goalType, capped }) {
  const gentle = GENTLE_PLANS.find(({ fits }) => fits(person, capped));
  const sessions = gentle?.sessions ?? mixWithRunning(person, goalType, capped);
  return {
    sessions,
    weeklyMinutes: weeklyMinutesOf(sessions),
    planReason: gentle?.reason ?? 'mix',
    ruledOut: ACTIVITY_TYPES.filter((type) => !sessions.some((each) => each.type === type)),
    askAboutRunning: gentle?.askAboutRunning ?? false,
  };
}
