import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncCounts } from '@/database/syncState';
import type { CloudProviderId } from '@/services/sync';
import type { SyncResult } from '@/sync/runSync';

export type BackupTask = 'export' | 'verify' | 'import';

export interface SyncStatus extends SyncCounts {
  /** Null when sync is off. */
  providerId: CloudProviderId | null;
  /** Null until a run with this provider has finished. */
  outcome: Exclude<SyncResult['outcome'], 'cancelled'> | 'offline' | null;
  isRunning: boolean;
  /** Null unless a long run is in progress. */
  syncPercent: number | null;
  uploadBacklogCount: number;
  lastSyncedAt: string | null;
  backupTask: BackupTask | null;
  backupPercent: number;
}

const initialState: SyncStatus = {
  providerId: null,
  outcome: null,
  isRunning: false,
  syncPercent: null,
  uploadBacklogCount: 0,
  lastSyncedAt: null,
  queuedRecordCount: 0,
  unreadFileCount: 0,
  corruptFileCount: 0,
  incompatibleFileCount: 0,
  conflictCount: 0,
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
});

export const { syncStatusChanged } = syncSlice.actions;

export const syncRequested = createAction('sync/requested');
