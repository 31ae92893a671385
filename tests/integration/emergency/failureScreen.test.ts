import { screen } from '@testing-library/react-native';

import { createStoreContext } from '@/store/storeContext';

import { buildChild } from '../../../dev/fixtures/children';
import { createTestServices, launchApp, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test('an unreadable database falls back to the emergency number of the region', async () => {
  const services = createTestServices({ regionCode: 'NZ' });
  services.device.setState({ storageMode: 'failingReads' });
  await launchApp(services);

  await pressButton('Call 111');

  expect(services.dialer.dialedNumbers).toEqual(['111']);
});

test('the stored emergency number is dialled after a failed migration', async () => {
  const services = createTestServices();
  const { database, settingsRepository } = await createStoreContext(services);
  await settingsRepository.writeSettings({ emergencyNumber: '144' });
  await database.runExclusive(connection => connection.executeScript('PRAGMA user_version = 999'));
  await launchApp(services);

  await pressButton('Call 144');

  expect(screen.getByText('Pipkin couldn’t start')).toBeOnTheScreen();
  expect(services.dialer.dialedNumbers).toEqual(['144']);
});

test('without a dialler the failure screen shows the number to copy', async () => {
  const services = createTestServices();
  services.device.setState({ storageMode: 'failingReads', arePermissionsDenied: true });
  await launchApp(services);

  await pressButton('Call 999');
  await pressButton('Copy number');

  expect(await screen.findByText('Number copied.')).toBeOnTheScreen();
  expect(await services.clipboard.readText()).toBe('999');
});

test('the emergency number can be dialled after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  services.DateTimePicker = () => {
    throw new Error('Simulated render failure');
  };
  await renderApp([buildChild('Ada')], services);
  await pressButton('Edit Ada');
  await pressButton('Date of birth');

  await pressButton('Call 999');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.dialer.dialedNumbers).toEqual(['999']);
  consoleError.mockRestore();
});
