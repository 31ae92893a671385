import { screen } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { readRecords, renderApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

async function openAllergyEditor(buttonName: string | RegExp = 'Add allergy') {
  const services = await renderApp([buildChild('Ada'), buildAllergy('ada', 'milk')]);
  await pressButton('Edit Ada');
  await pressButton(buttonName);
  return services;
}

async function typeCustomAllergen(text: string) {
  await openAllergyEditor();
  await selectRadio('Other food');
  await fillField('Food name', text);
}

test('requires an explicit choice of confirmed or not', async () => {
  await openAllergyEditor();

  await selectRadio('Egg');
  await selectRadio('Mild');
  await pressButton('Save allergy');

  expect(await screen.findByText('Choose whether it’s confirmed.')).toBeOnTheScreen();
});

test('rejects an allergen that the child already has', async () => {
  await openAllergyEditor();

  await selectRadio('Milk');
  await selectRadio('Mild');
  await selectRadio(/^Confirmed/);
  await pressButton('Save allergy');

  expect(await screen.findByText('This one is already on the list.')).toBeOnTheScreen();
});

test('stores the wheat option as a custom allergen', async () => {
  const services = await openAllergyEditor();

  await selectRadio('Wheat');
  await selectRadio('Severe');
  await selectRadio(/^Confirmed/);
  await pressButton('Save allergy');

  await screen.findByRole('heading', { name: 'Ada’s profile' });
  expect(await readRecords(services, 'allergy')).toContainEqual(
    expect.objectContaining({ allergenKey: 'custom', customName: 'Wheat' })
  );
});

test('completes a partly typed food from a suggestion', async () => {
  await typeCustomAllergen('cash');

  await pressButton('Cashew');

  expect(screen.getByLabelText('Food name')).toHaveDisplayValue('Cashew');
});

test('names the food that free text resolves to', async () => {
  await typeCustomAllergen('Cashews');

  expect(screen.getByText('We’ll look for cashew')).toBeOnTheScreen();
});

test('warns when free text does not resolve', async () => {
  await typeCustomAllergen('zorblat');

  expect(screen.getByText('We don’t know “zorblat”')).toBeOnTheScreen();
});

test('shows an edited severity in the list', async () => {
  await openAllergyEditor(/^Milk/);

  await selectRadio('Moderate');
  await pressButton('Save allergy');

  expect(await screen.findByText('Moderate allergy')).toBeOnTheScreen();
});

test('deletes an allergy after confirmation', async () => {
  const services = await openAllergyEditor(/^Milk/);

  await pressButton('Delete allergy');
  await pressButton('Delete');

  await screen.findByRole('heading', { name: 'Ada’s profile' });
  expect(await readRecords(services, 'allergy')).toEqual([]);
});
