import { normalizeSearchText } from '@/domain/records/searchText';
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

/**
 * Returns the 1-based position of `medicine` among the child's medicines with the same name and
 * location, or null if it is the only one. Every device computes the same number.
 */
export function getDuplicateNumber(medicine: Medicine, medicines: Medicine[]): number | null {
  const getGroupKey = ({ childId, name, location }: Medicine): string =>
    normalizeSearchText([childId, name, location].join('\n'));
  const getSortKey = ({ createdAt, id }: Medicine): string => `${createdAt}${id}`;
  const duplicates = medicines.filter(
    other => other.id !== medicine.id && getGroupKey(other) === getGroupKey(medicine)
  );
  return duplicates.length === 0
    ? null
    : duplicates.filter(other => getSortKey(other) < getSortKey(medicine)).length + 1;
}
