import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { getFoodContents } from '@/domain/foods/foodContents';
import { isKindOf } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import {
  canContainAllergen,
  collectCommonAllergens,
  getMatchReason,
} from '@/domain/foods/screenFoods';
import type { TextAnalysis } from '@/domain/foods/types';
import { checkLabelReading, findLabelAllergens } from '@/domain/labels/checkLabel';
import { getAllergenId, type Allergen, type CommonAllergenKey } from '@/schemas/allergenKeys';

import { AGE_LIMITS, MAX_USUAL_FEED_AGE_IN_MONTHS } from './ageLimits';
import type { DietaryProfile, Product } from './types';

/** Returns every text in which `product` names a food. */
export function getProductTexts({ name, components = [], instruction = '' }: Product): string[] {
  return [name, ...components.map(component => component.name), instruction];
}

interface Screening {
  analysis: TextAnalysis;
  resultsByAllergenId: Map<string, boolean>;
}

/** Weak, because the products of one recipe or family are created at run time. */
const screenings = new WeakMap<Product, Screening>();
const allergensByProduct = new WeakMap<Product, CommonAllergenKey[]>();

/** Returns why a product with `labels` cannot be offered to a child with `allergen`, if it cannot. */
export function findLabelProblem(
  { labels = [], requiredLabels = [], possibleKeys = [] }: Product,
  allergen: Allergen
): 'allergen' | 'unreadable' | null {
  if (
    canContainAllergen(possibleKeys, allergen) ||
    labels.some(label => checkLabelReading(label, [allergen]).warnings.length > 0)
  ) {
    return 'allergen';
  }
  return requiredLabels.every(label => checkLabelReading(label, [allergen]).verdict === 'noMatch')
    ? null
    : 'unreadable';
}

function screenProduct(product: Product, analysis: TextAnalysis, allergen: Allergen): boolean {
  const { ingredientKeys, possibleKeys = [], contents, labels, isShopBought } = product;
  if (labels) {
    return findLabelProblem(product, allergen) !== null;
  }
  if (contents && getMatchReason(contents, resolveAllergen(allergen))) {
    return true;
  }
  if (canContainAllergen([...ingredientKeys, ...possibleKeys], allergen)) {
    return true;
  }

  // A food that is not in the catalog cannot be excluded from a manufacturer's recipe.
  if (isShopBought && resolveAllergen(allergen).unresolvedTerms.length > 0) {
    return true;
  }

  // Matching the product's text covers unresolved free text, and an allergy to a dish such as
  // bread.
  return findAllergenMatch(analysis, allergen)?.level === 'contains';
}

function canProductContain(product: Product, allergen: Allergen): boolean {
  const screening = screenings.get(product) ?? {
    analysis: matchFoods(getProductTexts(product).join('; ')),
    resultsByAllergenId: new Map(),
  };
  screenings.set(product, screening);
  const allergenId = getAllergenId(allergen);
  const result =
    screening.resultsByAllergenId.get(allergenId) ??
    screenProduct(product, screening.analysis, allergen);
  screening.resultsByAllergenId.set(allergenId, result);
  return result;
}

function isBelowAgeLimit(product: Product, ageInMonths: number): boolean {
  return (
    ageInMonths < (product.minAgeInMonths ?? 0) ||
    AGE_LIMITS.some(
      ({ foodKey, minAgeInMonths }) =>
        ageInMonths < minAgeInMonths && product.ingredientKeys.some(key => isKindOf(key, foodKey))
    )
  );
}

/** Screens `product` against the child's age and every recorded allergy, confirmed or not. */
export function isProductSuitable(
  product: Product,
  { ageInMonths, allergies }: DietaryProfile
): boolean {
  if (product.isUsualFeed) {
    return ageInMonths !== null && ageInMonths <= MAX_USUAL_FEED_AGE_IN_MONTHS;
  }
  if (ageInMonths !== null && isBelowAgeLimit(product, ageInMonths)) {
    return false;
  }
  return !allergies.some(allergy => canProductContain(product, allergy));
}

function findProductAllergens({ ingredientKeys, contents, labels }: Product): CommonAllergenKey[] {
  if (labels) {
    return [...new Set(labels.flatMap(label => findLabelAllergens(label).contains))];
  }
  return collectCommonAllergens(contents ? [contents] : ingredientKeys.map(getFoodContents))
    .contains;
}

export function getProductAllergens(product: Product): CommonAllergenKey[] {
  const allergens = allergensByProduct.get(product) ?? findProductAllergens(product);
  allergensByProduct.set(product, allergens);
  return allergens;
}
