import { listChildProfiles } from '@/database/queries/childProfiles';
import { readProductDetails, readProductRecords } from '@/database/queries/labelQueries';
import { selectOrphanedLabels } from '@/database/queries/orphanedLabels';
import type { RecordRepository } from '@/database/recordRepository';
import { selectLocalVersions } from '@/database/recordRows';
import { listMissingLabels } from '@/domain/products/keptLabels';
import { computeDigest } from '@/domain/records/digest';
import { buildInsert } from '@/domain/records/recordChanges';
import {
  filterSameProduct,
  parseProductKey,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import { copyLabelFields, createScanFromLabel } from '@/domain/scanner/scanFields';
import type { Product, ProductLabel } from '@/schemas/product';
import type { RecordFields } from '@/schemas/records';

import { writeRecords } from '../recordThunks';
import type { AppThunk } from '../types';

interface HistoryCopy {
  labelId: string;
  childId: string;
  fields: RecordFields<'scan'>;
}

/** Returns a scan for each current label in `records` that none of the product's scans holds. */
async function listHistoryCopies(
  repository: RecordRepository,
  productKey: string,
  records: LabelRecord[]
): Promise<HistoryCopy[]> {
  const scans = records.filter(record => record.recordType === 'scan');
  const profiles = await listChildProfiles(repository);
  const profile = profiles.find(({ child }) => child.id === scans[0]?.childId);
  if (!profile) {
    return [];
  }
  return listMissingLabels(records, scans).map(label => ({
    labelId: label.id,
    childId: profile.child.id,
    fields: createScanFromLabel(
      { ...copyLabelFields(label), productKey: productKey === label.barcode ? null : productKey },
      profile
    ),
  }));
}

/**
 * Adds a scan for each current label that only the star of `product` holds. Otherwise removing the
 * star would return the product's older scans to a result without the newer warnings.
 */
export function copyKeptLabelsToHistory(product: Product): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const { records } = await readProductDetails(recordRepository, product);
    const copies = await listHistoryCopies(recordRepository, product.productKey, records);
    await dispatch(
      writeRecords(copies.map(({ childId, fields }) => buildInsert('scan', { childId }, fields)))
    );
  };
}

function copyLabelsOfRemovedStar(productId: string, labels: ProductLabel[]): AppThunk {
  return async (dispatch, _getState, { database, recordRepository }) => {
    const productKey = parseProductKey(productId);
    const { barcode, productName } = labels[0]!;
    const stored = await readProductRecords(recordRepository, { productKey, barcode });
    const records = filterSameProduct([...stored.records, ...labels], { productName });
    // Each device makes the copy by itself, so its id is derived. A deleted copy stays deleted.
    const copies = (await listHistoryCopies(recordRepository, productKey, records)).map(copy => ({
      ...copy,
      id: `scan-${computeDigest([copy.labelId, copy.childId])}`,
    }));
    const storedCopies = await database.runExclusive(connection =>
      selectLocalVersions(
        connection,
        copies.map(({ id }) => id)
      )
    );
    const changes = copies
      .filter(({ id }) => !storedCopies.has(id))
      .map(({ id, childId, fields }) => buildInsert('scan', { id, childId }, fields));
    if (changes.length > 0) {
      await dispatch(writeRecords(changes));
    }
  };
}

/** Adds a scan for each current label that one device gave a star while another removed it. */
export function copyOrphanedLabelsToHistory(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const labels = await database.runExclusive(selectOrphanedLabels);
    for (const [productId, productLabels] of Map.groupBy(labels, label => label.parentId!)) {
      await dispatch(copyLabelsOfRemovedStar(productId, productLabels));
    }
  };
}
