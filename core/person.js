import { endOfDay } from 'date-fns/endOfDay';
import { ageOn } from './dates.js';
import { roundTo } from './numbers.js';

/** The newest entry that has `field`. On a tie the later one in the list, saved last, wins. */
export function latestWith(metrics, field) {
  let latest = null;
  let latestTime = -Infinity;
  for (const entry of metrics) {
    if (entry[field] == null) continue;
    const time = Date.parse(entry.recordedAt);
    if (time >= latestTime) {
      latest = entry;
      latestTime = time;
    }
  }
  return latest;
}

/** The latest weight up to the end of that local day, or null. */
export function weightOnDay(metrics, day) {
  const end = +endOfDay(day);
  return (
    latestWith(
      metrics.filter(({ recordedAt }) => Date.parse(recordedAt) <= end),
      'weightKg',
    )?.weightKg ?? null
  );
}

/** Rounded before it is classified, so that the number and its category agree. */
export const bmiOf = (weightKg, heightCm) => roundTo(weightKg / (heightCm / 100) ** 2, 1);

export const BMI_BANDS = [
  { category: 'under', below: 18.5 },
  { category: 'normal', below: 25 },
  { category: 'over', below: 30 },
  { category: 'obese', below: Infinity },
];

export const bmiCategoryOf = (bmi) => BMI_BANDS.find(({ below }) => bmi < below).category;

/** What the rules need to know of someone today. Whatever is not on record is null. */
export function describePerson({ profile, metrics = [] }, now) {
  const weightKg = latestWith(metrics, 'weightKg')?.weightKg ?? null;
  const bmi = weightKg && profile.heightCm ? bmiOf(weightKg, profile.heightCm) : null;
  const pressure = latestWith(metrics, 'systolic');
  const conditions = profile.conditions ?? [];
  return {
    sex: profile.sex,
    age: ageOn(profile.birthDate, now),
    heightCm: profile.heightCm,
    activityLevel: profile.activityLevel,
    weightKg,
    bmi,
    bmiCategory: bmi && bmiCategoryOf(bmi),
    pressure,
    pressureIsHigh: pressure !== null && (pressure.systolic >= 140 || pressure.diastolic >= 90),
    has: (condition) => conditions.includes(condition),
  };
}
