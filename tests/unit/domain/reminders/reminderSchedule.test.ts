/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import {
  computeReminderSchedule,
  findPendingDueTime,
  MAX_REMINDER_COUNT,
  type Reminder,
} from '@/domain/reminders/reminderSchedule';

const now = new Date('2027-01-09T12:00Z');

function createReminder(
  category: Reminder['category'],
  instant: string,
  recordId = 'id'
): Reminder {
  return {
    category,
    title: '',
    body: '',
    trigger: { type: 'date', date: new Date(instant) },
    target: { recordType: 'medicine', recordId, childId: 'ada' },
  };
}

beforeEach(() => setTimeZone('Europe/London'));

test('an elapsed reminder keeps the id with which it was scheduled', () => {
  const reminders = [createReminder('adrenalineExpiry', '2027-01-10T09:00Z')];
  const [notification] = computeReminderSchedule(reminders, now).notifications;

  const schedule = computeReminderSchedule(reminders, new Date('2027-01-10T09:20Z'));

  expect(schedule).toMatchObject({ notifications: [], elapsedIds: [notification!.id] });
});

test.each([
  ['adrenalineTimer', true],
  ['oitDose', true],
  ['medicineDose', true],
  ['adrenalineExpiry', false],
] as const)('%s has isTimeSensitive=%s', (category, isTimeSensitive) => {
  const schedule = computeReminderSchedule([createReminder(category, '2027-02-01T09:00Z')], now);

  expect(schedule.notifications).toMatchObject([{ isTimeSensitive }]);
});

describe('beyond the limit', () => {
  const reminders = [
    ...Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
      createReminder('medicineExpiry', '2027-03-01T09:00Z', `medicine-${index}`)
    ),
    createReminder('medicineExpiry', '2027-02-01T09:00Z', 'nearest'),
    createReminder('adrenalineExpiry', '2029-01-01T09:00Z', 'injector'),
    createReminder('adrenalineTimer', '2027-01-09T12:05Z', 'dose'),
  ];
  const { notifications, isLimitExceeded } = computeReminderSchedule(reminders, now);

  test('keeps 64 reminders', () => {
    expect(notifications).toHaveLength(64);
  });

  test('sets isLimitExceeded', () => {
    expect(isLimitExceeded).toBe(true);
  });

  test('keeps the adrenaline timer, the adrenaline expiry and the nearest other expiry', () => {
    const recordIds = notifications.slice(0, 3).map(({ target }) => target.recordId);

    expect(recordIds).toEqual(['dose', 'injector', 'nearest']);
  });
});

test.each([
  ['before the time', '17:30', '2027-01-09T17:29Z', false],
  ['40 minutes after', '17:30', '2027-01-09T18:10Z', true],
  ['three hours after', '17:30', '2027-01-09T20:30Z', false],
  ['after midnight', '23:45', '2027-01-10T00:20Z', true],
  ['100 minutes after, across a clock change', '00:30', '2027-03-28T03:10+01:00', true],
])('findPendingDueTime %s', (_name, timeOfDay, instant, expected) => {
  expect(findPendingDueTime({ type: 'daily', timeOfDay }, new Date(instant)) !== undefined).toBe(
    expected
  );
});
