import { useRef, useState } from 'react';

/** Runs what a button starts. A second tap while it is busy does nothing, and a failure is kept to show. */
export function useTask(work) {
  const running = useRef(false);
  const [{ busy, error }, setStatus] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setStatus({ busy: true, error: null });
    try {
      await work(...args);
      setStatus({ busy: false, error: null });
    } catch (failure) {
      setStatus({ busy: false, error: failure });
    }
    running.current = false;
  }

  return { run, busy, error };
}
