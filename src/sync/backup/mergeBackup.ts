import type { Database } from '@/database/database';
import { selectUnreferencedPhotoNames } from '@/database/recordQueries';
import { selectLocalVersions } from '@/database/recordRows';
import { enqueueRecord } from '@/database/syncQueue';
import {
  getPhotoRecordId,
  mapPhotoName,
  mapRecordIds,
  type MapId,
} from '@/domain/records/recordReferences';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { createMergePublisher } from '../mergePublisher';
import { mergeRecords } from '../mergeRecords';
import type { TransferContext } from '../syncRun';
import { getGenerationId, selectChildGeneration, type ChildGeneration } from './restoredIds';
import { isLiveChild, readRecordEntry, type VerifiedBackup } from './verifyBackup';
import { readZipEntry } from './zipReader';

/** Exceptions to the rule that a child's deletion is final. Each needs the user's choice. */
export interface ImportOptions {
  /** Restores, under new ids, the backup's children that this device has deleted. */
  restoresDeletedChildren?: boolean;
  /** Keeps this device's children for which the backup holds a tombstone. */
  keepsLocalChildren?: boolean;
}

export type AffectedChildNames = Record<keyof ImportOptions, string[]>;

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

/** Returns this device's children for which `backup` holds a tombstone. */
async function listChildrenDeletedInBackup(
  database: Database,
  backup: VerifiedBackup
): Promise<StoredRecord[]> {
  const versions = await database.runExclusive(connection =>
    selectLocalVersions(connection, backup.deletedChildIds)
  );
  return [...versions.values()].map(({ record }) => record).filter(isLiveChild);
}

/** Returns, for each import option, the names of the children that it applies to. */
export async function listAffectedChildNames(
  database: Database,
  backup: VerifiedBackup
): Promise<AffectedChildNames> {
  const generations = await listChildGenerations(database, backup);
  const localChildren = await listChildrenDeletedInBackup(database, backup);
  return {
    restoresDeletedChildren: generations
      .filter(({ isDeleted }) => isDeleted)
      .map(({ child }) => String(child.name)),
    keepsLocalChildren: localChildren.map(child => String(child.name)),
  };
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
  { restoresDeletedChildren = false, keepsLocalChildren = false }: ImportOptions
): Promise<boolean> {
  const { database, services } = context;
  const { file, recordEntries, photoEntries } = backup;
  const entryCount = recordEntries.length + photoEntries.length;
  const mapId = await createIdMapper(database, backup, restoresDeletedChildren);
  const keptChildren = keepsLocalChildren
    ? await listChildrenDeletedInBackup(database, backup)
    : [];
  const publisher = createMergePublisher(context);
  let hasChanges = false;

  async function mergeBatch(records: StoredRecord[]): Promise<void> {
    const mappedRecords = records
      .filter(record => !keptChildren.some(child => child.id === record.childId))
      .map(record => mapRecordIds(record, mapId));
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
