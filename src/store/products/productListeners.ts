import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { getRefreshCode, isRefreshDue, REFRESH_INTERVAL_MS } from '@/domain/products/refreshRules';
import { getBackoffMs } from '@/domain/scanner/retryRules';
import type { Product } from '@/schemas/product';

import { appForegrounded, firstScreenLoaded, connectionRestored, recordsChanged } from '../events';
import { copyOrphanedLabelsToHistory } from '../scanner/historyCopyThunks';
import { keepCurrentLabels } from '../scanner/labelThunks';
import { lookUpBarcode } from '../scanner/lookupThunks';
import { canRunLookups, type ListenerApi } from '../scanner/scanListeners';
import { LABEL_RECORD_TYPES } from '../scanner/scannerApi';
import { getThrottleDelayMs } from '../scanner/scannerSlice';
import type { RootState, StartListening } from '../types';
import { refreshProgressed } from './productsSlice';
import { refreshRequested } from './productThunks';

async function listDueProducts({ getState, extra }: ListenerApi, id?: string): Promise<Product[]> {
  const products = await extra.recordRepository.listRecords({
    recordType: 'product',
    id,
    order: 'descending',
  });
  const now = extra.services.clock.getNow();
  return products.filter(product =>
    isRefreshDue(product, getState().settings.productRefreshTimes, now)
  );
}

/** Returns false when the lookup failed. A product that was removed or rescanned is skipped. */
async function refreshDueProduct(api: ListenerApi, productId: string): Promise<boolean> {
  const [product] = await api.pause(listDueProducts(api, productId));
  const code = product && getRefreshCode(product);
  if (!code) {
    return true;
  }
  if (!(await api.pause(canRunLookups(api.extra)))) {
    return false;
  }
  const { clock, logger } = api.extra.services;
  const delayMs = getThrottleDelayMs(api.getState().scanner, REFRESH_INTERVAL_MS, clock.getNow());
  if (delayMs > 0) {
    await api.delay(delayMs);
    return refreshDueProduct(api, productId);
  }
  const lookup = api.dispatch(lookUpBarcode(code)).catch((error: unknown) => {
    logger.logError('refreshProducts', error);
    return 'unavailable';
  });
  return (await api.pause(lookup)) !== 'unavailable';
}

async function refreshDueProducts(api: ListenerApi): Promise<void> {
  const queue = (await api.pause(listDueProducts(api))).map(product => product.id);
  let failureCount = 0;

  for (let productId = queue.shift(); productId; productId = queue.shift()) {
    api.dispatch(refreshProgressed({ dueCount: queue.length + 1, isRefreshing: true }));
    if (await refreshDueProduct(api, productId)) {
      failureCount = 0;
      continue;
    }
    // At the end of the queue, one failing product cannot starve the rest.
    queue.push(productId);
    api.dispatch(refreshProgressed({ dueCount: queue.length, isRefreshing: false }));
    if (!(await api.pause(canRunLookups(api.extra)))) {
      return;
    }
    await api.delay(getBackoffMs(failureCount));
    failureCount += 1;
  }
  api.dispatch(refreshProgressed({ dueCount: 0, isRefreshing: false }));
}

function isTransferRunning({ sync }: RootState): boolean {
  return sync.isRunning || sync.backupTask === 'import';
}

function isLabelMerge(action: UnknownAction, { sync }: RootState): boolean {
  return (
    recordsChanged.match(action) &&
    // The records of a backup have the origin `local`.
    (action.payload.origin === 'cloud' || sync.backupTask === 'import') &&
    action.payload.recordTypes.some(type => LABEL_RECORD_TYPES.includes(type))
  );
}

/** The device that stored a scan may not have had its product's star. */
async function keepMergedLabels(api: ListenerApi): Promise<void> {
  // The rest of the transfer can include the kept labels.
  if (isTransferRunning(api.getState())) {
    await api.condition((_action, state) => !isTransferRunning(state));
  }
  const { recordRepository, services } = api.extra;
  const logError = (error: unknown): void => services.logger.logError('keepMergedLabels', error);
  for (const product of await api.pause(recordRepository.listRecords({ recordType: 'product' }))) {
    await api.pause(api.dispatch(keepCurrentLabels(product)).catch(logError));
  }
}

export function registerProductListeners(startListening: StartListening): void {
  startListening({
    predicate: isLabelMerge,
    effect: (_action, api) => {
      api.cancelActiveListeners();
      return keepMergedLabels(api);
    },
  });
  // Runs during a transfer, which can last until a star's staged deletion is committed. A launch
  // retries a copy that failed or was interrupted.
  startListening({
    predicate: (action, state) => isLabelMerge(action, state) || firstScreenLoaded.match(action),
    effect: (_action, { dispatch }) => dispatch(copyOrphanedLabelsToHistory()),
  });
  startListening({
    matcher: isAnyOf(firstScreenLoaded, appForegrounded, connectionRestored, refreshRequested),
    effect: (_action, api) => {
      api.cancelActiveListeners();
      return refreshDueProducts(api);
    },
  });
}
