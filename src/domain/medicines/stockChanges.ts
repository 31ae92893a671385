import { startOfDay } from 'date-fns/startOfDay';

import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLog, Medicine, StockFields } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';

import { findDeviceUsedBy } from './deviceStock';
import { toDoseSource } from './doses';

type DoseReference = Pick<DoseLog, 'id' | 'givenAt'>;

interface UndoableChanges {
  changes: RecordChange[];
  undoChanges: RecordChange[];
}

/** Writes all of `fields`. A comparison with the medicine would read its derived `usedAt`. */
function buildStockUpdate({ id }: Medicine, fields: Partial<StockFields>): RecordChange {
  return buildUpdate({ id, recordType: 'medicine' }, fields);
}

function buildDoseUpdate(id: string, fields: Partial<RecordFields<'doseLog'>>): RecordChange {
  return buildUpdate({ id, recordType: 'doseLog' }, fields);
}

/** Records that `dose` used `device`, which then stops counting as stock. */
export function buildDeviceUse(dose: DoseReference, device: Medicine): RecordChange[] {
  // A format 1 release replaces a device by clearing `usedAt` alone.
  const hasUncountedReplacement = device.usedAt === null && device.mirroredUsedAt !== null;
  const deviceIndex = device.deviceIndex + Number(hasUncountedReplacement);
  // Rounded, so that two phones that record one injection write the same value.
  const usedAt = startOfDay(dose.givenAt).toISOString();
  return [
    buildDoseUpdate(dose.id, { deviceIndex }),
    buildStockUpdate(device, { deviceIndex, usedAt, mirroredUsedAt: usedAt }),
  ];
}

/** Like `buildDeviceUse`, and copies the name and prescribed dose of `device` to `dose`. */
export function buildDeviceAssignment(dose: DoseReference, device: Medicine): RecordChange[] {
  return [buildDoseUpdate(dose.id, toDoseSource(device)), ...buildDeviceUse(dose, device)];
}

/** Clears the stored `usedAt` of `device`. It stays used for as long as a dose names it. */
export function buildUsedAtReset(device: Medicine): RecordChange {
  return buildStockUpdate(device, { usedAt: null, mirroredUsedAt: null });
}

/** Returns the device that `dose` used to stock. */
export function buildDeviceRelease(dose: DoseLog, medicines: Medicine[]): UndoableChanges {
  const device = findDeviceUsedBy(dose, medicines);
  if (!device) {
    return { changes: [], undoChanges: [] };
  }
  return {
    changes: [buildDoseUpdate(dose.id, { deviceIndex: null }), buildUsedAtReset(device)],
    undoChanges: buildDeviceUse(dose, device),
  };
}

/** Returns `medicine` to stock. `doses` are those that used it: two phones can each record one. */
export function buildRestock(medicine: Medicine, doses: DoseLog[]): UndoableChanges {
  const releases = doses.map(dose => buildDeviceRelease(dose, [medicine]));
  return {
    changes: [buildUsedAtReset(medicine), ...releases.flatMap(release => release.changes)],
    undoChanges: [
      buildStockUpdate(medicine, { usedAt: medicine.usedAt }),
      ...releases.flatMap(release => release.undoChanges),
    ],
  };
}

/** Returns the fields of the next physical device of `medicine`, which no dose has used. */
export function getReplacementStock({ deviceIndex }: Medicine, now: Date): StockFields {
  return {
    usedAt: null,
    mirroredUsedAt: null,
    deviceIndex: deviceIndex + 1,
    replacedAt: now.toISOString(),
  };
}
