import {
  deleteIndexedFiles,
  selectFileIdsAfter,
  selectRevisions,
  upsertIndexedFiles,
  type IndexedFile,
} from '@/database/cloudFileIndex';
import type { Database } from '@/database/database';
import { selectSyncState, updateSyncState } from '@/database/syncState';
import type { CloudFile } from '@/services/sync';

import { toIndexedFile } from './recordFiles';
import { throwIfCancelled, type SyncRun } from './syncRun';

const INDEX_PAGE_SIZE = 1000;

/** Bounds the time for which a removal that the change feed omitted can go unnoticed. */
const COMPLETE_LISTING_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

async function findChangedFiles(database: Database, files: CloudFile[]): Promise<IndexedFile[]> {
  const changedFiles: IndexedFile[] = [];
  for (let offset = 0; offset < files.length; offset += INDEX_PAGE_SIZE) {
    const page = files.slice(offset, offset + INDEX_PAGE_SIZE);
    const fileIds = page.map(file => file.id);
    const revisions = await database.runExclusive(connection =>
      selectRevisions(connection, fileIds)
    );
    changedFiles.push(
      ...page
        .filter(file => revisions.get(file.id) !== file.revision)
        .flatMap(file => toIndexedFile(file) ?? [])
    );
  }
  return changedFiles;
}

async function findUnlistedFileIds(database: Database, files: CloudFile[]): Promise<string[]> {
  const listedIds = new Set(files.map(file => file.id));
  const unlistedIds: string[] = [];
  let page: string[] = [];
  do {
    const previousFileId = page.at(-1) ?? '';
    page = await database.runExclusive(connection =>
      selectFileIdsAfter(connection, previousFileId, INDEX_PAGE_SIZE)
    );
    unlistedIds.push(...page.filter(fileId => !listedIds.has(fileId)));
  } while (page.length === INDEX_PAGE_SIZE);
  return unlistedIds;
}

/** Stores the cloud's changes in the file index, in one transaction with the new cursor. */
export async function refreshFileIndex(run: SyncRun): Promise<void> {
  const { database, cloudStore, services } = run;
  const now = services.clock.getNow();
  const { cursor, completeListingAt } = await database.runExclusive(selectSyncState);
  const isCompleteListingDue =
    completeListingAt === null ||
    Math.abs(now.getTime() - Date.parse(completeListingAt)) > COMPLETE_LISTING_INTERVAL_MS;

  const listing = await cloudStore.listFiles(isCompleteListingDue ? null : cursor);
  const changedFiles = await findChangedFiles(database, listing.files);
  const removedFileIds = listing.isComplete
    ? await findUnlistedFileIds(database, listing.files)
    : listing.removedFileIds;

  throwIfCancelled(run);
  await database.runTransaction(async connection => {
    await upsertIndexedFiles(connection, changedFiles);
    await deleteIndexedFiles(connection, removedFileIds);
    await updateSyncState(connection, {
      cursor: listing.cursor,
      completeListingAt: listing.isComplete ? now.toISOString() : completeListingAt,
    });
  });
  run.uploadBacklogCount = listing.uploadBacklog?.fileCount ?? 0;
  run.isStorageFull ||= listing.uploadBacklog?.isStorageFull ?? false;
}
