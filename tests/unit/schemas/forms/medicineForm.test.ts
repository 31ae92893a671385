import '@/translations/i18n';

import {
  createMedicineFormSchema,
  getMedicineFormValues,
  type MedicineFormValues,
} from '@/schemas/forms/medicineForm';

import { createMedicine } from '../../domain/medicines/medicineRecords';

const schema = createMedicineFormSchema(new Date('2027-01-09T12:00'));

function getErrorMessage(values: Partial<MedicineFormValues>) {
  const validValues = getMedicineFormValues(createMedicine({ expiry: null }));
  return schema.safeParse({ ...validValues, ...values }).error?.issues[0]?.message;
}

test.each(['2027-03', '2027-03-05', '2020-01', null])('keeps an unedited expiry of %s', expiry => {
  expect(schema.parse(getMedicineFormValues(createMedicine({ expiry }))).expiry).toBe(expiry);
});

test('does not erase a typed month when the precision changes to day', () => {
  const expiry = { precision: 'day', monthText: '03/2027', date: null } as const;

  expect(getErrorMessage({ expiry })).toBe('Choose the day, or go back to Month and year.');
});

test('rejects a year with transposed digits', () => {
  const expiry = { precision: 'month', monthText: '03/72', date: null } as const;

  expect(getErrorMessage({ expiry })).toMatch(/more than 10 years away/);
});

test.each([
  ['', 'Enter a whole number of days, such as 30.'],
  ['1,5', 'Enter a whole number of days, such as 30.'],
  ['-1', 'Enter a number from 0 to 365 days.'],
  ['366', 'Enter a number from 0 to 365 days.'],
])('rejects remindDaysBefore "%s"', (remindDaysBefore, expectedMessage) => {
  expect(getErrorMessage({ remindDaysBefore })).toBe(expectedMessage);
});
