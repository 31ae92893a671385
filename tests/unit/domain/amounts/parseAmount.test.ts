import { parseAmount } from '@/domain/amounts/parseAmount';

describe('quantity, unit and name', () => {
  test.each([
    ['an integer and a unit', '120 g plain flour', 120, 'g', 'plain flour'],
    ['a unit without a space', '175g soft butter', 175, 'g', 'soft butter'],
    ['a repeating fraction', '2/3 cup cream', 2 / 3, 'cup', 'cream'],
    ['a mixed vulgar fraction', '1¼ tsp salt', 1.25, 'tsp', 'salt'],
    ['a mixed fraction', '1 1/2 cups oats', 1.5, 'cup', 'oats'],
    ['a hyphenated mixed fraction', '1-1/2 cups oats', 1.5, 'cup', 'oats'],
    ['a mixed fraction with "and"', '2 and 1/4 cups flour', 2.25, 'cup', 'flour'],
    ['a decimal comma', '0,75 l stock', 0.75, 'l', 'stock'],
    ['a thousands separator', '1,200 g potatoes', 1200, 'g', 'potatoes'],
    ['a leading bullet', '• ¾ cup rice flour', 0.75, 'cup', 'rice flour'],
    ['a number word', 'Three eggs', 3, null, 'eggs'],
    ['a fraction in words', 'half a cup of yogurt', 0.5, 'cup', 'yogurt'],
    ['a mixed fraction in words', 'one and a half cups milk', 1.5, 'cup', 'milk'],
    ['a fraction after the unit', 'a cup and a half of milk', 1.5, 'cup', 'milk'],
    ['a fraction of the next food', '1 cup and half an onion', 1, 'cup', 'and half an onion'],
    ['a numerator in words', 'three quarters of a cup of milk', 0.75, 'cup', 'milk'],
    ['a hyphenated fraction in words', 'two-thirds cup milk', 2 / 3, 'cup', 'milk'],
    ['a dozen', 'half a dozen eggs', 6, null, 'eggs'],
    ['an article', 'a knob of butter', 1, 'knob', 'butter'],
    ['a size word', '2 heaped tablespoons cocoa', 2, 'tbsp', 'cocoa'],
    ['a shape word', '2 plump cloves garlic', 2, 'clove', 'garlic'],
    ['an adverb', '2 lightly packed cups spinach', 2, 'cup', 'spinach'],
    ['a hyphenated modifier', '1 well-heaped tbsp butter', 1, 'tbsp', 'butter'],
    ['a food before a unit word', '2 celery sticks', 2, null, 'celery sticks'],
    ['a modifier without a unit', '2 extra large eggs', 2, null, 'extra large eggs'],
    ['a capital T', '2 T sugar', 2, 'tbsp', 'sugar'],
    ['a lower-case t', '2 t sugar', 2, 'tsp', 'sugar'],
    ['full stops', '4 fl. oz. cream', 4, 'fl oz', 'cream'],
    ['upper case', '200 ML MILK', 200, 'ml', 'MILK'],
    ['non-breaking spaces', '50\u00a0g\u00a0cheddar', 50, 'g', 'cheddar'],
    ['pounds and ounces', '1lb 4oz apples', 1.25, 'lb', 'apples'],
    ['a sum', '1 cup plus 2 tbsp flour', 1.125, 'cup', 'flour'],
    ['an amount after a colon', 'Butter: 60 g', 60, 'g', 'Butter'],
    ['an amount after the name', 'milk 150ml', 150, 'ml', 'milk'],
    ['a multiplier after the name', 'eggs x3', 3, null, 'eggs'],
    ['a container after the measure', '400g tin of chickpeas', 400, 'g', 'chickpeas'],
    ['a unit word that is the food', '1 tsp cloves', 1, 'tsp', 'cloves'],
  ])('reads %s', (_, line, quantity, unit, name) => {
    expect(parseAmount(line)).toMatchObject({
      amount: { quantity: expect.closeTo(quantity, 5), quantityMax: null, unit },
      name,
    });
  });
});

test.each(['2-3 tbsp oil', '2 – 3 tbsp oil', '2 to 3 tbsp oil', '2 tbsp-3 tbsp oil'])(
  'reads the range in "%s"',
  line => {
    expect(parseAmount(line).amount).toMatchObject({ quantity: 2, quantityMax: 3, unit: 'tbsp' });
  }
);

test.each(['½ cup (120 ml) cream', '½ cup/120ml cream', '½ cup (about 120 ml) cream'])(
  'reads the second unit in "%s"',
  line => {
    expect(parseAmount(line)).toMatchObject({
      amount: { unit: 'cup', secondaryAmount: { quantity: 120, unit: 'ml' } },
      name: 'cream',
    });
  }
);

test.each([
  '2 (12 oz) cans evaporated milk',
  '2 x 12oz tins evaporated milk',
  'two 12-ounce cans evaporated milk',
  '2 cans (12 ounces each) evaporated milk',
  '2 - 12 oz cans evaporated milk',
])('reads the package size in "%s"', line => {
  expect(parseAmount(line)).toMatchObject({
    amount: { quantity: 2, unit: 'can', packageSize: { quantity: 12, unit: 'oz' } },
    name: 'evaporated milk',
  });
});

test.each([
  'salt, to taste',
  '2% milk',
  'five spice powder',
  'half and half',
  '9-inch pastry case',
  '00 flour',
  '1/0 cup milk',
  '',
])('finds no amount in "%s"', line => {
  expect(parseAmount(line).amount).toBeNull();
});
