import { createAction } from '@reduxjs/toolkit';

import { listChildProfiles } from '@/database/childProfiles';
import type { ChildProfile } from '@/domain/children/childProfile';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  type RecordChange,
} from '@/domain/records/recordChanges';
import { addRetryTimes } from '@/domain/scanner/retryRules';
import { applyLookup, createManualScan, createPendingScan } from '@/domain/scanner/scanFields';
import { hasNewFamilyWarning } from '@/domain/scanner/scanSummary';
import type { PackEntry } from '@/schemas/forms/packLabelForm';
import type { Scan } from '@/schemas/scan';
import type { LookupResult } from '@/services/scanner';

import { recordsApi } from '../recordsApi';
import { writeRecords } from '../recordThunks';
import { updateSettings } from '../settingsSlice';
import type { AppThunk } from '../types';
import { lookupEnded, lookupStarted } from './scannerSlice';

export const scanCreated = createAction('scanner/scanCreated');

/** The times are a device setting, so a retry that finds nothing causes no sync. */
function saveRetryTimes(scans: Scan[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const scanIds = scans.filter(scan => scan.lookupStatus === 'unresolved').map(scan => scan.id);
    if (scanIds.length > 0) {
      const { scanRetryTimes } = getState().settings;
      await dispatch(
        updateSettings({
          scanRetryTimes: addRetryTimes(scanRetryTimes, scanIds, services.clock.getNow()),
        })
      );
    }
  };
}

/** Reads the scans after the reply has arrived, because any of them may have changed since the request. */
function saveLookupResult(barcode: string, result: LookupResult): AppThunk {
  return async (dispatch, getState, { recordRepository, services }) => {
    const scans = await recordRepository.listRecords({
      recordType: 'scan',
      fieldValues: { barcode },
    });
    const unfinishedScans = scans.filter(scan => scan.lookupStatus !== 'resolved');
    await dispatch(saveRetryTimes(unfinishedScans));
    if (result.status === 'unavailable') {
      return;
    }

    const product = result.status === 'found' ? result.product : null;
    const profiles = await listChildProfiles(recordRepository);
    const visibleScan = unfinishedScans.find(scan => scan.id === getState().scanner.visibleScanId);
    const changes: RecordChange[] = [];
    for (const profile of profiles) {
      for (const scan of unfinishedScans.filter(({ childId }) => childId === profile.child.id)) {
        const fields = applyLookup(scan, product, profile, services.clock.getNow());
        const isResultVisible = scan.childId === visibleScan?.childId;
        changes.push(buildUpdate(scan, fields));
        if (!isResultVisible && hasNewFamilyWarning({ ...scan, ...fields }, scan, profiles)) {
          changes.push(buildInsert('scanAlert', { childId: scan.childId, parentId: scan.id }, {}));
        }
      }
    }
    await dispatch(writeRecords(changes));
  };
}

/** Looks `barcode` up and applies the reply to every scan that is waiting for it. */
export function lookUpBarcode(barcode: string): AppThunk<LookupResult['status']> {
  return async (dispatch, _getState, { services }) => {
    dispatch(lookupStarted(barcode));
    try {
      const result = await services.productLookup.findProduct(barcode);
      await dispatch(saveLookupResult(barcode, result));
      // Until its query has refreshed, an open result would show the lookup as failed.
      await Promise.all(dispatch(recordsApi.util.getRunningQueriesThunk()));
      return result.status;
    } finally {
      dispatch(lookupEnded({ barcode, timeMs: services.clock.getNow().getTime() }));
    }
  };
}

/** Saves a pending scan, starts its lookup, and returns its id without waiting for the reply. */
export function startBarcodeScan(barcode: string, profile: ChildProfile): AppThunk<string> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const id = services.idGenerator.createId();
    const [earlierScan = null] = await recordRepository.listRecords({
      recordType: 'scan',
      fieldValues: { barcode },
      order: 'descending',
      limit: 1,
    });
    const fields = createPendingScan(barcode, earlierScan, profile, services.clock.getNow());
    await dispatch(writeRecords([buildInsert('scan', { id, childId: profile.child.id }, fields)]));

    dispatch(lookUpBarcode(barcode)).catch((error: unknown) =>
      services.logger.logError('lookUpBarcode', error)
    );
    dispatch(scanCreated());
    return id;
  };
}

/**
 * Saves `entry` as a new scan that replaces `sourceScan`, and returns its id. An update would be
 * lost to last-writer-wins when another device later retries its own copy of `sourceScan`.
 */
export function saveManualScan(
  entry: PackEntry,
  sourceScan: Scan | null,
  profile: ChildProfile
): AppThunk<string> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const id = services.idGenerator.createId();
    // The lookup may have completed while the form was open.
    const [latestScan = sourceScan] = sourceScan
      ? await recordRepository.listRecords({ recordType: 'scan', id: sourceScan.id })
      : [];
    const fields = createManualScan(entry, latestScan, profile, services.clock.getNow());
    await dispatch(
      writeRecords([
        buildInsert('scan', { id, childId: profile.child.id }, fields),
        ...(sourceScan ? [buildDelete(sourceScan.id)] : []),
      ])
    );
    dispatch(scanCreated());
    return id;
  };
}
