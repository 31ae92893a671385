import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import { isImplausibleTime } from '@/domain/dates/futureTime';

/** A dose that precedes a daily time by more than this counts as a late dose for the time before. */
const MAX_EARLY_DOSE_MS = 2 * millisecondsInHour;

/** Until this time, a dose can count for the last daily time of the previous day. */
const NIGHT_END_TIME = '04:00';

export interface DoseSlot<TDose> {
  /** Null for a schedule without times, whose only slot is the whole day. */
  dueAt: string | null;
  doses: TDose[];
  /** True when a dose that is given now counts for this slot. */
  isCurrent: boolean;
}

function getTimestamp(day: Date, timeOfDay: string): number {
  return parseCalendarDate(toCalendarDate(day), timeOfDay).getTime();
}

function getSlotStart(previousDueTime: number, dueTime: number): number {
  return Math.max(dueTime - MAX_EARLY_DOSE_MS, (previousDueTime + dueTime) / 2);
}

/** Returns the timestamp from which a dose counts for `day`. */
function getDoseDayStart(day: Date, sortedTimes: string[]): number {
  const [firstTime, lastTime] = [sortedTimes[0], sortedTimes.at(-1)];
  const midnight = startOfDay(day).getTime();
  if (!firstTime || !lastTime) {
    return midnight;
  }
  const previousDueTime = getTimestamp(addDays(day, -1), lastTime);
  const dueTime = getTimestamp(day, firstTime);
  return Math.min(
    getSlotStart(previousDueTime, dueTime),
    getTimestamp(day, NIGHT_END_TIME),
    Math.max(midnight, (previousDueTime + dueTime) / 2)
  );
}

/** Returns the earliest `givenAt` that `listDoseSlots` reads on the date of `now`. */
export function getSlotRangeStart(now: Date): string {
  return new Date(startOfDay(now).getTime() - MAX_EARLY_DOSE_MS).toISOString();
}

/** Returns one slot for each of `timesOfDay` on the date of `now`. A dose is in at most one slot. */
export function listDoseSlots<TDose extends { givenAt: string }>(
  timesOfDay: string[],
  doses: TDose[],
  now: Date
): DoseSlot<TDose>[] {
  const sortedTimes = [...timesOfDay].sort();
  const dueTimes = sortedTimes.map(timeOfDay => getTimestamp(now, timeOfDay));
  const dayStart = getDoseDayStart(now, sortedTimes);
  const dayEnd = getDoseDayStart(addDays(now, 1), sortedTimes);

  function createSlot(dueAt: string | null, start: number, end: number): DoseSlot<TDose> {
    const isInSlot = (timestamp: number): boolean => timestamp >= start && timestamp < end;
    return {
      dueAt,
      doses: doses.filter(
        ({ givenAt }) => isInSlot(Date.parse(givenAt)) && !isImplausibleTime(givenAt, now)
      ),
      isCurrent: isInSlot(now.getTime()),
    };
  }

  if (dueTimes.length === 0) {
    return [createSlot(null, dayStart, dayEnd)];
  }
  return dueTimes.map((dueTime, index) => {
    const [previousDueTime, nextDueTime] = [dueTimes[index - 1], dueTimes[index + 1]];
    return createSlot(
      new Date(dueTime).toISOString(),
      previousDueTime === undefined ? dayStart : getSlotStart(previousDueTime, dueTime),
      nextDueTime === undefined ? dayEnd : getSlotStart(dueTime, nextDueTime)
    );
  });
}
