import { readMedicinePage } from '@/database/queries/medicineStock';
import { listDailySchedules } from '@/domain/medicines/dailySchedules';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { listDuplicatePlans } from '@/domain/oit/duplicatePlans';
import { listExpiryWarnings } from '@/domain/reminders/expiryWarnings';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import { formatDailyReminder, formatExpiryReminder } from '@/presenters/remindersText';
import type { Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';
import type { ReminderTarget } from '@/schemas/reminderTarget';

import type { ReminderSourceContext } from '../reminderSource';

function toTarget({ recordType, id, childId }: Medicine | OitPlan): ReminderTarget {
  return { recordType, recordId: id, childId };
}

function buildExpiryReminders(medicine: Medicine, context: ReminderSourceContext): Reminder[] {
  return listExpiryWarnings(medicine).map(({ date, daysToExpiry }) => ({
    category: isAdrenalineDevice(medicine) ? 'adrenalineExpiry' : 'medicineExpiry',
    trigger: { type: 'date', date },
    target: toTarget(medicine),
    ...formatExpiryReminder(medicine, context.getChildName(medicine.childId), daysToExpiry),
  }));
}

function buildDailyReminder(
  record: Medicine | OitPlan,
  timeOfDay: string,
  { getChildName, dateFormatter }: ReminderSourceContext
): Reminder {
  const childName = getChildName(record.childId);
  return {
    category: record.recordType === 'medicine' ? 'medicineDose' : 'oitDose',
    trigger: { type: 'daily', timeOfDay },
    target: toTarget(record),
    ...formatDailyReminder(record, childName, dateFormatter.formatTimeOfDay(timeOfDay)),
  };
}

export async function listMedicineReminders(context: ReminderSourceContext): Promise<Reminder[]> {
  const { records: medicines } = await readMedicinePage(context.recordRepository);
  return [
    ...medicines.flatMap(medicine => buildExpiryReminders(medicine, context)),
    ...listDailySchedules(medicines)
      .flat()
      .map(({ medicine, timeOfDay }) => buildDailyReminder(medicine, timeOfDay, context)),
  ];
}

/** A dose time that possible duplicates share has one reminder. */
export async function listOitReminders(context: ReminderSourceContext): Promise<Reminder[]> {
  const plans = await context.recordRepository.listRecords({
    recordType: 'oitPlan',
    fieldValues: { active: true },
  });
  return plans.flatMap((plan, index) => {
    const earlierDuplicates = listDuplicatePlans(plan, plans.slice(0, index));
    return plan.doseTimes
      .filter(
        timeOfDay => !earlierDuplicates.some(({ doseTimes }) => doseTimes.includes(timeOfDay))
      )
      .map(timeOfDay => buildDailyReminder(plan, timeOfDay, context));
  });
}
