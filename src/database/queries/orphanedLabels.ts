import type { ProductLabel } from '@/schemas/product';
import type { SqlConnection } from '@/services/core';

import { CONTENT_COLUMNS, parseRecordRow, type RecordRow } from '../recordRows';

/**
 * Returns the labels that the removal of a star deleted without having seen them, and those of a
 * star whose removal can still be undone.
 */
export async function selectOrphanedLabels(connection: SqlConnection): Promise<ProductLabel[]> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT ${CONTENT_COLUMNS.join()}, 0 AS deleted FROM deleted_records
     WHERE record_type = 'productLabel' AND is_unseen
     UNION ALL
     SELECT ${CONTENT_COLUMNS.join()}, deleted FROM records
     WHERE deleted = 0 AND record_type = 'productLabel'
       AND parent_id IN (SELECT id FROM records WHERE deletion_staged = 1)`,
    []
  );
  return rows.map(parseRecordRow).filter(record => record?.recordType === 'productLabel');
}
