import { upgradeStoredRecord } from '@/domain/records/parseRecord';
import type { Conflict } from '@/domain/sync/conflict';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { toStoredRecord, type RecordRow } from './recordRows';

export function insertConflictCopy(connection: SqlConnection, record: StoredRecord): Promise<void> {
  return connection.runStatement(
    'INSERT INTO conflict_copies (record_id, child_id, parent_id, record) VALUES (?, ?, ?, ?)',
    [record.id, record.childId, record.parentId, JSON.stringify(record)]
  );
}

/** Returns every conflict, allergies first and then the newest. */
export async function selectConflicts(connection: SqlConnection): Promise<Conflict[]> {
  const rows = await connection.selectRows<RecordRow & { record: string }>(
    `SELECT records.*, copy.record FROM conflict_copies AS copy
     CROSS JOIN records ON records.id = copy.record_id
     ORDER BY record_type = 'allergy' DESC, copy.id DESC`,
    []
  );
  return rows.map(row => {
    const losingRecord = upgradeStoredRecord(JSON.parse(row.record) as StoredRecord);
    const id = `${losingRecord.id}.${losingRecord.changeTag}`;
    return { id, losingRecord, currentRecord: toStoredRecord(row) };
  });
}

export function deleteConflictCopy(connection: SqlConnection, record: StoredRecord): Promise<void> {
  return connection.runStatement(
    "DELETE FROM conflict_copies WHERE record_id = ? AND record ->> 'changeTag' = ?",
    [record.id, record.changeTag]
  );
}

/** Deletes the copies of lost deletions whose records have since been deleted after all. */
export function deleteRedundantConflictCopies(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    `DELETE FROM conflict_copies WHERE record ->> 'deleted'
       AND EXISTS (SELECT 1 FROM records WHERE records.id = record_id AND deleted = 1)`,
    []
  );
}

/**
 * Deletes the copies that the record with `ownerId` owns, and returns their photo names. Its own
 * copies are kept if it is already a tombstone, because they are the edits that lost to it.
 */
export async function deleteOwnedConflictCopies(
  connection: SqlConnection,
  ownerId: string
): Promise<string[]> {
  const condition = `child_id = ? OR parent_id = ?
    OR record_id = (SELECT id FROM records WHERE id = ? AND deleted = 0)`;
  const parameters = [ownerId, ownerId, ownerId];
  const photos = await connection.selectRows<{ value: string }>(
    `SELECT value FROM conflict_copies, json_each(record, '$.photoNames') WHERE ${condition}`,
    parameters
  );
  await connection.runStatement(`DELETE FROM conflict_copies WHERE ${condition}`, parameters);
  return photos.map(photo => photo.value);
}
