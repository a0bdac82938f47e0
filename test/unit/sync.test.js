import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { join } from '../../server/test/support/client.js';
import { aMetric, anActivity, aRoute } from '../../server/test/support/rows.js';
import { createTestPhone } from '../support/testPhone.js';
import { settle, signedInPhone } from './support.js';

const failing = (prefix, fault) => (call) => call.startsWith(prefix) && fault;
const badges = (rows) => rows.map(({ unsent, failure }) => failure ?? (unsent ? 'pending' : 'synced'));

test('two offline walks on one day are two rows after reconnecting', async () => {
  const { phone, records, onServer } = await signedInPhone();
  const stopAttending = phone.services.attend();
  phone.world.setState({ online: false });
  await records.create('activities', anActivity());
  await records.create('activities', anActivity());
  await settle();
  assert.deepEqual(badges(phone.records().activities), ['pending', 'pending']);
  phone.world.setState({ online: true });
  await settle();
  assert.deepEqual(badges(phone.records().activities), ['synced', 'synced']);
  assert.equal((await onServer('activities')).length, 2);
  stopAttending();
});

test('opening the app refreshes once, also when the network first reports late', async () => {
  let report;
  const subscribe = (listener) => {
    report = listener;
    return () => {};
  };
  const { server, phone } = await signedInPhone({ network: { subscribe } });
  server.calls.length = 0;
  phone.boot().services.attend();
  await settle();
  report(true);
  await settle();
  assert.equal(server.calls.filter((call) => call === 'GET /profile').length, 1);
});

test('a list without an unsent walk leaves it pending', async () => {
  const { server, phone, records } = await signedInPhone();
  server.fault = failing('POST', { status: 503 });
  await records.create('activities', anActivity());
  await records.refresh();
  assert.deepEqual(badges(phone.records().activities), ['pending']);
  server.fault = null;
  await phone.reopen();
  assert.deepEqual(badges(phone.records().activities), ['synced']);
});

test('after a 401, the next user neither sees nor sends the last one’s walk', async () => {
  const { server, login, phone, records } = await signedInPhone();
  await records.create('metrics', aMetric({ weightKg: 77.7 }));
  await settle();
  server.endSessions();
  await records.create('activities', anActivity());
  await settle();
  assert.equal(phone.user(), null);
  assert.doesNotMatch([...phone.disk.values()].join(), /77\.7\b|example\.com/);

  const other = await join(server);
  await phone.signIn(other);
  assert.deepEqual(phone.records().activities, []);
  await phone.services.account.signOut();
  await phone.signIn(login);
  assert.deepEqual(
    phone.records().activities.map(({ userId }) => userId),
    [login.userId],
  );
});

test('a late 401 does not end the next sign-in', async () => {
  const { server, login, phone, records } = await signedInPhone();
  server.fault = { status: 401, delayMs: 1000 };
  records.readRoute(anActivity().id).catch(() => {});
  await settle();
  server.fault = null;
  await phone.services.account.signOut();
  const user = await phone.signIn(login);
  mock.timers.tick(1000);
  await settle();
  assert.equal(phone.user(), user);
});

for (const fault of [
  { status: 408 },
  { status: 429 },
  { status: 500 },
  { drop: 'reply' },
  { status: 200, body: '<html>' },
  { status: 401, body: '<html>' },
]) {
  test(`${JSON.stringify(fault)} keeps an entry queued, and retries come ever more slowly`, async () => {
    const { server, phone, records, onServer } = await signedInPhone();
    server.fault = fault;
    await records.create('metrics', aMetric());
    for (let second = 0; second < 20; second += 1) await settle().then(() => mock.timers.tick(1000));
    assert.equal(server.calls.filter((call) => call === 'POST /metrics').length, 4);
    assert.deepEqual(badges(phone.records().metrics), ['pending']);

    server.fault = null;
    mock.timers.tick(16_000);
    await settle();
    assert.deepEqual(phone.records().metrics, await onServer('metrics'));
  });
}

test('a refused entry holds up only its own row, and can be fixed, retried or discarded', async () => {
  const { server, phone, records, onServer } = await signedInPhone();
  server.fault = failing('POST', { status: 422, body: { message: 'No.' } });
  for (const weightKg of [71, 72, 73]) await records.create('metrics', aMetric({ weightKg }));
  await settle();
  server.fault = null;
  await records.create('metrics', aMetric({ weightKg: 74 }));
  await phone.reopen();
  assert.deepEqual(badges(phone.records().metrics), ['synced', 'No.', 'No.', 'No.']);

  const [, toFix, toRetry, toDiscard] = phone.records().metrics;
  await phone.user().records.edit('metrics', toFix, { weightKg: 61 });
  await phone.user().records.retry('metrics', toRetry.id);
  await phone.user().records.discard('metrics', toDiscard.id);
  await settle();
  assert.deepEqual(
    (await onServer('metrics')).map(({ weightKg }) => weightKg),
    [74, 61, 72],
  );
  assert.equal(phone.records().unsentCount, 0);
});

test('a route that won’t upload holds up no reading behind it', async () => {
  const { server, records, onServer } = await signedInPhone();
  server.fault = failing('POST /activities', { drop: 'request' });
  await records.create('activities', anActivity());
  await records.create('metrics', aMetric());
  await settle();
  assert.equal((await onServer('metrics')).length, 1);
});

test('a delete that failed or was refused does not happen later', async () => {
  const { server, phone, records, onServer } = await signedInPhone();
  const entry = aMetric();
  await records.create('metrics', entry).then(settle);
  // As on iOS, where the value is kept although the write fails.
  const set = phone.device.storage.set;
  mock.method(phone.device.storage, 'set', (...args) => set(...args).then(() => Promise.reject(new Error('Full'))), {
    times: 1,
  });
  await assert.rejects(records.remove('metrics', entry.id));
  await phone.reopen();

  server.fault = failing('DELETE', { status: 403 });
  await phone.user().records.remove('metrics', entry.id).then(settle);
  server.fault = null;
  await phone.user().records.edit('metrics', entry, { weightKg: 71 }).then(settle);
  assert.equal((await onServer('metrics'))[0].weightKg, 71);
});

test('a damaged cache is fetched again', async () => {
  const { login, phone, records } = await signedInPhone();
  for (let count = 0; count < 201; count += 1) await login.api.post('/metrics', aMetric());
  await records.refresh();
  assert.ok(phone.disk.delete(`user/${login.userId}/cache/metrics#1`));
  await phone.reopen();
  assert.equal(phone.records().metrics.length, 201);
});

test('an unsent row can be edited, and a deleted one is never uploaded', async () => {
  const { server, phone, records, onServer } = await signedInPhone();
  const [kept, dropped] = [aMetric(), anActivity()];
  phone.world.setState({ online: false });
  await records.create('metrics', kept);
  await records.edit('metrics', kept, { weightKg: null, restingHr: 60 });
  await records.create('activities', dropped);
  await records.remove('activities', dropped.id);
  await settle();
  phone.world.setState({ online: true });
  await records.refresh();
  assert.deepEqual(
    (await onServer('metrics')).map(({ weightKg, restingHr }) => [weightKg, restingHr]),
    [[null, 60]],
  );
  assert.ok(!server.calls.includes('POST /activities'));
});

test('a six-hour ride saves, uploads, opens offline, and leaves no trace once deleted', async () => {
  const { server, login, phone, records } = await signedInPhone();
  const ride = anActivity({ type: 'cycle', route: aRoute(10_801) });
  await records.create('activities', ride);
  assert.deepEqual(await records.readRoute(ride.id), ride.route);
  await settle();

  const second = createTestPhone(server);
  await (await second.signIn(login)).records.readRoute(ride.id);
  second.world.setState({ online: false });
  await second.reopen();
  assert.deepEqual(await second.user().records.readRoute(ride.id), ride.route);

  await records.remove('activities', ride.id);
  await settle();
  assert.doesNotMatch([...phone.disk].join(), new RegExp(`${ride.id}|"lat"`));
});

test('years of rows are fetched in pages before any advice, and open whole offline', async () => {
  const { server, login } = await signedInPhone();
  for (let count = 0; count < 1100; count += 1) await login.api.post('/metrics', aMetric());
  const phone = createTestPhone(server);
  let pages = 0;
  server.fault = (call) => call === 'GET /metrics' && (pages += 1) > 1 && { drop: 'request' };
  const { records } = await phone.signIn(login);
  assert.deepEqual([phone.records().metrics.length, phone.records().profile], [500, null]);

  server.fault = null;
  await records.remove('metrics', phone.records().metrics[250].id);
  await records.refresh();
  const { metrics } = phone.records();
  phone.world.setState({ online: false });
  await phone.reopen();
  assert.equal(metrics.length, 1099);
  assert.deepEqual(phone.records().metrics, metrics);
});

test('storage that can’t be read is never taken for empty', async () => {
  const { phone, records } = await signedInPhone();
  phone.world.setState({ online: false });
  await records.create('metrics', aMetric());
  const get = mock.method(phone.disk, 'get', () => Promise.reject(new Error('I/O error')));
  await phone.reopen();
  assert.equal(phone.services.account.state.getState().failure.message, 'I/O error');
  get.mock.restore();
  await phone.reopen();
  assert.equal(phone.records().unsentCount, 1);
});
