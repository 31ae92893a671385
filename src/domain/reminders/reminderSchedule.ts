import { subDays } from 'date-fns/subDays';

import { parseCalendarDate, toCalendarDate, toTimeOfDay } from '@/domain/dates/calendarDate';
import type { ReminderTarget } from '@/schemas/reminderTarget';

/** iOS discards pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

/** Android delivers an inexact alarm up to an hour late, or two for a rarely used app. */
const MAX_INEXACT_DELAY_MS = 2 * 60 * 60_000;

/** The lowest `priority` is kept when there are more than `MAX_REMINDER_COUNT` reminders. */
const CATEGORY_RULES = {
  adrenalineTimer: { priority: 0, isTimeSensitive: true },
  adrenalineExpiry: { priority: 1, isTimeSensitive: false },
  oitDose: { priority: 2, isTimeSensitive: true },
  medicineDose: { priority: 3, isTimeSensitive: true },
  appointment: { priority: 4, isTimeSensitive: false },
  medicineExpiry: { priority: 5, isTimeSensitive: false },
};

export type ReminderTrigger = { type: 'date'; date: Date } | { type: 'daily'; timeOfDay: string };

export interface Reminder {
  category: keyof typeof CATEGORY_RULES;
  title: string;
  body: string;
  trigger: ReminderTrigger;
  target: ReminderTarget;
}

export interface LocalNotification extends Reminder {
  id: string;
  /** Passes an iOS Focus, and uses Android's alarm clock. */
  isTimeSensitive: boolean;
}

export interface NotificationDelivery {
  id: string;
  deliveredAt: Date;
}

interface ReminderSchedule {
  /** At most `MAX_REMINDER_COUNT`, in descending order of importance. */
  notifications: LocalNotification[];
  /** One-off notifications whose time has passed. The device lists one until it has fired. */
  elapsedIds: string[];
  isLimitExceeded: boolean;
}

function toNotification(reminder: Reminder): LocalNotification {
  const { category, target, trigger } = reminder;
  const localTime =
    trigger.type === 'daily'
      ? trigger.timeOfDay
      : `${toCalendarDate(trigger.date)}T${toTimeOfDay(trigger.date)}`;
  return {
    ...reminder,
    id: `${target.recordId}.${category}.${localTime}`,
    isTimeSensitive: CATEGORY_RULES[category].isTimeSensitive,
  };
}

function getTriggerTimestamp({ trigger }: Reminder): number {
  return trigger.type === 'date' ? trigger.date.getTime() : 0;
}

function compareReminders(first: Reminder, second: Reminder): number {
  return (
    CATEGORY_RULES[first.category].priority - CATEGORY_RULES[second.category].priority ||
    getTriggerTimestamp(first) - getTriggerTimestamp(second)
  );
}

export function computeReminderSchedule(reminders: Reminder[], now: Date): ReminderSchedule {
  const isElapsed = ({ trigger }: Reminder): boolean =>
    trigger.type === 'date' && trigger.date <= now;
  const notifications = reminders.map(toNotification).sort(compareReminders);
  const futureNotifications = notifications.filter(notification => !isElapsed(notification));
  return {
    notifications: futureNotifications.slice(0, MAX_REMINDER_COUNT),
    elapsedIds: notifications.filter(isElapsed).map(({ id }) => id),
    isLimitExceeded: futureNotifications.length > MAX_REMINDER_COUNT,
  };
}

/** Returns the elapsed time of a daily `trigger` for which an inexact alarm may still be pending. */
export function findPendingDueTime(trigger: ReminderTrigger, now: Date): Date | undefined {
  if (trigger.type !== 'daily') {
    return undefined;
  }
  return [now, subDays(now, 1)]
    .map(day => parseCalendarDate(toCalendarDate(day), trigger.timeOfDay))
    .find(dueAt => dueAt <= now && now.getTime() - dueAt.getTime() <= MAX_INEXACT_DELAY_MS);
}
