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

/** True for a row of `table` whose id is among the `allergyIds` of its child. */
export function buildNamedAllergyCondition(table: string): string {
  return `EXISTS (SELECT 1 FROM records, json_each(payload, '$.allergyIds') AS named
    WHERE records.id = ${table}.child_id AND named.value = ${table}.id)`;
}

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

/**
 * Deletes the rows of received records, and of allergies that their child names. Otherwise this
 * device would name an allergy again after the user has accepted its absence on another.
 */
export function pruneMissingRecords(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    `DELETE FROM missing_records WHERE EXISTS (SELECT 1 FROM records WHERE id = missing_records.id)
       OR ${buildNamedAllergyCondition('missing_records')}`,
    []
  );
}

export function dismissMissingRecords(connection: SqlConnection): Promise<void> {
  return connection.runStatement('DELETE FROM missing_records', []);
}
