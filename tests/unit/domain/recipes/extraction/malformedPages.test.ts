import { extractRecipe } from '@/domain/recipes/extraction/extractRecipe';

import { HEADED_PAGE, MALFORMED_PAGE_BUILDERS, MICRODATA_SCOPE, PAGE_URL } from './pageFixtures';

const LIST_START = `${MICRODATA_SCOPE}<li itemprop="ingredients">3 eggs</li>`;

test.each([
  ['inside an ingredient', `${LIST_START}<li itemprop="ingredients">1 tbsp pea`],
  ['between two ingredients', `<html><head></head><body>${LIST_START}`],
])('refuses a page that is truncated %s', (_, html) => {
  expect(extractRecipe(html, PAGE_URL).status).toBe('truncated');
});

test('reads a minified page that omits its optional end tags', () => {
  expect(extractRecipe(`<html><title>Eggs</title>${HEADED_PAGE}`, PAGE_URL).status).toBe(
    'extracted'
  );
});

test.each([
  ['unescaped quotes', 'tooComplex'],
  ['unclosed properties', 'tooComplex'],
  ['nested tags', 'tooComplex'],
  ['unresolved image references', 'extracted'],
  ['unclosed h1 tags', 'extracted'],
] as const)('a page with thousands of %s has the status %s', (name, expected) => {
  expect(extractRecipe(MALFORMED_PAGE_BUILDERS[name](30_000), PAGE_URL).status).toBe(expected);
});
