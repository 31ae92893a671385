import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { DoseSource } from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { isAdrenalineDevice } from './medicineStatus';

/** Lets a dose recorded just before midnight count for a daily time just after it. */
const EARLY_DOSE_HOURS = 2;

export type DrugReference = Pick<DoseLog, 'medicineId' | 'drug'>;

/** Returns the fields that a new dose copies from `medicine`, or empty ones without it. */
export function toDoseSource(medicine: Medicine | undefined): DoseSource {
  return {
    medicineId: medicine?.id ?? null,
    drug: medicine?.name ?? '',
    amount: medicine?.prescribedDose ?? '',
    isAdrenaline: medicine !== undefined && isAdrenalineDevice(medicine),
  };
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
  return medicines.find(
    medicine =>
      medicine.id === medicineId &&
      medicine.id !== initialDose?.medicineId &&
      medicine.usedAt === null &&
      isAdrenalineDevice(medicine)
  );
}

/** Also compares names, because two packs of one drug are separate medicine records. */
export function isSameDrug(first: DrugReference, second: DrugReference): boolean {
  return (
    (first.medicineId !== null && first.medicineId === second.medicineId) ||
    normalizeSearchText(first.drug.trim()) === normalizeSearchText(second.drug.trim())
  );
}

export function isDoseOfMedicine(dose: DoseLog, medicine: Medicine): boolean {
  return dose.childId === medicine.childId && isSameDrug(dose, toDoseSource(medicine));
}

/** Adrenaline is never a routine dose, so `dailyTimes` left from another `kind` are ignored. */
export function getActiveDailyTimes(medicine: Medicine): string[] {
  return medicine.usedAt !== null || isAdrenalineDevice(medicine) ? [] : medicine.dailyTimes;
}

/** Returns the earliest `givenAt` that `findOverdueTime` reads on the date of `now`. */
export function getOverdueRangeStart(now: Date): string {
  return subHours(startOfDay(now), EARLY_DOSE_HOURS).toISOString();
}

/**
 * Returns the instant of today's latest elapsed daily time if no dose is recorded for it. A dose
 * between two daily times counts for the nearer one.
 */
export function findOverdueTime(medicine: Medicine, doses: DoseLog[], now: Date): string | null {
  const [dueTime, previousDueTime] = getActiveDailyTimes(medicine)
    .map(timeOfDay => parseCalendarDate(toCalendarDate(now), timeOfDay).getTime())
    .filter(time => time <= now.getTime())
    .sort((first, second) => second - first);
  if (dueTime === undefined) {
    return null;
  }

  const rangeStart =
    previousDueTime === undefined
      ? min([startOfDay(now), subHours(dueTime, EARLY_DOSE_HOURS)])
      : new Date((previousDueTime + dueTime) / 2);
  const hasRecordedDose = doses.some(
    dose => dose.givenAt >= rangeStart.toISOString() && isDoseOfMedicine(dose, medicine)
  );
  return hasRecordedDose ? null : new Date(dueTime).toISOString();
}
