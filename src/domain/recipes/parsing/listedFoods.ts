import {
  getSelfAndAncestorKeys,
  getSourceKeys,
  isBaseFood,
  isKindOf,
} from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey, FoodMatch } from '@/domain/foods/types';
import { findRuleSet } from '@/domain/substitutes/findRuleSet';

import { OUTPUTS_BY_NOUN, type RecipeOutput } from '../vocabulary/recipeOutputs';

const getRelatedKeys = memoize((key: FoodKey) =>
  [key, ...getSourceKeys(key)].flatMap(getSelfAndAncestorKeys)
);

export function isKindOfAny(key: FoodKey, groupKeys: readonly FoodKey[]): boolean {
  return groupKeys.some(groupKey => isKindOf(key, groupKey));
}

/** Returns the keys of `matches`, of their groups and of the base foods that they are made from. */
export function collectListedKeys(matches: FoodMatch[]): Set<FoodKey> {
  return new Set(
    matches.flatMap(({ key, certainty }) =>
      certainty === 'exact' ? getRelatedKeys(key) : getSelfAndAncestorKeys(key)
    )
  );
}

/** Returns the outputs called `noun` whose bases are among `listedKeys`. */
export function findOutputs(noun: string, listedKeys: Set<FoodKey>): RecipeOutput[] {
  return (OUTPUTS_BY_NOUN.get(noun) ?? []).filter(({ baseGroups }) =>
    baseGroups.every(keys => keys.some(key => listedKeys.has(key)))
  );
}

/** Returns true for a food that recipes list, as opposed to a finished dish. */
export function isIngredientFood(key: FoodKey, name: string): boolean {
  return isBaseFood(key) || findRuleSet(key, [name]) !== undefined;
}
