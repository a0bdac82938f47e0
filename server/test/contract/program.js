import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { answered, clientOf, join, joinAsCoordinator, refusedAt, signUpDetails, WORKER } from '../support/client.js';
import { anArticle } from '../support/rows.js';

export function programContract(backend) {
  let desk;
  before(async () => {
    desk = (await joinAsCoordinator(backend)).api;
  });

  const pending = async (params) => answered(200, desk.get('/requests', { params }));
  const decide = ({ id }, status, reason) => desk.post(`/requests/${id}/decision`, { status, reason });

  async function joinAsWorker() {
    const name = randomUUID();
    const { api } = await join(backend, { ...WORKER, name });
    const standing = async () => {
      const { workerStatus, rejectReason } = await answered(200, api.get('/profile'));
      return [workerStatus, rejectReason];
    };
    return { api, name, standing, request: async () => (await pending()).items.find((item) => item.name === name) };
  }

  test('a worker needs an employee number of 6 to 10 digits, and a unit', async () => {
    const signUp = (changes) => clientOf(backend).post('/auth/signup', signUpDetails({ ...WORKER, ...changes }));
    for (const employeeNo of [undefined, '12345', '12345678901', '12345a', 123456])
      await refusedAt('employeeNo', signUp({ employeeNo }));
    await refusedAt('unit', signUp({ unit: ' ' }));
    await refusedAt('unit', (await join(backend)).api.put('/profile', { ...WORKER, unit: undefined }));
  });

  test('a request carries five fields, and is decided once', async () => {
    const worker = await joinAsWorker();
    const request = await worker.request();
    assert.deepEqual(request, {
      id: request.id,
      name: worker.name,
      employeeNo: '012345',
      unit: 'Depot',
      status: 'pending',
    });
    await answered(403, worker.api.post(`/requests/${request.id}/decision`, { status: 'approved' }));
    await answered(200, decide(request, 'approved'));
    await answered(409, decide(request, 'rejected'));
    await worker.api.put('/profile', { ...WORKER, heightCm: 170 });
    assert.deepEqual(await worker.standing(), ['approved', null]);
  });

  test('a rejected worker sees the reason, and each resubmission is a new request', async () => {
    const worker = await joinAsWorker();
    await decide(await worker.request(), 'rejected', ' No such number ');
    await worker.api.put('/profile', { heightCm: 170 });
    assert.deepEqual(await worker.standing(), ['rejected', 'No such number']);

    await worker.api.put('/profile', { resubmit: true });
    const second = await worker.request();
    await worker.api.put('/profile', { employeeNo: '654 321' });
    await answered(409, decide(second, 'approved'));
    assert.equal((await worker.request()).employeeNo, '654321');
    assert.deepEqual(await worker.standing(), ['pending', null]);
  });

  test('turning General ends the request and the coordinator’s rights', async () => {
    const { api } = await joinAsCoordinator(backend);
    const { workerStatus, employeeNo, isCoordinator } = await answered(
      200,
      api.put('/profile', { accountType: 'general' }),
    );
    assert.deepEqual([workerStatus, employeeNo, isCoordinator], ['none', null, false]);
    await answered(403, api.get('/requests'));
  });

  test('pages of requests skip nobody after a decision, and leave out unconfirmed accounts', async () => {
    await clientOf(backend).post('/auth/signup', signUpDetails({ ...WORKER, name: 'Unconfirmed' }));
    await Promise.all([joinAsWorker(), joinAsWorker(), joinAsWorker()]);
    const { items } = await pending();
    const first = await pending({ limit: 2 });
    await decide(first.items[0], 'approved');
    assert.deepEqual([...first.items, ...(await pending({ cursor: first.cursor })).items], items);
    assert.equal(first.hasMore, true);
    assert.ok(items.every(({ name }) => name !== 'Unconfirmed'));
  });

  test('readers get an article only while it is published, and its text stays text', async () => {
    const reader = (await join(backend)).api;
    const body = "<script>alert(1)</script>\n\n'); DROP TABLE articles; --";
    const { id } = await answered(201, desk.post('/articles', anArticle({ body })));
    const lists = async (api, params) =>
      (await answered(200, api.get('/articles', { params }))).items.some((item) => item.id === id);

    assert.deepEqual(
      [await lists(reader), await lists(desk), await lists(desk, { drafts: true })],
      [false, false, true],
    );
    await answered(403, reader.get('/articles', { params: { drafts: true } }));
    await answered(404, reader.get(`/articles/${id}`));
    await answered(403, reader.put(`/articles/${id}`, { published: true }));

    await answered(200, desk.put(`/articles/${id}`, { published: true }));
    await answered(200, desk.put(`/articles/${id}`, { title: 'Renamed' }));
    assert.equal((await answered(200, reader.get(`/articles/${id}`))).body, body);
    assert.equal(await lists(reader), true);
    await answered(200, desk.put(`/articles/${id}`, { published: false }));
    assert.equal(await lists(reader), false);
  });

  test('a cover is an https address, or nothing', async () => {
    const post = (coverUrl) => desk.post('/articles', anArticle({ coverUrl }));
    for (const coverUrl of ['http://example.com/a.png', 'javascript:alert(1)', 'https://'])
      await refusedAt('coverUrl', post(coverUrl));
    assert.equal((await answered(201, post(' '))).coverUrl, null);
    assert.equal((await answered(201, post(' Https://example.com/A.png '))).coverUrl, 'https://example.com/A.png');
  });
}
