import { isBlankValue } from '@/domain/records/mergeUnits';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { buildVersionedRecord, getUnit, readVersionState } from './recordVersions';

const USE_UNIT_KEY = 'usedAt+mirroredUsedAt';

/** A format 1 medicine has no `deviceIndex`. */
export function getDeviceIndex(medicine: StoredRecord): number {
  return Number(medicine.deviceIndex ?? 0);
}

/**
 * Returns `duplicate` with the `deviceIndex` versions of `survivor`. The two count their replacements
 * separately, and a new version could override a concurrent replacement of `survivor`.
 */
export function copyDeviceIndex(duplicate: StoredRecord, survivor: StoredRecord): StoredRecord {
  const state = readVersionState(duplicate);
  const unit = getUnit(readVersionState(survivor), 'deviceIndex');
  const units = new Map(state.units).set('deviceIndex', unit);
  return buildVersionedRecord(duplicate, { ...state, units }, duplicate.updatedAt);
}

/** Returns the fields that move `dose` to `survivor`. Only the current device is shared. */
export function getMovedDoseFields(
  dose: StoredRecord,
  duplicate: StoredRecord,
  survivor: StoredRecord
): object {
  // A dose can arrive before the replacement that raised the index.
  const hasUsedCurrentDevice =
    typeof dose.deviceIndex === 'number' && dose.deviceIndex >= getDeviceIndex(duplicate);
  return {
    medicineId: survivor.id,
    deviceIndex: hasUsedCurrentDevice ? getDeviceIndex(survivor) : null,
  };
}

/** Compares versions, not values: a write is later than those that it saw, whatever the clocks. */
export function isUsedSinceReplacement(medicine: StoredRecord): boolean {
  const state = readVersionState(medicine);
  const replacement = getUnit(state, 'replacedAt').liveVersions[0]!;
  return getUnit(state, USE_UNIT_KEY).liveVersions.some(
    ({ updatedAt, value }) => !isBlankValue(value) && updatedAt >= replacement.updatedAt
  );
}
