import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationChannel,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/domain/reminders/reminderSchedule';
import { reminderTargetSchema } from '@/schemas/reminderTarget';
import type { Unsubscribe } from '@/services/core';
import type { NotificationPermission, NotificationScheduler } from '@/services/reminders';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Returns the Android channel with the importance that the user has set, or null on iOS. */
async function upsertChannel(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await upsertChannel();
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') {
    return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
  }
  // Android 13 reports `status: 'denied'` before the first prompt, so `status` cannot decide this.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function toTriggerInput({ trigger, isTimeSensitive }: LocalNotification): NotificationTriggerInput {
  const options = {
    channelId: CHANNEL_ID,
    delivery: isTimeSensitive ? 'alarmClock' : 'bestEffort',
  } as const;
  if (trigger.type === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, date: trigger.date, ...options };
  }
  const [hour, minute] = trigger.timeOfDay.split(':');
  return {
    type: SchedulableTriggerInputTypes.DAILY,
    hour: Number(hour),
    minute: Number(minute),
    ...options,
  };
}

async function submitNotification(
  { id, title, body, target, isTimeSensitive }: LocalNotification,
  trigger: NotificationTriggerInput
): Promise<void> {
  const interruptionLevel = isTimeSensitive ? 'timeSensitive' : 'active';
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true, interruptionLevel },
    trigger,
  });
}

function subscribeToResponses(listener: (notification: Notification) => void): Unsubscribe {
  function handleResponse(response: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(response.notification);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** Never request a push token here: that enables the library's registration with Expo's server. */
export function createNotificationScheduler(): NotificationScheduler {
  const tappedNotifications: Notification[] = [];
  // The library's default handler is an import side effect, which a lazy import would defer.
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    canHibernate: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    getPermission,
    requestPermission: async () => {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    hasExactAlarmPermission: async () => (await getExactAlarmPermissionsAsync()).granted,
    requestExactAlarmPermission: async () => {
      await requestExactAlarmPermissionsAsync();
    },
    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(request => request.identifier),
    scheduleNotification: notification =>
      submitNotification(notification, toTriggerInput(notification)),
    presentNotification: notification =>
      submitNotification(notification, { channelId: CHANNEL_ID }),
    listDeliveries: async () =>
      [...(await getPresentedNotificationsAsync()), ...tappedNotifications].map(
        ({ request, date }) => ({ id: request.identifier, deliveredAt: new Date(date) })
      ),
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToTaps: listener =>
      subscribeToResponses(notification => {
        tappedNotifications.push(notification);
        const target = reminderTargetSchema.safeParse(notification.request.content.data).data;
        if (target) {
          listener(target);
        }
      }),
  };
}
