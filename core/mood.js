/** The seven questions, in the order that they are asked. */
export const MOOD_AREAS = ['interest', 'low_mood', 'sleep', 'energy', 'appetite', 'self_worth', 'self_harm'];
export const HIGHEST_ANSWER = 3;

export const MOOD_BANDS = [
  { band: 'good', from: 0, to: 4 },
  { band: 'mild', from: 5, to: 9 },
  { band: 'moderate', from: 10, to: 14 },
  { band: 'high', from: 15, to: 21 },
];
export const HIGHEST_SCORE = MOOD_BANDS.at(-1).to;

const SELF_HARM = MOOD_AREAS.indexOf('self_harm');
const PROFESSIONAL_FROM = 8;
const MOST_AREAS = 3;

export const hasSelfHarmFlag = (answers) => answers[SELF_HARM] > 0;

export function scoreMood(answers) {
  const score = answers.reduce((sum, answer) => sum + answer, 0);
  return { score, band: MOOD_BANDS.find(({ to }) => score <= to).band, selfHarmFlag: hasSelfHarmFlag(answers) };
}

export const needsProfessional = ({ score, selfHarmFlag }) => selfHarmFlag || score >= PROFESSIONAL_FROM;

/** The areas that scored highest. Thoughts of self-harm come first at any score. */
export function hardestAreas(answers) {
  const weightOf = (index) => (index === SELF_HARM ? HIGHEST_ANSWER + 1 : answers[index]);
  return [...answers.keys()]
    .filter((index) => answers[index] > 0)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, MOST_AREAS)
    .map((index) => MOOD_AREAS[index]);
}
