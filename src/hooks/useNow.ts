import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time, read again every `intervalMs` and when the app changes state. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);

  return now;
}
