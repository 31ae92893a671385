import { countStoredRecords } from '@/database/recordRows';
import { selectIncompleteChildIds, selectUnreadFiles } from '@/database/sync/cloudFileIndex';
import { clearDeferrals } from '@/database/sync/deferredTransfers';
import { pruneMissingRecords } from '@/database/sync/missingRecords';
import { selectQueuedRecordIds } from '@/database/sync/syncQueue';
import {
  bindAccount,
  NO_FAILURE_STATE,
  selectSyncCounts,
  selectSyncState,
  updateSyncState,
} from '@/database/sync/syncState';
import { addAllergyIds } from '@/database/writes/allergyIds';
import { CloudError } from '@/services/sync';

import { downloadRecords } from './downloadRecords';
import { createMergePublisher, type MergePublisher } from './mergePublisher';
import { deleteOrphanedFiles, reconcileRecords } from './reconcileRecords';
import { refreshFileIndex } from './refreshFileIndex';
import {
  BATCH_SIZE,
  SyncCancelledError,
  throwIfCancelled,
  type SyncContext,
  type SyncRun,
} from './syncRun';

/** A long run lists again at this interval, so that a new allergy does not wait for its end. */
const MAX_LISTING_AGE_MS = 30_000;

export interface SyncResult {
  /** `waiting` means that the operating system is still transferring files. */
  outcome:
    'synced' | 'waiting' | 'failed' | 'storageFull' | 'signedOut' | 'accountChanged' | 'cancelled';
  uploadBacklogCount?: number;
}

async function countRemainingItems({ database }: SyncRun): Promise<number> {
  const counts = await database.runExclusive(selectSyncCounts);
  return counts.unreadFileCount + counts.queuedRecordCount;
}

/** Transfers one batch and returns its size. Every unread file is merged before any upload. */
async function transferBatch(run: SyncRun, publisher: MergePublisher): Promise<number> {
  const { database } = run;
  const files = await database.runExclusive(connection =>
    selectUnreadFiles(connection, BATCH_SIZE)
  );
  if (files.length > 0) {
    await downloadRecords(run, files, publisher);
    return files.length;
  }

  await publisher.addResult(
    await database.runTransaction(connection => addAllergyIds({ ...run.services, connection }))
  );
  await publisher.flushResults();
  const recordIds = await database.runExclusive(connection =>
    selectQueuedRecordIds(connection, BATCH_SIZE)
  );
  if (recordIds.length > 0) {
    await reconcileRecords(run, recordIds);
  }
  return recordIds.length;
}

/** Runs `step`, and reports it if the set of children with incomplete allergy lists changes. */
async function watchIncompleteLists<TResult>(
  run: SyncRun,
  step: () => Promise<TResult>
): Promise<TResult> {
  const previousIds = await run.database.runExclusive(selectIncompleteChildIds);
  try {
    return await step();
  } finally {
    const childIds = await run.database.runExclusive(selectIncompleteChildIds);
    if (childIds.join() !== previousIds.join()) {
      run.onIncompleteListsChanged();
    }
  }
}

async function transferChanges(run: SyncRun, publisher: MergePublisher): Promise<void> {
  const getTime = (): number => run.services.clock.getNow().getTime();
  let completedCount = 0;
  let batchSize: number;

  do {
    await watchIncompleteLists(run, () => refreshFileIndex(run));
    const listingTime = getTime();
    const totalCount = completedCount + (await countRemainingItems(run));
    do {
      batchSize = await watchIncompleteLists(run, () => transferBatch(run, publisher));
      completedCount += batchSize;
      if (totalCount > BATCH_SIZE) {
        run.onProgress(Math.min(completedCount / totalCount, 1));
      }
    } while (batchSize > 0 && getTime() - listingTime < MAX_LISTING_AGE_MS);
  } while (batchSize > 0);
}

async function finishRun(run: SyncRun): Promise<SyncResult['outcome']> {
  if (run.isStorageFull) {
    return 'storageFull';
  }
  if (run.hasFailedTransfer) {
    return 'failed';
  }
  if (run.uploadBacklogCount + (await countRemainingItems(run)) > 0) {
    return 'waiting';
  }
  const lastSyncedAt = run.services.clock.getNow().toISOString();
  await run.database.runExclusive(connection =>
    updateSyncState(connection, { ...NO_FAILURE_STATE, lastSyncedAt })
  );
  return 'synced';
}

async function syncBoundAccount(run: SyncRun, publisher: MergePublisher): Promise<SyncResult> {
  const { accountId: boundAccountId } = await run.database.runExclusive(selectSyncState);
  const accountId = await run.cloudStore.getAccountId(boundAccountId);
  throwIfCancelled(run);
  if (accountId === null) {
    return { outcome: 'signedOut' };
  }
  if (accountId !== boundAccountId) {
    // A database without records has nothing to disclose, so it follows the account.
    if (boundAccountId !== null && (await run.database.runExclusive(countStoredRecords)) > 0) {
      return { outcome: 'accountChanged' };
    }
    await run.database.runTransaction(connection => bindAccount(connection, accountId));
  }

  await run.database.runExclusive(clearDeferrals);
  await transferChanges(run, publisher);
  // Writes are unconditional, so another device may have written the same files meanwhile.
  if (run.hasUploaded) {
    await transferChanges(run, publisher);
  }
  await deleteOrphanedFiles(run);
  await run.database.runExclusive(pruneMissingRecords);
  return { outcome: await finishRun(run), uploadBacklogCount: run.uploadBacklogCount };
}

/**
 * Makes this device and the cloud agree, and never rejects. Progress is stored after each batch,
 * so the next run continues an interrupted one. The caller must not start two runs at once.
 */
export async function runSync(context: SyncContext): Promise<SyncResult> {
  const publisher = createMergePublisher(context);
  const run: SyncRun = {
    ...context,
    indexChanges: { files: [], removedFileIds: [], storedPhotoNames: [], missingPhotoNames: [] },
    hasUploaded: false,
    hasFailedTransfer: false,
    isStorageFull: false,
    uploadBacklogCount: 0,
  };
  try {
    return await syncBoundAccount(run, publisher).finally(() => publisher.flushResults());
  } catch (error) {
    if (error instanceof CloudError) {
      return { outcome: error.reason };
    }
    if (error instanceof SyncCancelledError) {
      return { outcome: 'cancelled' };
    }
    context.services.logger.logError('runSync', error);
    return { outcome: 'failed' };
  }
}
