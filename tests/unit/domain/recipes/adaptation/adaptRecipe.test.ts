import * as fc from 'fast-check';

import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';

import { adaptText, checkText } from '../swapFixtures';

const MILK_AND_EGG = ['milk', 'egg'];

function adaptLine(line, allergies = MILK_AND_EGG, settings = {}) {
  return adaptText(line, allergies, settings).lines.join('\n');
}

describe('one part', () => {
  test.each([
    [
      'keeps a purpose',
      '100 ml milk, plus extra for brushing',
      '100 ml oat drink, plus extra for brushing',
    ],
    [
      'keeps a purpose that names a food',
      '3 tbsp milk, to thin the icing',
      '3 tbsp oat drink, to thin the icing',
    ],
    [
      'replaces the food in a purpose',
      '100 ml milk, plus extra milk to serve',
      '100 ml oat drink, plus extra oat drink to serve',
    ],
    [
      'keeps a preparation that applies',
      '50 g Cheddar, grated',
      '50 g coconut-based cheese, grated',
    ],
    ['keeps a temperature', '200 ml warm milk', '200 ml oat drink, warm'],
    ['drops an alternative', '100 ml milk or cream', '100 ml oat drink'],
    ['keeps a label without a colon', 'For the sauce 80 ml milk', 'For the sauce 80 ml oat drink'],
    [
      'keeps a further handful',
      '50 g Cheddar, plus a handful to top',
      '50 g coconut-based cheese, plus a handful to top',
    ],
    ['keeps a condition', '2 tbsp milk, if it is stiff', '2 tbsp oat drink, if it is stiff'],
    ['keeps a portion', '50 ml milk per person', '50 ml oat drink, per person'],
    ['keeps a bracketed label', '(For the top) 80 ml milk', '(For the top) 80 ml oat drink'],
    ['adds millilitres to litres', '1 l 300 ml milk', '1.3 litres oat drink'],
    ['keeps three terms', '1 cup + 2 tbsp + 1 tsp milk', '1 cup plus 2 tbsp plus 1 tsp oat drink'],
    ['adds grams to kilograms', '1 kg 200 g yogurt', '1.2 kg plain soya yogurt'],
    ['keeps a label', 'For the sauce: 80ml milk', 'For the sauce: 80 ml oat drink'],
    [
      'reads a food through its description',
      '100 g vanilla fat-free yogurt',
      '100 g plain soya yogurt',
    ],
    ['reads a thousands separator', '1.500 ml milk', '1500 ml oat drink'],
    [
      'keeps an added spoon',
      '1/2 cup (120 ml) plus 1 tbsp milk',
      '½ cup (120 ml) plus 1 tbsp oat drink',
    ],
    ['keeps a subtracted spoon', '2 cups less 3 tablespoons milk', '2 cups minus 3 tbsp oat drink'],
    [
      'keeps a spoon subtracted after the food',
      '2 cups milk, minus 3 tbsp',
      '2 cups oat drink, minus 3 tbsp',
    ],
    [
      'keeps a spoon added to a weight',
      '100 g + 1 tbsp yogurt',
      '100 g plus 1 tbsp plain soya yogurt',
    ],
  ])('%s', (_, line, expected) => {
    expect(adaptLine(line)).toBe(expected);
  });
});

describe('several parts', () => {
  test.each([
    [
      'another food',
      '1 tsp saffron soaked in 2 tbsp milk',
      '1 tsp saffron soaked in 2 tbsp oat drink',
    ],
    [
      'a further amount',
      '300 ml milk, plus 40 ml for the top',
      '300 ml oat drink, plus 40 ml oat drink, for the top',
    ],
    [
      'a further amount in brackets',
      '300 ml milk (plus 40 ml)',
      '300 ml oat drink (plus 40 ml oat drink)',
    ],
    [
      'a further count with its own role',
      '1 egg, plus one more, to glaze',
      '1 tbsp ground flaxseed + 3 tbsp water, plus 2 tbsp unsweetened soya drink, to glaze',
    ],
    [
      'whites without their noun',
      '1 egg + 3 whites',
      '1 tbsp ground flaxseed + 3 tbsp water + 2 tbsp ground flaxseed + 6 tbsp water',
    ],
    [
      'two allergens',
      '50 ml milk + 50 g mayonnaise',
      '50 ml oat drink + 50 g egg-free soya mayonnaise',
    ],
    [
      'a further amount with an adjective',
      '90 ml milk, plus 20 ml cold',
      '90 ml oat drink, plus 20 ml oat drink',
    ],
    [
      'an extra amount after a comma',
      '90 ml milk, 20 ml extra to serve',
      '90 ml oat drink, 20 ml oat drink, to serve',
    ],
    [
      'a further amount after "and"',
      '90 ml milk (and 20 ml)',
      '90 ml oat drink (and 20 ml oat drink)',
    ],
    ['a shared amount', '90 ml each milk and water', '90 ml oat drink and 90 ml water'],
    [
      'another egg',
      '1 egg, plus another for egg wash',
      '1 tbsp ground flaxseed + 3 tbsp water, plus 2 tbsp unsweetened soya drink, for brushing',
    ],
    ['a glaze, as one', '1 egg beaten with milk', '2 tbsp unsweetened soya drink'],
    [
      'a separated egg, as two',
      '3 eggs, separated',
      '6 tbsp aquafaba (chickpea water) for the whites, plus 4 tbsp blended silken tofu for the yolks',
    ],
  ])('swaps a line with %s', (_, line, expected) => {
    expect(adaptLine(line)).toBe(expected);
  });

  test('keeps the warning of a part that has no substitute', () => {
    const [line] = adaptRecipe(checkText('50 ml milk + 1 tbsp egg powder', MILK_AND_EGG)).lines;

    expect(new Set(line.warnings.map(warning => warning.allergen.allergenKey))).toEqual(
      new Set(['egg'])
    );
  });

  test('does not warn about a purpose that names the dish', () => {
    const { lines } = checkText('150 g flour\n2 tsp oil, for cooking the waffles', MILK_AND_EGG);

    expect(lines[1].warnings).toEqual([]);
  });
});

describe('scaling', () => {
  test.each([
    ['a substitute', '200 ml milk', 1.5, '300 ml oat drink'],
    ['a plain line to a measurable amount', '1/4 cup sugar', 0.5, '2 tbsp sugar'],
    ['the count of a package', '1 (400 g) can tomatoes', 2, '2 × 400 g cans tomatoes'],
    ['a unit with its modifiers', '1 firmly packed cup sugar', 2, '2 firmly packed cups sugar'],
    ['a count to a plural', '1 potato, diced', 2, '2 potatoes, diced'],
    ['a count to a singular', '2 bay leaves', 0.5, '1 bay leaf'],
    ['an amount after the name', 'Sugar: 60 g', 2, 'Sugar: 120 g'],
    [
      'a further amount',
      '100 g sugar, plus 20 g for the top',
      2,
      '200 g sugar, plus 40 g for the top',
    ],
    ['an equivalent after the food', '200 g sugar (1 cup)', 0.5, '100 g sugar (½ cup)'],
    ['the weight of a portion', '1 stick lard (115 g)', 2, '2 sticks lard (230 g)'],
    ['an estimate', '2 onions, about 300 g', 2, '4 onions, about 600 g'],
    ['an alternative', '2 tsp thyme or 1 tsp dried', 0.5, '1 tsp thyme or ½ tsp dried'],
    ['a subtraction', '2 cups milk, minus 1 tbsp', 2, '4 cups oat drink, minus 2 tbsp'],
    ['a count, but not its package size', '1 can beans (400 g)', 2, '2 cans beans (400 g)'],
    ['a count, but not its item size', '2 leeks (about 90 g each)', 2, '4 leeks (about 90 g each)'],
    [
      'a count, but not a size before its food',
      '2 whole 3 lb chickens',
      2,
      '4 whole 3 lb chickens',
    ],
    ['a weight, but not its grade', '1 lb beef (80/20)', 2, '2 lb beef (80/20)'],
    ['a volume, but not its temperature', '1 cup water (40C)', 2, '2 cups water (40C)'],
    ['a total, but not its share', '4 pears (one per person)', 2, '8 pears (one per person)'],
    ['an unrecognized line', '2 tbsp zorblax', 2, '4 tbsp zorblax'],
  ])('scales %s', (_, line, scale, expected) => {
    expect(adaptLine(line, MILK_AND_EGG, { scale })).toBe(expected);
  });

  test.each([
    ['14 pasta tubes (8 oz)', '28 pasta tubes (16 oz)'],
    ['12 sheets lasagne (250 g)', '24 sheets lasagne (500 g)'],
    ['6 potatoes (1 kg)', '12 potatoes (2 kg)'],
    ['4 steaks (600 g total)', '8 steaks (1200 g total)'],
    ['1 bunch parsley (30 g)', '2 bunches parsley (60 g)'],
    ['200 g pork (marinate with 2 tbsp soy sauce)', '400 g pork (marinate with 4 tbsp soy sauce)'],
    [
      '2 steaks (rub with 1 tsp of coarse salt and 10 g sugar)',
      '4 steaks (rub with 2 tsp of coarse salt and 20 g sugar)',
    ],
    ['Lettuce (toss with 1 tbsp oil)', 'Lettuce (toss with 2 tbsp oil)'],
    ['2 tbsp lemon juice (from 1 lemon)', '4 tbsp lemon juice (from 2 lemons)'],
  ])('doubles the total or the amount of food in "%s"', (line, expected) => {
    expect(adaptLine(line, ['sesame'], { scale: 2 })).toBe(expected);
  });

  test.each([
    ['4 steaks (6 oz)', '8 steaks (6 oz [not scaled])'],
    ['4 lobsters (2 lb)', '8 lobsters (2 lb [not scaled])'],
    ['4 steaks (I use 6 oz sirloins)', '8 steaks (I use 6 oz [not scaled] sirloins)'],
    ['200 g beans (from a 400 g tin)', '400 g beans (from a 400 g [not scaled] tin)'],
    ['3 carrots (200 g)', '6 carrots (200 g [not scaled])'],
    ['100 g sugar (keep 2 tbsp aside)', '200 g sugar (keep 2 tbsp [not scaled] aside)'],
    ['Oil, for frying (about 500 ml)', 'Oil, for frying (about 500 ml [not scaled])'],
  ])('marks the ambiguous amount in "%s"', (line, expected) => {
    expect(adaptLine(line, MILK_AND_EGG, { scale: 2 })).toBe(expected);
    expect(adaptLine(line)).toBe(line);
  });

  test.each([
    ['2 cups rice (use 1 tsp salt for every 2 cups water)', '4 cups'],
    ['2 cups flour (such as type 55 flour)', '4 cups'],
  ])('keeps the ratio or the grade in "%s"', (line, expectedAmount) => {
    expect(adaptLine(line, MILK_AND_EGG, { scale: 2 })).toBe(
      line.replace('2 cups', expectedAmount)
    );
  });

  test.each([
    ['60 g rice per person', '60 g rice per person'],
    ['50 ml milk per person', '50 ml oat drink, per person'],
  ])('does not scale "%s"', (line, expected) => {
    expect(adaptLine(line, MILK_AND_EGG, { scale: 2 })).toBe(expected);
  });
});

describe('kitchens', () => {
  test.each([
    ['uk', '1 tbsp cornflour'],
    ['us', '1 tbsp cornstarch'],
    ['australia', '1 tbsp maize cornflour'],
  ])('names the starch for %s', (kitchen, expected) => {
    expect(adaptLine('2 tbsp flour', ['gluten'], { kitchen })).toBe(expected);
  });

  test('measures 60 ml as three Australian tablespoons', () => {
    expect(adaptLine('2 egg whites, whipped', ['egg'], { kitchen: 'australia' })).toMatch(
      /^3 tbsp aquafaba/
    );
  });

  test.each([
    ['australia', '1 tbsp cornflour', 'possible'],
    ['australia', '1 tbsp maize cornflour', 'noMatch'],
    ['uk', '1 tbsp cornflour', 'noMatch'],
  ])('in %s "%s" is %s for gluten', (kitchen, line, expected) => {
    expect(checkText(line, ['gluten'], { kitchen }).lines[0].state).toBe(expected);
  });
});

describe('advice', () => {
  test.each([
    [
      'Cheese soufflé\nIngredients\n2 eggs',
      ['egg'],
      { kind: 'dependentDish', dishName: 'soufflé', foodKey: 'egg' },
    ],
    ['Cheese soufflé\nIngredients\n2 eggs\n50 g cheese', ['milk'], null],
    ['Pound cake\nIngredients\n5 eggs\n250 g flour', ['egg'], { kind: 'manyEggs', eggCount: 5 }],
    ['Pound cake\nIngredients\n3 eggs\n1 egg, to glaze\n250 g flour', ['egg'], null],
  ])('for %j with %j is %j', (text, allergies, expected) => {
    expect(adaptRecipe(checkText(text, allergies)).advice).toEqual(expected);
  });
});

test('leaves no allergen in the unmarked text of any line or step', async () => {
  const food = fc.constantFrom(
    'butter',
    'milk',
    'eggs',
    'egg yolks',
    'cream',
    'Parmesan',
    'whey',
    'sugar'
  );
  const createText = templates =>
    fc
      .tuple(fc.constantFrom(...templates), food, food)
      .map(([template, first, second]) => template.replace('X', first).replace('Y', second));
  const line = createText([
    '50 g X',
    '50 g X or Y',
    '50 g X + 20 g Y',
    'X and Y',
    '2 X, plus extra Y',
    '50 g X (or Y), for the Y',
    '1 cup X mixed with Y',
  ]);
  const step = createText([
    'Add the X and Y to the pan.',
    'Whisk X and Y together.',
    'Serve with X or Y.',
    'Stir 2 tbsp of the melted X into the Y mixture.',
    'Pour in X, Y and salt.',
  ]);

  await fc.assert(
    fc.property(
      fc.array(line, { minLength: 1, maxLength: 3 }),
      fc.array(step, { maxLength: 3 }),
      (lines, steps) => {
        const adapted = adaptRecipe(
          checkText(['Ingredients', ...lines, 'Method', ...steps].join('\n'), MILK_AND_EGG)
        );
        const unmarkedTexts = [...adapted.lines, ...adapted.steps].flatMap(({ segments }) =>
          segments.filter(segment => !segment.mark)
        );

        expect(
          unmarkedTexts.flatMap(({ text }) => findCommonAllergens(matchFoods(text)).contains)
        ).toEqual([]);
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});
