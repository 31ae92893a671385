import { groupDuplicateAllergies } from '@/domain/children/duplicateAllergies';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { parseRecordRow, type RecordRow } from '../recordRows';

/**
 * Returns the ids of the other allergies that are shown as one with `record`. An edit or a deletion
 * applies to all of them.
 */
export async function selectDuplicateIds(
  connection: SqlConnection,
  { id, recordType, childId }: StoredRecord
): Promise<string[]> {
  if (recordType !== 'allergy') {
    return [];
  }
  const rows = await connection.selectRows<RecordRow>(
    "SELECT * FROM records WHERE deleted = 0 AND child_id = ? AND record_type = 'allergy'",
    [childId]
  );
  const allergies = rows.map(parseRecordRow).filter(record => record?.recordType === 'allergy');
  return groupDuplicateAllergies(allergies)
    .map(group => group.map(allergy => allergy.id))
    .filter(ids => ids.includes(id))
    .flat()
    .filter(otherId => otherId !== id);
}
