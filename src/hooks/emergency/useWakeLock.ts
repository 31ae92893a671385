import { useEffect, useId } from 'react';

import { useServices } from '../useServices';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock, logger } = useServices();
  const tag = useId();

  useEffect(() => {
    const logFailure = (error: unknown): void => logger.logError('wakeLock', error);
    wakeLock.acquireLock(tag).catch(logFailure);
    return () => void wakeLock.releaseLock(tag).catch(logFailure);
  }, [wakeLock, logger, tag]);
}
