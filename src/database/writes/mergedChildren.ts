import { findIdSourceOwner, type OwnedRecord } from '@/domain/records/derivedIds';
import { MERGED_PARENT_ID, type StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { mergeIdenticalContacts } from './mergedRecords';
import {
  selectLiveRecords,
  selectStoredRecord,
  toStoredRecord,
  type RecordRow,
} from '../recordRows';
import { applyChanges } from './recordWrites';
import { applyRelocations, relocateRecords, updateReferencesTo } from './relocateRecords';
import { planRestoration } from './restoreRecords';
import { selectSuccessors } from '../successorIds';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  writeInSteps,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { splitIntoPages } from './writePages';
import { selectUnverifiedListIds } from '../sync/missingRecords';

/** The types of which a child has one record. */
const PROFILE_TYPES = ['child', 'actionPlan'];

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

async function movePage(
  context: WriteContext,
  childId: string,
  page: OwnedRecord[]
): Promise<WriteResult> {
  const { connection } = context;
  const ids = page.map(record => record.id);
  // A record can have been moved or deleted since the previous transaction.
  const records = (await selectLiveRecords(connection, ids)).filter(
    record => record.childId === childId
  );
  return relocateRecords(context, records, await planRestoration(connection, records));
}

/**
 * The plan, whose id is derived from the child's, is merged into the survivor's and stays with the
 * child. A tombstone would be final, and keep out the edits that arrive later.
 */
async function moveOwnedRecords(
  context: WriteContext,
  childId: string,
  hasProfileChanged: boolean
): Promise<WriteResult> {
  const records = await context.connection.selectRows<OwnedRecord>(
    // The newest are first, so that a running adrenaline timer keeps its dose.
    `SELECT id, record_type AS recordType, child_id AS childId, parent_id AS parentId FROM records
     WHERE deleted = 0 AND child_id = ?1 AND id != ?1 ORDER BY updated_at DESC`,
    [childId]
  );
  const hasDerivedId = (record: OwnedRecord): boolean => findIdSourceOwner(record) === childId;
  const movedRecords = records.filter(record => hasProfileChanged || !hasDerivedId(record));
  if (movedRecords.length === 0) {
    return EMPTY_WRITE_RESULT;
  }
  return writeInSteps(
    context,
    splitIntoPages(movedRecords, hasDerivedId).map(
      page => pageContext => movePage(pageContext, childId, page)
    )
  );
}

async function followMerge(
  context: WriteContext,
  child: StoredRecord,
  hasProfileChanged: boolean
): Promise<WriteResult> {
  const survivor = (await selectSuccessors(context.connection, [child.id])).get(child.id)!;
  if (!survivor.isLive || survivor.id === child.id) {
    return EMPTY_WRITE_RESULT;
  }
  const results = [await moveOwnedRecords(context, child.id, hasProfileChanged)];
  if (hasProfileChanged) {
    // The merged child's ids would make an unverified list of the survivor look complete.
    const isUnverified = (await selectUnverifiedListIds(context.connection)).includes(survivor.id);
    const fields = isUnverified ? { allergyIds: undefined } : {};
    results.push(
      await applyRelocations(context, [{ source: child, targetId: survivor.id, fields }]),
      await updateReferencesTo(context, [child.id])
    );
  }
  return mergeWriteResults(results);
}

/**
 * Moves the records of each merged child to the survivor. If `changedTypes` has a type that is
 * merged instead of moved, it also merges those records and updates the references to the child.
 */
export async function followChildMerges(
  context: WriteContext,
  changedTypes: string[] = []
): Promise<WriteResult> {
  const rows = await context.connection.selectRows<RecordRow>(
    `SELECT * FROM records
     WHERE deleted = 0 AND record_type = 'child' AND payload ->> 'mergedIntoId' IS NOT NULL`,
    []
  );
  const hasProfileChanged = PROFILE_TYPES.some(type => changedTypes.includes(type));
  return writeEach(rows, row => followMerge(context, toStoredRecord(row), hasProfileChanged));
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
    await followChildMerges(context, PROFILE_TYPES),
    await mergeIdenticalContacts(context),
  ]);
}
