import { shallowEqual } from 'react-redux';

import { findPendingDueTime, type LocalNotification } from '@/domain/reminders/reminderSchedule';
import type { NotificationScheduler } from '@/services/reminders';

import type { StoreContext } from '../storeContext';

/**
 * The fingerprint of each notification that this process has scheduled, by id. It is not persisted:
 * Android drops alarms on a force stop but still lists them, so each launch schedules them again.
 */
export type ScheduleCache = Map<string, string>;

interface ScheduleOptions {
  scheduleCache: ScheduleCache;
  scheduledIds: string[];
  isExact: boolean;
  now: Date;
}

/** True when an inexact alarm that was set at `scheduledAt` is due, and is not known to have fired. */
async function isAlarmOverdue(
  scheduler: NotificationScheduler,
  { id, trigger }: LocalNotification,
  scheduledAt: string | undefined,
  now: Date
): Promise<boolean> {
  const dueAt = findPendingDueTime(trigger, now);
  if (!dueAt || scheduledAt === undefined || new Date(scheduledAt) >= dueAt) {
    return false;
  }
  const deliveries = await scheduler.listDeliveries();
  return !deliveries.some(delivery => delivery.id === id && delivery.deliveredAt >= dueAt);
}

/** Schedules the new and changed `notifications`. One that fails does not block the others. */
export async function scheduleNotifications(
  { services, settingsRepository }: StoreContext,
  notifications: LocalNotification[],
  { scheduleCache, scheduledIds, isExact, now }: ScheduleOptions
): Promise<{ hasError: boolean }> {
  const { notificationScheduler, logger } = services;
  const previousTimes = (await settingsRepository.readSettings()).inexactReminderTimes;
  const scheduleTimes = new Map(
    Object.entries(previousTimes).filter(([id]) => scheduledIds.includes(id))
  );
  let hasError = false;

  for (const notification of notifications) {
    const { id, trigger } = notification;
    // Android converts a daily time to an instant, which a change of time zone invalidates.
    const fingerprint = JSON.stringify([notification, isExact, now.getTimezoneOffset()]);
    if (scheduledIds.includes(id) && scheduleCache.get(id) === fingerprint) {
      continue;
    }
    try {
      await notificationScheduler.scheduleNotification(notification);
      // Scheduling has moved an overdue daily alarm to tomorrow.
      if (await isAlarmOverdue(notificationScheduler, notification, scheduleTimes.get(id), now)) {
        await notificationScheduler.presentNotification(notification);
      }
      scheduleCache.set(id, fingerprint);
      if (!isExact && trigger.type === 'daily') {
        scheduleTimes.set(id, now.toISOString());
      } else {
        scheduleTimes.delete(id);
      }
    } catch (error) {
      logger.logError('scheduleNotification', error);
      hasError = true;
    }
  }

  const inexactReminderTimes = Object.fromEntries(scheduleTimes);
  if (!shallowEqual(inexactReminderTimes, previousTimes)) {
    await settingsRepository.writeSettings({ inexactReminderTimes });
  }
  return { hasError };
}
