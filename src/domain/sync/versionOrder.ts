import type { StoredRecord } from '@/schemas/recordEnvelope';

/**
 * The types that own no records or photos, so that a later edit can outlive their deletion. The
 * list is part of the data format: releases that disagreed on it would never converge.
 */
const REVIVABLE_RECORD_TYPES = [
  'allergy',
  'contact',
  'medicine',
  'doseLog',
  'trialEntry',
  'ladderStep',
  'oitDose',
];

function isFinalTombstone(record: StoredRecord): boolean {
  return record.deleted && !REVIVABLE_RECORD_TYPES.includes(record.recordType);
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
