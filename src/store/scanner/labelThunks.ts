import {
  readProductDetails,
  readProductRecords,
  type ScanDetails,
} from '@/database/queries/labelQueries';
import { listLabelsToKeep } from '@/domain/products/keptLabels';
import { buildInsert, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import type { Product } from '@/schemas/product';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { LabelFields } from '@/schemas/scan';

import { copyPhotos, importPhoto } from '../photoThunks';
import { writeRecords } from '../recordThunks';
import type { AppThunk } from '../types';

/** Copies the picture of `label` from one of `records` to the record with `recordId`. */
export function copyLabelPicture(
  recordId: string,
  label: LabelFields,
  records: LabelRecord[]
): AppThunk<string[]> {
  const source = records.find(
    ({ listing, photoNames }) =>
      photoNames.length > 0 && listing?.imageUrl === label.listing?.imageUrl
  );
  return copyPhotos(recordId, source?.photoNames ?? []);
}

/** Returns the writes, if any, by which a starred product keeps its current labels. */
export function buildKeptLabelChanges(
  { product, records }: { product: { id: string } | null } & Pick<ScanDetails, 'records'>,
  newLabels: LabelFields[] = []
): AppThunk<RecordChange[]> {
  return async (dispatch, _getState, { services }) => {
    if (!product) {
      return [];
    }
    return Promise.all(
      listLabelsToKeep(records, newLabels).map(async fields => {
        const id = services.idGenerator.createId();
        const photoNames = await dispatch(copyLabelPicture(id, fields, records));
        const ids = { id, childId: FAMILY_ID, parentId: product.id };
        return buildInsert('productLabel', ids, { ...fields, photoNames });
      })
    );
  };
}

/** A scan that was unconfirmed, or came from another device, can hold a label that is not kept yet. */
export function keepCurrentLabels(product: Product | null): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const details = product && (await readProductDetails(recordRepository, product));
    const changes = details ? await dispatch(buildKeptLabelChanges(details)) : [];
    if (changes.length > 0) {
      await dispatch(writeRecords(changes));
    }
  };
}

/** Downloads `imageUrl` for each recent label of `barcode` that names it and has no picture yet. */
export function storeProductPicture(barcode: string, imageUrl: string): AppThunk {
  return async (dispatch, _getState, { recordRepository, services }) => {
    async function listTargetRecords(): Promise<LabelRecord[]> {
      const { records } = await readProductRecords(recordRepository, {
        productKey: barcode,
        barcode,
      });
      return records.filter(
        ({ listing, photoNames }) => listing?.imageUrl === imageUrl && photoNames.length === 0
      );
    }

    if ((await listTargetRecords()).length === 0) {
      return;
    }
    await services.photoDownloader.downloadPhoto(imageUrl, async fileUri => {
      const changes: RecordChange[] = [];
      // The scan may have been starred, replaced or deleted during the download.
      for (const record of await listTargetRecords()) {
        const photoName = await dispatch(importPhoto(record.id, fileUri));
        changes.push(buildUpdate(record, { photoNames: [photoName] }));
      }
      await dispatch(writeRecords(changes));
    });
  };
}
