import { isImplausibleTime } from '@/domain/dates/futureTime';

test.each([
  ['11:00:00', false],
  ['12:10:00', false],
  ['12:10:01', true],
])('at 12:00, isImplausibleTime of %s is %s', (time, expected) => {
  const now = new Date('2027-03-10T12:00:00.000Z');

  expect(isImplausibleTime(`2027-03-10T${time}.000Z`, now)).toBe(expected);
});
