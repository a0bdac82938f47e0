import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../core/test/support.js';
import { join } from '../../server/test/support/client.js';
import { aMetric, anActivity, aRoute } from '../../server/test/support/rows.js';
import { createMemoryServer } from '../memoryServer/index.js';
import { createTestPhone } from '../support/testPhone.js';
import { settle } from './support.js';

const ROUTE = aRoute(205);
// Each phone edits a field of its own, so the right final value is known whatever the order of arrival.
const OWN_FIELDS = { metrics: ['weightKg', 'restingHr'], activities: ['kcal', 'movingSec'] };
const FAULTS = [null, null, { drop: 'request' }, { drop: 'reply' }, { status: 500 }, { status: 429 }];

const step = fc.record({
  action: fc.constantFrom(
    ...['create', 'edit', 'refresh'].flatMap((often) => [often, often, often]),
    'remove',
    'restart',
    'fault',
    'fault',
    'expire',
    'switchUser',
    'fill',
  ),
  phone: fc.nat(1),
  collection: fc.constantFrom('metrics', 'activities'),
  pick: fc.noBias(fc.nat(59)),
  // How far the background work gets before the next step.
  turns: fc.noBias(fc.nat(300)),
});

async function play(steps) {
  const server = createMemoryServer();
  const logins = [await join(server), await join(server)];
  const phones = [createTestPhone(server), createTestPhone(server)];
  const expected = new Map();
  let fault = null;
  let lastValue = 30;
  server.fault = (call) => !call.includes('/auth/') && fault;

  async function become(phone, login) {
    if (await phone.services.account.start()) await phone.services.account.signOut();
    await phone.signIn(login);
  }

  const actions = {
    async create({ user, collection }) {
      const row = collection === 'metrics' ? aMetric({ restingHr: 60 }) : anActivity({ route: ROUTE });
      await user.records.create(collection, row);
      expected.set(row.id, {
        userId: user.id,
        ...Object.fromEntries(OWN_FIELDS[collection].map((field) => [field, row[field]])),
      });
    },
    async edit({ user, collection, row, field }) {
      if (!row) return;
      const changes = { [field]: (lastValue += 1) };
      await user.records.edit(collection, row, changes);
      Object.assign(expected.get(row.id) ?? {}, changes);
    },
    remove: ({ user, collection, row }) =>
      row && user.records.remove(collection, row.id).then(() => expected.delete(row.id)),
    refresh({ user }) {
      user.records.refresh();
    },
    restart: ({ phone }) => phone.boot(),
    fault: ({ pick }) => (fault = FAULTS[pick % FAULTS.length]),
    expire: () => server.endSessions(),
    switchUser: ({ phone, pick }) => become(phone, logins[pick % 2]),
    fill: ({ phone }) => phone.world.setState({ storageFull: true }),
  };

  for (const { action, phone: index, collection, pick, turns } of steps) {
    const phone = phones[index];
    phone.world.setState({ storageFull: false });
    if (!(await phone.services.account.start())) await become(phone, logins[0]);
    const rows = phone.records()[collection];
    await actions[action]({
      phone,
      user: phone.user(),
      collection,
      pick,
      row: rows[pick % rows.length],
      field: OWN_FIELDS[collection][index],
    });
    for (let turn = 0; turn < turns; turn += 1) await null;
  }

  fault = null;
  await settle();
  return { logins, phones, expected, become };
}

test('whatever happens on two phones, nothing is lost, doubled, brought back or sent as another user', () =>
  holds(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60 }), async (steps) => {
      const { logins, phones, expected, become } = await play(steps);
      const rowsOn = (phone) => [...phone.records().metrics, ...phone.records().activities];
      for (const phone of phones) phone.world.setState({ storageFull: false });

      // First as the phones stand, so that their caches and cursors are what is compared.
      for (const phone of [...phones, ...phones]) await phone.reopen().then(settle);
      if (phones[0].user() && phones[0].user().id === phones[1].user()?.id) {
        assert.deepEqual(rowsOn(phones[0]), rowsOn(phones[1]));
      }

      const found = [];
      for (const login of logins) {
        for (const phone of phones) await become(phone, login);
        found.push(...rowsOn(phones[1]));
        for (const { id } of phones[1].records().activities)
          assert.deepEqual(await phones[1].user().records.readRoute(id), ROUTE);
      }
      assert.deepEqual(found.map(({ id }) => id).sort(), [...expected.keys()].sort());
      for (const { unsent, ...row } of found)
        assert.deepEqual([row, unsent], [{ ...row, ...expected.get(row.id) }, undefined]);
    }),
    100,
  ));
