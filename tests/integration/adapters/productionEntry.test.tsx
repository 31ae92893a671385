import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { installExpoModule, installTurboModule } from './nativeModules';
import { installNetInfo } from './nativeNetInfo';
import { fillField, pressButton } from '../../support/userActions';

// The native SQLite module is unavailable under Jest, so the real adapter runs on sql.js.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const { openSqlJsConnection } = jest.requireActual('../../support/sqlJsConnection');
    const { executeScript, runStatement, selectRows } = await openSqlJsConnection();
    return { execAsync: executeScript, runAsync: runStatement, getAllAsync: selectRows };
  },
}));
// jest-expo prefers expo-crypto's own stub, which returns no UUID, to an installed one.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

installExpoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [],
});
installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
});
installExpoModule('ExpoNotificationsEmitter', { getLastNotificationResponse: () => null });
installExpoModule('ExpoNotificationsHandlerModule', { addListener: () => ({ remove: jest.fn() }) });
installExpoModule('ExpoSharing', { getSharedPayloads: () => [] });
installTurboModule('RNGoogleSignin', { getConstants: () => ({}), configure: jest.fn() });
installNetInfo();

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
