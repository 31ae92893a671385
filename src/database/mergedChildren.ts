import { findIdSourceOwner } from '@/domain/records/derivedIds';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { removeDeletedRecords } from './deletedRecords';
import { deleteRecordTree } from './deletionCascade';
import { selectStoredRecord, toStoredRecord, type RecordRow } from './recordRows';
import { applyChanges } from './recordWrites';
import { relocateRecord, relocateRecords, updateReferencesTo } from './relocateRecords';
import { planRestoration, restoreDeletedItem } from './restoreRecords';
import { selectSuccessors } from './successorIds';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  type WriteContext,
  type WriteResult,
} from './writeContext';

/**
 * The `parentId` of a merged child. No record has this id, so every release hides the child,
 * including format 1, which would otherwise show the child without any allergies.
 */
const MERGED_PARENT_ID = 'merged';

export async function selectMergedChildIds(
  connection: SqlConnection,
  survivorId: string
): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM records
     WHERE deleted = 0 AND child_id = ? AND record_type = 'child' AND id != child_id`,
    [survivorId]
  );
  return rows.map(row => row.id);
}

/** A record whose id is derived from the child's is merged with the survivor's, and then deleted. */
async function moveOwnedRecords(context: WriteContext, childId: string): Promise<WriteResult> {
  const { connection } = context;
  const rows = await connection.selectRows<RecordRow>(
    'SELECT * FROM records WHERE deleted = 0 AND child_id = ?1 AND id != ?1',
    [childId]
  );
  const records = rows.map(toStoredRecord);
  const replacedIds = records
    .filter(record => findIdSourceOwner(record) === childId)
    .map(record => record.id);
  const results = [
    await relocateRecords(context, records, await planRestoration(connection, records)),
    await writeEach(replacedIds, id => deleteRecordTree(context, id)),
  ];
  await removeDeletedRecords(connection, replacedIds);

  // The tombstone of such a record can arrive before the merged child.
  const retainedRows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM deleted_records INDEXED BY deleted_group_roots
     WHERE group_id = id AND child_id = ?1 AND id GLOB '*-' || ?1`,
    [childId]
  );
  results.push(await writeEach(retainedRows, row => restoreDeletedItem(context, row.id)));
  return mergeWriteResults(results);
}

async function followMerge(
  context: WriteContext,
  child: StoredRecord,
  hasChildChanged: boolean
): Promise<WriteResult> {
  const survivor = (await selectSuccessors(context.connection, [child.id])).get(child.id)!;
  if (!survivor.isLive || survivor.id === child.id) {
    return EMPTY_WRITE_RESULT;
  }
  const results = [await moveOwnedRecords(context, child.id)];
  if (hasChildChanged) {
    results.push(
      await relocateRecord(context, child, survivor.id, {}),
      await updateReferencesTo(context, [child.id])
    );
  }
  return mergeWriteResults(results);
}

/**
 * Moves the records of each merged child to the survivor. With `hasChildChanged`, it also merges
 * the two profiles and updates the references to the child.
 */
export async function followChildMerges(
  context: WriteContext,
  { hasChildChanged }: { hasChildChanged: boolean }
): Promise<WriteResult> {
  const rows = await context.connection.selectRows<RecordRow>(
    `SELECT * FROM records
     WHERE deleted = 0 AND record_type = 'child' AND payload ->> 'mergedIntoId' IS NOT NULL`,
    []
  );
  return writeEach(rows, row => followMerge(context, toStoredRecord(row), hasChildChanged));
}

/** Merges the two children with `childIds`. The lower id survives, so all devices choose alike. */
export async function mergeChildren(
  context: WriteContext,
  childIds: [string, string]
): Promise<WriteResult> {
  const successors = await selectSuccessors(context.connection, childIds);
  const liveIds = [...successors.values()].filter(({ isLive }) => isLive).map(({ id }) => id);
  const [survivorId, mergedId] = [...new Set(liveIds)].sort();
  if (survivorId === undefined || mergedId === undefined) {
    return EMPTY_WRITE_RESULT;
  }
  const fields = {
    name: (await selectStoredRecord(context.connection, survivorId))!.name,
    mergedIntoId: survivorId,
    // The survivor owns the record, so that its deletion also erases this profile.
    childId: survivorId,
    parentId: MERGED_PARENT_ID,
  };
  return mergeWriteResults([
    await applyChanges(context, [{ kind: 'update', id: mergedId, fields }]),
    await followChildMerges(context, { hasChildChanged: true }),
  ]);
}
