import { buildMove, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { findDeviceUsedBy } from './deviceStock';

export interface DoseTransfer {
  childId: string;
  /** The devices that the parent says were not used. Any other device of the doses stays used. */
  unusedDeviceIds: string[];
}

export function listUsedDevices(doses: DoseLog[], medicines: Medicine[]): Medicine[] {
  return [...new Set(doses.flatMap(dose => findDeviceUsedBy(dose, medicines) ?? []))];
}

/**
 * Moves `doses` to another child. A dose can name only its own child's medicine, so each device
 * among `medicines` that they used is marked as finished instead.
 */
export function buildDoseTransfer(
  doses: DoseLog[],
  medicines: Medicine[],
  { childId, unusedDeviceIds }: DoseTransfer
): RecordChange[] {
  return [
    ...doses.flatMap(dose => [
      buildUpdate(dose, { medicineId: null, deviceIndex: null }),
      buildMove(dose.id, childId),
    ]),
    // The derived `usedAt` is not passed as the base value, so that it is always written.
    ...listUsedDevices(doses, medicines).map(({ id, recordType, usedAt }) =>
      buildUpdate(
        { id, recordType },
        { usedAt: unusedDeviceIds.includes(id) ? null : usedAt, mirroredUsedAt: null }
      )
    ),
  ];
}
