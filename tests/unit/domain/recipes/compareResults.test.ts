import { compareResults } from '@/domain/recipes/compareResults';

import { createAllergy, swapText } from './swapFixtures';

const RECIPE_TEXT = '200 ml milk\n2 leeks\nServe with sesame seeds.';

function compareWithMilkResult(allergies) {
  return compareResults(swapText(RECIPE_TEXT, ['milk']), swapText(RECIPE_TEXT, allergies));
}

test('reports no change for a new allergy that the recipe does not involve', () => {
  expect(compareWithMilkResult(['milk', 'fish'])).toEqual([]);
});

test('reports a new warning in the method', () => {
  expect(compareWithMilkResult(['milk', 'sesame'])).toMatchObject([
    { text: 'Serve with sesame seeds.', savedWarnings: [] },
  ]);
});

test('reports an option that an unconfirmed allergy removes', () => {
  expect(compareWithMilkResult(['milk', createAllergy('soy', { confirmed: false })])).toMatchObject(
    [{ savedWarnings: null, removedSuggestions: [{ name: 'Unsweetened soya drink' }] }]
  );
});

test('reports a warning that no longer applies', () => {
  expect(compareWithMilkResult([])).toMatchObject([
    { text: '200 ml milk', savedWarnings: [{ level: 'contains' }] },
  ]);
});

test('reports no change in the hidden options of a possible match', () => {
  const text = '1 stock cube';

  expect(
    compareResults(
      swapText(text, ['milk']),
      swapText(text, ['milk', createAllergy('soy', { confirmed: false })])
    )
  ).toEqual([]);
});
