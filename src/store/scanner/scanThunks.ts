import { isSameDay } from 'date-fns/isSameDay';

import {
  readBarcodeCandidates,
  readProductRecords,
  type ScanDetails,
} from '@/database/queries/labelQueries';
import type { ChildProfile } from '@/domain/children/childProfile';
import { buildDetachmentChanges } from '@/domain/products/detachPackLabel';
import {
  buildInsert,
  buildReplacementDelete,
  buildUpdate,
  type RecordChange,
} from '@/domain/records/recordChanges';
import type { ScannedCode } from '@/domain/scanner/barcode';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import {
  filterSameProduct,
  getProductKey,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import {
  correctManualScan,
  createBarcodeScan,
  createManualScan,
  detachScan,
  type ScanFields,
} from '@/domain/scanner/scanFields';
import type { PackEntry } from '@/schemas/forms/packLabelForm';
import type { Product } from '@/schemas/product';
import type { Scan } from '@/schemas/scan';

import { writeRecords } from '../recordThunks';
import type { AppThunk } from '../types';
import { buildKeptLabelChanges, copyLabelPicture, keepCurrentLabels } from './labelThunks';
import { lookUpBarcode } from './lookupThunks';
import { scanCreated } from './scannerSlice';

/** Writes a new scan with `otherChanges`, starts any lookup, and returns its id without waiting. */
function insertScan(
  fields: ScanFields,
  childId: string,
  pictureSources: LabelRecord[] = [],
  otherChanges: RecordChange[] = []
): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const ids = { id: services.idGenerator.createId(), childId };
    const photoNames = await dispatch(copyLabelPicture(ids.id, fields, pictureSources));
    await dispatch(
      writeRecords([buildInsert('scan', ids, { ...fields, photoNames }), ...otherChanges])
    );

    const { status, barcode, isUpcE } = fields;
    if (status === 'pending' && barcode !== null) {
      dispatch(lookUpBarcode({ barcode, isUpcE })).catch((error: unknown) =>
        services.logger.logError('lookUpBarcode', error)
      );
    }
    dispatch(scanCreated(ids));
    return ids.id;
  };
}

export function startBarcodeScan(code: ScannedCode, profile: ChildProfile): AppThunk<string> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const { candidates, isDisputed } = await readBarcodeCandidates(recordRepository, code.barcode);
    const knownLabel = candidates[0]?.label ?? null;
    const fields = createBarcodeScan(code, knownLabel, profile, services.clock.getNow());
    return dispatch(
      insertScan({ ...fields, isConfirmed: isDisputed ? false : null }, profile.child.id)
    );
  };
}

/** A scan of an earlier day that has a result stays in the history beside the new pack check. */
function isReplacedByPackEntry(scan: Scan, now: Date): boolean {
  return (
    scan.status === 'manual' || getCurrentLabel([scan]) === null || isSameDay(scan.scannedAt, now)
  );
}

/**
 * Saves `entry` as a new scan of the product of `source`, and returns its id. An update would be
 * lost when a device that merges whole records later retries its own copy of the source scan.
 */
export function saveManualScan(
  entry: PackEntry,
  source: Scan | Product | null,
  shownRecords: LabelRecord[],
  profile: ChildProfile
): AppThunk<string> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const now = services.clock.getNow();
    if (source === null) {
      return dispatch(insertScan(createManualScan(entry, null, profile, now), profile.child.id));
    }
    // The lookup may have completed while the form was open.
    const [storedScan] = await recordRepository.listRecords({ recordType: 'scan', id: source.id });
    const scan = storedScan ?? (source.recordType === 'scan' ? source : null);
    const identity = { productKey: getProductKey(source), barcode: source.barcode };
    const { product, records: allRecords } = await readProductRecords(recordRepository, identity);
    const records = [...(scan ? [scan] : []), ...filterSameProduct(allRecords, source)];

    const label = getCurrentLabel(records) ?? scan;
    const lookupStatus = scan?.lookupStatus ?? (source.barcode === null ? null : 'resolved');
    // A blank name clears only a name that the form could show.
    const unseenName = source.productName === null ? scan?.productName : null;
    const newEntry = { ...entry, productName: entry.productName || (unseenName ?? '') };
    const fields = {
      ...(scan?.status === 'manual'
        ? correctManualScan(entry, scan, profile, now)
        : createManualScan(
            newEntry,
            label && { ...label, lookupStatus },
            profile,
            now,
            shownRecords
          )),
      barcode: source.barcode,
      productKey: identity.productKey === source.barcode ? null : identity.productKey,
    };
    return dispatch(
      insertScan(fields, profile.child.id, records, [
        ...(scan && isReplacedByPackEntry(scan, now) ? [buildReplacementDelete(scan.id)] : []),
        ...(await dispatch(buildKeptLabelChanges({ product, records }, [fields]))),
      ])
    );
  };
}

export function confirmScannedProduct(details: ScanDetails): AppThunk {
  return async dispatch => {
    await dispatch(writeRecords([buildUpdate(details.scan, { isConfirmed: true })]));
    await dispatch(keepCurrentLabels(details.product));
  };
}

/**
 * Replaces a scan that shows the wrong product, and returns the new scan's id. The new scan offers
 * the next product that is known for the barcode, or has no label.
 */
export function rejectScannedProduct(
  { scan, product, records }: ScanDetails,
  profile: ChildProfile
): AppThunk<string> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const { barcode, isUpcE, status } = scan;
    if (barcode === null) {
      throw new Error(`Scan id=${scan.id} has no barcode`);
    }
    const rejectedProductKeys = [...scan.rejectedProductKeys, getProductKey(scan)];
    const { candidates } = await readBarcodeCandidates(recordRepository, barcode);
    const candidate = candidates.find(
      ({ productKey }) => !rejectedProductKeys.includes(productKey)
    );
    const productKey = services.idGenerator.createId();
    const fields =
      candidate && status !== 'manual'
        ? createBarcodeScan({ barcode, isUpcE }, candidate.label, profile, new Date(scan.scannedAt))
        : detachScan(scan, productKey, profile);
    const changes =
      status === 'manual'
        ? buildDetachmentChanges({ ...fields, productKey }, product, records)
        : [];
    const newFields = { ...fields, isConfirmed: false, rejectedProductKeys };
    return dispatch(
      insertScan(newFields, scan.childId, [], [...changes, buildReplacementDelete(scan.id)])
    );
  };
}
