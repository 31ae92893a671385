import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '@/adapters/reminders/notificationScheduler';

import { describePlatform, installExpoModule } from './nativeModules';

const TARGET = { recordType: 'medicine', recordId: 'inhaler', childId: 'ada' } as const;
const NOTIFICATION = {
  id: 'id',
  category: 'medicineDose',
  title: 'Ada’s inhaler',
  body: '2 puffs',
  trigger: { type: 'daily', timeOfDay: '08:05' },
  target: TARGET,
  isTimeSensitive: true,
} as const;

const { scheduleNotificationAsync } = installExpoModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(),
});
const { getPresentedNotificationsAsync } = installExpoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: jest.fn(),
});
const { setNotificationChannelAsync } = installExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
});
const permissions = installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ status: 'denied', granted: false }),
});
const emitter = installExpoModule('ExpoNotificationsEmitter', {
  addListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => emitter.getLastNotificationResponse.mockReturnValue(null),
});
const handler = installExpoModule('ExpoNotificationsHandlerModule', {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  handleNotificationAsync: jest.fn(),
});

let scheduler;

/** Android serializes the data of a local notification as a JSON string. */
function createNativeNotification(identifier: string, date: number, data: object = TARGET) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { date, request: { identifier, content } };
}

function setLaunchTap(data: object) {
  emitter.getLastNotificationResponse.mockReturnValue({
    notification: createNativeNotification('tapped', 2000, data),
  });
}

function subscribeToTaps() {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  emitter.clearLastNotificationResponse();
  handler.addListener.mockClear();
  scheduler = createNotificationScheduler();
});

describe('permissions', () => {
  const statusBeforePrompt = Platform.OS === 'ios' ? 'undetermined' : 'denied';

  test.each([
    ['requestable', { status: statusBeforePrompt, granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ])('the permission is %s for %j', async (expectedPermission, response) => {
    permissions.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermission()).toBe(expectedPermission);
  });

  test('only Android can lack the exact alarm permission', async () => {
    expect(await scheduler.hasExactAlarmPermission()).toBe(Platform.OS === 'ios');
  });

  describePlatform('android', () => {
    test('the permission is denied while the channel is disabled', async () => {
      permissions.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
      setNotificationChannelAsync.mockResolvedValueOnce({ importance: AndroidImportance.NONE });

      expect(await scheduler.getPermission()).toBe('denied');
    });
  });
});

describe('scheduling', () => {
  test.each([
    [true, 'alarmClock', 'timeSensitive'],
    [false, 'bestEffort', 'active'],
  ])(
    'isTimeSensitive=%s uses delivery=%s and interruptionLevel=%s',
    async (isTimeSensitive, delivery, interruptionLevel) => {
      await scheduler.scheduleNotification({ ...NOTIFICATION, isTimeSensitive });

      expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
        'id',
        { interruptionLevel },
        { delivery },
      ]);
    }
  );

  test.each([
    [
      { type: 'daily', timeOfDay: '08:05' },
      { type: 'daily', hour: 8, minute: 5 },
    ],
    [
      { type: 'date', date: new Date(5000) },
      { type: 'date', timestamp: 5000 },
    ],
  ])('converts the trigger %j', async (trigger, expectedTrigger) => {
    await scheduler.scheduleNotification({ ...NOTIFICATION, trigger });

    expect(scheduleNotificationAsync.mock.lastCall[2]).toMatchObject({
      ...expectedTrigger,
      channelId: 'reminders',
    });
  });

  describePlatform('android', () => {
    test('presentNotification uses a channel trigger, which leaves the schedule unchanged', async () => {
      await scheduler.presentNotification(NOTIFICATION);

      expect(scheduleNotificationAsync.mock.lastCall[2]).toEqual({
        type: 'channel',
        channelId: 'reminders',
      });
    });
  });
});

describe('taps', () => {
  test('a tap while the app runs is delivered', () => {
    const listener = subscribeToTaps();
    const [, handleResponse] = emitter.addListener.mock.lastCall;

    handleResponse({ notification: createNativeNotification('tapped', 2000) });

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('the tap that launched the app is delivered', () => {
    setLaunchTap(TARGET);

    expect(subscribeToTaps().mock.calls).toEqual([[TARGET]]);
  });

  test('the tap that launched the app is not delivered to a second subscriber', () => {
    setLaunchTap(TARGET);
    subscribeToTaps();

    expect(subscribeToTaps()).not.toHaveBeenCalled();
  });

  test('a tap without a valid target is ignored', () => {
    setLaunchTap({ recordType: 'unknown' });

    expect(subscribeToTaps()).not.toHaveBeenCalled();
  });
});

test('a foreground notification is shown with its sound before any call of the scheduler', async () => {
  const [, handleNotification] = handler.addListener.mock.calls.findLast(
    ([eventName]) => eventName === 'onHandleNotification'
  );

  await handleNotification({ id: 'id', notification: createNativeNotification('id', 1000) });

  expect(handler.handleNotificationAsync.mock.lastCall).toMatchObject([
    'id',
    { shouldShowBanner: true, shouldPlaySound: true },
  ]);
});

test('listDeliveries returns the displayed and the tapped notifications', async () => {
  getPresentedNotificationsAsync.mockResolvedValue([createNativeNotification('displayed', 1000)]);
  setLaunchTap(TARGET);
  subscribeToTaps();

  expect(await scheduler.listDeliveries()).toEqual([
    { id: 'displayed', deliveredAt: new Date(1000) },
    { id: 'tapped', deliveredAt: new Date(2000) },
  ]);
});
