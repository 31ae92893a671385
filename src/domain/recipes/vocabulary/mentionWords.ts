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

/** Precedes a food that is only a comparison: "until it resembles breadcrumbs". */
export const COMPARISON_PATTERN =
  /\b(?:resembles?|resembling|(?:looks?|feels?|is|are|almost|consistency|shaped|sized,?) like|similar to|(?:the size|consistenc[ey]|to that|texture|thickness) of|as thick as|(?:thicker|thinner) than|few moist|(?:with|until) moist)(?:,? (?:an?|very|fine|coarse|rough|thick|thin|large|small|soft|wet|moist))* $/;

/** Food names that are verbs at the start of a clause: "toast the seeds". */
export const FOOD_VERBS = createWordSet('cream crumble roll sandwich stew toast wrap');

/** "Cream" is a verb only before one of these words, or before an amount. */
export const CREAMING_WORDS = createWordSet(`
  all both brown butter butters caster coconut cream first for lard marg margarine oil on peanut room shortening soft softened sugar sugars the together
  unsalted until vegan well wet white`);

export const CLAUSE_START_PATTERN =
  /(?:^|[,(] ?|ly |\b(?:then|to|now|first|next|and|or|can|will|you|not|just|it|them|meanwhile) )$/;

/** Words and phrases in which the matcher finds a food, and that a method usually uses otherwise. */
export const HOMOGRAPHS: ReadonlySet<string> = new Set(
  `brittle, bundt, crisp, it crisps, skin crisps, crisps up, crumbles, curds, pasty, pulse, pulses, rub, seasoning, seasonings,
  slider, slushy, sprinkle, stockpot, beeswax wrap, bread board, bread pan, bread pans, bread tin, brown crust, golden crust, outer crust, cling wrap, damp sponge, egg cup,
  egg ring, egg rings, egg slice, fish kettle, fish slice, foil wrap, hot pot, jelly roll, jelly-roll, kitchen roll, milk pan, milk solids,
  pasta bowls, pasta pot, pasta water, pastry bag, pastry board, pastry wheel, plastic wrap, saran wrap, season all,
  simmer sauce, stock pot, stove top, stove-top, tart dish, tart pan, tart pans, tart ring, tart tin, tart tins`.split(
    /,\s+/
  )
);

/** Nouns that any food's name only describes: "egg timer", "butter knife". */
export const EQUIPMENT_NOUNS = createNounSet(`
  attachment beater blade blender brush cloth color colored colour coloured consistency cutter cycle
  fork frother grater hole hook ingredient iron knife liner machine maker masher mat mixer oven press rack
  recipe scoop scooper scraper server setting shaped shredder size sized slicer spatula spinner stage steel
  stone style tester thermometer timer weight`);

/** Nouns that are equipment only after one of `DISH_NOUNS`: "cookie sheet", but "filo sheet". */
export const CONTAINER_NOUNS = createNounSet(`
  bag basin board boat bowl box case cup dish glass mold mould pan paper peel plate pot ring shape sheet
  stand tin tray wheel wrapper`);

export const DISH_NOUNS = createNounSet(`
  batter biscuit brioche brownie bundt burger cake casserole cereal cheesecake cookie crepe crêpe cupcake curry custard donut dough
  doughnut flan fondue gratin gravy lasagna loaf muffin omelet omelette lolly pancake parfait patty pie pizza popsicle pudding quiche roll
  salad sandwich sauce souffle soufflé soup sponge stew tartlet waffle`);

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
