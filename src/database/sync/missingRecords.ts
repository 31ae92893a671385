import { getOriginalId } from '@/domain/records/derivedIds';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { selectSuccessors } from '../successorIds';

/** The `record_type` of a row that stands for a child's allergies, whose ids are unknown. */
const UNVERIFIED_LIST_TYPE = 'allergyList';

/** The child records that arrived without `allergyIds`, and still have none after any restoration. */
const SELECT_UNVERIFIED_CHILDREN = `
  SELECT child.id, child.child_id FROM missing_records AS list CROSS JOIN records AS child
  WHERE list.record_type = '${UNVERIFIED_LIST_TYPE}' AND child.deleted = 0
    AND child.record_type = 'child' AND child.payload -> 'allergyIds' IS NULL
    AND (child.id = list.child_id OR child.id GLOB list.child_id || '-r*')`;

/** A merged child counts for its survivor. */
export const SELECT_UNVERIFIED_CHILD_IDS = `SELECT DISTINCT child_id FROM (${SELECT_UNVERIFIED_CHILDREN})`;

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
    WHERE record_type != '${UNVERIFIED_LIST_TYPE}'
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

interface MissingAllergy {
  id: string;
  childId: string;
}

export function insertMissingAllergies(
  connection: SqlConnection,
  allergies: MissingAllergy[]
): Promise<void> {
  return connection.runStatement(
    `INSERT OR IGNORE INTO missing_records (id, record_type, child_id)
     SELECT value ->> 'id', 'allergy', value ->> 'childId' FROM json_each(?)`,
    [JSON.stringify(allergies)]
  );
}

/** Returns the allergies that this device knows of and lacks, and that their child does not name. */
export function selectUnnamedMissingAllergies(
  connection: SqlConnection
): Promise<MissingAllergy[]> {
  return connection.selectRows(
    `SELECT id, child_id AS childId FROM (
       SELECT id, child_id FROM missing_records WHERE record_type = 'allergy'
       UNION SELECT record_id, child_id FROM cloud_files
       WHERE status IN ('unread', 'corrupt') AND record_type = 'allergy'
     ) AS allergy
     WHERE NOT EXISTS (SELECT 1 FROM records WHERE id = allergy.id)
       AND NOT ${buildNamedAllergyCondition('allergy')}`,
    []
  );
}

/** Returns the ids of the child records, merged ones included, whose allergy lists are unverified. */
export async function selectUnverifiedListIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>(SELECT_UNVERIFIED_CHILDREN, []);
  return rows.map(row => row.id);
}

/**
 * Returns the children among the cloud's `records` who may come from a format 1 release. Such a child
 * names no allergies, and a cloud can list their files after the child's.
 */
export function listFormat1ChildIds(records: StoredRecord[]): string[] {
  const children = records.filter(
    record => record.recordType === 'child' && !record.deleted && !record.allergyIds
  );
  // Every later release inserts `weightEntry`. An edit of the weight adds it to a format 1 child too,
  // who is then indistinguishable from a later child without allergies.
  return children
    .filter(
      child => child.weightEntry === undefined || child.versions?.units['weightKg+weightEntry']
    )
    .map(child => child.id);
}

/** Marks the allergy list of each of `childIds` who is new to this device. Call it before the merge. */
export async function insertUnverifiedLists(
  connection: SqlConnection,
  childIds: string[]
): Promise<void> {
  const successors = await selectSuccessors(connection, childIds);
  for (const id of childIds.filter(childId => !successors.get(childId)!.isLive)) {
    await connection.runStatement(
      "INSERT OR IGNORE INTO missing_records (id, record_type, child_id) VALUES (?1 || '-' || ?2, ?1, ?2)",
      [UNVERIFIED_LIST_TYPE, getOriginalId(id)]
    );
  }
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
