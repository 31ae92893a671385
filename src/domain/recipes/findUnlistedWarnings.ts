import { getAncestorKeys } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodKey, FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findFoodWarnings, findWarnings, getAllergyId } from './findWarnings';

/** What the ingredient list already shows to the parent. */
export interface ListCoverage {
  /** The listed foods and their groups, since a method calls Cheddar "the cheese". */
  foodKeys: Set<FoodKey>;
  /** The same for foods that are listed with a qualifier, such as "dairy-free butter". */
  qualifiedFoodKeys: Set<FoodKey>;
  /** The strongest level of the listed warnings, by the result of `getAllergyId`. */
  levelByAllergyId: Map<string, LineWarning['level']>;
}

/** Words with which a recipe refers to what it makes. */
const OWN_PRODUCT_PATTERN =
  /^(?:batter|dough|pastry|crust|crumb|breadcrumb|sponge|\w*cake|muffin|cookie|biscuit|brownie|scone|waffle|cr[eê]pe|bread|bun|roll|pie|tart|pizza|fritter|meatball|burger|icing|frosting|buttercream|ganache|custard|meringue|omelett?e?|frittata|quiche|crumble|pudding|dressing|soup|gravy|roux|lasagn[ae]|flapjack|sandwich|toast|salad|stew|streusel|trifle|smoothie|taco|burrito|seasoning)s?$/i;
/** Precedes a food that is added to the dish: "serve with bread", "top with crushed biscuits". */
const ADDITION_PATTERN =
  /\b(?:with|add|(?:stir|fold|mix|beat|whisk) in|over|on|onto|alongside|sprinkle|scatter|some)(?: (?!the\b|each\b)\w+){0,3} $/i;
const EQUIPMENT_PATTERN =
  /^ (?:tin|pan|tray|sheet|case|cutter|brush|dish|rack|hook|iron|stone|scoop)s?\b/i;
/** Precedes a food that was named before: "melt the butter". */
const BACK_REFERENCE_PATTERN = /\b(?:the|remaining)(?: \w+,| \w+ and){0,4} $/i;
/** A food's name that is a verb and adds no such food: "cream the butter", "wrap in foil". */
const VERB_PHRASE_PATTERN =
  /^(?:(?:cream|roll|toast|sandwich|crumble|wrap) (?:the|together|each|it|them)|roll (?:out|up|into)|wrap (?:in|tightly|well))\b/i;
const CLAUSE_START_PATTERN = /(?:^|[.,;] |\b(?:then|to|\w+ly) )$/i;
/** Cooking words that the matcher reads as sprinkles, crisps, pulses and a spice rub. */
const HOMOGRAPH_PATTERN = /^(?:sprinkle|crisp|pulse|rub)$/i;
const MAX_FOOD_NAME_LENGTH = 24;
const CONTEXT_LENGTH = 40;

export function getListCoverage(analyses: TextAnalysis[], warnings: LineWarning[]): ListCoverage {
  const matches = analyses.flatMap(analysis => analysis.matches);
  const collectKeys = (certainty: FoodMatch['certainty']): Set<FoodKey> =>
    new Set(
      matches
        .filter(match => match.certainty === certainty)
        .flatMap(({ key }) => [key, ...getAncestorKeys(key)])
    );

  const levelByAllergyId: ListCoverage['levelByAllergyId'] = new Map();
  for (const warning of warnings) {
    const allergyId = getAllergyId(warning);
    if (levelByAllergyId.get(allergyId) !== 'contains') {
      levelByAllergyId.set(allergyId, warning.level);
    }
  }
  return {
    foodKeys: collectKeys('exact'),
    qualifiedFoodKeys: collectKeys('qualified'),
    levelByAllergyId,
  };
}

/** Returns true when `match` is a word of ordinary prose that only resembles a food. */
function isOrdinaryWord({ certainty, span }: FoodMatch, text: string, textBefore: string): boolean {
  const word = text.slice(span.start, span.end);
  if (certainty === 'nearMiss') {
    // The vocabulary lacks most English words, so in a sentence "comes" is a near miss of Comté.
    const isFoodPosition = text.length <= MAX_FOOD_NAME_LENGTH || ADDITION_PATTERN.test(textBefore);
    return !isFoodPosition;
  }
  const phrase = text.slice(span.start, span.end + CONTEXT_LENGTH);
  return (
    HOMOGRAPH_PATTERN.test(word) ||
    (VERB_PHRASE_PATTERN.test(phrase) && CLAUSE_START_PATTERN.test(textBefore))
  );
}

function classifyMention(
  match: FoodMatch,
  text: string,
  coverage: ListCoverage
): 'ignored' | 'ownProduct' | 'addition' {
  const { key, span } = match;
  const textBefore = text.slice(Math.max(0, span.start - CONTEXT_LENGTH), span.start);
  if (coverage.foodKeys.has(key)) {
    return 'ignored';
  }
  if (coverage.qualifiedFoodKeys.has(key) && BACK_REFERENCE_PATTERN.test(textBefore)) {
    return 'ignored';
  }
  if (isOrdinaryWord(match, text, textBefore)) {
    return 'ignored';
  }
  if (!OWN_PRODUCT_PATTERN.test(text.slice(span.start, span.end))) {
    return 'addition';
  }
  if (EQUIPMENT_PATTERN.test(text.slice(span.end, span.end + CONTEXT_LENGTH))) {
    return 'ignored';
  }
  return ADDITION_PATTERN.test(textBefore) ? 'addition' : 'ownProduct';
}

/** Returns true when no listed line warns about the same allergy at least as strongly. */
function isNewWarning(warning: LineWarning, coverage: ListCoverage): boolean {
  const listedLevel = coverage.levelByAllergyId.get(getAllergyId(warning));
  return listedLevel !== 'contains' && listedLevel !== warning.level;
}

function removeDuplicateWarnings(warnings: LineWarning[]): LineWarning[] {
  const allergyIds = warnings.map(getAllergyId);
  return warnings.filter((warning, index) => allergyIds.indexOf(getAllergyId(warning)) === index);
}

/** Returns the warnings of a step or a heading for the foods that the ingredient list lacks. */
export function findUnlistedWarnings(
  text: string,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  const analysis = matchFoods(text);
  const mentions = analysis.matches.map(match => classifyMention(match, text, coverage));
  const additions = analysis.matches.filter((_, index) => mentions[index] === 'addition');
  const ownProducts = analysis.matches.filter((_, index) => mentions[index] === 'ownProduct');

  const freeTextWarnings = findWarnings({ ...analysis, matches: [] }, profiles);
  // The pastry of "roll out the pastry" may be bought, so it warns when no listed food does.
  const ownProductWarnings = findFoodWarnings(ownProducts, profiles)
    .filter(warning => warning.level === 'contains')
    .map((warning): LineWarning => ({ ...warning, level: 'possible', reason: 'brandDependent' }));
  return removeDuplicateWarnings([
    ...freeTextWarnings.filter(warning => isNewWarning(warning, coverage)),
    ...findFoodWarnings(additions, profiles),
    ...ownProductWarnings.filter(warning => isNewWarning(warning, coverage)),
  ]);
}

/** Returns the warnings of a dish's name for the allergies that the ingredient list does not show. */
export function findTitleWarnings(
  text: string,
  isCertain: boolean,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  const warnings = findWarnings(matchFoods(text), profiles).filter(warning =>
    isNewWarning(warning, coverage)
  );
  if (!isCertain) {
    return warnings;
  }

  // What some brands of a dish contain says nothing about a dish that is made at home.
  const definiteIds = warnings.filter(warning => warning.level === 'contains').map(getAllergyId);
  return findUnlistedWarnings(text, coverage, profiles).filter(warning =>
    definiteIds.includes(getAllergyId(warning))
  );
}

/** "For the pesto" names a part of the dish, while a bare "Pesto:" may be an ingredient. */
export function findHeadingWarnings(
  text: string,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  return /^for the /i.test(text)
    ? findTitleWarnings(text, true, coverage, profiles)
    : findUnlistedWarnings(text, coverage, profiles);
}
