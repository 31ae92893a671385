import { FOOD_KEYS } from '@/domain/foods/catalog';
import { getSourceKeys, isKindOf } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodKey } from '@/domain/foods/types';
import { checkLabelReading } from '@/domain/labels/checkLabel';
import { readLabel, type LabelReading } from '@/domain/labels/readLabel';
import { getOriginalId } from '@/domain/records/derivedIds';
import type { LabelData } from '@/schemas/labelResult';
import type { FamilySubstitute } from '@/schemas/recipe';

import { WHOLE_NUT_KEYS } from './ageLimits';
import { UNRATED } from './rankRules';
import { RULE_SETS } from './rules';
import type { Product, SubstituteRule } from './types';

export interface FamilyRule extends SubstituteRule {
  substituteId: string;
  /** The id of the rule set that the rule extends. */
  foodId: string;
}

const IMITATED_KEYS: FoodKey[] = ['milk', 'egg', 'wheat'];

const AMOUNT_RULES: Record<FamilySubstitute['amount'], Pick<SubstituteRule, 'ratio' | 'amount'>> = {
  same: {},
  threeQuarters: { ratio: 0.75 },
  half: { ratio: 0.5 },
  pack: { amount: 'pack' },
};

/** A substitute with the labels that its scanned product has had since it was saved. */
export interface UpdatedSubstitute extends FamilySubstitute {
  laterLabels: LabelData[];
  /** True when the product has a record that cannot be parsed, and so can have another label. */
  hasUnreadableRecords?: boolean;
}

/**
 * Returns the base foods that `name` states. An imitation is named for the food that it replaces, so
 * "oat butter" states oats but not milk.
 */
function findNamedKeys(name: string, foodId: string): FoodKey[] {
  const replacedKeys =
    RULE_SETS.find(({ id }) => id === foodId)?.foodKeys ?? FOOD_KEYS.filter(key => key === foodId);
  const imitatedKeys = replacedKeys
    .flatMap(getSourceKeys)
    .filter(key => IMITATED_KEYS.includes(key));
  return matchFoods(name)
    .matches.flatMap(({ key, contents }) =>
      getSourceKeys(key).filter(sourceKey => contents.get(sourceKey) === 'ingredient')
    )
    .filter(key => !imitatedKeys.includes(key));
}

function readIngredientsText(ingredientsText: string): LabelReading {
  return readLabel({
    ingredientsText,
    language: '',
    englishText: '',
    allergenTags: [],
    traceTags: [],
    ingredientTags: [],
  });
}

export function createFamilyProduct({
  name,
  foodId,
  ingredientsText,
  scannedProduct,
  laterLabels,
  hasUnreadableRecords,
}: Pick<
  UpdatedSubstitute,
  'name' | 'foodId' | 'ingredientsText' | 'scannedProduct' | 'laterLabels' | 'hasUnreadableRecords'
>): Product {
  const label = readIngredientsText(ingredientsText);
  // The nuts in an ingredient list are rarely whole, so only the name can put a product under their age limit.
  const listedKeys = label.texts
    .flatMap(text => text.foods.map(food => food.key))
    .filter(key => !WHOLE_NUT_KEYS.some(nutKey => isKindOf(key, nutKey)));
  const ingredientKeys = [...matchFoods(name).matches.map(match => match.key), ...listedKeys];
  const { unrecognizedIngredients } = checkLabelReading(label, []);
  const requiredLabels = [
    label,
    ...laterLabels.filter(data => data.ingredientsText !== '').map(readLabel),
    // A required label without text withholds the substitute.
    ...(hasUnreadableRecords ? [readIngredientsText('')] : []),
  ];
  const otherLabels = [
    ...(scannedProduct?.labels ?? []),
    ...laterLabels.filter(data => data.ingredientsText === ''),
  ];
  return {
    name,
    ingredientKeys,
    possibleKeys: findNamedKeys(name, foodId),
    requiredLabels,
    labels: [...requiredLabels, ...otherLabels.map(readLabel)],
    unrecognizedIngredients,
    isShopBought: true,
  };
}

export function createFamilyRule(substitute: UpdatedSubstitute): FamilyRule {
  const { id, foodId, amount } = substitute;
  return {
    substituteId: id,
    foodId,
    // Saved choices and preferences hold this id, so a restoration must not change it.
    product: { ...createFamilyProduct(substitute), id: getOriginalId(id) },
    ...UNRATED,
    ...AMOUNT_RULES[amount],
  };
}
