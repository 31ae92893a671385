import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

async function swapForMilkAllergy(text: string, otherAllergies: RecordChange[] = []) {
  const services = await renderApp([
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    ...otherAllergies,
  ]);
  await pressButton(/^Swap a recipe/);
  await fillField('Recipe', text);
  await pressButton('Find swaps');
  await screen.findByText('Option 1');
  return services;
}

test('acceptance 2: butter is marked as milk and gets a substitute with a quantity', async () => {
  await swapForMilkAllergy('100 g butter');

  expect(screen.getByText('milk')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Option 1/ })).toHaveTextContent(/\d+ (g|ml)/);
});

test('acceptance 3: an unconfirmed tree nut allergy removes the cashew option', async () => {
  await swapForMilkAllergy('200 g cream cheese', [
    buildAllergy('ada', 'treeNuts', { confirmed: false }),
  ]);

  expect(screen.queryByText(/cashew/i)).not.toBeOnTheScreen();
});

test('acceptance 4: the cashew option is labelled as a common allergen', async () => {
  await swapForMilkAllergy('200 g cream cheese');

  expect(screen.getByRole('radio', { name: /cashew/i })).toHaveTextContent(
    /Common allergen: tree nuts/
  );
});

test('copies the chosen option', async () => {
  const services = await swapForMilkAllergy('200 g cream cheese');

  await selectRadio(/^Option 2/);
  await pressButton('Copy adapted recipe');

  expect(await services.clipboard.readText()).toMatch(/^200 g coconut/i);
});
