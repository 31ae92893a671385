import type { RecordFields, RecordType } from '@/schemas/records';

import { buildUpdate, type RecordChange } from './recordChanges';

/** The undo restores only `fields`, so that it keeps a later change to any other field. */
export function buildUndoableUpdate<T extends RecordType>(
  record: { id: string; recordType: T } & NoInfer<Partial<RecordFields<T>>>,
  fields: NoInfer<Partial<RecordFields<T>>>
): { changes: RecordChange[]; undoChanges: RecordChange[] } {
  return {
    changes: [buildUpdate<T>(record, fields)],
    undoChanges: [buildUpdate<T>({ ...record, ...fields }, record)],
  };
}
