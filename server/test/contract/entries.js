import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, join, refusedAt } from '../support/client.js';
import { aMetric, aMood, anActivity, aRoute, SAMPLES } from '../support/rows.js';

const hoursAhead = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

function collectionContract(backend, name, { row: make, edit }) {
  test(`${name}: a row reads back whole, and a repeat changes nothing`, async () => {
    const { api } = await join(backend);
    const row = make();
    const stored = await answered(201, api.post(`/${name}`, row));
    assert.deepEqual(await answered(200, api.post(`/${name}`, { ...row, ...edit })), stored);
    assert.deepEqual(await answered(200, api.get(`/${name}/${row.id}`)), { ...stored, ...row });
    assert.deepEqual((await answered(200, api.get(`/${name}`))).items, [stored]);
    assert.equal(stored.route, undefined);
  });

  test(`${name}: pages hold only what changed since the cursor`, async () => {
    const { api } = await join(backend);
    const [first, second, third] = [make(), make(), make()];
    for (const row of [first, second, third]) await api.post(`/${name}`, row);

    let cursor;
    async function nextPage() {
      const page = await answered(200, api.get(`/${name}`, { params: { cursor, limit: 2 } }));
      cursor = page.cursor;
      return [page.items.map(({ id }) => id), page.deletedIds, page.hasMore];
    }
    assert.deepEqual(await nextPage(), [[first.id, second.id], [], true]);
    assert.deepEqual(await nextPage(), [[third.id], [], false]);
    assert.deepEqual(await nextPage(), [[], [], false]);
    await answered(200, api.put(`/${name}/${first.id}`, edit));
    await answered(204, api.delete(`/${name}/${second.id}`));
    assert.deepEqual(await nextPage(), [[first.id], [second.id], false]);
  });

  test(`${name}: a deleted row stays deleted, even if the delete came first`, async () => {
    const { api } = await join(backend);
    const [sent, unsent] = [make(), make()];
    await api.post(`/${name}`, sent);
    for (const row of [sent, unsent]) {
      await answered(204, api.delete(`/${name}/${row.id}`));
      await answered(204, api.delete(`/${name}/${row.id}`));
      await answered(410, api.post(`/${name}`, row));
      await answered(410, api.put(`/${name}/${row.id}`, edit));
      await answered(404, api.get(`/${name}/${row.id}`));
    }
  });

  test(`${name}: another user’s id is an unknown one`, async () => {
    const [owner, other] = [await join(backend), await join(backend)];
    const stored = await answered(201, owner.api.post(`/${name}`, make()));
    await answered(404, other.api.get(`/${name}/${stored.id}`));
    await answered(404, other.api.put(`/${name}/${stored.id}`, edit));
    await other.api.delete(`/${name}/${stored.id}`);
    assert.deepEqual((await answered(200, owner.api.get(`/${name}`))).items, [stored]);
  });
}

export function entriesContract(backend) {
  for (const [name, sample] of Object.entries(SAMPLES)) collectionContract(backend, name, sample);

  test('readings outside their range, or with a part missing, are refused at their field', async () => {
    const { api } = await join(backend);
    const post = (changes) => api.post('/metrics', aMetric(changes));
    for (const weightKg of [-4, 0, 24.9, 300.1, '70', null]) await refusedAt('weightKg', post({ weightKg }));
    for (const weightKg of [25, 300]) await answered(201, post({ weightKg }));
    await refusedAt('diastolic', post({ systolic: 80, diastolic: 90 }));
    await refusedAt('diastolic', post({ systolic: 120 }));
    await refusedAt('bloodSugarType', post({ bloodSugarMgDl: 99 }));
    await refusedAt('recordedAt', post({ recordedAt: '1899-12-30T12:00:00Z' }));
  });

  test('a reading from a fast clock is stored as now, and one from beyond a day is refused', async () => {
    const { api } = await join(backend);
    const { recordedAt } = await answered(201, api.post('/metrics', aMetric({ recordedAt: hoursAhead(23) })));
    assert.ok(Math.abs(Date.parse(recordedAt) - Date.now()) < 60_000);
    await refusedAt('recordedAt', api.post('/metrics', aMetric({ recordedAt: hoursAhead(25) })));
  });

  test('an edit keeps the other fields, clears with null, and is checked as a whole', async () => {
    const { api } = await join(backend);
    const stored = await answered(201, api.post('/metrics', aMetric({ systolic: 120, diastolic: 80 })));
    const edited = await answered(200, api.put(`/metrics/${stored.id}`, { weightKg: null, systolic: 125 }));
    assert.deepEqual(edited, { ...stored, weightKg: null, systolic: 125, seq: edited.seq });
    await refusedAt('diastolic', api.put(`/metrics/${stored.id}`, { systolic: 75 }));
  });

  test('a mood is scored by the server, from seven whole numbers from 0 to 3', async () => {
    const { api } = await join(backend);
    const claimed = aMood({ answers: [2, 2, 2, 2, 2, 2, 2], score: 0, band: 'good', selfHarmFlag: false });
    const { score, band, selfHarmFlag } = await answered(201, api.post('/moods', claimed));
    assert.deepEqual([score, band, selfHarmFlag], [14, 'moderate', true]);
    const six = [0, 0, 0, 0, 0, 0];
    for (const answers of [six, [...six, 0, 0], '0000000', ...[4, -1, 1.5, '1', null].map((last) => [...six, last])]) {
      await refusedAt('answers', api.post('/moods', aMood({ answers })));
    }
  });

  test('a six-hour ride at full precision uploads and opens', async () => {
    const { api } = await join(backend);
    const ride = anActivity({ type: 'cycle', route: aRoute(10_801) });
    assert.ok(JSON.stringify(ride).length > 1024 * 1024);
    await answered(201, api.post('/activities', ride));
    assert.deepEqual((await answered(200, api.get(`/activities/${ride.id}`))).route, ride.route);
  });
}
