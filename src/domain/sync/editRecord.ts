import { computeDigest, isEqualValue } from '@/domain/records/digest';
import {
  DELETION_UNIT_KEY,
  isAutomaticUnit,
  listDifferingUnitKeys,
  OWNER_UNIT_KEY,
  splitUnits,
  type UnitValues,
} from '@/domain/records/mergeUnits';
import { isIncompatibleRecord, parseRecord } from '@/domain/records/parseRecord';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { findConflicts } from './conflicts';
import {
  buildVersionedRecord,
  readVersionState,
  rewriteExclusiveUnits,
  selectAllVersions,
  selectShownVersions,
  writeUnits,
} from './recordVersions';
import { getNextUpdatedAt, type VersionStamp } from './versionOrder';

/**
 * Returns the units of `record` that `fields` change. `baseFields` are the values that the writer
 * read, so that an entry which arrived since then is not taken for a removed one.
 */
export function findEditedUnits(
  record: StoredRecord,
  fields: object,
  baseFields: object = {}
): UnitValues {
  const values = splitUnits({ ...record, ...fields });
  return new Map(
    listDifferingUnitKeys(splitUnits({ ...record, ...baseFields }), values).map(key => [
      key,
      values.get(key),
    ])
  );
}

/** Returns the units of `record` in which no live version has the value that `baseFields` show. */
export function findUnseenUnitKeys(record: StoredRecord, baseFields: object): string[] {
  // The writer read a parsed record, which has the schema's defaults.
  const shownRecord = { ...record, ...parseRecord(record) };
  const baseValues = splitUnits({ ...shownRecord, ...baseFields });
  const variants = findConflicts(record)
    .flatMap(conflict => conflict.options)
    .map(option => splitUnits({ ...shownRecord, ...option.fields }));
  return listDifferingUnitKeys(splitUnits(shownRecord), baseValues).filter(
    key => !variants.some(values => isEqualValue(values.get(key), baseValues.get(key)))
  );
}

/** Applies a write by the user. It replaces the live versions of all but the `unseenKeys`. */
export function editRecord(
  record: StoredRecord,
  values: UnitValues,
  stamp: VersionStamp,
  unseenKeys: string[] = []
): StoredRecord {
  const state = writeUnits(readVersionState(record), values, stamp, (unit, unitKey) =>
    unseenKeys.includes(unitKey) ? [] : unit.liveVersions
  );
  const isAutomatic = [...values.keys()].every(key => isAutomaticUnit(record.recordType, key));
  return buildVersionedRecord(
    record,
    isAutomatic ? state : rewriteExclusiveUnits(record.recordType, state, stamp),
    stamp.updatedAt
  );
}

/**
 * Applies a write that each device makes by itself, such as a changed reference. Its stamp is
 * derived, so that they all write the same version, and it resolves no conflict.
 */
export function applyDerivedEdit(record: StoredRecord, fields: object): StoredRecord {
  if (isIncompatibleRecord(record)) {
    return { ...record, ...fields };
  }
  const values = findEditedUnits(record, fields);
  if (values.size === 0) {
    return record;
  }
  const stamp = {
    changeTag: computeDigest([record.changeTag, Object.fromEntries(values)]),
    updatedAt: getNextUpdatedAt(record),
  };
  // Another live owner of a merged child would pass to the survivor with the profile, and hide it.
  const state = writeUnits(readVersionState(record), values, stamp, (unit, unitKey) =>
    unitKey === OWNER_UNIT_KEY ? unit.liveVersions : selectShownVersions(unit, unitKey)
  );
  return buildVersionedRecord(record, state, stamp.updatedAt);
}

/** Returns a version of `record` that has seen `tombstone`. `stamp` must be later than both. */
export function reviveRecord(
  record: StoredRecord,
  tombstone: StoredRecord,
  stamp: VersionStamp
): StoredRecord {
  if (isIncompatibleRecord(record)) {
    return { ...record, ...stamp, ancestorTags: [...tombstone.ancestorTags, tombstone.changeTag] };
  }
  const deletion = new Map([[DELETION_UNIT_KEY, true]]);
  const deletedState = writeUnits(readVersionState(record), deletion, tombstone, selectAllVersions);
  const revival = new Map([[DELETION_UNIT_KEY, false]]);
  const state = writeUnits(deletedState, revival, stamp, selectAllVersions);
  return buildVersionedRecord(record, state, stamp.updatedAt);
}

/** The record id of a photo name, in a JSON string or in the key of a list entry. */
const PHOTO_PREFIX_PATTERN = /(["[])([A-Za-z0-9-]+)(?=\.[A-Za-z0-9-]+\.jpg)/g;

/** Returns `record` under `id`, with its photos renamed in every version. */
export function changeRecordId(record: StoredRecord, id: string): StoredRecord {
  if (id === record.id) {
    return record;
  }
  const copy = JSON.parse(
    JSON.stringify(record).replace(
      PHOTO_PREFIX_PATTERN,
      (match, start: string, recordId: string) => (recordId === record.id ? start + id : match)
    )
  ) as StoredRecord;
  // A deletion of the previous id does not apply to the new one.
  delete copy.versions?.units[DELETION_UNIT_KEY];
  return { ...copy, id };
}
