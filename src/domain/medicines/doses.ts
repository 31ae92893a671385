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

export type DrugReference = Pick<DoseLog, 'medicineId' | 'drug' | 'isAdrenaline'>;

/** Returns the fields that a new dose copies from `medicine`, or empty ones without it. */
export function toDoseSource(medicine: Medicine | undefined): DoseSource {
  return {
    medicineId: medicine?.id ?? null,
    drug: medicine?.name ?? '',
    amount: medicine?.prescribedDose ?? '',
    isAdrenaline: medicine !== undefined && isAdrenalineDevice(medicine),
  };
}

/** Compares more than `medicineId`, because two packs of one drug are separate records. */
function isSameDrug(first: DrugReference, second: DrugReference): boolean {
  return (
    (first.medicineId !== null && first.medicineId === second.medicineId) ||
    (first.isAdrenaline && second.isAdrenaline) ||
    normalizeSearchText(first.drug.trim()) === normalizeSearchText(second.drug.trim())
  );
}

export function isDoseOfMedicine(dose: DoseLog, medicine: Medicine): boolean {
  return dose.childId === medicine.childId && isSameDrug(dose, toDoseSource(medicine));
}

interface LastDoses {
  lastDose: DoseLog | undefined;
  /** The last dose of each other name within 24 hours. One may be the same drug's brand name. */
  otherDoses: DoseLog[];
}

/** `doses` are ordered newest first. An empty `reference.drug` matches any dose. */
export function findLastDoses(doses: DoseLog[], reference: DrugReference, now: Date): LastDoses {
  const lastDose = doses.find(dose => reference.drug === '' || isSameDrug(dose, reference));
  const minGivenAt = subHours(now, 24).toISOString();
  const otherDoses = doses
    .filter(dose => dose.givenAt >= minGivenAt && !(lastDose && isSameDrug(dose, lastDose)))
    .filter(
      (dose, index, candidates) =>
        candidates.findIndex(candidate => isSameDrug(candidate, dose)) === index
    );
  return { lastDose, otherDoses };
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
