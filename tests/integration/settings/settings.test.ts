import { screen } from '@testing-library/react-native';

import { darkPalette } from '@/styles/palettes';

import { buildChild } from '../../../dev/fixtures/children';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';

test('lists the synonyms of a common allergen', async () => {
  await renderApp([buildChild('Ada')]);

  await pressButton('Settings');
  await pressButton(/^Common allergens/);
  await pressButton('Milk');

  expect(await screen.findByText(/^whey$/i)).toBeOnTheScreen();
});

test('keeps the dark appearance after a restart', async () => {
  const services = await renderApp([buildChild('Ada')]);
  await pressButton('Settings');
  await selectRadio('Dark');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Ada' })).toHaveStyle({
    color: darkPalette.onBackground,
  });
});
