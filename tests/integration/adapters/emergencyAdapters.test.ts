import { AccessibilityInfo, Linking, Vibration } from 'react-native';

import { createEmergencyAdapters } from '@/adapters/emergency';

const { alarm, dialer } = createEmergencyAdapters();

beforeEach(() => jest.clearAllMocks());

test('the dialer keeps the plus sign and the pause before an extension', async () => {
  await dialer.dialNumber('+442079460000,12');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000,12');
});

test('the dialer attempts a call although canOpenURL returns false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await dialer.dialNumber('999');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
});

test('the dialer rejects when the call does not start', async () => {
  const error = new Error('Unable to open URL');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(error);

  await expect(dialer.dialNumber('999')).rejects.toBe(error);
});

test('the alarm vibrates', () => {
  alarm.signalAlarm('Five minutes');

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('the alarm announces its text to a screen reader', () => {
  alarm.signalAlarm('Five minutes');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Five minutes');
});
