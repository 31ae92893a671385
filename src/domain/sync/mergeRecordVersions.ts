import { computeDigest } from '@/domain/records/digest';
import { DELETION_UNIT_KEY, isBlankValue } from '@/domain/records/mergeUnits';
import { isIncompatibleRecord } from '@/domain/records/parseRecord';
import type { StoredRecord, UnitState, UnitVersion } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import {
  buildVersionedRecord,
  getUnit,
  hasEqualLiveTags,
  readVersionState,
  sortVersions,
  toReplacedTags,
  writeUnits,
  type VersionState,
} from './recordVersions';
import { getNextUpdatedAt, isLaterStamp, isNewerVersion } from './versionOrder';

/** A format 1 release truncates `ancestorTags` to this length. */
const FORMAT_1_ANCESTOR_COUNT = 16;

/** One copy's state of one unit. */
type UnitCopy = UnitState & Pick<VersionState, 'wholeRecordTags'>;

function getUnitCopy(state: VersionState, unitKey: string): UnitCopy {
  return { ...getUnit(state, unitKey), wholeRecordTags: state.wholeRecordTags };
}

function isLiveTag(unit: UnitState, changeTag: string): boolean {
  return unit.liveVersions.some(version => version.changeTag === changeTag);
}

function isKnownTag(unit: UnitCopy, changeTag: string): boolean {
  return (
    isLiveTag(unit, changeTag) ||
    Object.hasOwn(unit.replacedTags, changeTag) ||
    unit.wholeRecordTags.has(changeTag)
  );
}

/**
 * A whole-record write gives a version to every unit. True when `version` is not an edit: it repeats
 * a value that `other` has replaced, or is a blank field of a second insert of the same id.
 */
function isUneditedVersion(version: UnitVersion, own: UnitCopy, other: UnitCopy): boolean {
  if (!own.wholeRecordTags.has(version.changeTag)) {
    return false;
  }
  const isSecondInsert =
    Object.keys(own.replacedTags).length === 0 &&
    ![...own.wholeRecordTags].some(tag => other.wholeRecordTags.has(tag));
  if (isSecondInsert && isBlankValue(version.value)) {
    return other.liveVersions.some(({ value }) => !isBlankValue(value));
  }
  const digest = computeDigest(version.value);
  return [...(isSecondInsert ? other : own).wholeRecordTags].some(
    tag => other.replacedTags[tag] === digest && !Object.hasOwn(own.replacedTags, tag)
  );
}

function mergeUnit(
  unitKey: string,
  newer: UnitCopy,
  older: UnitCopy,
  isExclusive: boolean
): UnitState {
  const liveVersions = newer.liveVersions.filter(({ changeTag }) => isLiveTag(older, changeTag));
  const uneditedVersions: UnitVersion[] = [];
  for (const [own, other] of [
    [newer, older],
    [older, newer],
  ] as const) {
    for (const version of own.liveVersions.filter(
      ({ changeTag }) => !isKnownTag(other, changeTag)
    )) {
      const isUnedited = !isExclusive && isUneditedVersion(version, own, other);
      (isUnedited ? uneditedVersions : liveVersions).push(version);
    }
  }
  const replacedTags = { ...older.replacedTags, ...newer.replacedTags };
  // Each copy has replaced the other's version when a format 1 release reverts its own edit.
  if (liveVersions.length === 0) {
    return { liveVersions: newer.liveVersions, replacedTags };
  }
  return {
    liveVersions: sortVersions(unitKey, liveVersions),
    replacedTags: { ...replacedTags, ...toReplacedTags(uneditedVersions) },
  };
}

/** The base of `newer` is not older than that of `older`. */
function mergeStates(recordType: string, newer: VersionState, older: VersionState): VersionState {
  const exclusiveKeys = getRecordRules(recordType).mergeUnits?.exclusiveFields ?? [];
  const unitKeys = new Set([...newer.units.keys(), ...older.units.keys()]);
  return {
    base: newer.base,
    wholeRecordTags: new Set([...newer.wholeRecordTags, ...older.wholeRecordTags]),
    units: new Map(
      [...unitKeys].map(key => [
        key,
        mergeUnit(
          key,
          getUnitCopy(newer, key),
          getUnitCopy(older, key),
          exclusiveKeys.includes(key)
        ),
      ])
    ),
  };
}

function mergeLiveRecords(
  newerRecord: StoredRecord,
  olderRecord: StoredRecord,
  isConcurrent: boolean
): StoredRecord {
  const recordState = readVersionState(newerRecord);
  const otherState = readVersionState(olderRecord);
  const [newer, older] = isLaterStamp(otherState.base, recordState.base)
    ? [otherState, recordState]
    : [recordState, otherState];
  // A truncated history cannot show that the older base is an ancestor, so that is presumed.
  const isPresumedAncestor =
    !isConcurrent &&
    newer.wholeRecordTags.size > FORMAT_1_ANCESTOR_COUNT &&
    newerRecord.createdAt === olderRecord.createdAt;
  const wholeRecordTags = isPresumedAncestor
    ? new Set([...newer.wholeRecordTags, older.base.changeTag])
    : newer.wholeRecordTags;

  const state = mergeStates(newerRecord.recordType, { ...newer, wholeRecordTags }, older);
  // A format 1 release accepts the result only if it is later than both copies.
  return hasEqualLiveTags(state, recordState)
    ? newerRecord
    : buildVersionedRecord(newerRecord, state, getNextUpdatedAt(newerRecord));
}

/** Stores in `record` that it overrode `tombstone`, so that every device offers the deletion. */
function addOverriddenDeletion(record: StoredRecord, tombstone: StoredRecord): StoredRecord {
  const state = readVersionState(record);
  if (isKnownTag(getUnitCopy(state, DELETION_UNIT_KEY), tombstone.changeTag)) {
    return record;
  }
  const nextState = writeUnits(state, new Map([[DELETION_UNIT_KEY, true]]), tombstone, () => []);
  return buildVersionedRecord(record, nextState, getNextUpdatedAt(record));
}

/**
 * Merges two copies of one record, either of which can be a tombstone. The result has the
 * `changeTag` of `local` when `incoming` adds nothing. `isConcurrent` states that neither of two
 * format 1 copies descends from the other.
 */
export function mergeRecordVersions(
  local: StoredRecord,
  incoming: StoredRecord,
  { isConcurrent = false } = {}
): StoredRecord {
  if (local.changeTag === incoming.changeTag && local.deleted === incoming.deleted) {
    return local;
  }
  const [newer, older] = isNewerVersion(incoming, local) ? [incoming, local] : [local, incoming];
  if (newer.deleted || isIncompatibleRecord(newer) || isIncompatibleRecord(older)) {
    return newer;
  }
  return older.deleted
    ? addOverriddenDeletion(newer, older)
    : mergeLiveRecords(newer, older, isConcurrent);
}
