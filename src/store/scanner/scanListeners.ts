import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import {
  getBackoffMs,
  getRecentScanCutoff,
  isDailyRetryDue,
  LOOKUP_INTERVAL_MS,
} from '@/domain/scanner/retryRules';

import { appForegrounded, appStarted, connectionRestored, recordsChanged } from '../events';
import type { StoreContext } from '../storeContext';
import type { AppDispatch, RootState, StartListening } from '../types';
import { lookUpBarcode, scanCreated } from './scanThunks';

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreContext>;

/** Returns the barcodes of pending scans, then those of unresolved scans that are due, newest first. */
async function listDueBarcodes({ getState, extra }: ListenerApi): Promise<string[]> {
  const { appLifecycle, clock, connectivity } = extra.services;
  if (!appLifecycle.isInForeground() || !(await connectivity.isOnline())) {
    return [];
  }
  const now = clock.getNow();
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
  ].flatMap(scan => scan.barcode ?? []);
}

/** Returns the time until a retry may start. The lookups of new scans count towards the interval. */
function getThrottleDelayMs({ getState, extra }: ListenerApi): number {
  const { activeBarcodes, lastLookupEndTimeMs } = getState().scanner;
  const elapsedMs = Math.abs(extra.services.clock.getNow().getTime() - lastLookupEndTimeMs);
  return activeBarcodes.length > 0 ? LOOKUP_INTERVAL_MS : LOOKUP_INTERVAL_MS - elapsedMs;
}

/** Each pass tries every due barcode once, so that one failing barcode cannot starve the rest. */
async function retryLookups(api: ListenerApi): Promise<void> {
  const attemptedBarcodes = new Set<string>();
  let passIndex = 0;
  let dueBarcodes = await api.pause(listDueBarcodes(api));

  while (dueBarcodes.length > 0) {
    const barcode = dueBarcodes.find(dueBarcode => !attemptedBarcodes.has(dueBarcode));
    const throttleDelayMs = getThrottleDelayMs(api);
    if (barcode === undefined) {
      await api.delay(getBackoffMs(passIndex));
      passIndex += 1;
      attemptedBarcodes.clear();
    } else if (throttleDelayMs > 0) {
      await api.delay(throttleDelayMs);
    } else {
      attemptedBarcodes.add(barcode);
      await api
        .dispatch(lookUpBarcode(barcode))
        .catch((error: unknown) => api.extra.services.logger.logError('retryLookups', error));
    }
    dueBarcodes = await api.pause(listDueBarcodes(api));
  }
}

const isRetryEvent = isAnyOf(appStarted, appForegrounded, connectionRestored, scanCreated);

export function registerScanListeners(startListening: StartListening): void {
  startListening({
    predicate: action =>
      recordsChanged.match(action)
        ? action.payload.origin === 'cloud' && action.payload.recordTypes.includes('scan')
        : isRetryEvent(action),
    effect: (_action, api) => {
      api.cancelActiveListeners();
      return retryLookups(api);
    },
  });
}
