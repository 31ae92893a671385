import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { getWarningDate } from '@/domain/medicines/medicineStatus';
import type { Medicine } from '@/schemas/medicine';

const WARNING_TIME_OF_DAY = '09:00';

interface ExpiryWarning {
  date: Date;
  daysToExpiry: number;
}

/** Earliest first, including past warnings. */
export function listExpiryWarnings({
  expiry,
  usedAt,
  remindDaysBefore,
}: Medicine): ExpiryWarning[] {
  if (expiry === null || usedAt !== null) {
    return [];
  }
  return [...new Set([remindDaysBefore, 0])].map(daysToExpiry => ({
    date: parseCalendarDate(getWarningDate(expiry, daysToExpiry), WARNING_TIME_OF_DAY),
    daysToExpiry,
  }));
}
