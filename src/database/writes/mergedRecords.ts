import { getOriginalId } from '@/domain/records/derivedIds';
import {
  isCertainDuplicate,
  pickEquivalentFields,
  type DuplicateRecordPair,
} from '@/domain/sync/duplicateRecords';
import { copyDeviceIndex } from '@/domain/sync/mergedStock';
import { MERGED_PARENT_ID, type StoredRecord } from '@/schemas/recordEnvelope';

import { deleteRecordTree } from './deletionCascade';
import { writeDerivedEdits } from './derivedEdits';
import { moveDoses, releaseReplacedDevice, selectDoseIds } from './mergedDoses';
import { applyRelocations } from './relocateRecords';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { selectDuplicateRecordPairs } from '../queries/duplicateRecords';
import { selectStoredRecord, toStoredRecord, type RecordRow } from '../recordRows';
import { selectSuccessors } from '../successorIds';

/**
 * Deletes `duplicate` with its survivor. If the deleting device did not know of the merge, it meant
 * to keep `duplicate`, which is therefore shown again.
 */
async function followSurvivorDeletion(
  context: WriteContext,
  duplicate: StoredRecord,
  tombstone: StoredRecord
): Promise<WriteResult> {
  const hasSeenMerge = duplicate.ancestorTags.some(tag => tombstone.ancestorTags.includes(tag));
  return hasSeenMerge && (await selectDoseIds(context, duplicate)).length === 0
    ? deleteRecordTree(context, duplicate.id, { isReplaced: true })
    : writeDerivedEdits(context, [duplicate.id], () => ({
        parentId: null,
        mergedIntoId: undefined,
      }));
}

async function followMerge(
  context: WriteContext,
  duplicate: StoredRecord,
  changedIds: string[]
): Promise<WriteResult> {
  const { connection } = context;
  const successors = await selectSuccessors(connection, [duplicate.id], {
    followsRecordMerges: true,
  });
  const { id, isLive, tombstoneIds } = successors.get(duplicate.id)!;
  const survivor = await selectStoredRecord(connection, isLive ? id : (tombstoneIds.at(-1) ?? id));
  if (!survivor || survivor.id === duplicate.id) {
    return EMPTY_WRITE_RESULT;
  }
  if (survivor.deleted) {
    return followSurvivorDeletion(context, duplicate, survivor);
  }
  const isMedicine = survivor.recordType === 'medicine';
  const source = isMedicine ? copyDeviceIndex(duplicate, survivor) : duplicate;
  return mergeWriteResults([
    changedIds.includes(duplicate.id) || changedIds.includes(id)
      ? await applyRelocations(context, [{ source, targetId: id, fields: {} }])
      : EMPTY_WRITE_RESULT,
    await moveDoses(context, duplicate, survivor),
    isMedicine
      ? await releaseReplacedDevice(context, (await selectStoredRecord(connection, id))!)
      : EMPTY_WRITE_RESULT,
  ]);
}

/**
 * Moves the doses of each merged record to its survivor. If either is among `changedIds`, it also
 * merges their fields, like a second insert.
 */
export async function followRecordMerges(
  context: WriteContext,
  changedIds: string[] = []
): Promise<WriteResult> {
  const rows = await context.connection.selectRows<RecordRow>(
    "SELECT * FROM records WHERE deleted = 0 AND parent_id = ? AND record_type != 'child'",
    [MERGED_PARENT_ID]
  );
  return writeEach(rows, row => followMerge(context, toStoredRecord(row), changedIds));
}

/** The duplicate gets no tombstone, which would delete the doses that arrive for it later. */
async function mergePair(context: WriteContext, pair: DuplicateRecordPair): Promise<WriteResult> {
  const [survivor, duplicate] = pair.records;
  const fields = {
    ...pickEquivalentFields(pair),
    mergedIntoId: survivor.id,
    parentId: MERGED_PARENT_ID,
  };
  return mergeWriteResults([
    await writeDerivedEdits(context, [duplicate.id], () => fields),
    await followRecordMerges(context, [duplicate.id]),
  ]);
}

export interface DuplicateAnswer {
  pairId: string;
  isSame: boolean;
}

/** Merges a pair, or stores that its records differ. A pair that no longer exists is ignored. */
export async function resolveDuplicateRecords(
  context: WriteContext,
  { pairId, isSame }: DuplicateAnswer
): Promise<WriteResult> {
  const pairs = await selectDuplicateRecordPairs(context.connection);
  const pair = pairs.find(({ id }) => id === pairId);
  if (!pair) {
    return EMPTY_WRITE_RESULT;
  }
  const [first, second] = pair.records;
  const distinctIds = [...(first.distinctIds ?? []), getOriginalId(second.id)];
  return isSame
    ? mergePair(context, pair)
    : writeDerivedEdits(context, [first.id], () => ({ distinctIds }));
}

export async function mergeIdenticalContacts(context: WriteContext): Promise<WriteResult> {
  const pairs = (await selectDuplicateRecordPairs(context.connection)).filter(isCertainDuplicate);
  if (pairs.length === 0) {
    return EMPTY_WRITE_RESULT;
  }
  return mergeWriteResults([
    await writeEach(pairs, pair => mergePair(context, pair)),
    // A third copy is paired only after the first two are merged.
    await mergeIdenticalContacts(context),
  ]);
}
