import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

/** Identifies one write. */
export type VersionStamp = Pick<StoredRecord, 'changeTag' | 'updatedAt'>;

export function isLaterStamp(candidate: VersionStamp, current: VersionStamp): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.changeTag > current.changeTag
    : candidate.updatedAt > current.updatedAt;
}

/** Returns `now`, or the instant after `previous` when the clock is behind the previous writer's. */
export function getNextUpdatedAt(previous: VersionStamp, now = new Date(0)): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1)).toISOString();
}

function isFinalTombstone(record: StoredRecord): boolean {
  return record.deleted && getRecordRules(record.recordType).deletionRule === 'final';
}

/** A strict total order on the copies of one record. A format 1 release uses the same order. */
export function isNewerVersion(candidate: StoredRecord, current: StoredRecord): boolean {
  return isFinalTombstone(candidate) === isFinalTombstone(current)
    ? isLaterStamp(candidate, current)
    : isFinalTombstone(candidate);
}
