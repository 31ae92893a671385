import type { FoodKey } from '@/domain/foods/types';
import { EGG_VOLUME_ML } from '@/domain/substitutes/products/eggAlternatives';

import type { SwapTarget } from '../checking/swapTarget';
import { DEPENDENT_DISHES } from '../vocabulary/recipeOutputs';

export type Advice =
  | { kind: 'dependentDish'; dishName: string; foodKey: FoodKey }
  | { kind: 'manyEggs'; eggCount: number };

const MAX_RELIABLE_EGG_COUNT = 3;
/** The roles in which eggs hold a dish together or make it rise or set. */
const STRUCTURAL_ROLES: SwapTarget['role'][] = ['binder', 'custard', 'leavening'];

/** Returns the reason why swapping `targets` is unlikely to produce the dish, if there is one. */
export function findAdvice(names: string[], targets: SwapTarget[]): Advice | null {
  for (const { foodKey, pattern } of DEPENDENT_DISHES) {
    const dishName = pattern.exec(names.join('\n'))?.[1];
    if (dishName && targets.some(({ food }) => food.contents.get(foodKey) === 'ingredient')) {
      return { kind: 'dependentDish', dishName: dishName.toLowerCase(), foodKey };
    }
  }
  const sizes = targets
    .filter(({ ruleSet, role }) => ruleSet.itemName && STRUCTURAL_ROLES.includes(role))
    .map(({ size }) => size ?? 0);
  const eggCount = Math.round(sizes.reduce((sum, size) => sum + size, 0) / EGG_VOLUME_ML);
  return eggCount > MAX_RELIABLE_EGG_COUNT ? { kind: 'manyEggs', eggCount } : null;
}
