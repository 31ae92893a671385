import {
  computeReminderSchedule,
  isWithinDeliveryWindow,
  type Reminder,
} from '@/domain/reminders/reminderSchedule';
import { getDateFormatter } from '@/presenters/dateFormatter';

import type { ReminderSourceContext } from '../reminderSource';
import type { StoreContext } from '../storeContext';
import type { RootState } from '../types';
import { REMINDER_SOURCES } from './reminderSources';
import type { ReminderFailure } from './remindersSlice';

/**
 * The notifications that this process has seen, by id. `fingerprint` is null for one that it has not
 * scheduled. The cache is not persisted: Android drops alarms on a force stop but still lists them,
 * so each launch must schedule them again.
 */
export type ScheduleCache = Map<string, { fingerprint: string | null; isExact: boolean }>;

async function listReminders(
  context: StoreContext,
  state: RootState,
  now: Date
): Promise<Reminder[]> {
  const children = await context.recordRepository.listRecords({ recordType: 'child' });
  const sourceContext: ReminderSourceContext = {
    ...context,
    state,
    now,
    dateFormatter: getDateFormatter(context.services.deviceInfo),
    getChildName: childId => children.find(child => child.id === childId)?.name ?? '',
  };
  return (await Promise.all(REMINDER_SOURCES.map(source => source(sourceContext)))).flat();
}

/** Makes the device's scheduled notifications match the records. Calls must not overlap. */
export async function reconcileReminders(
  context: StoreContext,
  state: RootState,
  scheduleCache: ScheduleCache
): Promise<ReminderFailure | null> {
  const { notificationScheduler, clock, logger } = context.services;
  const reminders = await listReminders(context, state, clock.getNow());
  const scheduledIds = await notificationScheduler.listScheduledIds();
  const now = clock.getNow();
  const { notifications, elapsedIds, isLimitExceeded } = computeReminderSchedule(reminders, now);

  // Cancelling comes first, so that the device's limit is never exceeded in between.
  const retainedIds = new Set([...elapsedIds, ...notifications.map(({ id }) => id)]);
  for (const staleId of scheduledIds.filter(id => !retainedIds.has(id))) {
    await notificationScheduler.cancelNotification(staleId);
  }
  if (notifications.length === 0) {
    return null;
  }
  const permission = await notificationScheduler.getPermission();
  if (permission !== 'granted') {
    return permission;
  }

  const isExact = await notificationScheduler.hasExactAlarmPermission();
  let hasError = false;
  for (const notification of notifications) {
    const { id, trigger } = notification;
    const cacheEntry = scheduleCache.get(id) ?? { fingerprint: null, isExact };
    // Android converts a daily time to an instant, which a change of time zone invalidates.
    const fingerprint = JSON.stringify([notification, isExact, now.getTimezoneOffset()]);
    // Scheduling a late daily alarm again would move it to tomorrow.
    const mayBePending = !cacheEntry.isExact && isWithinDeliveryWindow(trigger, now);
    if (scheduledIds.includes(id) && (mayBePending || cacheEntry.fingerprint === fingerprint)) {
      scheduleCache.set(id, cacheEntry);
      continue;
    }
    try {
      await notificationScheduler.scheduleNotification(notification);
      scheduleCache.set(id, { fingerprint, isExact });
    } catch (error) {
      logger.logError('scheduleNotification', error);
      hasError = true;
    }
  }

  if (hasError) {
    return 'error';
  }
  if (isLimitExceeded) {
    return 'limitExceeded';
  }
  return isExact ? null : 'inexact';
}
