import { screen } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { launchApp, readRecords } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';
import {
  FAMILY,
  openRestoreScreen,
  receiveChanges,
  renderSyncedApp,
  returnToForeground,
} from '../sync/syncActions';

const THREE_CHILDREN = [...FAMILY, buildChild('Theo'), buildChild('Isla')];

describe('when the first child is synced while the first-run form has input', () => {
  beforeEach(async () => {
    const services = await launchApp();
    await openRestoreScreen();
    await pressButton(/^Restore from Google Drive/);
    await screen.findByText('No children found in this account');
    await pressButton('Back');
    await fillField('Name', 'Theo');
    await receiveChanges(services, ...FAMILY);
    await screen.findByText('We found Ada');
  });

  test('the input can still be saved', async () => {
    await pressButton('Save child');

    expect(await screen.findByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
  });

  test('the input can be discarded to open Home', async () => {
    await pressButton(/^We found Ada/);
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  });
});

test('saving a child keeps a field that another device changed during the edit', async () => {
  const services = await renderSyncedApp();
  await pressButton('Edit Ada');
  await fillField('Name', 'Adaeze');

  await receiveChanges(services, { kind: 'update', id: 'ada', fields: { weightKg: 17 } });
  await pressButton('Save child');

  await screen.findByRole('heading', { name: 'Adaeze' });
  expect(screen.getByText('17 kg')).toBeOnTheScreen();
});

test('saves an allergy that another device deleted during the edit', async () => {
  const services = await renderSyncedApp();
  await pressButton('Edit Ada');
  await pressButton(/^Milk/);
  await selectRadio('Anaphylaxis risk');

  await receiveChanges(services, buildDelete('ada-milk'));
  await pressButton('Save allergy');

  await screen.findByRole('heading', { name: 'Ada’s profile' });
  expect(await readRecords(services, 'allergy')).toContainEqual(
    expect.objectContaining({ allergenKey: 'milk', severity: 'anaphylaxisRisk' })
  );
});

describe('when another device deletes a child', () => {
  test('the child’s open screen shows the deleted state', async () => {
    const services = await renderSyncedApp(THREE_CHILDREN);
    await pressButton(/^Scan a label/);

    await receiveChanges(services, buildDelete('ada'));

    expect(await screen.findByText('This was deleted')).toBeOnTheScreen();
  });

  test.each(['Scan history', 'Reaction diary'])(
    'the filter of "%s" falls back to everyone',
    async tileName => {
      const services = await renderSyncedApp(THREE_CHILDREN);
      await pressButton(new RegExp(`^${tileName}`));
      await selectRadio('Theo');

      await receiveChanges(services, buildDelete('theo'));

      expect(
        await screen.findByRole('radio', { name: 'Everyone', checked: true })
      ).toBeOnTheScreen();
    }
  );

  test('a swap is made for the remaining selected child', async () => {
    const services = await renderSyncedApp(THREE_CHILDREN);
    await pressButton(/^Swap a recipe/);
    await toggleCheckbox('Ada');
    await toggleCheckbox('Theo');
    await toggleCheckbox('Isla');
    await fillField('Recipe', '100 g butter');

    await receiveChanges(services, buildDelete('theo'));
    await pressButton('Find swaps');

    expect(await screen.findByRole('heading', { name: 'For Isla' })).toBeOnTheScreen();
  });

  test('a new child’s draft is kept although no child remains', async () => {
    const services = await renderSyncedApp();
    await pressButton('Add a child');
    await fillField('Name', 'Theo');

    await receiveChanges(services, buildDelete('ada'));

    await screen.findByRole('heading', { name: 'Add your child' });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo');
  });
});

test('the profile shows both values of a disputed weight', async () => {
  const services = await renderSyncedApp();
  const tablet = await createSyncDevice(services.cloud.account!);
  await tablet.runSync();
  await tablet.updateRecord('ada', { weightKg: 26 });
  await tablet.runSync();
  await pressButton('Edit Ada');
  await fillField('Weight in kg', '15');
  await pressButton('Save child');

  await returnToForeground(services);
  await pressButton('Edit Ada');

  expect(await screen.findByText(/^Is it (15 kg or 26|26 kg or 15) kg/)).toBeOnTheScreen();
});
