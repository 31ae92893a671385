import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import { getMedicineStatus, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { StepKey } from '@/schemas/actionPlan';
import { MEDICINE_KINDS, type Medicine } from '@/schemas/medicine';

export type DeviceTextKey = 'autoInjector' | 'nasalSpray' | 'generic';

/** Names a kind of device only when all the available devices in `medicines` are of that kind. */
export function getDeviceTextKey(medicines: Medicine[]): DeviceTextKey {
  const kinds = new Set(getAvailableDevices(medicines).map(device => device.kind));
  if (kinds.size !== 1) {
    return 'generic';
  }
  return kinds.has('nasalSpray') ? 'nasalSpray' : 'autoInjector';
}

/** Returns the unused `medicines`: adrenaline first, and in-date before expired within a kind. */
export function getPlanMedicines(medicines: Medicine[], now: Date): Medicine[] {
  const getKindRank = (medicine: Medicine): number =>
    isAdrenalineDevice(medicine) ? 0 : MEDICINE_KINDS.indexOf(medicine.kind);
  const getExpiryRank = (medicine: Medicine): number =>
    Number(getMedicineStatus(medicine, now) === 'expired');

  return medicines
    .filter(medicine => medicine.usedAt === null)
    .sort((a, b) => getKindRank(a) - getKindRank(b) || getExpiryRank(a) - getExpiryRank(b));
}

export type MedicineStepKey = Extract<StepKey, 'adrenaline' | 'findAdrenaline' | 'antihistamine'>;

type StepMedicines =
  | { status: 'available'; medicines: Medicine[] }
  | { status: 'noDevice' | 'allDevicesUsed' | 'noAntihistamine' };

export function isMedicineStep(key: string | null): key is MedicineStepKey {
  return key === 'adrenaline' || key === 'findAdrenaline' || key === 'antihistamine';
}

/** Returns the unused `medicines` that the step with `key` lists, or the reason why it has none. */
export function getStepMedicines(
  key: MedicineStepKey,
  medicines: Medicine[],
  now: Date
): StepMedicines {
  const recordedMedicines = medicines.filter(medicine =>
    key === 'antihistamine' ? medicine.kind === 'antihistamine' : isAdrenalineDevice(medicine)
  );
  const unusedMedicines = getPlanMedicines(recordedMedicines, now);
  if (unusedMedicines.length > 0) {
    return { status: 'available', medicines: unusedMedicines };
  }
  if (key === 'antihistamine') {
    return { status: 'noAntihistamine' };
  }
  return { status: recordedMedicines.length > 0 ? 'allDevicesUsed' : 'noDevice' };
}
