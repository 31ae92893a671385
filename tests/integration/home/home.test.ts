import { screen } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { renderApp, restartApp } from '../../support/renderApp';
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
