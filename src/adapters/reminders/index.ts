import type { ReminderServices } from '@/services/reminders';

import { createCalendar } from './calendar';
import { createNotificationScheduler } from './notificationScheduler';

export function createReminderAdapters(): ReminderServices {
  return { calendar: createCalendar(), notificationScheduler: createNotificationScheduler() };
}
