import { upgradeStoredRecord } from '@/domain/records/parseRecord';
import { hasReadableVersions } from '@/domain/sync/conflicts';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import {
  selectStoredRecord,
  toRecordRow,
  toStoredRecord,
  upsertStoredRecord,
  type RecordRow,
} from './recordRows';
import { groupDeletedRecords } from './writes/deletedRecords';
import { mergeIncomingRecord } from './writes/storeMergedRecords';

/**
 * Merges each format 1 conflict copy into its record, where the differing fields become conflicts.
 * A copy whose record is deleted moves to Recently deleted, with a notice.
 */
async function mergeConflictCopies(connection: SqlConnection): Promise<void> {
  const rows = await connection.selectRows<{ record: string }>(
    'SELECT record FROM conflict_copies ORDER BY id',
    []
  );
  for (const row of rows) {
    const copy = upgradeStoredRecord(JSON.parse(row.record) as StoredRecord);
    const record = await selectStoredRecord(connection, copy.id);
    const local = record
      ? { record: upgradeStoredRecord(record), isUnsyncedEdit: true }
      : undefined;
    const merged = await mergeIncomingRecord(connection, local, copy, new Date(copy.updatedAt));
    if (merged) {
      await upsertStoredRecord(connection, merged);
    }
  }
  await groupDeletedRecords(connection);
  await connection.executeScript('DROP TABLE conflict_copies');
}

/** Finds the conflicts in the version data that this device received while it ran format 1. */
async function deriveReceivedConflicts(connection: SqlConnection): Promise<void> {
  const rows = await connection.selectRows<RecordRow>(
    'SELECT * FROM records WHERE versions IS NOT NULL',
    []
  );
  for (const record of rows.map(toStoredRecord)) {
    const versions = hasReadableVersions(record) ? record.versions : undefined;
    const row = toRecordRow({ ...record, versions });
    await connection.runStatement('UPDATE records SET conflicts = ?, versions = ? WHERE id = ?', [
      row.conflicts,
      row.versions,
      row.id,
    ]);
  }
}

export async function migrateConflicts(connection: SqlConnection): Promise<void> {
  await deriveReceivedConflicts(connection);
  await mergeConflictCopies(connection);
}
