import { Platform } from 'react-native';

import { createCalendar } from '@/adapters/reminders/calendar';

import { createNativeError, describePlatform, installExpoModule } from './nativeModules';

const EVENT = {
  title: 'Replace Ada’s auto-injector',
  notes: 'Expires 31 May 2027',
  startDate: new Date('2027-05-01T09:00:00.000Z'),
  endDate: new Date('2027-05-01T09:30:00.000Z'),
};

const getVersion = jest.spyOn(Platform, 'Version', 'get');
const { createEventInCalendarAsync, requestCalendarPermissionsAsync } = installExpoModule(
  'ExpoCalendar',
  {
    createEventInCalendarAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
  }
);
const { openEventForm } = createCalendar();

beforeEach(() => {
  jest.clearAllMocks();
  getVersion.mockReturnValue(Platform.OS === 'ios' ? '17.0' : 24);
});

test('opens the form with an alarm at the start of the event', async () => {
  await openEventForm(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...EVENT,
    startDate: '2027-05-01T09:00:00.000Z',
    endDate: '2027-05-01T09:30:00.000Z',
    alarms: [{ relativeOffset: 0 }],
  });
});

test('requests no permission on Android or from iOS 17', async () => {
  await openEventForm(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('resolves when the user discards the event', async () => {
  createEventInCalendarAsync.mockResolvedValueOnce({ action: 'canceled', id: null });

  await expect(openEventForm(EVENT)).resolves.toBeUndefined();
});

describePlatform('ios', () => {
  beforeEach(() => {
    getVersion.mockReturnValue('16.7.2');
  });

  test('requests the permission before iOS 17', async () => {
    await openEventForm(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('rejects when that permission is refused', async () => {
    createEventInCalendarAsync.mockRejectedValueOnce(createNativeError('ERR_MISSING_PERMISSIONS'));

    await expect(openEventForm(EVENT)).rejects.toThrow('ERR_MISSING_PERMISSIONS');
  });
});
