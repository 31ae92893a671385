import type { AppDriver } from '../support/appDriver';

export function openSync(app: AppDriver) {
  return app.pressButton(/^Sync status/);
}

export async function enableSync(app: AppDriver) {
  await openSync(app);
  await app.pressButton('Sync with Google Drive');
}

export async function completeFirstSync(app: AppDriver) {
  await enableSync(app);
  await app.getText('Up to date').waitFor();
}

export async function openBackup(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton(/^Backup file/);
}

export async function exportBackup(app: AppDriver) {
  await openBackup(app);
  await app.pressButton('Export a backup');
  await app.getText(/^Backup made/).waitFor();
}

export async function restoreFrom(app: AppDriver, source: 'Google Drive' | 'a backup file') {
  await app.pressButton(/^Already use Pipkin/);
  await app.pressButton(new RegExp(`^Restore from ${source}`));
}

export async function returnToForeground(app: AppDriver) {
  await app.setDeviceState({ isInForeground: false });
  await app.setDeviceState({ isInForeground: true });
}
