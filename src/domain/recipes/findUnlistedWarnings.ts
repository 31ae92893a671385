import { getAncestorKeys } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodKey, FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findWarnings } from './findWarnings';

/** What the ingredient list already shows to the parent. */
export interface ListCoverage {
  /** The listed foods and their groups, since a method calls Cheddar "the cheese". */
  foodKeys: Set<FoodKey>;
  /** The results of `getAllergyId` for the allergies that have a definite warning in the list. */
  clashIds: Set<string>;
}

/** Words with which a recipe refers to what it makes. */
const OWN_PRODUCT_PATTERN =
  /^(?:batter|dough|pastry|crust|crumb|breadcrumb|sponge|\w*cake|muffin|cookie|biscuit|brownie|scone|waffle|cr[eê]pe|bread|bun|roll|pie|tart|pizza|fritter|meatball|burger|icing|frosting|buttercream|ganache|custard|meringue|omelett?e?|frittata|quiche|crumble|pudding|dressing|soup|gravy|roux|lasagn[ae]|flapjack|sandwich|toast)s?$/i;
/** Precedes a food that is added to the dish: "serve with bread", "top with crushed biscuits". */
const ADDITION_PATTERN =
  /\b(?:with|add|over|on|onto|alongside|sprinkle|scatter|some)(?: (?!the\b|each\b)\w+){0,3} $/i;
const EQUIPMENT_PATTERN =
  /^ (?:tin|pan|tray|sheet|case|cutter|brush|dish|rack|hook|iron|stone|scoop)s?\b/i;
const CONTEXT_LENGTH = 40;

function getAllergyId({ childId, allergen }: LineWarning): string {
  return [childId, allergen.allergenKey, allergen.customName].join(':');
}

export function getListCoverage(analyses: TextAnalysis[], warnings: LineWarning[]): ListCoverage {
  const listedKeys = analyses
    .flatMap(analysis => analysis.matches)
    .filter(match => match.certainty !== 'nearMiss')
    .map(match => match.key);
  return {
    foodKeys: new Set(listedKeys.flatMap(key => [key, ...getAncestorKeys(key)])),
    clashIds: new Set(warnings.filter(warning => warning.level === 'contains').map(getAllergyId)),
  };
}

function isOwnProduct({ span }: FoodMatch, text: string): boolean {
  if (!OWN_PRODUCT_PATTERN.test(text.slice(span.start, span.end))) return false;
  return (
    EQUIPMENT_PATTERN.test(text.slice(span.end, span.end + CONTEXT_LENGTH)) ||
    !ADDITION_PATTERN.test(text.slice(Math.max(0, span.start - CONTEXT_LENGTH), span.start))
  );
}

/** Returns the warnings of a title, heading or step for foods that the ingredient list lacks. */
export function findUnlistedWarnings(
  text: string,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  const analysis = matchFoods(text);
  const unlistedMatches = analysis.matches.filter(match => !coverage.foodKeys.has(match.key));
  const addedMatches = unlistedMatches.filter(match => !isOwnProduct(match, text));
  const addedWarnings = findWarnings({ ...analysis, matches: addedMatches }, profiles);
  if (addedMatches.length === unlistedMatches.length) return addedWarnings;

  // "Roll out the pastry" must still warn about gluten when no listed ingredient does.
  const productWarnings = findWarnings({ ...analysis, matches: unlistedMatches }, profiles).filter(
    warning => warning.level === 'contains' && !coverage.clashIds.has(getAllergyId(warning))
  );
  const productIds = new Set(productWarnings.map(getAllergyId));
  return [
    ...productWarnings,
    ...addedWarnings.filter(warning => !productIds.has(getAllergyId(warning))),
  ];
}
