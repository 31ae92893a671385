import { deleteConflictCopy } from '@/database/conflictCopies';
import { applyChanges, mergeWriteResults, type WriteResult } from '@/database/recordWrites';
import { validateRecord } from '@/domain/records/parseRecord';
import { buildDelete, type RecordChange } from '@/domain/records/recordChanges';
import { getDifferingFieldNames, type Conflict } from '@/domain/sync/conflict';

import type { TransferContext } from './syncRun';

export type ConflictResolution = 'restoreEdit' | 'keepCurrent';

type ResolutionContext = Pick<TransferContext, 'database' | 'services'>;

/** A photo name is never reused, so each photo that the current version dropped is copied. */
async function restorePhotos(
  { services: { photoStorage, idGenerator } }: ResolutionContext,
  { losingRecord, currentRecord }: Conflict,
  recordId: string
): Promise<string[]> {
  const photoNames: string[] = [];
  for (const photoName of losingRecord.photoNames ?? []) {
    if (currentRecord.photoNames?.includes(photoName)) {
      photoNames.push(photoName);
    } else if ((await photoStorage.getPhotoUri(photoName)) !== null) {
      const copyName = `${recordId}.${idGenerator.createId()}.jpg`;
      await photoStorage.writeBytes(copyName, await photoStorage.readBytes(photoName));
      photoNames.push(copyName);
    }
  }
  return photoNames;
}

async function buildRestoration(
  context: ResolutionContext,
  conflict: Conflict
): Promise<RecordChange> {
  const { losingRecord, currentRecord } = conflict;
  if (losingRecord.deleted) {
    return buildDelete(losingRecord.id);
  }

  const id = currentRecord.deleted ? context.services.idGenerator.createId() : currentRecord.id;
  const fieldNames = getDifferingFieldNames(losingRecord, currentRecord);
  const fields = {
    ...Object.fromEntries(
      Object.entries(losingRecord).filter(([name]) => fieldNames.includes(name))
    ),
    photoNames: await restorePhotos(context, conflict, id),
  };
  if (!currentRecord.deleted) {
    return { kind: 'update', id, fields };
  }
  const { recordType, childId, parentId } = validateRecord(losingRecord);
  return { kind: 'insert', id, recordType, childId, parentId: parentId ?? undefined, fields };
}

/** Deletes the conflict's copy. `restoreEdit` also writes its content as a new version. */
export async function resolveConflict(
  context: ResolutionContext,
  conflict: Conflict,
  resolution: ConflictResolution
): Promise<WriteResult> {
  const changes = resolution === 'restoreEdit' ? [await buildRestoration(context, conflict)] : [];
  return context.database.runTransaction(async connection => {
    await deleteConflictCopy(connection, conflict.losingRecord);
    return mergeWriteResults([
      await applyChanges({ ...context.services, connection }, changes),
      { recordTypes: [], removedPhotoNames: conflict.losingRecord.photoNames ?? [] },
    ]);
  });
}
