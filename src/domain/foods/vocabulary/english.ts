import { FOOD_KEYS } from '../catalog';
import { getFoodAliases, getFoodName } from '../foodGraph';
import { splitList } from '../tokenizeText';
import type { FoodKey } from '../types';
import { NEUTRAL_PHRASES, NEUTRAL_WORDS } from './englishNeutralWords';
import type { KeywordType, Vocabulary, VocabularyEntry } from './vocabulary';

const KEYWORDS: [KeywordType, string][] = [
  ['and', 'and'],
  ['or', 'or, nor, and/or'],
  [
    'delimiter',
    `with, w/, plus, in, into, on, onto, over, for, from, to, then, but, if, such as, like, e.g.,
    eg, instead of, rather than, otherwise, contains, containing, including, except, unless, as,
    if not, with or without`,
  ],
  ['freeSuffix', 'free'],
  ['freePrefix', 'free from, free of, does not contain'],
  ['negation', 'no, not, without, size of, size of a, size of an'],
  ['comparisonSuffix', 'sized, size, shaped'],
  ['imitationSuffix', 'substitute, alternative, replacement, replacer, analogue'],
  ['form', 'powder, paste, extract, essence, puree, concentrate, granule, meal, protein, isolate'],
  [
    'product',
    `sauce, mix, mixture, dip, spread, filling, topping, marinade, glaze, coating, bar, base,
    condiment, snack, dessert, treat, kit, shake, supplement, marinated, stuffed, coated, filled,
    glazed, dressed, casserole, rub, creamy`,
  ],
  [
    'shape',
    `ball, log, square, finger, cluster, nest, wheel, brick, patty, curl, bite, twist, thin, bake,
    melt`,
  ],
];

const IMITATION_PREFIXES: [string, FoodKey[]][] = [
  ['vegan, plant based, plant, mock, faux, imitation', ['milk', 'egg', 'seafood', 'meat', 'honey']],
  ['non dairy, nondairy', ['milk']],
  ['vegetarian, meatless', ['seafood', 'meat']],
];

const FREE_FROM_WORDS: [string, FoodKey[]][] = [
  ['gf, glutenfree', ['gluten']],
  ['df, dairyfree', ['milk']],
  ['eggless, eggfree', ['egg']],
];

const STANDARD_WORDS =
  'regular, normal, ordinary, standard, conventional, real, any, fat, nonfat, lowfat';

const IRREGULAR_PLURALS = new Map([
  ['leaves', 'leaf'],
  ['halves', 'half'],
  ['loaves', 'loaf'],
  ['knives', 'knife'],
]);

const QUALIFIED_NAME_PATTERN = /^vegan |[ -]free /;
/** The input is stemmed, so "-ly" is "li". */
const DERIVATION_SUFFIX_PATTERN = /(?:ing|ed|est|li)$/;
const SILENT_E_PATTERN = /(?:ch|sh|ss|x|o|i)e$/;

/** Gives a singular and its plural one stem: "berry" and "berries" are both "berri". */
function stemEnglishWord(word: string): string {
  if (word.length <= 3) {
    return word;
  }
  const isPlural = word.endsWith('s') && !word.endsWith('ss');
  const stem = isPlural ? (IRREGULAR_PLURALS.get(word) ?? word.slice(0, -1)) : word;
  if (stem.length <= 3) {
    return stem;
  }
  const lastLetter = stem[stem.length - 1];
  if (lastLetter === 'y') {
    return `${stem.slice(0, -1)}i`;
  }
  return lastLetter === 'e' && SILENT_E_PATTERN.test(stem) ? stem.slice(0, -1) : stem;
}

function getEnglishBaseForms(word: string): string[] {
  const root = word.replace(DERIVATION_SUFFIX_PATTERN, '');
  if (root === word || root.length < 3) {
    return [];
  }
  const hasDoubledConsonant = root[root.length - 1] === root[root.length - 2];
  const baseForms = [root, `${root}e`, ...(hasDoubledConsonant ? [root.slice(0, -1)] : [])];
  return baseForms.map(stemEnglishWord);
}

function createFoodEntry(key: FoodKey): VocabularyEntry {
  const name = getFoodName(key);
  const phrases = getFoodAliases(key);
  // As one phrase, "gluten-free flour" would suppress the wheat match in "plain or gluten-free
  // flour".
  if (!QUALIFIED_NAME_PATTERN.test(name)) {
    phrases.push(name);
  }
  return { phrases, meaning: { type: 'food', key } };
}

function getEnglishEntries(): VocabularyEntry[] {
  return [
    ...FOOD_KEYS.map(createFoodEntry),
    ...KEYWORDS.map(([type, list]) => ({ phrases: splitList(list), meaning: { type } })),
    ...IMITATION_PREFIXES.map(([list, imitatedKeys]): VocabularyEntry => ({
      phrases: splitList(list),
      meaning: { type: 'qualifier', clearedKeys: [], imitatedKeys },
    })),
    ...FREE_FROM_WORDS.map(([list, clearedKeys]): VocabularyEntry => ({
      phrases: splitList(list),
      meaning: { type: 'qualifier', clearedKeys, imitatedKeys: [] },
    })),
    { phrases: splitList(NEUTRAL_PHRASES), meaning: { type: 'neutral' } },
    { phrases: NEUTRAL_WORDS.trim().split(/\s+/), meaning: { type: 'neutral' } },
  ];
}

export const ENGLISH_VOCABULARY: Vocabulary = {
  getEntries: getEnglishEntries,
  stemWord: stemEnglishWord,
  getBaseForms: getEnglishBaseForms,
  hasElision: false,
  hasCompoundWords: false,
  claimWords: ['dairy', 'gluten'].map(stemEnglishWord),
  standardWords: splitList(STANDARD_WORDS).map(stemEnglishWord),
};
