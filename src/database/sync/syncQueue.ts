import type { SqlConnection } from '@/services/core';

import { NOT_DEFERRED_CONDITION } from './deferredTransfers';

/**
 * Returns queued record ids of the highest priority, without those that this run deferred.
 * Triggers queue a record for comparison whenever it or one of its cloud files changes.
 */
export async function selectQueuedRecordIds(
  connection: SqlConnection,
  limit: number
): Promise<string[]> {
  const rows = await connection.selectRows<{ record_id: string; priority: number }>(
    `SELECT record_id, priority FROM sync_queue WHERE ${NOT_DEFERRED_CONDITION}
     ORDER BY priority LIMIT ?`,
    [limit]
  );
  return rows.filter(row => row.priority === rows[0]?.priority).map(row => row.record_id);
}

export function enqueueRecord(connection: SqlConnection, recordId: string): Promise<void> {
  return connection.runStatement('INSERT OR IGNORE INTO sync_queue (record_id) VALUES (?)', [
    recordId,
  ]);
}

interface ComparedVersion {
  recordId: string;
  /** Null when this device has no version of the record. */
  changeTag: string | null;
}

/** A record that was edited after its comparison stays in the queue. */
export function dequeueRecords(
  connection: SqlConnection,
  versions: ComparedVersion[]
): Promise<void> {
  return connection.runStatement(
    `DELETE FROM sync_queue WHERE record_id IN (
       SELECT value ->> 'recordId' FROM json_each(?)
       LEFT JOIN records ON records.id = value ->> 'recordId'
       WHERE records.change_tag IS value ->> 'changeTag')`,
    [JSON.stringify(versions)]
  );
}

export async function hasAllergyWithoutFile(
  connection: SqlConnection,
  childId: string
): Promise<boolean> {
  const rows = await connection.selectRows(
    `SELECT 1 FROM records WHERE deleted = 0 AND child_id = ? AND record_type = 'allergy'
       AND NOT EXISTS (SELECT 1 FROM cloud_files WHERE record_id = records.id) LIMIT 1`,
    [childId]
  );
  return rows.length > 0;
}
