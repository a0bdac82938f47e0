import { metresBetween } from './geo.js';
import { WORST_ACCURACY_M } from './signal.js';

// The gate decides which fixes to believe. One that doesn't follow from the last waits for others to back it.

const FASTEST_MPS = { walk: 12, run: 12, cycle: 25 };
// Just under a second, since a receiver that sends a fix a second is never quite on time.
const SHORTEST_INTERVAL_MS = 900;
const LATE_MS = 5000;
const USUAL_WAIT_MS = 10_000;
const LONGEST_DOUBT_MS = 2 * 60_000;
const LONGEST_LOSS_MS = 20 * 60_000;
const BEYOND_ANY_SESSION_MS = 6 * 3_600_000;
const WITNESSES = { jump: 5, sparseStart: 3, other: 2 };

const NOTHING = { fixes: [], jumped: false };

/** Fixes from `notBefore` or earlier belong to a stretch that has ended. */
export const createGate = (notBefore = null) => ({ notBefore, last: null, intervalMs: 0, doubted: [] });

const isPossible = ({ lat, lng, t, acc }) =>
  [lat, lng, t].every(Number.isFinite) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  !(acc < 0 || acc > WORST_ACCURACY_M);

/** The fixes that could be true, in time order. Unknown accuracy becomes null, and unknown speed 0. */
export const usableFixes = (fixes, type) =>
  fixes
    .filter(isPossible)
    .map(({ lat, lng, t, acc, speed }) => ({
      lat,
      lng,
      t,
      acc: Number.isFinite(acc) ? acc : null,
      speed: speed > 0 && speed <= FASTEST_MPS[type] ? speed : 0,
    }))
    .sort((a, b) => a.t - b.t);

function follows(from, to, type, longestMs = LONGEST_LOSS_MS) {
  const ms = to.t - from.t;
  return ms > 0 && ms <= longestMs && metresBetween(from, to) <= (FASTEST_MPS[type] * ms) / 1000;
}

function isUntimely({ notBefore, last, doubted }, { t }) {
  if (notBefore !== null && t <= notBefore) return true;
  if (last && (t < last.t + SHORTEST_INTERVAL_MS || t > last.t + BEYOND_ANY_SESSION_MS)) return true;
  // A fix from well before a doubted one is let through, since the doubted time may be the wrong one.
  return doubted.some((rival) => t > rival.t - LATE_MS && t < rival.t + SHORTEST_INTERVAL_MS);
}

function carriesOn({ last, intervalMs, doubted }, fix, type) {
  if (!last || !follows(last, fix, type)) return false;
  // An overdue fix may have a wrong time. Believing it would make every true fix after it look old.
  if (fix.t - last.t > Math.max(USUAL_WAIT_MS, 2 * intervalMs)) return false;
  // Given time, any jump looks slow enough. A fix beside the doubted ones shares their doubt.
  const rival = doubted.at(-1);
  return !rival || rival.t > fix.t || 3 * metresBetween(rival, fix) > metresBetween(last, fix);
}

const isJump = ({ last, doubted }, type) => last !== null && !follows(last, doubted[0], type);

function witnessesNeeded({ last, doubted }, jumped) {
  if (jumped) return WITNESSES.jump;
  return !last && doubted.at(-1).t - doubted[0].t > USUAL_WAIT_MS ? WITNESSES.sparseStart : WITNESSES.other;
}

function believe(gate, fixes, jumped) {
  gate.intervalMs = fixes.at(-1).t - (fixes.at(-2) ?? gate.last).t;
  gate.last = fixes.at(-1);
  gate.doubted = [];
  return { fixes, jumped };
}

/** The fixes that can now be believed, and whether the way to the first of them is a jump. */
export function admit(gate, fix, type) {
  if (isUntimely(gate, fix)) return NOTHING;
  if (carriesOn(gate, fix, type)) return believe(gate, [fix], false);

  const rival = gate.doubted.at(-1);
  const agrees = rival && follows(rival, fix, type, LONGEST_DOUBT_MS);
  gate.doubted = agrees ? [...gate.doubted, fix] : [fix];
  const jumped = isJump(gate, type);
  return gate.doubted.length < witnessesNeeded(gate, jumped) ? NOTHING : believe(gate, gate.doubted, jumped);
}

/** At the end of a stretch: the waiting fix, if its only fault was to come after a silence. */
export const overdueFixes = (gate, type) =>
  gate.last && gate.doubted.length > 0 && !isJump(gate, type) ? gate.doubted : [];
