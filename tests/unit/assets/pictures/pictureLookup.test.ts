import { PICTURES } from '@/assets/pictures';
import {
  getAllergenPicture,
  getFoodPicture,
  getFoodTextPicture,
} from '@/assets/pictures/pictureLookup';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

test('each common allergen has a distinct picture', () => {
  const bodies = COMMON_ALLERGEN_KEYS.map(
    allergenKey => PICTURES[getAllergenPicture({ allergenKey, customName: null })].body
  );

  expect(new Set(bodies).size).toBe(COMMON_ALLERGEN_KEYS.length);
});

test.each([
  ['cashew', 'cashew'],
  ['salmon', 'fish'],
  ['tahini', 'sesame'],
  ['peanutButter', 'peanut'],
  ['almondDrink', 'almond'],
  ['buckwheat', 'genericFood'],
] as const)('the catalog food %s has the picture %s', (foodKey, expected) => {
  expect(getFoodPicture(foodKey)).toBe(expected);
});

test.each([
  ['Wheat', 'wheat'],
  ['kiwi fruit', 'kiwi'],
  ['Cashews', 'cashew'],
  ['cashew and pistachio', 'treeNuts'],
  ['kiwi and egg', 'genericFood'],
  ['latex gloves', 'genericFood'],
])('the custom allergen "%s" has the picture %s', (customName, expected) => {
  expect(getAllergenPicture({ allergenKey: 'custom', customName })).toBe(expected);
});

test.each([
  ['Mashed banana', 'banana'],
  ['Peanut flour', 'peanut'],
  ['Rice with salmon', 'fish'],
  ['', 'genericFood'],
])('the text "%s" has the picture %s', (text, expected) => {
  expect(getFoodTextPicture(text)).toBe(expected);
});

test('a free-from food does not have the picture of the excluded allergen', () => {
  expect(getFoodTextPicture('egg-free mayonnaise')).not.toBe('egg');
});
