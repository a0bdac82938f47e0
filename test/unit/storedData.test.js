import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '../../core/test/support.js';
import { trace } from '../../core/test/traces.js';
import { createMemoryServer } from '../memoryServer/index.js';
import formatOne from '../stored/phone-1.json' with { type: 'json' };
import { createTestPhone } from '../support/testPhone.js';
import { settle } from './support.js';

async function openOffline(stored) {
  const phone = createTestPhone(createMemoryServer(), {
    disk: new Map(Object.entries(stored)),
    time: () => +NOW + 430_000,
  });
  phone.world.setState({ online: false, permission: 'always' });
  await phone.reopen().then(settle);
  return phone;
}

test('a phone’s storage in format 1 opens whole', async () => {
  const phone = await openOffline(formatOne);
  const { records, recording, articles, preferences } = phone.user();
  const { profile, goal, metrics, activities, moods } = phone.records();

  assert.deepEqual([profile.conditions, goal.targetWeightKg, moods[0].score], [['hypertension'], 65, 5]);
  assert.deepEqual(
    metrics.map(({ weightKg, systolic, unsent }) => [weightKg, systolic, unsent]),
    [[69.5, 138, true]],
  );
  assert.deepEqual(
    activities.map(({ type, unsent }) => `${type} ${unsent}`),
    ['walk undefined', 'run true'],
  );
  for (const { id } of activities) assert.equal((await records.readRoute(id)).length, 3);
  assert.equal((await articles.read(articles.state.getState().list[0].id)).body, 'One flight is a start.');
  assert.equal(preferences.state.getState().helpCountry, 'IE');

  await phone.services.takeFixes(trace([[430, 1.4]]).slice(420));
  await recording.stop();
  assert.deepEqual(
    [0, -1].map((end) => Math.round(recording.route().at(end).distanceM / 10)),
    [0, 60],
  );
});

test('storage from a later release is left untouched', async () => {
  const later = { ...formatOne, format: '999' };
  const phone = await openOffline(later);
  assert.match(phone.services.account.state.getState().failure.message, /Update the app/);
  assert.deepEqual(Object.fromEntries(phone.disk), later);
});
