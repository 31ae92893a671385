import { screen } from '@testing-library/react-native';

import {
  ADA_WITH_MILK_ALLERGY,
  copyAdaptedRecipe,
  openSavedRecipe,
  saveRecipe,
  submitField,
  swapText,
} from './recipeActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildFamilySubstitute } from '../../../dev/fixtures/recipes';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

const BAKED_MILK = {
  formKey: 'baked',
  customName: '',
  clinician: 'Dr Rao',
  allowedDate: '2025-11-03',
};

async function selectOtherChoice(name: string | RegExp) {
  await pressButton(/^Other choices/);
  await selectRadio(name);
}

test('leaves a food out of the list and the steps', async () => {
  const services = await swapText('1 leek\n20 g Parmesan\nTop with the Parmesan.');

  await selectOtherChoice('Leave out');

  expect(await copyAdaptedRecipe(services)).toMatch(
    /Leave out: 20 g Parmesan.*Parmesan \(leave out\)/s
  );
});

test('uses the recipe’s own alternative', async () => {
  const services = await swapText('150 g butter or lard');

  await selectOtherChoice(/^From the recipe/);

  expect(await copyAdaptedRecipe(services)).toMatch(/^150 g lard/);
});

describe('Keep', () => {
  test('keeps the warning and names the form', async () => {
    const services = await swapText('50 g butter', [
      buildChild('Ada'),
      buildAllergy('ada', 'milk', { toleratedForms: [BAKED_MILK] }),
    ]);

    await selectOtherChoice('Keep, only if baked');

    expect(await copyAdaptedRecipe(services)).toContain(
      '50 g butter [Contains milk. · Keep, only if baked]'
    );
  });

  test('is not offered without a tolerated form', async () => {
    await swapText('50 g butter');

    await pressButton(/^Other choices/);

    expect(screen.getByRole('radio', { name: 'Leave out' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Keep/ })).not.toBeOnTheScreen();
  });
});

test('notes a suspected food on its option, and does not preselect it', async () => {
  await swapText('200 ml milk', [...ADA_WITH_MILK_ALLERGY, buildReaction('ada', { food: 'oats' })]);

  expect(screen.getByRole('radio', { name: /^Option 1.*Ada reacted to oats/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /^Option 2/ })).toBeChecked();
});

describe('"Always use this"', () => {
  async function preferSoyaAfterSaving() {
    await swapText('Porridge\n\n200 ml milk\n80 g oats');
    await saveRecipe();
    await pressButton('Back');
    await pressButton(/^Swap a recipe/);
    await submitField('Recipe', '1 cup milk');
    await selectOtherChoice(/^Option 2/);
    await toggleCheckbox(/^Always use this/);
    await screen.findByRole('checkbox', { name: /^Always use this/, checked: true });
    await pressButton('Back');
  }

  test('applies to a later recipe', async () => {
    await preferSoyaAfterSaving();

    await submitField('Recipe', '50 ml whole milk');

    expect(await screen.findByRole('radio', { name: /soya/ })).toBeChecked();
  });

  test('does not change a recipe that was saved before', async () => {
    await preferSoyaAfterSaving();
    await pressButton('Back');

    await openSavedRecipe(/^Porridge/);

    expect(screen.getByRole('checkbox', { name: /oat drink/ })).toBeOnTheScreen();
  });
});

describe('the family’s own substitute', () => {
  async function fillSubstitute(ingredientsText: string) {
    await pressButton(/^Other choices/);
    await pressButton('Add your own substitute');
    await fillField('Name', 'Meadow block');
    await fillField('Its ingredients', ingredientsText);
  }

  test('can be chosen once its ingredients are typed', async () => {
    const services = await swapText('100 g butter');
    await fillSubstitute('Rapeseed oil, water, salt');

    await pressButton('Save substitute');
    await selectRadio(/^Your own/);

    expect(await copyAdaptedRecipe(services)).toMatch(/^100 g Meadow block/);
  });

  test('is withheld when it may contain an allergen', async () => {
    await swapText('100 g butter');
    await fillSubstitute('Rapeseed oil, water. May contain milk.');
    await screen.findByText('Won’t be offered for Ada');

    await pressButton('Save substitute');

    expect(await screen.findByText(/^One of your own isn’t offered/)).toBeOnTheScreen();
    expect(screen.queryByText(/Meadow block/)).not.toBeOnTheScreen();
  });

  test('is screened against the tags of the scanned product that it comes from', async () => {
    const listedProduct = buildProduct({
      name: 'Sunny spread',
      ingredientsText: 'Sunflower oil, water, salt',
      traces: ['en:milk'],
    });
    await swapText('100 g butter', [...ADA_WITH_MILK_ALLERGY, buildScan('ada', { listedProduct })]);
    await pressButton(/^Other choices/);
    await pressButton('Add your own substitute');

    await pressButton('Use a scanned product');
    await pressButton(/^Sunny spread/);
    await screen.findByDisplayValue('Sunflower oil, water, salt');
    await pressButton('Save substitute');

    expect(await screen.findByText(/^One of your own isn’t offered/)).toBeOnTheScreen();
  });

  test('says why it is withheld once a later scan of its product lists an allergen', async () => {
    const barcode = SAMPLE_BARCODES.tracesOfMilk;
    const substitute = buildFamilySubstitute('Meadow block', {
      scannedProduct: { productKey: barcode, barcode, labels: [] },
    });
    await swapText('100 g butter', [
      ...ADA_WITH_MILK_ALLERGY,
      substitute,
      buildScan('ada', { barcode }),
    ]);

    await pressButton(/^Other choices/);
    await pressButton(/^One of your own isn’t offered/);

    expect(await screen.findByText('Won’t be offered for Ada')).toBeOnTheScreen();
    expect(screen.getByText(/^Its label has changed/)).toBeOnTheScreen();
  });

  test('lapses in a saved recipe after a new allergy', async () => {
    const substitute = buildFamilySubstitute('Meadow block', {
      ingredientsText: 'Palm oil, sesame oil',
    });
    const services = await swapText('100 g butter', [...ADA_WITH_MILK_ALLERGY, substitute]);
    await selectOtherChoice(/^Your own/);
    await saveRecipe();
    await screen.unmount();
    await renderApp([buildAllergy('ada', 'sesame')], services);

    await openSavedRecipe(/Changed$/);

    expect(screen.getByText('What you chose for it is no longer offered.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Option 1/ })).toBeChecked();
  });
});

test('expands several notices from one card of their titles', async () => {
  await swapText('5 eggs\n200 g flour', [
    buildChild('Ada'),
    buildAllergy('ada', 'egg'),
    buildAllergy('ada', 'fish', { confirmed: false }),
  ]);

  await pressButton(/5 eggs is a lot to replace.*Not checked for fish/);

  expect(screen.getByText('Only confirmed allergies are flagged.')).toBeOnTheScreen();
});
