import { canContainAllergen, getCommonAllergens } from '@/domain/foods/screenFoods';

import { createCommonAllergen, createCustomAllergen } from './createAllergen';

test.each([
  ['cashewCheese', 'Cashews'],
  ['pistachio', 'cashew'],
  ['nuts', 'cashew'],
  ['coconutAminos', 'coconut'],
  ['aquafaba', 'pea'],
  ['glutenFreeFlour', 'rice'],
  ['goatMilk', 'dairy'],
  ['duckEgg', 'egg'],
  ['oatDrink', 'coeliac'],
  ['glutenFreeOats', 'oats'],
])('%s can contain %s', (key, allergenName) => {
  expect(canContainAllergen(['water', key], createCustomAllergen(allergenName))).toBe(true);
});

test.each([
  ['coconutMilk', 'milk'],
  ['glutenFreeOats', 'gluten'],
  ['sunflowerSeedButter', 'peanut'],
])('%s cannot contain %s', (key, allergenKey) => {
  expect(canContainAllergen([key], createCommonAllergen(allergenKey))).toBe(false);
});

test('does not list an allergen as possible when another food contains it', () => {
  expect(getCommonAllergens(['tofu', 'darkChocolate'])).toEqual({
    contains: ['soy'],
    possible: ['milk'],
  });
});
