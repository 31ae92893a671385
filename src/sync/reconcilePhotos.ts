import { selectReferencedPhotos } from '@/database/photoIndex';
import { selectRetainedPhotoName } from '@/database/retainedPhotos';
import type { IndexedFile } from '@/database/sync/cloudFileIndex';
import { enqueueRecord } from '@/database/sync/syncQueue';
import { getPhotoRecordId } from '@/domain/records/recordReferences';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { deleteFiles, indexFile, uploadFile } from './cloudWrites';
import { isTruncatedPhoto, readCompletePhoto } from './photoFiles';
import type { SyncRun } from './syncRun';

/** `pending` is retried by the next run. `missing` waits until the record's cloud files change. */
type PhotoOutcome = 'stored' | 'pending' | 'missing';

/** Uploads `bytes` if the cloud has no copy, and over each copy that is truncated. */
async function uploadPhoto(
  run: SyncRun,
  name: string,
  bytes: Uint8Array,
  files: IndexedFile[]
): Promise<PhotoOutcome> {
  // A name is never reused for other content, so a shorter copy is truncated.
  const truncatedFiles = files.filter(
    ({ status, size }) => status === 'truncated' || (size ?? bytes.length) < bytes.length
  );
  for (const existingFile of files.length > 0 ? truncatedFiles : [undefined]) {
    const file = await uploadFile(run, name, bytes, existingFile);
    indexFile(run, file, 'listed');
    if ((file.size ?? bytes.length) < bytes.length) {
      throw new Error(`Upload truncated: size=${file.size} expected=${bytes.length}`);
    }
  }
  return 'stored';
}

/** Stores the first complete copy among `files`. */
async function downloadPhoto(
  run: SyncRun,
  name: string,
  files: IndexedFile[]
): Promise<PhotoOutcome> {
  for (const file of files.filter(({ status }) => status !== 'truncated')) {
    const bytes = await run.cloudStore.readFile(file);
    // Fewer bytes than the listing reported means that the download was truncated, and not the file.
    if (!bytes || bytes.length < (file.size ?? 0)) {
      return 'pending';
    }
    if (!isTruncatedPhoto(bytes)) {
      await run.services.photoStorage.writeBytes(name, bytes);
      run.onPhotoStored(name);
      return 'stored';
    }
    indexFile(run, file, 'truncated');
  }
  return 'missing';
}

/** Downloads the photos of `record` that this device lacks, without writing to the cloud. */
export async function downloadAbsentPhotos(
  run: SyncRun,
  record: StoredRecord,
  files: IndexedFile[]
): Promise<void> {
  for (const name of listPhotoNames(record)) {
    if ((await run.services.photoStorage.getPhotoUri(name)) === null) {
      const copies = files.filter(file => file.name === name);
      await downloadPhoto(run, name, copies);
    }
  }
}

/** A photo that no version here has listed is kept: it may belong to one that has not arrived. */
async function filterRemovedFiles(
  run: SyncRun,
  unlistedFiles: IndexedFile[]
): Promise<IndexedFile[]> {
  if (unlistedFiles.length === 0) {
    return [];
  }
  const names = unlistedFiles.map(file => file.name);
  const referencedNames = await run.database.runExclusive(connection =>
    selectReferencedPhotos(connection, names)
  );
  return unlistedFiles.filter(file => referencedNames.has(file.name));
}

/** Deletes a deleted record's `file`, after storing it if this device lists it. False means pending. */
async function removeDeletedPhoto(run: SyncRun, file: IndexedFile): Promise<boolean> {
  const { database, services } = run;
  const name = await database.runExclusive(connection =>
    selectRetainedPhotoName(connection, file.name)
  );
  if (name !== undefined && (await services.photoStorage.getPhotoUri(name)) === null) {
    if ((await downloadPhoto(run, name, [file])) === 'pending') {
      return false;
    }
    await database.runExclusive(connection => enqueueRecord(connection, getPhotoRecordId(name)));
  }
  await deleteFiles(run, [file]);
  return true;
}

/** Makes the cloud's `files` and this device hold the photos of `record`. False means pending. */
export async function reconcilePhotos(
  run: SyncRun,
  record: StoredRecord,
  files: IndexedFile[]
): Promise<boolean> {
  const photoNames = listPhotoNames(record);
  const unlistedFiles = files.filter(file => !photoNames.includes(file.name));
  let isComplete = true;
  if (record.deleted) {
    for (const file of files) {
      isComplete = (await removeDeletedPhoto(run, file)) && isComplete;
    }
    return isComplete;
  }

  await deleteFiles(run, await filterRemovedFiles(run, unlistedFiles));
  for (const name of photoNames) {
    const copies = files.filter(file => file.name === name);
    const bytes = await readCompletePhoto(run.services.photoStorage, name);
    const outcome = bytes
      ? await uploadPhoto(run, name, bytes, copies)
      : await downloadPhoto(run, name, copies);
    if (outcome === 'stored') {
      run.indexChanges.storedPhotoNames.push(name);
    } else if (outcome === 'missing') {
      run.indexChanges.missingPhotoNames.push(name);
    } else {
      isComplete = false;
    }
  }
  return isComplete;
}
