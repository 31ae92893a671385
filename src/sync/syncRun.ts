import { Semaphore } from 'async-mutex';

import type { Database } from '@/database/database';
import type { IndexedFile } from '@/database/sync/cloudFileIndex';
import type { WriteResult } from '@/database/writes/writeContext';
import type { CoreServices } from '@/services/core';
import { CloudError, type CloudStore } from '@/services/sync';

/** The number of records that one transaction covers. */
export const BATCH_SIZE = 50;

const MAX_CONCURRENT_TRANSFER_COUNT = 4;
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

/** What sync and backup need from the app. */
export interface TransferContext {
  database: Database;
  services: Pick<CoreServices, 'clock' | 'idGenerator' | 'logger' | 'photoStorage'>;
  /** Must delete the unreferenced files among `result.removedPhotoNames`. */
  onRecordsMerged(result: WriteResult): Promise<void>;
  onPhotoStored(photoName: string): void;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
}

export interface SyncContext extends TransferContext {
  cloudStore: CloudStore;
  isCancelled(): boolean;
  /** Called when the set of children with incomplete allergy lists changes. */
  onIncompleteListsChanged(): void;
}

/** The state of one call of `runSync`. */
export interface SyncRun extends SyncContext {
  /** Committed once for each batch. After an interruption, the next listing reports them. */
  indexChanges: {
    files: IndexedFile[];
    removedFileIds: string[];
    storedPhotoNames: string[];
    missingPhotoNames: string[];
  };
  hasUploaded: boolean;
  hasFailedTransfer: boolean;
  isStorageFull: boolean;
  uploadBacklogCount: number;
}

export class SyncCancelledError extends Error {}

export function throwIfCancelled(context: SyncContext): void {
  if (context.isCancelled()) {
    throw new SyncCancelledError('Sync run cancelled');
  }
}

/**
 * Calls `transferItem` for each of `items`, a few at a time, and returns the non-null results. One
 * failure does not stop the rest. A sign-out or a series of failures rejects, but only after every
 * started transfer has settled, so that none continues after the run.
 */
export async function transferItems<TItem, TResult>(
  run: SyncRun,
  items: TItem[],
  transferItem: (item: TItem) => Promise<TResult | null>
): Promise<TResult[]> {
  const semaphore = new Semaphore(MAX_CONCURRENT_TRANSFER_COUNT);
  const results: TResult[] = [];
  const fatalErrors: unknown[] = [];
  let consecutiveFailureCount = 0;

  async function attemptTransfer(item: TItem): Promise<void> {
    if (fatalErrors.length > 0 || run.isCancelled()) {
      return;
    }
    try {
      const result = await transferItem(item);
      consecutiveFailureCount = 0;
      if (result !== null) {
        results.push(result);
      }
    } catch (error) {
      consecutiveFailureCount += 1;
      if (error instanceof CloudError && error.reason === 'storageFull') {
        run.isStorageFull = true;
      } else if (
        error instanceof CloudError ||
        consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT
      ) {
        fatalErrors.push(error);
      } else {
        run.hasFailedTransfer = true;
        run.services.logger.logError('Cloud transfer', error);
      }
    }
  }

  await Promise.all(items.map(item => semaphore.runExclusive(() => attemptTransfer(item))));
  throwIfCancelled(run);
  if (fatalErrors.length > 0) {
    throw fatalErrors[0];
  }
  return results;
}
