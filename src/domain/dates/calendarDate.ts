import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local `YYYY-MM-DD` date of `date`. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the local `HH:mm` time of `date`. */
export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** Returns the instant of `timeOfDay` on `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate: string, timeOfDay = '00:00'): Date {
  return parseISO(`${calendarDate}T${timeOfDay}`);
}

/** Returns true when `calendarDate` is before the local date of `now`. */
export function isPastDate(calendarDate: string, now: Date): boolean {
  return calendarDate < toCalendarDate(now);
}

/** Returns an instant for a date without a time. Midday keeps the date in most other time zones. */
export function getMiddayInstant(calendarDate: string): string {
  return parseCalendarDate(calendarDate, '12:00').toISOString();
}
