import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../dev/fixtures/children';
import { seedStorage } from '../../../dev/storage';
import { createTestServices, launchApp, renderApp, restartApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test('does not show the disclaimer again after a restart', async () => {
  const services = await launchApp();
  await pressButton('I understand');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('keeps the records when start-up fails and is retried', async () => {
  const services = createTestServices();
  await seedStorage(services, [{ changes: [buildChild('Ada')] }]);
  services.device.setState({ storageMode: 'failingReads' });
  await launchApp(services);
  expect(screen.getByText('Pipkin couldn’t start')).toBeOnTheScreen();

  services.device.setState({ storageMode: 'normal' });
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
});

test('returns to Home when a render crash is retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp([buildChild('Ada')]);
  Object.defineProperty(services.deviceInfo, 'appVersion', {
    get: () => {
      throw new Error('Simulated render failure');
    },
  });
  await pressButton('Settings');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
