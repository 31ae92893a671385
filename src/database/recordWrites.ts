import { validateRecord } from '@/domain/records/parseRecord';
import { buildDelete, type InsertChange, type RecordChange } from '@/domain/records/recordChanges';
import { FAMILY_ID, MAX_ANCESTOR_TAG_COUNT, type StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { Clock, IdGenerator, SqlConnection, SqlValue } from '@/services/core';

import { deleteOwnedConflictCopies } from './conflictCopies';
import { selectStoredRecord, toRecordRow, upsertStoredRecord } from './recordRows';

export interface WriteContext {
  connection: SqlConnection;
  clock: Clock;
  idGenerator: IdGenerator;
}

export interface WriteResult {
  recordTypes: string[];
  /** Photos of the replaced versions. The caller deletes those that nothing references any more. */
  removedPhotoNames: string[];
}

export function mergeWriteResults(results: WriteResult[]): WriteResult {
  return {
    recordTypes: [...new Set(results.flatMap(result => result.recordTypes))],
    removedPhotoNames: results.flatMap(result => result.removedPhotoNames),
  };
}

/** `updated_at` increases even when this device's clock is behind the previous writer's. */
const NEXT_VERSION_ASSIGNMENTS = `
  updated_at = max(?, updated_at + 1),
  change_tag = ?,
  is_local_edit = 1,
  ancestor_tags = json_remove(
    json_insert(ancestor_tags, '$[#]', change_tag), '$[#-${MAX_ANCESTOR_TAG_COUNT + 1}]')`;

function createNextVersionParameters({ clock, idGenerator }: WriteContext): SqlValue[] {
  return [clock.getNow().getTime(), idGenerator.createId()];
}

async function requireLiveRecord(connection: SqlConnection, id: string): Promise<StoredRecord> {
  const record = await selectStoredRecord(connection, id);
  if (!record || record.deleted) {
    throw new Error(`Record id=${id} is missing or deleted`);
  }
  return record;
}

async function updateRecord(
  context: WriteContext,
  id: string,
  fields: object
): Promise<WriteResult> {
  const previousRecord = await requireLiveRecord(context.connection, id);
  // The unparsed record is stored, because parsing drops the fields that a later release added.
  const record = { ...previousRecord, ...fields };
  const { photoNames } = validateRecord(record);
  if (JSON.stringify(record) === JSON.stringify(previousRecord)) {
    return { recordTypes: [], removedPhotoNames: [] };
  }

  const row = toRecordRow(record);
  await context.connection.runStatement(
    `UPDATE records SET child_id = ?, sort_key = ?, search_text = ?, payload = ?,
       ${NEXT_VERSION_ASSIGNMENTS}
     WHERE id = ?`,
    [
      row.child_id,
      row.sort_key,
      row.search_text,
      row.payload,
      ...createNextVersionParameters(context),
      id,
    ]
  );
  return {
    recordTypes: [record.recordType],
    removedPhotoNames: previousRecord.photoNames?.filter(name => !photoNames.includes(name)) ?? [],
  };
}

async function insertRecord(context: WriteContext, change: InsertChange): Promise<WriteResult> {
  const { connection, clock, idGenerator } = context;
  const { id = idGenerator.createId(), recordType, childId, parentId = null, fields } = change;
  if (await selectStoredRecord(connection, id)) {
    return updateRecord(context, id, fields);
  }
  const ownerId = parentId ?? childId;
  if (ownerId !== id && ownerId !== FAMILY_ID) {
    await requireLiveRecord(connection, ownerId);
  }

  const now = clock.getNow().toISOString();
  const record = validateRecord({
    photoNames: [],
    ...fields,
    id,
    recordType,
    childId,
    parentId,
    schemaVersion: getRecordRules(recordType).version,
    createdAt: now,
    updatedAt: now,
    changeTag: idGenerator.createId(),
    ancestorTags: [],
    deleted: false,
  });
  await upsertStoredRecord(connection, record, { isLocalEdit: true });
  return { recordTypes: [recordType], removedPhotoNames: [] };
}

/** Replaces the record with `id`, and every record that it owns, with tombstones. */
async function deleteRecordTree(context: WriteContext, id: string): Promise<WriteResult> {
  const copyPhotoNames = await deleteOwnedConflictCopies(context.connection, id);
  const condition = `(deleted = 0 AND id = ?)
    OR (deleted = 0 AND child_id = ?) OR (deleted = 0 AND parent_id = ?)`;
  const rows = await context.connection.selectRows<{ record_type: string; photo_names: string }>(
    `SELECT DISTINCT record_type, ifnull(json_extract(payload, '$.photoNames'), '[]') AS photo_names
     FROM records WHERE ${condition}`,
    [id, id, id]
  );
  await context.connection.runStatement(
    `UPDATE records SET deleted = 1, deletion_staged = 0, sort_key = NULL, search_text = NULL,
       payload = '{}', ${NEXT_VERSION_ASSIGNMENTS}
     WHERE ${condition}`,
    [...createNextVersionParameters(context), id, id, id]
  );
  return mergeWriteResults([
    ...rows.map(row => ({
      recordTypes: [row.record_type],
      removedPhotoNames: JSON.parse(row.photo_names) as string[],
    })),
    { recordTypes: [], removedPhotoNames: copyPhotoNames },
  ]);
}

/** Repeats the cascade for each tombstone among `ids` that still owns a record or conflict copy. */
export async function repeatCascades(context: WriteContext, ids: string[]): Promise<WriteResult> {
  const owners = await context.connection.selectRows<{ id: string }>(
    `SELECT id FROM records AS owner
     WHERE id IN (SELECT value FROM json_each(?)) AND deleted = 1 AND (
       EXISTS (SELECT 1 FROM records WHERE deleted = 0 AND child_id = owner.id)
       OR EXISTS (SELECT 1 FROM records WHERE deleted = 0 AND parent_id = owner.id)
       OR EXISTS (SELECT 1 FROM conflict_copies WHERE owner.id IN (child_id, parent_id)))`,
    [JSON.stringify(ids)]
  );
  const deletions = owners.map(owner => buildDelete(owner.id));
  return applyChanges(context, deletions);
}

function applyChange(context: WriteContext, change: RecordChange): Promise<WriteResult> {
  switch (change.kind) {
    case 'insert':
      return insertRecord(context, change);
    case 'update':
      return updateRecord(context, change.id, change.fields);
    case 'delete':
      return deleteRecordTree(context, change.id);
  }
}

export async function applyChanges(
  context: WriteContext,
  changes: RecordChange[]
): Promise<WriteResult> {
  const results: WriteResult[] = [];
  for (const change of changes) {
    results.push(await applyChange(context, change));
  }
  return mergeWriteResults(results);
}
