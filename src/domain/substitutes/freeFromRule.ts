import { getFoodContents, getQualifiedContents } from '@/domain/foods/foodContents';
import { isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import type { FoodKey } from '@/domain/foods/types';

import { FREE_FROM_ADDITIONS, FREE_FROM_CLAIMS, FREE_FROM_FOOD_KEYS } from './products/freeFrom';
import type { DietaryProfile, SubstituteRule } from './types';

/** The second argument is the cleared keys, joined with commas. */
const getClearedContents = memoize((key: FoodKey) =>
  memoize((keyList: string) =>
    getQualifiedContents(key, { clearedKeys: keyList.split(',') as FoodKey[], imitatedKeys: [] })
  )
);

/**
 * Returns a rule for the shop's free-from version of the food with `key`, such as "milk-free stock
 * cube", or null when shops have none. The rule is screened like any other.
 */
export function createFreeFromRule(
  key: FoodKey,
  name: string,
  profiles: DietaryProfile[]
): SubstituteRule | null {
  if (!FREE_FROM_FOOD_KEYS.some(groupKey => isKindOf(key, groupKey))) {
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
  return {
    product: {
      id: 'free-from',
      name: `${claims.map(claim => claim.text).join(', ')} ${name}`,
      ingredientKeys: [],
      possibleKeys: [...FREE_FROM_ADDITIONS, ...addedKeys].filter(
        addedKey => !clearedKeys.includes(addedKey)
      ),
      contents: getClearedContents(key)(clearedKeys.join()),
      isShopBought: true,
      preparationWords: ['crushed', 'toasted', 'sliced', 'cubed', 'crumbled', 'thawed', 'cooked'],
    },
    taste: [9, 'close to the original'],
    texture: [9, 'use it in the same way'],
    amount: 'listed',
  };
}
