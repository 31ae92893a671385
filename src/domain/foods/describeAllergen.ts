import type { Allergen } from '@/schemas/allergenKeys';

import { FOOD_KEYS } from './catalog';
import { PRIORITY_FOOD_KEYS } from './catalog/priorityFoods';
import { findWholeWords } from './findWholeWords';
import { getFoodContents } from './foodContents';
import {
  getDescendantKeys,
  getFoodAliases,
  getFoodName,
  getSourceKeys,
  isBaseFood,
  isKindOf,
  sortByDisplayPriority,
} from './foodGraph';
import { resolveAllergen } from './resolveAllergen';
import type { FoodKey, MatchReason } from './types';

interface AllergenDescription {
  /** The catalog foods that the allergen resolves to. */
  foodNames: string[];
  /** Its members, single-ingredient products and aliases: whey, butter, dairy. */
  otherNames: string[];
  /** Products that contain or may contain it, and whose names do not include it: pesto. */
  hiddenSources: string[];
  unresolvedTerms: string[];
}

const MAX_NAME_COUNT = 16;
/** Later aliases are regional and scientific names. */
const MAX_ALIAS_COUNT = 8;

/** Returns true for a product with one ingredient whatever the brand, such as butter or tahini. */
function isSingleIngredientProduct(key: FoodKey): boolean {
  return (
    getSourceKeys(key).length === 1 &&
    ![...getFoodContents(key).values()].includes('brandDependent')
  );
}

function removeSpaces(name: string): string {
  return name.replace(/ /g, '');
}

function findProductKeys(foodKeys: FoodKey[], reason: MatchReason): FoodKey[] {
  return FOOD_KEYS.filter(
    key =>
      !isBaseFood(key) && foodKeys.some(foodKey => getFoodContents(key).get(foodKey) === reason)
  );
}

/** Returns `PRIORITY_FOOD_KEYS` first, and within each partition the definite sources first. */
function getProductKeys(foodKeys: FoodKey[]): FoodKey[] {
  const reasons: MatchReason[] = ['ingredient', 'brandDependent'];
  // Products with unnamed nuts are real sources of cashew, but jam is not a usual source of kiwi.
  if (foodKeys.some(key => isKindOf(key, 'treeNuts') || isKindOf(key, 'seafood'))) {
    reasons.push('generalTerm');
  }

  const keys = [
    ...new Set(reasons.flatMap(reason => sortByDisplayPriority(findProductKeys(foodKeys, reason)))),
  ];
  return [
    ...keys.filter(key => PRIORITY_FOOD_KEYS.includes(key)),
    ...keys.filter(key => !PRIORITY_FOOD_KEYS.includes(key)),
  ];
}

/** Omits each name that includes an earlier one: "whole milk" is redundant after "milk". */
function selectDistinctNames(names: string[], knownNames: string[]): string[] {
  const selectedNames: string[] = [];
  for (const name of names) {
    if (selectedNames.length === MAX_NAME_COUNT) {
      break;
    }
    const isRedundant = [...knownNames, ...selectedNames].some(
      knownName =>
        findWholeWords(name, knownName).length > 0 || removeSpaces(name) === removeSpaces(knownName)
    );
    if (!isRedundant) {
      selectedNames.push(name);
    }
  }
  return selectedNames;
}

/**
 * Returns the names that match `allergen`, in display order. Names are cased as inside a sentence.
 */
export function describeAllergen(allergen: Allergen): AllergenDescription {
  const { foodKeys, unresolvedTerms } = resolveAllergen(allergen);
  const foodNames = foodKeys.map(getFoodName);
  const memberKeys = sortByDisplayPriority(foodKeys.flatMap(getDescendantKeys));
  const productKeys = getProductKeys(foodKeys);
  const formKeys = productKeys.filter(
    key => PRIORITY_FOOD_KEYS.includes(key) && isSingleIngredientProduct(key)
  );
  const otherNames = [
    ...[...memberKeys, ...formKeys].map(getFoodName),
    ...foodKeys.flatMap(key => getFoodAliases(key).slice(0, MAX_ALIAS_COUNT)),
    ...memberKeys.slice(0, 1).flatMap(key => getFoodAliases(key).slice(0, 1)),
  ];
  const hiddenSources = productKeys.filter(key => !isSingleIngredientProduct(key)).map(getFoodName);
  return {
    foodNames,
    otherNames: selectDistinctNames(otherNames, foodNames),
    hiddenSources: selectDistinctNames(hiddenSources, foodNames),
    unresolvedTerms,
  };
}
