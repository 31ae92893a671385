import type { DeletionPreview, RecordCounts } from '@/domain/sync/deletedItem';
import { MERGED_PARENT_ID } from '@/schemas/recordEnvelope';
import { getRecordRules, RECORD_TYPES } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

interface CountRow {
  record_type: string;
  is_shared: number;
  row_count: number;
}

function toRecordCounts(rows: CountRow[]): RecordCounts {
  return Object.fromEntries(rows.map(row => [row.record_type, row.row_count]));
}

/** Counts the records that the deletion of the child with `childId` would remove or pass on. */
export async function selectDeletionPreview(
  connection: SqlConnection,
  childId: string
): Promise<DeletionPreview> {
  const sharedFields = RECORD_TYPES.map(type => [type, getRecordRules(type).sharedWithField]);
  const rows = await connection.selectRows<CountRow>(
    `SELECT record_type, count(*) AS row_count, EXISTS (
       SELECT 1 FROM json_each(records.payload -> (? ->> records.record_type)) AS sibling_id
       CROSS JOIN records AS sibling ON sibling.id = sibling_id.value
       WHERE sibling.deleted = 0 AND sibling.id != records.child_id) AS is_shared
     FROM records WHERE deleted = 0 AND deletion_staged = 0 AND child_id = ? AND parent_id IS NOT ?
     GROUP BY record_type, is_shared`,
    [JSON.stringify(Object.fromEntries(sharedFields)), childId, MERGED_PARENT_ID]
  );
  return {
    removedCounts: toRecordCounts(rows.filter(row => !row.is_shared)),
    sharedCounts: toRecordCounts(rows.filter(row => row.is_shared)),
  };
}
