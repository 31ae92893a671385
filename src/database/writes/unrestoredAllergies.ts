import type { OwnedRecord } from '@/domain/records/derivedIds';
import type { SqlConnection } from '@/services/core';

import { selectSuccessors } from '../successorIds';
import { insertMissingAllergies } from '../sync/missingRecords';

/**
 * Marks the list of each child among `restoredRecords` as incomplete if the child's deletion also
 * removed an allergy of which this device has only the tombstone.
 */
export async function markUnrestoredAllergies(
  connection: SqlConnection,
  restoredRecords: OwnedRecord[]
): Promise<void> {
  for (const child of restoredRecords.filter(record => record.recordType === 'child')) {
    const rows = await connection.selectRows<{ id: string }>(
      `SELECT allergy.id FROM records AS child CROSS JOIN records AS allergy
       WHERE child.id = ? AND child.deleted = 1
         AND allergy.child_id = child.id AND allergy.record_type = 'allergy'
         AND (allergy.change_tag = child.change_tag OR allergy.updated_at > child.updated_at)`,
      [child.id]
    );
    const successors = await selectSuccessors(connection, [child.id, ...rows.map(row => row.id)]);
    await insertMissingAllergies(
      connection,
      rows
        .map(row => successors.get(row.id)!)
        .filter(({ isLive }) => !isLive)
        .map(({ id }) => ({ id, childId: successors.get(child.id)!.id }))
    );
  }
}
