import { millisecondsInWeek } from 'date-fns/constants';

import type { Database } from '@/database/database';
import {
  deleteIndexedFiles,
  selectFileIdsAfter,
  selectRevisions,
  upsertIndexedFiles,
} from '@/database/sync/cloudFileIndex';
import { insertMissingRecords } from '@/database/sync/missingRecords';
import { selectSyncState, updateSyncState } from '@/database/sync/syncState';
import type { SqlConnection } from '@/services/core';
import type { CloudFile } from '@/services/sync';

import { toIndexedFile } from './recordFiles';
import { throwIfCancelled, type SyncRun } from './syncRun';

/** Bounds the time for which one statement blocks the queries of open screens. */
const INDEX_PAGE_SIZE = 250;

/** Bounds the time for which a removal that the change feed omitted can go unnoticed. */
const COMPLETE_LISTING_INTERVAL_MS = millisecondsInWeek;

async function writeInPages<TItem>(
  run: SyncRun,
  items: TItem[],
  writePage: (connection: SqlConnection, page: TItem[]) => Promise<void>
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += INDEX_PAGE_SIZE) {
    throwIfCancelled(run);
    const page = items.slice(offset, offset + INDEX_PAGE_SIZE);
    await run.database.runTransaction(connection => writePage(connection, page));
  }
}

async function indexChangedFiles(connection: SqlConnection, files: CloudFile[]): Promise<void> {
  const fileIds = files.map(file => file.id);
  const revisions = await selectRevisions(connection, fileIds);
  const changedFiles = files
    .filter(file => revisions.get(file.id) !== file.revision)
    .flatMap(file => toIndexedFile(file) ?? []);
  await upsertIndexedFiles(connection, changedFiles);
}

async function indexRemovedFiles(connection: SqlConnection, fileIds: string[]): Promise<void> {
  await insertMissingRecords(connection, fileIds);
  await deleteIndexedFiles(connection, fileIds);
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

/**
 * Stores the cloud's changes in the file index. The cursor is stored last, so that it is never
 * ahead of the index and an interrupted refresh is repeated.
 */
export async function refreshFileIndex(run: SyncRun): Promise<void> {
  const { database, cloudStore, services } = run;
  const now = services.clock.getNow();
  const { cursor, completeListingAt } = await database.runExclusive(selectSyncState);
  const isCompleteListingDue =
    completeListingAt === null ||
    Math.abs(now.getTime() - Date.parse(completeListingAt)) > COMPLETE_LISTING_INTERVAL_MS;

  const listing = await cloudStore.listFiles(isCompleteListingDue ? null : cursor);
  const removedFileIds = listing.isComplete
    ? await findUnlistedFileIds(database, listing.files)
    : listing.removedFileIds;

  await writeInPages(run, listing.files, indexChangedFiles);
  await writeInPages(run, removedFileIds, indexRemovedFiles);
  throwIfCancelled(run);
  await database.runExclusive(connection =>
    updateSyncState(connection, {
      cursor: listing.cursor,
      completeListingAt: listing.isComplete ? now.toISOString() : completeListingAt,
    })
  );
  run.uploadBacklogCount = listing.uploadBacklog?.fileCount ?? 0;
  run.isStorageFull ||= listing.uploadBacklog?.isStorageFull ?? false;
}
