import { needsProfessional } from '@wendwell/core';
import { plural } from '../utils/format.js';

export const SCREENING_NOTE = 'This is a screening, not a diagnosis.';

/** For each of core's mood areas: its question, and one practical step. */
export const AREAS = {
  interest: {
    name: 'Interest',
    question: 'How often has it been hard to enjoy, or care about, the things you usually like?',
    step: 'Pick one small thing that you used to like, and give it ten minutes, even if you don’t feel like it.',
  },
  low_mood: {
    name: 'Low mood',
    question: 'How often have you felt sad, low or without hope?',
    step: 'Tell one person how you have been. A short message is enough.',
  },
  sleep: {
    name: 'Sleep',
    question: 'How often have you slept badly, or far more than usual?',
    step: 'Get up at the same time each day, and find some daylight soon afterwards.',
  },
  energy: {
    name: 'Energy',
    question: 'How often have you felt worn out, even by small things?',
    step: 'Break one task into five-minute pieces, with a rest between them.',
  },
  appetite: {
    name: 'Appetite',
    question: 'How often have you eaten much less, or much more, than is usual for you?',
    step: 'Eat something small and simple at regular times, with company if you can.',
  },
  self_worth: {
    name: 'Self-worth',
    question: 'How often have you been hard on yourself, or felt that you are not good enough?',
    step: 'Write down a harsh thought, then answer it as you would answer a friend.',
  },
  self_harm: {
    name: 'Thoughts of self-harm',
    question: 'How often have you thought about hurting yourself, or about not wanting to be alive?',
    step: 'Please tell someone today: a crisis line, a doctor, or a person you trust.',
  },
};

export const ANSWERS = ['Never', 'On a few days', 'On most days', 'Every day, or nearly'].map((label, value) => ({
  label,
  value,
}));

export const BANDS = {
  good: {
    label: 'Good',
    tone: 'success',
    guide: 'Everyday care',
    advice: 'Your answers show few signs of low mood. Sleep, movement and time with others help to keep it that way.',
  },
  mild: {
    label: 'Mild',
    tone: 'info',
    guide: 'Small steps',
    advice:
      'Some things have been harder lately. Small, regular steps can help. Check again in two weeks to see how it is going.',
  },
  moderate: {
    label: 'Moderate',
    tone: 'warning',
    guide: 'Sharing the load',
    advice: 'You have been carrying a lot. That is not your fault, and you don’t have to manage it alone.',
  },
  high: {
    label: 'High',
    tone: 'accent',
    guide: 'One step at a time',
    advice:
      'These two weeks sound very hard. You deserve support now, and people who feel this way can get better with help.',
  },
};

const FLAGGED_ADVICE =
  'You said that you have had thoughts of hurting yourself. That matters more than any score, and you deserve support with it.';

const UNEVEN_ADVICE =
  'Your total is low, but something has been hard on most days. That is worth attention, and worth telling a doctor if it goes on.';

const isUneven = ({ band, answers }) => band === 'good' && answers.some((answer) => answer >= 2);

/** A check's badge. A low total must not read as "all is well" against what the answers say. */
export function bandBadge(check) {
  const { label, tone } = BANDS[check.band];
  if (check.selfHarmFlag && check.band === 'good') return { label: 'Support advised', tone: 'accent' };
  if (check.selfHarmFlag && check.band === 'mild') return { label: 'Mild, support advised', tone: 'accent' };
  return isUneven(check) ? { label: 'Lowest band', tone: 'info' } : { label, tone };
}

export function adviceFor(check) {
  const when = check.selfHarmFlag || check.band === 'high' ? 'as soon as you can' : 'in the next week or so';
  const professional = `Please talk to a doctor or a mental health professional ${when}. You could show them your answers.`;
  return [
    (check.selfHarmFlag && FLAGGED_ADVICE) || (isUneven(check) && UNEVEN_ADVICE) || BANDS[check.band].advice,
    ...(needsProfessional(check) ? [professional] : []),
  ];
}

export function changeInWords(score, previousScore) {
  const change = score - previousScore;
  return change === 0 ? 'The same as' : `${plural(Math.abs(change), 'point')} ${change < 0 ? 'lower' : 'higher'} than`;
}

export const RIGHT_NOW = [
  'Go to where other people are, or ask someone to stay with you.',
  'Put anything that you could hurt yourself with out of reach.',
  'Leave alcohol and drugs aside for now.',
  'Breathe out slowly, a few times. You only need to get through the next hour.',
];
