import { computeReminderSchedule, type Reminder } from '@/domain/reminders/reminderSchedule';
import { getDateFormatter } from '@/presenters/dateFormatter';
import { formatReminder } from '@/presenters/remindersText';
import type { Child } from '@/schemas/child';
import type { DeviceInfo } from '@/services/core';
import type { LocalNotification } from '@/services/reminders';

import type { StoreContext } from '../storeContext';
import type { ReminderFailure } from './remindersSlice';

/**
 * The serialized notifications that this process has scheduled, by id. It is not persisted: Android
 * drops alarms on a force stop but still lists them, so each launch must schedule them again.
 */
export type ScheduleCache = Map<string, string>;

function toNotification(
  reminder: Reminder,
  children: Child[],
  deviceInfo: DeviceInfo
): LocalNotification {
  const { id: recordId, recordType, childId } = reminder.record;
  const childName = children.find(child => child.id === childId)?.name ?? '';
  return {
    id: reminder.id,
    trigger: reminder.trigger,
    target: { recordType, recordId, childId },
    ...formatReminder(reminder, childName, getDateFormatter(deviceInfo)),
  };
}

/** Makes the device's scheduled notifications match the records. Calls must not overlap. */
export async function reconcileReminders(
  { services, recordRepository }: StoreContext,
  scheduleCache: ScheduleCache
): Promise<ReminderFailure | null> {
  const { notificationScheduler, clock, deviceInfo, logger } = services;
  const medicines = await recordRepository.listRecords({ recordType: 'medicine' });
  const oitPlans = await recordRepository.listRecords({ recordType: 'oitPlan' });
  const children = await recordRepository.listRecords({ recordType: 'child' });
  const scheduledIds = await notificationScheduler.listScheduledIds();
  const now = clock.getNow();
  const { reminders, isLimitExceeded } = computeReminderSchedule(medicines, oitPlans, now);

  // Cancelling comes first, so that the device's limit is never exceeded in between.
  for (const scheduledId of scheduledIds) {
    if (!reminders.some(reminder => reminder.id === scheduledId)) {
      await notificationScheduler.cancelNotification(scheduledId);
    }
  }
  if (reminders.length === 0) {
    return null;
  }
  const permission = await notificationScheduler.getPermission();
  if (permission !== 'granted') {
    return permission;
  }

  let failure: ReminderFailure | null = isLimitExceeded ? 'limitExceeded' : null;
  for (const reminder of reminders) {
    const notification = toNotification(reminder, children, deviceInfo);
    // Android converts a daily time to an instant, which a change of time zone invalidates.
    const cacheValue = JSON.stringify([notification, now.getTimezoneOffset()]);
    if (scheduledIds.includes(reminder.id) && scheduleCache.get(reminder.id) === cacheValue) {
      continue;
    }
    try {
      await notificationScheduler.scheduleNotification(notification);
      scheduleCache.set(reminder.id, cacheValue);
    } catch (error) {
      logger.logError('scheduleNotification', error);
      failure = 'error';
    }
  }
  return failure;
}
