import { screen, waitFor } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';
import { BATCH_SIZE } from '@/sync/syncRun';

import { FAMILY, findSyncIndicator, openRestoreScreen, returnToForeground } from './syncActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import { createTestServices, launchApp, restartApp, setDeviceState } from '../../support/renderApp';
import { createSyncedDevices, findRecordFile, overwriteRecordFile } from '../../support/syncDevice';
import { pressButton } from '../../support/userActions';

const INCOMPLETE_NOTICE = 'This allergy list may be incomplete';

async function openRestoreOnNewPhone(cloudRecords: RecordChange[] = FAMILY) {
  const { account, phone: oldPhone } = await createSyncedDevices(cloudRecords);
  const services = createTestServices();
  services.cloud.account = account;
  await launchApp(services);
  await openRestoreScreen();
  return { account, oldPhone, services };
}

function restoreFromCloud() {
  return pressButton(/^Restore from Google Drive/);
}

test('the first run restores the family from the cloud', async () => {
  await openRestoreOnNewPhone();

  await restoreFromCloud();

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
  expect(screen.queryByText(INCOMPLETE_NOTICE)).not.toBeOnTheScreen();
});

test('the first run reports an account that contains no children', async () => {
  await openRestoreOnNewPhone([]);

  await restoreFromCloud();

  expect(await screen.findByText('No children found in this account')).toBeOnTheScreen();
});

test('Home shows progress while the remaining records download', async () => {
  const reactions = Array.from({ length: 2 * BATCH_SIZE }, () => buildReaction('ada'));
  const { account, services } = await openRestoreOnNewPhone([...FAMILY, ...reactions]);
  const lastFileId = [...account.files.keys()].at(-1);
  const { readFile } = services.cloud.store;
  services.cloud.store.readFile = file =>
    file.id === lastFileId ? new Promise(() => undefined) : readFile(file);

  await restoreFromCloud();

  await screen.findByRole('heading', { name: 'Ada' });
  expect(await screen.findByRole('progressbar', { name: 'Syncing…' })).toBeOnTheScreen();
});

test('a photo’s placeholder is replaced when its file is downloaded', async () => {
  const { oldPhone, services } = await openRestoreOnNewPhone([
    ...FAMILY,
    buildReaction('ada', { id: 'rash', food: 'Cake' }),
  ]);
  await oldPhone.setPhoto('rash', 'arm');
  await oldPhone.runSync();
  services.cloud.unavailableNamePattern = /\.jpg$/;
  await restoreFromCloud();
  await pressButton(/^Reaction diary/);
  await pressButton(/^Cake/);
  await screen.findByLabelText('Photo not on this phone yet');

  services.cloud.unavailableNamePattern = null;
  await returnToForeground(services);

  await waitFor(() =>
    expect(screen.queryByLabelText('Photo not on this phone yet')).not.toBeOnTheScreen()
  );
});

test('the status is not "Up to date" while a cloud file is corrupt', async () => {
  const { account } = await openRestoreOnNewPhone();
  overwriteRecordFile(account, 'ada-milk', '{');

  await restoreFromCloud();

  expect(await findSyncIndicator('Some records are missing')).toBeOnTheScreen();
});

test('a restore that lacks a photo says so until the parent carries on without it', async () => {
  await openRestoreOnNewPhone([
    ...FAMILY,
    buildReaction('ada', { id: 'rash', photoNames: ['rash.arm.jpg'] }),
  ]);
  await restoreFromCloud();
  await findSyncIndicator('Some photos are missing');
  expect(await screen.findByText('1 photo is missing from this phone')).toBeOnTheScreen();

  await pressButton('Carry on without it');

  expect(await findSyncIndicator('Up to date')).toBeOnTheScreen();
});

test('an interrupted restore says how many records remain', async () => {
  const { services } = await openRestoreOnNewPhone([...FAMILY, buildReaction('ada')]);
  services.cloud.unavailableNamePattern = /^reaction/;
  await restoreFromCloud();
  await screen.findByText('Milk');
  await setDeviceState(services, { isOnline: false });

  await restartApp(services);

  expect(await screen.findByText('Your restore hasn’t finished')).toBeOnTheScreen();
  expect(screen.getByText(/^1 record hasn’t reached this phone yet/)).toBeOnTheScreen();
});

test('a restore that has only photos left says how many', async () => {
  const { oldPhone, services } = await openRestoreOnNewPhone();
  await oldPhone.setPhoto('ada', 'portrait');
  await oldPhone.runSync();
  services.cloud.unavailableNamePattern = /\.jpg$/;

  await restoreFromCloud();

  await screen.findByRole('heading', { name: 'Ada' });
  expect(await screen.findByText(/^1 photo hasn’t reached this phone yet/)).toBeOnTheScreen();
});

describe('the incomplete-list notice', () => {
  async function restoreWithPendingAllergy() {
    const { services } = await openRestoreOnNewPhone();
    services.cloud.unavailableNamePattern = /ada-milk/;
    await restoreFromCloud();
    await screen.findByText(INCOMPLETE_NOTICE);
    return services;
  }

  test('is on the first screen after an offline restart during a restore', async () => {
    const services = await restoreWithPendingAllergy();
    await setDeviceState(services, { isOnline: false });

    await restartApp(services);

    expect(screen.getByText(INCOMPLETE_NOTICE)).toBeOnTheScreen();
  });

  test('is removed when the pending allergy is downloaded', async () => {
    const services = await restoreWithPendingAllergy();

    services.cloud.unavailableNamePattern = null;

    await screen.findByText('Milk');
    expect(screen.queryByText(INCOMPLETE_NOTICE)).not.toBeOnTheScreen();
  });

  test('appears on an open screen when a changed allergy cannot be read yet', async () => {
    const { oldPhone, services } = await openRestoreOnNewPhone();
    await restoreFromCloud();
    await screen.findByText('Milk');
    services.cloud.unavailableNamePattern = /ada-milk/;
    await oldPhone.updateRecord('ada-milk', { severity: 'anaphylaxisRisk' });
    await oldPhone.runSync();

    await returnToForeground(services);

    expect(await screen.findByText(INCOMPLETE_NOTICE)).toBeOnTheScreen();
  });

  test('persists for an allergy that the cloud never lists until it is acknowledged', async () => {
    const { account } = await openRestoreOnNewPhone();
    account.deleteFile(findRecordFile(account, 'ada-milk').id);
    await restoreFromCloud();
    await findSyncIndicator('Some records are missing');
    expect(screen.getByText(INCOMPLETE_NOTICE)).toBeOnTheScreen();

    await pressButton('I’ve checked them');

    await findSyncIndicator('Up to date');
    expect(screen.queryByText(INCOMPLETE_NOTICE)).not.toBeOnTheScreen();
  });

  test('persists for a corrupt allergy file until it is acknowledged', async () => {
    const { account } = await openRestoreOnNewPhone();
    overwriteRecordFile(account, 'ada-milk', '{');
    await restoreFromCloud();
    await screen.findByText(INCOMPLETE_NOTICE);

    await pressButton('I’ve checked them');

    await waitFor(() => expect(screen.queryByText(INCOMPLETE_NOTICE)).not.toBeOnTheScreen());
  });
});
