import { isKindOf } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { checkLabelReading } from '@/domain/labels/checkLabel';
import { readLabel, type LabelReading } from '@/domain/labels/readLabel';
import type { FamilySubstitute } from '@/schemas/recipe';

import { WHOLE_NUT_KEYS } from './ageLimits';
import { UNRATED } from './rankRules';
import type { Product, SubstituteRule } from './types';

export interface FamilyRule extends SubstituteRule {
  substituteId: string;
  /** The id of the rule set that the rule extends. */
  foodId: string;
}

const AMOUNT_RULES: Record<FamilySubstitute['amount'], Pick<SubstituteRule, 'ratio' | 'amount'>> = {
  same: {},
  threeQuarters: { ratio: 0.75 },
  half: { ratio: 0.5 },
  pack: { amount: 'pack' },
};

export function createFamilyProduct({
  name,
  ingredientsText,
  scannedProduct,
}: Pick<FamilySubstitute, 'name' | 'ingredientsText' | 'scannedProduct'>): Product & {
  labels: LabelReading[];
} {
  const label = readLabel({
    ingredientsText,
    language: '',
    englishText: '',
    allergenTags: [],
    traceTags: [],
    ingredientTags: [],
  });
  // The nuts in an ingredient list are rarely whole, so only the name can put a product under their age limit.
  const listedKeys = label.texts
    .flatMap(text => text.foods.map(food => food.key))
    .filter(key => !WHOLE_NUT_KEYS.some(nutKey => isKindOf(key, nutKey)));
  const ingredientKeys = [...matchFoods(name).matches.map(match => match.key), ...listedKeys];
  const { unrecognizedIngredients } = checkLabelReading(label, []);
  return {
    name,
    ingredientKeys,
    labels: [label, ...(scannedProduct?.labels.map(readLabel) ?? [])],
    unrecognizedIngredients,
    isShopBought: true,
  };
}

export function createFamilyRule(substitute: FamilySubstitute): FamilyRule {
  const { id, foodId, amount } = substitute;
  return {
    substituteId: id,
    foodId,
    product: { ...createFamilyProduct(substitute), id },
    ...UNRATED,
    ...AMOUNT_RULES[amount],
  };
}
