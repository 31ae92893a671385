/** Longer than a camera takes to start and focus. */
export const READ_TIMEOUT_MS = 3000;

/** Keeps a failing save from running for every frame. */
export const SAVE_RETRY_DELAY_MS = 1000;

export interface ReadFilter {
  /**
   * A barcode is `accepted` at its second read, because a misread can pass the check digit. It is
   * then a `repeat` until it has been out of the running camera's view for `READ_TIMEOUT_MS`.
   */
  classifyRead(barcode: string): 'ignored' | 'accepted' | 'repeat';
  /** Lets the accepted barcode be accepted again after `SAVE_RETRY_DELAY_MS`. */
  reportFailure(): void;
  /** Call when the camera starts, so that the time without frames does not count. */
  restartTimeout(): void;
}

export function createReadFilter(getTimeMs: () => number): ReadFilter {
  // A map, because two barcodes in view alternate between frames.
  const readTimesByBarcode = new Map<string, number>();
  let acceptedBarcode: string | null = null;
  let failureTimeMs = -Infinity;

  return {
    classifyRead: barcode => {
      const timeMs = getTimeMs();
      const elapsedMs = Math.abs(timeMs - (readTimesByBarcode.get(barcode) ?? -Infinity));
      readTimesByBarcode.set(barcode, timeMs);
      if (elapsedMs >= READ_TIMEOUT_MS) {
        acceptedBarcode = barcode === acceptedBarcode ? null : acceptedBarcode;
        return 'ignored';
      }
      if (barcode === acceptedBarcode) {
        return 'repeat';
      }
      if (Math.abs(timeMs - failureTimeMs) < SAVE_RETRY_DELAY_MS) {
        return 'ignored';
      }
      acceptedBarcode = barcode;
      return 'accepted';
    },
    reportFailure: () => {
      acceptedBarcode = null;
      failureTimeMs = getTimeMs();
    },
    restartTimeout: () => {
      readTimesByBarcode.clear();
      if (acceptedBarcode !== null) {
        readTimesByBarcode.set(acceptedBarcode, getTimeMs());
      }
    },
  };
}
