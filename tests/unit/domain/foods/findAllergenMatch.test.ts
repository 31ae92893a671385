import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';

import { createCustomAllergen } from './createAllergen';

const findMatch = (text, allergenName) =>
  findAllergenMatch(matchFoods(text), createCustomAllergen(allergenName));

test.each([
  ['cashew cream', 'cashew'],
  ['frozen peas', 'legumes'],
  ['pea protein', 'pea'],
  ['polenta', 'corn'],
  ['ketchup', 'tomato'],
  ['mussels', 'shellfish'],
  ['spelt', 'wheat'],
  ['banana bread', 'banana'],
  ['almond thins', 'almond'],
  ['chicken stock cube', 'chicken'],
  ['mango pickle', 'mango'],
  ['tikka masala', 'milk'],
  ['flan case', 'wheat'],
  ['caramel slice', 'wheat'],
  ['cream of broccoli soup', 'wheat'],
  ['white cooking chocolate', 'milk'],
  ['ranch dressing', 'egg'],
  ['everything bagel', 'sesame'],
  ['Japanese seven spice', 'sesame'],
  ['seafood mix', 'prawn'],
  ['dry rosé', 'sulphites'],
])('%s contains %s', (text, allergenName) => {
  expect(findMatch(text, allergenName)).toMatchObject({ level: 'contains' });
});

test.each([
  ['pears', 'pea'],
  ['peanuts', 'pea'],
  ['almonds', 'cashew'],
  ['coconut', 'tree nuts'],
  ['salmon', 'shellfish'],
  ['olive oil', 'sunflower'],
  ['rose petals', 'sulphites'],
])('%s does not match %s', (text, allergenName) => {
  expect(findMatch(text, allergenName)).toBeNull();
});

test.each([
  ['stock', 'celery', 'brandDependent'],
  ['nuts', 'cashew', 'generalTerm'],
  ['gluten', 'wheat', 'generalTerm'],
  ['mixed berries', 'strawberry', 'generalTerm'],
  ['mozarella', 'milk', 'nearMiss'],
  ['vegan cheese', 'coconut', 'imitation'],
  ['vegan cheese', 'cashew', 'imitation'],
  ['granola', 'cashew', 'brandDependent'],
  ['1 cup rosé', 'sulphites', 'brandDependent'],
  ['eggplant Parmesan', 'wheat', 'brandDependent'],
])('%s is possible for %s with the reason %s', (text, allergenName, reason) => {
  expect(findMatch(text, allergenName)).toMatchObject({ level: 'possible', reason });
});

describe.each([
  ['lupin', 'peanut'],
  ['pistachio', 'cashew'],
  ['pink peppercorn', 'cashew'],
  ['pecan', 'walnut'],
  ['barley', 'wheat'],
  ['rye', 'wheat'],
  ['chickpea', 'pea'],
  ['lentil', 'pea'],
  ['aquafaba', 'pea'],
  ["sheep's milk", "goat's milk"],
  ['quail egg', 'duck egg'],
  ['salmon', 'cod'],
  ['squid', 'prawn'],
])('%s and %s', (first, second) => {
  test.each([
    [first, second],
    [second, first],
  ])('%s is a close relative for an allergy to %s', (text, allergenName) => {
    expect(findMatch(text, allergenName)).toMatchObject({
      level: 'possible',
      reason: 'closeRelative',
    });
  });
});

test('returns only the definite causes of a definite match', () => {
  expect(findMatch('margarine or butter', 'milk')).toMatchObject({
    foodKeys: ['butter'],
    spans: [{ start: 13, end: 19 }],
  });
});

test('matches an unresolved term as a whole word', () => {
  expect(findMatch('2 Zorblaxes', 'zorblax')).toMatchObject({
    level: 'contains',
    spans: [{ start: 2, end: 11 }],
  });
});

test('does not match an unresolved term inside a word', () => {
  expect(findMatch('zorblaxite', 'zorblax')).toBeNull();
});
