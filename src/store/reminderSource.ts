import type { Reminder } from '@/domain/reminders/reminderSchedule';
import type { DateFormatter } from '@/presenters/dateFormatter';

import type { StoreContext } from './storeContext';
import type { RootState } from './types';

export interface ReminderSourceContext extends StoreContext {
  state: RootState;
  now: Date;
  dateFormatter: DateFormatter;
  getChildName: (childId: string) => string;
}

/**
 * Derives a feature's reminders from its records. It includes one-off reminders whose time has
 * passed, because a notification that no source returns is cancelled, even if it is only late.
 */
export type ReminderSource = (context: ReminderSourceContext) => Promise<Reminder[]>;
