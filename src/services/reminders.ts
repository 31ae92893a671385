import type { LocalNotification, NotificationDelivery } from '@/domain/reminders/reminderSchedule';
import type { ReminderTarget } from '@/schemas/reminderTarget';

import type { Unsubscribe } from './core';

/** `requestable` can show the system prompt. `denied` can be changed only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationScheduler {
  /** True when the system removes the notifications of an app that is unused for months. */
  canHibernate: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Always true on iOS. Without the permission, Android delivers notifications late. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens the system setting, and resolves when the user returns from it. */
  requestExactAlarmPermission(): Promise<void>;
  /** Includes one-off notifications that are overdue and have not fired. */
  listScheduledIds(): Promise<string[]>;
  /** Replaces any scheduled notification that has `notification.id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Shows an overdue Android `notification` now, without changing its schedule. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** The notifications that are displayed or were tapped. The system omits dismissed ones. */
  listDeliveries(): Promise<NotificationDelivery[]>;
  cancelNotification(id: string): Promise<void>;
  /** Delivers each tap once, including a tap that launched the app before the subscription. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's form with `event`, which the user saves or discards. */
  openEventForm(event: CalendarEvent): Promise<void>;
}

export interface ReminderServices {
  calendar: Calendar;
  notificationScheduler: NotificationScheduler;
}
