import { listPreviousIds } from '@/domain/records/derivedIds';
import {
  listDuplicateRecordPairs,
  listProfileIds,
  MERGEABLE_TYPES,
  type DuplicateRecordPair,
  type MergeableRecord,
} from '@/domain/sync/duplicateRecords';
import type { SqlConnection } from '@/services/core';

import { VISIBLE_CONDITION } from '../recordQueries';
import { parseRecordRow, toStoredRecord, type RecordRow } from '../recordRows';

/** Returns the medicines, OIT plans and contacts that a child may have twice. */
export async function selectDuplicateRecordPairs(
  connection: SqlConnection
): Promise<DuplicateRecordPair[]> {
  const mergedChildren = await connection.selectRows<{ id: string }>(
    "SELECT id FROM records WHERE deleted = 0 AND record_type = 'child' AND id != child_id",
    []
  );
  const mergedChildIds = mergedChildren.flatMap(({ id }) => [id, ...listPreviousIds(id)]);
  const rows = await connection.selectRows<RecordRow>(
    `SELECT * FROM records
     WHERE record_type IN (SELECT value FROM json_each(?)) AND ${VISIBLE_CONDITION}`,
    [JSON.stringify(MERGEABLE_TYPES)]
  );
  return listDuplicateRecordPairs(
    rows.flatMap(row => {
      const record = parseRecordRow(row) as MergeableRecord | null;
      return record
        ? { record, profileIds: listProfileIds(toStoredRecord(row), mergedChildIds) }
        : [];
    })
  );
}
