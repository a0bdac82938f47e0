import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, join, refusedAt } from '../support/client.js';
import { aMetric } from '../support/rows.js';

const lose = (targetWeightKg) => ({ type: 'lose', targetWeightKg, paceKgPerWeek: 0.5 });

export function profileContract(backend) {
  async function weighing70({ heightCm = 165 } = {}) {
    const { api } = await join(backend);
    await api.put('/profile', { heightCm });
    await api.post('/metrics', aMetric());
    return api;
  }

  test('a profile edit changes only the fields that it names and the user may edit', async () => {
    const { api } = await join(backend);
    const before = await answered(200, api.get('/profile'));
    await answered(
      200,
      api.put('/profile', { heightCm: 165, isCoordinator: true, workerStatus: 'approved', email: 'x@example.com' }),
    );
    assert.deepEqual(await answered(200, api.get('/profile')), {
      ...before,
      heightCm: 165,
      birthDate: '1964-03-02',
      isCoordinator: false,
    });
  });

  test('height runs from 100 to 250 cm', async () => {
    const { api } = await join(backend);
    for (const heightCm of [0, 99, 251]) await refusedAt('heightCm', api.put('/profile', { heightCm }));
    for (const heightCm of [100, 250]) await answered(200, api.put('/profile', { heightCm }));
  });

  test('a goal is missing until it is set, and again once it is removed', async () => {
    const api = await weighing70();
    await answered(404, api.get('/goal'));
    await answered(200, api.post('/goal', lose(65)));
    assert.equal((await answered(200, api.get('/goal'))).targetWeightKg, 65);
    await answered(204, api.delete('/goal'));
    await answered(404, api.get('/goal'));
  });

  test('a target must be healthy, and on the goal’s side of the weight', async () => {
    await answered(200, (await weighing70({ heightCm: 150 })).put('/goal', lose(47)));
    const api = await weighing70({ heightCm: 180 });
    for (const goal of [lose(47), lose(70), lose(null), { ...lose(69), type: 'gain' }])
      await refusedAt('targetWeightKg', api.put('/goal', goal));
    await refusedAt('paceKgPerWeek', api.put('/goal', { ...lose(65), paceKgPerWeek: 1 }));
  });

  test('pregnancy refuses a diet, and ends one for good', async () => {
    const api = await weighing70();
    await api.put('/goal', lose(65));
    await api.put('/profile', { conditions: ['pregnancy'] });
    await refusedAt('type', api.put('/goal', lose(65)));
    await api.put('/profile', { conditions: [] });
    assert.equal((await answered(200, api.get('/goal'))).type, 'maintain');
  });
}
