/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import '@/translations/i18n';

import { getDateFormatter } from '@/presenters/dateFormatter';
import type { DeviceInfo } from '@/services/core';

function createFormatter(languageTag = 'en-GB', uses24HourClock = true) {
  return getDateFormatter({ languageTag, uses24HourClock } as DeviceInfo);
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

test.each([
  ['en-GB', '9 Jan 2027'],
  ['en-US', 'Jan 9, 2027'],
])('formats a calendar date as a local date in %s', (languageTag, expected) => {
  expect(createFormatter(languageTag).formatDate('2027-01-09')).toBe(expected);
});

test('formats a month as a local month', () => {
  expect(createFormatter().formatMonth('2027-01')).toBe('January 2027');
});

test.each([
  [true, /^00:05$/],
  [false, /^12:05\sam$/],
])('formats midnight with uses24HourClock=%s', (uses24HourClock, expected) => {
  expect(createFormatter('en-GB', uses24HourClock).formatTimeOfDay('00:05')).toMatch(expected);
});

test('follows a time zone change after its first use', () => {
  const { formatTime } = createFormatter();
  const instant = '2027-01-09T20:30:00.000Z';
  expect(formatTime(instant)).toBe('12:30');

  setTimeZone('Asia/Kolkata');

  expect(formatTime(instant)).toBe('02:00');
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-09T07:59:00.000Z', 'Yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2026-11-02', '2 Nov 2026'],
])('formats the day of %s as %j', (value, expected) => {
  expect(createFormatter().formatDay(value, new Date(2027, 0, 9, 0, 1))).toBe(expected);
});

test.each([
  ['2027-01-09T11:59:30.000Z', 'just now'],
  ['2027-01-09T12:00:20.000Z', 'just now'],
  ['2027-01-09T08:01:00.000Z', '3 hours ago'],
])('rounds the time since %s down to %j', (value, expected) => {
  const now = new Date('2027-01-09T12:00:00.000Z');

  expect(createFormatter().formatRelativeTime(value, now)).toBe(expected);
});

test.each([
  ['2027-03-12', 'yesterday'],
  ['2027-03-13', 'today'],
  ['2027-03-14', 'tomorrow'],
  ['2027-03-23', 'in 10 days'],
])('counts calendar days to %s on the day before a daylight saving change', (value, expected) => {
  expect(createFormatter().formatRelativeDay(value, new Date(2027, 2, 13, 23, 50))).toBe(expected);
});
