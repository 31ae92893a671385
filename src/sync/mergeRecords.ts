import { selectLiveRecords } from '@/database/recordRows';
import { groupDeletedRecords } from '@/database/writes/deletedRecords';
import { repeatCascades } from '@/database/writes/deletionCascade';
import { followChildMerges } from '@/database/writes/mergedChildren';
import { followRecordMerges, mergeIdenticalContacts } from '@/database/writes/mergedRecords';
import { updateReferences } from '@/database/writes/relocateRecords';
import { followRestorations } from '@/database/writes/restoreRecords';
import { storeMergedRecords } from '@/database/writes/storeMergedRecords';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  type WriteContext,
  type WriteResult,
} from '@/database/writes/writeContext';
import { listOwnerIds } from '@/domain/records/derivedIds';
import { listReferencedIds } from '@/domain/records/recordReferences';
import type { StoredRecord } from '@/schemas/recordEnvelope';

async function updateMergedReferences(
  context: WriteContext,
  records: StoredRecord[]
): Promise<WriteResult> {
  const ids = records.filter(record => listReferencedIds(record).length > 0).map(({ id }) => id);
  return updateReferences(context, await selectLiveRecords(context.connection, ids));
}

/** Merges validated `records` from the cloud or a backup. Call it inside a transaction. */
export async function mergeRecords(
  context: WriteContext,
  records: StoredRecord[]
): Promise<WriteResult> {
  const result = await storeMergedRecords(
    context.connection,
    records.map(record => ({ id: record.id, buildRecord: () => record })),
    context.clock.getNow()
  );
  if (result.recordTypes.length === 0) {
    return result;
  }
  await groupDeletedRecords(context.connection);
  const ids = records.map(record => record.id);
  const storedResult = mergeWriteResults([
    result,
    await repeatCascades(context, [...ids, ...records.flatMap(listOwnerIds)]),
    await followRestorations(context, ids),
  ]);
  const movedResult = mergeWriteResults([
    storedResult,
    await followChildMerges(context, storedResult.recordTypes),
    await followRecordMerges(context, ids),
  ]);
  const hasContactChanged = movedResult.recordTypes.includes('contact');
  return mergeWriteResults([
    movedResult,
    hasContactChanged ? await mergeIdenticalContacts(context) : EMPTY_WRITE_RESULT,
    await updateMergedReferences(context, records),
  ]);
}
