import { consoleTransport, logger } from 'react-native-logs';

import type { Logger } from '@/services/core';

function getErrorType(error: unknown): string {
  return error instanceof Error ? error.name : typeof error;
}

function formatErrorDetails(error: unknown): string {
  const summary = String(error);
  const stack = error instanceof Error ? error.stack : undefined;
  if (!stack) {
    return summary;
  }
  // The stack of an error from a native module can omit the message.
  return stack.startsWith(summary) ? stack : `${summary}\n${stack}`;
}

/** A release build logs only the error's type: a message can contain a record, barcode or URL. */
export function createLogger(): Logger {
  const log = logger.createLogger({ transport: consoleTransport });
  return {
    logError: (operation, error) => {
      log.error(
        `${operation} failed: ${__DEV__ ? formatErrorDetails(error) : getErrorType(error)}`
      );
    },
  };
}
