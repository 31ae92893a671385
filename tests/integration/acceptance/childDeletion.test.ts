import { screen } from '@testing-library/react-native';

import { FAMILY_ID } from '@/schemas/recordEnvelope';

import type { FakeServices } from '../../../dev/fakes';
import { seedStorage } from '../../../dev/storage';
import { CHILD_RECORD_TYPES, createCompleteFamily } from '../../support/completeFamily';
import {
  createTestServices,
  launchApp,
  readRecords,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { deleteChild, eraseDeletedItem } from '../children/childActions';

async function renderCompleteFamily() {
  const services = createTestServices();
  await seedStorage(services, [createCompleteFamily(services.clock.getNow())]);
  // Offline, so that no retried scan changes a record during the test.
  services.device.setState({ isOnline: false });
  return launchApp(services);
}

/** Reads the table directly, because record queries exclude the rows of a deleted child. */
async function selectRowsWithPayload(services: FakeServices, childId: string) {
  const connection = await services.openSqlConnection();
  return connection.selectRows<{ record_type: string; payload: string }>(
    "SELECT * FROM records WHERE child_id = ? AND payload != '{}'",
    [childId]
  );
}

async function deleteAda() {
  await deleteChild('Ada');
  await screen.findByRole('heading', { name: 'Theo' });
  await waitForIdleDatabase();
}

test('acceptance 10: deleting a child erases their records of every type', async () => {
  const services = await renderCompleteFamily();
  const rows = await selectRowsWithPayload(services, 'ada');
  expect(new Set(rows.map(row => row.record_type))).toEqual(new Set(CHILD_RECORD_TYPES));

  await deleteAda();

  expect(await selectRowsWithPayload(services, 'ada')).toEqual([]);
});

test('acceptance 10: erasing a deleted child deletes their photo files', async () => {
  const services = await renderCompleteFamily();
  const { photoStorage } = services;
  expect(await photoStorage.listPhotoNames()).toEqual(
    expect.arrayContaining([
      'ada.sample.jpg',
      'ada-cake.arm.jpg',
      'plan-ada.signed.jpg',
      expect.stringMatching(/^recipe/),
    ])
  );

  await deleteAda();
  await eraseDeletedItem('Ada');

  await screen.findByText('Nothing deleted lately');
  const remainingRows = [
    ...(await selectRowsWithPayload(services, 'theo')),
    ...(await selectRowsWithPayload(services, FAMILY_ID)),
  ];
  expect(new Set(await photoStorage.listPhotoNames())).toEqual(
    new Set(remainingRows.flatMap(row => JSON.parse(row.payload).photoNames))
  );
});

test('acceptance 10: the diary then lists only the entries of the sibling', async () => {
  await renderCompleteFamily();
  await deleteAda();

  await pressButton(/^Reaction diary/);

  expect(await screen.findByText('Hummus')).toBeOnTheScreen();
  expect(screen.queryByText('Birthday cake')).toBeNull();
});

test('acceptance 10: deleting a child leaves the records of a sibling unchanged', async () => {
  const services = await renderCompleteFamily();
  const rows = await selectRowsWithPayload(services, 'theo');
  expect(rows).not.toEqual([]);
  const recipes = await readRecords(services, 'recipe');
  const sharedRecipes = recipes.filter(recipe => recipe.siblingIds.includes('theo'));

  await deleteAda();

  expect(await selectRowsWithPayload(services, 'theo')).toEqual([
    ...rows,
    ...sharedRecipes.map(() => expect.objectContaining({ record_type: 'recipe' })),
  ]);
});
