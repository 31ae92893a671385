import { strFromU8, strToU8 } from 'fflate';

import type { IndexedFile } from '@/database/cloudFileIndex';
import { idSchema, photoNameSchema } from '@/schemas/primitives';
import {
  envelopeSchema,
  SCHEMA_VERSION,
  storedRecordSchema,
  type StoredRecord,
} from '@/schemas/recordEnvelope';
import { familyRecordSchema } from '@/schemas/records';
import type { CloudFile } from '@/services/sync';

export const KNOWN_RECORD_TYPES: string[] = familyRecordSchema.options.map(
  schema => schema.shape.recordType.value
);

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

export function getPhotoRecordId(photoName: string): string {
  return photoName.slice(0, photoName.indexOf('.'));
}

/** Returns the index entry of a newly listed `file`, or null when its name is not valid. */
export function toIndexedFile({ id, name, revision }: CloudFile): IndexedFile | null {
  const file = { id, name, revision, changeTag: null };
  if (name.endsWith('.jpg') && photoNameSchema.safeParse(name).success) {
    const recordId = getPhotoRecordId(name);
    return { ...file, recordId, recordType: null, childId: null, status: 'unreferenced' };
  }
  const [, recordType = '', childId = '', recordId = ''] =
    /^([^.]+)\.([^.]+)\.([^.]+)\.json$/.exec(name) ?? [];
  const isValid = [recordType, childId, recordId].every(part => idSchema.safeParse(part).success);
  return isValid ? { ...file, recordId, recordType, childId, status: 'unread' } : null;
}

/** True when only a later release can read `record`. Such a record is stored and never edited. */
export function isIncompatibleRecord(record: StoredRecord): boolean {
  const isKnownType = KNOWN_RECORD_TYPES.includes(record.recordType);
  return !record.deleted && (!isKnownType || Number(record.schemaVersion) > SCHEMA_VERSION);
}

/** Validates a record from the cloud or a backup, keeping unknown fields. Null means corrupt. */
export function parseExternalRecord(value: unknown): StoredRecord | null {
  const record = storedRecordSchema.safeParse(value).data;
  if (!record) {
    return null;
  }
  if (record.deleted) {
    return envelopeSchema.parse(record);
  }
  return isIncompatibleRecord(record) || familyRecordSchema.safeParse(record).success
    ? record
    : null;
}
