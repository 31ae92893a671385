import { deleteMissingPhotos, insertMissingPhotos } from '@/database/photoIndex';
import {
  deleteIndexedFiles,
  upsertIndexedFiles,
  type IndexedFile,
} from '@/database/sync/cloudFileIndex';
import type { SqlConnection } from '@/services/core';
import { CloudError, type CloudFile } from '@/services/sync';

import { toIndexedFile } from './recordFiles';
import type { SyncRun } from './syncRun';

export function indexFile(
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

export async function commitIndexChanges(
  { indexChanges }: SyncRun,
  connection: SqlConnection
): Promise<void> {
  await upsertIndexedFiles(connection, indexChanges.files.splice(0));
  await deleteIndexedFiles(connection, indexChanges.removedFileIds.splice(0));
  await deleteMissingPhotos(connection, indexChanges.storedPhotoNames.splice(0));
  await insertMissingPhotos(connection, indexChanges.missingPhotoNames.splice(0));
}

export async function deleteFiles(run: SyncRun, files: IndexedFile[]): Promise<void> {
  for (const file of files) {
    await run.cloudStore.deleteFile(file);
    run.indexChanges.removedFileIds.push(file.id);
  }
}

/** With full storage only updates are attempted: they can fit, and a tombstone frees space. */
export function uploadFile(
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
