import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { useInitialResult, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import type { RecordFields, RecordOf, RecordType } from '@/schemas/records';

interface RecordEditor<T extends RecordType> {
  id: string;
  /** `record` is the first loaded version, or null when new. `data` is null when it was deleted. */
  result: QueryResult<{ record: RecordOf<T> | null } | null>;
  /** Inserts the record, or updates the `fields` that differ from the loaded version. */
  saveRecord: (fields: RecordFields<T>) => Promise<void>;
}

/** An undefined `ids.id` adds a record. */
export function useRecordEditor<T extends RecordType>(
  recordType: T,
  ids: { id: string | undefined; childId: string; parentId?: string }
): RecordEditor<T> {
  const writeRecords = useWriteRecords();
  const id = useRecordId(ids.id);
  // `limit` separates this cache entry from `useRecord`'s, where an empty result means deleted.
  const { data: records, ...result } = useInitialResult(useRecords({ recordType, id, limit: 1 }));
  const record = records?.[0] ?? null;
  const isDeleted = ids.id !== undefined && record === null;

  return {
    id,
    result: { ...result, data: records && (isDeleted ? null : { record }) },
    saveRecord: fields =>
      writeRecords([
        record ? buildUpdate<T>(record, fields) : buildInsert(recordType, { ...ids, id }, fields),
      ]),
  };
}
