import { dismissCorruptFiles } from '@/database/cloudFileIndex';
import {
  bindAccount,
  selectSyncCounts,
  selectSyncState,
  updateSyncState,
  type SyncState,
} from '@/database/syncState';
import type { CloudProvider } from '@/services/sync';
import { runSync } from '@/sync/runSync';

import { getRecordTag, recordsApi } from '../recordsApi';
import type { AppThunk } from '../types';
import { syncRequested, syncStatusChanged } from './syncSlice';
import { createTransferContext } from './transferContext';

function invalidateAllergies(): ReturnType<typeof recordsApi.util.invalidateTags> {
  return recordsApi.util.invalidateTags([getRecordTag('allergy')]);
}

/** Copies the stored sync state into the slice. */
export function loadSyncStatus(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const counts = await database.runExclusive(selectSyncCounts);
    const { providerChoice, lastSyncedAt } = await database.runExclusive(selectSyncState);
    const provider = services.cloudProviders.find(({ id, signIn }) =>
      providerChoice === null ? !signIn : id === providerChoice
    );
    dispatch(syncStatusChanged({ ...counts, lastSyncedAt, providerId: provider?.id ?? null }));
  };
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
    if (!(await context.services.connectivity.isOnline())) {
      dispatch(syncStatusChanged({ outcome: 'offline' }));
      return;
    }

    dispatch(syncStatusChanged({ isRunning: true }));
    const { outcome, uploadBacklogCount = 0 } = await runSync({
      ...createTransferContext(dispatch, context, 'cloud'),
      cloudStore: provider.store,
      isCancelled: () => signal.aborted || getState().sync.providerId !== provider.id,
      onUnmergedAllergiesChanged: () => dispatch(invalidateAllergies()),
    });
    try {
      await dispatch(loadSyncStatus());
    } finally {
      dispatch(
        syncStatusChanged({
          outcome: outcome === 'cancelled' ? null : outcome,
          isRunning: false,
          syncPercent: null,
          uploadBacklogCount,
        })
      );
    }
  };
}

function chooseProvider(providerChoice: SyncState['providerChoice']): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runExclusive(connection => updateSyncState(connection, { providerChoice }));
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

export function acknowledgeCorruptFiles(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runExclusive(dismissCorruptFiles);
    dispatch(invalidateAllergies());
    await dispatch(loadSyncStatus());
  };
}
