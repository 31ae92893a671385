import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import { formatAppointmentTime } from '@/presenters/clinicText';
import { joinDetails } from '@/presenters/formatters';
import { APPOINTMENT_REMINDER_TIME } from '@/schemas/clinic';

import type { ReminderSourceContext } from '../reminderSource';

export async function listAppointmentReminders({
  recordRepository,
  now,
  dateFormatter,
  getChildName,
}: ReminderSourceContext): Promise<Reminder[]> {
  const appointments = await recordRepository.listRecords({
    recordType: 'appointment',
    minSortKey: toCalendarDate(now),
  });
  return appointments.flatMap<Reminder>(appointment => {
    const { recordType, id: recordId, childId, date, clinic, remindDaysBefore } = appointment;
    if (remindDaysBefore === null) {
      return [];
    }
    return {
      category: 'appointment',
      trigger: {
        type: 'date',
        date: subDays(parseCalendarDate(date, APPOINTMENT_REMINDER_TIME), remindDaysBefore),
      },
      target: { recordType, recordId, childId },
      title: t('clinic.visitTitle', { name: getChildName(childId) }),
      body: joinDetails(formatAppointmentTime(appointment, dateFormatter), clinic),
    };
  });
}
