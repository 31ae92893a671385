import * as fc from 'fast-check';

import { checkLabel, createLabel, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');
const OPTIONS = { seed: 13, numRuns: 400 };

/** Many of `otherFoods` make a milk-free name when they are joined to one of `milkFoods`. */
const LANGUAGES = [
  {
    language: 'en',
    otherFoods: [
      'sugar',
      'rice',
      'coconut',
      'cocoa',
      'soya',
      'almond',
      'peanuts',
      'oil (palm, shea)',
    ],
    milkFoods: ['milk', 'butter', 'cream', 'yogurt', 'milk powder'],
    warnings: [
      ['May contain traces of', 'soya, milk and egg'],
      ['Not suitable for', 'nut, milk or egg allergy sufferers'],
      ['Made in a factory that also handles', 'oat, milk'],
      ['We cannot guarantee', 'that it is free from milk'],
    ],
  },
  {
    language: 'fr',
    otherFoods: ['sucre', 'riz', 'noix de coco', 'cacao', 'soja', 'huile (palme, colza)'],
    milkFoods: ['lait', 'beurre', 'crème', 'lait en poudre'],
    warnings: [['Peut contenir des traces de', 'soja, lait et fruits à coque']],
  },
  {
    language: 'de',
    otherFoods: ['Zucker', 'Reis', 'Kokos', 'Kakao', 'Soja', 'Hafer'],
    milkFoods: ['Milch', 'Butter', 'Joghurt', 'Milchpulver'],
    warnings: [['Kann Spuren von', 'Soja, Milch und Ei enthalten']],
  },
  {
    language: 'es',
    otherFoods: ['azúcar', 'arroz', 'coco', 'cacao', 'soja'],
    milkFoods: ['leche', 'mantequilla', 'nata', 'leche en polvo'],
    warnings: [['Puede contener trazas de', 'soja, leche y frutos de cáscara']],
  },
  {
    language: 'it',
    otherFoods: ['zucchero', 'riso', 'cocco', 'cacao', 'soia'],
    milkFoods: ['latte', 'burro', 'panna', 'latte in polvere'],
    warnings: [['Può contenere tracce di', 'soia, latte e frutta a guscio']],
  },
];

/** A label that has milk either as an ingredient or in its warning. */
const labels = fc
  .constantFrom(...LANGUAGES)
  .chain(({ language, otherFoods, milkFoods, warnings }) =>
    fc
      .record({
        foods: fc.array(fc.constantFrom(...otherFoods), { minLength: 1, maxLength: 6 }),
        milkFood: fc.option(fc.constantFrom(...milkFoods), { freq: 2 }),
        index: fc.nat(6),
        warning: fc.constantFrom(...warnings),
        isUppercase: fc.boolean(),
      })
      .map(({ foods, milkFood, index, warning, isUppercase }) => {
        const list = (milkFood ? foods.toSpliced(index, 0, milkFood) : foods).join(', ');
        const text = `${list}. ${warning.join(' ')}.`;
        return {
          language,
          text: isUppercase ? text.toUpperCase() : text,
          verdict: milkFood ? 'contains' : 'mayContain',
          listLength: list.length,
          openingWords: warning[0].split(' '),
        };
      })
  );

test('wrapping at any spaces keeps the verdict', async () => {
  const breakPatterns = fc.array(fc.boolean(), { minLength: 1, maxLength: 50 });

  await fc.assert(
    fc.property(labels, breakPatterns, ({ text, language, verdict }, breaks) => {
      const wrappedText = text.replace(/ /g, (_, offset) =>
        breaks[offset % breaks.length] ? '\n' : ' '
      );

      expect(getVerdict(wrappedText, MILK, language)).toBe(verdict);
    }),
    OPTIONS
  );
});

test('any symbol in place of the commas keeps the verdict', async () => {
  const separators = fc.oneof(
    fc.constantFrom('\t', '* ', ' | ', ' - ', ' / ', '; ', ' · ', '•', '\n- '),
    fc.integer({ min: 0x25a0, max: 0x2767 }).map(code => ` ${String.fromCodePoint(code)} `)
  );

  await fc.assert(
    fc.property(labels, separators, ({ text, language, verdict }, separator) => {
      expect(getVerdict(text.replaceAll(', ', separator), MILK, language)).toBe(verdict);
    }),
    OPTIONS
  );
});

test('one ingredient on each line keeps the verdict', async () => {
  await fc.assert(
    fc.property(labels, ({ text, language, verdict }) => {
      expect(getVerdict(text.replaceAll(', ', '\n'), MILK, language)).toBe(verdict);
    }),
    OPTIONS
  );
});

test('a warning without commas still warns', async () => {
  await fc.assert(
    fc.property(labels, ({ text, language, verdict, listLength }) => {
      const label = text.slice(0, listLength) + text.slice(listLength).replaceAll(',', '');

      expect(getVerdict(label, MILK, language)).toBe(verdict);
    }),
    OPTIONS
  );
});

test('a cut after two or more opening words of a warning gives insufficient data', async () => {
  await fc.assert(
    fc.property(labels, fc.integer({ min: 2, max: 7 }), (label, wordCount) => {
      const { text, language, listLength, openingWords } = label;
      const cutText = `${text.slice(0, listLength)}. ${openingWords.slice(0, wordCount).join(' ')}`;

      const result = checkLabel(createLabel(cutText, { language }), [MILK]);

      expect(result.insufficientReason).toBe('truncatedText');
    }),
    OPTIONS
  );
});
