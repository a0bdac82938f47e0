import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messagesByField, metricForm } from '../index.js';

function submit({ zone, now, entry }, typed) {
  process.env.TZ = zone;
  const { schema, defaultValues } = metricForm({ now: () => new Date(now) }, entry);
  const { data, error } = schema.safeParse({ ...defaultValues, ...typed });
  return data ?? messagesByField(error);
}

test('today is the phone’s today, and takes the time of saving', () => {
  const auckland = { zone: 'Pacific/Auckland', now: '2026-06-10T07:00:00+12:00' };
  assert.equal(submit(auckland, { date: '2026-06-10', weightKg: 70 }).recordedAt, '2026-06-09T19:00:00.000Z');
  assert.equal(submit(auckland, { date: '2026-06-01', weightKg: 70 }).recordedAt, '2026-06-01T00:00:00.000Z');
  assert.deepEqual(submit(auckland, { date: '2026-06-11', weightKg: 70 }), {
    date: 'The date can’t be in the future.',
  });
});

test('an edit keeps the local time across a change of the clocks', () => {
  const entry = { recordedAt: '2026-03-20T18:40:00.000Z', weightKg: 70 };
  const berlin = { zone: 'Europe/Berlin', now: '2026-04-15T10:00:00Z', entry };
  assert.equal(submit(berlin, { weightKg: 71 }).recordedAt, entry.recordedAt);
  assert.equal(submit(berlin, { date: '2026-04-02' }).recordedAt, '2026-04-02T17:40:00.000Z');
});

test('clearing the sugar clears its type', () => {
  assert.equal(
    submit({ zone: 'UTC', now: '2026-04-15' }, { weightKg: 70, bloodSugarType: 'fasting' }).bloodSugarType,
    null,
  );
});
