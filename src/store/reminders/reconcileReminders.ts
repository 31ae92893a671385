import { computeReminderSchedule, type Reminder } from '@/domain/reminders/reminderSchedule';
import { getDateFormatter } from '@/presenters/dateFormatter';

import type { ReminderSourceContext } from '../reminderSource';
import type { StoreContext } from '../storeContext';
import type { RootState } from '../types';
import { REMINDER_SOURCES } from './reminderSources';
import type { ReminderFailure } from './remindersSlice';
import { scheduleNotifications, type ScheduleCache } from './scheduleNotifications';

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
  const { notificationScheduler, clock } = context.services;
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
  const { hasError } = await scheduleNotifications(context, notifications, {
    scheduleCache,
    scheduledIds,
    isExact,
    now,
  });
  if (hasError) {
    return 'error';
  }
  if (isLimitExceeded) {
    return 'limitExceeded';
  }
  return isExact ? null : 'inexact';
}
