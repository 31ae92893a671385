import { t } from 'i18next';

import type { Reminder } from '@/domain/reminders/reminderSchedule';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';

/** A daily reminder also fires after a recorded dose, so its text must never ask for one. */
export function formatReminder(
  reminder: Reminder,
  childName: string,
  { formatTimeOfDay }: DateFormatter
): { title: string; body: string } {
  if (reminder.kind === 'expiry') {
    const { name, location } = reminder.record;
    const timeToExpiry = t('medicines.timeToExpiry', { count: reminder.daysToExpiry });
    return {
      title: t('reminders.expiry.title', { childName, name, timeToExpiry }),
      body: joinDetails(location, t('reminders.expiry.body')),
    };
  }

  const { record, trigger } = reminder;
  const name = record.recordType === 'medicine' ? record.name : record.food;
  return {
    title: t(`reminders.${record.recordType}.title`, { childName, name }),
    body: t(`reminders.${record.recordType}.body`, { time: formatTimeOfDay(trigger.timeOfDay) }),
  };
}
