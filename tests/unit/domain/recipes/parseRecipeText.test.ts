import { getParsedRecipe, parseRecipeText } from '@/domain/recipes/parseRecipeText';

function getIngredientTexts(text) {
  return parseRecipeText(text)
    .lines.filter(line => !line.isHeading)
    .map(line => line.text);
}

test.each([
  ['blank lines', '\n3 eggs\n\n\n75 g sugar\n\n'],
  ['CRLF line endings', '3 eggs\r\n75 g sugar\r\n'],
  ['a byte order mark', '\ufeff3 eggs\n75 g sugar'],
  ['tabs and non-breaking spaces', '\t3\teggs\n75\u00a0g  sugar '],
  ['bullets', '- 3 eggs\n• 75 g sugar'],
  ['check boxes', '▢3 eggs\n- [ ] 75 g sugar'],
  ['emoji', '🥚 3 eggs\n✅ 75 g sugar'],
  ['numbering', '1. 3 eggs\n2) 75 g sugar'],
  ['an ingredients marker', 'INGREDIENTS\n-----\n3 eggs\n75 g sugar'],
  ['one comma-separated line', '3 eggs, 75 g sugar'],
  ['one line with a marker', 'Ingredients: 3 eggs; 75 g sugar'],
  ['one line joined by "and"', '3 eggs and 75 g sugar'],
  ['one line joined by "plus"', '3 eggs plus 75 g sugar'],
])('reads a list with %s', (_, text) => {
  expect(getIngredientTexts(text)).toEqual(['3 eggs', '75 g sugar']);
});

test.each([
  '80 g butter, softened',
  '0,5 l milk',
  '1 cup plus 2 tbsp flour',
  '50 g butter, plus 1 tsp for the tin',
  '100 g nuts (almonds, pecans)',
])('keeps "%s" as one ingredient', text => {
  expect(getIngredientTexts(text)).toEqual([text]);
});

test.each([
  ['2 cupsflour', '2 cups flour'],
  ['1 cupsoy milk', '1 cup soy milk'],
  ['6 cupcakes', '6 cupcakes'],
  ['1 goat chop', '1 goat chop'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(getIngredientTexts(text)).toEqual([expected]);
});

test('keeps a preparation with its ingredient in a comma-separated line', () => {
  expect(getIngredientTexts('1 onion, finely chopped, milk')).toEqual([
    '1 onion, finely chopped',
    'milk',
  ]);
});

test.each([
  ['Sauce:', 'Sauce'],
  ['For the topping', 'For the topping'],
  ['## Filling', 'Filling'],
  ['Serves 4', 'Serves 4'],
])('reads "%s" as a heading', (line, expected) => {
  const { lines } = parseRecipeText(`1 onion\n${line}\n1 carrot`);

  expect(lines[1]).toEqual({ text: expected, isHeading: true });
});

test.each([
  ['a blank line', 'Sunday special\n\n3 eggs\n1 leek', 'Sunday special'],
  ['a dish word', 'Banana muffins\n3 eggs', 'Banana muffins'],
  ['a yield', 'Pesto\nServes 4\n50 g basil', 'Pesto'],
  ['an ingredients marker', 'Custard\nIngredients\n3 eggs', 'Custard'],
  ['its main ingredient', 'Scrambled eggs\n3 eggs', 'Scrambled eggs'],
  ['title case, despite a number', 'Three Cheese Pizza\n\n1 tomato', 'Three Cheese Pizza'],
])('finds a title by %s', (_, text, expected) => {
  expect(parseRecipeText(text).title).toBe(expected);
});

test.each(['Butter\n3 eggs', 'Butter\n\n3 eggs', 'Bread\n3 eggs', 'Quandongs\n3 eggs'])(
  'keeps the first line of %j as an ingredient',
  text => {
    expect(getIngredientTexts(text)).toHaveLength(2);
  }
);

test.each([
  ['a marker', '3 eggs\nMethod\nStep 1\nWhisk the eggs.\nStep 2\nCook gently.'],
  ['numbering', '3 eggs\n1. Whisk the eggs.\n2 Cook gently.'],
  ['verbs alone', '3 eggs\nWhisk the eggs.\nCook gently.'],
])('finds a method by %s', (_, text) => {
  expect(parseRecipeText(text).steps).toEqual(['Whisk the eggs.', 'Cook gently.']);
});

test.each(['Cream cheese', 'Brown sugar', 'Drizzle of sesame oil'])(
  'does not read "%s" as a step',
  line => {
    expect(getIngredientTexts(`3 eggs\n${line}`)).toContain(line);
  }
);

test('resumes the list at a measured ingredient after a method', () => {
  const text = '3 eggs\nMethod\nWhisk the eggs.\n50 g butter';

  expect(getIngredientTexts(text)).toEqual(['3 eggs', '50 g butter']);
});

test('keeps an introduction after the method', () => {
  const text = 'Soup\nLovely with cream\nIngredients\n1 leek\nMethod\nBoil it.';

  expect(parseRecipeText(text).steps).toEqual(['Boil it.', 'Lovely with cream']);
});

test('returns no lines for blank text', () => {
  expect(parseRecipeText(' \n\n')).toMatchObject({ title: null, lines: [], steps: [] });
});

describe('getParsedRecipe', () => {
  test('returns the cached result for the same text', () => {
    expect(getParsedRecipe('3 eggs')).toBe(getParsedRecipe('3 eggs'));
  });

  test('parses again when the text changes', () => {
    getParsedRecipe('3 eggs');

    expect(getParsedRecipe('1 leek')).toEqual(parseRecipeText('1 leek'));
  });
});
