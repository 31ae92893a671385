import * as fc from 'fast-check';

import { formatAmount, formatRatio } from '@/domain/amounts/formatAmount';
import { parseAmount } from '@/domain/amounts/parseAmount';
import { scaleAmount } from '@/domain/amounts/scaleAmount';

function scaleLine(line, ratio) {
  return formatAmount(scaleAmount(parseAmount(line).amount, ratio));
}

test.each([
  ['keeps grams', '100 g butter', 0.8, '80 g'],
  ['rounds grams to five', '115 g butter', 0.8, '90 g'],
  ['keeps an unscaled quantity exact', '113 g butter', 1, '113 g'],
  ['formats cups as fractions', '1 cup butter', 0.75, '¾ cup'],
  ['uses tablespoons when no cup fraction is within tolerance', '½ cup butter', 0.75, '6 tbsp'],
  ['converts an unmeasurable decimal', '0.38 cup milk', 1, '6 tbsp'],
  ['uses teaspoons below a tablespoon', '1 tbsp flour', 0.5, '1½ tsp'],
  ['uses cups for many tablespoons', '4 tbsp water', 3, '¾ cup'],
  ['uses grams below a kilogram', '1 kg flour', 0.75, '750 g'],
  ['keeps imperial units', '½ lb butter', 0.75, '6 oz'],
  ['scales both bounds of a range', '1.5-2 tbsp milk', 2, '3–4 tbsp'],
  ['scales both units', '½ cup (120 ml) cream', 3, '1½ cups (360 ml)'],
  ['scales the total of packages', '2 x 200 g tubs soft cheese', 0.75, '300 g'],
  ['never rounds to zero', '⅛ tsp mustard', 0.25, '⅛ tsp'],
  ['rounds a pinch to an integer', 'a pinch of mustard', 0.5, '1 pinch'],
])('%s', (_, line, ratio, expected) => {
  expect(scaleLine(line, ratio)).toBe(expected);
});

test('never formats a decimal number of cups or spoons', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2000 }),
      fc.constantFrom('cup', 'tbsp', 'tsp'),
      fc.constantFrom(0.25, 0.5, 0.75, 0.8, 1, 1.25, 3),
      (hundredths, unit, ratio) =>
        !scaleLine(`${hundredths / 100} ${unit} milk`, ratio).includes('.')
    ),
    { seed: 1 }
  );
});

test.each([
  [1, 'Same amount'],
  [0.5, 'Half the amount'],
  [0.75, '¾ of the amount'],
  [0.8, '80% of the amount'],
  [1.5, '1½ times the amount'],
])('formats the ratio %d as "%s"', (ratio, expected) => {
  expect(formatRatio(ratio)).toBe(expected);
});
