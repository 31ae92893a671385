import {
  findAllergyConflicts,
  groupDuplicateAllergies,
} from '@/domain/children/duplicateAllergies';
import { splitUnits } from '@/domain/records/mergeUnits';
import type { DisputedRecord } from '@/domain/sync/conflicts';
import type { FieldConflict } from '@/schemas/recordEnvelope';
import type { FamilyRecord } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { selectRecordPage, VISIBLE_CONDITION } from '../recordQueries';
import { parseRecordRow, type RecordRow } from '../recordRows';
import { requireLiveRecord, writeUnitValues } from './recordWrites';
import { updateReferences } from './relocateRecords';
import { writeEach, type WriteContext, type WriteResult } from './writeContext';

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

export interface ConflictResolution {
  recordIds: string[];
  unitKey: string;
  /** The fields of the chosen option. */
  fields: object;
}

/** Writes the chosen value of one unit, even if it is the value that a record already shows. */
export function resolveConflict(
  context: WriteContext,
  { recordIds, unitKey, fields }: ConflictResolution
): Promise<WriteResult> {
  return writeEach(recordIds, async id => {
    const record = await requireLiveRecord(context.connection, id);
    const value = splitUnits({ ...record, ...fields }).get(unitKey);
    const result = await writeUnitValues(context, record, new Map([[unitKey, value]]));
    // Only the shown value of a disputed reference has followed its restored record.
    await updateReferences(context, [await requireLiveRecord(context.connection, id)]);
    return result;
  });
}
