import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { DoseLog, Medicine } from '@/schemas/medicine';

import { getEpisodeStart } from './adrenalineDoses';
import { isAdrenalineDevice } from './medicineStatus';

/** The prompt cannot be answered for someone else's device, so it has to expire. */
const DEVICE_PROMPT_DAY_COUNT = 7;

/** Returns `medicine` with `usedAt` derived from `dose`, the one that used its current device. */
export function deriveStock(medicine: Medicine, dose: DoseLog | undefined): Medicine {
  const isSetByParent = medicine.usedAt !== medicine.mirroredUsedAt;
  return isSetByParent ? medicine : { ...medicine, usedAt: dose?.givenAt ?? null };
}

export function getAvailableDevices(medicines: Medicine[]): Medicine[] {
  return medicines.filter(medicine => isAdrenalineDevice(medicine) && medicine.usedAt === null);
}

/** False for a `device` that was added or replaced after `instant`. */
function wasInStockAt(device: Medicine, instant: string): boolean {
  return (device.replacedAt ?? device.createdAt) <= instant;
}

/** Returns undefined if `dose` used no device, or if its device was replaced since. */
export function findDeviceUsedBy(dose: DoseLog, medicines: Medicine[]): Medicine | undefined {
  const device = medicines.find(({ id, usedAt }) => id === dose.medicineId && usedAt !== null);
  // A format 1 dose has no `deviceIndex`. It copied its time to the device.
  const isMatch = dose.deviceIndex === device?.deviceIndex || dose.givenAt === device?.usedAt;
  return dose.isAdrenaline && isMatch ? device : undefined;
}

/** Returns the device with `medicineId` if it is in stock, or if `initialDose` used it. */
export function findUsableDevice(
  medicines: Medicine[],
  medicineId: string | null,
  initialDose: DoseLog | undefined
): Medicine | undefined {
  const usedDevice = initialDose && findDeviceUsedBy(initialDose, medicines);
  return [usedDevice, ...getAvailableDevices(medicines)].find(device => device?.id === medicineId);
}

/** Returns the devices that an unassigned `dose` can have come from. */
export function getCandidateDevices(
  dose: Pick<DoseLog, 'childId' | 'givenAt' | 'isAdrenaline' | 'medicineId'>,
  medicines: Medicine[]
): Medicine[] {
  return dose.isAdrenaline && dose.medicineId === null
    ? getAvailableDevices(medicines).filter(
        device => device.childId === dose.childId && wasInStockAt(device, dose.givenAt)
      )
    : [];
}

/** Returns the earliest `givenAt` for which Home asks which device was used. */
export function getDevicePromptStart(now: Date): string {
  return subDays(startOfDay(now), DEVICE_PROMPT_DAY_COUNT).toISOString();
}

/**
 * Returns whether the dose form assumes that a dose at `givenAt` used up `device`. An old dose is
 * assumed to have used an earlier device, because a replacement need not have been recorded.
 */
export function isDeviceUseAssumed(
  device: Medicine,
  givenAt: string,
  initialDose: DoseLog | undefined,
  now: Date
): boolean {
  const isPlausible = wasInStockAt(device, givenAt) && givenAt >= getDevicePromptStart(now);
  if (initialDose?.medicineId !== device.id) {
    return isPlausible;
  }
  const isSameDate = isSameDay(givenAt, initialDose.givenAt);
  return findDeviceUsedBy(initialDose, [device]) !== undefined && (isSameDate || isPlausible);
}

/**
 * Returns the `doses` before the episode start whose device may still count as stock. An update of
 * a candidate after the dose, such as a replacement, resolves the prompt.
 */
export function listUnassignedDoses(doses: DoseLog[], medicines: Medicine[], now: Date): DoseLog[] {
  return doses.filter(
    dose =>
      dose.givenAt < getEpisodeStart(now) &&
      getCandidateDevices(dose, medicines).length > 0 &&
      getAvailableDevices(medicines)
        .filter(device => device.childId === dose.childId && device.createdAt <= dose.givenAt)
        .every(device => device.updatedAt <= dose.createdAt)
  );
}
