import type { FoodKey } from '@/domain/foods/types';

import { createNounSet, createWordSet } from './wordLists';

/** How a sentence introduces a food: "the cream", "into cream", "add cream", "bought pesto". */
export type Usage = 'definite' | 'plain' | 'addition' | 'bought';

const USAGE_WORDS: [Usage, string][] = [
  ['definite', 'the your each this that these those both all remaining reserved prepared cooled'],
  ['plain', 'for from in into on onto over to until'],
  ['addition', 'with add adding alongside crumble crush grate sprinkle scatter some use'],
  ['bought', 'bought bottled canned favorite favourite jarred premade ready tinned'],
];

/** The last of these words before a food gives its usage. */
export const USAGE_BY_WORD: ReadonlyMap<string, Usage> = new Map(
  USAGE_WORDS.flatMap(([usage, words]) => words.split(' ').map(word => [word, usage] as const))
);

/** Verbs that make "in" introduce an addition: "stir in cream". */
export const MIXING_VERBS = createWordSet('beat fold mix stir swirl whisk');

export const SERVING_VERBS = createWordSet('eat enjoy serve served serving');

/** Names what a step makes: "make the cheese sauce". */
export const PREPARATION_PATTERN =
  /(?:\b[Mm]ake|\b[Pp]repare|^For) (?:the )?(?:(?!(?:and|by|for|in|sure|to|using|with)\b)[\w-]+\b ?){1,3}/gm;

/** Names what a step forms: "shape into patties", "until a dough forms", "roll up". */
export const FORMING_PATTERN =
  /\binto (?<=\b(?:form|shape)\b[^.\n]{0,30} into )(?:[\w-]+ ?){1,5}|\b\w+(?= (?:forms|(?:will|to) form|(?<=let an? \w+ )form)\b)|\broll(?= (?:\w+ ){0,2}up\b)/gi;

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
