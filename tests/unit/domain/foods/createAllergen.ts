import type { Allergen, CommonAllergenKey } from '@/schemas/allergenKeys';

export function createCommonAllergen(allergenKey: CommonAllergenKey): Allergen {
  return { allergenKey, customName: null };
}

export function createCustomAllergen(customName: string): Allergen {
  return { allergenKey: 'custom', customName };
}
