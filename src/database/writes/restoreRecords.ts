import {
  findIdSourceOwner,
  getNextDerivedId,
  listOwnerIds,
  listPreviousIds,
  type OwnedRecord,
} from '@/domain/records/derivedIds';
import { DELETION_UNIT_KEY } from '@/domain/records/mergeUnits';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { removeDeletedRecords, selectDeletedRecords } from './deletedRecords';
import { buildUnreadFileCondition, deleteRecordTree, repeatCascades } from './deletionCascade';
import { startRetention } from './recentlyDeleted';
import { relocateRecords, updateReferencesTo, type IdMap } from './relocateRecords';
import { transferSharedRecords } from './sharedRecords';
import { selectSuccessors } from '../successorIds';
import { markUnrestoredAllergies } from './unrestoredAllergies';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  writeInSteps,
  type Write,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { mapPages, splitIntoPages } from './writePages';

interface DeletedRow extends OwnedRecord {
  groupId: string;
  isUnseen: number;
}

const SELECT_DELETED_ROWS = `SELECT id, record_type AS recordType, child_id AS childId,
  parent_id AS parentId, group_id AS groupId, is_unseen AS isUnseen FROM deleted_records`;

/** Returns the tombstones among `ids` that name a deleted owner, which a merge can have changed since. */
async function selectCascadedIds(connection: SqlConnection, ids: string[]): Promise<Set<string>> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT item.id FROM records AS item
     CROSS JOIN records AS owner ON owner.id IN (item.child_id, item.parent_id)
     WHERE item.id IN (SELECT value FROM json_each(?)) AND item.deleted = 1 AND owner.deleted = 1`,
    [JSON.stringify(ids)]
  );
  return new Set(rows.map(row => row.id));
}

/**
 * Returns the id under which each of `records` can be live: its own if no final tombstone and no
 * deleted owner prevents that, and otherwise its first such derived id.
 */
export async function planRestoration(
  connection: SqlConnection,
  records: OwnedRecord[]
): Promise<Map<string, string>> {
  const successors = await selectSuccessors(
    connection,
    records.flatMap(record => [record.id, getNextDerivedId(record.id), ...listOwnerIds(record)])
  );
  const isDeleted = (id: string): boolean => successors.get(id)!.tombstoneIds.length > 0;
  const isRevivable = ({ recordType }: OwnedRecord): boolean =>
    getRecordRules(recordType).deletionRule === 'revivable';
  const cascadedIds = await selectCascadedIds(
    connection,
    records
      .filter(isRevivable)
      .flatMap(({ id }) => [id, ...successors.get(getNextDerivedId(id))!.tombstoneIds])
  );

  function getRestoredId(record: OwnedRecord): string {
    const { id } = record;
    const ownerId = findIdSourceOwner(record);
    if (ownerId !== undefined && successors.get(ownerId)!.id !== ownerId) {
      return id.slice(0, -ownerId.length) + successors.get(ownerId)!.id;
    }
    const derived = successors.get(getNextDerivedId(id))!;
    const canRevive = (tombstoneId: string): boolean =>
      isRevivable(record) && !cascadedIds.has(tombstoneId);
    if (derived.isLive) {
      return derived.id;
    }
    const needsDerivedId =
      (isDeleted(id) && !canRevive(id)) || listOwnerIds(record).some(isDeleted);
    // Another device would revive the same tombstone, so a later id could give a second copy.
    return needsDerivedId ? (derived.tombstoneIds.find(canRevive) ?? derived.id) : id;
  }

  return new Map(records.map(record => [record.id, getRestoredId(record)]));
}

async function restorePage(
  context: WriteContext,
  page: DeletedRow[],
  idMap: IdMap
): Promise<WriteResult> {
  const ids = page.map(row => row.id);
  const records = await selectDeletedRecords(context.connection, ids);
  await removeDeletedRecords(context.connection, ids);
  return mergeWriteResults([
    { recordTypes: page.map(row => row.recordType), removedPhotoNames: [] },
    await relocateRecords(context, records, idMap),
  ]);
}

/** Restores `rows` one page at a time. `finalWrite` runs in the transaction of the last page. */
async function restoreRows(
  initialContext: WriteContext,
  rows: DeletedRow[],
  finalWrite?: Write
): Promise<WriteResult> {
  if (rows.length === 0) {
    return EMPTY_WRITE_RESULT;
  }
  const idMap = await planRestoration(initialContext.connection, rows);
  const pages = splitIntoPages(rows, row => row.id === row.groupId);

  async function writePage(context: WriteContext, pageIndex: number): Promise<WriteResult> {
    const page = pages[pageIndex]!;
    const isLastPage = pageIndex === pages.length - 1;
    const ownerIds = page.flatMap(listOwnerIds).flatMap(id => idMap.get(id) ?? []);
    // The references to any other row are in records of the same group.
    const referencedIds = (isLastPage ? rows : page)
      .filter(({ id, groupId, isUnseen }) => id === groupId || (isLastPage && isUnseen))
      .map(row => row.id)
      .filter(id => idMap.get(id) !== id);
    return mergeWriteResults([
      await restorePage(context, page, idMap),
      // An owner can have been deleted again since the previous transaction.
      pageIndex > 0 ? await repeatCascades(context, ownerIds) : EMPTY_WRITE_RESULT,
      await updateReferencesTo(context, referencedIds),
      isLastPage && finalWrite ? await finalWrite(context) : EMPTY_WRITE_RESULT,
    ]);
  }

  return writeInSteps(
    initialContext,
    pages.map((_page, pageIndex) => context => writePage(context, pageIndex))
  );
}

/**
 * Deletes each record among `ids` that an edit revived although it was restored under a derived id.
 * Every device then retains its content, and merges that into the restored record.
 */
async function deleteRevivedCopies(context: WriteContext, ids: string[]): Promise<WriteResult> {
  const rows = await context.connection.selectRows<{ id: string }>(
    `SELECT id FROM records WHERE id IN (SELECT value FROM json_each(?))
       AND versions -> '$.units.${DELETION_UNIT_KEY}' IS NOT NULL ORDER BY id DESC`,
    [JSON.stringify(ids)]
  );
  const successors = await selectSuccessors(
    context.connection,
    rows.map(row => getNextDerivedId(row.id))
  );
  return writeEach(
    rows.filter(row => successors.get(getNextDerivedId(row.id))!.isLive),
    row => deleteRecordTree(context, row.id)
  );
}

/** Returns the `rows` whose deletion has been reverted. */
async function filterRestoredRows(
  connection: SqlConnection,
  rows: DeletedRow[]
): Promise<DeletedRow[]> {
  const successors = await selectSuccessors(
    connection,
    rows.flatMap(row => [row.id, row.groupId])
  );
  return rows.filter(({ id, groupId }) => {
    const { isLive, tombstoneIds } = successors.get(id)!;
    // A second tombstone means that the record was restored and then deleted again.
    return isLive || (successors.get(groupId)!.isLive && tombstoneIds.length === 1);
  });
}

/**
 * Applies a change to the records with `changedIds` to the retained content: a shared record passes
 * to a sibling, and a record whose deletion was reverted, on any device, joins its successor.
 */
export async function followRestorations(
  context: WriteContext,
  changedIds: string[]
): Promise<WriteResult> {
  const { connection } = context;
  const ids = changedIds.flatMap(id => [id, ...listPreviousIds(id)]);
  const deletionResult = await deleteRevivedCopies(context, ids);
  const rows = await connection.selectRows<DeletedRow>(
    // An unread tombstone can show that its record was deleted separately from its owner.
    `${SELECT_DELETED_ROWS}
     WHERE (id IN (SELECT value FROM json_each(?1)) OR group_id IN (SELECT value FROM json_each(?1)))
       AND (deletion_tag IS NOT NULL OR NOT ${buildUnreadFileCondition('deleted_records')})`,
    [JSON.stringify(ids)]
  );
  if (rows.length === 0) {
    return deletionResult;
  }
  const cascadedRows = rows.filter(row => row.groupId === row.childId);
  const transferResult = await transferSharedRecords(context, cascadedRows);
  const restoredPages = await mapPages(context, rows, page => filterRestoredRows(connection, page));
  return mergeWriteResults([
    deletionResult,
    transferResult,
    await restoreRows(context, restoredPages.flat()),
  ]);
}

/** Restores the item of Recently deleted that has `id`, with the records that its deletion removed. */
export async function restoreDeletedItem(context: WriteContext, id: string): Promise<WriteResult> {
  const rows = await context.connection.selectRows<DeletedRow>(
    `${SELECT_DELETED_ROWS} WHERE group_id = ?`,
    [id]
  );
  const ids = rows.map(row => row.id);
  const result = await restoreRows(context, rows, finalContext =>
    followRestorations(finalContext, ids)
  );
  await markUnrestoredAllergies(context.connection, rows);
  // Otherwise Home would report the records of the deferred pages as deleted.
  await startRetention(context.connection, [id], context.clock.getNow());
  return result;
}

/** Finishes the restorations that were interrupted between two pages. */
export async function resumeRestorations(context: WriteContext): Promise<WriteResult> {
  const groups = await context.connection.selectRows<{ id: string }>(
    `SELECT id FROM (SELECT DISTINCT group_id AS id FROM deleted_records) AS item
     WHERE NOT EXISTS (SELECT 1 FROM deleted_records WHERE id = item.id)`,
    []
  );
  return followRestorations(
    context,
    groups.map(group => group.id)
  );
}

/** Restores `records` of a backup under their ids in `idMap`, which `planRestoration` returns. */
export async function restoreRecords(
  context: WriteContext,
  records: StoredRecord[],
  idMap: IdMap
): Promise<WriteResult> {
  const hasNewId = (id: string): boolean => (idMap.get(id) ?? id) !== id;
  const rootIds = records
    .filter(record => hasNewId(record.id) && !listOwnerIds(record).some(hasNewId))
    .map(record => record.id);
  const result = mergeWriteResults([
    await relocateRecords(context, records, idMap),
    await followRestorations(
      context,
      records.map(record => record.id)
    ),
    await updateReferencesTo(context, rootIds),
  ]);
  await markUnrestoredAllergies(context.connection, records);
  return result;
}
