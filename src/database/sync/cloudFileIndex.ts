import { TRANSFER_PRIORITIES } from '@/schemas/recordDefinition';
import type { SqlConnection } from '@/services/core';
import type { CloudFile } from '@/services/sync';

import { getLiveId, selectSuccessors } from '../successorIds';
import { NOT_DEFERRED_CONDITION } from './deferredTransfers';
import { SELECT_MISSING_RECORDS, SELECT_UNVERIFIED_CHILD_IDS } from './missingRecords';

/** `incompatible` is merged but needs a later release. `dismissed` is corrupt and acknowledged. */
type RecordFileStatus = 'unread' | 'merged' | 'incompatible' | 'corrupt' | 'dismissed';

/** A `truncated` photo is not downloaded again until its revision changes. */
type PhotoFileStatus = 'listed' | 'truncated';

/** This device's knowledge of one cloud file. */
export interface IndexedFile extends CloudFile {
  recordId: string;
  /** Null for a photo. */
  recordType: string | null;
  childId: string | null;
  status: RecordFileStatus | PhotoFileStatus;
  /** The version that the file holds, once it has been read. */
  changeTag: string | null;
}

const SELECT_FILES = `SELECT id, name, revision, size, record_id AS recordId,
  record_type AS recordType, child_id AS childId, status, change_tag AS changeTag FROM cloud_files`;

export function upsertIndexedFiles(connection: SqlConnection, files: IndexedFile[]): Promise<void> {
  return connection.runStatement(
    `INSERT INTO cloud_files
       (id, name, revision, size, record_id, record_type, child_id, status, change_tag)
     SELECT value ->> 'id', value ->> 'name', value ->> 'revision', value ->> 'size',
       value ->> 'recordId', value ->> 'recordType', value ->> 'childId', value ->> 'status',
       value ->> 'changeTag'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET revision = excluded.revision, size = excluded.size,
       status = excluded.status, change_tag = excluded.change_tag, is_deferred = 0`,
    [JSON.stringify(files)]
  );
}

export function deleteIndexedFiles(connection: SqlConnection, fileIds: string[]): Promise<void> {
  return connection.runStatement(
    'DELETE FROM cloud_files WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)]
  );
}

/** Returns the indexed revisions of `fileIds`, by file id. */
export async function selectRevisions(
  connection: SqlConnection,
  fileIds: string[]
): Promise<Map<string, string>> {
  const rows = await connection.selectRows<{ id: string; revision: string }>(
    'SELECT id, revision FROM cloud_files WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)]
  );
  return new Map(rows.map(row => [row.id, row.revision]));
}

export async function selectFileIdsAfter(
  connection: SqlConnection,
  previousFileId: string,
  limit: number
): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>(
    'SELECT id FROM cloud_files WHERE id > ? ORDER BY id LIMIT ?',
    [previousFileId, limit]
  );
  return rows.map(row => row.id);
}

/** Returns the record files and photos of `recordIds`, in the same order on every device. */
export function selectFilesOfRecords(
  connection: SqlConnection,
  recordIds: string[]
): Promise<IndexedFile[]> {
  return connection.selectRows(
    `${SELECT_FILES} WHERE record_id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(recordIds)]
  );
}

/** Returns the unread files of highest priority that this run has not deferred. */
export function selectUnreadFiles(
  connection: SqlConnection,
  limit: number
): Promise<IndexedFile[]> {
  return connection.selectRows(
    `${SELECT_FILES} WHERE status = 'unread' AND ${NOT_DEFERRED_CONDITION}
     ORDER BY priority LIMIT ?`,
    [limit]
  );
}

/** Returns a deleted child's corrupt files, and their photos, that no tombstone will overwrite. */
export function selectOrphanedFiles(connection: SqlConnection): Promise<IndexedFile[]> {
  return connection.selectRows(
    `${SELECT_FILES} WHERE record_id IN (
       SELECT record_id FROM cloud_files AS file WHERE status IN ('corrupt', 'dismissed')
         AND EXISTS (SELECT 1 FROM records WHERE id = file.child_id AND deleted = 1)
         AND NOT EXISTS (SELECT 1 FROM records WHERE id = file.record_id))`,
    []
  );
}

/** Returns the children whose allergies may be missing, or have a file that is unread or corrupt. */
export async function selectIncompleteChildIds(connection: SqlConnection): Promise<string[]> {
  // `priority` is indexed, and `record_type` is not.
  const rows = await connection.selectRows<{ child_id: string }>(
    `SELECT child_id FROM cloud_files WHERE status IN ('unread', 'corrupt') AND priority = ?
     UNION SELECT child_id FROM (${SELECT_MISSING_RECORDS}) WHERE record_type = 'allergy'
     UNION ${SELECT_UNVERIFIED_CHILD_IDS}
     ORDER BY 1`,
    [TRANSFER_PRIORITIES.indexOf('allergies')]
  );
  // A file's name and a missing record keep the child's id from before a merge or a restoration.
  const childIds = rows.map(row => row.child_id);
  const successors = await selectSuccessors(connection, childIds);
  return childIds.map(id => getLiveId(successors, id));
}

export function dismissCorruptFiles(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    "UPDATE cloud_files SET status = 'dismissed' WHERE status = 'corrupt'",
    []
  );
}
