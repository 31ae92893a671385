import { useState } from 'react';

import { useAppSelector } from '../useAppStore';

/**
 * Calls `resetState` after each new scan, so that a list below the scanner does not hide it behind
 * an old filter. It runs during rendering, and may only set the calling component's state.
 */
export function useResetOnNewScan(resetState: (childId: string) => void): void {
  const latestScan = useAppSelector(state => state.scanner.latestScan);
  const [handledScan, setHandledScan] = useState(latestScan);
  if (latestScan && latestScan !== handledScan) {
    setHandledScan(latestScan);
    resetState(latestScan.childId);
  }
}
