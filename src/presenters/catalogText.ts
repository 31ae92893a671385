import { capitalizeText } from '@/domain/foods/capitalizeText';
import { FOOD_KEYS } from '@/domain/foods/catalog';
import { describeAllergen } from '@/domain/foods/describeAllergen';
import { getFoodName } from '@/domain/foods/foodGraph';
import { AMBIGUOUS_US_NAMES, localizeFoodNames } from '@/domain/substitutes/regionalWords';
import type { Allergen } from '@/schemas/allergenKeys';
import { getEnglishVariant } from '@/translations/englishVariant';

/** Rewrites a food name or note of the catalog or the substitute rules in the app's English. */
export function formatCatalogText(text: string): string {
  return localizeFoodNames(text, getEnglishVariant() === 'en-US' ? 'us' : 'uk');
}

/** A food that was picked from a list is stored under its catalog name. Other text stays as typed. */
export function formatCustomName(customName: string): string {
  const name = customName.toLowerCase();
  const regionalName = formatCatalogText(name);
  const isReplaced =
    regionalName !== name &&
    !AMBIGUOUS_US_NAMES.includes(name) &&
    FOOD_KEYS.some(key => getFoodName(key) === name);
  return isReplaced ? capitalizeText(regionalName) : customName;
}

/** `otherNames` ends with the replaced British names, because an imported label can have them. */
export function formatAllergenDescription(allergen: Allergen): ReturnType<typeof describeAllergen> {
  const { foodNames, otherNames, hiddenSources, unresolvedTerms } = describeAllergen(allergen);
  const regionalNames = foodNames.map(formatCatalogText);
  const allNames = new Set([...otherNames.map(formatCatalogText), ...foodNames, ...otherNames]);
  return {
    foodNames: regionalNames,
    otherNames: [...allNames].filter(name => !regionalNames.includes(name)),
    hiddenSources: [...new Set(hiddenSources.map(formatCatalogText))],
    unresolvedTerms,
  };
}
