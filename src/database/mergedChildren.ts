import { findIdSourceOwner, type OwnedRecord } from '@/domain/records/derivedIds';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { removeDeletedRecords } from './deletedRecords';
import { deleteRecordTree, repeatCascades } from './deletionCascade';
import {
  selectLocalVersions,
  selectStoredRecord,
  toStoredRecord,
  type RecordRow,
} from './recordRows';
import { applyChanges } from './recordWrites';
import { applyRelocations, relocateRecords, updateReferencesTo } from './relocateRecords';
import { planRestoration, restoreDeletedItem } from './restoreRecords';
import { selectSuccessors } from './successorIds';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  writeInSteps,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { splitIntoPages } from './writePages';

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
async function movePage(
  context: WriteContext,
  childId: string,
  page: OwnedRecord[]
): Promise<WriteResult> {
  const { connection } = context;
  // The survivor, and with it the child, can have been deleted since the previous transaction.
  const cascadeResult = await repeatCascades(context, [childId]);
  const versions = await selectLocalVersions(
    connection,
    page.map(record => record.id)
  );
  const records = [...versions.values()]
    .map(({ record }) => record)
    .filter(record => !record.deleted && record.childId === childId);
  const replacedIds = records
    .filter(record => findIdSourceOwner(record) === childId)
    .map(record => record.id);
  const result = mergeWriteResults([
    cascadeResult,
    await relocateRecords(context, records, await planRestoration(connection, records)),
    await writeEach(replacedIds, id => deleteRecordTree(context, id)),
  ]);
  await removeDeletedRecords(connection, replacedIds);
  return result;
}

async function moveOwnedRecords(context: WriteContext, childId: string): Promise<WriteResult> {
  const { connection } = context;
  const records = await connection.selectRows<OwnedRecord>(
    // The newest are first, so that a running adrenaline timer keeps its dose.
    `SELECT id, record_type AS recordType, child_id AS childId, parent_id AS parentId FROM records
     WHERE deleted = 0 AND child_id = ?1 AND id != ?1 ORDER BY updated_at DESC`,
    [childId]
  );
  const pages = splitIntoPages(records, record => findIdSourceOwner(record) === childId);
  const moveResult = await writeInSteps(
    context,
    pages
      .filter(page => page.length > 0)
      .map(page => pageContext => movePage(pageContext, childId, page))
  );

  // The tombstone of a record with a derived id can arrive before the merged child.
  const retainedRows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM deleted_records INDEXED BY deleted_group_roots
     WHERE group_id = id AND child_id = ?1 AND id GLOB '*-' || ?1`,
    [childId]
  );
  return mergeWriteResults([
    moveResult,
    await writeEach(retainedRows, row => restoreDeletedItem(context, row.id)),
  ]);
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
      await applyRelocations(context, [{ source: child, targetId: survivor.id, fields: {} }]),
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
