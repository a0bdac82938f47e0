import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { adviseExercise, alertsOnSaving, bmiOf, isBeyondRange, sessionParts, zoneToday } from '../index.js';
import { anyone } from './people.js';
import { holds, NOW, recordsOf } from './support.js';

const advise = (person, now = NOW) => adviseExercise(recordsOf(person), now);
const pressure = (systolic, diastolic) => ({ systolic, diastolic });
const sugar = (bloodSugarMgDl) => ({ bloodSugarMgDl });

test('zones are shares of 220 minus age, rounded half up', () => {
  assert.deepEqual(
    advise({ age: 35 }).zones.map(({ lowBpm, highBpm }) => `${lowBpm}-${highBpm}`),
    ['93-111', '111-130', '130-148', '148-167'],
  );
});

test('the cap names each of its causes', () => {
  const cases = [
    [{ age: 59, reading: pressure(139, 89), conditions: ['asthma', 'diabetes', 'joint_problems'] }, []],
    [{ age: 60 }, ['age']],
    [{ reading: pressure(140, 80) }, ['high_reading']],
    [{ reading: pressure(120, 90) }, ['high_reading']],
    [{ conditions: ['diabetes'], activityLevel: 'light' }, ['inactive_diabetes']],
    ...['heart_disease', 'hypertension', 'pregnancy', 'kidney_disease'].map((cause) => [
      { conditions: [cause] },
      [cause],
    ]),
  ];
  for (const [person, causes] of cases) {
    const { clearanceCauses, zones, needsClearance } = advise(person);
    assert.deepEqual(
      [clearanceCauses, zones.length, needsClearance],
      [causes, causes.length ? 2 : 4, causes.length > 0],
    );
  }
});

test('readiness is the worst matching row, with every match in order of urgency', () => {
  const cases = [
    [[], { ...pressure(159, 99), ...sugar(71), restingHr: 100 }, 'go'],
    [[], pressure(160, 80), 'care high_pressure'],
    [[], pressure(179, 109), 'care high_pressure'],
    [[], pressure(180, 80), 'wait very_high_pressure high_pressure'],
    [[], pressure(150, 110), 'wait very_high_pressure high_pressure'],
    [[], { ...pressure(89, 60), restingHr: 101 }, 'care low_pressure fast_pulse'],
    [['pregnancy'], pressure(139, 89), 'go'],
    [['pregnancy'], pressure(130, 90), 'wait pregnancy_high_pressure'],
    [['pregnancy'], pressure(184, 112), 'wait pregnancy_severe_pressure high_pressure'],
    [[], sugar(3.9 * 18), 'wait low_sugar'],
    [['pregnancy'], { ...pressure(142, 88), ...sugar(42) }, 'wait low_sugar pregnancy_high_pressure'],
    [[], sugar(250), 'wait high_sugar'],
    [['diabetes'], sugar(70), 'wait low_sugar snack_first'],
    [['diabetes'], sugar(89), 'care snack_first'],
    [['diabetes'], sugar(90), 'go'],
  ];
  for (const [conditions, reading, expected] of cases) {
    const { readiness, alerts } = advise({ conditions, reading });
    assert.equal([readiness, ...alerts.map(({ id }) => id)].join(' '), expected);
  }
});

test('a sugar reading counts for three hours, and a pressure until the next one', () => {
  assert.equal(advise({ reading: sugar(60) }, new Date(2026, 5, 15, 14)).readiness, 'wait');
  assert.equal(advise({ reading: sugar(60) }, new Date(2026, 5, 15, 14, 1)).readiness, 'go');
  assert.equal(advise({ reading: pressure(184, 112) }, new Date(2027, 0)).readiness, 'wait');
});

test('a reading saved for today gets its advice even when it is not the latest', () => {
  const alertsFor = (day) =>
    alertsOnSaving(
      { id: 'new', recordedAt: new Date(2026, 5, day, 6).toISOString(), ...sugar(48) },
      recordsOf({ reading: sugar(100) }),
      NOW,
    );
  assert.deepEqual([alertsFor(15).length, alertsFor(14).length], [1, 0]);
});

test('an alert, or a type outside the plan, lowers the day’s zone to Z1', () => {
  const people = [{}, { reading: pressure(172, 104) }, { conditions: ['heart_disease'] }];
  assert.deepEqual(
    people.map((person) => zoneToday(advise(person), 'run')),
    [3, 1, 1],
  );
});

test('only vital signs past their range count as a possible emergency', () => {
  assert.deepEqual(
    [sugar(35), pressure(260, 155), pressure(80, 90), { weightKg: 3, systolic: null }].map(isBeyondRange),
    [true, true, false, false],
  );
});

test('the week’s target grows from the best of the last four whole weeks', () => {
  // NOW is Monday 15 June.
  const on = (month, day, minutes) => ({
    startedAt: new Date(2026, month - 1, day, 0, 30).toISOString(),
    movingSec: minutes * 60,
  });
  const week = (activityLevel, ...activities) => Object.values(advise({ activityLevel, activities }).week);
  assert.deepEqual(week('sedentary'), [60, 0]);
  assert.deepEqual(week('light', on(6, 15, 200)), [90, 200]);
  assert.deepEqual(week('sedentary', on(5, 17, 140), on(5, 18, 40), on(5, 24, 40), on(6, 14, 50)), [95, 0]);
  assert.deepEqual(week('sedentary', on(6, 10, 400)), [150, 0]);
  assert.deepEqual(week('moderate'), [180, 0]);
});

test('with no weight on record, the plan takes no chance on running', () => {
  assert.deepEqual(advise({ weightKg: null }).ruledOut, ['run']);
});

test('nobody gets a session above their zones, a type that is ruled out, or minutes out of range', () => {
  holds(
    fc.property(anyone, (person) => {
      const { zones, sessions, week, needsClearance, cautions } = advise(person);
      const has = (condition) => person.conditions.includes(condition);
      const isGentle =
        ['pregnancy', 'joint_problems', 'heart_disease'].some(has) ||
        bmiOf(person.weightKg, person.heightCm) >= 30 ||
        (needsClearance && ['sedentary', 'light'].includes(person.activityLevel));
      const types = sessions.map(({ type }) => type);
      const minutes = sessions.reduce((sum, session) => sum + session.minutes * session.perWeek, 0);

      assert.equal(types.includes('run'), !isGentle);
      assert.equal(types.includes('cycle'), !has('pregnancy'));
      assert.ok(minutes >= 150 && minutes <= (isGentle ? 150 : 300) && week.targetMinutes <= minutes);
      assert.ok(zones.every(({ lowBpm, highBpm }) => Number.isInteger(lowBpm) && lowBpm > 0 && highBpm > lowBpm));
      assert.ok(person.conditions.every((condition) => cautions.includes(condition)));
      for (const session of sessions) {
        const { warmUp, main, coolDown } = sessionParts(session.minutes, cautions);
        assert.ok(session.zone <= zones.at(-1).zone && Math.min(warmUp, main, coolDown) >= 5);
        assert.equal(warmUp + main + coolDown, session.minutes);
      }
    }),
    2000,
  );
});
