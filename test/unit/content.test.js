import assert from 'node:assert/strict';
import { test } from 'node:test';
import { adviseExercise, planNutrition, scoreMood } from '@wendwell/core';
import fc from 'fast-check';
import { anyone } from '../../core/test/people.js';
import { holds, NOW, recordsOf } from '../../core/test/support.js';
import { ALERT_ADVICE } from '../../src/content/alerts.js';
import { CAUTIONS } from '../../src/content/cautions.js';
import { callUrl, CRISIS_HELP } from '../../src/content/crisisLines.js';
import { clearanceNote, planReasonText } from '../../src/content/exercise.js';
import { adviceFor, bandBadge } from '../../src/content/mood.js';
import { explainGoal, LAPSES, MACRO_LIMITS } from '../../src/content/nutrition.js';

test('whatever the rules find has its words', () => {
  holds(
    fc.property(anyone, (person) => {
      const records = recordsOf(person);
      const [advice, plan] = [adviseExercise(records, NOW), planNutrition(records, NOW)];
      const words = [
        planReasonText(advice, records.profile),
        ...advice.clearanceCauses.map((cause) => clearanceNote([cause])),
        ...advice.cautions.map((caution) => CAUTIONS[caution].key),
        ...advice.alerts.map(({ id }) => ALERT_ADVICE[id].advice),
        explainGoal(plan, records.goal, records.profile),
        ...plan.limits.map((limit) => MACRO_LIMITS[limit]),
        plan.lapse ? LAPSES[plan.lapse].message : '',
      ];
      for (const text of words) assert.doesNotMatch(text, /undefined|NaN|null|of \./);
    }),
  );
});

test('a low total is called good only when no answer says otherwise', () => {
  const wordsFor = (digits) => {
    const answers = [...digits].map(Number);
    const check = { answers, ...scoreMood(answers) };
    return [bandBadge(check).label, ...adviceFor(check)].join(' ');
  };
  assert.match(wordsFor('1010000'), /^Good/);
  for (const digits of ['1300000', '0000001']) assert.doesNotMatch(wordsFor(digits), /Good|few signs/);
  assert.match(wordsFor('1100003'), /support advised.*talk to a doctor/);
});

test('crisis numbers dial as they should', () => {
  for (const { lines, emergency } of Object.values(CRISIS_HELP)) {
    for (const number of [...emergency, ...lines.map(({ call }) => call)]) assert.match(callUrl(number), /^tel:\d+$/);
  }
  const { AU, ES, ID, MY, SG, ZA } = CRISIS_HELP;
  assert.deepEqual([AU.emergency[0], ES.lines[0].call, ID.lines[0].call].map(callUrl), [
    'tel:000',
    'tel:024',
    'tel:119',
  ]);
  assert.doesNotMatch(SG.lines[0].text.url, /^sms:/);
  for (const { lines } of [ID, MY, ZA]) assert.doesNotMatch(lines[0].hours, /all day/);
});
