import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';

import { parseCalendarDate } from '@/domain/dates/calendarDate';
import type { DeviceInfo } from '@/services/core';

/** Each `value` is a UTC instant, a `YYYY-MM-DD` date or a `YYYY-MM` month. */
export interface DateFormatter {
  /** "9 Jan 2027" */
  formatDate: (value: string) => string;
  /** "9 Jan" */
  formatDayAndMonth: (value: string) => string;
  /** "January 2027" */
  formatMonth: (value: string) => string;
  /** "17:30" */
  formatTime: (value: string) => string;
  formatTimeOfDay: (timeOfDay: string) => string;
  /** "Today", "Yesterday", "2 Jan" or "2 Nov 2026" */
  formatDay: (value: string, now: Date) => string;
  /** "Yesterday, 17:30" */
  formatDateTime: (value: string, now: Date) => string;
  /** "just now" or "3 hours ago" */
  formatRelativeTime: (value: string, now: Date) => string;
  /** "today", "in 10 days" or "2 months ago" */
  formatRelativeDay: (value: string, now: Date) => string;
}

/** Rounds down: a dose that reads as older than it is could be repeated too early. */
function formatRelativeTime(value: string, now: Date): string {
  return differenceInMinutes(now, parseISO(value)) === 0
    ? t('common.relative.justNow')
    : formatDistanceStrict(parseISO(value), now, { addSuffix: true, roundingMethod: 'floor' });
}

function formatRelativeDay(value: string, now: Date): string {
  const day = startOfDay(parseISO(value));
  switch (differenceInCalendarDays(day, now)) {
    case -1:
      return t('common.relative.yesterday');
    case 0:
      return t('common.relative.today');
    case 1:
      return t('common.relative.tomorrow');
    default:
      return formatDistanceStrict(day, startOfDay(now), { addSuffix: true });
  }
}

type FormatValue = (value: string) => string;

/**
 * Formats local wall-clock time through a UTC formatter. `Intl.DateTimeFormat` is too slow on
 * Hermes to construct per call, and a cached one would keep its time zone when the device travels.
 */
function createFormat(languageTag: string, options: Intl.DateTimeFormatOptions): FormatValue {
  let format: Intl.DateTimeFormat | undefined;
  return value => {
    // Packs print Gregorian dates, whatever the locale's calendar.
    format ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    const date = parseISO(value);
    return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
  };
}

function createDateFormatter({ languageTag, uses24HourClock }: DeviceInfo): DateFormatter {
  const formatDate = createFormat(languageTag, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatDayAndMonth = createFormat(languageTag, { day: 'numeric', month: 'short' });
  const formatTime = createFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatDay(value: string, now: Date): string {
    const date = parseISO(value);
    switch (differenceInCalendarDays(now, date)) {
      case 0:
        return t('common.today');
      case 1:
        return t('common.yesterday');
      default:
        return isSameYear(date, now) ? formatDayAndMonth(value) : formatDate(value);
    }
  }

  return {
    formatDate,
    formatDayAndMonth,
    formatMonth: createFormat(languageTag, { month: 'long', year: 'numeric' }),
    formatTime,
    formatTimeOfDay: time => formatTime(parseCalendarDate('2000-01-01', time).toISOString()),
    formatDay,
    formatDateTime: (value, now) =>
      t('common.dateTime', { date: formatDay(value, now), time: formatTime(value) }),
    formatRelativeTime,
    formatRelativeDay,
  };
}

const formatterCache = new WeakMap<DeviceInfo, DateFormatter>();

export function getDateFormatter(deviceInfo: DeviceInfo): DateFormatter {
  const formatter = formatterCache.get(deviceInfo) ?? createDateFormatter(deviceInfo);
  formatterCache.set(deviceInfo, formatter);
  return formatter;
}
