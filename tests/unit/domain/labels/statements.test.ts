import { findAllergens } from './labelFixtures';

describe('ingredients', () => {
  test.each([
    ['a product of an allergen', 'Durum semolina, salt.', ['gluten']],
    ['a food that does not name its allergen', 'Spinach, ricotta, nutmeg.', ['milk']],
    ['a "contains" statement', 'Rice, salt. Contains: pecans and egg.', ['egg', 'treeNuts']],
    ['names that resemble allergens', 'Buckwheat, coconut cream, cocoa butter.', []],
    ['a percentage that resembles an additive code', 'Rice (22.0%), colour, sugar 220 g', []],
    ['oats', 'Oat flour, sugar', ['gluten']],
    ['gluten-free oats', 'Gluten-free oats, oat bran (gluten free)', []],
    ['an E number', 'Apricots, preservative: E 220', ['sulphites']],
    ['an additive code without its letter', 'Water, preservatives (202,223)', ['sulphites']],
    ['a list after a nutrition table', 'Energy 220, sugars 3 g Ingredients: milk', ['milk']],
    ['minor ingredients', 'Corn, contains 2% or less of: salt, whey', ['milk']],
  ])('reads %s', (_, text, contains) => {
    expect(findAllergens(text)).toEqual({ contains, traces: [] });
  });
});

describe('warnings', () => {
  test.each([
    'May contain milk and sesame.',
    'MAY ALSO CONTAIN TRACES OF: MILK; SESAME SEEDS',
    'Contains traces of milk & sesame',
    'Made in a factory that also handles milk and sesame.',
    'Made on shared equipment with products containing milk, sesame.',
    'Packed in a facility that uses milk ingredients and sesame.',
    'Not suitable for people with a milk or sesame allergy.',
    'Not suitable for milk and sesame allergy sufferers.',
    'We cannot guarantee that it is free from milk or sesame.',
    'Not entirely free from milk and sesame.',
    'Not dairy free. Not guaranteed sesame-free.',
    "Not made in a milk-free bakery. It isn't free of sesame.",
    'Milk free: no. Sesame free: no.',
    'Milk and sesame may be present.',
    'Milk and sesame are used in the same factory.',
    'Packed on a line shared with milk and sesame.',
    'May be present: milk, sesame.',
    'May cont. milk and sesame.',
    'May contain milk powder and sesame.',
    'May contain ingredients derived from milk and sesame.',
    'Made where milk and sesame are used.',
    'Made on equipment used for products made with milk and sesame.',
    'Milk and sesame are used in our factory.',
    'We also make milk chocolate and halva on this equipment.',
    'Cooked in the same fryers as our sesame and cheese flavour crisps.',
    'Made in a factory that handles milk powder and tahini in a separate area.',
    'May contain\nMilk\nand sesame',
  ])('%j is a warning', statement => {
    expect(findAllergens(`Rice. ${statement}`)).toEqual({
      contains: [],
      traces: ['milk', 'sesame'],
    });
  });

  test('an allergen can be both an ingredient and a warning', () => {
    expect(findAllergens('Almonds, salt. May contain other nuts.')).toEqual({
      contains: ['treeNuts'],
      traces: ['treeNuts'],
    });
  });

  test.each([
    'Oil (may contain one or more of the following oils: canola, soybean), milk',
    'Oil [may contain one or more of the following: corn oil, soybean oil, palm oil], milk',
    'Rice, may contain soy, milk, sugar',
    'Rice, may contain soy, milk powder',
    'Rice, may contain soy, milk powder and butter',
    'May contain soy, milk powder and sugar',
    'Rice, may contain soy, milk 20%',
    'Made in a factory that also handles soy, butter, sugar, salt.',
    'Rice. May contain soy. Filling: milk',
    'Rice, may contain soy Filling: milk, strawberries',
    'MAY CONTAIN SOY CONTAINS MILK',
    'MAY CONTAIN SOY INGREDIENTS: MILK, RICE',
    'May contain soy\nMilk, rice',
  ])('the warning in %j ends before the milk', text => {
    expect(findAllergens(text)).toEqual({ contains: ['milk'], traces: ['soy'] });
  });
});

describe('claims', () => {
  test.each([
    'Free from milk, egg and peanuts.',
    'Free from: gluten, dairy, soya.',
    'Free from artificial colours, preservatives, milk and egg.',
    'This product does not contain nuts or sesame.',
    'Contains no milk, egg or soy.',
    'Egg, milk and nut free.',
    'No nuts.',
    'No milk or egg.',
    'No tree nuts.',
    "We don't use nuts.",
    'Never made with peanuts.',
    'Contains no dairy products or eggs.',
    'Made in a facility free of peanuts, eggs and dairy.',
    'Suitable for children with a soya, sesame or fish allergy.',
    'Suitable for those allergic to milk and egg.',
    'Made in a nut-free factory.',
    'Made in a facility that does not process peanuts.',
    'Not made with peanut oil.',
  ])('%j names no allergen', statement => {
    expect(findAllergens(`Rice, salt. ${statement}`)).toEqual({ contains: [], traces: [] });
  });

  test.each([
    'Rice, free from gluten, milk and salt',
    'Rice, free from gluten, milk.',
    'Rice (free from gluten), milk',
    'Free from gluten, milk powder, sugar.',
    'Free from gluten, milk, sugar.',
    'Free from gluten\nMilk.',
    'Free from gluten Ingredients: milk',
    'Free From milk chocolate, rice',
    'Rice, no added sugar, milk',
    'No nuts, milk and egg.',
    'No nuts, milk products, sugar.',
    'No nuts and milk chocolate.',
    'Suitable for vegetarians, milk',
    'Suitable for vegetarians Milk, rice',
    'Rice. Free from gluten and nuts but not milk.',
    'Milk, gluten free.',
    'Milk free from hormones',
    'Lactose-free milk',
    'Rice, salt. Contains milk\nfree delivery on orders',
  ])('the claim in %j does not suppress the milk match', text => {
    expect(findAllergens(text).contains).toContain('milk');
  });
});
