import { deleteRedundantConflictCopies, insertConflictCopy } from '@/database/conflictCopies';
import { selectLocalVersions, upsertStoredRecord } from '@/database/recordRows';
import {
  mergeWriteResults,
  repeatCascades,
  type WriteContext,
  type WriteResult,
} from '@/database/recordWrites';
import { isLostEdit } from '@/domain/sync/conflict';
import { isNewerVersion } from '@/domain/sync/versionOrder';
import type { StoredRecord } from '@/schemas/recordEnvelope';

function getNewestVersions(records: StoredRecord[]): Map<string, StoredRecord> {
  const versions = new Map<string, StoredRecord>();
  for (const record of records) {
    const otherVersion = versions.get(record.id);
    if (!otherVersion || isNewerVersion(record, otherVersion)) {
      versions.set(record.id, record);
    }
  }
  return versions;
}

/** Merges validated `records` from the cloud or a backup. Call it inside a transaction. */
export async function mergeRecords(
  context: WriteContext,
  records: StoredRecord[]
): Promise<WriteResult> {
  const { connection } = context;
  const incomingVersions = getNewestVersions(records);
  const localVersions = await selectLocalVersions(connection, [...incomingVersions.keys()]);
  const results: WriteResult[] = [];
  const ownerIds: string[] = [];

  for (const record of incomingVersions.values()) {
    const local = localVersions.get(record.id);
    if (local && !isNewerVersion(record, local.record)) {
      continue;
    }
    if (local?.isLocalEdit && isLostEdit(local.record, record)) {
      await insertConflictCopy(connection, local.record);
    }
    await upsertStoredRecord(connection, record);
    results.push({
      recordTypes: [record.recordType],
      removedPhotoNames: local?.record.photoNames ?? [],
    });
    ownerIds.push(record.childId, record.parentId ?? record.childId, record.id);
  }

  results.push(await repeatCascades(context, ownerIds));
  await deleteRedundantConflictCopies(connection);
  return mergeWriteResults(results);
}
