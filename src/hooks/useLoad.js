import { useEffect, useState } from 'react';

/** Calls `load(key)` when a page opens, and again on `reload`. The last value stays meanwhile. */
export function useLoad(load, key) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({ attempt: -1 });

  useEffect(() => {
    let current = true;
    load(key).then(
      (value) => current && setResult({ attempt, value }),
      (error) => current && setResult(({ value }) => ({ attempt, value, error })),
    );
    return () => {
      current = false;
    };
  }, [load, key, attempt]);

  const loading = result.attempt !== attempt;
  return { value: result.value, error: loading ? null : result.error, reload: () => setAttempt(attempt + 1) };
}
