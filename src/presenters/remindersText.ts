import { t } from 'i18next';

import type { Reminder } from '@/domain/reminders/reminderSchedule';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';

import { joinDetails } from './formatters';

type ReminderText = Pick<Reminder, 'title' | 'body'>;

export function formatExpiryReminder(
  { name, location }: Medicine,
  childName: string,
  daysToExpiry: number
): ReminderText {
  const timeToExpiry = t('medicines.timeToExpiry', { count: daysToExpiry });
  return {
    title: t('reminders.expiry.title', { childName, name, timeToExpiry }),
    body: joinDetails(location, t('reminders.expiry.body')),
  };
}

/** A daily reminder also fires after a recorded dose, so its text must never ask for one. */
export function formatDailyReminder(
  record: Medicine | OitPlan,
  childName: string,
  time: string
): ReminderText {
  const name = record.recordType === 'medicine' ? record.name : record.food;
  return {
    title: t(`reminders.${record.recordType}.title`, { childName, name }),
    body: t(`reminders.${record.recordType}.body`, { time }),
  };
}
