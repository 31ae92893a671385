import { screen } from '@testing-library/react-native';

import {
  CHANGE_DEBOUNCE_MS,
  MIN_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
} from '@/store/sync/syncListeners';
import { OVERDUE_DURATION_MS } from '@/store/sync/syncThunks';

import {
  createICloudServices,
  FAMILY,
  findSyncIndicator,
  renderSyncedApp,
  returnToForeground,
} from './syncActions';
import { createFakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import {
  advanceTime,
  createTestServices,
  renderApp,
  restartApp,
  setDeviceState,
} from '../../support/renderApp';
import { createSyncDevice, readCloudRecord } from '../../support/syncDevice';
import { fillField, pressButton } from '../../support/userActions';

type Services = ReturnType<typeof createTestServices>;

async function editWeight() {
  await pressButton(/^Edit/);
  await fillField('Weight in kg', '17');
  await pressButton('Save child');
}

function readCloudWeight(services: Services) {
  return readCloudRecord(services.cloud.account!, 'ada').weightKg;
}

describe('triggers', () => {
  test.each<[string, (services: Services) => Promise<void>]>([
    ['at launch', restartApp],
    ['on foreground', returnToForeground],
    ['after the poll interval', () => advanceTime(POLL_INTERVAL_MS)],
    [
      'on "Sync now"',
      async () => {
        await pressButton(/^Sync status/);
        await pressButton('Sync now');
        await pressButton('Back');
      },
    ],
  ])('shows another device’s edit %s', async (_description, triggerSync) => {
    const services = await renderSyncedApp();
    const tablet = await createSyncDevice(services.cloud.account!);
    await tablet.runSync();
    await tablet.updateRecord('ada', { name: 'Adaeze' });
    await tablet.runSync();

    await triggerSync(services);

    expect(await screen.findByRole('heading', { name: 'Adaeze' })).toBeOnTheScreen();
  });

  test('uploads a change after the debounce delay', async () => {
    const services = await renderSyncedApp();

    await editWeight();
    await advanceTime(CHANGE_DEBOUNCE_MS);

    expect(readCloudWeight(services)).toBe(17);
  });

  test('uploads a pending change on reconnection', async () => {
    const services = await renderSyncedApp();
    await setDeviceState(services, { isOnline: false });
    await editWeight();
    await findSyncIndicator('Offline, 1 change waiting');

    await setDeviceState(services, { isOnline: true });

    await findSyncIndicator('Up to date');
    expect(readCloudWeight(services)).toBe(17);
  });

  test('retries a failed run', async () => {
    const services = await renderSyncedApp();
    jest
      .spyOn(services.cloud.store, 'listFiles')
      .mockRejectedValueOnce(new Error('Simulated timeout'));
    await returnToForeground(services);
    await findSyncIndicator('Sync didn’t finish');

    await advanceTime(MIN_RETRY_DELAY_MS);

    expect(await findSyncIndicator('Up to date')).toBeOnTheScreen();
  });

  test('starts no second run while one is pending', async () => {
    const services = await renderSyncedApp();
    const listFiles = jest
      .spyOn(services.cloud.store, 'listFiles')
      .mockReturnValue(new Promise(() => undefined));

    await returnToForeground(services);
    await returnToForeground(services);

    expect(listFiles).toHaveBeenCalledTimes(1);
  });

  test('uploads nothing after sync is turned off', async () => {
    const services = await renderSyncedApp();
    await pressButton(/^Sync status/);
    await pressButton(/^Turn off sync/);
    await pressButton('Back');

    await editWeight();
    await restartApp(services);
    await advanceTime(CHANGE_DEBOUNCE_MS);

    expect(readCloudWeight(services)).toBeNull();
  });
});

describe('a provider that uses the device’s account', () => {
  test('stays on for an install that never chose', async () => {
    await renderApp(FAMILY, createICloudServices());

    expect(await findSyncIndicator('Up to date')).toBeOnTheScreen();
  });

  test('shows "Sync off" with sign-in instructions when signed out', async () => {
    const services = createICloudServices();
    services.cloud.account = null;
    await renderApp(FAMILY, services);

    await pressButton('Settings');
    await pressButton(/^Sync off.*isn’t signed in to iCloud Drive/);

    expect(await screen.findByText(/turn on iCloud Drive for Pipkin/)).toBeOnTheScreen();
  });
});

test('Home reports that the cloud storage is full', async () => {
  const services = await renderSyncedApp();
  services.cloud.account!.isStorageFull = true;

  await editWeight();

  expect(await screen.findByText('Google Drive is full')).toBeOnTheScreen();
});

test('records are uploaded to a different account only after confirmation', async () => {
  const services = await renderSyncedApp();
  const otherAccount = createFakeCloudAccount('other-account');
  services.cloud.account = otherAccount;
  await returnToForeground(services);
  await pressButton(/^Sync paused: different account/);
  await pressButton('Use this account');
  expect(otherAccount.files.size).toBe(0);

  await pressButton('Copy records');

  await screen.findByText('Up to date');
  expect(otherAccount.files.size).toBe(FAMILY.length);
});

describe('going offline', () => {
  test('changes the status at once', async () => {
    const services = await renderSyncedApp();

    await setDeviceState(services, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Sync status: Offline' })).toBeOnTheScreen();
  });

  test('changes the status while a request is pending', async () => {
    const services = await renderSyncedApp();
    services.cloud.store.listFiles = () => new Promise(() => undefined);
    await returnToForeground(services);
    await findSyncIndicator('Syncing…');

    await setDeviceState(services, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Sync status: Offline' })).toBeOnTheScreen();
  });
});

describe('the overdue banner', () => {
  const OVERDUE_TITLE = 'Sync hasn’t worked for over a day';

  /** Fails one run at each of `clockOffsetsMs`. */
  async function renderFailingApp(...clockOffsetsMs: number[]) {
    const services = await renderSyncedApp();
    const listFiles = jest
      .spyOn(services.cloud.store, 'listFiles')
      .mockRejectedValue(new Error('Simulated timeout'));
    for (const clockOffsetMs of clockOffsetsMs) {
      await setDeviceState(services, { clockOffsetMs });
      await restartApp(services);
      await findSyncIndicator('Sync didn’t finish');
    }
    // Home shows its banners together with this tile.
    await screen.findByText('Medicines');
    return { services, listFiles };
  }

  test('appears when sync has failed for a day, across restarts', async () => {
    await renderFailingApp(0, OVERDUE_DURATION_MS);

    expect(await screen.findByText(OVERDUE_TITLE)).toBeOnTheScreen();
  });

  test('does not appear for the first failure after a week without use', async () => {
    await renderFailingApp(7 * OVERDUE_DURATION_MS);

    expect(screen.queryByText(OVERDUE_TITLE)).not.toBeOnTheScreen();
  });

  test('is removed by a successful run', async () => {
    const { services, listFiles } = await renderFailingApp(0, OVERDUE_DURATION_MS);
    listFiles.mockRestore();

    await returnToForeground(services);

    await findSyncIndicator('Up to date');
    expect(screen.queryByText(OVERDUE_TITLE)).not.toBeOnTheScreen();
  });

  test('appears when a file has not been downloadable for a day', async () => {
    const services = await renderSyncedApp();
    services.cloud.unavailableNamePattern = /^reaction/;
    services.cloud.account!.writeFile('reaction.ada.rash.json', new Uint8Array());
    await advanceTime(2 * POLL_INTERVAL_MS);

    await setDeviceState(services, { clockOffsetMs: OVERDUE_DURATION_MS });
    await returnToForeground(services);

    expect(await screen.findByText(OVERDUE_TITLE)).toBeOnTheScreen();
  });
});
