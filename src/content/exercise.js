import { ACTIVITY_LEVEL_CHOICES } from '../constants/labels.js';
import { inWords } from '../utils/format.js';

export const ZONES = {
  1: { name: 'Easy', tone: 'info', talkTest: 'You could sing.' },
  2: { name: 'Steady', tone: 'success', talkTest: 'You can talk in full sentences, but not sing.' },
  3: { name: 'Brisk', tone: 'warning', talkTest: 'You can talk in short sentences only.' },
  4: { name: 'Hard', tone: 'error', talkTest: 'You can say just a few words at a time.' },
};

export const zoneName = (zone) => `Z${zone} ${ZONES[zone].name}`;
export const bpmRange = ({ lowBpm, highBpm }) => `${lowBpm}–${highBpm} bpm`;

const CLEARANCE_CAUSES = {
  heart_disease: 'your heart disease',
  hypertension: 'your hypertension',
  high_reading: 'your latest blood pressure reading',
  pregnancy: 'your pregnancy',
  kidney_disease: 'your kidney disease',
  inactive_diabetes: 'your diabetes (until you are more active)',
  age: 'your age',
};

export const ASK_YOUR_DOCTOR = 'Check your plan with your doctor before you begin or do more.';

export const clearanceNote = (causes) =>
  `Keep to a pace at which you can talk (zone Z2 at most), because of ${inWords(causes.map((cause) => CLEARANCE_CAUSES[cause]))}. ${ASK_YOUR_DOCTOR}`;

const GENTLE_REASONS = {
  pregnancy:
    'In pregnancy your plan is walking. It leaves out running, and road cycling because of the risk of a fall.',
  joint_problems:
    'With joint problems, your plan keeps to walking and cycling, which spare your joints the impact of running.',
  high_bmi: 'At a BMI of 30 or more, running is hard on the knees and feet, so your plan keeps to walking and cycling.',
  heart_disease:
    'With heart disease, your plan keeps to steady walking and cycling until a doctor says that you can run.',
  capped_inactive:
    'Your zones are capped and you are not yet very active, so your plan starts with walking and cycling.',
  no_weight:
    'With no weight on record, your plan keeps to walking and cycling. Add your weight to have it fitted to you.',
};

const GOAL_WORDS = { lose: 'losing weight', maintain: 'keeping your weight', gain: 'gaining weight' };

export function planReasonText({ planReason, goalType, needsClearance }, { activityLevel }) {
  const level = ACTIVITY_LEVEL_CHOICES[activityLevel].label.toLowerCase();
  const mix = `A mix sized for your activity level (${level}) and for ${GOAL_WORDS[goalType]}.`;
  return (
    GENTLE_REASONS[planReason] ??
    (needsClearance ? `${mix} Runs stay easy, within Z2, and you can walk them instead.` : mix)
  );
}

export const ASK_ABOUT_RUNNING = 'Running is not in your plan. If you would like to run, ask your doctor first.';
export const STRENGTH_ADVICE =
  'On two days a week, add light strength work, such as rising from a chair, wall push-ups or a resistance band. Keep breathing throughout.';

const STEPS = {
  walk: {
    warmUp: 'Stroll on level ground. Roll your shoulders, and lengthen your stride little by little.',
    main: 'Walk with purpose, head up and arms swinging. Slow down on hills.',
    mainByZone: { 1: 'Keep to a stroll on level ground, until your readings have settled.' },
    coolDown: 'Ease back to a stroll until your breathing has settled, then stretch your calves gently.',
  },
  run: {
    warmUp: 'Walk, slowly at first and then briskly.',
    main: 'Run at an even pace, with short, light steps. Walk for a minute whenever you need to.',
    mainByZone: {
      1: 'Walk gently in place of running, until your readings have settled.',
      2: 'Jog slowly for one minute, then walk for two, and repeat. Walk as soon as talking gets hard.',
    },
    coolDown: 'Walk until your breathing has settled, then stretch your calves and thighs gently.',
  },
  cycle: {
    warmUp: 'Check your brakes and put on a helmet. Pedal lightly in a low gear on flat ground.',
    main: 'Pedal at an even rhythm. Change down for hills, so that you never strain.',
    mainByZone: { 1: 'Keep pedalling lightly on the flat, or walk instead, until your readings have settled.' },
    coolDown: 'Pedal lightly until your breathing has settled, and get off slowly.',
  },
};

/** A session's three steps, for the minutes that core gives each. */
export function stepsOf(type, zone, minutes) {
  const { warmUp, main, mainByZone, coolDown } = STEPS[type];
  return [
    { title: 'Warm-up', minutes: minutes.warmUp, zone: 1, text: warmUp },
    { title: 'Main part', minutes: minutes.main, zone, text: mainByZone[zone] ?? main },
    { title: 'Cool-down', minutes: minutes.coolDown, zone: 1, text: coolDown },
  ];
}
