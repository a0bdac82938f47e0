import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMetric } from '../../server/test/support/rows.js';
import { settle, signedInPhone } from './support.js';

/** A phone with an unsent entry, whose deletion will meet `fault`. */
async function aboutToDelete(fault) {
  const context = await signedInPhone();
  context.server.fault = (call) => ({ 'POST /metrics': { status: 503 }, 'DELETE /account': fault })[call];
  await context.records.create('metrics', aMetric());
  await settle();
  return { ...context, account: context.phone.services.account };
}

test('a deletion whose reply was lost still clears the phone', async () => {
  const { phone, account } = await aboutToDelete({ drop: 'reply' });
  await assert.rejects(account.deleteAccount());
  await settle();
  assert.deepEqual([...phone.disk.keys()], ['format']);
  assert.match(account.state.getState().notice, /deleted/);
});

test('a crash at any step of a deletion leaves everything or nothing', async () => {
  const outcomes = new Set();
  for (let steps = 0; steps < 30; steps += 1) {
    const { phone, login, account } = await aboutToDelete();
    phone.dieAfter(steps);
    account.deleteAccount();
    await settle();
    await phone.reopen().then(settle);
    const isDeleted = (await login.api.get('/profile')).status === 401;
    outcomes.add(isDeleted);
    if (isDeleted) assert.deepEqual([...phone.disk.keys()], ['format']);
    else assert.equal(phone.records().unsentCount, 1);
  }
  assert.equal(outcomes.size, 2);
});

test('after a deletion that never arrived, an ended session wipes nothing', async () => {
  const { server, phone, login, account } = await aboutToDelete({ drop: 'request' });
  await assert.rejects(account.deleteAccount());
  phone.world.setState({ clockAheadMs: 120_000 });
  await phone.user().records.refresh();
  server.endSessions();
  await assert.rejects(account.deleteAccount());
  await settle();
  assert.match(account.state.getState().notice, /session has ended/);
  await phone.signIn(login);
  assert.equal(phone.records().unsentCount, 1);
});

test('a deletion that the server finishes late, or that a sign-out follows, still clears the phone', async () => {
  for (const signsOut of [false, true]) {
    const { server, phone, records, account } = await aboutToDelete({ drop: 'request' });
    await assert.rejects(account.deleteAccount());
    await settle();
    server.endSessions();
    await (signsOut ? account.signOut() : records.refresh().then(settle));
    assert.deepEqual([...phone.disk.keys()], ['format']);
  }
});

test('a sign-out that a crash or a full disk cuts short never leaves half a cache to advise from', async () => {
  for (let steps = 0; steps <= 12; steps += 1) {
    const { phone, records } = await signedInPhone();
    await records.create('metrics', aMetric()).then(settle);
    phone.world.setState({ online: false, storageFull: steps === 12 });
    phone.dieAfter(steps);
    phone.services.account.signOut();
    await settle();
    if (steps === 12) assert.equal(phone.user(), null);
    phone.world.setState({ storageFull: false });
    await phone.reopen();
    if (phone.user()) assert.equal(phone.records().metrics.length, 1);
    else assert.deepEqual([...phone.disk.keys()], ['format']);
  }
});

test('a token that outlived an uninstall is dropped', async () => {
  const { phone } = await signedInPhone();
  for (const key of phone.disk.keys()) if (key !== 'keychain') phone.disk.delete(key);
  await phone.reopen();
  assert.equal(phone.user(), null);
  assert.equal(phone.disk.has('keychain'), false);
});
