import { millisecondsInDay } from 'date-fns/constants';

import type { SqlConnection } from '@/services/core';

import { restoreDeletedItem } from './restoreRecords';
import { selectSuccessors } from '../successorIds';
import { EMPTY_WRITE_RESULT, writeEach, type WriteContext, type WriteResult } from './writeContext';
import { selectSyncState } from '../sync/syncState';

/** Until the first sync after an import, a deletion dated this much later still counts as earlier. */
const CLOCK_SKEW_TOLERANCE_MS = millisecondsInDay;

interface DeletedImportRow {
  id: string;
  imported_at: number;
  deleted_at: number;
}

export function insertImportedChildren(
  { connection, clock }: WriteContext,
  childIds: string[]
): Promise<void> {
  return connection.runStatement(
    'REPLACE INTO imported_children (id, imported_at) SELECT value, ? FROM json_each(?)',
    [clock.getNow().getTime(), JSON.stringify(childIds)]
  );
}

/** Removes the entries of imported children that are already deleted. Call it before merging cloud files. */
export function pruneImportedChildren(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    `DELETE FROM imported_children
     WHERE EXISTS (SELECT 1 FROM records WHERE id = imported_children.id AND deleted = 1)`,
    []
  );
}

async function restoreImportedChild(
  context: WriteContext,
  { id, imported_at: importedAt, deleted_at: deletedAt }: DeletedImportRow
): Promise<WriteResult> {
  const { connection } = context;
  const { lastSyncedAt } = await selectSyncState(connection);
  const hasSyncedSinceImport = lastSyncedAt !== null && Date.parse(lastSyncedAt) >= importedAt;
  if (deletedAt >= importedAt + (hasSyncedSinceImport ? 0 : CLOCK_SKEW_TOLERANCE_MS)) {
    await connection.runStatement('DELETE FROM imported_children WHERE id = ?', [id]);
    return EMPTY_WRITE_RESULT;
  }

  const result = await restoreDeletedItem(context, id);
  // The cloud can also hold an earlier deletion of the new id.
  const successors = await selectSuccessors(connection, [id]);
  await connection.runStatement('UPDATE OR REPLACE imported_children SET id = ? WHERE id = ?', [
    successors.get(id)!.id,
    id,
  ]);
  return result;
}

/**
 * Reverts each deletion of a child that was made before this device imported the child from a
 * backup, and that has only now arrived. The import is the user's later decision.
 */
export async function restoreImportedChildren(context: WriteContext): Promise<WriteResult> {
  const rows = await context.connection.selectRows<DeletedImportRow>(
    `SELECT id, imported_at, updated_at AS deleted_at
     FROM imported_children CROSS JOIN records USING (id) WHERE deleted = 1`,
    []
  );
  return writeEach(rows, row => restoreImportedChild(context, row));
}
