import { createFamilyRule } from '@/domain/substitutes/familyRule';

import { createAllergy, createProfile, getOptions } from '../swapFixtures';

function getTexts(source, line, allergies, settings = {}, profileFields = {}) {
  return getOptions(line, [createProfile(allergies, profileFields)], [], settings)
    .filter(option => option.source === source)
    .map(option => option.listText);
}

function createSettings(ingredientsText, fields = {}) {
  const substitute = {
    id: 'own',
    foodId: 'butter',
    name: 'Meadow block',
    amount: 'same',
    ingredientsText,
    laterLabels: [],
    ...fields,
  };
  return { familyRules: [createFamilyRule(substitute)] };
}

test.each([
  ['150 g butter or lard', ['milk'], ['150 g lard']],
  ['150 g butter (or 100 ml corn oil)', ['milk'], ['100 ml corn oil']],
  ['150 g butter or margarine', ['milk'], []],
  ['150 g butter or vegan cheese oil', ['milk'], []],
  ['150 g butter or peanut oil', ['milk', createAllergy('peanut', { confirmed: false })], []],
])('the recipe’s own alternatives in %j with %j are %j', (line, allergies, expected) => {
  expect(getTexts('recipe', line, allergies)).toEqual(expected);
});

test('measures the family’s substitute by its ratio', () => {
  expect(
    getTexts(
      'family',
      '100 g butter',
      ['milk'],
      createSettings('Palm oil, salt', { amount: 'half' })
    )
  ).toEqual(['50 g Meadow block']);
});

test('refers to the pack for the amount of an egg replacer', () => {
  const settings = createSettings('Potato starch, tapioca', {
    foodId: 'egg',
    name: 'Rise',
    amount: 'pack',
  });

  expect(getTexts('family', '2 eggs', ['egg'], settings)).toEqual([
    'Rise (as the pack says, for 2 eggs)',
  ]);
});

test.each([
  ['an allergen', 'Palm oil, buttermilk'],
  ['a trace warning', 'Palm oil, salt. May contain milk.'],
  ['an unconfirmed allergen', 'Palm oil, soya lecithin'],
  ['an unreadable list', 'Zorblax, frobnitz, quux'],
])('withholds a family substitute with %s', (_, ingredientsText) => {
  const allergies = ['milk', createAllergy('soy', { confirmed: false })];

  expect(getTexts('family', '100 g butter', allergies, createSettings(ingredientsText))).toEqual(
    []
  );
});

test.each([
  ['Almond butter', []],
  ['Oat butter', ['100 g Oat butter']],
])('screens the name "%s" for all but the replaced food', (name, expected) => {
  const settings = createSettings('Palm oil, salt', { name });

  expect(getTexts('family', '100 g butter', ['milk', 'treeNuts'], settings)).toEqual(expected);
});

test('withholds a family substitute whose later label cannot be read', () => {
  const laterLabel = {
    ingredientsText: 'Zorblax, frobnitz, quux',
    language: 'en',
    englishText: '',
    allergenTags: [],
    traceTags: [],
    ingredientTags: [],
  };
  const settings = createSettings('Palm oil, salt', { laterLabels: [laterLabel] });

  expect(getTexts('family', '100 g butter', ['milk'], settings)).toEqual([]);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with hasUnreadableRecords=%s, offers %i family substitutes',
  (hasUnreadableRecords, expectedCount) => {
    const settings = createSettings('Palm oil, salt', { hasUnreadableRecords });

    expect(getTexts('family', '100 g butter', ['milk'], settings)).toHaveLength(expectedCount);
  }
);

test('withholds a family substitute with honey under a year', () => {
  expect(
    getTexts('family', '100 g butter', ['milk'], createSettings('Palm oil, honey'), {
      ageInMonths: 9,
    })
  ).toEqual([]);
});
