import type { FoodKey } from '@/domain/foods/types';

import { createNounSet, createWordSet } from './wordLists';

/** Precede a food that was named before: "melt the butter". */
export const DEFINITE_WORDS = createWordSet(
  'the your each this that these those both all remaining reserved prepared cooled'
);

/** Precede a food that is new to the dish, unless a definite word intervenes: "top with cream". */
export const ADDITION_WORDS = createWordSet('with add adding alongside sprinkle scatter some use');

/** Say where something goes, so they add a food only in a serving suggestion. */
export const POSITION_WORDS = createWordSet('for from in into on onto over to until');

/** Verbs that make "in" an addition word: "stir in cream". */
export const MIXING_VERBS = createWordSet('beat fold mix stir swirl whisk');

/** Say that a food comes from a shop, so the recipe does not make it. */
export const BOUGHT_WORDS = createWordSet('bought bottled canned jarred premade ready tinned');

/** Precede a food that is only a comparison: "until it resembles breadcrumbs". */
export const COMPARISON_PATTERN =
  /\b(?:resembles?|resembling|(?:looks?|feels?|is|are|shaped|sized,?) like|similar to|(?:size|consistenc[ey]|to that|texture|thickness) of|as thick as|tastes?|too|few moist|with moist)(?: (?:an?|very|fine|coarse|rough|thick|thin|large|small|soft|wet|moist))* $/i;

/** Food names that are usually verbs at the start of a clause: "toast the seeds". */
export const FREQUENT_VERBS = createWordSet('crumble roll sandwich stew toast wrap');

/** Food names that are verbs at the start of a clause only before an object: "cream the butter". */
export const OCCASIONAL_VERBS = createWordSet('batter bread cream');

/** Words that the matcher reads as foods, and that a method almost always uses otherwise. */
export const HOMOGRAPHS = new Set([
  ...createWordSet(
    'brittle bundt crisp crisps crumbles curds pasty pulse pulses rub seasoning seasonings slider slushy sprinkle stockpot'
  ),
  'fish slice',
  'hot pot',
  'milk solids',
  'fish spatula',
  'jelly roll',
  'jelly-roll',
  'season all',
  'simmer sauce',
  'stock pot',
  'stove top',
  'stove-top',
]);

/** Words after which a verb follows. */
export const CLAUSE_WORDS = createWordSet('then to now first next and or can will you not just');

/** Words that follow a noun, and not a verb. */
export const NOUN_FOLLOWERS = createWordSet(
  'and can if in into is may mixture on or over should to will'
);

/** Nouns that a food's name only describes: "cake tin", "butter knife". */
export const EQUIPMENT_NOUNS = createNounSet(`
  attachment bag blade blender board boat bowl box brush case cloth cup cutter cycle dish grater hole
  glass hook iron knife liner machine maker mat mixer mold mould oven frother pan paper peel plate pot press rack ring scoop scooper shredder fork water
  scraper server setting shape sheet spatula spinner stand steel stone tester thermometer timer slicer beater tin tray weight
  wheel wrapper ingredient like size sized color colored colour coloured consistency recipe stage style thin`);

/** Words before "wrap" and "roll" that make them equipment. */
export const MATERIAL_WORDS = createWordSet('cling foil kitchen plastic saran beeswax jelly swiss');

/** Words before a food that describe the original and not its substitute. */
export const MODIFIERS = createWordSet(`
  beaten boiled brown browned chilled chopped coarsely cold cooked cooled crumbled crushed cubed diced
  finely fresh freshly grated hard hot large lightly lukewarm medium melted plain room salted scalded
  shaved shredded sifted sliced slightly soft softened sharp sweetened temperature thawed toasted
  unsalted warm warmed well whipped whisked whole`);

/** Modifiers that hold for any substitute. */
export const TEMPERATURE_WORDS = createWordSet('cold cooled hot lukewarm warm warmed');

/** Say that a step uses only a part of the listed amount. */
export const PARTITIVE_WORDS = createWordSet(`
  additional all another bit dollop each enough extra half layer little more of other piece quarter
  remaining reserved rest some third`);

/** Members of a group that the group's name does not suggest: mascarpone is not "grated cheese". */
export const ATYPICAL_MEMBER_KEYS: FoodKey[] = [
  'clottedCream',
  'cottageCheese',
  'creamCheese',
  'cremeFraiche',
  'mascarpone',
  'ricotta',
  'sourCream',
  'whey',
];

/** Names that a method gives to a listed food after preparing it, or loosely. */
export const PREPARED_FORMS: Partial<Record<FoodKey, FoodKey[]>> = {
  buns: ['bread'],
  chocolateChips: ['chocolate'],
  darkChocolate: ['chocolate'],
  butter: ['margarine'],
  cream: ['whippedTopping'],
  doubleCream: ['cream'],
  eggWash: ['egg'],
  margarine: ['butter'],
  noodles: ['pasta'],
  pasta: ['noodles', 'gnocchi'],
  scrambledEggs: ['egg'],
  stockCube: ['stock'],
  whippedCream: ['cream', 'whippedTopping'],
};

/** A method shortens "rice flour" to "the flour". "The butter" may not be the peanut butter. */
export const SHORTENED_NOUNS = createNounSet(`
  bread broth bun candy cereal chip cracker crumb crust dough dressing flour mix noodle pasta pastry roll sauce sausage
  seasoning soup stock tortilla wafer wrap wrapper`);

interface Rewording {
  foodKey: FoodKey;
  /** Limits the rewording to substitutes with such a name. */
  productPattern?: RegExp;
  /** The side of the substitute on which `pattern` is searched. */
  side: 'before' | 'after';
  pattern: RegExp;
  wording: string;
}

export const REWORDINGS: Rewording[] = [
  {
    foodKey: 'egg',
    side: 'before',
    pattern: /\b(?:crack|separate)(?= (?:in )?(?:the )?$)/i,
    wording: 'measure',
  },
  {
    foodKey: 'egg',
    side: 'after',
    pattern: /\b(?:(?:one|1) at a time|one by one)\b/i,
    wording: 'a little at a time',
  },
  { foodKey: 'egg', side: 'after', pattern: /^ are\b/, wording: ' is' },
  { foodKey: 'egg', side: 'after', pattern: /^ have\b/, wording: ' has' },
  {
    foodKey: 'butter',
    productPattern: /(?<!coconut) oil$/,
    side: 'before',
    pattern: /\bmelt(?= (?:the )?(?:remaining )?$)/i,
    wording: 'heat',
  },
  {
    foodKey: 'butter',
    productPattern: /(?<!coconut) oil$/,
    side: 'after',
    pattern: /^ (?:(?:is|has) (?:\w+ly )?melted|melts)/,
    wording: ' is hot',
  },
];

/** Words of a heading or a purpose that do not tell a step's subject. */
export const NON_TOPIC_WORDS = createWordSet('butter cream extra ingredients more plus');

/** Marks an amount as being for one portion. */
export const PORTION_PATTERN = /\b(?:each|per|at a time)\b/;
/** The words from a verb to the end of the equipment that it applies to. */
export const GREASED_OBJECT_PATTERN =
  /^[^.;]*?(?: (?:bowl|casserole|cup|dish|mou?ld|pan|plate|ramekin|sheet|skillet|tin|tray)(?:e?s)?\b)+/;
/** "Grease" in a sentence that names no fat. */
export const BARE_GREASING_PATTERN =
  /(?:\bGrease|(?<=(?:ly|and|then|,) )grease)(?= (?:an?|and|the|two|your|\d))(?![^.]*\b(?:oil|butter|spray|shortening|lard|margarine))/;
