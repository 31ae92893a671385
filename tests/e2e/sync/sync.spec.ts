import { completeFirstSync, exportBackup, restoreFrom, returnToForeground } from './syncActions';
import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import { ACCESS_TOKEN, startDriveServer, type DriveServer } from '../../support/driveServer';
import { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/test';

test.describe('two browser contexts', () => {
  let server: DriveServer;

  test.beforeEach(async () => {
    server = await startDriveServer();
  });

  test.afterEach(() => server.stopServer());

  function connectToDrive({ page }: AppDriver) {
    return page.evaluate(
      ({ baseUrl, accessToken }) =>
        pipkinPreview.services.cloud.connectToDriveServer(baseUrl, accessToken),
      { baseUrl: server.baseUrl, accessToken: ACCESS_TOKEN }
    );
  }

  test('acceptance 11: a diary entry and its photo reach the other device', async ({
    app: phone,
    browser,
  }) => {
    const tablet = new AppDriver(await browser.newPage());
    await Promise.all([phone.openApp('childrenOnly'), tablet.openApp('freshInstall')]);
    await Promise.all([phone, tablet].map(connectToDrive));
    await completeFirstSync(phone);
    await phone.pressButton('Back');
    await tablet.pressButton('I understand');
    await restoreFrom(tablet, 'Google Drive');
    await tablet.pressButton(/^Reaction diary/);
    const expectedFileCount = server.account.files.size + 2;

    await phone.pressButton(/^Reaction diary/);
    await phone.pressButton('Log a reaction');
    await phone.fillField('Suspected food', 'Birthday cake');
    await phone.pressButton('Add a photo');
    await phone.pressButton('Take a photo');
    await phone.getButton('Remove photo 1').waitFor();
    await phone.pressButton('Save to Ada’s diary');
    await expect.poll(() => server.account.files.size).toBe(expectedFileCount);
    await returnToForeground(tablet);

    await tablet.pressButton(/Birthday cake/);
    await expect(tablet.page.getByRole('img', { name: 'Photo 1' }).last()).toHaveAttribute(
      'src',
      SAMPLE_PHOTO_URIS.rash
    );
    await tablet.page.close();
  });
});

for (const [source, saveCopy] of [
  ['Google Drive', completeFirstSync],
  ['a backup file', exportBackup],
] as const) {
  test(`the preview restores the sample family from ${source} after a reset`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 1200, height: 900 });
    await app.openApp('sampleFamily');
    await saveCopy(app);

    await app.pressButton('Reset');
    await app.pressButton('I understand');
    await restoreFrom(app, source);
    if (source === 'a backup file') {
      await app.pressButton('Restore this backup');
    }

    await expect(app.getHeading('Ada')).toBeVisible();
    await expect(app.getText('Milk')).toBeVisible();
  });
}
