import { stemSearchText } from '@/domain/recipes/saved/stemSearchText';

test.each([
  ['egg', 'eggs'],
  ['berry', 'berries'],
  ['tomato', 'tomatoes'],
  ['loaf', 'loaves'],
  ['cookie', 'cookies'],
  ['pie', 'pies'],
])('"%s" and "%s" each find the other', (singular, plural) => {
  expect(plural).toContain(stemSearchText(singular));
  expect(singular).toContain(stemSearchText(plural));
});
