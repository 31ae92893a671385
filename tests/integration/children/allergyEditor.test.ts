import { screen } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { readRecords, renderApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

async function openAllergyEditor(buttonName: string | RegExp = 'Add allergy') {
  const services = await renderApp([buildChild('Ada'), buildAllergy('ada', 'milk')]);
  await pressButton('Edit Ada');
  await pressButton(buttonName);
  return services;
}

async function typeCustomAllergen(text: string) {
  await openAllergyEditor();
  await toggleCheckbox('Other food');
  await fillField('Food name', text);
}

async function saveAsMild(buttonName = 'Save allergy') {
  await selectRadio('Mild');
  await selectRadio(/^Confirmed/);
  await pressButton(buttonName);
}

test('requires an explicit choice of confirmed or not', async () => {
  await openAllergyEditor();

  await toggleCheckbox('Egg');
  await selectRadio('Mild');
  await pressButton('Save allergy');

  expect(await screen.findByText('Choose whether it’s confirmed.')).toBeOnTheScreen();
});

test('rejects an allergen that the child already has', async () => {
  await openAllergyEditor();

  await toggleCheckbox('Milk');
  await saveAsMild();

  expect(await screen.findByText('Milk is already on the list.')).toBeOnTheScreen();
});

test('stores the wheat option as a custom allergen', async () => {
  const services = await openAllergyEditor();

  await toggleCheckbox('Wheat');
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

test('rejects typed "dairy" beside Milk', async () => {
  await typeCustomAllergen('dairy');

  await saveAsMild();

  expect(await screen.findByText('Milk is already on the list.')).toBeOnTheScreen();
});

test('saves one allergy for each distinct food', async () => {
  const services = await openAllergyEditor();
  for (const name of ['Egg', 'Tree nuts', 'Cashew', 'Pistachio', 'Other food']) {
    await toggleCheckbox(name);
  }
  await fillField('Food name', 'eggs');

  await saveAsMild('Save 3 allergies');

  await screen.findByRole('heading', { name: 'Ada’s profile' });
  const allergies = await readRecords(services, 'allergy');
  expect(allergies.map(allergy => allergy.customName ?? allergy.allergenKey)).toEqual([
    'milk',
    'egg',
    'Cashew',
    'Pistachio',
  ]);
});

test('shows the chosen kind in the list', async () => {
  await openAllergyEditor(/^Milk/);

  await pressButton(/^Kind/);
  await selectRadio(/^FPIES/);
  await pressButton('Save allergy');

  expect(await screen.findByText('Severe FPIES')).toBeOnTheScreen();
});

test('requires the clinician of a tolerated form', async () => {
  await openAllergyEditor(/^Milk/);
  await pressButton('Baked milk');

  await pressButton('Save allergy');

  expect(await screen.findByText('Enter who allowed it.')).toBeOnTheScreen();
});

test('shows a tolerated form on the profile', async () => {
  await openAllergyEditor(/^Milk/);
  await pressButton('Baked milk');

  await fillField('Allowed by', 'Dr Rao');
  await pressButton('Save allergy');

  expect(await screen.findByText(/^Allowed: baked milk \(Dr Rao, /)).toBeOnTheScreen();
});

test('a tolerated form does not carry over to another food', async () => {
  await openAllergyEditor(/^Milk/);
  await pressButton('Baked milk');
  await fillField('Allowed by', 'Dr Rao');

  await selectRadio('Egg');

  expect(screen.queryByLabelText('Allowed by')).toBeNull();
});

test.each([
  ['Eggs', 0],
  ['dairy ', 1],
])('retyping "Dairy" as "%s" leaves %i tolerated forms', async (text, expectedCount) => {
  await typeCustomAllergen('Dairy');
  await pressButton(/^Baked/);
  await fillField('Allowed by', 'Dr Rao');

  await fillField('Food name', text);

  expect(screen.queryAllByLabelText('Allowed by')).toHaveLength(expectedCount);
});

test('an outgrown allergy is listed only on the profile', async () => {
  await openAllergyEditor(/^Milk/);

  await pressButton('Mark as outgrown');
  await pressButton('It’s outgrown');
  await pressButton('Save allergy');

  expect(await screen.findByRole('button', { name: /^Milk.*Outgrown on/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('No allergies added yet')).toBeOnTheScreen();
});

test('the profile’s discard dialog says that a saved allergy is kept', async () => {
  await openAllergyEditor(/^Milk/);
  await saveAsMild();
  await fillField('Name', 'Adaeze');

  await pressButton('Back');

  expect(await screen.findByText(/Any allergy you saved stays saved/)).toBeOnTheScreen();
});
