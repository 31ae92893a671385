import { Linking } from 'react-native';

import { createSystemUi } from '@/adapters/core/systemUi';

import { installTurboModule } from './nativeModules';

const { setColorScheme } = installTurboModule('Appearance', {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getColorScheme: () => 'light',
  setColorScheme: jest.fn(),
});
const systemUi = createSystemUi();

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('the %s appearance sets the native color scheme to %s', (appearance, expected) => {
  systemUi.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('openUrl percent-encodes the URL', async () => {
  await systemUi.openUrl('https://recipes.example.test/a%20b|c');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://recipes.example.test/a%20b%7Cc');
});

test('openUrl rejects when no app handles the URL', async () => {
  const error = new Error('Unable to open URL');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(error);

  await expect(systemUi.openUrl('https://recipes.example.test/')).rejects.toBe(error);
});
