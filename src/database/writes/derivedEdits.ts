import { applyDerivedEdit } from '@/domain/sync/editRecord';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import type { WriteContext, WriteResult } from './writeContext';
import { selectLiveRecords, upsertStoredRecords } from '../recordRows';

/** Applies `applyDerivedEdit` to each live record among `ids`. */
export async function writeDerivedEdits(
  { connection }: WriteContext,
  ids: string[],
  getFields: (record: StoredRecord) => object
): Promise<WriteResult> {
  const records = await selectLiveRecords(connection, ids);
  await upsertStoredRecords(
    connection,
    records.map(record => applyDerivedEdit(record, getFields(record)))
  );
  return { recordTypes: records.map(record => record.recordType), removedPhotoNames: [] };
}
