import { TRANSFER_PRIORITIES } from '@/schemas/recordDefinition';
import type { SqlConnection } from '@/services/core';

/**
 * Matches the rows of `cloud_files` or `sync_queue` that this run has not deferred. Naming each
 * priority lets the index seek past the deferred rows, which keeps a stalled run linear.
 */
export const NOT_DEFERRED_CONDITION = `priority IN (${[...TRANSFER_PRIORITIES.keys()].join()})
  AND is_deferred = 0`;

export function deferFiles(connection: SqlConnection, fileIds: string[]): Promise<void> {
  return connection.runStatement(
    'UPDATE cloud_files SET is_deferred = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)]
  );
}

export function deferRecords(connection: SqlConnection, recordIds: string[]): Promise<void> {
  return connection.runStatement(
    'UPDATE sync_queue SET is_deferred = 1 WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)]
  );
}

export function clearDeferrals(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`
    UPDATE cloud_files SET is_deferred = 0 WHERE status = 'unread' AND is_deferred = 1;
    UPDATE sync_queue SET is_deferred = 0 WHERE is_deferred = 1;`);
}
