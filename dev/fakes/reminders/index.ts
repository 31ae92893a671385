import type { LocalNotification, NotificationDelivery } from '@/domain/reminders/reminderSchedule';
import type { ReminderTarget } from '@/schemas/reminderTarget';
import type {
  Calendar,
  CalendarEvent,
  NotificationPermission,
  NotificationScheduler,
  ReminderServices,
} from '@/services/reminders';

import type { FakeDevice } from '../fakeDevice';

interface FakeNotificationScheduler extends NotificationScheduler {
  /** The device's `arePermissionsDenied` overrides it. */
  permission: NotificationPermission;
  isExactAlarmGranted: boolean;
  scheduledNotifications: Map<string, LocalNotification>;
  deliveries: NotificationDelivery[];
  /** Without a subscriber the tap is queued, like one that launches the app. */
  tapNotification(target: ReminderTarget): void;
}

export interface ReminderFakes extends ReminderServices {
  calendar: Calendar & { openedEvents: CalendarEvent[] };
  notificationScheduler: FakeNotificationScheduler;
}

export function createReminderFakes(device: FakeDevice): ReminderFakes {
  const scheduledNotifications = new Map<string, LocalNotification>();
  const deliveries: NotificationDelivery[] = [];
  const pendingTaps: ReminderTarget[] = [];
  let tapListener: ((target: ReminderTarget) => void) | null = null;

  function deliverPendingTaps(): void {
    if (tapListener) {
      pendingTaps.splice(0).forEach(tapListener);
    }
  }

  const notificationScheduler: FakeNotificationScheduler = {
    canHibernate: true,
    permission: 'granted',
    isExactAlarmGranted: true,
    scheduledNotifications,
    deliveries,
    getPermission: async () =>
      device.getState().arePermissionsDenied ? 'denied' : notificationScheduler.permission,
    requestPermission: async () => {
      notificationScheduler.permission = 'granted';
    },
    hasExactAlarmPermission: async () => notificationScheduler.isExactAlarmGranted,
    requestExactAlarmPermission: async () => {
      notificationScheduler.isExactAlarmGranted = true;
    },
    listScheduledIds: async () => [...scheduledNotifications.keys()],
    scheduleNotification: async notification =>
      void scheduledNotifications.set(notification.id, notification),
    presentNotification: async ({ id }) =>
      void deliveries.push({ id, deliveredAt: device.getNow() }),
    listDeliveries: async () => deliveries,
    cancelNotification: async id => void scheduledNotifications.delete(id),
    subscribeToTaps: listener => {
      tapListener = listener;
      deliverPendingTaps();
      return () => {
        tapListener = null;
      };
    },
    tapNotification: target => {
      pendingTaps.push(target);
      deliverPendingTaps();
    },
  };
  const openedEvents: CalendarEvent[] = [];
  return {
    notificationScheduler,
    calendar: { openedEvents, openEventForm: async event => void openedEvents.push(event) },
  };
}
