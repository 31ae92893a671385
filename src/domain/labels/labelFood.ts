import { getDefiniteContents, getFoodContents } from '@/domain/foods/foodContents';
import { memoize } from '@/domain/foods/memoize';
import type { FoodContents, FoodKey, TextSpan } from '@/domain/foods/types';

import { isCommonAllergenFood } from './labelTerms';

export interface LabelFood {
  key: FoodKey;
  contents: FoodContents;
  span: TextSpan;
  /** The "may contain" statement that names the food, or null for an ingredient. */
  warningSpan: TextSpan | null;
  /** Set when the label may not mean this food. It replaces every reason in `contents`. */
  uncertainty?: 'nearMiss' | 'ambiguousJoin' | 'flavourName';
}

/** An uncertain food gets no inference on top, except the members of an allergen group. */
const getUncertainContents = memoize((key: FoodKey) =>
  isCommonAllergenFood(key) ? getFoodContents(key) : getDefiniteContents(getFoodContents(key))
);

export function createUncertainFood(
  key: FoodKey,
  { start, end }: TextSpan,
  uncertainty: LabelFood['uncertainty']
): LabelFood {
  const contents = getUncertainContents(key);
  return { key, contents, span: { start, end }, warningSpan: null, uncertainty };
}
