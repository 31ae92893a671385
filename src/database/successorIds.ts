import { getNextDerivedId } from '@/domain/records/derivedIds';
import type { SqlConnection } from '@/services/core';

/** The id that stands for another after restorations and child merges. */
export interface Successor {
  /** The first id that has no tombstone and is not merged. It can be the original id. */
  id: string;
  /** False when no record has `id` yet. */
  isLive: boolean;
  /** The tombstones from the original id up to `id`. */
  tombstoneIds: string[];
}

interface IdRow {
  id: string;
  deleted: number;
  merged_into_id: string | null;
}

function getNextId({ id, deleted, merged_into_id }: IdRow): string | null {
  return deleted ? getNextDerivedId(id) : merged_into_id;
}

/**
 * Returns the successor of each of `ids`. A merged record other than a child is its own successor
 * unless `followsRecordMerges`, because it can be restored before its survivor.
 */
export async function selectSuccessors(
  connection: SqlConnection,
  ids: string[],
  { followsRecordMerges = false } = {}
): Promise<Map<string, Successor>> {
  const rowsById = new Map<string, IdRow>();
  let pendingIds = [...new Set(ids)];
  while (pendingIds.length > 0) {
    const rows = await connection.selectRows<IdRow>(
      `SELECT id, deleted,
         iif(? OR record_type = 'child', payload ->> 'mergedIntoId', NULL) AS merged_into_id
       FROM records WHERE id IN (SELECT value FROM json_each(?))`,
      [Number(followsRecordMerges), JSON.stringify(pendingIds)]
    );
    rows.forEach(row => rowsById.set(row.id, row));
    pendingIds = rows.flatMap(row => getNextId(row) ?? []).filter(id => !rowsById.has(id));
  }

  function findSuccessor(originalId: string): Successor {
    // A set, so that a cycle of `mergedIntoId` in corrupt data ends the loop.
    const passedRows = new Set<IdRow>();
    let id = originalId;
    let row = rowsById.get(id);
    while (row && getNextId(row) !== null && !passedRows.has(row)) {
      passedRows.add(row);
      id = getNextId(row)!;
      row = rowsById.get(id);
    }
    const tombstones = [...passedRows].filter(({ deleted }) => deleted);
    return { id, isLive: row?.deleted === 0, tombstoneIds: tombstones.map(({ id }) => id) };
  }

  return new Map([...new Set(ids)].map(id => [id, findSuccessor(id)]));
}

/** Returns the id of the successor of `id` if that is live, and otherwise `id`. */
export function getLiveId(successors: Map<string, Successor>, id: string): string {
  const successor = successors.get(id);
  return successor?.isLive ? successor.id : id;
}

/** True when the record with `id` has a tombstone and has not been restored. */
export function isDeletedId(successors: Map<string, Successor>, id: string): boolean {
  const { isLive, tombstoneIds } = successors.get(id)!;
  return !isLive && tombstoneIds.length > 0;
}
