import type { RecordFields, RecordType } from '@/schemas/records';

import { isMergedByEntry, pickFields } from './mergeUnits';

interface RecordIds {
  /** Generated when omitted. */
  id?: string;
  childId: string;
  parentId?: string;
}

export interface InsertChange extends RecordIds {
  kind: 'insert';
  recordType: RecordType;
  fields: object;
}

export interface UpdateChange {
  kind: 'update';
  id: string;
  fields: object;
  /** Values of `fields` as the caller read them. The default is the stored value. */
  baseFields?: object;
  /** Keeps a value that differs from `baseFields` as a conflict, instead of replacing it. */
  keepsUnseenValues?: boolean;
}

interface DeleteChange {
  kind: 'delete';
  id: string;
  isReplaced?: boolean;
}

export type RecordChange = InsertChange | UpdateChange | DeleteChange;

/** Inserts a record. If a live record already has `ids.id`, its fields are updated instead. */
export function buildInsert<T extends RecordType>(
  recordType: T,
  ids: RecordIds,
  fields: RecordFields<T>
): InsertChange {
  return { kind: 'insert', recordType, ...ids, fields };
}

/**
 * Updates the `fields` that differ from `baseRecord`, the version that the caller read. A field
 * that another device changed since then is therefore kept unless the caller changed it too.
 */
export function buildUpdate<T extends RecordType>(
  baseRecord: { id: string; recordType: T },
  fields: Partial<RecordFields<T>>
): UpdateChange {
  const baseValues: Record<string, unknown> = baseRecord;
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name])
  );
  const entryFieldNames = changedEntries
    .map(([name]) => name)
    .filter(name => isMergedByEntry(baseRecord.recordType, name));
  return {
    kind: 'update',
    id: baseRecord.id,
    fields: Object.fromEntries(changedEntries),
    ...(entryFieldNames.length > 0 && { baseFields: pickFields(baseRecord, entryFieldNames) }),
  };
}

/** Like `buildUpdate`, but a changed field is written even if the stored record has that value. */
export function buildResolvingUpdate<T extends RecordType>(
  baseRecord: { id: string; recordType: T },
  fields: Partial<RecordFields<T>>
): UpdateChange {
  const change = buildUpdate<T>(baseRecord, fields);
  return { ...change, baseFields: pickFields(baseRecord, Object.keys(change.fields)) };
}

/** Like `buildUpdate`, for a form that has shown `baseRecord` while other edits could arrive. */
export function buildDraftUpdate<T extends RecordType>(
  baseRecord: { id: string; recordType: T },
  fields: Partial<RecordFields<T>>
): UpdateChange {
  return { ...buildResolvingUpdate<T>(baseRecord, fields), keepsUnseenValues: true };
}

/** Moves the record with `id`, and every record that it owns, to the child with `childId`. */
export function buildMove(id: string, childId: string): UpdateChange {
  return { kind: 'update', id, fields: { childId } };
}

/** Moves the record with `id`, and every record that it owns, to Recently deleted. */
export function buildDelete(id: string): DeleteChange {
  return { kind: 'delete', id };
}

/** Deletes a record that the app replaces with another. No device lists it in Recently deleted. */
export function buildReplacementDelete(id: string): DeleteChange {
  return { kind: 'delete', id, isReplaced: true };
}
