export const WORST_ACCURACY_M = 30;

const GOOD_ACCURACY_M = 15;
const STALE_AFTER_MS = 15_000;

/** `searching`, `weak` (too poor to count), `fair` or `good`, from the newest fix. */
export function signalOf(fix, now) {
  if (!fix || now - fix.t > STALE_AFTER_MS || fix.acc < 0) return 'searching';
  if (fix.acc > WORST_ACCURACY_M) return 'weak';
  return fix.acc > GOOD_ACCURACY_M ? 'fair' : 'good';
}
