import { upgradeStoredRecord } from '@/domain/records/parseRecord';
import { hasUnseenEdits } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection, SqlValue } from '@/services/core';

import { CONTENT_COLUMNS, toRecordRow, toStoredRecord, type RecordRow } from '../recordRows';

/** The removal of one of these by another device always gets a notice. */
const NOTIFIED_TYPES = ['child', 'allergy'];

/** Returns the retained content of the deleted records among `ids`. */
export async function selectDeletedRecords(
  connection: SqlConnection,
  ids: string[]
): Promise<StoredRecord[]> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT *, 0 AS deleted FROM deleted_records WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY rowid`,
    [JSON.stringify(ids)]
  );
  return rows.map(row => upgradeStoredRecord(toStoredRecord(row)));
}

export function removeDeletedRecords(connection: SqlConnection, ids: string[]): Promise<void> {
  return connection.runStatement(
    'DELETE FROM deleted_records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)]
  );
}

/** Returns the columns that describe the removal of `record` by another device's `tombstone`. */
function toDeletionColumns(
  record: StoredRecord,
  tombstone: StoredRecord,
  now: Date
): Record<string, SqlValue> {
  const isUnseen = hasUnseenEdits(record, tombstone);
  const hasNotice = isUnseen || NOTIFIED_TYPES.includes(record.recordType);
  return {
    group_id: record.id,
    deletion_tag: tombstone.changeTag,
    deleted_at: Date.parse(tombstone.updatedAt),
    is_unseen: Number(isUnseen),
    retained_from: hasNotice ? null : now.getTime(),
  };
}

/** Retains `record`, which `tombstone` removed. A record that is already retained keeps its group. */
export function upsertDeletedRecord(
  connection: SqlConnection,
  record: StoredRecord,
  tombstone: StoredRecord,
  now: Date
): Promise<void> {
  if (tombstone.isReplaced) {
    return Promise.resolve();
  }
  const recordRow = toRecordRow(record);
  const row = {
    ...Object.fromEntries(CONTENT_COLUMNS.map(column => [column, recordRow[column]])),
    ...toDeletionColumns(record, tombstone, now),
  };
  const columns = Object.keys(row);
  const updatedColumns = [...CONTENT_COLUMNS, 'is_unseen', 'retained_from'];
  return connection.runStatement(
    `INSERT INTO deleted_records (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT DO UPDATE SET ${updatedColumns.map(name => `${name} = excluded.${name}`).join()}`,
    Object.values(row)
  );
}

/** Applies `tombstone` to `record` if a repeated cascade retained it before that was read. */
export function confirmDeletion(
  connection: SqlConnection,
  record: StoredRecord,
  tombstone: StoredRecord,
  now: Date
): Promise<void> {
  const row = toDeletionColumns(record, tombstone, now);
  return connection.runStatement(
    // An unseen record has had its notice, and the tombstone of another cascade adds nothing.
    `UPDATE deleted_records SET ${Object.keys(row)
      .map(name => `${name} = ?`)
      .join()}
     WHERE id = ? AND deletion_tag IS NULL AND NOT (is_unseen AND ?)`,
    [...Object.values(row), record.id, row.is_unseen!]
  );
}

/**
 * Adds each record that its owner's deletion removed to the owner's group. The tombstones of one
 * cascade share a tag, and that of a repeated cascade is later than the owner's. A record whose id
 * is derived from its owner's is never deleted separately.
 */
export async function groupDeletedRecords(connection: SqlConnection): Promise<void> {
  for (const ownerColumn of ['child_id', 'parent_id']) {
    await connection.runStatement(
      `WITH cascaded AS MATERIALIZED (
         SELECT item.id, ifnull((SELECT group_id FROM deleted_records WHERE id = owner.id), owner.id)
           AS owner_group_id
         FROM deleted_records AS item INDEXED BY deleted_group_roots
         CROSS JOIN records AS owner ON owner.id = item.${ownerColumn}
         WHERE item.group_id = item.id AND owner.id != item.id AND owner.deleted = 1
           AND (owner.change_tag = item.deletion_tag OR owner.updated_at < item.deleted_at
             OR item.id GLOB '*-' || owner.id))
       UPDATE deleted_records
       SET group_id = (SELECT owner_group_id FROM cascaded WHERE cascaded.id = group_id)
       WHERE group_id IN (SELECT id FROM cascaded)`,
      []
    );
  }
  // Duplicate allergies are deleted together, and one of them alone can be the milder.
  await connection.runStatement(
    `UPDATE deleted_records SET group_id = duplicate.first_id FROM (
       SELECT id, min(id) OVER (PARTITION BY deletion_tag) AS first_id
       FROM deleted_records INDEXED BY deleted_group_roots
       WHERE group_id = id AND record_type = 'allergy') AS duplicate
     WHERE group_id = duplicate.id AND duplicate.id != duplicate.first_id`,
    []
  );
}
