import {
  COMMON_ALLERGEN_KEYS,
  type Allergen,
  type CommonAllergenKey,
} from '@/schemas/allergenKeys';

import { findWholeWords } from './findWholeWords';
import { getFoodContents, hasHigherPrecedence } from './foodContents';
import { getAncestorKeys, getFoodName } from './foodGraph';
import { resolveAllergen } from './resolveAllergen';
import type { FoodContents, FoodKey, MatchReason, ResolvedAllergen } from './types';

export interface CommonAllergens {
  contains: CommonAllergenKey[];
  possible: CommonAllergenKey[];
}

/**
 * A member inherits the reason of an uncertain group: vegan cheese is an imitation for cashew too.
 */
function getContentReason(contents: FoodContents, key: FoodKey): MatchReason | undefined {
  const reason = contents.get(key);
  if (reason !== 'generalTerm') {
    return reason;
  }
  const groupReason = getAncestorKeys(key)
    .map(groupKey => contents.get(groupKey))
    .find(ancestorReason => ancestorReason !== 'generalTerm');
  return groupReason === 'imitation' || groupReason === 'brandDependent' ? groupReason : reason;
}

/**
 * Returns the highest-precedence reason why `contents` matches `allergen`, or undefined when it
 * does not.
 */
export function getMatchReason(
  contents: FoodContents,
  allergen: ResolvedAllergen
): MatchReason | undefined {
  let selectedReason: MatchReason | undefined;
  for (const key of allergen.foodKeys) {
    const reason = getContentReason(contents, key);
    if (reason && hasHigherPrecedence(reason, selectedReason)) {
      selectedReason = reason;
    }
  }
  if (selectedReason || allergen.relativeKeys.length === 0) {
    return selectedReason;
  }

  // A `generalTerm` relative is ignored: "spices" includes pink peppercorn, a relative of cashew.
  const hasRelative = allergen.relativeKeys.some(
    key => contents.has(key) && contents.get(key) !== 'generalTerm'
  );
  return hasRelative ? 'closeRelative' : undefined;
}

/**
 * Returns true when any of `foodKeys` contains, may contain or is a close relative of `allergen`.
 */
export function canContainAllergen(foodKeys: readonly FoodKey[], allergen: Allergen): boolean {
  const resolved = resolveAllergen(allergen);
  return foodKeys.some(
    key =>
      getMatchReason(getFoodContents(key), resolved) !== undefined ||
      resolved.unresolvedTerms.some(term => findWholeWords(getFoodName(key), term).length > 0)
  );
}

export function collectDefiniteAllergens(contentsList: FoodContents[]): CommonAllergenKey[] {
  const keys = new Set<FoodKey>();
  new Set(contentsList).forEach(contents =>
    contents.forEach((reason, key) => {
      if (reason === 'ingredient') {
        keys.add(key);
      }
    })
  );
  return COMMON_ALLERGEN_KEYS.filter(key => keys.has(key));
}

/** Close relatives are omitted: they describe a child's risk, not what a food is made of. */
export function collectCommonAllergens(contentsList: FoodContents[]): CommonAllergens {
  const contains = collectDefiniteAllergens(contentsList);
  const possible = COMMON_ALLERGEN_KEYS.filter(
    key => !contains.includes(key) && contentsList.some(contents => contents.has(key))
  );
  return { contains, possible };
}

export function getCommonAllergens(foodKeys: readonly FoodKey[]): CommonAllergens {
  return collectCommonAllergens(foodKeys.map(getFoodContents));
}
