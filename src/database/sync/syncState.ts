import type { SqlConnection } from '@/services/core';
import type { CloudProviderId } from '@/services/sync';

import { SELECT_MISSING_RECORDS, SELECT_UNVERIFIED_CHILD_IDS } from './missingRecords';
import { SELECT_MISSING_PHOTOS } from '../photoIndex';

export interface SyncState {
  /** Null until the user turns sync on or off. */
  providerChoice: CloudProviderId | 'off' | null;
  /** The cloud account to which this database is bound. */
  accountId: string | null;
  cursor: string | null;
  completeListingAt: string | null;
  lastSyncedAt: string | null;
  /** The first and the latest failed run since the last successful one. */
  firstFailedAt: string | null;
  lastFailedAt: string | null;
  /** Set from an import's first write to its last, so it remains set after an interruption. */
  importStartedAt: string | null;
}

export interface SyncCounts {
  queuedRecordCount: number;
  unreadFileCount: number;
  corruptFileCount: number;
  incompatibleFileCount: number;
  missingRecordCount: number;
  /** Included in `missingRecordCount`. */
  missingAllergyCount: number;
  /** The children from a format 1 device whose allergy lists may be incomplete. */
  unverifiedListCount: number;
  missingPhotoCount: number;
}

export const NO_FAILURE_STATE = { firstFailedAt: null, lastFailedAt: null };

const UNBOUND_STATE = {
  ...NO_FAILURE_STATE,
  accountId: null,
  cursor: null,
  completeListingAt: null,
  lastSyncedAt: null,
};

export async function selectSyncState(connection: SqlConnection): Promise<SyncState> {
  const rows = await connection.selectRows<{ name: string; value: string | null }>(
    'SELECT * FROM sync_state',
    []
  );
  const storedState = Object.fromEntries(rows.map(row => [row.name, row.value]));
  return { providerChoice: null, importStartedAt: null, ...UNBOUND_STATE, ...storedState };
}

export function updateSyncState(
  connection: SqlConnection,
  changes: Partial<SyncState>
): Promise<void> {
  return connection.runStatement('REPLACE INTO sync_state SELECT key, value FROM json_each(?)', [
    JSON.stringify(changes),
  ]);
}

/** Clears the previous account's file index, which queues every record for the new account. */
export async function bindAccount(connection: SqlConnection, accountId: string): Promise<void> {
  await connection.runStatement('DELETE FROM cloud_files', []);
  await updateSyncState(connection, { ...UNBOUND_STATE, accountId });
}

export async function selectSyncCounts(connection: SqlConnection): Promise<SyncCounts> {
  const [counts] = await connection.selectRows<SyncCounts>(
    `WITH missing AS (${SELECT_MISSING_RECORDS})
     SELECT (SELECT count(*) FROM sync_queue) AS queuedRecordCount,
       (SELECT count(*) FROM cloud_files WHERE status = 'unread') AS unreadFileCount,
       (SELECT count(*) FROM cloud_files WHERE status = 'corrupt') AS corruptFileCount,
       (SELECT count(*) FROM cloud_files WHERE status = 'incompatible') AS incompatibleFileCount,
       (SELECT count(DISTINCT id) FROM missing) AS missingRecordCount,
       (SELECT count(DISTINCT id) FROM missing WHERE record_type = 'allergy') AS missingAllergyCount,
       (SELECT count(*) FROM (${SELECT_UNVERIFIED_CHILD_IDS})) AS unverifiedListCount,
       (SELECT count(*) FROM (${SELECT_MISSING_PHOTOS})) AS missingPhotoCount`,
    []
  );
  return counts!;
}
