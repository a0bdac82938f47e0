import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBackend } from './support/backend.js';
import { answered, clientOf, join, joinAsCoordinator, refusedAt, signUpDetails } from './support/client.js';
import { aMetric, anActivity, anArticle, aRoute } from './support/rows.js';

const backend = await startBackend();
after(backend.stop);
const guest = clientOf(backend);

const statusesOf = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status).sort();

async function signUp() {
  const details = signUpDetails();
  await answered(201, guest.post('/auth/signup', details));
  const { email } = details;
  return { email, verify: (code = backend.lastCode(email)) => guest.post('/auth/verify', { email, code }) };
}

test('a route holds 25,000 points and 4 MiB, and any other body 256 KiB', async () => {
  const { api } = await join(backend);
  await answered(201, api.post('/activities', anActivity({ route: aRoute(25_000) })));
  assert.match(
    (await answered(422, api.post('/activities', anActivity({ route: aRoute(25_001) })))).fields.route,
    /25000/,
  );
  assert.match(
    (await answered(413, api.post('/activities', anActivity({ route: aRoute(45_000) })))).message,
    /4096 KiB/,
  );
  assert.match((await answered(413, api.post('/metrics', aMetric({ note: 'x'.repeat(262_144) })))).message, /256 KiB/);
});

test('names, passwords, articles and pages have their limits', async () => {
  const { api } = await joinAsCoordinator(backend);
  const limits = [
    ['name', 100, 200, (text) => api.put('/profile', { name: text })],
    ['password', 256, 201, (text) => guest.post('/auth/signup', signUpDetails({ password: text.replace('語', '1') }))],
    ['body', 50_000, 201, (body) => api.post('/articles', anArticle({ body }))],
    ['limit', 500, 200, ({ length }) => api.get('/metrics', { params: { limit: length } })],
  ];
  for (const [field, most, status, call] of limits) {
    await answered(status, call('語'.repeat(most)));
    await refusedAt(field, call('語'.repeat(most + 1)));
  }
});

test('a code allows five tries', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 422],
  ]) {
    const { verify } = await signUp();
    await statusesOf(wrongTries, () => verify('00000000'));
    await answered(status, verify());
  }
});

test('a code lasts 15 minutes', async () => {
  for (const [minutes, status] of [
    [14, 200],
    [15, 422],
  ]) {
    const { verify } = await signUp();
    await backend.sql(`UPDATE codes SET expires_at = expires_at - $1 * interval '1 minute'`, [minutes]);
    await answered(status, verify());
  }
});

test('an address gets five mails an hour', async () => {
  const { email } = await signUp();
  assert.deepEqual(await statusesOf(5, () => guest.post('/auth/resend', { email })), [200, 200, 200, 200, 429]);
  assert.ok((await guest.post('/auth/forgot', { email })).headers['retry-after'] > 3500);
});

test('ten failed sign-ins block an account, even all at once, until a reset', async () => {
  const { email, password } = await join(backend);
  const guesses = await statusesOf(12, () => guest.post('/auth/signin', { email, password: 'a guess 123' }));
  assert.deepEqual(guesses, [...Array(10).fill(401), 429, 429]);
  await answered(429, guest.post('/auth/signin', { email, password }));
  await guest.post('/auth/forgot', { email });
  await guest.post('/auth/reset', { email, password, code: backend.lastCode(email) });
  await answered(200, guest.post('/auth/signin', { email, password }));
});

test('one network address can sign up 5,000 people an hour', async () => {
  await signUp();
  await backend.sql(`UPDATE attempts SET points = 4999 WHERE key LIKE 'sign-up:%'`);
  await signUp();
  await answered(429, guest.post('/auth/signup', signUpDetails()));
  await backend.sql('DELETE FROM attempts');
});

test('a session ends after 90 days unused, and use renews it', async () => {
  const { api } = await join(backend);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    await backend.sql(`UPDATE sessions SET used_at = used_at - $1 * interval '1 day'`, [days]);
    await answered(status, api.get('/profile'));
  }
});
