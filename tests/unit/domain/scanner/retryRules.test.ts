import { addRetryTimes, getBackoffMs, isDailyRetryDue } from '@/domain/scanner/retryRules';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const ONE_HOUR_AGO = '2027-01-09T09:00:00.000Z';
const ONE_DAY_AGO = '2027-01-08T10:00:00.000Z';
const NEXT_YEAR = '2028-01-09T10:00:00.000Z';

test('the backoff doubles from 30 seconds to at most 15 minutes', () => {
  expect([0, 1, 2, 5, 2000].map(getBackoffMs)).toEqual([30_000, 60_000, 120_000, 900_000, 900_000]);
});

test.each([
  ['written a day ago', ONE_DAY_AGO, {}, true],
  ['written an hour ago', ONE_HOUR_AGO, {}, false],
  ['retried an hour ago', ONE_DAY_AGO, { scan: ONE_HOUR_AGO }, false],
  ['retried while the clock was a year ahead', ONE_DAY_AGO, { scan: NEXT_YEAR }, true],
])('decides the daily retry of a scan %s', (_description, updatedAt, retryTimes, expected) => {
  expect(isDailyRetryDue({ id: 'scan', updatedAt }, retryTimes, NOW)).toBe(expected);
});

test('adding a retry time drops the expired entries', () => {
  expect(addRetryTimes({ expired: ONE_DAY_AGO, recent: ONE_HOUR_AGO }, ['added'], NOW)).toEqual({
    recent: ONE_HOUR_AGO,
    added: NOW.toISOString(),
  });
});
