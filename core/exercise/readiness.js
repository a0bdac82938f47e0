import { millisecondsInHour } from 'date-fns/constants';
import { roundTo } from '../numbers.js';
import { latestWith } from '../person.js';
import { METRIC_MEASURES } from '../schemas/metric.js';
import { MEASURES } from '../units.js';

export const VITAL_SIGNS = ['systolic', 'diastolic', 'bloodSugarMgDl', 'restingHr'];

const SUGAR_COUNTS_FOR_MS = 3 * millisecondsInHour;

const reaches =
  (upper, lower) =>
  ({ systolic, diastolic }) =>
    systolic >= upper || diastolic >= lower;
const isPregnant = (person) => person.has('pregnancy');

// In whole mg/dL, as meters show it. 3.9 mmol/L, the usual mark for a low, is 70.2.
const sugarOf = (entry) => roundTo(entry.bloodSugarMgDl);

/** Most urgent first. `reads` is the field whose latest entry the rule looks at. */
const ALERTS = [
  { id: 'pregnancy_severe_pressure', level: 'wait', reads: 'systolic', who: isPregnant, when: reaches(160, 110) },
  { id: 'low_sugar', level: 'wait', reads: 'bloodSugarMgDl', when: (entry) => sugarOf(entry) <= 70 },
  {
    id: 'pregnancy_high_pressure',
    level: 'wait',
    reads: 'systolic',
    who: isPregnant,
    when: (entry) => reaches(140, 90)(entry) && !reaches(160, 110)(entry),
  },
  {
    id: 'very_high_pressure',
    level: 'wait',
    reads: 'systolic',
    who: (person) => !isPregnant(person),
    when: reaches(180, 110),
  },
  { id: 'high_sugar', level: 'wait', reads: 'bloodSugarMgDl', when: (entry) => sugarOf(entry) >= 250 },
  {
    id: 'snack_first',
    level: 'care',
    reads: 'bloodSugarMgDl',
    who: (person) => person.has('diabetes'),
    when: (entry) => entry.bloodSugarMgDl < 90,
  },
  { id: 'high_pressure', level: 'care', reads: 'systolic', when: reaches(160, 100) },
  { id: 'low_pressure', level: 'care', reads: 'systolic', when: ({ systolic }) => systolic < 90 },
  { id: 'fast_pulse', level: 'care', reads: 'restingHr', when: ({ restingHr }) => restingHr > 100 },
];

/** Whether to go out today, `go`, `care` or `wait`, with each alert and the entry behind it. */
export function judgeReadiness(person, metrics, now) {
  const sugar = latestWith(metrics, 'bloodSugarMgDl');
  const latest = {
    systolic: person.pressure,
    bloodSugarMgDl: sugar && now - Date.parse(sugar.recordedAt) <= SUGAR_COUNTS_FOR_MS ? sugar : null,
    restingHr: latestWith(metrics, 'restingHr'),
  };
  const alerts = ALERTS.filter(
    ({ reads, who, when }) => latest[reads] && (who?.(person) ?? true) && when(latest[reads]),
  ).map(({ id, level, reads }) => ({ id, level, reads, entry: latest[reads] }));
  return { readiness: alerts[0]?.level ?? 'go', alerts };
}

/** Whether a vital sign is past the range that can be stored. If it is no typing slip, it is an emergency. */
export const isBeyondRange = (entry) =>
  VITAL_SIGNS.some((field) => {
    const { min, max } = MEASURES[METRIC_MEASURES[field]];
    return entry[field] > max || (entry[field] > 0 && entry[field] < min);
  });
