import { matchFoods } from '@/domain/foods/matchFoods';

import { getAllergens } from './getAllergens';

describe('foods whose names consist of general vocabulary', () => {
  test.each([
    ['4 oz goat, crumbled', 'milk'],
    ['100 g blue, crumbled over the pears', 'milk'],
    ['1 ball buffalo, torn', 'milk'],
    ['2 scoops vanilla', 'milk'],
    ['Eton mess', 'milk'],
    ['potted shrimps', 'milk'],
    ['Scotch woodcock', 'fish'],
    ['8 bourbons', 'gluten'],
    ['6 jam hearts', 'gluten'],
    ['200 g bourbon, crushed', 'gluten'],
    ['wheaten cornflour', 'gluten'],
  ])('%j contains %s', (text, key) => {
    expect(getAllergens(text).contains).toContain(key);
  });

  test.each([
    '2 pieces coconut slice',
    'sweet and sour pork',
    '300 g frozen squid rings',
    '4 almond slices',
    '12 butterfly prawns',
    'honey garlic wings',
    '1 bag garlic potatoes',
  ])('%j may contain gluten', text => {
    expect(getAllergens(text).possible).toContain('gluten');
  });

  test.each(['4 oz fresh goat', "50 g goat's", '80 g smoked sheep'])('%j may be cheese', text => {
    expect(getAllergens(text)).toEqual({ contains: [], possible: ['milk'] });
  });

  test.each(['1 pint vanilla', '2 quarts strawberry, softened', '1 tub mango'])(
    '%j may be ice cream',
    text => {
      expect(getAllergens(text).possible).toContain('milk');
    }
  );

  test('truffles without a description may be chocolates', () => {
    expect(getAllergens('12 truffles').possible).toContain('milk');
  });

  test.each(['300 g raw squid rings', '¼ cup almond slices', 'Scatter with almond slices'])(
    '%j is the plain ingredient',
    text => {
      expect(getAllergens(text).possible).toEqual([]);
    }
  );

  test.each([
    '1 pint strawberries',
    '1 pint strawberry or raspberry jam',
    '15 g Magnum hops',
    '1 kg goat, cubed',
    '2 tbsp bourbon',
    '2 lemon slices',
    'maize cornflour',
    '1 black truffle',
    'truffle oil',
  ])('%j has no common allergen', text => {
    expect(getAllergens(text)).toEqual({ contains: [], possible: [] });
  });
});

describe('a dish without a catalog entry', () => {
  test.each([
    ['500 g sticky ribs', 'sticky ribs'],
    ['2 cups leftover Korean beef', 'Korean beef'],
    ['3 tbsp Thai dressing', 'Thai dressing'],
    ['fried green tomatoes, to serve', 'fried green tomatoes'],
    ['200 g garlic prawns', 'garlic prawns'],
    ['five spice duck', 'five spice duck'],
    ['orange tofu', 'orange tofu'],
    ['chicken Marsala', 'chicken Marsala'],
    ['4 lemon pots', 'lemon pots'],
    ['1 tub mango ice', 'mango ice'],
    ['1 bag vegetable stir-fry', 'vegetable stir-fry'],
    ['zucchini slice', 'zucchini slice'],
    ['2 pieces lemon slice', 'lemon slice'],
    ['6 coconut creams', 'coconut creams'],
    ['2 steak and kidney', 'steak and kidney'],
    ['400 g leftover beef in ale', 'beef in ale'],
    ['1 carton leek & potato', 'leek & potato'],
    ['Korean cauliflower', 'Korean cauliflower'],
    ['Korean-style cauliflower, with rice', 'Korean-style cauliflower'],
    ['1 pack Thai noodles', 'Thai noodles'],
  ])('is unrecognized in %j', (text, expectedText) => {
    const spanTexts = matchFoods(text).unrecognizedSpans.map(span =>
      text.slice(span.start, span.end)
    );

    expect(spanTexts).toEqual([expectedText]);
  });

  test('keeps the allergens of its words', () => {
    expect(getAllergens('garlic prawns').contains).toEqual(['crustaceans']);
  });

  test.each([
    '1 cup sticky rice',
    'Thai basil',
    '2 tuna steaks',
    '1 beef tomato',
    '2 celery ribs',
    '1 lime slice',
    '4 apple slices',
    '8 lettuce cups',
    '1 cup coconut cream',
    '2 chicken thighs, fried',
    '500 g diced steak and kidney',
    '500 g beef and pork mince',
    '1 kg mussels and clams',
    '1 tin tuna in olive oil',
    '1 bag peas and carrots',
    '1 can pineapple in syrup',
    '1 Chinese cabbage',
    '2 Japanese eggplants',
  ])('is not found in %j', text => {
    expect(matchFoods(text).isRecognized).toBe(true);
  });
});
