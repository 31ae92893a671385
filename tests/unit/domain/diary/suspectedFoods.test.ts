import {
  findSuspectsInFoods,
  findSuspectsInLabels,
  findSuspectsInName,
  findSuspectsInText,
} from '@/domain/diary/findSuspects';
import { collectSuspectedFoods } from '@/domain/diary/suspectedFoods';
import { readLabel } from '@/domain/labels/readLabel';
import { findOptionSuspects } from '@/domain/recipes/adaptation/swapChoices';
import { checkFamily } from '@/domain/scanner/checkFamily';
import { readScan } from '@/domain/scanner/readScan';
import { RULE_SETS } from '@/domain/substitutes/rules';
import { getAllergenId } from '@/schemas/allergenKeys';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildScan } from '../../../../dev/fixtures/scanner';
import { createRecord } from '../../../support/recordFactory';

function getSuspects(food, { allergens = [], outgrownDate = null, ruledOutAllergenIds = [] } = {}) {
  const allergies = allergens.map(name =>
    createRecord(buildAllergy('ada', name, { outgrownDate }))
  );
  return collectSuspectedFoods(
    [createRecord(buildReaction('ada', { food, ruledOutAllergenIds }))],
    {
      allergies: outgrownDate ? [] : allergies,
      outgrownAllergies: outgrownDate ? allergies : [],
    }
  );
}

function getSuspectIds(food, options = {}) {
  return getSuspects(food, options).map(suspect => getAllergenId(suspect.allergen));
}

function findInLabel(food, label) {
  const emptyLabel = {
    ingredientsText: '',
    language: 'en',
    englishText: '',
    allergenTags: [],
    traceTags: [],
    ingredientTags: [],
  };
  return findSuspectsInLabels(getSuspects(food), [readLabel({ ...emptyLabel, ...label })]);
}

test.each([
  ['Soya yogurt', ['soy']],
  ['SOYA YOGHURT at nursery', ['soy']],
  ['strawberries', ['custom:strawberry']],
  ['Salmon and peas', ['fish', 'custom:pea']],
  ['Fruit salad with kiwi', ['custom:kiwi']],
  ['mozarela', ['milk', 'custom:mozarela']],
  ['Zorblat and yogurt', ['milk', 'custom:zorblat']],
  ['yogurt, ZORBLAT puffs', ['milk', 'custom:zorblat puffs']],
  ['Zorblat or Quibble at nursery', ['custom:zorblat', 'custom:quibble']],
  ['Toast with a slice of vegan cheddar', ['gluten', 'custom:vegan cheddar']],
  ['Pasta with sauce at Priya’s party', ['gluten']],
  ['Egg, came up in hives', ['egg']],
  ['Peanut OIT', ['peanut']],
  ['Milk ladder', ['milk']],
  ['Egg ladder, step 3', ['egg']],
  ['sesame challenge', ['sesame']],
  ['Zorblat trial', ['custom:zorblat']],
  ['Lunch at school', []],
  ['I don’t know what it was', []],
  ['Zorblat puffs', ['custom:zorblat puffs']],
  ['Dairy-free cheese', ['custom:dairy-free cheese']],
  ['Not sure', []],
  ['???', []],
  ['', []],
])('"%s" suspects %j', (food, expected) => {
  expect(getSuspectIds(food)).toEqual(expected);
});

test('an allergen that the food only may contain is not suspected', () => {
  expect(getSuspectIds('Bread')).toEqual(['gluten']);
});

test.each([
  ['Soya yogurt', 'soy'],
  ['Soya yogurt', 'Soya'],
  ['Toast', 'Wheat'],
  ['Cashew butter', 'Cashew'],
  ['Kiwi fruit', 'kiwis'],
  ['Zorblat puffs', 'zorblats'],
])('"%s" is not suspected once "%s" is an allergy', (food, allergen) => {
  expect(getSuspectIds(food)).not.toEqual([]);
  expect(getSuspectIds(food, { allergens: [allergen] })).toEqual([]);
});

test('an allergy to one nut does not account for another', () => {
  expect(getSuspectIds('Marzipan', { allergens: ['Cashew'] })).toEqual(['treeNuts']);
});

test('ruling out one food keeps the others', () => {
  expect(getSuspectIds('Salmon and peas', { ruledOutAllergenIds: ['fish'] })).toEqual([
    'custom:pea',
  ]);
});

test.each([
  ['2021-01-01', []],
  ['2019-01-01', ['egg']],
])('with an allergy outgrown on %s, a reaction in 2020 suspects %j', (outgrownDate, expected) => {
  expect(getSuspectIds('Boiled egg', { allergens: ['egg'], outgrownDate })).toEqual(expected);
});

test.each([
  ['Soya yogurt', '200 g silken tofu', 1],
  ['Soya yogurt', '2 slices of bread', 0],
  ['Strawberries', '2 tbsp strawberry jam', 1],
  ['Fruit salad with kiwi', '1 apple', 0],
  ['Zorblat puffs', '1 bag of ZORBLAT puffs', 1],
  ['Zorblat puffs', '1 zorblat', 0],
  ['Dairy-free cheese', '50 g dairy free cheese', 1],
  ['Dairy-free cheese', '50 g cheddar', 0],
  ['Zorblat and yogurt', '2 zorblats', 1],
  ['Gluten-free bread and jam', '2 slices gluten-free, egg-free bread', 1],
  ['Gluten-free bread and jam', '2 slices bread', 0],
  ['Oat milk', '100 g rolled oats', 1],
])('a reaction to "%s" gives "%s" %i notes', (food, line, expectedCount) => {
  expect(findSuspectsInText(getSuspects(food), line)).toHaveLength(expectedCount);
});

test('a substitute is matched by its ingredients', () => {
  expect(findSuspectsInFoods(getSuspects('Soya yogurt'), ['tofu'])).toHaveLength(1);
});

test.each([
  [{ ingredientsText: 'Water, soya beans, sugar.' }, 1],
  [{ ingredientsText: 'Eau, graines de soja, sucre.', language: 'fr' }, 1],
  [{ allergenTags: ['en:soybeans'] }, 1],
  [{ ingredientsText: 'Rice, sugar. May contain soya.' }, 0],
])('the label %j has %i notes', (label, expectedCount) => {
  expect(findInLabel('Soya yogurt', label)).toHaveLength(expectedCount);
});

test('an allergy to the known food leaves the unknown one suspected', () => {
  expect(getSuspectIds('Zorblat and yogurt', { allergens: ['milk'] })).toEqual(['custom:zorblat']);
});

test('a reaction that names a substitute is noted on that substitute', () => {
  const rules = RULE_SETS.flatMap(ruleSet => ruleSet.rules).filter(
    rule => getSuspects(rule.product.name).length > 0
  );

  const missedRules = rules.filter(
    rule => findOptionSuspects({ rule }, getSuspects(rule.product.name)).length === 0
  );

  expect(rules.length).toBeGreaterThan(100);
  expect([...new Set(missedRules.map(rule => rule.product.name))]).toEqual([]);
});

test('a scan notes a reaction to the product of that name', () => {
  const scan = createRecord(buildScan('ada', { status: 'manual' }));
  const profile = { child: createRecord(buildChild('Ada')), allergies: [] };
  const reading = readScan({ ...scan, productName: 'Zorblat Puffs 20 g' });

  const [{ suspects }] = checkFamily(reading, [profile], getSuspects('zorblat puffs'));

  expect(suspects).toHaveLength(1);
});

test('the name of a product implies no common allergen', () => {
  expect(findSuspectsInName(getSuspects('Boiled egg'), 'Lemon cake')).toEqual([]);
});
