import { addMinutes } from 'date-fns/addMinutes';
import { t } from 'i18next';

import type { Reminder } from '@/domain/reminders/reminderSchedule';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';
import type { CalendarEvent } from '@/services/reminders';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';
import { formatExpiry } from './medicinesText';

const EVENT_DURATION_MINUTES = 15;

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

export function formatExpiryEvent(
  { name, location, expiry }: Medicine,
  childName: string,
  startDate: Date,
  dateFormatter: DateFormatter
): CalendarEvent {
  const timeToExpiry = expiry === null ? '' : formatExpiry(expiry, dateFormatter);
  return {
    title: t('reminders.expiry.title', { childName, name, timeToExpiry }),
    notes: joinDetails(location, t('reminders.expiry.body')),
    startDate,
    endDate: addMinutes(startDate, EVENT_DURATION_MINUTES),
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
