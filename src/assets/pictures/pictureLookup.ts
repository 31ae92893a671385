import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { getAncestorKeys, getSourceKeys } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { FoodKey } from '@/domain/foods/types';
import type { Allergen } from '@/schemas/allergenKeys';

import { PICTURES, type PictureName } from '.';

function isPictureName(key: FoodKey): key is FoodKey & PictureName {
  return key in PICTURES;
}

/** Returns the picture of the most specific food or group that includes all of `keys`. */
function findSharedPicture(keys: FoodKey[]): PictureName | undefined {
  const paths = keys.map(key => [key, ...getAncestorKeys(key)]);
  return paths[0]?.filter(key => paths.every(path => path.includes(key))).find(isPictureName);
}

function findFoodPicture(keys: FoodKey[]): PictureName | undefined {
  return findSharedPicture(keys) ?? findSharedPicture(keys.flatMap(getSourceKeys));
}

/** Returns the picture of `key`, of its nearest group or of its source: sesame for tahini. */
export function getFoodPicture(key: FoodKey): PictureName {
  return findFoodPicture([key]) ?? 'genericFood';
}

/** A misspelt `customName`, or one that names unrelated foods, has the generic picture. */
export function getAllergenPicture(allergen: Allergen): PictureName {
  if (allergen.allergenKey !== 'custom') {
    return allergen.allergenKey;
  }
  const { foodKeys, unresolvedTerms } = resolveAllergen(allergen);
  return unresolvedTerms.length > 0 ? 'genericFood' : (findFoodPicture(foodKeys) ?? 'genericFood');
}

/** Returns the picture of the only food that `text` names, or else of its first common allergen. */
export function getFoodTextPicture(text: string): PictureName {
  const analysis = matchFoods(text);
  const [match, ...otherMatches] = analysis.matches;
  const isSingleFood = match?.certainty === 'exact' && otherMatches.length === 0;
  const foodPicture = isSingleFood ? findFoodPicture([match.key]) : undefined;
  return foodPicture ?? findCommonAllergens(analysis).contains[0] ?? 'genericFood';
}
