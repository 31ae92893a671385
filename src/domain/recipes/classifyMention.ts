import { getSourceKeys } from '@/domain/foods/foodGraph';
import type { FoodKey, FoodMatch } from '@/domain/foods/types';

/** The foods and nouns in a recipe's title, headings and ingredient list. */
export interface RecipeTerms {
  /** The listed foods and their groups, since a method calls Cheddar "the cheese". */
  foodKeys: Set<FoodKey>;
  /** The same for foods that are listed with a qualifier, such as "dairy-free butter". */
  qualifiedFoodKeys: Set<FoodKey>;
  /** The base foods that the listed foods are made from. */
  sourceKeys: Set<FoodKey>;
  /** The result of `getHeadNoun` for each listed food. */
  listedNouns: Set<string>;
  /** The same for each word of the title and the headings. */
  titleNouns: Set<string>;
  /** Foods that a step says to prepare: "make the pesto". */
  preparedFoodKeys: Set<FoodKey>;
}

/**
 * A component is a part of the dish that can be either made from the list or bought. It is a
 * `preparedComponent` when the recipe's text prepares it.
 */
export type MentionKind = 'ignored' | 'preparedComponent' | 'component' | 'addition';

/** Names of recipe outputs, which are rarely an ingredient of another recipe. */
const DISH_PATTERN =
  /^(?:batter|\w+cake|carbonara|cr[eê]pe|crumble|curry|flapjack|frittata|fritter|ganache|gratin|lasagn[ae]|meatball|mousse|omelett?e?|pudding|quiche|risotto|roux|salad|smoothie|soup|stew|streusel|trifle)$/;
/** Made by the recipe when it lists a flour or has this name. */
const BAKED_DISH_PATTERN =
  /^(?:brownie|cake|cookie|doughnut|muffin|pie|pizza|scone|shortbread|sponge|tart|waffle)$/;
/** Made by the recipe when it lists a flour. */
const DOUGH_PATTERN = /^(?:crumb|crust|dough|pastry)$/;
/** Made by the recipe only when it both lists a flour and has this name. */
const BREAD_PATTERN = /^(?:bagel|biscuit|\w*bread|bun|naan|roll|tortilla)$/;
/** "Add batter to the pan" adds nothing to the recipe. */
const MIXTURE_PATTERN = /^(?:batter|dough)$/;
/** Names for several listed ingredients once they are combined. */
const ASSEMBLY_PATTERN = /\b(?:batter|burger|burrito|sandwich(?:es)?|taco)s?$|^seasonings?$/i;
const COMPONENT_PATTERN =
  /\b(?:buttercream|cake|crust|custard|dough|dressing|frosting|gravy|icing|meringue|whipped cream|(?:caramel|cheese|chocolate|cream|meat|tomato|white) sauce)s?$/i;
/** A method shortens "rice flour" to "the flour". "The butter" may not be the peanut butter. */
const SHORTENED_NAME_PATTERN = /^(?:broth|flour|noodle|pasta|sausage|stock|tortilla|wrap)$/;

/** Precedes a food that is added to the dish: "serve with bread", "top with crushed biscuits". */
const ADDITION_PATTERN =
  /\b(?:with|add|(?:stir|fold|mix|beat|whisk) in|over|on|onto|alongside|sprinkle|scatter|some)(?: (?!the\b|each\b|your\b)\w+){0,3} $/i;
/** Follows a dish's name that only describes another noun: "cake tin". */
const DESCRIBED_NOUN_PATTERN =
  /^[ -](?:tin|pan|tray|sheet|case|liner|cutter|brush|dish|rack|hook|iron|press|stone|scoop|ingredient|like)s?\b/i;
/** Follows any food's name in the name of a tool: "butter knife". */
const TOOL_PATTERN = /^ (?:grater|knife|machine|maker)\b/i;
/** Precedes a food that was named before: "melt the butter". */
const BACK_REFERENCE_PATTERN = /\b(?:the|your|remaining)(?: \w+,| \w+ and){0,4} $/i;
const COMPARISON_PATTERN =
  /\b(?:resembles?|resembling|looks? like|(?:size|consistency|texture) of)(?: an?)?(?: (?:fine|coarse|thick|large|small))? $/i;
/** A food's name that is a verb and adds no such food: "cream the butter", "wrap in foil". */
const VERB_PHRASE_PATTERN =
  /^(?:(?:cream|toast|sandwich|crumble|wrap) (?:the|together|each|it|them)|cream (?:wet|softened)|toast (?:for|in|until)|wrap (?:dough|in|tightly|well))\b/i;
const CLAUSE_START_PATTERN = /(?:^|[.,;] |\b(?:then|to|\w+ly) )$/i;
/** Cooking words that the matcher reads as sprinkles, crisps, pulses and a spice rub. */
const HOMOGRAPH_PATTERN = /^(?:sprinkle|crisp|pulse|rub)$/i;
/** "Roll" is a verb unless this precedes it. */
const DETERMINER_PATTERN = /\b(?:an?|each|the)(?: (?:soft|crusty|\w+ed))? $/i;

const MAX_FOOD_NAME_LENGTH = 24;
const MIN_MISSPELLING_LENGTH = 5;
const CONTEXT_LENGTH = 40;

/** Returns the last word of `name` in lower case and without a plural ending. */
export function getHeadNoun(name: string): string {
  return name
    .slice(name.lastIndexOf(' ') + 1)
    .toLowerCase()
    .replace(/s$/, '');
}

function isFlourProduct(noun: string): boolean {
  return BAKED_DISH_PATTERN.test(noun) || DOUGH_PATTERN.test(noun) || BREAD_PATTERN.test(noun);
}

/** Returns true when `noun` names something that the recipe makes from its listed ingredients. */
export function isRecipeOutput(noun: string, { listedNouns, titleNouns }: RecipeTerms): boolean {
  const hasFlour = listedNouns.has('flour');
  const isNamed = titleNouns.has(noun);
  return (
    DISH_PATTERN.test(noun) ||
    (BAKED_DISH_PATTERN.test(noun) && (hasFlour || isNamed)) ||
    (DOUGH_PATTERN.test(noun) && hasFlour) ||
    (BREAD_PATTERN.test(noun) && hasFlour && isNamed)
  );
}

/** Returns true when `match` is a homograph or a fuzzy match that names no food in `text`. */
function isFalsePositiveMatch(
  { certainty, span }: FoodMatch,
  text: string,
  textBefore: string
): boolean {
  const word = text.slice(span.start, span.end);
  if (certainty === 'nearMiss') {
    // The vocabulary lacks most English words, so in a sentence "comes" is a near miss of Comté.
    const isAddedFood = ADDITION_PATTERN.test(textBefore) && word.length >= MIN_MISSPELLING_LENGTH;
    const isSentence = text.length > MAX_FOOD_NAME_LENGTH || text.startsWith(' the ', span.end);
    return isSentence && !isAddedFood;
  }
  const phrase = text.slice(span.start, span.end + CONTEXT_LENGTH);
  return (
    HOMOGRAPH_PATTERN.test(word) ||
    (/^roll$/i.test(word) && !DETERMINER_PATTERN.test(textBefore)) ||
    TOOL_PATTERN.test(phrase.slice(word.length)) ||
    COMPARISON_PATTERN.test(textBefore) ||
    (VERB_PHRASE_PATTERN.test(phrase) && CLAUSE_START_PATTERN.test(textBefore))
  );
}

function isListedFood(key: FoodKey, name: string, textBefore: string, terms: RecipeTerms): boolean {
  if (terms.foodKeys.has(key)) {
    return true;
  }
  const noun = getHeadNoun(name);
  const isShortenedName =
    !name.includes(' ') && SHORTENED_NAME_PATTERN.test(noun) && terms.listedNouns.has(noun);
  if (BACK_REFERENCE_PATTERN.test(textBefore)) {
    return isShortenedName || terms.qualifiedFoodKeys.has(key);
  }
  return isShortenedName && terms.titleNouns.has(noun) && !ADDITION_PATTERN.test(textBefore);
}

/** Decides whether a food in a step, a heading or a title is additional to the ingredient list. */
export function classifyMention(match: FoodMatch, text: string, terms: RecipeTerms): MentionKind {
  const { start, end } = match.span;
  const name = text.slice(start, end);
  const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  if (
    isListedFood(match.key, name, textBefore, terms) ||
    isFalsePositiveMatch(match, text, textBefore)
  ) {
    return 'ignored';
  }

  if (terms.preparedFoodKeys.has(match.key)) {
    return 'preparedComponent';
  }

  const noun = getHeadNoun(name);
  const isAssembly = ASSEMBLY_PATTERN.test(name);
  const isComponent = isAssembly || COMPONENT_PATTERN.test(name);
  if (!DISH_PATTERN.test(noun) && !isFlourProduct(noun) && !isComponent) {
    return 'addition';
  }
  if (DESCRIBED_NOUN_PATTERN.test(text.slice(end, end + CONTEXT_LENGTH))) {
    return 'ignored';
  }
  // A longer name such as "Yorkshire pudding" is a specific food, not the dish in general.
  const isGeneralName = !name.includes(' ');
  const isNamed = terms.titleNouns.has(noun);
  const isPreparedMixture = MIXTURE_PATTERN.test(noun) && isRecipeOutput(noun, terms);
  if (ADDITION_PATTERN.test(textBefore) && !(isGeneralName && (isNamed || isPreparedMixture))) {
    return 'addition';
  }
  if (isRecipeOutput(noun, terms) && isGeneralName) {
    return 'ignored';
  }
  if (!isNamed && !isComponent) {
    return 'addition';
  }
  // "Crumble and custard" names the custard, but does not make it unless it lists milk and egg.
  const isMadeFromList =
    isNamed && getSourceKeys(match.key).every(key => terms.sourceKeys.has(key));
  return isAssembly || isMadeFromList || isRecipeOutput(noun, terms)
    ? 'preparedComponent'
    : 'component';
}
