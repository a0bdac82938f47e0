import { isBeyondRange, MEASURES, unitOf } from '@wendwell/core';

// A "care" alert can stand beside a "wait" one, so it must not invite anyone out.
const GENTLY = {
  advice:
    'Keep your next session gentle. Measure again after a rest, and see a doctor if you feel dizzy or if it lasts.',
  emergency: 'With chest pain, fainting or severe breathlessness, get emergency care.',
};

/** The advice for each of core's readiness alerts. `afterwards` is its wording when it follows a graver one. */
export const ALERT_ADVICE = {
  pregnancy_severe_pressure: {
    finding: 'your blood pressure needs urgent care',
    advice:
      'That is very high for pregnancy. Call your maternity unit or your emergency number now. Don’t exercise until your midwife or doctor says that you can.',
  },
  pregnancy_high_pressure: {
    finding: 'your blood pressure is high for pregnancy',
    advice: 'Call your midwife or doctor today, and don’t exercise until they say that you can.',
    emergency:
      'If the upper number reaches 160 or the lower 110, or you have a bad headache or changed sight, get urgent care.',
  },
  very_high_pressure: {
    finding: 'your blood pressure is very high',
    advice:
      'Rest for five minutes and measure again. If it stays this high, contact a doctor today. Don’t exercise until it has come down.',
    emergency: 'With chest pain, breathlessness, weakness, or changed sight or speech, get emergency care at once.',
  },
  low_sugar: {
    finding: 'your blood sugar is low',
    advice:
      'Take 15 g of fast sugar now, such as half a glass of juice. Check again in 15 minutes, and repeat if it is still low. Don’t exercise or drive until it is back up.',
    emergency: 'If it stays low, or you are confused or drowsy, call your emergency number.',
  },
  high_sugar: {
    finding: 'your blood sugar is very high',
    advice: 'Don’t exercise. Check for ketones if you can, and ask a doctor or your diabetes team now what to do.',
    emergency: 'With raised ketones, vomiting, stomach pain, fast breathing or drowsiness, get emergency care.',
  },
  snack_first: {
    finding: 'exercise lowers blood sugar further',
    advice: 'Eat a snack before your next session, such as a banana or a slice of bread, and carry fast sugar.',
    afterwards: 'After that, eat a snack before any session.',
  },
  high_pressure: { finding: 'your blood pressure is high', ...GENTLY, afterwards: 'After that, start gently.' },
  low_pressure: { finding: 'your blood pressure is low', ...GENTLY },
  fast_pulse: { finding: 'your resting heart rate is fast', ...GENTLY },
};

export const ALERT_LEVELS = {
  wait: { label: 'Wait to exercise', tone: 'error' },
  care: { label: 'Take care', tone: 'warning' },
};

export function beyondRangeAdvice({ bloodSugarMgDl }, prefs) {
  const isSugar = isBeyondRange({ bloodSugarMgDl });
  const unitCheck = isSugar ? ` Check that your meter shows ${unitOf('sugar', prefs).symbol}.` : '';
  const firstAid = isSugar && bloodSugarMgDl < MEASURES.sugar.min ? 'take fast sugar and ' : '';
  return `This reading is too extreme to save.${unitCheck} If it is right, ${firstAid}get emergency help now.`;
}
