import { filterDistinct } from '@/domain/records/digest';
import {
  DELETION_UNIT_KEY,
  getUnitFieldNames,
  isAutomaticUnit,
  isListEntryKey,
  pickFields,
} from '@/domain/records/mergeUnits';
import { isIncompatibleRecord, parseRecord } from '@/domain/records/parseRecord';
import type { FieldConflict, StoredRecord, UnitState } from '@/schemas/recordEnvelope';
import type { FamilyRecord } from '@/schemas/records';

import { applyUnits, readVersionState, type VersionState } from './recordVersions';

export type ConflictOption = FieldConflict['options'][number];

/** A record that has conflicts, or duplicate allergies that differ. */
export interface DisputedRecord {
  id: string;
  record: FamilyRecord;
  /** The records to which a resolution is written. */
  recordIds: string[];
  conflicts: FieldConflict[];
  /** The records that the options refer to, so that the options can be told apart. */
  referencedRecords: FamilyRecord[];
}

/** A photo or an id that one device lists and another removes stays listed. */
function isListMembership(unitKey: string, { liveVersions }: UnitState): boolean {
  return isListEntryKey(unitKey) && typeof liveVersions[0]!.value !== 'object';
}

function listOptions(
  record: StoredRecord,
  units: VersionState['units'],
  unitKey: string
): ConflictOption[] {
  const unit = units.get(unitKey)!;
  if (unitKey === DELETION_UNIT_KEY) {
    const deletion = unit.liveVersions.find(({ value }) => value === true);
    return deletion
      ? [{ changeTag: deletion.changeTag, updatedAt: deletion.updatedAt, fields: {} }]
      : [];
  }
  const options = unit.liveVersions.flatMap(version => {
    const variantUnits = new Map(units).set(unitKey, { ...unit, liveVersions: [version] });
    const variant = parseRecord(applyUnits(record, variantUnits));
    const { changeTag, updatedAt } = version;
    return variant
      ? { changeTag, updatedAt, fields: pickFields(variant, getUnitFieldNames(unitKey)) }
      : [];
  });
  const distinctOptions = filterDistinct(options, option => option.fields);
  return distinctOptions.length > 1 ? distinctOptions : [];
}

/** Returns the units of `record` whose live versions have different values. */
export function findConflicts(record: StoredRecord): FieldConflict[] {
  const unitKeys = Object.entries(record.versions?.units ?? {})
    .filter(
      ([key, unit]) =>
        (unit.liveVersions.length > 1 || key === DELETION_UNIT_KEY) &&
        !isAutomaticUnit(record.recordType, key) &&
        !isListMembership(key, unit)
    )
    .map(([key]) => key);
  if (unitKeys.length === 0 || isIncompatibleRecord(record)) {
    return [];
  }
  const { units } = readVersionState(record);
  return unitKeys
    .map(unitKey => ({ unitKey, options: listOptions(record, units, unitKey) }))
    .filter(({ options }) => options.length > 0);
}

/** False when the version data of `record` is malformed, so that a merge would throw. */
export function hasReadableVersions(record: StoredRecord): boolean {
  try {
    if (record.versions) {
      readVersionState(record);
      findConflicts(record);
    }
    return true;
  } catch {
    return false;
  }
}
