import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once, setMaxListeners } from 'node:events';
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { startBackend, startServer } from './support/backend.js';
import { answered, clientOf, join, signUpDetails } from './support/client.js';
import { aMetric, anActivity, aRoute } from './support/rows.js';

const backend = await startBackend();
after(backend.stop);

const idsOf = (rows) => rows.map(({ id }) => id).sort();

async function anotherServer(context) {
  const server = await startServer(backend.settings);
  context.after(() => server.stop());
  return server;
}

/** Eight senders upload routes until they fail, and `fault` strikes as the tenth is acknowledged. */
async function uploadThrough(api, fault) {
  const [rows, acknowledged] = [[], []];
  async function keepSending() {
    const row = anActivity({ route: aRoute(1000) });
    rows.push(row);
    const reply = await api.post('/activities', row).catch(() => null);
    if (!reply) return;
    assert.equal(reply.status, 201);
    if (acknowledged.push(row) === 10) await fault();
    await keepSending();
  }
  await Promise.all(Array.from({ length: 8 }, keepSending));
  return { rows, acknowledged };
}

async function assertRecovers(api, { rows, acknowledged }) {
  const stored = async () => idsOf((await answered(200, api.get('/activities'))).items);
  const survivors = await stored();
  assert.ok(acknowledged.length < rows.length, 'The fault must hit an upload');
  assert.ok(acknowledged.every(({ id }) => survivors.includes(id)));
  for (const row of rows) await api.post('/activities', row);
  assert.deepEqual(await stored(), idsOf(rows));
}

/** Locks the users table, and resolves to the way to unlock it once a request is waiting on it. */
async function holdUpARequest(start) {
  const locker = new pg.Client(backend.databaseUrl);
  await locker.connect();
  await locker.query('BEGIN; LOCK users');
  start();
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await backend.sql(waiting)).length === 0) await setTimeout(5);
  return () => locker.end();
}

test('a server killed during uploads has every acknowledged one, once', async (context) => {
  const { token } = await join(backend);
  const victim = await anotherServer(context);
  const uploads = await uploadThrough(clientOf(victim, token), victim.stop);
  await assertRecovers(clientOf(await anotherServer(context), token), uploads);
});

test('a server whose database connections are cut recovers unaided', { timeout: 60_000 }, async () => {
  const { api } = await join(backend);
  const [acknowledged, caught] = [anActivity(), anActivity()];
  await answered(201, api.post('/activities', acknowledged));

  let underWay;
  const unlock = await holdUpARequest(
    () => (underWay = Promise.all([api.post('/activities', caught), api.put('/profile', {})])),
  );
  await backend.sql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'wendwell'`,
  );
  await unlock();
  const statuses = (await underWay).map(({ status }) => status);
  assert.ok(statuses.includes(500) && !statuses.includes(401), String(statuses));
  await assertRecovers(api, { rows: [acknowledged, caught], acknowledged: [acknowledged] });
  await answered(200, api.get('/health'));
});

test('uploads that are abandoned while they queue hold up no later one', { timeout: 60_000 }, async () => {
  const { api } = await join(backend);
  const route = aRoute(10_801);
  const giveUp = new AbortController();
  setMaxListeners(0, giveUp.signal);
  const uploads = Array.from({ length: 70 }, () =>
    api.post('/activities', anActivity({ route }), { signal: giveUp.signal }),
  );
  await Promise.any(uploads);
  giveUp.abort();
  await answered(201, api.post('/activities', anActivity({ route })));
});

test('one user’s stalled uploads hold up nobody else’s', { timeout: 30_000 }, async () => {
  const [slow, other] = [await join(backend), await join(backend)];
  const headers = {
    authorization: `Bearer ${slow.token}`,
    'content-type': 'application/json',
    'content-length': 4_000_000,
  };
  const stalled = Array.from({ length: 20 }, () =>
    request(`${backend.apiUrl}/activities`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(stalled.map((upload) => new Promise((sent) => upload.write('{', sent))));
  await other.api.get('/profile');
  await answered(201, other.api.post('/activities', anActivity()));
  for (const upload of stalled) upload.destroy();
});

test('a server whose log can’t be written, as when its terminal has closed, exits and doesn’t spin', async () => {
  const readOnly = await open(import.meta.filename);
  const options = {
    env: { ...backend.settings, PORT: 0 },
    stdio: ['ignore', readOnly.fd, 'ignore'],
    timeout: 30_000,
    killSignal: 'SIGKILL',
  };
  const [, signal] = await once(spawn(process.execPath, [`${import.meta.dirname}/../main.js`], options), 'exit');
  await readOnly.close();
  assert.equal(signal, null);
});

test('SIGTERM lets the requests under way finish', { timeout: 20_000 }, async (context) => {
  const { token } = await join(backend);
  const server = await anotherServer(context);
  let underWay;
  const unlock = await holdUpARequest(() => (underWay = clientOf(server, token).post('/metrics', aMetric())));
  const stopped = server.stop('SIGTERM');
  while (
    (
      await clientOf(server)
        .get('/health')
        .catch(() => null)
    )?.status === 200
  )
    await setTimeout(5);
  await unlock();
  await answered(201, underWay);
  assert.equal(await stopped, 0);
});

for (const mode of ['down', 'hanging']) {
  // The app gives up after 15 s.
  test(`with SMTP ${mode}, sign-up says so in time, and Resend works later`, { timeout: 14_000 }, async () => {
    const guest = clientOf(backend);
    const details = signUpDetails();
    const { email } = details;
    backend.mailbox.mode = mode;
    const { mailSent, message } = await answered(201, guest.post('/auth/signup', details));
    assert.equal(mailSent, false);
    assert.match(message, /couldn’t send the e-mail/);
    if (mode === 'down')
      for (let tries = 0; tries < 6; tries += 1) await answered(503, guest.post('/auth/resend', { email }));

    backend.mailbox.mode = 'up';
    await answered(200, guest.post('/auth/resend', { email }));
    await answered(200, guest.post('/auth/verify', { email, code: backend.lastCode(email) }));
  });
}

test('a reader who follows the cursor misses none of many writes at once', async () => {
  const { api } = await join(backend);
  const rows = Array.from({ length: 200 }, () => aMetric());
  let written = false;
  const writers = [0, 1, 2, 3].map(async (writer) => {
    for (const row of rows.slice(writer * 50, writer * 50 + 50)) await api.post('/metrics', row);
  });
  Promise.all(writers).then(() => (written = true));

  const seen = [];
  for (let cursor = 0, isLast = false; !isLast;) {
    isLast = written;
    const page = await answered(200, api.get('/metrics', { params: { cursor } }));
    seen.push(...page.items);
    cursor = page.cursor;
  }
  assert.deepEqual(idsOf(seen), idsOf(rows));
});

test('two servers start together on an empty database, and share codes, sessions and limits', async (context) => {
  const tables = await backend.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  await backend.sql(`DROP TABLE ${tables.map(({ tablename }) => tablename)}`);
  const [one, two] = await Promise.all([anotherServer(context), anotherServer(context)]);
  const details = signUpDetails();
  const { email, password } = details;
  await answered(201, clientOf(one).post('/auth/signup', details));
  await answered(200, clientOf(two).post('/auth/verify', { email, code: backend.lastCode(email) }));
  const { token } = await answered(200, clientOf(one).post('/auth/signin', { email, password }));
  await answered(200, clientOf(two, token).get('/profile'));
  for (let tries = 0; tries < 10; tries += 1)
    await clientOf(one).post('/auth/signin', { email, password: 'a guess 123' });
  await answered(429, clientOf(two).post('/auth/signin', { email, password }));
});
