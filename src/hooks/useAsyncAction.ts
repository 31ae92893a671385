import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

export interface AsyncAction<TArguments extends unknown[]> {
  /** Ignored while an earlier call is pending, so that a double tap runs the operation once. */
  run: (...args: TArguments) => void;
  isPending: boolean;
}

/**
 * Wraps `operation` for a button. A rejection is shown as `failureText` and logged under
 * `operationName`, which must be a constant that contains no family data.
 */
export function useAsyncAction<TArguments extends unknown[]>(
  operationName: string,
  operation: (...args: TArguments) => Promise<unknown>,
  failureText?: string
): AsyncAction<TArguments> {
  const { t } = useTranslation();
  const { logger } = useServices();
  const showSnackbar = useShowSnackbar();
  const [isPending, setIsPending] = useState(false);
  // State alone is not enough: two taps can arrive before the next render.
  const isPendingRef = useRef(false);

  function run(...args: TArguments): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    operation(...args)
      .catch((error: unknown) => {
        logger.logError(operationName, error);
        showSnackbar({ text: failureText ?? t('common.actionFailed') });
      })
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
