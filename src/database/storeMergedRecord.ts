import { mergeRecordVersions } from '@/domain/sync/mergeRecordVersions';
import { hasUnseenEdits, listPhotoNames } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import {
  confirmDeletion,
  removeDeletedRecords,
  selectDeletedRecords,
  upsertDeletedRecord,
} from './deletedRecords';
import { upsertStoredRecord, type LocalVersion } from './recordRows';
import { EMPTY_WRITE_RESULT, type WriteResult } from './writeContext';

/** Returns true when it changed the record or its retained content. */
async function mergeIntoTombstone(
  connection: SqlConnection,
  tombstone: StoredRecord,
  incoming: StoredRecord,
  now: Date
): Promise<boolean> {
  const merged = mergeRecordVersions(tombstone, incoming);
  const [retained] = await selectDeletedRecords(connection, [tombstone.id]);
  const addRetainedEdits = (record: StoredRecord): StoredRecord =>
    retained ? mergeRecordVersions(retained, record) : record;

  if (!merged.deleted) {
    await upsertStoredRecord(connection, addRetainedEdits(merged));
    await removeDeletedRecords(connection, [merged.id]);
    return true;
  }
  if (!incoming.deleted) {
    const content = addRetainedEdits(incoming);
    const hasNewEdits =
      content !== retained &&
      hasUnseenEdits(incoming, tombstone) &&
      !getRecordRules(incoming.recordType).isDisposable;
    if (hasNewEdits) {
      await upsertDeletedRecord(connection, content, tombstone, now);
    }
    return hasNewEdits;
  }

  if (retained) {
    await confirmDeletion(connection, retained, incoming, now);
  }
  if (merged !== tombstone) {
    await upsertStoredRecord(connection, merged);
  }
  return retained !== undefined || merged !== tombstone;
}

async function mergeIntoLiveRecord(
  connection: SqlConnection,
  { record, isUnsyncedEdit }: LocalVersion,
  incoming: StoredRecord,
  now: Date
): Promise<boolean> {
  const merged = mergeRecordVersions(record, incoming, { isConcurrent: isUnsyncedEdit });
  if (merged === record) {
    return false;
  }
  if (merged.deleted && !getRecordRules(record.recordType).isDisposable) {
    await upsertDeletedRecord(connection, record, merged, now);
  }
  await upsertStoredRecord(connection, merged);
  return true;
}

/** Stores the merge of `local` and `incoming`, and retains any content that a tombstone removes. */
export async function storeMergedRecord(
  connection: SqlConnection,
  local: LocalVersion | undefined,
  incoming: StoredRecord,
  now: Date
): Promise<WriteResult> {
  const recordTypes = [incoming.recordType];
  if (!local) {
    await upsertStoredRecord(connection, incoming);
    return { recordTypes, removedPhotoNames: [] };
  }
  if (local.record.changeTag === incoming.changeTag) {
    return EMPTY_WRITE_RESULT;
  }
  const hasChanged = local.record.deleted
    ? await mergeIntoTombstone(connection, local.record, incoming, now)
    : await mergeIntoLiveRecord(connection, local, incoming, now);
  return hasChanged
    ? { recordTypes, removedPhotoNames: listPhotoNames(local.record) }
    : EMPTY_WRITE_RESULT;
}
