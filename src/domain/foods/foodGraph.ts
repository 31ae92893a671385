import { FOOD_CATALOG, FOOD_KEYS } from './catalog';
import { BASE_FOOD_GROUP_KEYS, CLOSE_RELATIVE_GROUPS } from './catalog/allergyRelations';
import { PRIORITY_FOOD_KEYS } from './catalog/priorityFoods';
import { memoize } from './memoize';
import { splitList } from './tokenizeText';
import type { FoodKey } from './types';

/** Returns the name as it is written inside a sentence: "sour cream", "Dijon mustard". */
export function getFoodName(key: FoodKey): string {
  return FOOD_CATALOG[key].name ?? key.replace(/[A-Z]/g, ' $&').toLowerCase();
}

export function getFoodAliases(key: FoodKey): string[] {
  return splitList(FOOD_CATALOG[key].aliases ?? '');
}

/** Returns the groups that `key` is a member of, nearest first. */
export function getAncestorKeys(key: FoodKey): FoodKey[] {
  const { parent } = FOOD_CATALOG[key];
  return parent ? [parent, ...getAncestorKeys(parent)] : [];
}

/** Returns `key`, followed by its groups. */
export function getSelfAndAncestorKeys(key: FoodKey): FoodKey[] {
  return [key, ...getAncestorKeys(key)];
}

/** Returns true when `key` is `groupKey` or one of its descendants. */
export function isKindOf(key: FoodKey, groupKey: FoodKey): boolean {
  const { parent } = FOOD_CATALOG[key];
  return key === groupKey || (parent !== undefined && isKindOf(parent, groupKey));
}

export function isKindOfAny(key: FoodKey, groupKeys: readonly FoodKey[]): boolean {
  return groupKeys.some(groupKey => isKindOf(key, groupKey));
}

const getMemberIndex = memoize<void, Map<FoodKey, FoodKey[]>>(() => {
  const memberIndex = new Map<FoodKey, FoodKey[]>();
  for (const key of FOOD_KEYS) {
    const { parent } = FOOD_CATALOG[key];
    if (!parent) {
      continue;
    }
    const memberKeys = memberIndex.get(parent) ?? [];
    memberKeys.push(key);
    memberIndex.set(parent, memberKeys);
  }
  return memberIndex;
});

export function getDescendantKeys(key: FoodKey): FoodKey[] {
  const memberKeys = getMemberIndex().get(key) ?? [];
  return memberKeys.concat(memberKeys.flatMap(getDescendantKeys));
}

/** Returns true for a food that a child can be allergic to, as opposed to a product made of it. */
export function isBaseFood(key: FoodKey): boolean {
  const { parent } = FOOD_CATALOG[key];
  return BASE_FOOD_GROUP_KEYS.includes(key) || (parent !== undefined && isBaseFood(parent));
}

/** Returns the base foods that `key` is always made from. A base food is its own source. */
export function getSourceKeys(key: FoodKey): FoodKey[] {
  if (isBaseFood(key)) {
    return [key];
  }
  const ingredientKeys = getSelfAndAncestorKeys(key).flatMap(
    foodKey => FOOD_CATALOG[foodKey].contains ?? []
  );
  return [...new Set(ingredientKeys.flatMap(getSourceKeys))];
}

/** Returns the foods that commonly cross-react with `key` or with one of its members. */
export function getCloseRelativeKeys(key: FoodKey): FoodKey[] {
  return CLOSE_RELATIVE_GROUPS.filter(group =>
    group.some(groupKey => isKindOf(key, groupKey) || isKindOf(groupKey, key))
  )
    .flat()
    .filter(relativeKey => !isKindOf(relativeKey, key));
}

export function sortByDisplayPriority(keys: readonly FoodKey[]): FoodKey[] {
  const keySet = new Set(keys);
  return [...new Set([...PRIORITY_FOOD_KEYS.filter(key => keySet.has(key)), ...keys])];
}
