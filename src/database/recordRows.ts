import { normalizeSearchText } from '@/domain/records/searchText';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { SqlConnection, SqlValue } from '@/services/core';

export interface RecordRow {
  id: string;
  record_type: string;
  child_id: string;
  parent_id: string | null;
  updated_at: number;
  change_tag: string;
  ancestor_tags: string;
  deleted: number;
  sort_key: SqlValue;
  search_text: string | null;
  payload: string;
}

export function toStoredRecord(row: RecordRow): StoredRecord {
  return {
    ...(JSON.parse(row.payload) as object),
    id: row.id,
    recordType: row.record_type,
    childId: row.child_id,
    parentId: row.parent_id,
    updatedAt: new Date(row.updated_at).toISOString(),
    changeTag: row.change_tag,
    ancestorTags: JSON.parse(row.ancestor_tags) as string[],
    deleted: row.deleted === 1,
  };
}

export function toRecordRow(record: StoredRecord): RecordRow {
  const { id, recordType, childId, parentId, ...versionedFields } = record;
  const { updatedAt, changeTag, ancestorTags, deleted, ...payload } = versionedFields;
  const { sortField, searchFields = [] } = getRecordRules(recordType);
  const sortKey = payload[sortField];
  return {
    id,
    record_type: recordType,
    child_id: childId,
    parent_id: parentId,
    updated_at: Date.parse(updatedAt),
    change_tag: changeTag,
    ancestor_tags: JSON.stringify(ancestorTags),
    deleted: Number(deleted),
    sort_key: typeof sortKey === 'string' || typeof sortKey === 'number' ? sortKey : null,
    search_text: normalizeSearchText(searchFields.map(field => payload[field]).join(' ')),
    payload: JSON.stringify(payload),
  };
}

/** Returns the record or tombstone with `id`, whether or not it is visible. */
export async function selectStoredRecord(
  connection: SqlConnection,
  id: string
): Promise<StoredRecord | null> {
  const [row] = await connection.selectRows<RecordRow>('SELECT * FROM records WHERE id = ?', [id]);
  return row ? toStoredRecord(row) : null;
}

interface LocalVersion {
  record: StoredRecord;
  /** True when this device wrote the version. */
  isLocalEdit: boolean;
}

/** Returns the stored records and tombstones among `ids`, by id. */
export async function selectLocalVersions(
  connection: SqlConnection,
  ids: string[]
): Promise<Map<string, LocalVersion>> {
  const rows = await connection.selectRows<RecordRow & { is_local_edit: number }>(
    'SELECT * FROM records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)]
  );
  return new Map(
    rows.map(row => [row.id, { record: toStoredRecord(row), isLocalEdit: row.is_local_edit === 1 }])
  );
}

export async function countStoredRecords(connection: SqlConnection): Promise<number> {
  const [row] = await connection.selectRows<{ row_count: number }>(
    'SELECT count(*) AS row_count FROM records',
    []
  );
  return row?.row_count ?? 0;
}

/** Returns up to `limit` records and tombstones that were first stored after `previousId`. */
export async function selectStoredRecordsAfter(
  connection: SqlConnection,
  previousId: string | null,
  limit: number
): Promise<StoredRecord[]> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT * FROM records WHERE rowid > ifnull((SELECT rowid FROM records WHERE id = ?), 0)
     ORDER BY rowid LIMIT ?`,
    [previousId, limit]
  );
  return rows.map(toStoredRecord);
}

/** Stores `record` with the version fields that it already has. */
export function upsertStoredRecord(
  connection: SqlConnection,
  record: StoredRecord,
  { isLocalEdit } = { isLocalEdit: false }
): Promise<void> {
  const row = {
    ...toRecordRow(record),
    is_local_edit: Number(isLocalEdit),
    ...(record.deleted && { deletion_staged: 0 }),
  };
  const columns = Object.keys(row);
  return connection.runStatement(
    `INSERT INTO records (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map(name => `${name} = excluded.${name}`).join()}`,
    Object.values(row)
  );
}
