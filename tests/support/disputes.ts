import type { RecordChange } from '@/domain/records/recordChanges';

/** Returns concurrent updates, one for each of `edits`. */
export function buildDispute(id: string, baseFields: object, ...edits: object[]): RecordChange[] {
  return edits.map(fields => ({ kind: 'update', id, fields, baseFields, keepsUnseenValues: true }));
}
