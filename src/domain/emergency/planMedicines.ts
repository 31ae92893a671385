import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import { getMedicineStatus, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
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
