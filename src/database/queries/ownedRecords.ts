import type { OwnedRecord } from '@/domain/records/derivedIds';
import type { SqlConnection } from '@/services/core';

/** Returns the live records that a deletion of the record with `ownerId` would also remove. */
export function selectOwnedRecords(
  connection: SqlConnection,
  ownerId: string
): Promise<OwnedRecord[]> {
  return connection.selectRows(
    `SELECT id, record_type AS recordType, child_id AS childId, parent_id AS parentId FROM records
     WHERE (deleted = 0 AND child_id = ?1 AND id != ?1) OR (deleted = 0 AND parent_id = ?1)`,
    [ownerId]
  );
}
