/** The 14 allergens that EU and UK food labels must declare, in display order. */
export const COMMON_ALLERGEN_KEYS = [
  'milk',
  'egg',
  'peanut',
  'treeNuts',
  'gluten',
  'soy',
  'sesame',
  'fish',
  'crustaceans',
  'molluscs',
  'mustard',
  'celery',
  'lupin',
  'sulphites',
] as const;

export type CommonAllergenKey = (typeof COMMON_ALLERGEN_KEYS)[number];

/** The fields of an allergy that identify its allergen. `customName` is set for the `custom` key. */
export interface Allergen {
  allergenKey: CommonAllergenKey | 'custom';
  customName: string | null;
}

/** Returns a string that is equal for two entries of the same allergen. */
export function getAllergenId({ allergenKey, customName }: Allergen): string {
  return allergenKey === 'custom' ? `custom:${customName?.toLowerCase()}` : allergenKey;
}
