import { validateRecord } from '@/domain/records/parseRecord';
import type { InsertChange } from '@/domain/records/recordChanges';
import { getRecordRules, type RecordOf, type RecordType } from '@/schemas/records';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

let recordCount = 0;

/** Returns the record that `change` would store, for code that needs no repository. */
export function createRecord<T extends RecordType>(change: InsertChange) {
  recordCount += 1;
  const { id = `record-${recordCount}`, recordType, childId, parentId = null, fields } = change;
  return validateRecord({
    photoNames: [],
    ...fields,
    id,
    recordType,
    childId,
    parentId,
    schemaVersion: getRecordRules(recordType).version,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    changeTag: id,
    ancestorTags: [],
    deleted: false,
  }) as RecordOf<T>;
}
