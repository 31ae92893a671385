import { readFileSync } from 'node:fs';

import { createFoodTable, FOOD_TABLE_PATH } from '../../../../scripts/foodTable';

const lines = createFoodTable().split('\n');

test('the committed table equals the output of `npm run generate:food-table`', () => {
  expect(readFileSync(FOOD_TABLE_PATH, 'utf8').split(/\r?\n/)).toEqual(lines);
});

test.each([
  ['the member of an allergen group', 'marzipan,tree nuts (almond),egg,'],
  ['inherited allergens', 'bagel,gluten (wheat),"milk, egg, gluten (barley), soy, sesame",'],
  ['foods outside the 14 common allergens', 'hummus,sesame,,chickpea,"garlic, lemon",'],
  ['the allergens that a general term covers', 'shellfish,,"crustaceans, molluscs",'],
])('a row lists %s', (_, prefix) => {
  expect(lines.filter(line => line.startsWith(prefix))).toHaveLength(1);
});
