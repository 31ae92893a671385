import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { PRODUCTS } from '@/domain/substitutes/products';
import { getProductAllergens } from '@/domain/substitutes/screenProduct';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';
import { getProductName, type Recipe } from '@/schemas/recipe';

import { getSavedDefaults } from './savedResult';
import { OMIT_CHOICE } from '../adaptation/swapChoices';
import { indexLines } from '../parsing/indexLines';

/** Returns the common allergens of a saved recipe as it is cooked, from its stored fields alone. */
export function listCookedAllergens({
  result,
  choices,
}: Pick<Recipe, 'result' | 'choices'>): CommonAllergenKey[] {
  const allChoices = { ...getSavedDefaults(result), ...choices };
  return [...indexLines(result.lines)].flatMap(([key, { text, state }]) => {
    if (state === 'heading' || allChoices[key] === OMIT_CHOICE) {
      return [];
    }
    const productName = getProductName(allChoices[key] ?? '');
    const product = Object.values(PRODUCTS).find(({ name }) => name === productName);
    return product
      ? getProductAllergens(product)
      : findCommonAllergens(matchFoods(productName ?? text)).contains;
  });
}
