import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import { listLookupCodes, type ScannedCode } from '@/domain/scanner/barcode';
import {
  getBackoffMs,
  getRecentScanCutoff,
  isDailyRetryDue,
  LOOKUP_INTERVAL_MS,
} from '@/domain/scanner/retryRules';

import { appForegrounded, firstScreenLoaded, connectionRestored, recordsChanged } from '../events';
import type { StoreContext } from '../storeContext';
import type { AppDispatch, RootState, StartListening } from '../types';
import { lookUpBarcode } from './lookupThunks';
import { getThrottleDelayMs, scanCreated } from './scannerSlice';

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreContext>;

interface RetryProgress {
  /** The requests that the current pass has tried. */
  attemptedKeys: Set<string>;
  passIndex: number;
}

export async function canRunLookups({ services }: StoreContext): Promise<boolean> {
  return services.appLifecycle.isInForeground() && (await services.connectivity.isOnline());
}

/** Returns the codes of pending scans, then those of unresolved scans that are due, newest first. */
async function listDueCodes({ getState, extra }: ListenerApi): Promise<ScannedCode[]> {
  if (!(await canRunLookups(extra))) {
    return [];
  }
  const now = extra.services.clock.getNow();
  const pendingScans = await extra.recordRepository.listRecords({
    recordType: 'scan',
    fieldValues: { lookupStatus: 'pending' },
    order: 'descending',
  });
  const unresolvedScans = await extra.recordRepository.listRecords({
    recordType: 'scan',
    fieldValues: { lookupStatus: 'unresolved' },
    minSortKey: getRecentScanCutoff(now),
    order: 'descending',
  });
  const { scanRetryTimes } = getState().settings;
  return [
    ...pendingScans,
    ...unresolvedScans.filter(scan => isDailyRetryDue(scan, scanRetryTimes, now)),
  ].flatMap(({ barcode, isUpcE }) => (barcode === null ? [] : { barcode, isUpcE }));
}

function getRequestKey(code: ScannedCode): string {
  return listLookupCodes(code).join();
}

/** Each pass tries every due barcode once, so that one failing barcode cannot starve the rest. */
async function retryLookups(api: ListenerApi, progress: RetryProgress): Promise<void> {
  const { clock, logger } = api.extra.services;
  let dueCodes = await api.pause(listDueCodes(api));

  while (dueCodes.length > 0) {
    const code = dueCodes.find(dueCode => !progress.attemptedKeys.has(getRequestKey(dueCode)));
    const delayMs = getThrottleDelayMs(api.getState().scanner, LOOKUP_INTERVAL_MS, clock.getNow());
    if (code === undefined) {
      await api.delay(getBackoffMs(progress.passIndex));
      progress.passIndex += 1;
      progress.attemptedKeys.clear();
    } else if (delayMs > 0) {
      await api.delay(delayMs);
    } else {
      progress.attemptedKeys.add(getRequestKey(code));
      await api
        .dispatch(lookUpBarcode(code))
        .catch((error: unknown) => logger.logError('retryLookups', error));
    }
    dueCodes = await api.pause(listDueCodes(api));
  }
  progress.attemptedKeys.clear();
}

const isRetryEvent = isAnyOf(firstScreenLoaded, appForegrounded, connectionRestored, scanCreated);

export function registerScanListeners(startListening: StartListening): void {
  let progress: RetryProgress = { attemptedKeys: new Set(), passIndex: 0 };
  startListening({
    // Any write can add a pending scan: a sync, an import, a restore or an undone deletion.
    predicate: action =>
      recordsChanged.match(action)
        ? action.payload.recordTypes.includes('scan')
        : isRetryEvent(action),
    effect: (action, api) => {
      api.cancelActiveListeners();
      // A write continues the pass, because every successful retry is itself a write.
      if (isRetryEvent(action)) {
        progress = { attemptedKeys: new Set(), passIndex: 0 };
      }
      return retryLookups(api, progress);
    },
  });
}
