import type { ReminderServices } from '@/services/reminders';

export function createReminderAdapters(): ReminderServices {
  return {};
}
