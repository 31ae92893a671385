import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { suggestFoodNames } from '@/domain/foods/suggestFoods';

import { createCustomAllergen } from './createAllergen';

test.each([
  ['ki', 'Kiwi'],
  [' CASHEWS', 'Cashew'],
  ['pea', 'Pea'],
  ['nut', 'Nuts'],
  ['zucc', 'Zucchini'],
  ['strawbery', 'Strawberry'],
])('for %j suggests %s first', (query, name) => {
  expect(suggestFoodNames(query, 5)[0]).toBe(name);
});

test('does not suggest a dish', () => {
  expect(suggestFoodNames('pesto', 5)).toEqual([]);
});

test('suggests nothing for a blank query', () => {
  expect(suggestFoodNames('  ', 5)).toEqual([]);
});

test('returns at most `limit` names', () => {
  expect(suggestFoodNames('c', 3)).toHaveLength(3);
});

test('suggests only names that resolve', () => {
  const names = [...'abcdefghijklmnopqrstuvwxyz'].flatMap(letter => suggestFoodNames(letter, 500));

  expect(
    names.flatMap(name => resolveAllergen(createCustomAllergen(name)).unresolvedTerms)
  ).toEqual([]);
});
