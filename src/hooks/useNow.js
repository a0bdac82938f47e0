import { useEffect, useState } from 'react';
import { useDevice } from '../stores/provider.js';

/** The device's time, renewed at an interval and whenever the app comes to the front. */
export function useNow(everyMs = 60_000) {
  const device = useDevice();
  const [now, setNow] = useState(device.clock.now);
  useEffect(() => {
    const tick = () => setNow(device.clock.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = device.onForeground(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device, everyMs]);
  return now;
}
