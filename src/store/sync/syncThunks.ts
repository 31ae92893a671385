import { millisecondsInDay } from 'date-fns/constants';

import { dismissMissingPhotos, selectQueuedPhotoNames } from '@/database/photoIndex';
import {
  bindAccount,
  NO_FAILURE_STATE,
  selectSyncCounts,
  selectSyncState,
  updateSyncState,
  type SyncState,
} from '@/database/sync/syncState';
import { acceptMissingRecords } from '@/database/writes/allergyIds';
import type { CloudProvider } from '@/services/sync';
import { runSync } from '@/sync/runSync';

import { getRecordTag, recordsApi } from '../recordsApi';
import { runLocalWrite } from '../recordThunks';
import type { StoreContext } from '../storeContext';
import type { AppThunk } from '../types';
import { syncRequested, syncStatusChanged } from './syncSlice';
import { createTransferContext } from './transferContext';

export const OVERDUE_DURATION_MS = millisecondsInDay;

/** iCloud transfers in the background, so a few consecutive `waiting` runs are not a failure. */
const MAX_WAITING_RUN_COUNT = 3;

function invalidateAllergies(): ReturnType<typeof recordsApi.util.invalidateTags> {
  return recordsApi.util.invalidateTags([getRecordTag('allergy')]);
}

function isOverdue({ firstFailedAt, lastFailedAt }: SyncState): boolean {
  return (
    firstFailedAt !== null &&
    lastFailedAt !== null &&
    Date.parse(lastFailedAt) - Date.parse(firstFailedAt) >= OVERDUE_DURATION_MS
  );
}

async function countUndownloadedPhotos({ database, services }: StoreContext): Promise<number> {
  const queuedNames = await database.runExclusive(selectQueuedPhotoNames);
  const storedNames = queuedNames.size > 0 ? await services.photoStorage.listPhotoNames() : [];
  return queuedNames.difference(new Set(storedNames)).size;
}

/** Copies the stored sync state into the slice. */
export function loadSyncStatus(): AppThunk {
  return async (dispatch, getState, context) => {
    const { database, services } = context;
    const counts = await database.runExclusive(selectSyncCounts);
    const syncState = await database.runExclusive(selectSyncState);
    const { providerChoice, lastSyncedAt, importStartedAt } = syncState;
    const unrestoredPhotoCount = lastSyncedAt === null ? await countUndownloadedPhotos(context) : 0;
    // The default provider waits for the Welcome screen, which announces it.
    const { hasAcceptedDisclaimer } = getState().settings;
    const provider = services.cloudProviders.find(({ id, signIn }) =>
      providerChoice === null ? !signIn && hasAcceptedDisclaimer : id === providerChoice
    );
    dispatch(
      syncStatusChanged({
        ...counts,
        lastSyncedAt,
        providerId: provider?.id ?? null,
        unrestoredPhotoCount,
        isOverdue: isOverdue(syncState),
        isImportUnfinished: importStartedAt !== null,
      })
    );
  };
}

async function storeFailure({ database, services }: StoreContext): Promise<void> {
  const now = services.clock.getNow().toISOString();
  await database.runExclusive(async connection => {
    const { firstFailedAt } = await selectSyncState(connection);
    await updateSyncState(connection, {
      // A failure stored under a wrong clock must not postpone the banner.
      firstFailedAt: firstFailedAt !== null && firstFailedAt < now ? firstFailedAt : now,
      lastFailedAt: now,
    });
  });
}

/** Runs one sync. Dispatch `syncRequested` instead, whose listener prevents concurrent runs. */
export function syncWithCloud(signal: { aborted: boolean }): AppThunk {
  return async (dispatch, getState, context) => {
    await dispatch(loadSyncStatus());
    const provider = context.services.cloudProviders.find(
      ({ id }) => id === getState().sync.providerId
    );
    if (!provider) {
      return;
    }
    const isOnline = await context.services.connectivity.isOnline();
    dispatch(syncStatusChanged({ isOnline, isRunning: isOnline }));
    if (!isOnline) {
      await storeFailure(context);
      await dispatch(loadSyncStatus());
      return;
    }

    const { outcome, uploadBacklogCount = 0 } = await runSync({
      ...createTransferContext(dispatch, context, 'cloud'),
      cloudStore: provider.store,
      isCancelled: () => signal.aborted || getState().sync.providerId !== provider.id,
      onIncompleteListsChanged: () => dispatch(invalidateAllergies()),
    });
    const waitingRunCount = outcome === 'waiting' ? getState().sync.waitingRunCount + 1 : 0;
    try {
      if (outcome === 'failed' || waitingRunCount > MAX_WAITING_RUN_COUNT) {
        await storeFailure(context);
      }
      await dispatch(loadSyncStatus());
    } finally {
      dispatch(
        syncStatusChanged({
          outcome: outcome === 'cancelled' ? null : outcome,
          isRunning: false,
          syncPercent: null,
          uploadBacklogCount,
          waitingRunCount,
        })
      );
    }
  };
}

function chooseProvider(providerChoice: SyncState['providerChoice']): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runExclusive(connection =>
      updateSyncState(connection, { ...NO_FAILURE_STATE, providerChoice })
    );
    await dispatch(loadSyncStatus());
    dispatch(syncStatusChanged({ outcome: null }));
    dispatch(syncRequested());
  };
}

export function enableSync(provider: CloudProvider): AppThunk {
  return async dispatch => {
    if (!provider.signIn || (await provider.signIn())) {
      await dispatch(chooseProvider(provider.id));
    }
  };
}

/** Keeps the account binding, so that enabling sync with another account still asks first. */
export function disableSync(): AppThunk {
  return chooseProvider('off');
}

/** Binds the database to the account that is now signed in to `provider`. */
export function acceptAccountChange(provider: CloudProvider): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const accountId = await provider.store.getAccountId(null);
    if (accountId !== null) {
      await database.runTransaction(connection => bindAccount(connection, accountId));
    }
    await dispatch(chooseProvider(provider.id));
  };
}

/** Accepts the absence of the corrupt and missing records, after the user has checked the lists. */
export function acknowledgeMissingRecords(): AppThunk {
  return async dispatch => {
    await dispatch(runLocalWrite(acceptMissingRecords));
    dispatch(invalidateAllergies());
    await dispatch(loadSyncStatus());
  };
}

export function acknowledgeMissingPhotos(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runExclusive(dismissMissingPhotos);
    await dispatch(loadSyncStatus());
  };
}

export function acknowledgeUnfinishedImport(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runExclusive(connection =>
      updateSyncState(connection, { importStartedAt: null })
    );
    await dispatch(loadSyncStatus());
  };
}
