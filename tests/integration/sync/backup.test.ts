import { screen } from '@testing-library/react-native';

import { buildDelete, type RecordChange } from '@/domain/records/recordChanges';

import { FAMILY, openRestoreScreen } from './syncActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { clearStorage } from '../../../dev/storage';
import { launchApp, readRecords, renderApp, restartApp } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { pressButton, selectRadio } from '../../support/userActions';

const FAMILY_WITHOUT_PHOTO_FILE = [
  ...FAMILY,
  buildReaction('ada', { id: 'rash', photoNames: ['rash.arm.jpg'] }),
];

async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton(/^Backup file/);
}

async function exportBackup(changes: RecordChange[] = FAMILY) {
  const services = await renderApp(changes);
  await openBackupScreen();
  await pressButton('Export a backup');
  await screen.findByText(/^Backup made/);
  return services;
}

function importBackup() {
  return pressButton(/^Restore from a backup file/);
}

function confirmImport() {
  return pressButton(/^Restore (this backup|and remove)/);
}

/** Opens the review of a backup of `backupChanges`, made on a phone that then got `localChanges`. */
async function reviewBackup(backupChanges: RecordChange[], localChanges: RecordChange[] = []) {
  const services = await exportBackup();
  const otherPhone = await createSyncDevice();
  await otherPhone.importBackup(services.backupFiles.file.bytes);
  await otherPhone.writeRecords(...backupChanges);
  services.backupFiles.file.bytes = await otherPhone.exportBackup();
  await screen.unmount();
  await renderApp(localChanges, services);
  await openBackupScreen();
  await importBackup();
  await screen.findByRole('heading', { name: 'Check this backup' });
  return services;
}

async function readAllergens(services: FakeServices) {
  return (await readRecords(services, 'allergy')).map(allergy => allergy.allergenKey).toSorted();
}

test('the first run restores the family from an exported backup', async () => {
  const services = await exportBackup();
  await screen.unmount();
  await clearStorage(services);
  await launchApp(services);

  await openRestoreScreen();
  await importBackup();
  await screen.findByText('2 allergies for Ada');
  await confirmImport();

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('reports a backup that contains no new records', async () => {
  await exportBackup();

  await importBackup();

  expect(await screen.findByText('That backup has nothing new for this phone.')).toBeOnTheScreen();
});

test('the first run restores a child who was deleted after the export', async () => {
  const services = await exportBackup();
  await screen.unmount();
  await renderApp([buildDelete('ada')], services);
  await pressButton(/^Already use Pipkin/);
  await importBackup();

  await confirmImport();

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('shows the current and the new value of a changed field', async () => {
  await reviewBackup([{ kind: 'update', id: 'ada', fields: { name: 'Adaeze' } }]);

  expect(await screen.findByText('Adaeze')).toBeOnTheScreen();
  expect(screen.getByText('Instead of: Ada')).toBeOnTheScreen();
});

test('going back from the review changes nothing', async () => {
  const services = await reviewBackup([buildAllergy('ada', 'soy')]);

  await pressButton('Back');

  expect(await screen.findByText('A copy you keep')).toBeOnTheScreen();
  expect(await readAllergens(services)).toEqual(['egg', 'milk']);
});

test('an allergy that the backup deleted is kept by default', async () => {
  const services = await reviewBackup([buildDelete('ada-milk')]);
  expect(await screen.findByRole('radio', { name: 'Keep' })).toBeChecked();

  await confirmImport();

  await screen.findByText('Backup restored.');
  expect(await readAllergens(services)).toEqual(['egg', 'milk']);
});

test.each([
  ['Remove', ['egg'], [buildDelete('ada-milk')], []],
  ['Bring back', ['egg', 'milk'], [], [buildDelete('ada-milk')]],
])('"%s" for milk leaves %j', async (choice, expected, backupChanges, localChanges) => {
  const services = await reviewBackup(backupChanges, localChanges);

  await selectRadio(choice);
  await confirmImport();

  await screen.findByText('Backup restored.');
  expect(await readAllergens(services)).toEqual(expected);
});

test('the button counts what the restore will remove', async () => {
  await reviewBackup([buildDelete('ada-milk')]);

  await selectRadio('Remove');

  expect(screen.getByRole('button', { name: 'Restore and remove 1 item' })).toBeOnTheScreen();
});

test('says so when every deleted item was left deleted', async () => {
  await reviewBackup([], [buildDelete('ada-milk')]);

  await confirmImport();

  expect(await screen.findByText('Nothing was brought back.')).toBeOnTheScreen();
});

test('an export reports the photos that it lacks', async () => {
  await exportBackup(FAMILY_WITHOUT_PHOTO_FILE);

  expect(screen.getByText('Backup made without 1 photo')).toBeOnTheScreen();
});

test('a restore reports the photos that the backup lacks', async () => {
  const services = await exportBackup(FAMILY_WITHOUT_PHOTO_FILE);
  await screen.unmount();
  await clearStorage(services);
  await launchApp(services);
  await openRestoreScreen();
  await importBackup();

  await confirmImport();

  await screen.findByRole('heading', { name: 'Ada' });
  expect(await screen.findByText('1 photo is missing from this phone')).toBeOnTheScreen();
});

test('an interrupted restore is reported after a restart, until it is repeated', async () => {
  const otherPhone = await createSyncDevice(undefined, FAMILY);
  await otherPhone.setPhoto('ada', 'portrait');
  const services = await launchApp();
  services.backupFiles.file.bytes = await otherPhone.exportBackup();
  jest.spyOn(services.photoStorage, 'writeBytes').mockReturnValueOnce(new Promise(() => undefined));
  await openRestoreScreen();
  await importBackup();
  await confirmImport();
  await screen.findByRole('heading', { name: 'Ada' });
  await restartApp(services);
  await screen.findByText('Your restore was interrupted');

  await pressButton('Restore again');
  await importBackup();
  await confirmImport();

  await screen.findByText('Backup restored.');
  expect(screen.queryByText('Your restore was interrupted')).not.toBeOnTheScreen();
});

test('reports a corrupt backup', async () => {
  const { file } = (await exportBackup()).backupFiles;
  file.bytes = file.bytes.slice(0, -100);

  await importBackup();

  expect(await screen.findByText('That backup is damaged')).toBeOnTheScreen();
});

test('states the size limit for an oversized file', async () => {
  const { backupFiles } = await exportBackup();
  backupFiles.pickFile = async () => ({ size: 3e9, readBytes: jest.fn() });

  await importBackup();

  expect(await screen.findByText(/never more than 2 GB/)).toBeOnTheScreen();
});
