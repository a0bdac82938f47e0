import { roundTo } from '../numbers.js';

const ZONE_PERCENTS = [
  [50, 60],
  [60, 70],
  [70, 80],
  [80, 90],
];
const CAPPED_ZONE = 2;

export const isInactive = ({ activityLevel }) => activityLevel === 'sedentary' || activityLevel === 'light';

const CAP_RULES = {
  heart_disease: (person) => person.has('heart_disease'),
  hypertension: (person) => person.has('hypertension'),
  high_reading: (person) => person.pressureIsHigh,
  pregnancy: (person) => person.has('pregnancy'),
  kidney_disease: (person) => person.has('kidney_disease'),
  inactive_diabetes: (person) => person.has('diabetes') && isInactive(person),
  age: (person) => person.age >= 60,
};

/** Why someone's zones stop at Z2. Empty when they don't. */
export const capCauses = (person) => Object.keys(CAP_RULES).filter((cause) => CAP_RULES[cause](person));

export function heartRateZones(age, capped) {
  const bpm = (percent) => roundTo(((220 - age) * percent) / 100);
  const zones = ZONE_PERCENTS.map(([low, high], index) => ({ zone: index + 1, lowBpm: bpm(low), highBpm: bpm(high) }));
  return capped ? zones.slice(0, CAPPED_ZONE) : zones;
}
