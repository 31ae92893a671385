import { useState } from 'react';

import { buildDraftUpdate, buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import type { RecordFields, RecordOf, RecordType } from '@/schemas/records';
import { selectHasPendingQuery } from '@/store/pendingQueries';
import { relocateDraft } from '@/store/sync/draftRelocation';

import { combineRecordResults, type QueryResult, type RecordResults } from './queryResult';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useFollowRouteIds } from './useFollowRouteIds';
import { useRecords } from './useRecords';
import { useRecordId, useWriteRecords } from './useRecordWrites';
import { useReplaceRouteId } from './useReplaceRouteId';
import { useSuccessors } from './useRestoration';

interface EditorTarget {
  /** Undefined for a new record. */
  id: string | undefined;
  childId: string;
  parentId?: string;
  /** True when `id` is derived, so that a missing record is new instead of deleted. */
  isOptional?: boolean;
}

/** What was deleted after the form opened: the edited record, or a record that it depends on. */
export type DeletionScope = 'record' | 'related';

export interface RecordEditor<
  T extends RecordType,
  TRelated = object,
  TRecord = RecordOf<T> | null,
> {
  status: 'ready';
  /** The id that `saveRecord` writes to. It changes if the record is deleted, restored or merged. */
  id: string;
  /** The version with which the form opened, or null for a new record. It never changes. */
  record: TRecord;
  /** The stored version, or the first loaded version after a deletion. */
  latestRecord: TRecord;
  /** The latest data of each related query, or its first loaded data after a deletion. */
  related: TRelated;
  deletionScope: DeletionScope | null;
  hasConflict: boolean;
  /**
   * Updates the `fields` that differ from the first loaded version, or inserts a new or deleted
   * record. `otherChanges` are written in the same transaction.
   */
  saveRecord: (fields: RecordFields<T>, otherChanges?: RecordChange[]) => Promise<void>;
}

export type ExistingRecordEditor<T extends RecordType, TRelated = object> = RecordEditor<
  T,
  TRelated,
  RecordOf<T>
>;

export type UnavailableEditor =
  | { status: 'loading' }
  | { status: 'deleted' }
  /** `result` failed, or omits a record that only a later release can read. */
  | { status: 'error'; result: QueryResult<unknown> };

/** Returns the first non-null `value` of the component's lifetime. */
function useFirstValue<TValue>(value: TValue | null): TValue | null {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === null && value !== null) {
    setFirstValue(value);
  }
  return firstValue ?? value;
}

/** `data` is null when the record of `target` is required but missing, or is unreadable. */
function toTargetResult<TRecord>(
  target: EditorTarget,
  result: QueryResult<TRecord[]>
): QueryResult<{ record: TRecord | null } | null> {
  // A new record waits for no query, because its form can contain emergency buttons.
  if (target.id === undefined) {
    return { data: { record: null }, isError: false, refetch: result.refetch };
  }
  const record = result.data?.[0] ?? null;
  const isMissing = record === null && (!target.isOptional || result.isIncomplete);
  return { ...result, data: result.data && (isMissing ? null : { record }) };
}

function toUnavailableEditor(result: QueryResult<unknown>): UnavailableEditor {
  if (result.isError || (result.data === null && result.isIncomplete)) {
    return { status: 'error', result };
  }
  return { status: result.data === null ? 'deleted' : 'loading' };
}

/**
 * Loads the record of a form, and the `relatedResults` that the form needs. After the first `ready`
 * the status never changes, so that no sync, failed refetch or deletion unmounts the form.
 */
export function useRecordEditor<T extends RecordType, TRelated extends object = object>(
  recordType: T,
  target: EditorTarget & { id: string; isOptional?: false },
  relatedResults?: RecordResults<TRelated>
): ExistingRecordEditor<T, TRelated> | UnavailableEditor;
export function useRecordEditor<T extends RecordType, TRelated extends object = object>(
  recordType: T,
  target: EditorTarget,
  relatedResults?: RecordResults<TRelated>
): RecordEditor<T, TRelated> | UnavailableEditor;
export function useRecordEditor<T extends RecordType>(
  recordType: T,
  target: EditorTarget,
  relatedResults: Record<string, QueryResult<unknown>> = {}
): RecordEditor<T> | UnavailableEditor {
  const dispatch = useAppDispatch();
  const writeRecords = useWriteRecords();
  const replaceRouteId = useReplaceRouteId();
  const initialId = useRecordId(target.id);
  const [currentId, setCurrentId] = useState(initialId);
  const replacementId = useRecordId();
  // `limit` separates this cache entry from `useRecord`'s, where an empty result means deleted.
  const recordsResult = useRecords({ recordType, id: currentId, limit: 1 });
  const storedRecord = recordsResult.data?.[0] ?? null;
  const result = combineRecordResults({
    target: toTargetResult(target, recordsResult),
    related: combineRecordResults(relatedResults),
  });
  const relatedEntries = Object.entries(relatedResults);
  const [initialData, setInitialData] = useState<typeof result.data>();
  const needsQueries = target.id !== undefined || relatedEntries.length > 0;
  const mayBeStale = useAppSelector(
    state => !initialData && needsQueries && selectHasPendingQuery(state)
  );
  const baseRecord = useFirstValue(initialData ? storedRecord : null);
  const isRecordDeleted =
    baseRecord !== null && recordsResult.data?.length === 0 && !recordsResult.isIncomplete;
  const successor = useSuccessors(isRecordDeleted ? [currentId] : null)?.[currentId];
  if (successor?.isLive && successor.id !== currentId) {
    setCurrentId(successor.id);
  }
  const isRelatedDeleted = relatedEntries.some(
    ([, { data, isIncomplete }]) => data === null && !isIncomplete
  );
  // `ChildRouteGuard` follows a merged or restored parent only while the form has unsaved input.
  useFollowRouteIds(isRelatedDeleted && target.parentId ? [target.parentId] : []);

  if (!initialData) {
    if (result.data && !result.isError && !mayBeStale) {
      setInitialData(result.data);
    }
    return mayBeStale ? { status: 'loading' } : toUnavailableEditor(result);
  }

  const recordScope = isRecordDeleted ? 'record' : null;
  // The id of a tombstone cannot be reused.
  const id = isRecordDeleted ? replacementId : currentId;

  async function saveRecord(
    fields: RecordFields<T>,
    otherChanges: RecordChange[] = []
  ): Promise<void> {
    const ids = { id, childId: target.childId, parentId: target.parentId };
    const relocatedPhotoNames = isRecordDeleted ? [] : (baseRecord?.photoNames ?? []);
    const relocateFields = <TFields extends object>(values: TFields): Promise<TFields> =>
      dispatch(relocateDraft(values, { id, recordType, relocatedPhotoNames }));
    const currentFields = await relocateFields(fields);
    const change =
      baseRecord && !isRecordDeleted
        ? buildDraftUpdate<T>({ ...(await relocateFields(baseRecord)), id }, currentFields)
        : buildInsert(recordType, ids, currentFields);
    await writeRecords([change, ...otherChanges]);
    if (isRecordDeleted) {
      replaceRouteId(currentId, id);
    }
  }

  return {
    status: 'ready',
    id,
    record: initialData.target.record,
    latestRecord: storedRecord ?? baseRecord,
    related: Object.fromEntries(
      relatedEntries.map(([name, { data }]) => [name, data ?? initialData.related[name]])
    ),
    deletionScope: isRelatedDeleted ? 'related' : recordScope,
    hasConflict: storedRecord?.conflicts !== undefined,
    saveRecord,
  };
}
