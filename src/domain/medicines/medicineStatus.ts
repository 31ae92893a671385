import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { subDays } from 'date-fns/subDays';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import { getFieldValues } from '@/domain/records/fieldValues';
import { isCalendarMonth, type Medicine } from '@/schemas/medicine';

export type MedicineStatus = 'used' | 'expired' | 'expiring' | 'inDate' | 'noExpiry';

export type MedicineCategory = 'adrenaline' | 'other';

export function isAdrenalineDevice({ kind }: Pick<Medicine, 'kind'>): boolean {
  return kind === 'autoInjector' || kind === 'nasalSpray';
}

export function getMedicineCategory(medicine: Pick<Medicine, 'kind'>): MedicineCategory {
  return isAdrenalineDevice(medicine) ? 'adrenaline' : 'other';
}

/** Returns the last `YYYY-MM-DD` date on which a medicine with `expiry` is in date. */
export function getExpiryDate(expiry: string): string {
  return isCalendarMonth(expiry)
    ? toCalendarDate(lastDayOfMonth(parseCalendarDate(`${expiry}-01`)))
    : expiry;
}

/** Returns the non-null live values of `expiry`, earliest first. More than one is a conflict. */
export function listExpiries(medicine: Medicine): string[] {
  return getFieldValues(medicine, 'expiry')
    .filter(expiry => expiry !== null)
    .sort((first, second) => Date.parse(getExpiryDate(first)) - Date.parse(getExpiryDate(second)));
}

/** Returns 0 on the last in-date day of `expiry`, and a negative count after it. */
export function getDaysToExpiry(expiry: string, now: Date): number {
  return differenceInCalendarDays(parseCalendarDate(getExpiryDate(expiry)), now);
}

/** Returns the first `YYYY-MM-DD` date on which a medicine with `expiry` is `expiring`. */
export function getWarningDate(expiry: string, remindDaysBefore: number): string {
  return toCalendarDate(subDays(parseCalendarDate(getExpiryDate(expiry)), remindDaysBefore));
}

/** Returns the status on the local date of `now`. */
export function getMedicineStatus(
  { usedAt, expiry, remindDaysBefore }: Pick<Medicine, 'usedAt' | 'expiry' | 'remindDaysBefore'>,
  now: Date
): MedicineStatus {
  if (usedAt !== null) {
    return 'used';
  }
  if (expiry === null) {
    return 'noExpiry';
  }
  const today = toCalendarDate(now);
  if (today > getExpiryDate(expiry)) {
    return 'expired';
  }
  return today >= getWarningDate(expiry, remindDaysBefore) ? 'expiring' : 'inDate';
}

function getExpirySortKey({ usedAt, expiry }: Medicine): number {
  return usedAt !== null || expiry === null ? 0 : Date.parse(getExpiryDate(expiry));
}

/** Sorts used and undated medicines first, then the earliest expiry. */
export function compareByExpiry(first: Medicine, second: Medicine): number {
  return getExpirySortKey(first) - getExpirySortKey(second);
}
