import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncCounts } from '@/database/sync/syncState';
import type { CloudProviderId } from '@/services/sync';
import type { SyncResult } from '@/sync/runSync';

import { connectionLost, connectionRestored } from '../events';

export type BackupTask = 'export' | 'verify' | 'import';

export interface SyncStatus extends SyncCounts {
  /** Null when sync is off. */
  providerId: CloudProviderId | null;
  /** Null until a run with this provider has finished. */
  outcome: Exclude<SyncResult['outcome'], 'cancelled'> | null;
  isOnline: boolean;
  isRunning: boolean;
  /** Null unless a long run is in progress. */
  syncPercent: number | null;
  uploadBacklogCount: number;
  /** The number of consecutive runs that ended in `waiting`. */
  waitingRunCount: number;
  lastSyncedAt: string | null;
  /** The cloud photos that a first sync has yet to download. */
  unrestoredPhotoCount: number;
  /** True when every run has failed for a day. */
  isOverdue: boolean;
  /** True during an import, and after an interrupted one. */
  isImportUnfinished: boolean;
  backupTask: BackupTask | null;
  backupPercent: number;
}

const initialState: SyncStatus = {
  providerId: null,
  outcome: null,
  isOnline: true,
  isRunning: false,
  syncPercent: null,
  uploadBacklogCount: 0,
  waitingRunCount: 0,
  lastSyncedAt: null,
  unrestoredPhotoCount: 0,
  isOverdue: false,
  isImportUnfinished: false,
  queuedRecordCount: 0,
  unreadFileCount: 0,
  corruptFileCount: 0,
  incompatibleFileCount: 0,
  missingRecordCount: 0,
  missingAllergyCount: 0,
  unverifiedListCount: 0,
  missingPhotoCount: 0,
  backupTask: null,
  backupPercent: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, action: PayloadAction<Partial<SyncStatus>>) => {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(connectionLost, state => ({ ...state, isOnline: false }))
      .addCase(connectionRestored, state => ({ ...state, isOnline: true })),
});

export const { syncStatusChanged } = syncSlice.actions;

export const syncRequested = createAction('sync/requested');

export function isImportInterrupted(status: SyncStatus): boolean {
  return status.isImportUnfinished && status.backupTask === null;
}

/** True when a first sync has stopped before downloading everything. */
export function isRestoreStalled(status: SyncStatus): boolean {
  const { providerId, outcome, isOnline, syncPercent } = status;
  const isProgressing =
    providerId !== null && isOnline && (outcome === null || syncPercent !== null);
  return (
    status.lastSyncedAt === null &&
    !isProgressing &&
    status.unreadFileCount + status.unrestoredPhotoCount > 0
  );
}
