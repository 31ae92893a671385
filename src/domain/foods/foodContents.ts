import { COMMON_ALLERGEN_KEYS, type CommonAllergenKey } from '@/schemas/allergenKeys';

import { FOOD_CATALOG } from './catalog';
import { IMITATION_BASES } from './catalog/allergyRelations';
import { getDescendantKeys, isKindOfAny } from './foodGraph';
import { memoize } from './memoize';
import type { FoodContents, FoodKey, MatchReason, Qualifiers } from './types';

export const NO_QUALIFIERS: Qualifiers = { clearedKeys: [], imitatedKeys: [] };

const REASON_PRECEDENCE: Record<MatchReason, number> = {
  ingredient: 5,
  imitation: 4,
  closeRelative: 3,
  brandDependent: 2,
  generalTerm: 1,
  nearMiss: 0,
};

export function hasHigherPrecedence(reason: MatchReason, other: MatchReason | undefined): boolean {
  return other === undefined || REASON_PRECEDENCE[reason] > REASON_PRECEDENCE[other];
}

/** Returns the first reason other than `ingredient` on a path through the graph. */
function combinePathReason(pathReason: MatchReason, edgeReason: MatchReason): MatchReason {
  return pathReason === 'ingredient' ? edgeReason : pathReason;
}

interface Traversal extends Qualifiers {
  contents: Map<FoodKey, MatchReason>;
}

function recordFood(traversal: Traversal, key: FoodKey, reason: MatchReason): void {
  if (isKindOfAny(key, traversal.clearedKeys)) {
    return;
  }
  if (hasHigherPrecedence(reason, traversal.contents.get(key))) {
    traversal.contents.set(key, reason);
  }
}

/**
 * Visits `key`, its groups and its ingredients, but not the other members of its groups.
 * `excludedKeys` are the `mayContain` entries that the visited member of `key` does not inherit.
 */
function visitFood(
  traversal: Traversal,
  key: FoodKey,
  pathReason: MatchReason,
  excludedKeys: readonly FoodKey[] = []
): void {
  const {
    parent,
    contains = [],
    mayContain = [],
    excludesInherited = [],
    freeFrom,
  } = FOOD_CATALOG[key];
  if (isKindOfAny(key, traversal.clearedKeys)) {
    // A claim does not cover the rest of the group: wheat-free bread can contain gluten.
    if (parent) {
      visitFood(traversal, parent, combinePathReason(pathReason, 'brandDependent'));
    }
    return;
  }

  const isImitated = isKindOfAny(key, traversal.imitatedKeys);
  const reason = isImitated ? combinePathReason(pathReason, 'imitation') : pathReason;
  const scope = freeFrom
    ? { ...traversal, clearedKeys: [...traversal.clearedKeys, ...freeFrom] }
    : traversal;

  recordFood(scope, key, reason);
  if (parent) {
    visitFood(scope, parent, reason, excludedKeys.concat(excludesInherited));
  }
  for (const ingredientKey of contains) {
    visitIngredient(scope, ingredientKey, reason);
  }
  for (const ingredientKey of mayContain) {
    if (!excludedKeys.includes(ingredientKey)) {
      visitIngredient(scope, ingredientKey, combinePathReason(reason, 'brandDependent'));
    }
  }
}

/**
 * Visits a food that is named directly. Each member of a named group is recorded as `generalTerm`.
 */
function visitIngredient(traversal: Traversal, key: FoodKey, reason: MatchReason): void {
  visitFood(traversal, key, reason);
  if (isKindOfAny(key, traversal.clearedKeys)) {
    return;
  }
  const { possibleMembers = [] } = FOOD_CATALOG[key];
  for (const memberKey of getDescendantKeys(key).concat(possibleMembers)) {
    recordFood(traversal, memberKey, 'generalTerm');
  }
}

export const getFoodContents = memoize((key: FoodKey): FoodContents => {
  const traversal: Traversal = { ...NO_QUALIFIERS, contents: new Map() };
  visitIngredient(traversal, key, 'ingredient');
  return traversal.contents;
});

/** Returns the common allergens that `key` always contains. */
export const getDefiniteAllergens = memoize((key: FoodKey): readonly CommonAllergenKey[] =>
  COMMON_ALLERGEN_KEYS.filter(allergenKey => getFoodContents(key).get(allergenKey) === 'ingredient')
);

/** Returns the contents of `key` after `qualifiers`, with the usual bases of such an imitation. */
export function getQualifiedContents(key: FoodKey, qualifiers: Qualifiers): FoodContents {
  const traversal: Traversal = { ...qualifiers, contents: new Map() };
  visitIngredient(traversal, key, 'ingredient');

  const originalContents = getFoodContents(key);
  for (const { replacedKey, baseKeys } of IMITATION_BASES) {
    const isReplaced =
      originalContents.get(replacedKey) === 'ingredient' &&
      traversal.contents.get(replacedKey) !== 'ingredient';
    if (!isReplaced) {
      continue;
    }
    for (const baseKey of baseKeys) {
      visitIngredient(traversal, baseKey, 'imitation');
    }
  }
  return traversal.contents;
}

export function filterContents(
  contents: FoodContents,
  predicate: (key: FoodKey, reason: MatchReason) => boolean
): FoodContents {
  const filteredContents = new Map<FoodKey, MatchReason>();
  contents.forEach((reason, key) => {
    if (predicate(key, reason)) {
      filteredContents.set(key, reason);
    }
  });
  return filteredContents;
}

export function getDefiniteContents(contents: FoodContents): FoodContents {
  return filterContents(contents, (_, reason) => reason === 'ingredient');
}

export function replaceReasons(contents: FoodContents, reason: MatchReason): FoodContents {
  return new Map([...contents.keys()].map(key => [key, reason]));
}
