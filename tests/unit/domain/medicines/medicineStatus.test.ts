/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import {
  getDaysToExpiry,
  getExpiryDate,
  getMedicineStatus,
} from '@/domain/medicines/medicineStatus';
import { parseExpiryMonth } from '@/schemas/forms/expiryMonth';

import { createMedicine } from './medicineRecords';

describe.each([
  { timeZone: 'America/Los_Angeles', offset: '-07:00' },
  { timeZone: 'Pacific/Auckland', offset: '+13:00' },
])('03/2027 in $timeZone', ({ timeZone, offset }) => {
  const medicine = createMedicine({ expiry: parseExpiryMonth('03/2027') });

  beforeEach(() => setTimeZone(timeZone));

  test('has not expired in the last second of 31 March', () => {
    expect(getMedicineStatus(medicine, new Date(`2027-03-31T23:59:59${offset}`))).toBe('expiring');
  });

  test('has expired in the first second of 1 April', () => {
    expect(getMedicineStatus(medicine, new Date(`2027-04-01T00:00:00${offset}`))).toBe('expired');
  });
});

test.each([
  ['2027-02-17T23:59', 'inDate'],
  ['2027-02-18T00:00', 'expiring'],
  ['2027-03-20T23:59', 'expiring'],
  ['2027-03-21T00:00', 'expired'],
])(
  'with a 30-day warning that spans a daylight saving change, %s is %s',
  (localTime, expectedStatus) => {
    setTimeZone('America/Los_Angeles');

    const status = getMedicineStatus(createMedicine({ expiry: '2027-03-20' }), new Date(localTime));

    expect(status).toBe(expectedStatus);
  }
);

test('February of a leap year ends on the 29th', () => {
  expect(getExpiryDate('2028-02')).toBe('2028-02-29');
});

test('a used device is not in date whatever its expiry', () => {
  const medicine = createMedicine({ usedAt: '2027-01-01T10:00:00.000Z' });

  expect(getMedicineStatus(medicine, new Date('2027-01-09T12:00'))).toBe('used');
});

test('a device without an expiry is not in date', () => {
  expect(getMedicineStatus(createMedicine({ expiry: null }), new Date())).toBe('noExpiry');
});

test.each([
  ['2027-01-08', -1],
  ['2027-01-09', 0],
  ['2027-01-10', 1],
  ['2027-01', 22],
])('at 23:30 on 9 January, the expiry %s is %d calendar days away', (expiry, expected) => {
  expect(getDaysToExpiry(expiry, new Date('2027-01-09T23:30'))).toBe(expected);
});
