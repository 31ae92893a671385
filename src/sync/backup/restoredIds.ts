import { selectStoredRecord } from '@/database/recordRows';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

/**
 * A child's deletion is final, so the child returns under the ids of the next generation. They are
 * derived rather than random, so that a repeated import, on any device, creates no second copy.
 * A suffix keeps an action plan's id derivable from its child's.
 */
export function getGenerationId(id: string, generation: number): string {
  return generation === 0 ? id : id.replace(/(-r\d+)?$/, `-r${generation}`);
}

export interface ChildGeneration {
  child: StoredRecord;
  /** The first generation in which the child has no tombstone. 0 is the backup's own ids. */
  generation: number;
  /** True when the child was deleted and has not been brought back. */
  isDeleted: boolean;
}

export async function selectChildGeneration(
  connection: SqlConnection,
  child: StoredRecord
): Promise<ChildGeneration> {
  for (let generation = 0; ; generation += 1) {
    const record = await selectStoredRecord(connection, getGenerationId(child.id, generation));
    if (!record?.deleted) {
      return { child, generation, isDeleted: generation > 0 && !record };
    }
  }
}
