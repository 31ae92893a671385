import { parseRecipeText } from '@/domain/recipes/parsing/parseRecipeText';

function getIngredientTexts(text) {
  return parseRecipeText(text)
    .lines.filter(line => line.lineClass === 'ingredient')
    .map(line => line.text);
}

function getStepTexts(text) {
  return parseRecipeText(text).steps.map(step => step.text);
}

test.each([
  ['styled letters', '𝗜𝗻𝗴𝗿𝗲𝗱𝗶𝗲𝗻𝘁𝘀\n𝟯 𝗲𝗴𝗴𝘀\n75 g sugar'],
  ['check boxes on one line', '▢ 3 eggs ▢ 75 g sugar'],
  ['an emoji after its marker', 'You need 🛒\n3 eggs\n75 g sugar'],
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
  ['BUTTERCREAM', 'BUTTERCREAM'],
  ['Marinade', 'Marinade'],
  ['Carrot Topping', 'Carrot Topping'],
  ['\nChocolate sauce', 'Chocolate sauce'],
])('reads "%s" as a heading', (line, expected) => {
  const { lines } = parseRecipeText(`1 onion\n${line}\n1 carrot`);

  expect(lines[1]).toMatchObject({ text: expected, lineClass: 'heading' });
});

test.each([
  ['a blank line', 'Sunday special\n\n3 eggs\n1 leek', 'Sunday special'],
  ['a dish word', 'Banana muffins\n3 eggs', 'Banana muffins'],
  ['a yield', 'Pesto\nServes 4\n50 g basil', 'Pesto'],
  ['an ingredients marker', 'Custard\nIngredients\n3 eggs', 'Custard'],
  ['a listed food', 'Cauliflower cheese\n1 cauliflower\n100 g Cheddar', 'Cauliflower cheese'],
  ['a listed product of its food', 'Sesame noodles\n1 tbsp tahini\n1 leek', 'Sesame noodles'],
  ['a method below', 'Francesinha\n2 eggs\n1 leek\nFry them.', 'Francesinha'],
  ['the food that it is made from', 'Ice cream\n500 ml cream\n90 g sugar', 'Ice cream'],
  ['a list without amounts', 'Baked trout\nTrout\nLemon\nBake it whole.', 'Baked trout'],
  ['its main ingredient', 'Scrambled eggs\n3 eggs', 'Scrambled eggs'],
  ['title case, despite a number', 'Three Cheese Pizza\n\n1 tomato', 'Three Cheese Pizza'],
])('finds a title by %s', (_, text, expected) => {
  expect(parseRecipeText(text).title?.text).toBe(expected);
});

test.each([
  'Butter\n3 eggs',
  'Butter\n\n3 eggs',
  'Bread\n3 eggs',
  'Quandongs\n3 eggs',
  'Eggs\n1 tbsp mayonnaise',
  'Cheddar cheese\n1 leek',
])('keeps the first line of %j as an ingredient', text => {
  expect(getIngredientTexts(text)).toHaveLength(2);
});

test.each([
  ['a marker', '3 eggs\nMethod\nStep 1\nWhisk the eggs.\nStep 2\nCook gently.'],
  ['numbering', '3 eggs\n1. Whisk the eggs.\n2 Cook gently.'],
  ['verbs alone', '3 eggs\nWhisk the eggs.\nCook gently.'],
])('finds a method by %s', (_, text) => {
  expect(getStepTexts(text)).toEqual(['Whisk the eggs.', 'Cook gently.']);
});

test.each([
  ['Custard', '300 ml milk\n2 eggs'],
  ['Orange buttercream', '90 g butter\n180 g icing sugar'],
  ['Pastry cream', '300 ml milk\n2 eggs'],
  ['Yogurt dip', '150 g yogurt\n1 lime'],
  ['Egg wash', '1 egg\n1 tsp water'],
])('reads "%s" as a heading above the lines that make it', (heading, section) => {
  expect(parseRecipeText(`1 onion\n${heading}\n${section}`).lines[1].lineClass).toBe('heading');
});

test('reads a sentence that starts with a food as a step', () => {
  expect(getStepTexts('90 g lard\nCream lard and sugar.')).toEqual(['Cream lard and sugar.']);
});

test.each(['Cream cheese', 'Cream cheese.', 'Brown sugar', 'Drizzle of sesame oil'])(
  'does not read "%s" as a step',
  line => {
    expect(getIngredientTexts(`3 eggs\n${line}`)).toContain(line);
  }
);

test('keeps a sentence between two ingredients in the list', () => {
  const sentence = 'Lamb shoulder, or any other cut that is still on the bone.';

  expect(getIngredientTexts(`3 eggs\n${sentence}\n1 leek`)).toContain(sentence);
});

test('resumes the list at a measured ingredient after a method', () => {
  const text = '3 eggs\nMethod\nWhisk the eggs.\n50 g butter';

  expect(getIngredientTexts(text)).toEqual(['3 eggs', '50 g butter']);
});

test('keeps an introduction after the method', () => {
  const text = 'Soup\nLovely with cream\nIngredients\n1 leek\nMethod\nBoil it.';

  expect(getStepTexts(text)).toEqual(['Boil it.', 'Lovely with cream']);
});

test('returns no lines for blank text', () => {
  expect(parseRecipeText(' \n\n')).toMatchObject({ title: null, lines: [], steps: [] });
});

test.each(['Salt and pepper', 'Soy sauce', 'Parmesan', 'Olive Oil', 'Chopped Parsley'])(
  'does not read "%s" as a heading',
  line => {
    expect(getIngredientTexts(`1 onion\n${line}\n1 carrot\n1 leek`)).toContain(line);
  }
);

describe('wrapped lines', () => {
  test('joins the lines of a step', () => {
    const text =
      '1 leek\nSlice the leek thinly and fry it in olive\noil over a low heat for\n10 minutes.\nServe hot.';

    expect(getStepTexts(text)).toEqual([
      'Slice the leek thinly and fry it in olive oil over a low heat for 10 minutes.',
      'Serve hot.',
    ]);
  });

  test('joins the lines of an ingredient', () => {
    expect(getIngredientTexts('100 g unsalted\nbutter\n1 onion,\nfinely chopped')).toEqual([
      '100 g unsalted butter',
      '1 onion, finely chopped',
    ]);
  });

  test('joins a hyphenated word', () => {
    expect(getStepTexts('1 leek\nAdd the but-\nter and self-\nraising flour.')).toEqual([
      'Add the butter and self-raising flour.',
    ]);
  });

  test('does not join two foods into another', () => {
    expect(getIngredientTexts('100 g rice\nmilk')).toEqual(['100 g rice', 'milk']);
  });
});

test.each([
  ['Serves 4-6', { servingCount: 4, isItemYield: false }],
  ['Serves four', { servingCount: 4 }],
  ['Yield: 8 servings', { servingCount: 8, isItemYield: false }],
  ['Makes 24 cookies', { servingCount: 24, isItemYield: true }],
  ['Makes 500 ml', { servingCount: null }],
  ['Makes 2 pints', { servingCount: null }],
  ['Cook time: 1½ hours', { totalMinutes: 90 }],
  ['Total time: 1h30', { totalMinutes: 90 }],
  ['Ready in 45 mins - 1 hour', { totalMinutes: 60 }],
  ['Prep: 10 mins\nCook: 6-8 hours', { totalMinutes: 490 }],
  ['Total time: 1 hour 5 minutes', { totalMinutes: 65 }],
  ['Prep: 10 mins | Cook: 1 hr | Serves 2', { totalMinutes: 70, servingCount: 2 }],
  ['Prep time 10 min\nTotal time 45 min', { totalMinutes: 45 }],
])('reads the details of %j', (text, expected) => {
  expect(parseRecipeText(`Soup\n${text}\n1 leek`)).toMatchObject(expected);
});

test('reads a cooking time below the list as a step', () => {
  expect(getStepTexts('1 leek\nBake 20 minutes')).toEqual(['Bake 20 minutes']);
});

test('reads the names of the recipes that a page left out', () => {
  const text = 'Soup\nNot checked, also on this page: Garlic bread; Aioli\nIngredients\n1 leek';

  expect(parseRecipeText(text)).toMatchObject({
    uncheckedRecipeNames: ['Garlic bread', 'Aioli'],
    steps: [],
  });
});

describe('corrections', () => {
  test('turns a title into an ingredient', () => {
    const { title, lines } = parseRecipeText('Scrambled eggs\n3 eggs', {
      '1:Scrambled eggs': 'ingredient',
    });

    expect([title, lines[0].lineClass]).toEqual([null, 'ingredient']);
  });

  test('turns a replaced title into a heading', () => {
    const { title, lines } = parseRecipeText('Chapter one\n\nButter\n3 eggs', {
      '1:Butter': 'title',
    });

    expect([title.text, lines[0].lineClass]).toEqual(['Butter', 'heading']);
  });
});
