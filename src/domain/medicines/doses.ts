import { subHours } from 'date-fns/subHours';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getFieldValues } from '@/domain/records/fieldValues';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { DoseSource } from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { isAdrenalineDevice } from './medicineStatus';

/** The period in which a dose is shown beside any form or button that logs another. */
export const RECENT_DOSE_HOURS = 24;

export type DrugReference = Pick<DoseLog, 'medicineId' | 'drug' | 'isAdrenaline'>;

/** Returns the fields that a new dose copies from `medicine`, or empty ones without it. */
export function toDoseSource(medicine: Medicine | undefined): DoseSource {
  const amounts = medicine ? getFieldValues(medicine, 'prescribedDose') : [];
  return {
    medicineId: medicine?.id ?? null,
    drug: medicine?.name ?? '',
    // Neither value of a disputed dose is a safe default.
    amount: amounts.length === 1 ? amounts[0]! : '',
    isAdrenaline: medicine !== undefined && isAdrenalineDevice(medicine),
  };
}

/** Compares more than `medicineId`, because two packs of one drug are separate records. */
export function isSameDrug(first: DrugReference, second: DrugReference): boolean {
  return (
    (first.medicineId !== null && first.medicineId === second.medicineId) ||
    (first.isAdrenaline && second.isAdrenaline) ||
    normalizeSearchText(first.drug.trim()) === normalizeSearchText(second.drug.trim())
  );
}

/** Equal for a child's packs of one drug. */
export function getDrugKey({ childId, name }: Medicine): string {
  return `${childId}.${normalizeSearchText(name)}`;
}

export function isDoseOfMedicine(dose: DoseLog, medicine: Medicine): boolean {
  return dose.childId === medicine.childId && isSameDrug(dose, toDoseSource(medicine));
}

interface LastDoses {
  lastDose: DoseLog | undefined;
  /** The last dose of each other name within 24 hours. One may be the same drug's brand name. */
  otherDoses: DoseLog[];
  /** Doses whose time looks wrong. They never replace `lastDose`. */
  futureDoses: DoseLog[];
}

/** `doses` are ordered newest first. An empty `reference.drug` matches any dose. */
export function findLastDoses(doses: DoseLog[], reference: DrugReference, now: Date): LastDoses {
  const futureDoses = doses.filter(dose => isImplausibleTime(dose.givenAt, now));
  const pastDoses = doses.slice(futureDoses.length);
  const lastDose = pastDoses.find(dose => reference.drug === '' || isSameDrug(dose, reference));
  const minGivenAt = subHours(now, RECENT_DOSE_HOURS).toISOString();
  const otherDoses = pastDoses
    .filter(dose => dose.givenAt >= minGivenAt && !(lastDose && isSameDrug(dose, lastDose)))
    .filter(
      (dose, index, candidates) =>
        candidates.findIndex(candidate => isSameDrug(candidate, dose)) === index
    );
  return { lastDose, otherDoses, futureDoses };
}
