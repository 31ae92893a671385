import { screen } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { renderApp, restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';

const CHILD_WITH_SEVEN_ALLERGIES = [
  buildChild('Ada'),
  ...['celery', 'egg', 'fish', 'lupin', 'milk', 'mustard'].map(allergen =>
    buildAllergy('ada', allergen, { severity: 'mild' })
  ),
  buildAllergy('ada', 'sesame', { severity: 'anaphylaxisRisk' }),
];

test('prompts for the allergies of a child who has none', async () => {
  await renderApp([buildChild('Ada')]);

  await pressButton(/^No allergies added yet/);

  expect(await screen.findByRole('heading', { name: 'Ada’s allergy' })).toBeOnTheScreen();
});

test('opens a new allergy for the selected child', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo')]);
  await selectRadio('Theo');

  await pressButton(/^No allergies added yet/);

  expect(await screen.findByRole('heading', { name: 'Theo’s allergy' })).toBeOnTheScreen();
});

test('includes the most severe allergy in a truncated list', async () => {
  await renderApp(CHILD_WITH_SEVEN_ALLERGIES);

  expect(screen.getByText('Sesame')).toBeOnTheScreen();
});

test('opens the full list from the count of hidden allergies', async () => {
  await renderApp(CHILD_WITH_SEVEN_ALLERGIES);

  await pressButton('2 more');

  expect(await screen.findByRole('button', { name: /^Mustard/ })).toBeOnTheScreen();
});

test('restores the selected child after a restart', async () => {
  const services = await renderApp([buildChild('Ada'), buildChild('Theo')]);
  await selectRadio('Theo');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
});

test('a recent recipe of the sibling names that child and opens', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo'), buildRecipe('theo', 'Carrot soup')]);

  await pressButton(/^Carrot soup.*Theo/);

  expect(await screen.findByText('2 carrots')).toBeOnTheScreen();
});

describe('the set-up card', () => {
  const family = [buildChild('Ada'), buildAllergy('ada', 'egg'), buildChild('Theo')];

  test('opens the form of a missing device', async () => {
    await renderApp(family);

    await pressButton('Auto-injector, if prescribed');

    expect(await screen.findByRole('heading', { name: 'New medicine for Ada' })).toBeOnTheScreen();
  });

  test('omits a recorded device and contact', async () => {
    await renderApp([...family, buildMedicine('ada'), buildContact('ada', 'Mum')]);

    await screen.findByText('Current weight');

    expect(screen.queryByText(/if prescribed|Someone to call/)).not.toBeOnTheScreen();
  });

  test('omits the device for an intolerance', async () => {
    await renderApp([
      buildChild('Ada'),
      buildAllergy('ada', 'milk', { type: 'intolerance', severity: 'mild' }),
    ]);

    await screen.findByText('Current weight');

    expect(screen.queryByText(/if prescribed/)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart, for that child only', async () => {
    const services = await renderApp(family);
    await pressButton('Hide set-up tips');

    await restartApp(services);
    await waitForIdleDatabase();

    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
    await selectRadio('Theo');
    expect(await screen.findByText('Finish setting up')).toBeOnTheScreen();
  });
});
