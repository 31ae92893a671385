export const MAX_DOWNLOAD_BYTES = 10_000_000;

interface DownloadLimiter {
  /** Aborts with the reason `timeout` or `tooLarge`. */
  signal: AbortSignal;
  checkSize(receivedBytes: number, declaredBytes?: number): void;
  cancelTimeout(): void;
}

/** `timeoutMs` limits the whole download. An iOS request's own timeout limits only idle time. */
export function startDownloadLimiter(timeoutMs: number): DownloadLimiter {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort('timeout'), timeoutMs);
  return {
    signal: controller.signal,
    checkSize: (receivedBytes, declaredBytes = 0) => {
      if (Math.max(receivedBytes, declaredBytes) > MAX_DOWNLOAD_BYTES) {
        controller.abort('tooLarge');
      }
    },
    cancelTimeout: () => clearTimeout(timeoutId),
  };
}
