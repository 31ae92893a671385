import { screen } from '@testing-library/react-native';

import {
  ADA_WITH_MILK_ALLERGY,
  copyAdaptedRecipe,
  openSwapInput,
  PANCAKES_URL,
  saveRecipe,
  submitField,
  swapText,
} from './recipeActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildRecipePage } from '../../../dev/fixtures/recipePages';
import { restartApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

const ADA_AND_THEO = [
  ...ADA_WITH_MILK_ALLERGY,
  buildChild('Theo'),
  buildAllergy('theo', 'treeNuts'),
];

async function editRecipeText(text: string) {
  await pressButton('Edit recipe');
  await fillField('Ingredients and method', text);
  await pressButton('Check again');
}

test('suggests omitting an ingredient that has no substitute', async () => {
  await swapText('1 tbsp egg powder', [buildChild('Ada'), buildAllergy('ada', 'egg')]);

  expect(screen.getByText('No safe swap found — consider omitting')).toBeOnTheScreen();
});

test('reports the recipe as unchecked for a child without a confirmed allergy', async () => {
  await swapText('100 g butter', [buildChild('Ada')]);

  expect(screen.getByText('Nothing was checked for Ada')).toBeOnTheScreen();
});

test('checks the open recipe again once an allergy is confirmed from its notice', async () => {
  await swapText('2 eggs', [
    ...ADA_WITH_MILK_ALLERGY,
    buildAllergy('ada', 'egg', { confirmed: false }),
  ]);

  await pressButton(/^Not checked for egg/);
  await selectRadio(/^Confirmed/);
  await pressButton('Save allergy');

  expect(await screen.findByText('1 of 1 ingredient swapped')).toBeOnTheScreen();
});

test('the notice of several unconfirmed allergies opens the profile', async () => {
  await swapText('2 eggs', [
    ...ADA_WITH_MILK_ALLERGY,
    buildAllergy('ada', 'egg', { confirmed: false }),
    buildAllergy('ada', 'fish', { confirmed: false }),
  ]);

  await pressButton(/^Not checked for/);

  expect(await screen.findByRole('heading', { name: 'Ada’s profile' })).toBeOnTheScreen();
});

test('flags an allergen that only the method names', async () => {
  await swapText('2 leeks\nFry the leeks in butter.');

  expect(screen.getByText('milk')).toBeOnTheScreen();
});

test('copies the chosen option', async () => {
  const services = await swapText('200 g cream cheese');

  await selectRadio(/^Option 2/);

  expect(await copyAdaptedRecipe(services)).toMatch(/^200 g coconut/i);
});

test('swaps a possible match on request', async () => {
  const services = await swapText('50 g dark chocolate');

  await pressButton(/^Swap it/);

  expect(screen.getByRole('radio', { name: /^Option 1/ })).toBeChecked();
  expect(await copyAdaptedRecipe(services)).not.toContain('Some brands contain milk');
});

describe('siblings', () => {
  test('labels a match with its child when several children are selected', async () => {
    await openSwapInput(ADA_AND_THEO);

    await toggleCheckbox('Theo');
    await submitField('Recipe', '50 g walnuts');

    expect(await screen.findByText('tree nuts (Theo)')).toBeOnTheScreen();
  });

  test('marks an option that contains an allergen of an unselected sibling', async () => {
    await swapText('200 g cream cheese', ADA_AND_THEO);

    expect(screen.getByRole('radio', { name: /cashew/i })).toHaveTextContent(/Not for Theo/);
    expect(screen.getByRole('radio', { name: /coconut/i })).toBeChecked();
  });

  test('restores the selected siblings after a restart', async () => {
    const services = await openSwapInput(ADA_AND_THEO);
    expect(screen.getByRole('checkbox', { name: 'Theo' })).not.toBeChecked();
    await toggleCheckbox('Theo');
    await submitField('Recipe', '2 leeks');
    await saveRecipe();

    await restartApp(services);
    await pressButton(/^Swap a recipe/);

    expect(await screen.findByRole('checkbox', { name: 'Theo' })).toBeChecked();
  });

  test('includes a child who is selected during a fetch', async () => {
    const { pageFetcher } = await openSwapInput(ADA_AND_THEO);
    const page = Promise.withResolvers();
    pageFetcher.fetchPage = () => page.promise;
    await submitField('Paste link', PANCAKES_URL);
    await screen.findByText('Fetching the recipe…');

    await toggleCheckbox('Theo');
    const html = buildRecipePage({ name: 'Snack', recipeIngredient: ['50 g walnuts', '1 apple'] });
    page.resolve({ status: 'fetched', html, finalUrl: PANCAKES_URL });

    expect(await screen.findByText('tree nuts (Theo)')).toBeOnTheScreen();
  });

  test('changes the children of a saved recipe', async () => {
    await swapText('50 g walnuts', ADA_AND_THEO);
    await saveRecipe();

    await pressButton('Adapted for Ada');
    await toggleCheckbox('Theo');
    await toggleCheckbox('Ada');
    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: 'Adapted for Theo' })).toBeOnTheScreen();
    expect(screen.getByText('instead of walnuts')).toBeOnTheScreen();
  });
});

describe('input', () => {
  test('names an only child without asking who is eating', async () => {
    await openSwapInput();

    expect(await screen.findByRole('heading', { name: 'For Ada' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test.each([
    ['no text', ' ', 'Paste or type a recipe first.'],
    ['over 100,000 characters', 'a'.repeat(100_001), /over 100,000 characters/],
    ['over 300 lines', '1 egg\n'.repeat(301), /over 300 ingredients/],
  ])('rejects %s', async (_, text, expected) => {
    await openSwapInput();

    await submitField('Recipe', text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('appends each photographed page to the text', async () => {
    const { textRecognizer } = await openSwapInput();
    textRecognizer.lines = ['Mash', '50 g butter'];
    await pressButton(/^Take a photo/);
    await screen.findByDisplayValue('Mash\n50 g butter');

    textRecognizer.lines = ['Add the butter.'];
    await pressButton('Photograph part 2');

    expect(await screen.findByDisplayValue('Mash\n50 g butter\nAdd the butter.')).toBeOnTheScreen();
  });

  test('pastes the clipboard after the typed text', async () => {
    const services = await openSwapInput();
    await services.clipboard.writeText('100 g butter');
    await fillField('Recipe', '2 eggs');

    await pressButton('Paste from clipboard');

    expect(await screen.findByDisplayValue('2 eggs\n100 g butter')).toBeOnTheScreen();
  });
});

describe('editing an unsaved result', () => {
  test('checks the edited lines', async () => {
    await swapText('2 leeks');

    await editRecipeText('2 leeks\n100 g butter');

    expect(await screen.findByText('1 of 2 ingredients swapped')).toBeOnTheScreen();
  });

  test('keeps the choice of a line whose amount changes', async () => {
    await swapText('400 g cream cheese');
    await selectRadio(/coconut/);

    await editRecipeText('500 g cream cheese');

    expect(await screen.findByRole('radio', { name: /500 g coconut/ })).toBeChecked();
  });

  test('saves the edited lines without a discard prompt', async () => {
    await swapText('2 leeks');
    await editRecipeText('3 leeks');

    await saveRecipe();

    expect(screen.getByText('3 leeks')).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  test('requires confirmation to discard the edited lines', async () => {
    await swapText('2 leeks');
    await editRecipeText('3 leeks');
    await screen.findByText('3 leeks');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
