import {
  findAllergyConflicts,
  groupDuplicateAllergies,
} from '@/domain/children/duplicateAllergies';
import type { DisputedRecord } from '@/domain/sync/conflicts';
import type { FieldConflict } from '@/schemas/recordEnvelope';
import type { FamilyRecord } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { selectRecordPage, VISIBLE_CONDITION } from '../recordQueries';
import { parseRecordRow, type RecordRow } from '../recordRows';

/** Includes every medicine, because identical ones are told apart by their position among all. */
async function selectReferencedRecords(
  connection: SqlConnection,
  conflicts: FieldConflict[]
): Promise<FamilyRecord[]> {
  if (conflicts.length === 0) {
    return [];
  }
  const values = conflicts.flatMap(({ options }) =>
    options.flatMap(option => Object.values(option.fields))
  );
  const rows = await connection.selectRows<RecordRow>(
    `SELECT * FROM records WHERE deleted = 0 AND record_type = 'medicine' AND parent_id IS NULL
     UNION SELECT * FROM records WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)]
  );
  return rows.flatMap(row => parseRecordRow(row) ?? []);
}

/** Returns the visible records that have a conflict, allergies first and then the newest. */
export async function selectDisputedRecords(connection: SqlConnection): Promise<DisputedRecord[]> {
  const { records: allergies } = await selectRecordPage(connection, { recordType: 'allergy' });
  const rows = await connection.selectRows<RecordRow>(
    `SELECT * FROM records INDEXED BY disputed_records
     WHERE conflicts IS NOT NULL AND record_type != 'allergy' AND ${VISIBLE_CONDITION}
     ORDER BY updated_at DESC`,
    []
  );
  const disputes = [
    ...groupDuplicateAllergies(allergies).map(group => ({
      record: group[0]!,
      recordIds: group.map(allergy => allergy.id),
      conflicts: findAllergyConflicts(group),
    })),
    ...rows
      .flatMap(row => parseRecordRow(row) ?? [])
      .map(record => ({ record, recordIds: [record.id], conflicts: record.conflicts ?? [] })),
  ].filter(({ conflicts }) => conflicts.length > 0);
  const referencedRecords = await selectReferencedRecords(
    connection,
    disputes.flatMap(dispute => dispute.conflicts)
  );
  return disputes.map(dispute => ({ id: dispute.record.id, ...dispute, referencedRecords }));
}
