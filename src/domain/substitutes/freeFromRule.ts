import { getFoodContents, getQualifiedContents } from '@/domain/foods/foodContents';
import { getSelfAndAncestorKeys } from '@/domain/foods/foodGraph';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import type { FoodKey } from '@/domain/foods/types';

import { FREE_FROM_ADDITIONS, FREE_FROM_CLAIMS, FREE_FROM_FOOD_KEYS } from './products/freeFrom';
import type { DietaryProfile, SubstituteRule } from './types';

/** Bounded by the catalog's names. Reusing a product reuses its screening. */
const rulesByName = new Map<string, SubstituteRule>();

/**
 * Returns a rule for the shop's free-from version of the food with `key`, such as "milk-free stock
 * cube", or null when shops have none. The rule is screened like any other.
 */
export function createFreeFromRule(
  key: FoodKey,
  name: string,
  profiles: DietaryProfile[]
): SubstituteRule | null {
  if (!getSelfAndAncestorKeys(key).some(groupKey => FREE_FROM_FOOD_KEYS.includes(groupKey))) {
    return null;
  }
  const allergies = profiles.flatMap(profile => profile.allergies);
  const allergyClaims = FREE_FROM_CLAIMS.filter(({ sourceKey }) =>
    allergies.some(allergy => canContainAllergen([sourceKey], allergy))
  );
  const foodClaims = allergyClaims.filter(claim => getFoodContents(key).has(claim.clearedKey));
  if (foodClaims.length === 0) {
    return null;
  }
  // A claim can require another: gluten-free bread often has egg.
  const addedKeys = foodClaims.flatMap(claim => claim.addedKeys);
  const claims = allergyClaims.filter(
    claim => foodClaims.includes(claim) || addedKeys.includes(claim.clearedKey)
  );
  const clearedKeys = claims.map(claim => claim.clearedKey);
  const productName = `${claims.map(claim => claim.text).join(', ')} ${name}`;
  const cacheKey = `${key}:${productName}`;
  const rule: SubstituteRule = rulesByName.get(cacheKey) ?? {
    product: {
      id: 'free-from',
      name: productName,
      ingredientKeys: [],
      possibleKeys: [...FREE_FROM_ADDITIONS, ...addedKeys].filter(
        addedKey => !clearedKeys.includes(addedKey)
      ),
      contents: getQualifiedContents(key, { clearedKeys, imitatedKeys: [] }),
      isShopBought: true,
      preparationWords: ['crushed', 'toasted', 'sliced', 'cubed', 'crumbled', 'thawed', 'cooked'],
    },
    taste: [9, 'close to the original'],
    texture: [9, 'use it in the same way'],
    amount: 'listed',
  };
  rulesByName.set(cacheKey, rule);
  return rule;
}
