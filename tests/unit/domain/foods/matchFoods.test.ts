import * as fc from 'fast-check';

import { matchFoods } from '@/domain/foods/matchFoods';

import { getAllergens } from './getAllergens';

const getKeys = text => matchFoods(text).matches.map(match => match.key);
const getSpanTexts = (text, spans) => spans.map(span => text.slice(span.start, span.end));

describe('normalization', () => {
  test.each([
    ['uppercase', 'WALNUTS', 'walnut'],
    ['a missing accent', 'gruyere', 'swissCheese'],
    ['a combining accent', 'Gruye\u0300re', 'swissCheese'],
    ['a hyphen', 'sour-cream', 'sourCream'],
    ['an -ies plural', 'anchovies', 'anchovy'],
    ['an -es plural', 'brioches', 'brioche'],
    ['a zero-width space', 'pea\u200bnuts', 'peanut'],
    ['a soft hyphen', 'sesa\u00adme', 'sesame'],
    ['a non-breaking space', 'oat\u00a0milk', 'oatDrink'],
    ['full-width letters', 'ｍｉｌｋ', 'milk'],
    ['mathematical bold letters', '𝗠𝗶𝗹𝗸', 'milk'],
    ['no space after a long unit', '1 teaspoonbaking soda', 'bakingSoda'],
    ['a curly apostrophe', 'goat’s milk', 'goatMilk'],
    ['no space after a number', '3eggs', 'egg'],
    ['no space after a unit', '250mlcream', 'cream'],
    ['a word hyphenated at a line break', 'mus-\r\ntard', 'mustard'],
    ['a spaced E number', 'E 223', 'sulphites'],
  ])('reads %s', (_, text, key) => {
    expect(getKeys(text)).toEqual([key]);
  });

  test('does not join a hyphenated list of foods', () => {
    expect(getKeys('milk-fish')).toEqual(['milk', 'fish']);
  });

  test('returns spans into the original text', () => {
    const text = '½ cup crème\u200b fraîche & 2 Eggs';

    const spans = matchFoods(text).matches.map(match => match.span);

    expect(getSpanTexts(text, spans)).toEqual(['crème\u200b fraîche', 'Eggs']);
  });

  test('returns spans into text with styled letters', () => {
    const text = '𝟮 𝐞𝐠𝐠𝐬 and 𝘴𝘰𝘺 sauce';

    const spans = matchFoods(text).matches.map(match => match.span);

    expect(getSpanTexts(text, spans)).toEqual(['𝐞𝐠𝐠𝐬', '𝘴𝘰𝘺 sauce']);
  });

  test('keeps every span inside arbitrary text', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        const { matches, unrecognizedSpans } = matchFoods(text);
        const spans = [...matches.map(match => match.span), ...unrecognizedSpans];
        return spans.every(({ start, end }) => start >= 0 && start <= end && end <= text.length);
      }),
      { seed: 1, numRuns: 500 }
    );
  });

  test('finds a food at the end of a 100,000-character line', () => {
    expect(getAllergens(`${'rice, '.repeat(16_666)}eggs`).contains).toEqual(['egg']);
  });
});

describe('longest alias', () => {
  test.each([
    'coconut milk',
    'butternut squash',
    'cream of tartar',
    'butter beans',
    'water chestnuts',
    'buckwheat flour',
    'king oyster mushrooms',
    'ginger beer',
    'nutmeg',
  ])('finds no common allergen in %s', text => {
    expect(getAllergens(text)).toEqual({ contains: [], possible: [] });
  });

  test.each([
    'soya single cream',
    'oat double cream',
    'soy Greek-style yogurt',
    'oat-based cream',
    'soya custard',
  ])('finds no milk in %s', text => {
    expect(Object.values(getAllergens(text)).flat()).not.toContain('milk');
  });

  test.each(['coconut, milk', 'coconut (milk)', 'coconut\nmilk', 'coconut - milk'])(
    'does not join words across the punctuation in %j',
    text => {
      expect(getKeys(text)).toEqual(['coconut', 'milk']);
    }
  );

  test.each([
    ['whipped cream cheese', ['creamCheese']],
    ['powdered buttermilk', ['milkPowder']],
    ['buttermilk biscuits', ['scone']],
    ['butter, to toast the oats', ['butter', 'oats']],
  ])('reads "%s" as %j', (text, expected) => {
    expect(getKeys(text)).toEqual(expected);
  });
});

describe('layout', () => {
  test.each([' ▢ ', ' ● ', '* ', '\t', ' -', ' | ', ' 🔸', ' ✓ ', '° ', ' × ', ' # ', '\\'])(
    'the symbol %j separates two foods',
    symbol => {
      const { matches, isRecognized } = matchFoods(`rice${symbol}milk`);

      expect(matches.map(match => match.key)).toEqual(['rice', 'milk']);
      expect(isRecognized).toBe(true);
    }
  );

  test.each(['"rice" milk', 'rice-milk', 'Zorblax® rice milk', '1½ cups RICE MILK'])(
    '%j is one food',
    text => {
      expect(getKeys(text)).toEqual(['riceDrink']);
    }
  );

  test.each(['® ', '™ ', '℠ ', '© ', '% ', '″ ', '" "', '” “', "' '"])(
    'the mark %j separates two foods',
    mark => {
      expect(getKeys(`rice${mark}milk`)).toEqual(['rice', 'milk']);
    }
  );

  test.each(['sugar-cocoa-butter', 'rice- milk- sugar', 'rice–milk–sugar'])(
    'the hyphens of %j separate a list',
    text => {
      expect(getAllergens(text).contains).toEqual(['milk']);
    }
  );

  test('a hyphen before a word that is not a food keeps a name whole', () => {
    expect(getKeys('coconut-milk-based')).toEqual(['coconutMilk']);
  });

  test("a trademark sign inside a brand's name keeps it whole", () => {
    expect(getKeys('Oreo® cookies')).toEqual(['oreo']);
  });

  test('a symbol inside a name keeps the allergens of the whole name', () => {
    expect(getAllergens('**soy** sauce').contains).toEqual(['gluten', 'soy']);
  });

  test.each([
    'hazelnuts milk',
    'rice MILK',
    'peanuts butter',
    'oats double cream',
    'coconut MILK powder',
  ])('%j is a list without a comma', text => {
    expect(getAllergens(text).contains).toContain('milk');
  });
});

describe('graph', () => {
  test.each([
    ['soy sauce', ['gluten', 'soy'], []],
    ['cashews', ['treeNuts'], []],
    ['chicken stock', [], ['gluten', 'celery']],
    ['penne', ['gluten'], ['egg']],
    ['baguette', ['gluten'], []],
    ['tuna salad', ['fish'], ['egg', 'soy', 'mustard', 'celery']],
    ['coconut ice cream', [], ['milk']],
    ['rolled oats', [], ['gluten']],
    ['pine nuts', [], ['treeNuts']],
    ['chestnuts', [], ['treeNuts']],
    ['shellfish', [], ['crustaceans', 'molluscs']],
  ])('%s contains %j and may contain %j', (text, contains, possible) => {
    expect(getAllergens(text)).toEqual({ contains, possible });
  });

  test.each([
    ['Bloody Mary mix', 'fish'],
    ['lemon pie filling', 'egg'],
    ['pesto', 'egg'],
    ['rugelach', 'treeNuts'],
    ['instant noodles', 'sesame'],
    ['nasi lemak', 'peanut'],
    ['baking powder', 'gluten'],
  ])('%s may contain %s', (text, key) => {
    expect(getAllergens(text).possible).toContain(key);
  });
});

describe('alternatives', () => {
  test.each([
    ['oil (such as peanut)', 'peanut'],
    ['vegan butter or butter', 'milk'],
    ['whole or oat milk', 'milk'],
    ['2% or almond milk', 'milk'],
    ["cow's, oat or soy milk", 'milk'],
    ['oat milk (or regular)', 'milk'],
    ['plain or almond flour', 'gluten'],
    ['regular or gluten-free pasta', 'gluten'],
    ['gluten-free flour (or plain)', 'gluten'],
    ['soy or fish sauce', 'gluten'],
    ['butter or black beans', 'milk'],
  ])('%s contains %s', (text, key) => {
    expect(getAllergens(text).contains).toContain(key);
  });

  test('reports an ambiguous shared noun as possible', () => {
    expect(getAllergens('whole or unsweetened soy milk')).toEqual({
      contains: ['soy'],
      possible: ['milk'],
    });
  });

  test('combines a modifier with the shared noun of its alternative', () => {
    expect(getKeys('soy or oat milk')).toEqual(['soyDrink', 'oatDrink']);
  });

  test('does not join two complete alternatives', () => {
    expect(getKeys('cream or cheese')).toEqual(['cream', 'cheese']);
  });
});

describe('roe', () => {
  test.each(['8 scallops, roe on', 'scallops (roes removed)', 'roe-on scallops', 'lobster roe'])(
    'is part of the shellfish in %j',
    text => {
      expect(getAllergens(text).contains).not.toContain('fish');
    }
  );

  test.each(['scallops, roe', 'prawns with roe on top', 'sear the scallops and spoon the roe on'])(
    'is fish in %j',
    text => {
      expect(getAllergens(text).contains).toContain('fish');
    }
  );
});
