import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { getActiveDailyTimes } from '@/domain/medicines/doses';
import { getWarningDate, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import { formatDailyReminder, formatExpiryReminder } from '@/presenters/remindersText';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';
import type { ReminderTarget } from '@/schemas/reminderTarget';

import type { ReminderSourceContext } from '../reminderSource';

const EXPIRY_REMINDER_TIME = '09:00';

function toTarget({ recordType, id, childId }: Medicine | OitPlan): ReminderTarget {
  return { recordType, recordId: id, childId };
}

function buildExpiryReminders(medicine: Medicine, context: ReminderSourceContext): Reminder[] {
  const { childId, expiry, usedAt, remindDaysBefore } = medicine;
  if (expiry === null || usedAt !== null) {
    return [];
  }
  return [...new Set([remindDaysBefore, 0])].map(daysToExpiry => ({
    category: isAdrenalineDevice(medicine) ? 'adrenalineExpiry' : 'medicineExpiry',
    trigger: {
      type: 'date',
      date: parseCalendarDate(getWarningDate(expiry, daysToExpiry), EXPIRY_REMINDER_TIME),
    },
    target: toTarget(medicine),
    ...formatExpiryReminder(medicine, context.getChildName(childId), daysToExpiry),
  }));
}

function buildDailyReminders(
  record: Medicine | OitPlan,
  timesOfDay: string[],
  { getChildName, dateFormatter }: ReminderSourceContext
): Reminder[] {
  const childName = getChildName(record.childId);
  return timesOfDay.map(timeOfDay => ({
    category: record.recordType === 'medicine' ? 'medicineDose' : 'oitDose',
    trigger: { type: 'daily', timeOfDay },
    target: toTarget(record),
    ...formatDailyReminder(record, childName, dateFormatter.formatTimeOfDay(timeOfDay)),
  }));
}

export async function listMedicineReminders(context: ReminderSourceContext): Promise<Reminder[]> {
  const medicines = await context.recordRepository.listRecords({ recordType: 'medicine' });
  return medicines.flatMap(medicine => [
    ...buildExpiryReminders(medicine, context),
    ...buildDailyReminders(medicine, getActiveDailyTimes(medicine), context),
  ]);
}

export async function listOitReminders(context: ReminderSourceContext): Promise<Reminder[]> {
  const plans = await context.recordRepository.listRecords({ recordType: 'oitPlan' });
  return plans
    .filter(plan => plan.active)
    .flatMap(plan => buildDailyReminders(plan, plan.doseTimes, context));
}
