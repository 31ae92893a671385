import { baseRecordSchema, type StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

/** An edit made on this device, and the version that replaced it. Either can be a tombstone. */
export interface Conflict {
  id: string;
  losingRecord: StoredRecord;
  currentRecord: StoredRecord;
}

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
    !getRecordRules(localEdit.recordType).hasOnlyAutomaticUpdates &&
    getDifferingFieldNames(localEdit, winner).length > 0
  );
}
