import { buildDelete } from '@/domain/records/recordChanges';
import type { SqlConnection } from '@/services/core';

import { applyChanges } from './recordWrites';
import type { WriteContext, WriteResult } from './writeContext';

/**
 * Hides or reveals the record with `id` without writing a version. A tombstone is final once it
 * syncs, so Undo has to act before the tombstone exists.
 */
export async function updateDeletionStaged(
  connection: SqlConnection,
  id: string,
  isStaged: boolean
): Promise<WriteResult> {
  await connection.runStatement(
    'UPDATE records SET deletion_staged = ? WHERE id = ? AND deleted = 0',
    [Number(isStaged), id]
  );
  const rows = await connection.selectRows<{ record_type: string }>(
    'SELECT DISTINCT record_type FROM records WHERE id = ? OR (deleted = 0 AND parent_id = ?)',
    [id, id]
  );
  return { recordTypes: rows.map(row => row.record_type), removedPhotoNames: [] };
}

export async function deleteStagedRecords(context: WriteContext): Promise<WriteResult> {
  const rows = await context.connection.selectRows<{ id: string }>(
    'SELECT id FROM records WHERE deletion_staged = 1',
    []
  );
  const changes = rows.map(row => buildDelete(row.id));
  return applyChanges(context, changes);
}
