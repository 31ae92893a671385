import type { FoodKey } from '@/domain/foods/types';

import { createNounSet } from './wordLists';

/** Something that a recipe can make from its ingredient list. */
export interface RecipeOutput {
  nouns: ReadonlySet<string>;
  /** The list needs one food, or one product of a food, from each group. */
  baseGroups: FoodKey[][];
  /**
   * What else shows that the recipe makes it. `name`: the title, a heading or "make the" names it.
   * `reference`: that, or the step does not introduce it as an addition. `none`: nothing else.
   */
  evidence: 'name' | 'reference' | 'none';
  /** True when a cook could take the name to mean a jar from the shop. */
  isSoldReadyMade?: boolean;
}

const FLOURS: FoodKey[] = [
  'flour',
  'breadFlour',
  'selfRaisingFlour',
  'glutenFreeFlour',
  'riceFlour',
  'ryeFlour',
  'buckwheatFlour',
  'chickpeaFlour',
  'coconutFlour',
  'cornflour',
  'cornmeal',
  'semolina',
  'tapiocaStarch',
  'groundAlmonds',
  'oats',
  'cakeMix',
  'cornbread',
];
const DOUGHS: FoodKey[] = [...FLOURS, 'pastry', 'pizzaDough', 'biscuits'];
const BREADS: FoodKey[] = ['bread', 'breadcrumbs', 'tortilla', 'flourTortilla', 'cornTortilla'];
const SUGARS: FoodKey[] = [
  'sugar',
  'icingSugar',
  'syrup',
  'mapleSyrup',
  'honey',
  'date',
  'condensedMilk',
];
const MILKS: FoodKey[] = ['milk', 'coconutMilk'];
const ACIDS: FoodKey[] = [
  'vinegar',
  'wineVinegar',
  'ciderVinegar',
  'riceVinegar',
  'balsamicVinegar',
  'lemon',
  'lime',
];

function defineOutput(
  nouns: string,
  evidence: RecipeOutput['evidence'],
  ...baseGroups: FoodKey[][]
): RecipeOutput {
  return { nouns: createNounSet(nouns), evidence, baseGroups };
}

const DISHES = [
  defineOutput('batter dough', 'none', [
    ...DOUGHS,
    'nutButter',
    'peanutButter',
    'creamCheese',
    'cocoa',
    'chickpea',
    'lentil',
  ]),
  defineOutput('blend mix mixture rub seasoning', 'none', [
    'salt',
    'pepper',
    'spice',
    'herb',
    'soySauce',
  ]),
  defineOutput('salad slaw', 'none', ['vegetable', 'fruit', 'herb']),
  defineOutput(
    'bisque bolognese broth chowder curry ragout ragoût ragu ragù soup stew stock',
    'reference',
    ['vegetable', 'legume', 'meat', 'seafood']
  ),
  defineOutput('macaroon', 'reference', ['coconut', 'almond']),
  defineOutput('smoothie', 'reference', ['fruit']),
  defineOutput('risotto pilaf', 'reference', ['rice']),
  defineOutput('ball burger meatball meatloaf patty', 'reference', ['meat', 'legume', 'seafood']),
  defineOutput('frittata omelet omelette quiche souffle soufflé', 'reference', ['egg']),
  defineOutput('cheesecake', 'reference', ['softCheese', 'cashew']),
  defineOutput('roux', 'reference', FLOURS),
  defineOutput(
    'blondie brownie cake cookie crepe crêpe crumble cupcake doughnut donut fritter muffin pancake scone shortbread sponge streusel waffle',
    'reference',
    FLOURS
  ),
  defineOutput('crumb crust loaf', 'reference', [...DOUGHS, ...BREADS, 'crackers', 'meat']),
  defineOutput('crumb', 'reference', SUGARS),
  defineOutput('bite finger ring strip tender wedge', 'reference', ['meat', 'vegetable']),
  defineOutput('filling topping', 'reference'),
  defineOutput('mash potato', 'reference', ['potato']),
  defineOutput('shell pastry pie pizza tart tartlet', 'reference', DOUGHS),
  defineOutput(
    'breadcrumb burrito crouton enchilada quesadilla sandwich taco toast wrap',
    'reference',
    BREADS
  ),
  defineOutput(
    'bagel baguette biscuit bread brioche bun challah cornbread cracker dumpling flatbread focaccia gingerbread gnocchi naan noodle pasta pita pitta pretzel ravioli roll roti tortilla',
    'name',
    DOUGHS
  ),
  defineOutput('bread bun roll', 'reference', FLOURS, ['yeast', 'sourdoughStarter']),
  defineOutput('batter brownie cake cookie muffin pancake pie waffle', 'name', [
    'egg',
    'biscuits',
    'cocoa',
    'potato',
    'seafood',
    'nutButter',
    'peanutButter',
  ]),
  defineOutput('batter', 'reference', ['egg']),
  defineOutput('cake', 'reference', ['creamCheese'], SUGARS),
  defineOutput('chip fries', 'name', ['vegetable', 'tortilla', 'cornTortilla']),
  defineOutput('candy fudge toffee brittle', 'name', [...SUGARS, 'chocolate']),
  defineOutput(
    'flan mousse pudding',
    'reference',
    [...MILKS, 'puddingMix'],
    [...SUGARS, 'puddingMix', 'chocolate']
  ),
  defineOutput('tuile', 'name', ['cheese']),
  defineOutput('granola', 'name', ['oats']),
  defineOutput('nugget schnitzel tender', 'name', ['meat']),
  defineOutput('stuffing', 'reference', [...BREADS, 'rice', 'cornbread']),
];

const READY_MADE_COMPONENTS = [
  defineOutput('custard curd eggnog', 'reference', ['egg'], MILKS),
  defineOutput('meringue', 'reference', ['egg', 'aquafaba'], SUGARS),
  defineOutput('ganache', 'reference', ['chocolate'], [...MILKS, 'coconutCream']),
  defineOutput('buttercream', 'reference', ['butter', 'margarine'], ['icingSugar']),
  defineOutput('frosting icing', 'none', ['icingSugar']),
  defineOutput('buttercream frosting icing', 'name', [...SUGARS, 'chocolate']),
  defineOutput('dip sauce', 'reference'),
  defineOutput('butterscotch caramel', 'reference', SUGARS),
  defineOutput('bechamel béchamel', 'reference', FLOURS, MILKS),
  defineOutput('gravy', 'reference', [...FLOURS, 'stock', 'onion', 'meat']),
  defineOutput('dressing', 'none', ACIDS, [
    'oil',
    'oliveOil',
    'mayonnaise',
    'yogurt',
    'tahini',
    'sesameOil',
  ]),
  defineOutput('dressing', 'reference', [...ACIDS, 'mayonnaise', 'yogurt']),
  defineOutput('dressing', 'name', ['oil', 'oliveOil', 'tahini', 'mustard', 'sourCream']),
  defineOutput('aioli hollandaise mayonnaise mayo', 'name', ['egg']),
  defineOutput('frangipane', 'reference', ['almond'], ['egg']),
  defineOutput('pesto', 'name', ['herb', 'spinach']),
  defineOutput('hummus houmous', 'name', ['chickpea']),
  defineOutput('raita ranch tzatziki', 'name', ['yogurt', 'sourCream', 'buttermilk']),
];

const RECIPE_OUTPUTS: RecipeOutput[] = [
  ...DISHES,
  ...READY_MADE_COMPONENTS.map(output => ({ ...output, isSoldReadyMade: true })),
];

export const OUTPUTS_BY_NOUN: ReadonlyMap<string, RecipeOutput[]> = new Map(
  RECIPE_OUTPUTS.flatMap(output => [...output.nouns]).map(noun => [
    noun,
    RECIPE_OUTPUTS.filter(output => output.nouns.has(noun)),
  ])
);

/**
 * Nouns that keep their meaning in a longer name. "The cheese sauce" is the recipe's own if the list
 * has what it is made from, whereas "puff pastry" is a particular product.
 */
export const GENERIC_NOUNS = createNounSet(
  `
  ball batter bite blend crumb crust curd dip dough filling finger mix mixture patty potato ring rub
  salad sauce shell soup strip tender topping wedge`
);

/** The `GENERIC_NOUNS` that usually end the name of a packet or a tin: "ranch seasoning". */
export const PACKET_NOUNS = createNounSet('blend mix rub seasoning soup topping');

/** Products that no home recipe makes, whatever it lists. */
export const MANUFACTURED_KEYS: FoodKey[] = [
  'fishSauce',
  'hoisinSauce',
  'oysterSauce',
  'soySauce',
  'worcestershireSauce',
  'cakeMix',
  'puddingMix',
];

/** Dishes that no substitute for the food can produce, by the words of their titles. */
export const DEPENDENT_DISHES: { foodKey: FoodKey; pattern: RegExp }[] = [
  {
    foodKey: 'egg',
    pattern:
      /(?:^|\W)(angel food cake|(?:whisked|fatless) sponge|g[eé]noise|swiss roll|chiffon cake|choux|[eé]clair|profiterole|cream puff|goug[eè]re|souffl[eé]|yorkshire pudding|toad in the hole|popover|dutch baby|flourless (?:\w+ ){0,3}(?:cake|torte)|quiche|(?:devill?ed|scotch) egg|eggs benedict|cr[eè]me (?:br[uû]l[eé]e|caramel))/i,
  },
  {
    foodKey: 'milk',
    pattern:
      /\b(cheese fondue|raclette|baked (?:brie|camembert)|home-?made (?:paneer|ricotta|butter|mozzarella))/i,
  },
  {
    foodKey: 'wheat',
    pattern: /\b(seitan|home-?made (?:croissant|filo|phyllo)|hand-pulled noodle)/i,
  },
];
