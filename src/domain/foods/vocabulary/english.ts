import { FOOD_KEYS } from '../catalog';
import { getFoodAliases, getFoodName } from '../foodGraph';
import { splitList, splitWords } from '../tokenizeText';
import type { FoodKey } from '../types';
import { GENERAL_WORD_LISTS } from './englishGeneralWords';
import { NEUTRAL_PHRASES, NEUTRAL_WORD_LISTS } from './englishNeutralWords';
import type { KeywordType, ShortName, Vocabulary, VocabularyEntry } from './vocabulary';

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
  [
    'negation',
    'no, not, without, the size of, the size of a, the size of an, size of a, size of an',
  ],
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

const SAUCE_MEASURES = 'tsp, tbsp, tbs, teaspoon, tablespoon, splash, dash, drizzle, sodium';
const CHEESE_DESCRIPTIONS = `crumbled, crumbly, grated, soft, softened, melted, log, rind, rindless,
  spreadable, mature, aged, tangy, whipped, creamy, wedge`;
/** Not stemmed, and longest first, since each is compared with the start of a word. */
const JOINED_UNITS = `tablespoons, tablespoon, teaspoons, teaspoon, ounces, ounce, pounds, pound,
  grams, gram, cups, cup, tbsp, tsp, lbs, lb, kg, ml, oz, g`;
const EQUIPMENT_NAMES = `toothpick, cocktail stick, wooden skewer, metal skewer, bamboo skewer,
  lolly stick, lollipop stick, popsicle stick, twine, kitchen string, parchment, baking paper,
  greaseproof, wax paper, paper towel, foil, plastic wrap, cling film, cling wrap, clingfilm,
  cheesecloth, muslin, thermometer, blender, processor, springform, ramekin, saucepan, grill pan,
  baking dish, baking pan, baking sheet, baking tray, casserole dish, cake tin, cake pan, loaf tin,
  loaf pan, muffin tin, muffin pan, muffin case, muffin liner, cupcake case, cupcake liner,
  cookie cutter, rolling pin, piping bag, pastry bag, mandoline, pestle, spatula, wood chip,
  wood chunk, air fryer, mixing bowl, mixer, wire rack, cooling rack, kitchen paper, knife, skillet`;
const DISH_ADJECTIVES = `sticky, potted, braised, stewed, barbecue, bbq, seasoned, sizzling, dusted,
  crunchy, sour, asian, oriental,
  chinese, cantonese, sichuan, szechuan, shanghai, taiwanese, korean, japanese,
  thai, vietnamese, malaysian, indonesian, balinese, filipino, indian, goan, keralan, kashmiri,
  moroccan, senegalese, persian, greek, tuscan, swedish, hawaiian, jamaican, cajun, creole`;
const DISH_NOUNS = `cup, pot, drop, sour, mess, float, stack, swirl, toss, smash, crush,
  scramble, foam, spritz, cooler, diamond, button, dinner, supper, lunch, platter, bowl, boil,
  braise, saute, sizzle, grill, fry, stir fry, ice, mash, flip, fancy`;
const MEAT_DESCRIPTIONS = `kg, kilo, lb, lbs, pound, cubed, cube, diced, chunk, cut, ground, minced,
  stewing, boneless, bone in, bone, lean, trimmed, piece`;
/** "The" refers to a line of the list, which has its own warnings. */
const SEAFOOD_DESCRIPTIONS = 'raw, fresh, uncooked, cleaned, peeled, plain, the';
const SLICED_NUT_CUES = `g, gram, oz, ounce, cup, tbsp, tablespoon, tsp, teaspoon, handful, toasted,
  toast, roasted, blanched, raw, garnish, decorate, sprinkle, scatter, top, for topping, the`;
const FUNGUS_DESCRIPTIONS = 'black, white, summer, winter, fresh, shaved, grated, sliced, the';
const ICE_CREAM_FLAVOURS = `vanilla, vanilla bean, strawberry, chocolate, pistachio, hazelnut, mint,
  raspberry, mango, peach`;
const ICE_CREAM_CONTAINERS = 'pint, quart, gallon, litre, liter, tub, carton';

const IRREGULAR_PLURALS = new Map([
  ['leaves', 'leaf'],
  ['halves', 'half'],
  ['loaves', 'loaf'],
  ['knives', 'knife'],
]);

const QUALIFIED_NAME_PATTERN = /^vegan |[ -]free /;
/** The input is stemmed, so "-ly" is "li". */
const DERIVATION_SUFFIX_PATTERN = /(?:ing|ed|est|li|less|ness|ful|able|ment)$/;
const DERIVATION_PREFIX_PATTERN = /^(?:un|re|pre|over|under|non)(?=.{3,}(?:ed|ing)$)/;
const SILENT_E_PATTERN = /(?:ch|sh|ss|x|o|i)e$/;

/** Gives a singular and its plural one stem: "berry" and "berries" are both "berri". */
function stemEnglishWord(word: string): string {
  const { length } = word;
  if (length <= 3) {
    return word;
  }
  const isPlural = word[length - 1] === 's' && word[length - 2] !== 's';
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
  const participle = word.replace(DERIVATION_PREFIX_PATTERN, '');
  const hasDoubledConsonant = root[root.length - 1] === root[root.length - 2];
  const baseForms = [root, `${root}e`, ...(hasDoubledConsonant ? [root.slice(0, -1)] : [])];
  const participleForms =
    participle === word ? [] : [participle, ...getEnglishBaseForms(participle)];
  return [...baseForms.map(stemEnglishWord), ...participleForms];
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

/** A generator, so that the index can pause between two entries. */
function* getEnglishEntries(): Generator<VocabularyEntry> {
  for (const key of FOOD_KEYS) {
    yield createFoodEntry(key);
  }
  for (const [type, list] of KEYWORDS) {
    yield { phrases: splitList(list), meaning: { type } };
  }
  for (const [list, imitatedKeys] of IMITATION_PREFIXES) {
    yield {
      phrases: splitList(list),
      meaning: { type: 'qualifier', clearedKeys: [], imitatedKeys },
    };
  }
  for (const [list, clearedKeys] of FREE_FROM_WORDS) {
    yield {
      phrases: splitList(list),
      meaning: { type: 'qualifier', clearedKeys, imitatedKeys: [] },
    };
  }
  yield { phrases: splitList(NEUTRAL_PHRASES), meaning: { type: 'neutral' } };
  for (const words of [...NEUTRAL_WORD_LISTS, ...GENERAL_WORD_LISTS]) {
    yield { phrases: splitWords(words), meaning: { type: 'neutral' } };
  }
}

function stemPhrases(list: string): string[] {
  return splitList(list).map(phrase => phrase.split(' ').map(stemEnglishWord).join(' '));
}

/** Each of `names` is a plain ingredient beside one of `literalCues`, and can be `key` otherwise. */
function createAmbiguousNames(
  names: string,
  key: FoodKey,
  literalCues: string
): [string, ShortName][] {
  const shortName = { key, cueWords: [], literalCueWords: stemPhrases(literalCues) };
  return stemPhrases(names).map(name => [name, shortName]);
}

export const ENGLISH_VOCABULARY: Vocabulary = {
  getEntries: getEnglishEntries,
  stemWord: stemEnglishWord,
  getBaseForms: getEnglishBaseForms,
  hasElision: false,
  pluralPattern: /(?<![sui'’]|oo)s$/i,
  cueWords: {
    claim: stemPhrases('dairy, gluten'),
    standard: stemPhrases(
      'regular, normal, ordinary, standard, conventional, real, any, fat, nonfat, lowfat'
    ),
    alternative: stemPhrases('works, fine, too, also, ok, okay, you, any, use, used, prefer'),
    accompaniment: stemPhrases('with, in, over'),
    purpose: stemPhrases('for, to, into'),
    example: stemPhrases(
      'such as, like, e . g ., eg, preferably, ideally, use, used, recommend, prefer, love'
    ),
    dishAdjective: stemPhrases(DISH_ADJECTIVES),
    coating: stemPhrases('fried, crispy'),
    dishNoun: stemPhrases(DISH_NOUNS),
    singularDishNoun: stemPhrases('slice, ring'),
    pluralDishNoun: stemPhrases('cream, creme'),
    portion: stemPhrases('piece, tray, pack, packet, batch, portion, square'),
    dishConnector: ['and', '&', 'in'],
    rawState: stemPhrases(
      'raw, uncooked, diced, cubed, chopped, minced, ground, stewing, trimmed, mixed, each'
    ),
    container: stemPhrases(
      'tub, pint, carton, packet, pack, sachet, pouch, bag, box, tin, can, jar, bottle, scoop'
    ),
    equipment: stemPhrases(EQUIPMENT_NAMES),
    imitationConnector: ['to'],
    shellfishPart: ['roe'],
    attachment: stemPhrases('on, off, attached, intact, removed, discarded'),
    unit: splitList(JOINED_UNITS),
    shortPrefix: ['egg', 'soy'],
  },
  shortNames: new Map<string, ShortName>([
    ['soy', { key: 'soySauce', cueWords: stemPhrases(SAUCE_MEASURES) }],
    [
      'goat',
      {
        key: 'goatCheese',
        cueWords: stemPhrases(CHEESE_DESCRIPTIONS),
        literalCueWords: stemPhrases(MEAT_DESCRIPTIONS),
      },
    ],
    [
      'sheep',
      {
        key: 'cheese',
        cueWords: stemPhrases(CHEESE_DESCRIPTIONS),
        possibleCueWords: stemPhrases('smoked'),
      },
    ],
    ...stemPhrases(ICE_CREAM_FLAVOURS).map((word): [string, ShortName] => [
      word,
      {
        key: 'iceCream',
        cueWords: ['scoop'],
        possibleCueWords: stemPhrases(ICE_CREAM_CONTAINERS),
        pluralMeaning: 'literal',
      },
    ]),
    ...createAmbiguousNames('squid rings, calamari rings', 'friedSquid', SEAFOOD_DESCRIPTIONS),
    ...createAmbiguousNames(
      'butterfly prawns, butterfly shrimp',
      'friedPrawns',
      SEAFOOD_DESCRIPTIONS
    ),
    ...createAmbiguousNames('almond slices', 'frangipane', SLICED_NUT_CUES),
    ...createAmbiguousNames('truffle', 'ganache', FUNGUS_DESCRIPTIONS),
    ['blue', { key: 'blueCheese', cueWords: stemPhrases(CHEESE_DESCRIPTIONS) }],
    ['buffalo', { key: 'mozzarella', cueWords: stemPhrases('ball, torn, drained') }],
    [
      'bourbon',
      {
        key: 'chocolateBiscuits',
        cueWords: stemPhrases('crushed, broken, crumbled, pack, packet'),
        pluralMeaning: 'shortName',
      },
    ],
  ]),
};
