import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { isImplausibleTime } from '@/domain/dates/futureTime';

/** A dose that precedes a daily time by more than this counts as a late dose for the time before. */
const MAX_EARLY_DOSE_MS = 2 * millisecondsInHour;

/** Until this time, a dose can count for the last daily time of the previous day. */
const NIGHT_END_TIME = '04:00';

/** The doses from the timestamp `start` to just before `end` count for the local `date`. */
export interface DoseDay {
  date: Date;
  start: number;
  end: number;
}

export interface DoseSlot<TDose> {
  /** Null for a schedule without times, whose only slot is the whole day. */
  dueAt: string | null;
  doses: TDose[];
  /** True when a dose that is given now counts for this slot. */
  isCurrent: boolean;
}

function getTimestamp(date: Date, timeOfDay: string): number {
  const [hour, minute] = timeOfDay.split(':');
  return new Date(date).setHours(Number(hour), Number(minute), 0, 0);
}

function getSlotStart(previousDueTime: number, dueTime: number): number {
  return Math.max(dueTime - MAX_EARLY_DOSE_MS, (previousDueTime + dueTime) / 2);
}

function getDoseDayStart(date: Date, sortedTimes: string[]): number {
  const [firstTime, lastTime] = [sortedTimes[0], sortedTimes.at(-1)];
  const midnight = startOfDay(date).getTime();
  if (!firstTime || !lastTime) {
    return midnight;
  }
  const previousDueTime = getTimestamp(addDays(date, -1), lastTime);
  const dueTime = getTimestamp(date, firstTime);
  return Math.min(
    getSlotStart(previousDueTime, dueTime),
    getTimestamp(date, NIGHT_END_TIME),
    Math.max(midnight, (previousDueTime + dueTime) / 2)
  );
}

/** Returns the day for which a dose at `instant` counts. Near midnight it can be an adjacent date. */
export function getDoseDay(timesOfDay: string[], instant: Date): DoseDay {
  const sortedTimes = [...timesOfDay].sort();

  function createDoseDay(dayOffset: number): DoseDay {
    const date = startOfDay(addDays(instant, dayOffset));
    const start = getDoseDayStart(date, sortedTimes);
    return { date, start, end: getDoseDayStart(addDays(date, 1), sortedTimes) };
  }

  const doseDay = createDoseDay(0);
  if (instant.getTime() < doseDay.start) {
    return createDoseDay(-1);
  }
  return instant.getTime() < doseDay.end ? doseDay : createDoseDay(1);
}

/** Returns the earliest start of a dose day that overlaps the date of `now`. */
export function getDoseRangeStart(now: Date): string {
  return new Date(startOfDay(addDays(now, -1)).getTime() - MAX_EARLY_DOSE_MS).toISOString();
}

/** Returns one slot for each of `timesOfDay` in the dose day of `now`. The slots do not overlap. */
export function listDoseSlots<TDose extends { givenAt: string }>(
  timesOfDay: string[],
  doses: TDose[],
  now: Date
): DoseSlot<TDose>[] {
  const { date, start: dayStart, end: dayEnd } = getDoseDay(timesOfDay, now);
  const dueTimes = [...timesOfDay].sort().map(timeOfDay => getTimestamp(date, timeOfDay));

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
