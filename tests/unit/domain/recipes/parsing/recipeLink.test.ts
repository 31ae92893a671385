import { isLinkText, parseRecipeLink } from '@/domain/recipes/parsing/recipeLink';

describe.each([
  'https://example.test/pie',
  ' HTTP://Example.test/pie\n',
  'example.test/pie',
  '<https://example.test/pie>',
  '\u200bhttps://example.test/pie',
  'Try this (https://example.test/pie).',
  'Chicken, leek, and bacon pie https://example.test/pie',
  'Best pie\nYou have to try this\nhttps://example.test/pie',
  'Only 100 g butter in this one! https://example.test/pie',
  '30 Minute Pie\r\nhttps://example.test/pie',
])('the text %j', text => {
  test('is detected as a link', () => {
    expect(isLinkText(text)).toBe(true);
  });

  test('is parsed to an https URL', () => {
    expect(parseRecipeLink(text)).toBe('https://example.test/pie');
  });
});

test.each(['pie', 'apple pie', 'https://', 'ftp://example.test/pie', 'mailto:jo@example.test'])(
  'rejects %j as a link',
  text => {
    expect(parseRecipeLink(text)).toBeNull();
  }
);

test.each([
  '1 tsp.salt',
  '100 g butter, 2 eggs, 50 g sugar https://example.test/pie',
  'Pie\n2 eggs\n1 leek\nhttps://example.test/pie',
])('treats %j as recipe text', text => {
  expect(isLinkText(text)).toBe(false);
});
