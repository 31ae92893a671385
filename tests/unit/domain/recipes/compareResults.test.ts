import { compareResults } from '@/domain/recipes/compareResults';

import { checkText, createAllergy, swapText } from './swapFixtures';

const RECIPE_TEXT = '200 ml milk\n2 leeks\nServe with sesame seeds.';

function compareWithMilkResult(allergies) {
  return compareResults(swapText(RECIPE_TEXT, ['milk']), checkText(RECIPE_TEXT, allergies));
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
      checkText(text, ['milk', createAllergy('soy', { confirmed: false })])
    )
  ).toEqual([]);
});

test('reports a step warning that ends with its allergy', () => {
  const savedResult = swapText(RECIPE_TEXT, ['milk', 'sesame']);

  expect(compareResults(savedResult, checkText(RECIPE_TEXT, ['milk']))).toHaveLength(1);
});

describe('a result of an earlier release', () => {
  const check = checkText(RECIPE_TEXT, ['milk']);
  const result = swapText(RECIPE_TEXT, ['milk']);
  const [milkLine, ...otherLines] = result.lines;

  test('is unchanged when only a step warning was removed', () => {
    const method = [{ ...result.method[0], warnings: milkLine.warnings }];

    expect(compareResults({ ...result, method }, check)).toEqual([]);
  });

  test('is unchanged when its option is now among the other choices', () => {
    const { suggestions } = swapText(RECIPE_TEXT, ['milk', 'oats', 'soy']).lines[0];
    const lines = [{ ...milkLine, suggestions }, ...otherLines];

    expect(compareResults({ ...result, lines }, check)).toEqual([]);
  });

  test('is changed when a line had no option', () => {
    const lines = [{ ...milkLine, suggestions: [] }, ...otherLines];

    expect(compareResults({ ...result, lines }, check)).toHaveLength(1);
  });
});
