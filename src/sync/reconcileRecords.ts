import {
  deleteIndexedFiles,
  selectFilesOfRecords,
  selectOrphanedFiles,
  upsertIndexedFiles,
  type IndexedFile,
} from '@/database/cloudFileIndex';
import { selectLocalVersions } from '@/database/recordRows';
import { deferRecords, dequeueRecords, hasAllergyWithoutFile } from '@/database/syncQueue';
import { isIncompatibleRecord } from '@/domain/records/parseRecord';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';
import { CloudError, type CloudFile } from '@/services/sync';

import { encodeJson, getRecordFileName, toIndexedFile } from './recordFiles';
import { transferItems, type SyncRun } from './syncRun';

function indexFile(
  run: SyncRun,
  file: CloudFile,
  status: IndexedFile['status'],
  changeTag: string | null = null
): void {
  const indexedFile = toIndexedFile(file);
  if (indexedFile) {
    run.indexChanges.files.push({ ...indexedFile, status, changeTag });
  }
}

async function commitIndexChanges(
  { indexChanges }: SyncRun,
  connection: SqlConnection
): Promise<void> {
  await upsertIndexedFiles(connection, indexChanges.files.splice(0));
  await deleteIndexedFiles(connection, indexChanges.removedFileIds.splice(0));
}

async function deleteFiles(run: SyncRun, files: IndexedFile[]): Promise<void> {
  for (const file of files) {
    await run.cloudStore.deleteFile(file);
    run.indexChanges.removedFileIds.push(file.id);
  }
}

/** With full storage only updates are attempted: they can fit, and a tombstone frees space. */
function uploadFile(
  run: SyncRun,
  name: string,
  bytes: Uint8Array,
  existingFile?: CloudFile
): Promise<CloudFile> {
  if (run.isStorageFull && !existingFile) {
    throw new CloudError('storageFull');
  }
  run.hasUploaded = true;
  return existingFile
    ? run.cloudStore.updateFile(existingFile, bytes)
    : run.cloudStore.createFile(name, bytes);
}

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

/** Copies the photo to the side that lacks it. Returns false when its download is still pending. */
async function transferPhoto(run: SyncRun, name: string, files: IndexedFile[]): Promise<boolean> {
  const { photoStorage } = run.services;
  const isOnDevice = (await photoStorage.getPhotoUri(name)) !== null;
  const [cloudFile] = files;
  for (const file of files.filter(({ status }) => status === 'unreferenced')) {
    indexFile(run, file, 'referenced');
  }

  if (isOnDevice && !cloudFile) {
    const file = await uploadFile(run, name, await photoStorage.readBytes(name));
    indexFile(run, file, 'referenced');
  } else if (!isOnDevice && cloudFile) {
    const bytes = await run.cloudStore.readFile(cloudFile);
    if (!bytes) {
      return false;
    }
    await photoStorage.writeBytes(name, bytes);
    run.onPhotoStored(name);
  }
  return true;
}

async function reconcilePhotos(
  run: SyncRun,
  { deleted: isDeleted, photoNames = [] }: StoredRecord,
  files: IndexedFile[]
): Promise<boolean> {
  // A photo that was never referenced may belong to a version that has not arrived yet.
  const removedFiles = files.filter(
    file => isDeleted || (file.status === 'referenced' && !photoNames.includes(file.name))
  );
  await deleteFiles(run, removedFiles);

  let isComplete = true;
  for (const name of photoNames) {
    const photoFiles = files.filter(file => file.name === name);
    isComplete = (await transferPhoto(run, name, photoFiles)) && isComplete;
  }
  return isComplete;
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
  await reconcileRecordFiles(run, record, recordFiles);
  return reconcilePhotos(run, record, photoFiles);
}

/** Compares each of `recordIds` with its cloud files, transfers what differs, and dequeues it. */
export async function reconcileRecords(run: SyncRun, recordIds: string[]): Promise<void> {
  const { localVersions, files } = await run.database.runExclusive(async connection => ({
    localVersions: await selectLocalVersions(connection, recordIds),
    files: await selectFilesOfRecords(connection, recordIds),
  }));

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
    await deferRecords(connection, run.runId, deferredIds);
  });
}

export async function deleteOrphanedFiles(run: SyncRun): Promise<void> {
  const files = await run.database.runExclusive(selectOrphanedFiles);
  if (files.length > 0) {
    await deleteFiles(run, files);
    await run.database.runTransaction(connection => commitIndexChanges(run, connection));
  }
}
