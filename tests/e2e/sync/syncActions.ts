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

/** Syncs, then receives a concurrent version of the first record of each type in `fieldsByType`. */
export async function receiveVersions(app: AppDriver, fieldsByType: Record<string, object>) {
  await completeFirstSync(app);
  await overwriteCloudRecords(app, fieldsByType);
}

/** Like `receiveVersions`, for an app that has already synced. */
export async function overwriteCloudRecords(app: AppDriver, fieldsByType: Record<string, object>) {
  await app.page.evaluate(entries => {
    const account = pipkinPreview.services.cloud.account!;
    for (const [recordType, fields] of entries) {
      const file = [...account.files.values()].find(({ name }) =>
        name.startsWith(`${recordType}.`)
      )!;
      const record = JSON.parse(new TextDecoder().decode(file.bytes));
      const version = {
        ...record,
        updatedAt: '2100-01-01T00:00:00.000Z',
        changeTag: 'other',
        ...fields,
      };
      account.writeFile(file.name, new TextEncoder().encode(JSON.stringify(version)), file.id);
    }
  }, Object.entries(fieldsByType));
  await returnToForeground(app);
}
