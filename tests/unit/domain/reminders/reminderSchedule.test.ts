import { computeReminderSchedule, MAX_REMINDER_COUNT } from '@/domain/reminders/reminderSchedule';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';

import { createDailyMedicine, createMedicine, createOitPlan } from '../medicines/medicineRecords';

const now = new Date('2027-01-09T12:00');

function listTriggers(medicines: Medicine[], oitPlans: OitPlan[] = []) {
  return computeReminderSchedule(medicines, oitPlans, now).reminders.map(({ trigger }) => trigger);
}

function createDateTrigger(localTime: string) {
  return { type: 'date', date: new Date(localTime) };
}

test('schedules the warning day and the last day of an expiry month at 09:00', () => {
  expect(listTriggers([createMedicine({ expiry: '2027-03' })])).toEqual([
    createDateTrigger('2027-03-01T09:00'),
    createDateTrigger('2027-03-31T09:00'),
  ]);
});

test('schedules only the expiry day when the warning date is past', () => {
  expect(listTriggers([createMedicine({ expiry: '2027-01-19' })])).toEqual([
    createDateTrigger('2027-01-19T09:00'),
  ]);
});

test('schedules one reminder when remindDaysBefore is 0', () => {
  expect(listTriggers([createMedicine({ remindDaysBefore: 0 })])).toHaveLength(1);
});

test('schedules nothing for an expiry earlier today', () => {
  expect(listTriggers([createMedicine({ expiry: '2027-01-09' })])).toEqual([]);
});

test('schedules nothing for a used medicine', () => {
  const medicine = createDailyMedicine(['08:00'], { expiry: '2028-01', usedAt: now.toISOString() });

  expect(listTriggers([medicine])).toEqual([]);
});

test('repeats each daily time of a medicine', () => {
  expect(listTriggers([createDailyMedicine(['08:00', '20:00'])])).toEqual([
    { type: 'daily', timeOfDay: '08:00' },
    { type: 'daily', timeOfDay: '20:00' },
  ]);
});

test('repeats the dose time of an active OIT plan', () => {
  const plan = createOitPlan({ doseTimes: ['17:30'], active: true });

  expect(listTriggers([], [plan])).toEqual([{ type: 'daily', timeOfDay: '17:30' }]);
});

test('schedules nothing for an ended OIT plan', () => {
  expect(listTriggers([], [createOitPlan({ doseTimes: ['17:30'], active: false })])).toEqual([]);
});

describe('beyond the limit', () => {
  const dailyMedicines = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
    createDailyMedicine(['08:00'], { id: `daily-${index}`, expiry: '2027-03' })
  );
  const injector = createMedicine({ id: 'injector', expiry: '2029-01' });
  const schedule = computeReminderSchedule([...dailyMedicines, injector], [], now);

  test('keeps 64 reminders', () => {
    expect(schedule.reminders).toHaveLength(64);
  });

  test('sets isLimitExceeded', () => {
    expect(schedule.isLimitExceeded).toBe(true);
  });

  test('keeps both reminders of an adrenaline device with the latest expiry', () => {
    expect(schedule.reminders.filter(({ record }) => record === injector)).toHaveLength(2);
  });
});
