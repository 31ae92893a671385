import type { FoodKey } from '@/domain/foods/types';

import { createNounSet, createWordSet } from './wordLists';

export const INGREDIENTS_MARKER_PATTERN =
  /^(?:(?:the )?ingredients?(?: list)?|(?:what )?you(?: will|['’]ll)? need|shopping list)(?: \([^)]*\))? ?:?$/i;
export const METHOD_MARKER_PATTERN =
  /^(?:the |cooking )?(?:method|instructions?|directions?|steps|preparation|procedure|what to do|how to(?: make(?: it| them)?)?) ?:?$/i;
export const NOTES_MARKER_PATTERN =
  /^(?:recipe |cook['’]s |top )?(?:notes?|tips?|equipment|storage|nutrition(?:al)?(?: facts| information)?) ?:?$/i;
export const METADATA_PATTERN =
  /^(?:(?:serves|servings?|makes|yields?|feeds|portions|ready in|takes|calories|(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|total|active|chill(?:ing)?)(?: time)?|time) ?:? ?(?:about )?\d|serves [a-z]+$|(?:course|cuisine|difficulty|author|source):|\d{1,3}(?: ?[-–] ?\d{1,3})? (?:servings|portions|people|mins?|minutes|hours?|hrs?)$|https?:\/\/\S+$)/i;
/** Captures the names of a page's recipes that its text leaves out. */
export const UNCHECKED_RECIPES_PATTERN = /^Not checked, also on this page: (.+)$/i;

/** Verbs that start an instruction. */
export const COOKING_VERBS = createWordSet(`
  add adjust allow arrange assemble bake beat begin blend blitz boil bring broil brush check chill
  chop combine continue cook cover discard dissolve divide drain dredge drizzle dust empty enjoy
  flip fold fry garnish gather grate grease heat insert keep knead ladle lay leave let lower marinate
  meanwhile measure melt mix next now once place pour preheat pre-heat prepare put reduce refrigerate
  remove repeat return rinse rub saute sauté scatter scrape sear season serve sieve sift simmer soak
  sprinkle start stir store strain take then toss transfer unroll use using wash when while whisk
  whizz`);

/** Words that are also foods, units or adjectives. They are verbs only before an `OBJECT_WORDS` entry. */
export const AMBIGUOUS_VERBS = createWordSet(`
  after break brown butter coat cool crack cream crumble crush cut dice dip drop fill finish flour
  freeze get grill in layer line make mash microwave mince oil on pat peel pop press process pulse
  roast roll scoop separate set shape slice spoon spray spread squeeze steam tip toast top trim turn
  warm whip wrap`);

export const OBJECT_WORDS = createWordSet(
  'a all an each everything half in into it on out over the them together until up with your'
);

/** Words that say how much of an ingredient to use, or how. A title or a heading has none. */
export const INGREDIENT_WORDING_PATTERN =
  /\b(?:to taste|as (?:needed|required|desired)|of (?:your )?choice|pinch|dash|handful|splash|sprigs?|zest|freshly|chopped|grated|sliced|such as)\b|.\b(?:for \w+ing|for garnish|to (?:serve|garnish|decorate))\b|^(?:some|few|a few|a little) /i;

/** Nouns that end a heading, and hardly ever the name of an ingredient. */
export const SECTION_NOUNS = createNounSet(`
  accompaniment assembly base coating decoration dry else extra filling garnish garnishing ingredient
  ins layer main marinade option optional other rest serving side topping variation version wet`);

/** Nouns for a part of a dish, which can be made or bought. */
export const COMPONENT_NOUNS = new Set([
  ...SECTION_NOUNS,
  ...createNounSet(`
    batter bowl breading brine broth buttercream cake caramel compote cookie coulis crema crumb crumble
    crust cupcake curd custard dip dough dressing drizzle frosting fry ganache glaze gravy icing levain
    mash meringue mix mixture paste pastry preferment rub salad salsa sauce seasoning shell slaw slurry soup
    spice sponge starter streusel stuffing swirl syrup tempering vegetable veggie vinaigrette wash`),
]);

/** Foods that are also made at home, each from any one of its bases. */
export const HOME_MADE_BASES: Partial<Record<FoodKey, FoodKey[]>> = {
  almondButter: ['almond'],
  chocolateSauce: ['cocoa', 'chocolate'],
  croutons: ['bread'],
  eggWash: ['egg'],
  iceCream: ['cream', 'condensedMilk', 'coconutMilk'],
  peanutButter: ['peanut'],
  whippedCream: ['cream'],
};

/** Foods, with their members, that a list names without an amount and that no dish is named for. */
export const PANTRY_KEYS: FoodKey[] = [
  'bakingSpray',
  'blackPepper',
  'butter',
  'cookingSpray',
  'flour',
  'herb',
  'milk',
  'oil',
  'oliveOil',
  'pepper',
  'salt',
  'spice',
  'sugar',
  'water',
];

/** Starts a line that names what the recipe makes. */
export const DISH_HEADING_PATTERN = /^(?:for the|makes) /i;
