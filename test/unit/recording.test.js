import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { isTooShort, stretchesOf, toActivity } from '@wendwell/core';
import { near } from '../../core/test/measuring.js';
import { NOW } from '../../core/test/support.js';
import { trace } from '../../core/test/traces.js';
import { aMetric } from '../../server/test/support/rows.js';
import { settle, signedInPhone } from './support.js';

const assertNear = (actual, expected) => Object.keys(expected).forEach((field) => near(actual[field], expected[field]));

/** A session that starts at NOW, on a phone whose clock only follows the fixes. */
async function started(type, { weightKg = 70 } = {}) {
  const context = await signedInPhone({ time: () => +NOW });
  const { phone } = context;
  phone.world.setState({ permission: 'always' });
  if (weightKg) await context.records.create('metrics', aMetric({ weightKg }));
  await context.recording.start(type);

  const at = (second) => phone.world.setState({ clockAheadMs: second * 1000 });
  function feed(fixes) {
    at((fixes.at(-1).t - NOW) / 1000);
    return phone.services.takeFixes(fixes);
  }
  async function finish() {
    await phone.user().recording.stop();
    await phone.user().recording.save();
    await settle();
    assert.equal(phone.records().activities.length, 1);
    return phone.records().activities[0];
  }
  return { ...context, at, feed, finish, isUpdating: () => phone.world.getState().updating };
}

test('a bus ride during a pause is neither counted nor drawn', async () => {
  const { records, recording, feed, finish, isUpdating } = await started('walk');
  const fixes = trace([
    [240, 1.25],
    [600, 1.5],
    [160, 1.25],
  ]);
  await feed(fixes.slice(0, 241));
  await recording.pause();
  assert.equal(isUpdating(), false);
  await feed(fixes.slice(241, 841));
  await recording.resume();
  await feed(fixes.slice(700));

  const walk = await finish();
  assertNear(walk, { distanceM: 500, movingSec: 400, elapsedSec: 400, kcal: 27 });
  assert.equal(stretchesOf(await records.readRoute(walk.id)).length, 2);
});

test('standing adds elapsed time only', async () => {
  const { feed, finish } = await started('walk');
  for (const fix of trace([
    [600, 1.4],
    [300, 0],
  ]))
    await feed([fix]);
  assertNear(await finish(), { distanceM: 840, movingSec: 600, elapsedSec: 900, kcal: 41 });
});

test('times come from the fixes, not from their arrival', async () => {
  const { feed, finish } = await started('run');
  await feed(trace([[600, 3]], { everySec: 2 }));
  assertNear(await finish(), { distanceM: 1800, movingSec: 600, kcal: 114 });
});

test('with no weight, the calories stay blank', async () => {
  const { feed, finish } = await started('walk', { weightKg: null });
  await feed(trace([[100, 1.4]]));
  assert.equal((await finish()).kcal, null);
});

test('the 60 s limit leaves out pauses', async () => {
  const { phone, recording, feed, at } = await started('run');
  await feed(trace([[59, 3]]));
  await recording.pause();
  at(500);
  const figures = () => toActivity(phone.recording().session, 70, phone.device.clock.now());
  assert.equal(isTooShort(figures()), true);
  await recording.resume();
  at(501);
  assert.equal(isTooShort(figures()), false);
});

test('fixes with a wild time neither end nor stall a session', async () => {
  const { phone, feed, finish } = await started('walk');
  const fixes = trace([[200, 1.4]]);
  await feed(fixes.slice(0, 100));
  for (const hours of [2, 9000])
    await phone.services.takeFixes(fixes.slice(90, 100).map((fix) => ({ ...fix, t: fix.t + hours * 3_600_000 })));
  await feed(fixes.slice(100));
  assertNear(await finish(), { distanceM: 280 });
});

test('a run that was killed is offered back whole', async () => {
  const { phone, feed, finish, at, isUpdating } = await started('run');
  await feed(trace([[720, 2000 / 720]]));
  at(4000);
  await phone.reopen();
  const { status, wasCutOff } = phone.recording().session;
  assert.deepEqual([status, wasCutOff, isUpdating()], ['paused', true, false]);
  assertNear(await finish(), { distanceM: 2000, elapsedSec: 720, kcal: 137 });
});

test('after a crash, who is looking decides whether a session goes on, not which event comes first', async () => {
  const fixes = trace([[1500, 1.4]]);
  for (const [inFront, status] of [
    [true, 'paused'],
    [false, 'recording'],
  ]) {
    for (const fixComesFirst of [true, false]) {
      const { phone, feed, at } = await started('walk');
      await feed(fixes.slice(0, 600));
      at(1500);
      phone.boot().world.setState({ inFront });
      await (fixComesFirst ? feed(fixes.slice(-1)) : phone.services.wake());
      assert.equal(phone.recording().session.status, status);
    }
  }
});

test('fixes from before a flat battery count, but don’t hide it', async () => {
  const { phone, feed, finish, at } = await started('walk');
  const fixes = trace([[600, 1.4]]);
  await feed(fixes.slice(0, 550));
  at(11_400);
  phone.boot().world.setState({ inFront: false });
  await phone.services.takeFixes(fixes.slice(550));
  assertNear(await finish(), { distanceM: 840, elapsedSec: 600 });
});

test('with no screen, a recording that is rebuilt for every batch comes out the same', async () => {
  const fixes = trace([[900, 1.4]]);
  const [steady, rebuilt] = [await started('walk'), await started('walk')];
  await steady.feed(fixes);
  for (let index = 0; index < fixes.length; index += 30) {
    rebuilt.phone.boot();
    await rebuilt.feed(fixes.slice(index, index + 30));
  }
  assert.deepEqual(rebuilt.phone.user().recording.route(), steady.recording.route());
});

test('a crash at any step of storing a fix loses at most that fix', async () => {
  const { phone, feed } = await started('walk');
  // Long enough to crash while a full chunk is being written.
  for (const [second, fix] of trace([[460, 1.4]]).entries()) {
    for (let steps = 0; steps < 4; steps += 1) {
      phone.dieAfter(steps);
      feed([fix]);
      await settle();
      const { recording } = await phone.boot().services.account.start();
      assert.ok((recording.route().at(-1)?.distanceM ?? 0) >= (second - 10) * 1.4);
    }
  }
  assert.equal([...phone.disk.keys()].filter((key) => key.includes('recording#')).length, 1);
});

test('a crash at any step of Save leaves exactly one session', async () => {
  for (let steps = 0; steps < 50; steps += 1) {
    const { phone, recording, feed, finish, onServer } = await started('walk');
    await feed(trace([[900, 1.4]]));
    await recording.stop();
    const route = recording.route();
    phone.dieAfter(steps);
    recording.save();
    await settle();
    await phone.reopen();
    const { id } = await finish();
    assert.equal((await onServer('activities')).length, 1);
    assert.deepEqual(await phone.user().records.readRoute(id), route);
    assert.deepEqual(
      [...phone.disk.keys()].filter((key) => /recording|outbox/.test(key)),
      [],
    );
  }
});

test('with storage full, the user is told, and can still finish and upload', async () => {
  const { phone, recording, feed, finish, onServer } = await started('walk');
  phone.world.setState({ storageFull: true, online: false });
  await feed(trace([[600, 1.4]]));
  assert.equal(phone.recording().storageFull, true);
  await recording.stop();
  await assert.rejects(recording.save(), /storage is full/);
  phone.world.setState({ online: true });
  await finish();
  assertNear((await onServer('activities'))[0], { distanceM: 840 });
});

test('a session stops six hours after Start, with the app closed', async () => {
  const { phone, feed, finish, isUpdating } = await started('cycle');
  phone.boot();
  await feed(trace([[22_000, 6]], { everySec: 2 }));
  assert.deepEqual([phone.recording().session.status, isUpdating()], ['stopped', false]);
  assert.ok(phone.recording().outline.length <= 300);
  await phone.user().recording.resume();
  const ride = await finish();
  assert.equal(ride.elapsedSec, 21_600);
  assertNear(ride, { distanceM: 129_600 });
});

test('the six hours include pauses', async () => {
  const { phone, recording, feed, at } = await started('walk');
  await feed(trace([[100, 1.4]]));
  await recording.pause();
  at(21_600);
  mock.timers.tick(5000);
  await settle();
  assert.equal(phone.recording().session.status, 'stopped');
});

test('updates start again when a withdrawn permission comes back', async () => {
  const { phone, recording, isUpdating } = await started('walk');
  phone.world.setState({ permission: 'denied', updating: false });
  await recording.watch();
  phone.world.setState({ permission: 'foreground' });
  await recording.watch();
  assert.equal(isUpdating(), true);
});

test('signing out stops location, and keeps the recording for that user', async () => {
  const { phone, login, feed, finish, isUpdating } = await started('walk');
  await feed(trace([[200, 1.4]]));
  await phone.services.account.signOut();
  assert.equal(isUpdating(), false);
  await phone.signIn(login);
  assertNear(await finish(), { distanceM: 280 });
});
