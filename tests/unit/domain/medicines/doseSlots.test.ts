/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { getDoseDay, getDoseRangeStart, listDoseSlots } from '@/domain/medicines/doseSlots';

/** Returns the number of doses in each slot. */
function countDoses(timesOfDay: string[], doseTimes: string[], now: string) {
  const doses = doseTimes.map(time => ({ givenAt: new Date(time).toISOString() }));
  return listDoseSlots(timesOfDay, doses, new Date(now)).map(slot => slot.doses.length);
}

beforeEach(() => setTimeZone('Europe/London'));

test.each([
  ['00:10 counts for the previous evening', ['21:00'], '2027-01-09T00:10', [0]],
  ['13:30 counts for the morning', ['08:00', '18:00'], '2027-01-09T13:30', [1, 0]],
  ['16:30 counts for the evening', ['08:00', '18:00'], '2027-01-09T16:30', [0, 1]],
  ['07:00 counts for the only time of its day', ['21:00'], '2027-01-09T07:00', [1]],
  ['03:00 counts for the morning', ['08:00'], '2027-01-09T03:00', [1]],
  ['23:55 counts for a time just after midnight', ['00:15'], '2027-01-08T23:55', [1]],
  ['22:05 counts as now', ['21:00'], '2027-01-09T22:05', [1]],
  ['23:00 is in the future', ['21:00'], '2027-01-09T23:00', [0]],
  ['00:10 counts for its date without daily times', [], '2027-01-09T00:10', [1]],
])('at 22:00, a dose at %s', (_name, timesOfDay, doseTime, expectedCounts) => {
  expect(countDoses(timesOfDay, [doseTime], '2027-01-09T22:00')).toEqual(expectedCounts);
});

test.each([
  ['2027-03-28', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', '2027-10-31T08:00:00.000Z'],
])('08:00 stays local on the clock change of %s', (date, dueAt) => {
  expect(listDoseSlots(['08:00'], [], new Date(`${date}T12:00`))).toMatchObject([{ dueAt }]);
});

test('a dose in the repeated hour of a clock change counts for the previous evening', () => {
  const doseTimes = ['2027-10-31T01:30+01:00', '2027-10-31T01:30+00:00'];

  expect(countDoses(['21:00'], doseTimes, '2027-10-31T22:00')).toEqual([0]);
});

test('after a change to a lower UTC offset, the morning dose still counts for the morning', () => {
  setTimeZone('America/New_York');

  expect(countDoses(['08:00', '20:00'], ['2027-01-09T08:00Z'], '2027-01-09T21:00')).toEqual([1, 0]);
});

describe.each([
  ['Europe/London', '2027-03-27'],
  ['Europe/London', '2027-10-30'],
  ['America/Santiago', '2027-09-04'],
])('around the clock change in %s after %s', (timeZone, date) => {
  const timeOfDay = fc
    .integer({ min: 0, max: 23 })
    .map(hour => `${String(hour).padStart(2, '0')}:30`);

  function assertProperty(assertCase: (timesOfDay: string[], now: Date) => void) {
    setTimeZone(timeZone);
    return fc.assert(
      fc.property(
        fc.uniqueArray(timeOfDay, { maxLength: 4 }),
        fc.integer({ min: 0, max: 60 * 60 }),
        (timesOfDay, minute) =>
          assertCase(timesOfDay, new Date(Date.parse(`${date}T00:00`) + minute * 60_000))
      ),
      { seed: 1, numRuns: 500 }
    );
  }

  test('a dose that is given now counts for exactly one slot', async () => {
    await assertProperty((timesOfDay, now) => {
      const counts = countDoses(timesOfDay, [now.toISOString()], now.toISOString());

      expect(counts.filter(Boolean)).toEqual([1]);
    });
  });

  test('each dose day starts where the previous one ends', async () => {
    await assertProperty((timesOfDay, now) => {
      const { end } = getDoseDay(timesOfDay, now);

      expect(getDoseDay(timesOfDay, new Date(end)).start).toBe(end);
    });
  });

  test('the query range covers the dose day', async () => {
    await assertProperty((timesOfDay, now) => {
      expect(Date.parse(getDoseRangeStart(now))).toBeLessThanOrEqual(
        getDoseDay(timesOfDay, now).start
      );
    });
  });
});
