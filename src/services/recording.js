import {
  changeStatus,
  extendOutline,
  isOutOfTime,
  recordFixes,
  startSession,
  toActivity,
  weightOnDay,
} from '@wendwell/core';
import { createStore } from 'zustand/vanilla';
import { findCutOff } from './cutOff.js';
import { allowsTracking } from './locationAccess.js';
import { longList } from './storage/longList.js';
import { unlessFull } from './storage/shelf.js';
import { takeTurns } from './turns.js';

const WATCH_MS = 5000;

// Fixes from the future would make every true one after them look old.
const WILDEST_CLOCK_MS = 15 * 60_000;

const NO_SESSION = { session: null, outline: [], lastFix: null, storageFull: false };

/** The session under way. It lives outside the screens, and is stored after every batch of fixes. */
export async function openRecording({ device, shelf, records, locationAccess, signal }) {
  const { clock, location } = device;
  const inTurn = takeTurns();
  const list = longList(shelf, 'recording');
  const state = createStore(() => NO_SESSION);

  const stored = await list.read();
  let session = stored?.head.session ?? null;
  let route = stored?.items ?? [];
  let storedPoints = route.length;
  let isJustRestored = session !== null;
  let listening = false;
  let watchTimer;

  const isRecording = () => session?.status === 'recording';

  function publish(points, changes) {
    const outline = extendOutline(state.getState().outline, points);
    state.setState({
      session: { ...session, odometer: { ...session.odometer } },
      outline,
      changedAt: +clock.now(),
      ...changes,
    });
  }

  async function commit(points, changes) {
    for (const point of points) route.push(point);
    const storageFull = await list.write({ session, storedAt: +clock.now() }, route, storedPoints).then(
      () => false,
      () => true,
    );
    if (!storageFull) storedPoints = route.length;
    publish(points, { storageFull, ...changes });
  }

  async function startListening() {
    await location.start().catch((cause) => {
      throw new Error('Location could not start. Check that it is on and allowed, then try again.', { cause });
    });
    listening = true;
  }

  function stopListening() {
    listening = false;
    clearTimeout(watchTimer);
    return location.stop();
  }

  async function halt(status, at = clock.now()) {
    if (!session || session.status === 'stopped') return;
    await commit(changeStatus(session, status, at));
    await stopListening();
  }

  /** Takes any fixes, oldest first, then brings the status and the location updates into line with the time. */
  async function advance(fixes) {
    const cutOffAt = isJustRestored && isRecording() ? findCutOff(stored.head.storedAt, fixes, device) : null;
    isJustRestored = false;
    const counted = cutOffAt ? fixes.filter(({ t }) => t <= cutOffAt) : fixes;
    if (isRecording() && counted.length > 0) await commit(recordFixes(session, counted), { lastFix: counted.at(-1) });
    if (cutOffAt) {
      session.wasCutOff = true;
      await halt('paused', cutOffAt);
    }
    if (session && isOutOfTime(session, clock.now())) await halt('stopped');
    // The phone keeps sending updates across restarts until it is told to stop.
    if (!isRecording()) await stopListening();
  }

  function watchLater() {
    clearTimeout(watchTimer);
    if (session && session.status !== 'stopped' && !signal.aborted) watchTimer = setTimeout(watch, WATCH_MS);
  }

  /** Looks for what fixes can't tell: the six hours running out, and location being taken away or given back. */
  const watch = inTurn(async () => {
    if (signal.aborted) return;
    await forgetIfSaved();
    await advance([]);
    watchLater();
    const allowed = allowsTracking(await locationAccess.check());
    if (!isRecording()) return;
    listening &&= allowed;
    // Android refuses to start from the background. The next look tries again.
    if (allowed && !listening) await startListening().catch(() => {});
    await commit([]);
  });

  async function forget() {
    await list.remove().catch(unlessFull);
    [session, route, storedPoints] = [null, [], 0];
    state.setState(NO_SESSION);
  }

  /** A crash or a full disk just after Save leaves the session behind, although it is among the activities. */
  async function forgetIfSaved() {
    if (session && records.state.getState().activities.some(({ id }) => id === session.id)) await forget();
  }

  await forgetIfSaved();
  if (session) publish(route);

  return {
    state,
    watch,
    route: () => route,

    start: inTurn(async (type) => {
      if (session) return;
      await startListening();
      session = startSession(device.newId(), type, clock.now());
      await commit([]);
      watchLater();
    }),

    takeFixes: inTurn((fixes) => {
      const latest = +clock.now() + WILDEST_CLOCK_MS;
      return advance(fixes.filter(({ t }) => t <= latest).sort((a, b) => a.t - b.t));
    }),

    pause: inTurn(() => halt('paused').then(watchLater)),
    stop: inTurn(() => halt('stopped')),

    resume: inTurn(async () => {
      if (!session || session.isFinal || isRecording()) return;
      if (isOutOfTime(session, clock.now())) return halt('stopped');
      await startListening();
      session.wasCutOff = false;
      await commit(changeStatus(session, 'recording', clock.now()), { lastFix: null });
      watchLater();
    }),

    /** Hands the stopped session to the outbox, and only then lets go of it. */
    save: inTurn(async () => {
      if (session?.status !== 'stopped') return;
      // A save that seems to fail may have reached the server, which would ignore a longer version.
      session.isFinal = true;
      await commit([]);
      const weightKg = weightOnDay(records.state.getState().metrics, session.startedAt);
      await records.create('activities', { ...toActivity(session, weightKg, clock.now()), route });
      await forget();
    }),

    discard: inTurn(() => halt('stopped').then(forget)),
  };
}
