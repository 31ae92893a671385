import { screen } from '@testing-library/react-native';

import {
  ADA_WITH_MILK_ALLERGY,
  copyAdaptedRecipe,
  saveRecipe,
  submitField,
  swapText,
} from './recipeActions';
import { buildAllergy } from '../../../dev/fixtures/children';
import { createTestServices, renderApp } from '../../support/renderApp';
import { pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

const PORRIDGE =
  'Porridge\nServes 2\nTotal time: 10 minutes\n80 g oats\n200 ml milk\nWarm the milk.';

async function openCookView(text = PORRIDGE, changes = ADA_WITH_MILK_ALLERGY) {
  const services = await swapText(text, changes);
  await pressButton('Cook');
  return services;
}

test('a saved recipe opens in the Cook view, with the chosen substitute in its steps', async () => {
  await swapText(PORRIDGE);
  await selectRadio(/^Option 2/);

  await saveRecipe();

  expect(screen.getByRole('checkbox', { name: /soya drink.*instead of milk/ })).toBeOnTheScreen();
  expect(screen.getByText('Warm 200 ml unsweetened soya drink.')).toBeOnTheScreen();
});

test('keeps a line checked while another view is shown', async () => {
  await openCookView();
  await toggleCheckbox('80 g oats');

  await pressButton('Swaps');
  await pressButton('Cook');

  expect(screen.getByRole('checkbox', { name: '80 g oats' })).toBeChecked();
});

test('holds the wake lock only in the Cook view', async () => {
  const { wakeLock } = await openCookView();
  expect(wakeLock.tags.size).toBe(1);

  await pressButton('Swaps');

  expect(wakeLock.tags.size).toBe(0);
});

test('copies the recipe at the chosen servings', async () => {
  const services = await openCookView();

  await pressButton('Make more');

  expect(await copyAdaptedRecipe(services)).toMatch(
    /Serves 3 · 10 min.*120 g oats\n300 ml oat drink.*1\. Warm 300 ml oat drink\./s
  );
});

test.each([
  ['an unswapped line', '1 tbsp whey', 'No safe swap found — consider omitting'],
  ['a possible match', '50 g dark chocolate', 'Some brands contain milk. Check the label.'],
  ['an unrecognized line', '1 leek\n1 zorblax', 'Not recognised'],
  [
    'a recipe that the page left out',
    'Soup\nNot checked, also on this page: Aioli\nIngredients\n1 leek',
    'Not checked: Aioli',
  ],
])('keeps the notice of %s', async (_, text, expected) => {
  await openCookView(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('says when the dish depends on the allergen', async () => {
  await openCookView('Quiche\n\n3 eggs', [...ADA_WITH_MILK_ALLERGY, buildAllergy('ada', 'egg')]);

  expect(screen.getByText('This dish depends on egg')).toBeOnTheScreen();
});

test('uses the words of the device’s region', async () => {
  const services = createTestServices();
  services.deviceInfo.regionCode = 'US';
  await renderApp(ADA_WITH_MILK_ALLERGY, services);
  await pressButton(/^Swap a recipe/);

  await submitField('Recipe', '1 cup milk');

  expect(await screen.findByText('1 cup unsweetened soy milk')).toBeOnTheScreen();
});
