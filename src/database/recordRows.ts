import { parseRecord } from '@/domain/records/parseRecord';
import { normalizeSearchText } from '@/domain/records/searchText';
import { findConflicts } from '@/domain/sync/conflicts';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules, type FamilyRecord } from '@/schemas/records';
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
  /** Derived from `versions`, so that screens never parse those. Null without a conflict. */
  conflicts: string | null;
  versions: string | null;
}

/** The columns that `records` and `deleted_records` share. */
export const CONTENT_COLUMNS = [
  'id',
  'record_type',
  'child_id',
  'parent_id',
  'updated_at',
  'change_tag',
  'ancestor_tags',
  'payload',
  'conflicts',
  'versions',
] as const;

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
    ...(row.versions && { versions: JSON.parse(row.versions) as StoredRecord['versions'] }),
  };
}

/** Returns the record that screens read, with its conflicts, or null if it is unreadable. */
export function parseRecordRow(row: RecordRow): FamilyRecord | null {
  const record = toStoredRecord(row);
  return parseRecord(row.conflicts ? { ...record, conflicts: JSON.parse(row.conflicts) } : record);
}

export function toRecordRow(record: StoredRecord): RecordRow {
  const { id, recordType, childId, parentId, ...versionedFields } = record;
  const { updatedAt, changeTag, ancestorTags, deleted, versions, ...payload } = versionedFields;
  // A caller can copy its fields from a queried record.
  delete payload.conflicts;
  const conflicts = findConflicts(record);
  const { sortField, searchFields = [], getSearchText } = getRecordRules(recordType);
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
    search_text: normalizeSearchText(
      [...searchFields.map(field => payload[field]), getSearchText?.(payload)].join(' ').trim()
    ),
    payload: JSON.stringify(payload),
    conflicts: conflicts.length > 0 ? JSON.stringify(conflicts) : null,
    versions: versions ? JSON.stringify(versions) : null,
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

/** Returns the records among `ids` that are not tombstones, whether or not they are visible. */
export async function selectLiveRecords(
  connection: SqlConnection,
  ids: string[]
): Promise<StoredRecord[]> {
  const rows = await connection.selectRows<RecordRow>(
    'SELECT * FROM records WHERE id IN (SELECT value FROM json_each(?)) AND NOT deleted',
    [JSON.stringify(ids)]
  );
  return rows.map(toStoredRecord);
}

export interface LocalVersion {
  record: StoredRecord;
  /** True for an edit that this device made in format 1 and has not uploaded. */
  isUnsyncedEdit: boolean;
}

/** Returns the stored records and tombstones among `ids`, by id. */
export async function selectLocalVersions(
  connection: SqlConnection,
  ids: string[]
): Promise<Map<string, LocalVersion>> {
  const rows = await connection.selectRows<RecordRow & { is_unsynced_edit: number | null }>(
    `SELECT records.*, unsynced_tag = ifnull(versions ->> 'baseTag', change_tag) AS is_unsynced_edit
     FROM records LEFT JOIN sync_queue ON record_id = id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)]
  );
  return new Map(
    rows.map(row => [
      row.id,
      { record: toStoredRecord(row), isUnsyncedEdit: row.is_unsynced_edit === 1 },
    ])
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

/** Keeps the parameters of one statement below SQLite's limit of 32,766. */
const MAX_UPSERT_ROW_COUNT = 500;

/**
 * Stores `records` with the version fields that they already have. They share a statement, because
 * preparing one, with every index and trigger of the table, costs more than writing a row.
 */
export async function upsertStoredRecords(
  connection: SqlConnection,
  records: StoredRecord[]
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += MAX_UPSERT_ROW_COUNT) {
    const rows = records.slice(offset, offset + MAX_UPSERT_ROW_COUNT).map(toRecordRow);
    const columns = Object.keys(rows[0]!);
    const placeholders = `(${columns.map(() => '?').join()})`;
    await connection.runStatement(
      `INSERT INTO records (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${columns.map(name => `${name} = excluded.${name}`).join()},
         deletion_staged = deletion_staged AND NOT excluded.deleted`,
      rows.flatMap(row => Object.values(row) as SqlValue[])
    );
  }
}

export function upsertStoredRecord(connection: SqlConnection, record: StoredRecord): Promise<void> {
  return upsertStoredRecords(connection, [record]);
}
