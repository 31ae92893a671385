import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import { ACCESS_TOKEN, startDriveServer, type DriveServer } from '../../support/driveServer';
import { createTestServices, launchApp, readRecords, restartApp } from '../../support/renderApp';
import { listFileNames } from '../../support/syncDevice';
import { fillField, pressButton } from '../../support/userActions';
import { FAMILY, findSyncIndicator, openRestoreScreen, renderSyncedApp } from '../sync/syncActions';

let server: DriveServer;

beforeEach(async () => {
  jest.useRealTimers();
  server = await startDriveServer();
});

afterEach(() => server.stopServer());

function createDriveServices() {
  const services = createTestServices();
  services.cloud.connectToDriveServer(server.baseUrl, ACCESS_TOKEN);
  return services;
}

test('acceptance 11: a diary entry and its photo reach the other device through Drive', async () => {
  const tablet = await renderSyncedApp(FAMILY, createDriveServices());
  await screen.unmount();
  await launchApp(createDriveServices());
  await openRestoreScreen();
  await pressButton(/^Restore from Google Drive/);

  await pressButton(/^Reaction diary/);
  await pressButton('Log a reaction');
  await fillField('Suspected food', 'Birthday cake');
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Save to Ada’s diary');
  await waitFor(() => expect(listFileNames(server.account).join()).toContain('.jpg'));
  await restartApp(tablet);
  await findSyncIndicator('Up to date');
  await pressButton(/^Reaction diary/);

  expect(await screen.findByText('Birthday cake')).toBeOnTheScreen();
  const [reaction] = await readRecords(tablet, 'reaction');
  expect(await tablet.photoStorage.getPhotoUri(reaction!.photoNames[0]!)).toBe(
    SAMPLE_PHOTO_URIS.rash
  );
});
