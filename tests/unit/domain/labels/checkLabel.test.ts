import * as fc from 'fast-check';

import { LABEL_LANGUAGES, MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';

import { checkLabel, createLabel, findAllergens, findWarning } from './labelFixtures';
import { createCommonAllergen, createCustomAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');
const EGG = createCommonAllergen('egg');
const SOY = createCommonAllergen('soy');
const CASHEW = createCustomAllergen('cashew');
const KIWI = createCustomAllergen('kiwi');

const POLISH_TEXT = 'Mąka pszenna, cukier, olej rzepakowy, mleko w proszku, drożdże, sól.';
const DUTCH_TEXT = 'Water, tomaten, suiker, paprika, azijn, zout, aroma.';
const PORTUGUESE_TEXT = 'Água, tomate, açúcar, vinagre, sal, aroma natural, conservante.';

const checkText = (text, allergens, fields = {}) =>
  checkLabel(createLabel(text, fields), allergens);

describe('warnings', () => {
  test('pea protein without tags contains pea', () => {
    expect(checkText('Water, pea protein', [createCustomAllergen('pea')]).verdict).toBe('contains');
  });

  test('"may contain nuts" is a stated warning for cashew', () => {
    expect(findWarning('Sugar, cocoa. May contain nuts.', CASHEW)).toMatchObject({
      level: 'mayContain',
      reason: 'statedWarning',
      cause: 'May contain nuts',
    });
  });

  test.each([
    ['Pesto (basil, skimmed milk)', MILK, 'skimmed milk'],
    ['Sugar, dried egg white, salt', EGG, 'dried egg white'],
    ['Sugar, emulsifier: lecithin (soya), salt', SOY, 'lecithin (soya)'],
    ['Sugar - whole _milk_ 12,5% - salt', MILK, 'whole milk 12,5%'],
  ])('the cause in %j is the whole ingredient', (text, allergen, expected) => {
    expect(findWarning(text, allergen).cause).toBe(expected);
  });

  test('spans refer to the text of the result', () => {
    const { text, warnings } = checkText('  _Wheat_,   crème fraîche,\r\n_WHEY_', [MILK]);

    expect(warnings[0].spans.map(span => text.slice(span.start, span.end))).toEqual([
      'crème fraîche',
      'WHEY',
    ]);
  });

  test('a number is not highlighted', () => {
    expect(findWarning('Rice 72.0%, egg 22.0%', EGG).spans).toEqual([{ start: 12, end: 15 }]);
  });

  test('a close relative that is only possible gives no warning', () => {
    expect(findWarning('Sugar, mixed nuts', createCommonAllergen('lupin'))).toBeUndefined();
  });

  test('definite warnings come first', () => {
    const { warnings } = checkText('Egg. May contain milk.', [MILK, EGG]);

    expect(warnings.map(warning => warning.allergen)).toEqual([EGG, MILK]);
  });

  test('an allergen that is recorded twice has one warning', () => {
    expect(checkText('Milk', [MILK, MILK]).warnings).toHaveLength(1);
  });

  test.each([
    ['Sugar, water, salt, rice, cocoa, annona', 'contains'],
    ['Sugar, water, salt, rice. May contain annona.', 'mayContain'],
  ])('an allergy outside the catalog is matched as a whole word in %j', (text, level) => {
    expect(findWarning(text, createCustomAllergen('annona')).level).toBe(level);
  });

  test('an additive allergy matches a longer name of the additive', () => {
    const warning = findWarning('Sugar, soy lecithin', createCustomAllergen('lecithin'));

    expect(warning.level).toBe('contains');
  });

  test('other common allergens exclude the checked ones', () => {
    expect(checkText('Milk, egg. May contain egg and sesame.', [MILK])).toMatchObject({
      otherAllergens: ['egg'],
      otherTraces: ['sesame'],
    });
  });
});

describe('an ingredient with its own list', () => {
  test.each([
    ['Lecithin (sunflower), sugar', SOY],
    ['Pea starch, sugar', createCommonAllergen('gluten')],
    ['Nuts (almonds, hazelnuts), salt', CASHEW],
    ['Dark chocolate (20%) (cocoa mass, sugar, cocoa butter), rice', MILK],
  ])('%j has no possible allergen that the list excludes', (text, allergen) => {
    expect(checkText(text, [allergen]).verdict).toBe('noMatch');
  });

  test.each([
    ['Nuts (including almonds), salt', CASHEW],
    ['Nuts (almonds and other nuts), salt', CASHEW],
  ])('%j keeps its possible allergen, since the list is partial', (text, allergen) => {
    expect(checkText(text, [allergen]).verdict).toBe('mayContain');
  });

  test('keeps its definite allergen', () => {
    expect(findAllergens('Yogurt (strawberries, sugar, pectin)').contains).toEqual(['milk']);
  });

  test.each(['Flour (rice, potato, tapioca), salt', 'Pasta (maize flour, rice flour)'])(
    '%j names other grains, so wheat is only possible',
    text => {
      expect(checkText(text, [createCustomAllergen('wheat')]).verdict).toBe('possible');
    }
  );

  test('fortified flour is wheat', () => {
    expect(findAllergens('Flour (calcium, iron, niacin, thiamin)').contains).toEqual(['gluten']);
  });
});

describe('insufficient data', () => {
  test.each([
    ['no text', '', 'en', 'noIngredients'],
    ['no text in an unsupported language', '', 'pl', 'noIngredients'],
    ['only a warning', 'May contain nuts.', 'en', 'noIngredients'],
    ['only an allergen statement', 'Contains: milk and soya.', 'en', 'noIngredients'],
    ['only a claim', 'Sugar free. No added salt.', 'en', 'noIngredients'],
    ['a nutrition table', 'Energy 90 kcal, fat 3 g, sugars 2 g, salt 0.1 g', 'en', 'noIngredients'],
    ['text with OCR errors', 'Sugar, wh#@t fxlr, vgtb oyl, s4lt, emuzsfr', 'en', 'unreadableText'],
    ['a truncated warning', 'Rice, salt. May contain', 'en', 'truncatedText'],
    ['an unspecific warning', 'Rice. May contain other allergens.', 'en', 'unreadableText'],
    ['Dutch that resembles English', 'Room, water', 'nl', 'unsupportedLanguage'],
    ['another script', '小麦粉、砂糖、卵', 'en', 'unreadableText'],
    ['Polish', POLISH_TEXT, 'pl', 'unsupportedLanguage'],
    ['Dutch', DUTCH_TEXT, 'nl', 'unsupportedLanguage'],
    ['Portuguese', PORTUGUESE_TEXT, 'pt', 'unsupportedLanguage'],
    ['Polish declared as English', POLISH_TEXT, 'en', 'unsupportedLanguage'],
    ['Dutch declared as English', DUTCH_TEXT, 'en', 'unsupportedLanguage'],
    ['Portuguese declared as English', PORTUGUESE_TEXT, 'en', 'unreadableText'],
    ['Portuguese declared as Spanish', PORTUGUESE_TEXT, 'es', 'unreadableText'],
  ])('%s', (_, text, language, insufficientReason) => {
    expect(checkText(text, [EGG], { language })).toMatchObject({
      verdict: 'insufficientData',
      insufficientReason,
    });
  });

  test('text over the length limit is unreadable', () => {
    const text = 'sugar, '.repeat(MAX_LABEL_LENGTH) + 'egg';

    expect(checkText(text, [EGG]).insufficientReason).toBe('unreadableText');
  });

  test('a result with a warning also has its insufficientReason', () => {
    expect(checkText(POLISH_TEXT, [MILK], { language: 'pl' })).toMatchObject({
      verdict: 'contains',
      insufficientReason: 'unsupportedLanguage',
    });
  });

  test.each(['kiwi', 'legumes', 'annona', 'candlenut'])('%s is unmatchable in French', name => {
    const allergen = createCustomAllergen(name);

    expect(checkText('Sucre, eau, sel.', [MILK, allergen], { language: 'fr' })).toMatchObject({
      verdict: 'insufficientData',
      insufficientReason: 'unmatchableAllergy',
      unmatchableAllergens: [allergen],
    });
  });

  test('a readable list reports its unrecognized ingredients', () => {
    expect(checkText('Water, sugar, citric acid, dried zorbo, salt.', [EGG])).toMatchObject({
      verdict: 'noMatch',
      unrecognizedIngredients: ['dried zorbo'],
    });
  });
});

describe('an English translation', () => {
  test('makes any allergy matchable', () => {
    const fields = { language: 'pl', englishText: 'Water, sugar, salt' };

    expect(checkText('Woda, cukier, sól', [KIWI], fields)).toMatchObject({
      verdict: 'noMatch',
      text: 'Water, sugar, salt',
    });
  });

  test('does not suppress an allergen of the original', () => {
    const fields = { language: 'fr', englishText: 'Water, sugar, salt' };

    expect(findWarning('Eau, sucre, lait écrémé', MILK, fields).cause).toBe('lait écrémé');
  });

  test.each([
    ['much shorter than the original', 'Sugar'],
    ['not in English', POLISH_TEXT.toUpperCase()],
  ])('is ignored when it is %s', (_, englishText) => {
    const { verdict } = checkText(POLISH_TEXT, [EGG], { language: 'pl', englishText });

    expect(verdict).toBe('insufficientData');
  });
});

describe('properties', () => {
  const PHRASES = [
    'may contain nuts',
    'free from gluten',
    'no soya',
    'suitable for vegans',
    'dairy free',
    'made in a nut-free factory',
    'contains no peanuts',
    'energy',
    'not suitable for children',
    'sugar',
    'oil (palm, rapeseed)',
  ];

  test('no statement suppresses an ingredient that follows it in the list', async () => {
    await fc.assert(
      fc.property(fc.array(fc.constantFrom(...PHRASES), { maxLength: 4 }), phrases => {
        const text = ['Water', ...phrases, 'milk', 'salt'].join(', ');

        expect(checkText(text, [MILK]).verdict).toBe('contains');
      }),
      { seed: 1, numRuns: 300 }
    );
  });

  test('appended text does not change the span of an allergen', async () => {
    const languages = fc.constantFrom(...LABEL_LANGUAGES, 'pl', '');

    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), languages, (suffix, language) => {
        const { text, warnings } = checkText(`Sucre, ricotta. ${suffix}`, [MILK], { language });

        const { start, end } = warnings[0].spans[0];
        expect(text.slice(start, end)).toBe('ricotta');
      }),
      { seed: 1 }
    );
  });
});
