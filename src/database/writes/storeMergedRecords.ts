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
import { selectLocalVersions, upsertStoredRecords, type LocalVersion } from '../recordRows';
import { EMPTY_WRITE_RESULT, writeEach, type WriteResult } from './writeContext';

async function mergeIntoTombstone(
  connection: SqlConnection,
  tombstone: StoredRecord,
  incoming: StoredRecord,
  now: Date
): Promise<StoredRecord | null> {
  const merged = mergeRecordVersions(tombstone, incoming);
  const [retained] = await selectDeletedRecords(connection, [tombstone.id]);
  const addRetainedEdits = (record: StoredRecord): StoredRecord =>
    retained ? mergeRecordVersions(retained, record) : record;

  if (!merged.deleted) {
    await removeDeletedRecords(connection, [merged.id]);
    return addRetainedEdits(merged);
  }
  if (!incoming.deleted) {
    const content = addRetainedEdits(incoming);
    const hasNewEdits =
      content !== retained &&
      hasUnseenEdits(incoming, tombstone) &&
      !getRecordRules(incoming.recordType).isDisposable;
    if (!hasNewEdits) {
      return null;
    }
    await upsertDeletedRecord(connection, content, tombstone, now);
    return tombstone;
  }

  if (retained) {
    await confirmDeletion(connection, retained, incoming, now);
  }
  return retained || merged !== tombstone ? merged : null;
}

/**
 * Returns the merge of `local` and `incoming` for the caller to store, and retains any content that
 * a tombstone removes. Null means that neither the record nor its retained content changes.
 */
export async function mergeIncomingRecord(
  connection: SqlConnection,
  local: LocalVersion | undefined,
  incoming: StoredRecord,
  now: Date
): Promise<StoredRecord | null> {
  if (!local) {
    return incoming;
  }
  const { record, isUnsyncedEdit } = local;
  if (record.changeTag === incoming.changeTag) {
    return null;
  }
  if (record.deleted) {
    return mergeIntoTombstone(connection, record, incoming, now);
  }
  const merged = mergeRecordVersions(record, incoming, { isConcurrent: isUnsyncedEdit });
  if (merged.deleted && !getRecordRules(record.recordType).isDisposable) {
    await upsertDeletedRecord(connection, record, merged, now);
  }
  return merged === record ? null : merged;
}

interface IncomingRecord {
  id: string;
  /** Receives the record or tombstone that this device has under `id`. */
  buildRecord: (localRecord: StoredRecord | undefined) => StoredRecord;
}

/** Merges `incomingRecords` into the stored ones, in order. Several can have the same id. */
export async function storeMergedRecords(
  connection: SqlConnection,
  incomingRecords: IncomingRecord[],
  now: Date
): Promise<WriteResult> {
  const localVersions = await selectLocalVersions(
    connection,
    incomingRecords.map(({ id }) => id)
  );
  const changedRecords = new Map<string, StoredRecord>();
  const result = await writeEach(incomingRecords, async ({ id, buildRecord }) => {
    const previousRecord = changedRecords.get(id);
    if (previousRecord) {
      await upsertStoredRecords(connection, [previousRecord]);
    }
    const local = (
      previousRecord ? await selectLocalVersions(connection, [id]) : localVersions
    ).get(id);
    const record = await mergeIncomingRecord(connection, local, buildRecord(local?.record), now);
    if (!record) {
      return EMPTY_WRITE_RESULT;
    }
    if (record !== local?.record) {
      changedRecords.set(id, record);
    }
    return {
      recordTypes: [record.recordType],
      removedPhotoNames: local ? listPhotoNames(local.record) : [],
    };
  });
  await upsertStoredRecords(connection, [...changedRecords.values()]);
  return result;
}
