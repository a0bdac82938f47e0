import { roundTo } from '../numbers.js';

const ticked = (person, condition) => person.has(condition);
// BMI categories don't apply in pregnancy.
const weighs = (category) => (person) => person.bmiCategory === category && !person.has('pregnancy');

/** Most important first. */
const CAUTIONS = {
  heart_disease: ticked,
  pregnancy: ticked,
  diabetes: ticked,
  hypertension: (person) => person.has('hypertension') || person.pressureIsHigh,
  asthma: ticked,
  kidney_disease: ticked,
  joint_problems: ticked,
  age: (person) => person.age >= 60,
  low_bmi: weighs('under'),
  high_bmi: weighs('obese'),
};

export const cautionsFor = (person) => Object.keys(CAUTIONS).filter((caution) => CAUTIONS[caution](person, caution));

const NEED_SLOW_CHANGES = ['heart_disease', 'hypertension', 'asthma', 'pregnancy', 'age'];

/** Splits a session's minutes. Hearts and airways that dislike sudden changes get longer ends. */
export function sessionParts(minutes, cautions) {
  const isSlow = cautions.some((caution) => NEED_SLOW_CHANGES.includes(caution));
  const ends = isSlow ? Math.min(10, Math.max(5, roundTo(minutes / 4))) : 5;
  return { warmUp: ends, main: minutes - 2 * ends, coolDown: ends };
}
