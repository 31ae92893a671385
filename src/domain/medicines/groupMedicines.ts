import { MEDICINE_KINDS, type Medicine, type MedicineKind } from '@/schemas/medicine';

import { compareByExpiry } from './medicineStatus';

interface MedicineGroup {
  id: MedicineKind;
  medicines: Medicine[];
}

/** Returns the non-empty groups in the order of `MEDICINE_KINDS`, each sorted by expiry. */
export function groupMedicinesByKind(medicines: Medicine[]): MedicineGroup[] {
  return MEDICINE_KINDS.map(kind => ({
    id: kind,
    medicines: medicines.filter(medicine => medicine.kind === kind).sort(compareByExpiry),
  })).filter(group => group.medicines.length > 0);
}

export function hasDuplicateName({ id, name }: Medicine, medicines: Medicine[]): boolean {
  return medicines.some(medicine => medicine.id !== id && medicine.name === name);
}
