import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startBackend } from './support/backend.js';
import { answered, clientOf, PASSWORD } from './support/client.js';

test('a database that release 1 wrote migrates and opens whole', async (context) => {
  const backend = await startBackend(
    {},
    await readFile(new URL('../../test/stored/database-1.sql', import.meta.url), 'utf8'),
  );
  context.after(backend.stop);
  const { token } = await answered(
    200,
    clientOf(backend).post('/auth/signin', { email: 'sample@example.com', password: PASSWORD }),
  );
  const get = (url) => answered(200, clientOf(backend, token).get(url));
  const first = async (url) => get(`${url}/${(await get(url)).items[0].id}`);

  const { conditions, employeeNo, workerStatus } = await get('/profile');
  assert.deepEqual([conditions, employeeNo, workerStatus], [['hypertension'], '012345', 'approved']);
  assert.equal((await get('/goal')).targetWeightKg, 65);
  assert.equal((await first('/metrics')).systolic, 138);
  assert.equal((await get('/metrics')).deletedIds.length, 1);
  assert.equal((await first('/activities')).route.length, 3);
  assert.deepEqual((await first('/moods')).answers, [1, 0, 2, 1, 0, 1, 0]);
  assert.equal((await first('/articles')).body, 'One flight is a start.');
});
