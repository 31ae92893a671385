import { t } from 'i18next';

import { findLabelAllergens } from '@/domain/labels/checkLabel';
import { listCookedAllergens } from '@/domain/recipes/saved/cookedAllergens';
import { readScan } from '@/domain/scanner/readScan';
import { COMMON_ALLERGEN_KEYS, type CommonAllergenKey } from '@/schemas/allergenKeys';
import { MAX_LINE_LENGTH } from '@/schemas/forms/fields';
import type { Recipe } from '@/schemas/recipe';
import type { Scan } from '@/schemas/scan';

export function formatFoodName(record: Scan | Recipe): string {
  return (record.recordType === 'scan' ? record.productName : record.title) ?? '';
}

function findAllergenKeys(record: Scan | Recipe): CommonAllergenKey[] {
  return record.recordType === 'scan'
    ? readScan(record).labels.flatMap(({ reading }) => findLabelAllergens(reading).contains)
    : listCookedAllergens(record);
}

/** Returns "Party biscuits (milk, gluten)". A name alone does not say which foods to suspect. */
export function formatSuspectedFood(record: Scan | Recipe): string {
  const name = formatFoodName(record);
  const keys = findAllergenKeys(record);
  const allergens = COMMON_ALLERGEN_KEYS.filter(key => keys.includes(key)).map(key =>
    t(`allergens.${key}`).toLowerCase()
  );
  const suffix = allergens.length > 0 ? ` (${allergens.join(', ')})` : '';
  return name.slice(0, MAX_LINE_LENGTH - suffix.length) + suffix;
}
