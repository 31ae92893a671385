import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { fillField, pressButton } from '../../support/userActions';

// The native SQLite module is unavailable under Jest, so the real adapter runs on sql.js.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const { openSqlJsConnection } = jest.requireActual('../../support/sqlJsConnection');
    const { executeScript, runStatement, selectRows } = await openSqlJsConnection();
    return { execAsync: executeScript, runAsync: runStatement, getAllAsync: selectRows };
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// jest-expo's automatic mocks of these two packages return values of the wrong type.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: async () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
// These packages throw on import without their native modules.
jest.mock('expo-text-extractor', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const consoleSpies = (['log', 'warn', 'error'] as const).map(level => jest.spyOn(console, level));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Loaded outside the test, so that transforming the whole app does not count towards its timeout.
jest.requireActual('../../../index');

test('the production entry reaches Home with the device adapters, logging nothing', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();
  await render(<RootComponent />);

  await pressButton('I understand');
  await fillField('Name', 'Ada');
  await pressButton('Save child');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
