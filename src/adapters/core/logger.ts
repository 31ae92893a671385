import { consoleTransport, logger } from 'react-native-logs';

import type { Logger } from '@/services/core';

/** Logs the error's class only: its message can quote a record, a barcode or a URL. */
export function createLogger(): Logger {
  const log = logger.createLogger({ transport: consoleTransport });
  return {
    logError: (operation, error) => {
      log.error(`${operation} failed: ${error instanceof Error ? error.name : typeof error}`);
    },
  };
}
