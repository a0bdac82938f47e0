import fc from 'fast-check';

export const NOW = new Date(2026, 5, 15, 12);
export const clock = { now: () => NOW };

/** Checks a property with a fixed seed, so that a failure repeats. */
export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 62, numRuns });

/** The records of someone who is `age` at NOW, with one entry of `reading` from that morning. */
export function recordsOf({ age = 30, weightKg = 70, reading = {}, goal = null, activities = [], ...profile } = {}) {
  return {
    profile: {
      sex: 'female',
      birthDate: `${NOW.getFullYear() - age}-01-01`,
      heightCm: 165,
      activityLevel: 'moderate',
      conditions: [],
      ...profile,
    },
    metrics: [{ recordedAt: new Date(2026, 5, 15, 11).toISOString(), weightKg, ...reading }],
    goal,
    activities,
  };
}
