import { selectLocalVersions } from '@/database/recordRows';
import { isDeletedId, selectSuccessors } from '@/database/successorIds';
import { listOwnerIds } from '@/domain/records/derivedIds';
import {
  getUnitFieldNames,
  isAutomaticUnit,
  listDifferingUnitKeys,
  splitUnits,
} from '@/domain/records/mergeUnits';
import { listReferenceFieldNames } from '@/domain/records/recordReferences';
import { findConflicts } from '@/domain/sync/conflicts';
import { changeRecordId } from '@/domain/sync/editRecord';
import { mergeRecordVersions } from '@/domain/sync/mergeRecordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

import { selectCurrentRecords } from './currentRecords';

/** What a merge would do with `incoming`, one record or tombstone of a backup. */
export type Comparison = { incoming: StoredRecord } & (
  | { effect: 'none' | 'add' | 'deletedOnDevice'; current?: undefined }
  | {
      effect: 'none' | 'change' | 'conflict' | 'remove';
      current: StoredRecord;
      merged: StoredRecord;
    }
);

function hasVisibleChange(
  current: StoredRecord,
  merged: StoredRecord,
  isRestored: boolean
): boolean {
  const { recordType } = current;
  // A restoration changes the owner's id and the references, without changing what they mean.
  const ignoredNames = isRestored ? listReferenceFieldNames(recordType) : [];
  return (
    (!isRestored && merged.childId !== current.childId) ||
    listDifferingUnitKeys(splitUnits(current), splitUnits(merged)).some(
      key =>
        !isAutomaticUnit(recordType, key) &&
        !getUnitFieldNames(key).some(name => ignoredNames.includes(name))
    )
  );
}

function compareWithCurrent(
  incoming: StoredRecord,
  current: StoredRecord,
  isConcurrent?: boolean
): Comparison {
  const merged = mergeRecordVersions(current, changeRecordId(incoming, current.id), {
    isConcurrent,
  });
  const versions = { incoming, current, merged };
  if (merged.changeTag === current.changeTag) {
    return { ...versions, effect: 'none' };
  }
  if (merged.deleted) {
    return { ...versions, effect: 'remove' };
  }
  if (findConflicts(merged).length > findConflicts(current).length) {
    return { ...versions, effect: 'conflict' };
  }
  const isRestored = current.id !== incoming.id;
  return { ...versions, effect: hasVisibleChange(current, merged, isRestored) ? 'change' : 'none' };
}

/** Compares a batch of a backup's `records` with this device's, without changing anything. */
export async function compareRecords(
  connection: SqlConnection,
  records: StoredRecord[]
): Promise<Comparison[]> {
  const liveRecords = records.filter(record => !record.deleted);
  const localVersions = await selectLocalVersions(
    connection,
    records.map(record => record.id)
  );
  const currentRecords = await selectCurrentRecords(connection, liveRecords);
  const owners = await selectSuccessors(connection, liveRecords.flatMap(listOwnerIds));

  return records.map(incoming => {
    const local = localVersions.get(incoming.id);
    const current =
      local?.record.deleted === false ? local.record : currentRecords.get(incoming.id);
    if (current) {
      return compareWithCurrent(incoming, current, local?.isUnsyncedEdit);
    }
    if (incoming.deleted) {
      return { incoming, effect: 'none' };
    }
    const isDeleted =
      listOwnerIds(incoming).some(id => isDeletedId(owners, id)) ||
      (local !== undefined && mergeRecordVersions(local.record, incoming).deleted);
    return { incoming, effect: isDeleted ? 'deletedOnDevice' : 'add' };
  });
}
