import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import { roundTo } from '../numbers.js';
import { createOdometer, endStretch, takeFixes } from './odometer.js';

// A session is plain data. Each step changes it in place and returns the points that its route gains.

const LONGEST_SESSION_MS = 6 * millisecondsInHour;
const SHORTEST_SESSION = { seconds: 60, metres: 50 };
const MET = { walk: 3.5, run: 9.8, cycle: 7.5 };

/** `changedAt` is when the status last changed; `activeMs` is the recorded time up to then. */
export const startSession = (id, type, now) => ({
  id,
  type,
  status: 'recording',
  startedAt: +now,
  changedAt: +now,
  activeMs: 0,
  odometer: createOdometer(type),
});

const deadlineOf = (session) => session.startedAt + LONGEST_SESSION_MS;
const sessionTime = (session, now) => Math.max(session.changedAt, Math.min(now, deadlineOf(session)));

function activeMs(session, now) {
  const running = session.status === 'recording' ? sessionTime(session, now) - session.changedAt : 0;
  return session.activeMs + running;
}

/** Seconds since Start, without pauses. */
export const elapsedSec = (session, now) => Math.floor(activeMs(session, now) / 1000);

export const isOutOfTime = (session, now) => Math.max(now, session.changedAt) >= deadlineOf(session);

/** Moves to `recording`, `paused` or `stopped`. After six hours only `stopped` is left. */
export function changeStatus(session, status, now) {
  session.activeMs = activeMs(session, now);
  session.changedAt = sessionTime(session, now);
  session.status = isOutOfTime(session, now) ? 'stopped' : status;
  return endStretch(session.odometer);
}

export function recordFixes(session, fixes) {
  if (session.status !== 'recording') return [];
  const isInStretch = ({ t }) => t >= session.changedAt && t <= deadlineOf(session);
  return takeFixes(session.odometer, fixes.filter(isInStretch));
}

const activityKcal = (type, weightKg, movingSec) =>
  weightKg ? roundTo((MET[type] * weightKg * movingSec) / secondsInHour) : null;

/** A session's figures at `now`, as the activity that it would be saved as, less the route. */
export function toActivity(session, weightKg, now) {
  const { distanceM, movingSec } = session.odometer;
  const elapsed = elapsedSec(session, now);
  return {
    id: session.id,
    type: session.type,
    status: 'saved',
    startedAt: new Date(session.startedAt).toISOString(),
    endedAt: new Date(session.changedAt).toISOString(),
    elapsedSec: elapsed,
    movingSec: Math.min(roundTo(movingSec), elapsed),
    distanceM: roundTo(distanceM, 1),
    avgSpeedMps: movingSec > 0 ? roundTo(distanceM / movingSec, 4) : 0,
    kcal: activityKcal(session.type, weightKg, movingSec),
  };
}

export const isTooShort = (activity) =>
  activity.elapsedSec < SHORTEST_SESSION.seconds || activity.distanceM < SHORTEST_SESSION.metres;
