import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { FoodKey, FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

export function getAllergyId({ childId, allergen }: LineWarning): string {
  return [childId, allergen.allergenKey, allergen.customName].join(':');
}

export function isDefinite({ level }: LineWarning): boolean {
  return level === 'contains';
}

/** By the children of one check. Null when an allergy is also matched by its words. */
const watchedKeyLists = new WeakMap<DietaryProfile[], FoodKey[] | null>();

function listWatchedKeys(profiles: DietaryProfile[]): FoodKey[] | null {
  const allergens = profiles.flatMap(profile => profile.allergies).map(resolveAllergen);
  return allergens.some(allergen => allergen.unresolvedTerms.length > 0)
    ? null
    : allergens.flatMap(({ foodKeys, relativeKeys }) => [...foodKeys, ...relativeKeys]);
}

/** A fast test, which most foods fail. */
function canHaveWarnings(matches: FoodMatch[], profiles: DietaryProfile[]): boolean {
  if (!watchedKeyLists.has(profiles)) {
    watchedKeyLists.set(profiles, listWatchedKeys(profiles));
  }
  const keys = watchedKeyLists.get(profiles);
  return !keys || matches.some(({ contents }) => keys.some(key => contents.has(key)));
}

/** Returns one warning for each confirmed allergy that `analysis` matches, definite ones first. */
export function findWarnings(analysis: TextAnalysis, profiles: DietaryProfile[]): LineWarning[] {
  const warnings: LineWarning[] = [];
  if (!canHaveWarnings(analysis.matches, profiles)) {
    return warnings;
  }
  for (const { childId, allergies } of profiles) {
    for (const { allergenKey, customName, confirmed } of allergies) {
      const allergen = { allergenKey, customName };
      const match = confirmed ? findAllergenMatch(analysis, allergen) : null;
      if (!match) {
        continue;
      }
      warnings.push({
        childId,
        allergen,
        level: match.level,
        reason: match.reason,
        spans: match.spans,
      });
    }
  }
  return warnings.sort((first, second) => Number(isDefinite(second)) - Number(isDefinite(first)));
}

/** Returns the warnings that `matches` alone cause, without whole-word matches of free text. */
export function findFoodWarnings(matches: FoodMatch[], profiles: DietaryProfile[]): LineWarning[] {
  if (matches.length === 0) {
    return [];
  }
  return findWarnings({ text: '', matches, unrecognizedSpans: [], isRecognized: true }, profiles);
}
