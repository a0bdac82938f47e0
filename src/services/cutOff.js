// How long a stored session may have been silent and still count as running. With nobody looking,
// a long tunnel must not pass for a crash: a pause would lose the rest of the walk.
const SILENCE_IN_FRONT_MS = 30_000;
const SILENCE_IN_BACKGROUND_MS = 30 * 60_000;

/** When a session stored at `storedAt` was cut off, or null if it ran on. Late `fixes`, oldest first, can extend it. */
export function findCutOff(storedAt, fixes, device) {
  const allowedMs = device.isInFront() ? SILENCE_IN_FRONT_MS : SILENCE_IN_BACKGROUND_MS;
  const heardAt = fixes.reduce((last, { t }) => (t > last && t - last <= allowedMs ? t : last), storedAt);
  return device.clock.now() - heardAt > allowedMs ? heardAt : null;
}
