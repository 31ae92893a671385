import { removeNumberEndings } from '@/domain/recipes/saved/stemSearchText';

test.each([
  ['egg', 'eggs'],
  ['berry', 'berries'],
  ['tomato', 'tomatoes'],
  ['loaf', 'loaves'],
  ['cookie', 'cookies'],
  ['pie', 'pies'],
])('"%s" and "%s" each find the other', (singular, plural) => {
  expect(plural).toContain(removeNumberEndings(singular));
  expect(singular).toContain(removeNumberEndings(plural));
});
