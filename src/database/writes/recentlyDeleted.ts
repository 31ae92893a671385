import { millisecondsInDay } from 'date-fns/constants';

import { findIdSourceOwner, listOwnerIds } from '@/domain/records/derivedIds';
import { parseRecord } from '@/domain/records/parseRecord';
import { RETENTION_DAYS, type DeletedItem } from '@/domain/sync/deletedItem';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import { MERGED_PARENT_ID, type StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection, SqlValue } from '@/services/core';

import { selectDeletedRecords } from './deletedRecords';
import { toStoredRecord, type RecordRow } from '../recordRows';
import { isDeletedId, selectSuccessors } from '../successorIds';
import type { WriteResult } from './writeContext';

const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;

interface GroupRow {
  id: string;
  child_id: string;
  record_counts: string;
  unseen_count: number;
  deleted_at: number;
  notice_count: number;
  retained_from: number;
}

/** Returns the items of Recently deleted: those with an unopened notice, and then the newest. */
export async function selectDeletedItems(
  connection: SqlConnection,
  { hasNotice = false } = {}
): Promise<DeletedItem[]> {
  const condition = hasNotice
    ? 'group_id IN (SELECT group_id FROM deleted_records WHERE retained_from IS NULL)'
    : 'TRUE';
  const groups = await connection.selectRows<GroupRow>(
    `SELECT group_id AS id, min(child_id) AS child_id,
       json_group_object(record_type, row_count) AS record_counts,
       sum(unseen_count) AS unseen_count, min(deleted_at) AS deleted_at,
       sum(notice_count) AS notice_count, max(retained_from) AS retained_from
     FROM (
       SELECT group_id, record_type, min(child_id) AS child_id,
         sum(id != group_id AND parent_id IS NOT '${MERGED_PARENT_ID}') AS row_count,
         sum(is_unseen) AS unseen_count, min(deleted_at) AS deleted_at,
         sum(retained_from IS NULL) AS notice_count, max(retained_from) AS retained_from
       FROM deleted_records WHERE ${condition} GROUP BY group_id, record_type)
     GROUP BY group_id ORDER BY sum(notice_count) > 0 DESC, min(deleted_at) DESC`,
    []
  );
  if (groups.length === 0) {
    return [];
  }
  const ids = groups.flatMap(group => [group.id, group.child_id]);
  const records = await selectDeletedRecords(connection, ids);
  const recordsById = new Map(records.map(record => [record.id, record]));
  const successors = await selectSuccessors(connection, [...ids, ...records.flatMap(listOwnerIds)]);
  const isDeleted = (id: string): boolean => isDeletedId(successors, id);
  // A plan is only deleted with its child, whose tombstone can arrive later.
  const hasDeletedOwner = (record: StoredRecord): boolean =>
    listOwnerIds(record).some(
      id => isDeleted(id) || (id === findIdSourceOwner(record) && successors.get(id)!.id === id)
    );

  return groups.map(group => {
    const record = recordsById.get(group.id);
    const childName = recordsById.get(group.child_id)?.name;
    return {
      id: group.id,
      record: record ? parseRecord(record) : null,
      childId: successors.get(group.child_id)!.id,
      deletedChildName: typeof childName === 'string' ? childName : null,
      ownedCounts: JSON.parse(group.record_counts) as DeletedItem['ownedCounts'],
      unseenCount: group.unseen_count,
      isRestorable: record ? !hasDeletedOwner(record) : !isDeleted(group.id),
      deletedAt: new Date(group.deleted_at).toISOString(),
      expiresAt:
        group.notice_count > 0 ? null : new Date(group.retained_from + RETENTION_MS).toISOString(),
    };
  });
}

/** Returns the items that hold a record among `recordIds`, newest first, and so owners first. */
export async function selectDeletedItemIds(
  connection: SqlConnection,
  recordIds: string[]
): Promise<string[]> {
  const rows = await connection.selectRows<{ group_id: string }>(
    `SELECT group_id FROM deleted_records WHERE id IN (SELECT value FROM json_each(?))
     GROUP BY group_id ORDER BY max(deleted_at) DESC`,
    [JSON.stringify(recordIds)]
  );
  return rows.map(row => row.group_id);
}

/** Starts the retention period of the items with `ids`, whose notice has been opened. */
export function startRetention(connection: SqlConnection, ids: string[], now: Date): Promise<void> {
  return connection.runStatement(
    `UPDATE deleted_records SET retained_from = ?
     WHERE retained_from IS NULL AND group_id IN (SELECT value FROM json_each(?))`,
    [now.getTime(), JSON.stringify(ids)]
  );
}

async function eraseRows(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[]
): Promise<WriteResult> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT *, 0 AS deleted FROM deleted_records WHERE ${condition}
       AND (json_array_length(payload, '$.photoNames') > 0 OR conflicts IS NOT NULL)`,
    parameters
  );
  await connection.runStatement(`DELETE FROM deleted_records WHERE ${condition}`, parameters);
  return { recordTypes: [], removedPhotoNames: rows.map(toStoredRecord).flatMap(listPhotoNames) };
}

/** Erases the item with `id`, and the separately deleted records that it owns. */
export function eraseDeletedItem(connection: SqlConnection, id: string): Promise<WriteResult> {
  return eraseRows(connection, '? IN (group_id, child_id, parent_id)', [id]);
}

/** Erases each item in which the retention period of every record has ended. */
export function eraseExpiredItems(connection: SqlConnection, now: Date): Promise<WriteResult> {
  return eraseRows(
    connection,
    `group_id IN (SELECT group_id FROM deleted_records GROUP BY group_id
       HAVING count(retained_from) = count(*) AND max(retained_from) <= ?)`,
    [now.getTime() - RETENTION_MS]
  );
}
