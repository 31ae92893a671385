import { insertReferencedPhotos } from '@/database/photoIndex';
import { selectLocalVersions } from '@/database/recordRows';
import {
  selectFilesOfRecords,
  selectOrphanedFiles,
  type IndexedFile,
} from '@/database/sync/cloudFileIndex';
import { deferRecords } from '@/database/sync/deferredTransfers';
import { dequeueRecords, hasAllergyWithoutFile } from '@/database/sync/syncQueue';
import { isIncompatibleRecord } from '@/domain/records/parseRecord';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { CloudError } from '@/services/sync';

import { commitIndexChanges, deleteFiles, indexFile, uploadFile } from './cloudWrites';
import { downloadAbsentPhotos, reconcilePhotos } from './reconcilePhotos';
import { encodeJson, getRecordFileName } from './recordFiles';
import { transferItems, type SyncRun } from './syncRun';

/** Leaves one file that holds `record`. All of `files` have been merged, so none is newer. */
async function reconcileRecordFiles(
  run: SyncRun,
  record: StoredRecord,
  files: IndexedFile[]
): Promise<void> {
  const name = getRecordFileName(record);
  const primaryFile = files.find(file => file.name === name);
  if (primaryFile?.changeTag !== record.changeTag) {
    const file = await uploadFile(run, name, encodeJson(record), primaryFile);
    const status = isIncompatibleRecord(record) ? 'incompatible' : 'merged';
    indexFile(run, file, status, record.changeTag);
  }
  const duplicateFiles = files.filter(file => file !== primaryFile);
  await deleteFiles(run, duplicateFiles);
}

/** Returns true when the cloud and this device agree on the record and its photos. */
async function reconcileRecord(
  run: SyncRun,
  record: StoredRecord | undefined,
  files: IndexedFile[]
): Promise<boolean> {
  if (files.some(file => file.status === 'unread')) {
    return false;
  }
  if (!record) {
    return true;
  }
  const recordFiles = files.filter(file => file.recordType !== null);
  const photoFiles = files.filter(file => file.recordType === null);
  const isNewChild = record.recordType === 'child' && recordFiles.length === 0;
  // Another device could not tell that the child's allergy list is incomplete.
  if (
    isNewChild &&
    (await run.database.runExclusive(connection => hasAllergyWithoutFile(connection, record.id)))
  ) {
    return false;
  }
  try {
    await reconcileRecordFiles(run, record, recordFiles);
    return await reconcilePhotos(run, record, photoFiles);
  } catch (error) {
    if (error instanceof CloudError && error.reason === 'storageFull') {
      await downloadAbsentPhotos(run, record, photoFiles);
    }
    throw error;
  }
}

/** Compares each of `recordIds` with its cloud files, transfers what differs, and dequeues it. */
export async function reconcileRecords(run: SyncRun, recordIds: string[]): Promise<void> {
  const { localVersions, files } = await run.database.runExclusive(async connection => ({
    localVersions: await selectLocalVersions(connection, recordIds),
    files: await selectFilesOfRecords(connection, recordIds),
  }));

  // Stored before any upload, so that a photo can still be removed after an interrupted one.
  const photoNames = [...localVersions.values()].flatMap(({ record }) => listPhotoNames(record));
  await run.database.runExclusive(connection => insertReferencedPhotos(connection, photoNames));

  const versions = await transferItems(run, recordIds, async recordId => {
    const record = localVersions.get(recordId)?.record;
    const recordFiles = files.filter(file => file.recordId === recordId);
    const isReconciled = await reconcileRecord(run, record, recordFiles);
    return isReconciled ? { recordId, changeTag: record?.changeTag ?? null } : null;
  });

  const deferredIds = recordIds.filter(id => !versions.some(version => version.recordId === id));
  await run.database.runTransaction(async connection => {
    await commitIndexChanges(run, connection);
    await dequeueRecords(connection, versions);
    await deferRecords(connection, deferredIds);
  });
}

export async function deleteOrphanedFiles(run: SyncRun): Promise<void> {
  const files = await run.database.runExclusive(selectOrphanedFiles);
  if (files.length > 0) {
    await deleteFiles(run, files);
    await run.database.runTransaction(connection => commitIndexChanges(run, connection));
  }
}
