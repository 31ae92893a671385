import type { Database } from '@/database/database';
import { selectUnreferencedPhotoNames } from '@/database/recordQueries';
import { enqueueRecord } from '@/database/syncQueue';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { createMergePublisher } from '../mergePublisher';
import { mergeRecords } from '../mergeRecords';
import { getPhotoRecordId } from '../recordFiles';
import type { TransferContext } from '../syncRun';
import {
  getGenerationId,
  mapPhotoName,
  mapRecordIds,
  selectChildGeneration,
  type ChildGeneration,
  type MapId,
} from './restoredIds';
import { isLiveChild, readRecordEntry, type VerifiedBackup } from './verifyBackup';
import { readZipEntry } from './zipReader';

function listChildGenerations(
  database: Database,
  backup: VerifiedBackup
): Promise<ChildGeneration[]> {
  return Promise.all(
    backup.children.map(child =>
      database.runExclusive(connection => selectChildGeneration(connection, child))
    )
  );
}

/** Returns the names of the backup's children that have since been deleted. */
export async function listDeletedChildNames(
  database: Database,
  backup: VerifiedBackup
): Promise<string[]> {
  const generations = await listChildGenerations(database, backup);
  return generations.filter(({ isDeleted }) => isDeleted).map(({ child }) => String(child.name));
}

async function createIdMapper(
  database: Database,
  backup: VerifiedBackup,
  restoresDeletedChildren: boolean
): Promise<MapId> {
  const generations = (await listChildGenerations(database, backup)).filter(
    ({ isDeleted }) => restoresDeletedChildren || !isDeleted
  );
  return id => {
    const childId = backup.childIdsByRecordId.get(id);
    return getGenerationId(
      id,
      generations.find(({ child }) => child.id === childId)?.generation ?? 0
    );
  };
}

async function isPhotoMissing(
  { database, services }: TransferContext,
  photoName: string
): Promise<boolean> {
  const unreferencedNames = await database.runExclusive(connection =>
    selectUnreferencedPhotoNames(connection, [photoName])
  );
  return (
    unreferencedNames.length === 0 && (await services.photoStorage.getPhotoUri(photoName)) === null
  );
}

/** Merges `backup` by the rules of sync. Returns false when it held nothing new. */
export async function mergeBackup(
  context: TransferContext,
  backup: VerifiedBackup,
  { restoresDeletedChildren }: { restoresDeletedChildren: boolean }
): Promise<boolean> {
  const { database, services } = context;
  const { file, recordEntries, photoEntries } = backup;
  const entryCount = recordEntries.length + photoEntries.length;
  const mapId = await createIdMapper(database, backup, restoresDeletedChildren);
  const publisher = createMergePublisher(context);
  let hasChanges = false;

  async function mergeBatch(records: StoredRecord[]): Promise<void> {
    const mappedRecords = records.map(record => mapRecordIds(record, mapId));
    const result = await database.runTransaction(connection =>
      mergeRecords({ ...services, connection }, mappedRecords)
    );
    hasChanges ||= result.recordTypes.length > 0;
    await publisher.addResult(result);
  }

  try {
    for (const [index, entry] of recordEntries.entries()) {
      const records = await readRecordEntry(file, entry);
      await mergeBatch(records.filter(record => !isLiveChild(record)));
      context.onProgress(index / entryCount);
    }
    // Children come last, so that an interrupted import shows no child with missing allergies.
    await mergeBatch(backup.children);
  } finally {
    await publisher.flushResults();
  }

  for (const [index, entry] of photoEntries.entries()) {
    const photoName = mapPhotoName(entry.photoName, mapId);
    if (await isPhotoMissing(context, photoName)) {
      await services.photoStorage.writeBytes(photoName, await readZipEntry(file, entry));
      // Sync may already have compared the record, while its photo was still missing.
      await database.runExclusive(connection =>
        enqueueRecord(connection, getPhotoRecordId(photoName))
      );
      context.onPhotoStored(photoName);
      hasChanges = true;
    }
    context.onProgress((recordEntries.length + index) / entryCount);
  }
  return hasChanges;
}
