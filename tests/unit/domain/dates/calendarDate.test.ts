import { isPastDate } from '@/domain/dates/calendarDate';

test.each([
  ['2027-01-08', true],
  ['2027-01-09', false],
  ['2027-01-10', false],
])('at 23:59 on 9 January, isPastDate of %s is %s', (calendarDate, expected) => {
  expect(isPastDate(calendarDate, new Date('2027-01-09T23:59'))).toBe(expected);
});
