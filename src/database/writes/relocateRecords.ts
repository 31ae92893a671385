import { findIdSourceOwner, listOwnerIds } from '@/domain/records/derivedIds';
import {
  listReferencedIds,
  listReferenceFieldNames,
  mapPhotoName,
  mapReferences,
} from '@/domain/records/recordReferences';
import { applyDerivedEdit, changeRecordId, reviveRecord } from '@/domain/sync/editRecord';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import { isLaterStamp } from '@/domain/sync/versionOrder';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules, RECORD_TYPES } from '@/schemas/records';

import { toStoredRecord, upsertStoredRecords, type RecordRow } from '../recordRows';
import { storeMergedRecords } from './storeMergedRecords';
import { getLiveId, selectSuccessors } from '../successorIds';
import {
  EMPTY_WRITE_RESULT,
  createNextStamp,
  mergeWriteResults,
  writeEach,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { enqueueRecord } from '../sync/syncQueue';

/** New ids by previous id. */
export type IdMap = ReadonlyMap<string, string>;

/** A photo's name holds its record's id, so a record under a new id needs copies. */
async function copyPhotos(
  { connection, photoStorage }: WriteContext,
  source: StoredRecord,
  targetId: string
): Promise<string[]> {
  const copyNames: string[] = [];
  for (const photoName of listPhotoNames(source)) {
    const copyName = mapPhotoName(photoName, () => targetId);
    if (copyName !== photoName && (await photoStorage.getPhotoUri(photoName)) !== null) {
      await photoStorage.writeBytes(copyName, await photoStorage.readBytes(photoName));
      copyNames.push(copyName);
    }
  }
  if (copyNames.length > 0) {
    await enqueueRecord(connection, targetId);
  }
  return copyNames;
}

interface Relocation {
  source: StoredRecord;
  targetId: string;
  /** The fields of `source` to change. */
  fields: object;
}

/** A live `target` keeps its owner, and a revivable tombstone is overridden. */
function buildRelocatedRecord(
  context: WriteContext,
  { source, targetId, fields }: Relocation,
  target: StoredRecord | undefined
): StoredRecord {
  const keepsOwner = target?.deleted === false && targetId !== source.id;
  const record = applyDerivedEdit(changeRecordId(source, targetId), {
    ...fields,
    ...(keepsOwner && {
      childId: target.childId,
      parentId: target.parentId,
      mergedIntoId: target.mergedIntoId,
    }),
  });
  if (!target?.deleted) {
    return record;
  }
  const latest = isLaterStamp(record, target) ? record : target;
  return reviveRecord(record, target, createNextStamp(context, latest));
}

/** Stores each `source` under its `targetId`, merged with any record that has that id. */
export async function applyRelocations(
  context: WriteContext,
  relocations: Relocation[]
): Promise<WriteResult> {
  const recordResult = await storeMergedRecords(
    context.connection,
    relocations.map(relocation => ({
      id: relocation.targetId,
      buildRecord: target => buildRelocatedRecord(context, relocation, target),
    })),
    context.clock.getNow()
  );
  const photoResult = await writeEach(relocations, async ({ source, targetId }) => {
    const copiedPhotoNames = await copyPhotos(context, source, targetId);
    const removedPhotoNames = [...listPhotoNames(source), ...copiedPhotoNames];
    return { recordTypes: [], removedPhotoNames, copiedPhotoNames };
  });
  return mergeWriteResults([recordResult, photoResult]);
}

/** Stores `records` under their ids in `idMap`, with their current owners and references. */
export async function relocateRecords(
  context: WriteContext,
  records: StoredRecord[],
  idMap: IdMap
): Promise<WriteResult> {
  const ownerIds = records.flatMap(listOwnerIds).map(id => idMap.get(id) ?? id);
  const successors = await selectSuccessors(context.connection, [
    ...ownerIds,
    ...records.flatMap(listReferencedIds),
  ]);
  const survivorIds = new Map(
    records
      .filter(record => record.recordType === 'child' && record.mergedIntoId)
      .map(child => [child.id, child.childId])
  );

  function mapOwnerId(previousId: string): string {
    const id = survivorIds.get(previousId) ?? previousId;
    const plannedId = idMap.get(id);
    // An owner can be stored after its records, so its successor need not be live yet.
    return plannedId ? getLiveId(successors, plannedId) : (successors.get(id)?.id ?? id);
  }

  function toRelocation(source: StoredRecord): Relocation {
    const targetId = idMap.get(source.id) ?? source.id;
    // A derived id ends with the id of its owner.
    const getOwnerId = (id: string): string =>
      id === findIdSourceOwner(source)
        ? targetId.slice(source.id.length - id.length)
        : mapOwnerId(id);
    const fields = {
      ...mapReferences(source, id => idMap.get(id) ?? getLiveId(successors, id)),
      childId: getOwnerId(source.childId),
      parentId: source.parentId && getOwnerId(source.parentId),
    };
    return { source, targetId, fields };
  }

  return applyRelocations(context, records.map(toRelocation));
}

/** Points the references of the stored `records` at restored records and surviving children. */
export async function updateReferences(
  { connection }: WriteContext,
  records: StoredRecord[]
): Promise<WriteResult> {
  const successors = await selectSuccessors(connection, records.flatMap(listReferencedIds));
  const mapId = (id: string): string => getLiveId(successors, id);
  const outdatedRecords = records.filter(record =>
    listReferencedIds(record).some(id => mapId(id) !== id)
  );
  await upsertStoredRecords(
    connection,
    outdatedRecords.map(record => applyDerivedEdit(record, mapReferences(record, mapId)))
  );
  return { recordTypes: outdatedRecords.map(record => record.recordType), removedPhotoNames: [] };
}

/**
 * Updates every reference to one of `previousIds`. It reads all records that can hold one, except
 * those of a merged child, which are updated as they move.
 */
export async function updateReferencesTo(
  context: WriteContext,
  previousIds: string[]
): Promise<WriteResult> {
  if (previousIds.length === 0) {
    return EMPTY_WRITE_RESULT;
  }
  const referringTypes = RECORD_TYPES.filter(type => getRecordRules(type).referenceFields);
  return writeEach(referringTypes, async recordType => {
    const rows = await context.connection.selectRows<RecordRow>(
      // The text search avoids the JSON parsing in the usual case of one id.
      `SELECT * FROM records WHERE deleted = 0 AND record_type = ?1
         AND child_id NOT IN (SELECT value FROM json_each(?3))
         AND (json_array_length(?3) > 1 OR instr(payload, ?3 ->> 0) > 0) AND EXISTS (
           SELECT 1 FROM json_each(?2) AS field
           CROSS JOIN json_tree(records.payload, '$.' || field.value) AS node
           WHERE node.atom IN (SELECT value FROM json_each(?3)))`,
      [recordType, JSON.stringify(listReferenceFieldNames(recordType)), JSON.stringify(previousIds)]
    );
    return updateReferences(context, rows.map(toStoredRecord));
  });
}
