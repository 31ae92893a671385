import { screen, userEvent } from '@testing-library/react-native';

import { launchApp, restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { createSyncedDevices } from '../../support/syncDevice';
import { pressButton } from '../../support/userActions';
import { createICloudServices, FAMILY } from '../sync/syncActions';

const SWITCH_NAME = /^Sync with iCloud Drive/;

async function launchFreshInstall() {
  const services = createICloudServices();
  services.cloud.account = (await createSyncedDevices(FAMILY)).account;
  const getAccountId = jest.spyOn(services.cloud.store, 'getAccountId');
  await launchApp(services);
  return { services, getAccountId };
}

test('Welcome announces the upload before iCloud is contacted', async () => {
  const { getAccountId } = await launchFreshInstall();
  await waitForIdleDatabase();

  expect(screen.getByRole('switch', { name: /copied to your own iCloud Drive/ })).toBeChecked();
  expect(getAccountId).not.toHaveBeenCalled();
});

test('accepting with the switch on restores the family', async () => {
  await launchFreshInstall();

  await pressButton('I understand');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
});

test('accepting with the switch off never contacts iCloud, also after a restart', async () => {
  const { services, getAccountId } = await launchFreshInstall();

  await userEvent.press(screen.getByRole('switch', { name: SWITCH_NAME }));
  await pressButton('I understand');
  await screen.findByRole('heading', { name: 'Add your child' });
  await restartApp(services);
  await waitForIdleDatabase();

  expect(getAccountId).not.toHaveBeenCalled();
});

test('Welcome has no switch when every provider needs a sign-in', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
