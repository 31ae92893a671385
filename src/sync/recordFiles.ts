import { strFromU8, strToU8 } from 'fflate';

import type { IndexedFile } from '@/database/sync/cloudFileIndex';
import {
  isIncompatibleRecord,
  parseRecord,
  upgradeStoredRecord,
} from '@/domain/records/parseRecord';
import { getPhotoRecordId } from '@/domain/records/recordReferences';
import { hasReadableVersions } from '@/domain/sync/conflicts';
import { idSchema, photoNameSchema } from '@/schemas/primitives';
import { storedRecordSchema, tombstoneSchema, type StoredRecord } from '@/schemas/recordEnvelope';
import type { CloudFile } from '@/services/sync';

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

/** Returns undefined when `bytes` is not JSON. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

/** The name includes `childId`, so that an unread allergy file can be attributed to its child. */
export function getRecordFileName({ recordType, childId, id }: StoredRecord): string {
  return `${recordType}.${childId}.${id}.json`;
}

/** Returns the index entry of a newly listed `file`, or null when its name is not valid. */
export function toIndexedFile({ id, name, revision, size }: CloudFile): IndexedFile | null {
  const file = { id, name, revision, size, changeTag: null };
  if (name.endsWith('.jpg') && photoNameSchema.safeParse(name).success) {
    const recordId = getPhotoRecordId(name);
    return { ...file, recordId, recordType: null, childId: null, status: 'listed' };
  }
  const [, recordType = '', childId = '', recordId = ''] =
    /^([^.]+)\.([^.]+)\.([^.]+)\.json$/.exec(name) ?? [];
  const isValid = [recordType, childId, recordId].every(part => idSchema.safeParse(part).success);
  return isValid ? { ...file, recordId, recordType, childId, status: 'unread' } : null;
}

/** Upgrades and validates a cloud or backup record, keeping unknown fields. Null means corrupt. */
export function parseExternalRecord(value: unknown): StoredRecord | null {
  const record = storedRecordSchema.safeParse(value).data;
  if (!record) {
    return null;
  }
  if (record.deleted) {
    return tombstoneSchema.parse(record);
  }
  const upgradedRecord = upgradeStoredRecord(record);
  const isReadable = parseRecord(upgradedRecord) !== null && hasReadableVersions(upgradedRecord);
  return isIncompatibleRecord(record) || isReadable ? upgradedRecord : null;
}
