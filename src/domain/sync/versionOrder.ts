import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

function isFinalTombstone(record: StoredRecord): boolean {
  return record.deleted && getRecordRules(record.recordType).deletionRule === 'final';
}

/** A strict total order on the versions of one record, so merge order never affects the result. */
export function isNewerVersion(candidate: StoredRecord, current: StoredRecord): boolean {
  if (isFinalTombstone(candidate) !== isFinalTombstone(current)) {
    return isFinalTombstone(candidate);
  }
  return candidate.updatedAt === current.updatedAt
    ? candidate.changeTag > current.changeTag
    : candidate.updatedAt > current.updatedAt;
}
