import { screen } from '@testing-library/react-native';

import { buildDelete, type RecordChange } from '@/domain/records/recordChanges';
import { createStoreContext } from '@/store/storeContext';

import { FAMILY, openRestoreScreen } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { clearStorage } from '../../../dev/storage';
import { launchApp, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function exportBackup(changes: RecordChange[] = FAMILY) {
  const services = await renderApp(changes);
  await pressButton('Settings');
  await pressButton(/^Backup file/);
  await pressButton('Export a backup');
  await screen.findByText(/^Backup made/);
  return services;
}

function importBackup() {
  return pressButton(/^Restore from a backup file/);
}

test('the first run restores the family from an exported backup', async () => {
  const services = await exportBackup();
  await screen.unmount();
  await clearStorage(services);
  await launchApp(services);

  await openRestoreScreen();
  await importBackup();

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('reports a backup that contains no new records', async () => {
  await exportBackup();

  await importBackup();

  expect(await screen.findByText('That backup has nothing new for this phone.')).toBeOnTheScreen();
});

test('prompts to restore a child who was deleted after the export', async () => {
  const services = await exportBackup();
  await screen.unmount();
  await renderApp([buildDelete('ada')], services);
  await pressButton(/^Already use Pipkin/);
  await importBackup();

  await pressButton('Bring Ada back');

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test.each([
  ['Keep Ada', ['Ada', 'Ben']],
  ['Delete Ada', ['Ben']],
])('after "%s", a backup in which Ada is deleted leaves %j', async (choice, expectedNames) => {
  const services = await exportBackup([...FAMILY, buildChild('Ben'), buildDelete('ada')]);
  await screen.unmount();
  await clearStorage(services);
  await renderApp(FAMILY, services);
  await pressButton('Settings');
  await pressButton(/^Backup file/);
  await importBackup();

  await pressButton(choice);

  await screen.findByText('Backup restored.');
  const { recordRepository } = await createStoreContext(services);
  const children = await recordRepository.listRecords({ recordType: 'child' });
  expect(children.map(child => child.name).toSorted()).toEqual(expectedNames);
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
