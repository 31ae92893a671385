import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLogFormValues } from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { getEpisodeStart } from './adrenalineDoses';
import { toDoseSource } from './doses';
import { isAdrenalineDevice } from './medicineStatus';

/** The prompt cannot be answered for someone else's device, so it has to expire. */
const DEVICE_PROMPT_DAY_COUNT = 7;

export function getAvailableDevices(medicines: Medicine[]): Medicine[] {
  return medicines.filter(medicine => isAdrenalineDevice(medicine) && medicine.usedAt === null);
}

/** Returns the devices that an unassigned `dose` can have come from: not one that was added later. */
export function getCandidateDevices(dose: DoseLog, medicines: Medicine[]): Medicine[] {
  return dose.isAdrenaline && dose.medicineId === null
    ? getAvailableDevices(medicines).filter(
        device => device.childId === dose.childId && device.createdAt <= dose.givenAt
      )
    : [];
}

/** Returns the earliest `givenAt` for which Home asks which device was used. */
export function getDevicePromptStart(now: Date): string {
  return subDays(startOfDay(now), DEVICE_PROMPT_DAY_COUNT).toISOString();
}

/**
 * Returns the `doses` before the episode start whose device may still count as stock. An update of
 * a candidate after the dose, such as a replacement, resolves the prompt.
 */
export function listUnassignedDoses(doses: DoseLog[], medicines: Medicine[], now: Date): DoseLog[] {
  return doses.filter(dose => {
    const devices = getCandidateDevices(dose, medicines);
    return (
      dose.givenAt < getEpisodeStart(now) &&
      devices.length > 0 &&
      devices.every(device => device.updatedAt <= dose.createdAt)
    );
  });
}

/**
 * Returns the adrenaline device that saving a dose with `medicineId` would mark as used. An edit
 * that keeps `initialDose.medicineId` marks none, because the device may have been replaced since.
 */
export function findConsumedDevice(
  medicines: Medicine[],
  medicineId: string | null,
  initialDose: DoseLog | undefined
): Medicine | undefined {
  return getAvailableDevices(medicines).find(
    ({ id }) => id === medicineId && id !== initialDose?.medicineId
  );
}

/** Returns undefined if the device of `dose` was replaced, or marked as used by another action. */
function findDeviceUsedBy(dose: DoseLog, medicines: Medicine[]): Medicine | undefined {
  return medicines.find(({ id, usedAt }) => id === dose.medicineId && usedAt === dose.givenAt);
}

/** Records that `dose` came from `device`, which then stops counting as stock. */
export function buildDeviceAssignment(
  { id, givenAt }: Pick<DoseLog, 'id' | 'givenAt'>,
  device: Medicine
): RecordChange[] {
  return [
    buildUpdate({ id, recordType: 'doseLog' }, toDoseSource(device)),
    buildUpdate(device, { usedAt: givenAt }),
  ];
}

/** Clears `usedAt` of the device that `dose` marked as used. */
export function buildDeviceRelease(dose: DoseLog, medicines: Medicine[]): RecordChange[] {
  const device = findDeviceUsedBy(dose, medicines);
  return device ? [buildUpdate(device, { usedAt: null })] : [];
}

/** Returns the updates that keep each device's `usedAt` consistent with a saved dose form. */
export function buildDeviceUpdates(
  { medicineId, givenAt, shouldMarkDeviceUsed }: DoseLogFormValues,
  initialDose: DoseLog | undefined,
  medicines: Medicine[]
): RecordChange[] {
  const changes: RecordChange[] = [];
  const previousDevice = initialDose && findDeviceUsedBy(initialDose, medicines);
  if (previousDevice) {
    const usedAt = previousDevice.id === medicineId ? givenAt : null;
    changes.push(buildUpdate(previousDevice, { usedAt }));
  }
  const consumedDevice = findConsumedDevice(medicines, medicineId, initialDose);
  if (consumedDevice && shouldMarkDeviceUsed) {
    changes.push(buildUpdate(consumedDevice, { usedAt: givenAt }));
  }
  return changes;
}
