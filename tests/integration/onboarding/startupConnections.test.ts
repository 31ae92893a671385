import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices, launchApp, setDeviceState } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

function launchWithFailingReads() {
  const services = createTestServices();
  services.device.setState({ storageMode: 'failingReads' });
  return launchApp(services);
}

test('a failed start-up and its failure screen close their connections', async () => {
  const services = await launchWithFailingReads();

  await waitFor(() =>
    expect(services.logger.entries.map(entry => entry.operation)).toContain('selectEmergencyNumber')
  );

  expect(services.openConnections.size).toBe(0);
});

test('a successful retry leaves one open connection', async () => {
  const services = await launchWithFailingReads();
  await setDeviceState(services, { storageMode: 'normal' });

  await pressButton('Try again');
  await screen.findByRole('button', { name: 'I understand' });

  expect(services.openConnections.size).toBe(1);
});
