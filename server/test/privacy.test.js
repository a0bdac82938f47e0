import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBackend } from './support/backend.js';
import { answered, clientOf, join, joinAsCoordinator, WORKER } from './support/client.js';
import { listRoutes } from './support/routes.js';
import { anArticle, SAMPLES } from './support/rows.js';

const backend = await startBackend();
after(backend.stop);

/** Every row of every table that mentions one of `texts`. */
async function rowsMentioning(...texts) {
  const tables = await backend.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const all = tables
    .map(({ tablename }) => `SELECT '${tablename}' || t::text AS row FROM ${tablename} t`)
    .join(' UNION ALL ');
  return (await backend.sql(`SELECT row FROM (${all}) rows WHERE row ~ $1 ORDER BY row`, [texts.join('|')])).map(
    ({ row }) => row,
  );
}

/** Returns the ids of the new rows. */
async function addHealthData({ api }) {
  await answered(200, api.put('/profile', { heightCm: 171.717, conditions: ['kidney_disease'] }));
  await answered(200, api.put('/goal', { type: 'gain', targetWeightKg: 98.765, paceKgPerWeek: 0.25 }));
  const marked = { weightKg: 76.543, distanceM: 4321.987, answers: [3, 1, 2, 0, 3, 1, 2] };
  return Promise.all(
    Object.entries(SAMPLES).map(async ([name, { row }]) => (await answered(201, api.post(`/${name}`, row(marked)))).id),
  );
}

const HEALTH_VALUES = /171\.717|kidney_disease|98\.765|76\.543|4321\.987|3,1,2,0,3,1,2/;

test('no route lets nobody, another user or a coordinator read or change someone’s health data', async () => {
  const owner = await join(backend, WORKER);
  const ids = [owner.userId, ...(await addHealthData(owner))];
  const before = await rowsMentioning(owner.userId);

  const joiners = { nobody: async () => ({ api: clientOf(backend) }), user: join, coordinator: joinAsCoordinator };
  for (const [who, joinAs] of Object.entries(joiners)) {
    let { api } = await joinAs(backend);
    for (const { method, url, access } of await listRoutes()) {
      const sample = SAMPLES[url.split('/')[1]];
      for (const id of ids) {
        const theirs = { id, userId: owner.userId, user_id: owner.userId };
        const data = { type: 'maintain', heightCm: 150, ...sample?.row(), ...sample?.edit, ...theirs };
        const reply = await api.request({
          method,
          url: url.replace(/:\w+/g, id),
          params: theirs,
          data: method === 'GET' ? undefined : data,
        });

        const call = `${method} ${url} as ${who}`;
        assert.doesNotMatch(JSON.stringify(reply.data), HEALTH_VALUES, call);
        if (who === 'nobody' && !/^\/(auth\/|health$)/.test(url)) assert.equal(reply.status, 401, call);
        if (who !== 'nobody') assert.notEqual(reply.status, 401, call);
        if (who === 'user' && access === 'coordinator') assert.equal(reply.status, 403, call);
        // Some calls end the caller's own session.
        if ((await api.get('/profile')).status === 401) ({ api } = await joinAs(backend));
      }
    }
  }
  // A caller who deletes an entry by the owner's user id only marks that id as deleted among their own.
  const isOthersMark = (row) => new RegExp(`,${owner.userId},\\d+,t,+\\)$`).test(row);
  assert.deepEqual(
    (await rowsMentioning(owner.userId)).filter((row) => !isOthersMark(row)),
    before,
  );
});

test('deleting a coordinator’s account leaves no row of theirs, but their article stays', async () => {
  const leaver = await joinAsCoordinator(backend);
  const { api, email, userId } = leaver;
  await addHealthData(leaver);
  const article = await answered(201, api.post('/articles', anArticle({ published: true })));
  await api.post('/auth/forgot', { email });
  await api.post('/auth/signin', { email, password: 'a wrong one 1' });
  const [{ hash }] = await backend.sql(`SELECT encode(sha256($1), 'hex') AS hash`, [email]);
  assert.ok((await rowsMentioning(userId, email, hash)).length >= 11);

  await answered(204, api.delete('/account'));
  assert.deepEqual(await rowsMentioning(userId, email, hash), []);
  assert.deepEqual(await answered(200, (await join(backend)).api.get(`/articles/${article.id}`)), {
    ...article,
    authorId: null,
  });
});

test('calls that arrive together are each answered as their own user', async () => {
  const callers = [await join(backend), { api: clientOf(backend, 'no-such-token') }, await join(backend)];
  const turns = Array(30).fill(callers).flat();
  const replies = await Promise.all(turns.map(({ api }) => api.get('/profile')));
  assert.deepEqual(
    replies.map(({ data }) => data.id),
    turns.map(({ userId }) => userId),
  );
});

test('a deleted entry leaves only its id', async () => {
  const user = await join(backend);
  const ids = await addHealthData(user);
  for (const [index, name] of Object.keys(SAMPLES).entries()) await user.api.delete(`/${name}/${ids[index]}`);
  assert.deepEqual(
    (await rowsMentioning(...ids)).map((row) => /,t,+\)$/.test(row)),
    [true, true, true],
  );
});

test('neither the database nor the log holds a secret, and the log holds no health value', async () => {
  const user = await join(backend);
  const { api, email, password, token } = user;
  await api.post('/auth/forgot', { email });
  const secrets = [password, token, backend.lastCode(email)];
  assert.deepEqual(await rowsMentioning(...secrets), []);

  await addHealthData(user);
  // PostgreSQL quotes the value in this error's message.
  await backend.sql(`ALTER TABLE metrics ADD CONSTRAINT broken CHECK (weight_kg::text::int > 0) NOT VALID`);
  const { message } = await answered(500, api.post('/metrics', SAMPLES.metrics.row({ weightKg: 76.543 })));
  await backend.sql('ALTER TABLE metrics DROP CONSTRAINT broken');

  assert.match(backend.log(), /Request failed/);
  assert.doesNotMatch(backend.log() + message, new RegExp([HEALTH_VALUES.source, email, ...secrets].join('|')));
});
