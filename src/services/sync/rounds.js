import { Mutex } from 'async-mutex';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Runs sync rounds one at a time, and tries a failed one again after ever longer waits. */
export function createRounds({ send, fetch, state, signal }) {
  const mutex = new Mutex();
  let upcoming = null;
  let fetchIsDue = false;
  let failures = 0;
  let retryTimer;

  async function run() {
    upcoming = null;
    clearTimeout(retryTimer);
    const fetches = fetchIsDue;
    fetchIsDue = false;
    if (signal.aborted) return;

    state.setState({ refreshing: fetches });
    let problem = null;
    await send().catch((error) => (problem = error));
    if (fetches) await fetch().catch((error) => (problem = error));
    state.setState({ refreshing: false, problem });

    failures = problem ? failures + 1 : 0;
    if (!problem || signal.aborted) return;
    // The random part keeps a whole office from returning at the same moment.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);
    retryTimer = setTimeout(refresh, wait);
  }

  /** Resolves after a round that began after this call. A failure goes to `state.problem`. */
  const flush = () => (upcoming ??= mutex.runExclusive(run));

  function refresh() {
    fetchIsDue = true;
    return flush();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { flush, refresh, idle: () => mutex.waitForUnlock() };
}
