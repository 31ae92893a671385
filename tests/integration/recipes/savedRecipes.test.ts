import { screen, waitFor } from '@testing-library/react-native';

import { ADA_WITH_MILK_ALLERGY, openSavedRecipe, saveRecipe, swapText } from './recipeActions';
import { buildAllergy } from '../../../dev/fixtures/children';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { renderApp, restartApp, setDeviceState } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';
import { createProfile } from '../../unit/domain/recipes/swapFixtures';

const SAVED_RECIPES = [
  ...ADA_WITH_MILK_ALLERGY,
  buildRecipe('ada', 'Carrot sticks'),
  buildRecipe('ada', 'Green soup', { rawText: '2 leeks\n1 potato\n50 ml milk' }, [
    createProfile(['milk']),
  ]),
];

/** Its saved result is a check against no allergies. */
const OUTDATED_RECIPE = buildRecipe('ada', 'Mash', { rawText: '50 g butter' });

async function renameRecipe(title: string) {
  await pressButton('Edit recipe');
  await fillField('Recipe name', title);
  await pressButton('Save changes');
  await screen.findByRole('heading', { name: title });
}

test('shows the empty state when no recipe is saved', async () => {
  await renderApp(ADA_WITH_MILK_ALLERGY);

  await pressButton(/^Saved recipes/);

  expect(await screen.findByText('No saved recipes yet')).toBeOnTheScreen();
});

test('keeps the option that was chosen before saving', async () => {
  await swapText('200 ml milk');

  await selectRadio(/^Option 2/);
  await saveRecipe();
  await pressButton('Swaps');

  expect(screen.getByRole('radio', { name: /^Option 2/ })).toBeChecked();
});

test('keeps an option that is chosen after saving', async () => {
  const services = await swapText('200 ml milk');
  await saveRecipe();
  await pressButton('Swaps');

  await selectRadio(/^Option 2/);
  await screen.findByRole('radio', { name: /^Option 2/, checked: true });
  await restartApp(services);
  await openSavedRecipe(/^Recipe with milk/);
  await pressButton('Swaps');

  expect(screen.getByRole('radio', { name: /^Option 2/ })).toBeChecked();
});

test('returns to Home from a recipe that was just saved', async () => {
  await swapText('200 ml milk');
  await saveRecipe();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
});

test('keeps the result on screen when saving fails', async () => {
  const services = await swapText('200 ml milk');
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton('Save recipe');

  expect(await screen.findByText(/^That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Option 1')).toBeOnTheScreen();
});

test.each([
  ['an ingredient', 'LEEK'],
  ['a plural', 'potatoes'],
  ['a substitute', 'oat drink'],
])('finds a recipe by %s', async (_, searchText) => {
  await renderApp(SAVED_RECIPES);
  await pressButton(/^Saved recipes/);
  await screen.findByText('Carrot sticks');

  await fillField('Search recipes', searchText);

  await waitFor(() => expect(screen.queryByText('Carrot sticks')).not.toBeOnTheScreen());
  expect(await screen.findByText('Green soup')).toBeOnTheScreen();
});

test('shows a new name in the list', async () => {
  await renderApp(SAVED_RECIPES);
  await openSavedRecipe(/^Green soup/);

  await renameRecipe('Dragon soup');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Dragon soup/ })).toBeOnTheScreen();
});

test('filters the list to favourites', async () => {
  await renderApp(SAVED_RECIPES);
  await openSavedRecipe(/^Green soup/);
  await pressButton('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await pressButton('Back');

  await selectRadio('Favourites');

  await waitFor(() => expect(screen.queryByText('Carrot sticks')).not.toBeOnTheScreen());
  expect(await screen.findByText('Green soup')).toBeOnTheScreen();
});

test('shows the family’s photo and notes', async () => {
  await renderApp(SAVED_RECIPES);
  await openSavedRecipe(/^Green soup/);

  await pressButton('Edit recipe');
  await pressButton(/^Add (a )?photo/);
  await pressButton(/^Take a photo/);
  await screen.findByRole('button', { name: /^Remove photo/ });
  await fillField('Our notes', 'Ada had two bowls.');
  await pressButton('Save changes');

  expect(await screen.findByText('Ada had two bowls.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo of Green soup')).toBeOnTheScreen();
});

test('stores a corrected line class without marking the recipe as changed', async () => {
  await swapText('Butter:\n2 leeks');
  await saveRecipe();
  await pressButton('Lines');

  await selectRadio('Ingredient: Butter');
  await pressButton('Swaps');

  expect(await screen.findByRole('radio', { name: /^Option 1/ })).toBeChecked();
  expect(screen.queryByText('Changed since you saved it')).not.toBeOnTheScreen();
});

test('Undo restores a deleted recipe', async () => {
  await renderApp(SAVED_RECIPES);
  await openSavedRecipe(/^Green soup/);

  await pressButton('Delete recipe');
  await screen.findByText('Carrot sticks');
  await waitFor(() => expect(screen.queryByText('Green soup')).not.toBeOnTheScreen());

  await pressButton('Undo');
  expect(await screen.findByText('Green soup')).toBeOnTheScreen();
});

describe('after the allergies change', () => {
  async function addSoyAllergyAfterSave() {
    const services = await swapText('200 ml milk');
    await selectRadio(/soya/i);
    await saveRecipe();
    await screen.unmount();
    await renderApp([buildAllergy('ada', 'soy')], services);
  }

  test('a soy allergy removes a saved soy option', async () => {
    await addSoyAllergyAfterSave();

    await openSavedRecipe(/^Recipe with milk/);

    expect(screen.queryByRole('radio', { name: /soya/i })).not.toBeOnTheScreen();
    expect(screen.getByText(/soya drink was an option, and no longer is/)).toBeOnTheScreen();
  });

  test('the list marks an affected recipe as changed', async () => {
    await addSoyAllergyAfterSave();

    await pressButton(/^Saved recipes/);

    expect(
      await screen.findByRole('button', { name: /^Recipe with milk.*Changed$/ })
    ).toBeOnTheScreen();
  });

  test('renaming the recipe keeps the notice', async () => {
    await renderApp([...ADA_WITH_MILK_ALLERGY, OUTDATED_RECIPE]);
    await openSavedRecipe(/^Mash/);

    await renameRecipe('Sunday mash');

    expect(screen.getByText('Changed since you saved it')).toBeOnTheScreen();
  });

  test('saving the recipe again removes the notice', async () => {
    await renderApp([...ADA_WITH_MILK_ALLERGY, OUTDATED_RECIPE]);
    await openSavedRecipe(/^Mash/);

    await pressButton('Save recipe');

    await waitFor(() =>
      expect(screen.queryByText('Changed since you saved it')).not.toBeOnTheScreen()
    );
  });
});
