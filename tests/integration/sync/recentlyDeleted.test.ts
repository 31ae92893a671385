import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { buildDelete } from '@/domain/records/recordChanges';

import { FAMILY, receiveChanges, renderSyncedApp, returnToForeground } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { renderApp, setDeviceState } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { deleteChild } from '../children/childActions';

test('the delete dialog says what is removed and what stays', async () => {
  await renderApp([
    ...FAMILY,
    buildChild('Theo'),
    buildRecipe('ada', 'Soup'),
    buildRecipe('ada', 'Pancakes', { siblingIds: ['theo'] }),
  ]);
  await pressButton('Edit Ada');

  await pressButton('Delete Ada');

  expect(
    await screen.findByText(/Ada’s profile, 2 allergies and 1 recipe from .* 1 shared recipe stays/)
  ).toBeOnTheScreen();
});

test('the only child can be restored from the first screen', async () => {
  await renderApp(FAMILY);
  await deleteChild('Ada');

  await pressButton(/^Deleted: Ada/);
  await pressButton('Restore: Ada');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('the notice of a deletion on another device leads to its restoration', async () => {
  const services = await renderSyncedApp();
  await receiveChanges(services, buildDelete('ada-milk'));

  await pressButton(/^Deleted: Ada’s allergy \(Milk\)/);
  await pressButton('Restore: Milk');
  await pressButton('Done');

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('an opened notice leaves Home', async () => {
  const services = await renderSyncedApp();
  await receiveChanges(services, buildDelete('ada-milk'));

  await pressButton(/^Deleted:/);
  await screen.findByText(/Erased in 30 days/);
  await pressButton('Back');

  await screen.findByRole('heading', { name: 'Ada' });
  await waitFor(() => expect(screen.queryByText(/^Deleted:/)).toBeNull());
});

test('an expired item is erased when the app returns to the foreground', async () => {
  const services = await renderApp([...FAMILY, buildDelete('ada-milk')]);
  await pressButton('Settings');
  await pressButton(/^Recently deleted/);
  await screen.findByRole('heading', { name: 'Milk' });

  await setDeviceState(services, { clockOffsetMs: 31 * millisecondsInDay });
  await returnToForeground(services);

  expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen();
});
