import { findSizeProblem } from '@/domain/recipes/parsing/recipeLimits';

test.each([
  ['300 double-spaced lines', '1 egg\r\n\r\n'.repeat(300), null],
  ['301 lines', '1 egg\n'.repeat(301), 'tooManyLines'],
  ['301 ingredients on one line', '1 egg, '.repeat(301), 'tooManyLines'],
  ['100,001 characters', 'a'.repeat(100_001), 'tooManyCharacters'],
])('classifies the size of %s', (_, text, expected) => {
  expect(findSizeProblem(text)).toBe(expected);
});
