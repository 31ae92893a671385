import { computeDigest, isEqualValue } from '@/domain/records/digest';
import {
  getUnitFieldNames,
  isAutomaticUnit,
  isBlankValue,
  isListEntryKey,
  joinUnits,
  listDifferingUnitKeys,
  OWNER_UNIT_KEY,
  splitUnits,
  type UnitValues,
} from '@/domain/records/mergeUnits';
import { photoNameSchema } from '@/schemas/primitives';
import type { StoredRecord, UnitState, UnitVersion } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import { isLaterStamp, type VersionStamp } from './versionOrder';

/** A record's version data, with an entry for every unit. */
export interface VersionState {
  /** The latest write of the whole record: its insert, or an edit by a format 1 release. */
  base: VersionStamp;
  /** The tags of the whole-record writes that the state includes. */
  wholeRecordTags: Set<string>;
  units: Map<string, UnitState>;
}

/** Selects the versions of `unit` that a write has seen. */
export type VersionSelector = (unit: UnitState, unitKey: string) => UnitVersion[];

export const selectAllVersions: VersionSelector = unit => unit.liveVersions;

/** For a writer that reads only the top-level fields, and so cannot resolve a conflict. */
export const selectShownVersions: VersionSelector = ({ liveVersions }) =>
  liveVersions.filter(({ value }) => isEqualValue(value, liveVersions[0]!.value));

function createVersion({ changeTag, updatedAt }: VersionStamp, value: unknown): UnitVersion {
  return { changeTag, updatedAt, ...(value !== undefined && { value }) };
}

function createBaseUnit(base: VersionStamp, value?: unknown): UnitState {
  return { liveVersions: [createVersion(base, value)], replacedTags: {} };
}

export function getUnit(state: VersionState, unitKey: string): UnitState {
  return state.units.get(unitKey) ?? createBaseUnit(state.base);
}

/** True for the removal of a list's item, and for an owner that would undo a merge of duplicates. */
function isLowPriorityValue(unitKey: string, value: unknown): boolean {
  return unitKey === OWNER_UNIT_KEY
    ? !Object.hasOwn(Object(value) as object, 'mergedIntoId')
    : isListEntryKey(unitKey) && value === undefined;
}

/** Puts the version to show first: the latest, except that a low-priority value comes last. */
export function sortVersions(unitKey: string, versions: UnitVersion[]): UnitVersion[] {
  const getRank = ({ value }: UnitVersion): number => Number(isLowPriorityValue(unitKey, value));
  return [...versions].sort(
    (first, second) => getRank(first) - getRank(second) || (isLaterStamp(first, second) ? -1 : 1)
  );
}

export function toReplacedTags(versions: UnitVersion[]): UnitState['replacedTags'] {
  return Object.fromEntries(
    versions.map(({ changeTag, value }) => [changeTag, computeDigest(value)])
  );
}

/** Adds a version for each of `values`, in place of those that `selectSeenVersions` returns. */
export function writeUnits(
  state: VersionState,
  values: UnitValues,
  stamp: VersionStamp,
  selectSeenVersions: VersionSelector
): VersionState {
  const units = new Map(state.units);
  for (const [unitKey, value] of values) {
    const unit = getUnit(state, unitKey);
    const seenVersions = selectSeenVersions(unit, unitKey);
    const otherVersions = unit.liveVersions.filter(version => !seenVersions.includes(version));
    units.set(unitKey, {
      liveVersions: sortVersions(unitKey, [createVersion(stamp, value), ...otherVersions]),
      replacedTags: { ...unit.replacedTags, ...toReplacedTags(seenVersions) },
    });
  }
  return { ...state, units };
}

/** Writes each blank exclusive field again, so that setting it concurrently is a conflict. */
export function rewriteExclusiveUnits(
  recordType: string,
  state: VersionState,
  stamp: VersionStamp
): VersionState {
  const selectBlankVersions: VersionSelector = unit =>
    unit.liveVersions.filter(({ value }) => isBlankValue(value));
  const values: UnitValues = new Map();
  for (const unitKey of getRecordRules(recordType).mergeUnits?.exclusiveFields ?? []) {
    const unit = getUnit(state, unitKey);
    const [blankVersion] = selectBlankVersions(unit, unitKey);
    if (blankVersion && !unit.liveVersions.some(({ changeTag }) => changeTag === stamp.changeTag)) {
      values.set(unitKey, blankVersion.value);
    }
  }
  return writeUnits(state, values, stamp, selectBlankVersions);
}

/** Returns `record` with the fields that `units` show. */
export function applyUnits(record: StoredRecord, units: VersionState['units']): StoredRecord {
  return joinUnits(
    record,
    new Map([...units].map(([key, unit]) => [key, unit.liveVersions.map(({ value }) => value)]))
  );
}

export function readVersionState(record: StoredRecord): VersionState {
  const { versions, changeTag, updatedAt, ancestorTags } = record;
  const values = splitUnits(record);
  const storedUnits = new Map(Object.entries(versions?.units ?? {}));
  const createState = (base: VersionStamp): VersionState => ({
    base,
    wholeRecordTags: new Set([...ancestorTags, versions?.baseTag ?? changeTag, base.changeTag]),
    units: new Map([
      ...[...values].map(([key, value]) => [key, createBaseUnit(base, value)] as const),
      ...storedUnits,
    ]),
  });
  const stamp = { changeTag, updatedAt };
  if (!versions) {
    return createState(stamp);
  }

  const state = createState({ changeTag: versions.baseTag, updatedAt: versions.baseUpdatedAt });
  const shownValues = splitUnits(applyUnits(record, state.units));
  const editedKeys = listDifferingUnitKeys(values, shownValues).filter(key => storedUnits.has(key));
  if (versions.changeTag === changeTag && editedKeys.length === 0) {
    return state;
  }
  // A format 1 release has edited the top-level fields, and kept `versions` unchanged.
  const editedValues = new Map(editedKeys.map(key => [key, values.get(key)]));
  const editedState = writeUnits(createState(stamp), editedValues, stamp, selectShownVersions);
  return rewriteExclusiveUnits(record.recordType, editedState, stamp);
}

function listLiveTags(unit: UnitState): string[] {
  return unit.liveVersions.map(version => version.changeTag);
}

export function hasEqualLiveTags(first: VersionState, second: VersionState): boolean {
  return [...first.units.keys(), ...second.units.keys()].every(
    key => listLiveTags(getUnit(first, key)).join() === listLiveTags(getUnit(second, key)).join()
  );
}

/** Returns `record` with the content and version data of `state`. */
export function buildVersionedRecord(
  record: StoredRecord,
  { base, wholeRecordTags, units }: VersionState,
  updatedAt: string
): StoredRecord {
  const content = applyUnits(record, units);
  const values = splitUnits(content);
  const editedUnits = [...units]
    .filter(
      ([key, unit]) =>
        listLiveTags(unit).join() !== base.changeTag ||
        Object.keys(unit.replacedTags).length > 0 ||
        !isEqualValue(unit.liveVersions[0]!.value, values.get(key))
    )
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  const ancestorTags = [...wholeRecordTags].sort();
  const unitTags = editedUnits.map(([key, unit]) => [
    key,
    listLiveTags(unit),
    Object.keys(unit.replacedTags).sort(),
  ]);
  const changeTag = computeDigest([record.createdAt, updatedAt, ancestorTags, unitTags]);
  return {
    ...content,
    updatedAt,
    changeTag,
    ancestorTags,
    versions: {
      changeTag,
      baseTag: base.changeTag,
      baseUpdatedAt: base.updatedAt,
      units: Object.fromEntries(editedUnits),
    },
  };
}

/** True when `record` holds an edit that the writer of `tombstone` had not received. */
export function hasUnseenEdits(record: StoredRecord, tombstone: StoredRecord): boolean {
  const seenTags = new Set(tombstone.ancestorTags);
  return (
    !seenTags.has(record.changeTag) &&
    (record.versions?.changeTag !== record.changeTag ||
      !seenTags.has(record.versions.baseTag) ||
      Object.entries(record.versions.units).some(
        ([key, unit]) =>
          !isAutomaticUnit(record.recordType, key) &&
          listLiveTags(unit).some(tag => !seenTags.has(tag))
      ))
  );
}

/** Returns the photos that any live version of `record` lists. */
export function listPhotoNames({ photoNames = [], versions }: StoredRecord): string[] {
  const disputedNames = Object.entries(versions?.units ?? {})
    .filter(([key]) => getUnitFieldNames(key).includes('photoNames'))
    .flatMap(([, unit]) => unit.liveVersions.flatMap(({ value }) => value))
    .flatMap(value => photoNameSchema.safeParse(value).data ?? []);
  return [...new Set([...photoNames, ...disputedNames])];
}
