import * as fc from 'fast-check';

import { FOOD_KEYS } from '@/domain/foods/catalog';
import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import { PRODUCTS } from '@/domain/substitutes/products';
import { RULE_SETS } from '@/domain/substitutes/rules';
import { isProductSuitable } from '@/domain/substitutes/screenProduct';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

import { createAllergy, createProfile, getSuggestions } from '../recipes/swapFixtures';

function createProduct(foodKey) {
  return { name: getFoodName(foodKey), ingredientKeys: [foodKey] };
}

function findProduct(ruleId) {
  const { rules } = RULE_SETS.find(({ id }) => ruleId.startsWith(`${id}:`));
  return rules.find(({ product }) => ruleId.endsWith(`:${product.name}`)).product;
}

test.each([
  ['lupin', 'peanut'],
  ['peanut', 'lupin'],
  ['pistachio', 'cashew'],
  ['pinkPeppercorn', 'cashew'],
  ['cashew', 'pistachio'],
  ['pecan', 'walnut'],
  ['walnut', 'pecan'],
  ['barley', 'wheat'],
  ['rye', 'wheat'],
  ['chickpea', 'pea'],
  ['lentil', 'pea'],
  ['aquafaba', 'pea'],
  ['goatMilk', 'milk'],
  ['duckEgg', 'egg'],
  ['haddock', 'salmon'],
  ['scallop', 'prawns'],
])('rejects the close relative %s for an allergy to %s', (foodKey, allergy) => {
  expect(isProductSuitable(createProduct(foodKey), createProfile([allergy]))).toBe(false);
});

test.each([
  ['sunflowerSpread', 'soy'],
  ['coconutSoftCheese', 'soy'],
  ['coconutMilk', 'sulphites'],
  ['aquafaba', 'sulphites'],
  ['riceCakes', 'sesame'],
  ['flourTortillas', 'milk'],
])('rejects %s, which some brands make with %s', (productKey, allergy) => {
  expect(isProductSuitable(PRODUCTS[productKey], createProfile([allergy]))).toBe(false);
});

test('rejects a product that is itself the recorded dish', () => {
  expect(isProductSuitable(PRODUCTS.riceBread, createProfile(['bread']))).toBe(false);
});

describe('an unresolved free-text allergy', () => {
  const profile = createProfile(['zorblax']);

  test('rejects a shop-bought product', () => {
    expect(isProductSuitable(PRODUCTS.oatDrink, profile)).toBe(false);
  });

  test('accepts a product whose contents are known', () => {
    expect(isProductSuitable(PRODUCTS.oliveOil, profile)).toBe(true);
  });

  test('rejects a product whose component name matches it', () => {
    const product = { ...PRODUCTS.oliveOil, components: [{ fraction: 1, name: 'ground zorblax' }] };

    expect(isProductSuitable(product, profile)).toBe(false);
  });
});

test.each([
  ['honey', 11, false],
  ['honey', 12, true],
  ['riceDrink', 59, false],
  ['riceDrink', 60, true],
  ['riceDrink', null, true],
  ['almonds', 59, false],
  ['almonds', 60, true],
  ['groundAlmonds', 12, true],
])('screens %s at an age of %s months as %s', (productKey, ageInMonths, expected) => {
  expect(isProductSuitable(PRODUCTS[productKey], createProfile([], { ageInMonths }))).toBe(
    expected
  );
});

test('no substitute matches a recorded allergy, for any set of allergies', async () => {
  const products = Object.values(PRODUCTS);
  const allergyName = fc.oneof(
    fc.constantFrom(...COMMON_ALLERGEN_KEYS),
    fc.constantFrom(...FOOD_KEYS.filter(isBaseFood).map(getFoodName)),
    fc.constantFrom(...products.flatMap(product => product.ingredientKeys).map(getFoodName))
  );
  const allergy = fc
    .tuple(allergyName, fc.boolean())
    .map(([name, confirmed]) => createAllergy(name, { confirmed }));
  const foodName = fc.constantFrom(
    ...RULE_SETS.flatMap(ruleSet => ruleSet.foodKeys).map(getFoodName)
  );

  await fc.assert(
    fc.property(foodName, fc.array(allergy, { maxLength: 8 }), (food, otherAllergies) => {
      const allergies = [createAllergy(food), ...otherAllergies];

      for (const suggestion of getSuggestions(`100 g ${food}`, allergies)) {
        const product = findProduct(suggestion.ruleId);
        const foodKeys = [...product.ingredientKeys, ...(product.possibleKeys ?? [])];
        const analysis = matchFoods(suggestion.adaptedText);
        const matchedAllergies = allergies.filter(
          recorded =>
            canContainAllergen(foodKeys, recorded) ||
            findAllergenMatch(analysis, recorded)?.level === 'contains'
        );

        expect(matchedAllergies).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 3000 }
  );
});
