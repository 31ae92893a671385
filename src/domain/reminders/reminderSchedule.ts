import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { getActiveDailyTimes } from '@/domain/medicines/doses';
import { getWarningDate, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';

/** iOS discards pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

const EXPIRY_REMINDER_TIME = '09:00';

interface ExpiryReminder {
  kind: 'expiry';
  id: string;
  record: Medicine;
  daysToExpiry: number;
  trigger: { type: 'date'; date: Date };
}

interface DailyReminder {
  kind: 'daily';
  id: string;
  record: Medicine | OitPlan;
  trigger: { type: 'daily'; timeOfDay: string };
}

export type Reminder = ExpiryReminder | DailyReminder;

export type ReminderTrigger = Reminder['trigger'];

interface ReminderSchedule {
  reminders: Reminder[];
  isLimitExceeded: boolean;
}

function buildExpiryReminders(medicine: Medicine): ExpiryReminder[] {
  const { id, expiry, usedAt, remindDaysBefore } = medicine;
  if (expiry === null || usedAt !== null) {
    return [];
  }
  return [...new Set([remindDaysBefore, 0])].map(daysToExpiry => ({
    kind: 'expiry',
    id: `${id}.expiry.${daysToExpiry}`,
    record: medicine,
    daysToExpiry,
    trigger: {
      type: 'date',
      date: parseCalendarDate(getWarningDate(expiry, daysToExpiry), EXPIRY_REMINDER_TIME),
    },
  }));
}

function listFutureExpiryReminders(medicines: Medicine[], now: Date): ExpiryReminder[] {
  return medicines
    .flatMap(buildExpiryReminders)
    .filter(reminder => reminder.trigger.date > now)
    .sort((first, second) => first.trigger.date.getTime() - second.trigger.date.getTime());
}

function buildDailyReminders(record: Medicine | OitPlan, timesOfDay: string[]): DailyReminder[] {
  return timesOfDay.map(timeOfDay => ({
    kind: 'daily',
    id: `${record.id}.daily.${timeOfDay}`,
    record,
    trigger: { type: 'daily', timeOfDay },
  }));
}

/** Returns at most `MAX_REMINDER_COUNT` reminders, in descending order of priority. */
export function computeReminderSchedule(
  medicines: Medicine[],
  oitPlans: OitPlan[],
  now: Date
): ReminderSchedule {
  const otherMedicines = medicines.filter(medicine => !isAdrenalineDevice(medicine));
  const reminders = [
    ...listFutureExpiryReminders(medicines.filter(isAdrenalineDevice), now),
    ...oitPlans.flatMap(plan => buildDailyReminders(plan, plan.active ? plan.doseTimes : [])),
    ...medicines.flatMap(medicine => buildDailyReminders(medicine, getActiveDailyTimes(medicine))),
    ...listFutureExpiryReminders(otherMedicines, now),
  ];
  return {
    reminders: reminders.slice(0, MAX_REMINDER_COUNT),
    isLimitExceeded: reminders.length > MAX_REMINDER_COUNT,
  };
}
