import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';

export function getAllergens(text: string) {
  return findCommonAllergens(matchFoods(text));
}
