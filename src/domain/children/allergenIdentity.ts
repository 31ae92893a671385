import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { Allergen } from '@/schemas/allergenKeys';

/** Returns a string that is equal for allergens that resolve to the same foods: Milk and "dairy". */
export function getAllergenIdentity(allergen: Allergen): string {
  const { foodKeys, unresolvedTerms } = resolveAllergen(allergen);
  return [...foodKeys, ...unresolvedTerms.map(term => term.toLowerCase())].sort().join();
}
