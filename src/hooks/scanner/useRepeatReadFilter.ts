import { useEffect, useRef } from 'react';

import { useServices } from '../useServices';

/** Longer than a camera takes to start and focus. */
const REPEAT_TIMEOUT_MS = 3000;

/**
 * The returned function records a read of `barcode`. It is a repeat when the same barcode was the
 * previous read and has not been out of the running camera's view for `REPEAT_TIMEOUT_MS`.
 */
export function useRepeatReadFilter(
  isCameraRunning: boolean
): (barcode: string) => { isRepeat: boolean } {
  const { clock } = useServices();
  const lastReadRef = useRef({ barcode: '', timeMs: 0 });

  useEffect(() => {
    lastReadRef.current.timeMs = clock.getNow().getTime();
  }, [clock, isCameraRunning]);

  return barcode => {
    const lastRead = lastReadRef.current;
    const timeMs = clock.getNow().getTime();
    lastReadRef.current = { barcode, timeMs };
    return {
      isRepeat: barcode === lastRead.barcode && timeMs - lastRead.timeMs < REPEAT_TIMEOUT_MS,
    };
  };
}
