import { matchFoods } from '@/domain/foods/matchFoods';

import { getAllergens } from './getAllergens';

describe('recognition', () => {
  test.each([
    '2 large carrots, peeled and thinly sliced',
    '1 x 400g tin tomatoes',
    '1 ball mozzarella',
    'oil, for oiling the tray',
    '8 wooden skewers',
    'vanilla extract or paste',
    'water, to loosen the mixture',
    'salt, such as Zorblax',
    'potatoes, such as Zorblax or Quorblax',
    '3 Zorblax apples',
    "Uncle Zorblax's ham",
    'Zorblax® dinner rolls',
    'bacon (I like Zorblax)',
    '2 tablespons sugar',
    'Cheddar cheeese',
    'Toppings: cheese, chives',
    'hoisin glaze',
    'egg ladder',
    'flour (12% protein)',
    '4 tagliatelle nests',
    "1 tsp sugar (don't worry if you happen to miss it)",
  ])('recognizes %s', text => {
    expect(matchFoods(text).isRecognized).toBe(true);
  });

  test.each([
    ['2 tbsp Frobnitz sauce', 'Frobnitz sauce'],
    ['salt and zorblax', 'zorblax'],
    ['4 tbsp garlic sauce', 'sauce'],
    ['salt and red paste', 'paste'],
    ['6 coconut balls', 'balls'],
    ['creamy mushrooms', 'creamy'],
    ['marinated chicken', 'marinated'],
    ['rice and 花生', '花生'],
    ['rice and 🥜', '🥜'],
    ['1 cup Half Baked', '1 cup Half Baked'],
    ['cookies, such as Zorblax', 'Zorblax'],
    ['Zorblax chicken', 'Zorblax'],
    ["Hunter's chicken", "Hunter's"],
    ['1 pint Zorblax® vanilla', 'Zorblax'],
    ['chicken with the sauce', 'sauce'],
    ['constructor', 'constructor'],
  ])('marks the unknown part of %s', (text, expectedText) => {
    const { isRecognized, unrecognizedSpans } = matchFoods(text);

    expect(isRecognized).toBe(false);
    expect(unrecognizedSpans.map(span => text.slice(span.start, span.end))).toEqual([expectedText]);
  });

  test('does not recognize empty text', () => {
    expect(matchFoods('').isRecognized).toBe(false);
  });
});

describe('near misses', () => {
  test.each([
    ['mozarella', 'milk'],
    ['mlik', 'milk'],
    ['eggg', 'egg'],
    ['pistacios', 'treeNuts'],
    ['mayonaise', 'egg'],
    ['wheatstarch', 'gluten'],
    ['lanternfish', 'fish'],
    ['eggpowder', 'egg'],
    ['eanuts', 'peanut'],
  ])('%s is possible %s', (text, key) => {
    expect(getAllergens(text).possible).toContain(key);
  });

  test('leave the line unrecognized', () => {
    expect(matchFoods('mozarella').isRecognized).toBe(false);
  });
});

describe('an ingredient without its noun', () => {
  test.each(['2 whites, whisked with sugar', '100 g red, shaved over the pears'])(
    'is unrecognized in "%s"',
    text => {
      expect(matchFoods(text).isRecognized).toBe(false);
    }
  );

  test.each(['4 bone-in chicken thighs', '1 in piece ginger'])('is not found in "%s"', text => {
    expect(matchFoods(text).isRecognized).toBe(true);
  });
});
