import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { isKindOf } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { memoize } from '@/domain/foods/memoize';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import type { FoodKey, TextAnalysis } from '@/domain/foods/types';
import type { Allergen } from '@/schemas/allergenKeys';

import type { DietaryProfile, Product } from './types';

/** Ground and blended nuts have their own catalog keys, so the nut keys here mean whole nuts. */
const AGE_LIMITS: { foodKey: FoodKey; minAgeInMonths: number }[] = [
  { foodKey: 'honey', minAgeInMonths: 12 }, // Infant botulism
  { foodKey: 'riceDrink', minAgeInMonths: 60 }, // Arsenic
  { foodKey: 'treeNuts', minAgeInMonths: 60 }, // Choking
  { foodKey: 'peanut', minAgeInMonths: 60 }, // Choking
];

/** Returns every text in which `product` names a food. */
export function getProductTexts({ name, components = [], instruction = '' }: Product): string[] {
  return [name, ...components.map(component => component.name), instruction];
}

const analyzeProductTexts = memoize((product: Product): TextAnalysis =>
  matchFoods(getProductTexts(product).join('; '))
);

function canProductContain(product: Product, allergen: Allergen): boolean {
  const { ingredientKeys, possibleKeys = [], isShopBought } = product;
  if (canContainAllergen([...ingredientKeys, ...possibleKeys], allergen)) {
    return true;
  }

  // A food that is not in the catalog cannot be excluded from a manufacturer's recipe.
  if (isShopBought && resolveAllergen(allergen).unresolvedTerms.length > 0) {
    return true;
  }

  // Matching the product's text covers unresolved free text, and an allergy to a dish such as
  // bread.
  return findAllergenMatch(analyzeProductTexts(product), allergen)?.level === 'contains';
}

function isBelowAgeLimit(product: Product, ageInMonths: number): boolean {
  return AGE_LIMITS.some(
    ({ foodKey, minAgeInMonths }) =>
      ageInMonths < minAgeInMonths && product.ingredientKeys.some(key => isKindOf(key, foodKey))
  );
}

/** Screens `product` against the child's age and every recorded allergy, confirmed or not. */
export function isProductSuitable(
  product: Product,
  { ageInMonths, allergies }: DietaryProfile
): boolean {
  if (ageInMonths !== null && isBelowAgeLimit(product, ageInMonths)) {
    return false;
  }
  return !allergies.some(allergy => canProductContain(product, allergy));
}
