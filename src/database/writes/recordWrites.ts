import type { UnitValues } from '@/domain/records/mergeUnits';
import { validateRecord } from '@/domain/records/parseRecord';
import {
  buildMove,
  type InsertChange,
  type RecordChange,
  type UpdateChange,
} from '@/domain/records/recordChanges';
import { isMergeableType } from '@/domain/sync/duplicateRecords';
import { editRecord, findEditedUnits, findUnseenUnitKeys } from '@/domain/sync/editRecord';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import { FAMILY_ID, type StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { groupDeletedRecords } from './deletedRecords';
import { deleteRecordTree } from './deletionCascade';
import { selectDuplicateIds } from './duplicateAllergies';
import { followRecordMerges } from './mergedRecords';
import { selectStoredRecord, upsertStoredRecord } from '../recordRows';
import { followRestorations } from './restoreRecords';
import {
  createNextStamp,
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  type WriteContext,
  type WriteResult,
} from './writeContext';

export async function requireLiveRecord(
  connection: SqlConnection,
  id: string
): Promise<StoredRecord> {
  const record = await selectStoredRecord(connection, id);
  if (!record || record.deleted) {
    throw new Error(`Record id=${id} is missing or deleted`);
  }
  return record;
}

/** Writes a version of each unit in `values`. Those in `unseenKeys` keep their live versions. */
export async function writeUnitValues(
  context: WriteContext,
  previousRecord: StoredRecord,
  values: UnitValues,
  unseenKeys?: string[]
): Promise<WriteResult> {
  if (values.size === 0) {
    return EMPTY_WRITE_RESULT;
  }
  const record = editRecord(
    previousRecord,
    values,
    createNextStamp(context, previousRecord),
    unseenKeys
  );
  validateRecord(record);
  // The unparsed record is stored, because parsing drops the fields that a later release added.
  await upsertStoredRecord(context.connection, record);
  const photoNames = listPhotoNames(record);
  return {
    recordTypes: [record.recordType],
    removedPhotoNames: listPhotoNames(previousRecord).filter(name => !photoNames.includes(name)),
  };
}

async function moveOwnedRecords(
  context: WriteContext,
  parentId: string,
  childId: string
): Promise<WriteResult> {
  if (childId !== FAMILY_ID) {
    await requireLiveRecord(context.connection, childId);
  }
  const rows = await context.connection.selectRows<{ id: string }>(
    'SELECT id FROM records WHERE deleted = 0 AND parent_id = ?',
    [parentId]
  );
  return writeEach(rows, row => updateRecord(context, buildMove(row.id, childId)));
}

async function updateRecord(
  context: WriteContext,
  { id, fields, baseFields = {}, keepsUnseenValues }: UpdateChange
): Promise<WriteResult> {
  const { connection } = context;
  const record = await requireLiveRecord(connection, id);
  const { childId } = validateRecord({ ...record, ...fields });
  const values = findEditedUnits(record, fields, baseFields);
  const unseenKeys = keepsUnseenValues ? findUnseenUnitKeys(record, baseFields) : [];
  const duplicateIds = await selectDuplicateIds(connection, record);
  return mergeWriteResults([
    await writeUnitValues(context, record, values, unseenKeys),
    await writeEach(duplicateIds, async duplicateId =>
      writeUnitValues(context, await requireLiveRecord(connection, duplicateId), values)
    ),
    childId === record.childId ? EMPTY_WRITE_RESULT : await moveOwnedRecords(context, id, childId),
  ]);
}

/** Returns the child that a new record belongs to. It differs from `childId` after a merge. */
async function resolveChildId(
  connection: SqlConnection,
  { id, childId, parentId }: InsertChange
): Promise<string> {
  const ownerId = parentId ?? childId;
  if (ownerId === id || ownerId === FAMILY_ID) {
    return childId;
  }
  const owner = await requireLiveRecord(connection, ownerId);
  return [owner.childId, childId].includes(FAMILY_ID) ? childId : owner.childId;
}

async function insertRecord(context: WriteContext, change: InsertChange): Promise<WriteResult> {
  const { connection, clock, idGenerator } = context;
  const { id = idGenerator.createId(), recordType, parentId = null, fields } = change;
  if (await selectStoredRecord(connection, id)) {
    return updateRecord(context, { kind: 'update', id, fields });
  }

  const now = clock.getNow().toISOString();
  const record = validateRecord({
    photoNames: [],
    ...fields,
    id,
    recordType,
    childId: await resolveChildId(connection, change),
    parentId,
    schemaVersion: getRecordRules(recordType).version,
    createdAt: now,
    updatedAt: now,
    changeTag: idGenerator.createId(),
    ancestorTags: [],
    deleted: false,
  });
  await upsertStoredRecord(connection, record);
  return { recordTypes: [recordType], removedPhotoNames: [] };
}

async function deleteRecord(
  context: WriteContext,
  id: string,
  isReplaced?: boolean
): Promise<WriteResult> {
  const record = await selectStoredRecord(context.connection, id);
  if (!record || record.deleted) {
    return EMPTY_WRITE_RESULT;
  }
  const ids = [id, ...(await selectDuplicateIds(context.connection, record))];
  const changeTag = context.idGenerator.createId();
  const result = await writeEach(ids, treeId =>
    deleteRecordTree(context, treeId, { changeTag, isReplaced })
  );
  if (ids.length > 1) {
    await groupDeletedRecords(context.connection);
  }
  return mergeWriteResults([
    result,
    record.recordType === 'child' ? await followRestorations(context, ids) : EMPTY_WRITE_RESULT,
    isMergeableType(record.recordType) ? await followRecordMerges(context) : EMPTY_WRITE_RESULT,
  ]);
}

function applyChange(context: WriteContext, change: RecordChange): Promise<WriteResult> {
  switch (change.kind) {
    case 'insert':
      return insertRecord(context, change);
    case 'update':
      return updateRecord(context, change);
    case 'delete':
      return deleteRecord(context, change.id, change.isReplaced);
  }
}

export function applyChanges(context: WriteContext, changes: RecordChange[]): Promise<WriteResult> {
  return writeEach(changes, change => applyChange(context, change));
}
