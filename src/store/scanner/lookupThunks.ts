import { listChildProfiles } from '@/database/queries/childProfiles';
import { readProductDetails } from '@/database/queries/labelQueries';
import type { ChildProfile } from '@/domain/children/childProfile';
import { getRefreshedLabel } from '@/domain/products/keptLabels';
import { buildInsert, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import { listLookupCodes, type ScannedCode } from '@/domain/scanner/barcode';
import { readCurrentLabels, readScan } from '@/domain/scanner/readScan';
import { addRetryTimes } from '@/domain/scanner/retryRules';
import { applyLookup, type ListedProduct } from '@/domain/scanner/scanFields';
import { hasNewFamilyWarning } from '@/domain/scanner/scanSummary';
import type { Product } from '@/schemas/product';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { Scan } from '@/schemas/scan';
import type { LookupResult } from '@/services/scanner';

import { recordsApi } from '../recordsApi';
import { writeRecords } from '../recordThunks';
import { updateSettings } from '../settingsSlice';
import type { AppThunk } from '../types';
import { buildKeptLabelChanges, storeProductPicture } from './labelThunks';
import { lookupEnded, lookupStarted } from './scannerSlice';

interface LookupResponse {
  /** Null when the barcode was not found. */
  listedProduct: ListedProduct | null;
  profiles: ChildProfile[];
  now: Date;
}

/** The times are device settings, so a lookup that finds nothing new causes no sync. */
function saveLookupTimes(scans: Scan[], products: Product[], now: Date): AppThunk {
  return async (dispatch, getState) => {
    const scanIds = scans.filter(scan => scan.lookupStatus === 'unresolved').map(scan => scan.id);
    if (scanIds.length + products.length > 0) {
      const { scanRetryTimes, productRefreshTimes } = getState().settings;
      const newRefreshTimes = Object.fromEntries(products.map(({ id }) => [id, now.toISOString()]));
      await dispatch(
        updateSettings({
          scanRetryTimes: addRetryTimes(scanRetryTimes, scanIds, now),
          productRefreshTimes: { ...productRefreshTimes, ...newRefreshTimes },
        })
      );
    }
  };
}

function buildScanChanges(
  scan: Scan,
  { listedProduct, profiles, now }: LookupResponse,
  isResultVisible: boolean
): RecordChange[] {
  const profile = profiles.find(({ child }) => child.id === scan.childId);
  if (!profile) {
    return [];
  }
  const fields = applyLookup(scan, listedProduct, profile, now);
  const changes: RecordChange[] = [buildUpdate(scan, fields)];
  if (!isResultVisible && hasNewFamilyWarning(readScan(fields), readScan(scan), profiles, scan)) {
    changes.push(buildInsert('scanAlert', { childId: scan.childId, parentId: scan.id }, {}));
  }
  return changes;
}

/** `hasUnresolvedScan` prevents a second alert: that scan shows the warning or raises its own. */
function buildProductChanges(
  product: Product,
  { listedProduct, profiles, now }: LookupResponse,
  hasUnresolvedScan: boolean
): AppThunk<RecordChange[]> {
  return async (dispatch, _getState, { recordRepository }) => {
    const details = await readProductDetails(recordRepository, product);
    const label = listedProduct && getRefreshedLabel(details.records, listedProduct, now);
    if (!label) {
      return [];
    }
    const changes = await dispatch(buildKeptLabelChanges(details, [label]));
    if (
      changes.length > 0 &&
      !hasUnresolvedScan &&
      hasNewFamilyWarning(readCurrentLabels([label]), readCurrentLabels(details.records), profiles)
    ) {
      changes.push(buildInsert('productAlert', { childId: FAMILY_ID, parentId: product.id }, {}));
    }
    return changes;
  };
}

/** Reads the records after the response has arrived, because any may have changed since the request. */
function saveLookupResult(code: ScannedCode, result: LookupResult): AppThunk {
  return async (dispatch, getState, { recordRepository, services }) => {
    const { barcode } = code;
    // An EAN-8 code must not receive the product of a UPC-E code with the same digits.
    const isSameRequest = ({ isUpcE }: Pick<ScannedCode, 'isUpcE'>): boolean =>
      listLookupCodes({ barcode, isUpcE }).length === listLookupCodes(code).length;
    const scanLists = await Promise.all(
      (['pending', 'unresolved'] as const).map(lookupStatus =>
        recordRepository.listRecords({ recordType: 'scan', fieldValues: { barcode, lookupStatus } })
      )
    );
    const scans = scanLists.flat().filter(isSameRequest);
    const now = services.clock.getNow();
    if (result.status === 'unavailable') {
      return dispatch(saveLookupTimes(scans, [], now));
    }

    const productQuery = { recordType: 'product', fieldValues: { productKey: barcode } } as const;
    const products = (await recordRepository.listRecords(productQuery)).filter(isSameRequest);
    const listedProduct = result.status === 'found' ? result.product : null;
    const response = { listedProduct, profiles: await listChildProfiles(recordRepository), now };
    const productChanges = await Promise.all(
      products.map(product => dispatch(buildProductChanges(product, response, scans.length > 0)))
    );
    const visibleScan = scans.find(scan => scan.id === getState().scanner.visibleScanId);
    const scanChanges = scans.flatMap(scan =>
      buildScanChanges(scan, response, scan.childId === visibleScan?.childId)
    );
    await dispatch(writeRecords([...scanChanges, ...productChanges.flat()]));
    return dispatch(saveLookupTimes(scans, products, now));
  };
}

/** Looks `code` up, and updates its starred product and its pending and unresolved scans. */
export function lookUpBarcode(code: ScannedCode): AppThunk<LookupResult['status']> {
  return async (dispatch, _getState, { services }) => {
    const { barcode } = code;
    let result: LookupResult = { status: 'notFound' };
    let requestCount = 0;
    dispatch(lookupStarted(barcode));
    try {
      for (const lookupCode of listLookupCodes(code)) {
        if (result.status === 'notFound') {
          requestCount += 1;
          result = await services.productLookup.findProduct(lookupCode);
        }
      }
      await dispatch(saveLookupResult(code, result));
      // Until its query has refreshed, an open result would show the lookup as failed.
      await Promise.all(dispatch(recordsApi.util.getRunningQueriesThunk()));
    } finally {
      dispatch(
        lookupEnded({ barcode, requestCount, endTimeMs: services.clock.getNow().getTime() })
      );
    }

    // The result never waits for its picture. After a failure, the next lookup retries it.
    if (result.status === 'found' && result.product.imageUrl) {
      dispatch(storeProductPicture(barcode, result.product.imageUrl)).catch((error: unknown) =>
        services.logger.logError('storeProductPicture', error)
      );
    }
    return result.status;
  };
}
