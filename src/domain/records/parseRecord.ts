import type { StoredRecord } from '@/schemas/recordEnvelope';
import {
  getRecordRules,
  isRecordType,
  RECORD_DEFINITIONS,
  type FamilyRecord,
} from '@/schemas/records';

/** True when only a later release can read `record`. Such a record is stored and never edited. */
export function isIncompatibleRecord({
  deleted,
  recordType,
  schemaVersion,
}: StoredRecord): boolean {
  return (
    !deleted &&
    (!isRecordType(recordType) || Number(schemaVersion) > getRecordRules(recordType).version)
  );
}

/** Returns `record` at its type's version. An upgrade is not a write: `changeTag` is unchanged. */
export function upgradeStoredRecord(record: StoredRecord): StoredRecord {
  const { version, upgradeRecord } = getRecordRules(record.recordType);
  const isOutdated = Number(record.schemaVersion) < version;
  if (!isOutdated || !upgradeRecord) {
    return record;
  }
  try {
    return { ...upgradeRecord(record), schemaVersion: version };
  } catch {
    // One malformed record must not stop a launch or a sync. It keeps its version, and fails parsing.
    return record;
  }
}

/** Returns null for a tombstone, and for a record that is incompatible or fails its schema. */
export function parseRecord(storedRecord: StoredRecord): FamilyRecord | null {
  const record = upgradeStoredRecord(storedRecord);
  if (!isRecordType(record.recordType)) {
    return null;
  }
  const { schema, version } = RECORD_DEFINITIONS[record.recordType];
  return record.schemaVersion === version ? (schema.safeParse(record).data ?? null) : null;
}

/** Parses a record that is about to be written. Throws an error that names the invalid fields. */
export function validateRecord(record: StoredRecord): FamilyRecord {
  const { recordType, schemaVersion } = record;
  if (!isRecordType(recordType) || schemaVersion !== RECORD_DEFINITIONS[recordType].version) {
    throw new Error(`Cannot write recordType=${recordType} schemaVersion=${String(schemaVersion)}`);
  }
  return RECORD_DEFINITIONS[recordType].schema.parse(record);
}
