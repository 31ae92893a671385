import { createAction } from '@reduxjs/toolkit';

import { readProductRecords } from '@/database/queries/labelQueries';
import {
  readProductPage,
  type ProductFilter,
  type ProductListItem,
} from '@/database/queries/productQueries';
import { selectSuccessors } from '@/database/successorIds';
import { createExpiredRefreshTimes } from '@/domain/products/refreshRules';
import { buildInsert } from '@/domain/records/recordChanges';
import type { ScannedCode } from '@/domain/scanner/barcode';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import {
  filterSameProduct,
  getFirstProductId,
  getProductKey,
} from '@/domain/scanner/productIdentity';
import { LOOKUP_INTERVAL_MS } from '@/domain/scanner/retryRules';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { Scan } from '@/schemas/scan';
import type { LookupResult } from '@/services/scanner';

import { setDeletionStaged, writeRecords } from '../recordThunks';
import { buildKeptLabelChanges } from '../scanner/labelThunks';
import { lookUpBarcode } from '../scanner/lookupThunks';
import { getThrottleDelayMs } from '../scanner/scannerSlice';
import { updateSettings } from '../settingsSlice';
import type { AppThunk } from '../types';

export const refreshRequested = createAction('products/refreshRequested');

/** Adds the product of `scan` to the family's foods, with a copy of its newest label. */
export function starProduct(scan: Scan): AppThunk {
  return async (dispatch, _getState, { database, recordRepository }) => {
    const { barcode, isUpcE } = scan;
    const productKey = getProductKey(scan);
    const firstId = getFirstProductId(productKey);
    const successors = await database.runExclusive(connection =>
      selectSuccessors(connection, [firstId])
    );
    const { id, isLive } = successors.get(firstId)!;
    if (isLive) {
      // The product's removal can still be undone.
      return dispatch(setDeletionStaged(id, false));
    }
    const stored = await readProductRecords(recordRepository, { productKey, barcode });
    const records = [scan, ...filterSameProduct(stored.records, scan)];
    const labelChanges = await dispatch(buildKeptLabelChanges({ product: { id }, records }));
    const { productName, brand } = scan.productName ? scan : (getCurrentLabel(records) ?? scan);
    const fields = {
      productKey,
      barcode,
      isUpcE,
      productName,
      brand,
      note: '',
      packCheckedAt: null,
    };
    return dispatch(
      writeRecords([buildInsert('product', { id, childId: FAMILY_ID }, fields), ...labelChanges])
    );
  };
}

/** Looks one product up as soon as the rate limit allows. */
export function refreshProduct(code: ScannedCode): AppThunk<LookupResult['status']> {
  return async (dispatch, getState, { services }) => {
    const delayMs = getThrottleDelayMs(
      getState().scanner,
      LOOKUP_INTERVAL_MS,
      services.clock.getNow()
    );
    if (delayMs <= 0) {
      return dispatch(lookUpBarcode(code));
    }
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return dispatch(refreshProduct(code));
  };
}

/** Makes every starred product due for a lookup. */
export function refreshAllProducts(): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const products = await recordRepository.listRecords({ recordType: 'product' });
    await dispatch(updateSettings({ productRefreshTimes: createExpiredRefreshTimes(products) }));
    dispatch(refreshRequested());
  };
}

export function listAllProducts(filter: ProductFilter): AppThunk<ProductListItem[]> {
  return async (_dispatch, _getState, { recordRepository, services }) => {
    const limit = (await recordRepository.countRecords({ recordType: 'product' })) + 1;
    const now = services.clock.getNow();
    return (await readProductPage(recordRepository, { ...filter, offset: 0, limit, now })).items;
  };
}
