import {
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createNotificationScheduler } from '@/adapters/reminders/notificationScheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 'none', HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

let scheduler = createNotificationScheduler();
const target = { recordType: 'medicine', recordId: 'inhaler', childId: 'ada' } as const;
const notification = {
  id: 'id',
  category: 'medicineDose',
  title: '',
  body: '',
  trigger: { type: 'daily', timeOfDay: '08:05' },
  target,
  isTimeSensitive: true,
} as const;

function subscribeAfterLaunchTap(data: object) {
  const listener = jest.fn();
  (getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { date: 2000, request: { identifier: 'tapped', content: { data } } },
  });
  scheduler.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduler = createNotificationScheduler();
});

test.each([
  ['before the first prompt', 'requestable', 'high', { status: 'denied', canAskAgain: true }],
  ['after a permanent denial', 'denied', 'high', { status: 'denied', canAskAgain: false }],
  ['after acceptance', 'granted', 'high', { status: 'granted', granted: true }],
  ['with the channel disabled', 'denied', 'none', { status: 'granted', granted: true }],
])('the Android permission %s is %s', async (_state, expectedPermission, importance, response) => {
  (setNotificationChannelAsync as jest.Mock).mockResolvedValue({ importance });
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test.each([
  [true, 'alarmClock', 'timeSensitive'],
  [false, 'bestEffort', 'active'],
])(
  'isTimeSensitive=%s uses delivery=%s and interruptionLevel=%s',
  async (isTimeSensitive, delivery, interruptionLevel) => {
    await scheduler.scheduleNotification({ ...notification, isTimeSensitive });

    expect(scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id',
      content: expect.objectContaining({ interruptionLevel }),
      trigger: { type: 'daily', channelId: 'reminders', hour: 8, minute: 5, delivery },
    });
  }
);

test('the tap that launched the app is delivered', () => {
  expect(subscribeAfterLaunchTap(target)).toHaveBeenCalledWith(target);
});

test('the tap that launched the app is cleared', () => {
  subscribeAfterLaunchTap(target);

  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap without a valid target is ignored', () => {
  expect(subscribeAfterLaunchTap({ recordType: 'unknown' })).not.toHaveBeenCalled();
});

test('presentNotification uses a trigger that has only a channel', async () => {
  await scheduler.presentNotification(notification);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: 'reminders' } })
  );
});

test('listDeliveries returns the displayed and the tapped notifications', async () => {
  (getPresentedNotificationsAsync as jest.Mock).mockResolvedValue([
    { date: 1000, request: { identifier: 'displayed' } },
  ]);
  subscribeAfterLaunchTap(target);

  expect(await scheduler.listDeliveries()).toEqual([
    { id: 'displayed', deliveredAt: new Date(1000) },
    { id: 'tapped', deliveredAt: new Date(2000) },
  ]);
});
