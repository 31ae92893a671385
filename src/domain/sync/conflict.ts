import { baseRecordSchema, type StoredRecord } from '@/schemas/recordEnvelope';

/** An edit made on this device, and the version that replaced it. Either can be a tombstone. */
export interface Conflict {
  id: string;
  losingRecord: StoredRecord;
  currentRecord: StoredRecord;
}

/** Only automatic lookups update these, so a lost version holds nothing that a parent entered. */
export const AUTOMATIC_RECORD_TYPES = ['scan', 'scanAlert'];

/** True for a field that the user edits, as opposed to one that the repository assigns. */
export function isContentField(fieldName: string): boolean {
  return fieldName === 'photoNames' || !Object.hasOwn(baseRecordSchema.shape, fieldName);
}

export function getDifferingFieldNames(first: StoredRecord, second: StoredRecord): string[] {
  return Object.keys({ ...first, ...second }).filter(
    name => isContentField(name) && JSON.stringify(first[name]) !== JSON.stringify(second[name])
  );
}

/** True when `winner` replaces `localEdit` with other content, without descending from it. */
export function isLostEdit(localEdit: StoredRecord, winner: StoredRecord): boolean {
  return (
    !winner.ancestorTags.includes(localEdit.changeTag) &&
    !AUTOMATIC_RECORD_TYPES.includes(localEdit.recordType) &&
    getDifferingFieldNames(localEdit, winner).length > 0
  );
}
