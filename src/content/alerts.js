// A "care" alert can stand beside a "wait" one, so it must not invite anyone out.
const GENTLY =
  'Keep your next session gentle. Measure again after a rest, and see a doctor if you feel dizzy or if it lasts.';

/** The advice for each of core's readiness alerts. `afterwards` is its wording when it follows a graver one. */
export const ALERT_ADVICE = {
  pregnancy_severe_pressure: {
    finding: 'your blood pressure is very high for pregnancy',
    advice: 'Don’t exercise. Get urgent care now: call your maternity unit or your emergency number.',
  },
  pregnancy_high_pressure: {
    finding: 'your blood pressure is high for pregnancy',
    advice:
      'Don’t exercise. Call your midwife or doctor today. If the upper number reaches 160 or the lower 110, get urgent care.',
  },
  very_high_pressure: {
    finding: 'your blood pressure is very high',
    advice:
      'Don’t exercise now. Rest for five minutes, then measure again. If it stays this high, contact a doctor today. With chest pain, breathlessness, weakness, or changed sight or speech, get emergency care at once.',
  },
  low_sugar: {
    finding: 'your blood sugar is low',
    advice:
      'Don’t exercise now. Take 15 g of fast sugar, such as half a glass of juice or glucose tablets, and check again in 15 minutes.',
  },
  high_sugar: {
    finding: 'your blood sugar is very high',
    advice: 'Don’t exercise now. Check for ketones if you can, and ask a doctor or your diabetes team what to do.',
  },
  snack_first: {
    finding: 'exercise lowers blood sugar further',
    advice: 'Eat a snack before your next session, such as a banana or a slice of bread, and carry fast sugar.',
    afterwards: 'Once it is back up, eat a snack before any session.',
  },
  high_pressure: {
    finding: 'your blood pressure is high',
    advice: GENTLY,
    afterwards: 'Once it has come down, go gently at first.',
  },
  low_pressure: { finding: 'your blood pressure is low', advice: GENTLY },
  fast_pulse: { finding: 'your resting heart rate is fast', advice: GENTLY },
};

export const ALERT_LEVELS = { wait: { label: 'Wait', tone: 'error' }, care: { label: 'Take care', tone: 'warning' } };

export const NO_ALERTS = 'No reading on record asks you to wait. Go by how you feel.';

export const BEYOND_RANGE = 'This reading is too extreme to save. If it is right, get emergency help now.';
