import type { SqlConnection } from '@/services/core';

/**
 * The records that are known to exist, but that neither this device nor the cloud's listing holds:
 * the allergies that a child names, and the files that left the cloud before they were read.
 */
export const SELECT_MISSING_RECORDS = `
  SELECT id, record_type, child_id FROM (
    SELECT allergy.value AS id, 'allergy' AS record_type, child.child_id
    FROM records AS child, json_each(child.payload, '$.allergyIds') AS allergy
    WHERE child.deleted = 0 AND child.record_type = 'child'
    UNION ALL SELECT id, record_type, child_id FROM missing_records
  ) AS expected
  WHERE NOT EXISTS (SELECT 1 FROM records WHERE id = expected.id)
    AND NOT EXISTS (SELECT 1 FROM records WHERE id = expected.child_id AND deleted = 1)
    AND NOT EXISTS (SELECT 1 FROM cloud_files INDEXED BY cloud_files_by_record
      WHERE record_id = expected.id AND status IN ('unread', 'corrupt'))`;

/** Stores the records of those `removedFileIds` that this device never read. */
export function insertMissingRecords(
  connection: SqlConnection,
  removedFileIds: string[]
): Promise<void> {
  return connection.runStatement(
    `INSERT OR IGNORE INTO missing_records (id, record_type, child_id)
     SELECT record_id, record_type, child_id FROM json_each(?) AS removed
     CROSS JOIN cloud_files ON cloud_files.id = removed.value
     WHERE status IN ('unread', 'corrupt')`,
    [JSON.stringify(removedFileIds)]
  );
}

export function deleteReceivedMissingRecords(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    'DELETE FROM missing_records WHERE EXISTS (SELECT 1 FROM records WHERE id = missing_records.id)',
    []
  );
}

export function dismissMissingRecords(connection: SqlConnection): Promise<void> {
  return connection.runStatement('DELETE FROM missing_records', []);
}
