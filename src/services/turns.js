import { Mutex } from 'async-mutex';

/** Returns `inTurn`. The functions that it wraps run one at a time, in the order that they are called. */
export function takeTurns() {
  const mutex = new Mutex();
  return (step) =>
    (...args) =>
      mutex.runExclusive(() => step(...args));
}
