import type { ReminderServices } from '@/services/reminders';

import { createNotificationScheduler } from './notificationScheduler';

export function createReminderAdapters(): ReminderServices {
  return { notificationScheduler: createNotificationScheduler() };
}
