import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { compareResults } from '@/domain/recipes/saved/compareResults';
import { getSavedDefaults } from '@/domain/recipes/saved/savedResult';

import { checkText, createAllergy, swapText } from '../swapFixtures';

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

  test('is unchanged, and keeps its substitute, when the line had another role', () => {
    const savedResult = swapText('Pastry:\n20 g butter', ['milk']);
    const fryingCheck = checkText('20 g butter', ['milk']);

    const { lines } = adaptRecipe(fryingCheck, { savedDefaults: getSavedDefaults(savedResult) });

    expect(compareResults(savedResult, fryingCheck)).toEqual([]);
    expect(lines.at(-1).swaps[0].selection).toMatchObject({
      option: { ruleId: expect.stringContaining('pastry') },
    });
  });

  test('is unchanged when only a purpose had a warning', () => {
    const text = '90 g rice flour\nOil, to fry the pancakes';
    const savedResult = swapText(text, ['milk']);
    savedResult.lines[1].warnings = [{ ...milkLine.warnings[0], spans: [{ start: 16, end: 24 }] }];

    expect(compareResults(savedResult, checkText(text, ['milk']))).toEqual([]);
  });

  test.each([
    ['is unchanged when a step warning was stronger', 'Serve with bread.', 'contains', 0],
    ['is changed when a step warning was weaker', 'Serve with cream.', 'possible', 1],
  ])('%s', (_, step, level, expectedCount) => {
    const text = `2 leeks\n${step}`;
    const savedResult = swapText(text, ['milk']);
    Object.assign(savedResult.method[0].warnings[0], { level });

    expect(compareResults(savedResult, checkText(text, ['milk']))).toHaveLength(expectedCount);
  });

  test('is changed when a line had no option', () => {
    const lines = [{ ...milkLine, suggestions: [] }, ...otherLines];

    expect(compareResults({ ...result, lines }, check)).toHaveLength(1);
  });
});
