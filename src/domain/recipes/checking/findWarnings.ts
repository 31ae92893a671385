import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { memoizeLast } from '@/domain/foods/memoize';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { FoodKey, FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

export function getAllergyId({ childId, allergen }: LineWarning): string {
  return `${childId}:${allergen.allergenKey}:${allergen.customName ?? ''}`;
}

export function isDefinite({ level }: LineWarning): boolean {
  return level === 'contains';
}

/** Returns true when one of `warnings` is for the allergy of `warning`, and at least as strong. */
export function includesWarning(warnings: LineWarning[], warning: LineWarning): boolean {
  return warnings.some(
    other =>
      getAllergyId(other) === getAllergyId(warning) && (isDefinite(other) || !isDefinite(warning))
  );
}

interface ConfirmedAllergy extends Pick<LineWarning, 'childId' | 'allergen'> {
  /** The foods that can cause a warning. Null when the allergy is also matched by its words. */
  keys: FoodKey[] | null;
}

/** Every line of one check has the same `profiles`. */
const listConfirmedAllergies = memoizeLast((profiles: DietaryProfile[]): ConfirmedAllergy[] =>
  profiles.flatMap(({ childId, allergies }) =>
    allergies
      .filter(allergy => allergy.confirmed)
      .map(({ allergenKey, customName }) => {
        const allergen = { allergenKey, customName };
        const { foodKeys, relativeKeys, unresolvedTerms } = resolveAllergen(allergen);
        const keys = unresolvedTerms.length > 0 ? null : [...foodKeys, ...relativeKeys];
        return { childId, allergen, keys };
      })
  )
);

/** A fast test, which most foods fail. */
function hasAnyFood(matches: FoodMatch[], keys: FoodKey[]): boolean {
  return matches.some(({ contents }) => keys.some(key => contents.has(key)));
}

/** Returns one warning for each confirmed allergy that `analysis` matches, definite ones first. */
export function findWarnings(analysis: TextAnalysis, profiles: DietaryProfile[]): LineWarning[] {
  const warnings: LineWarning[] = [];
  listConfirmedAllergies(profiles).forEach(({ childId, allergen, keys }) => {
    const match =
      (!keys || hasAnyFood(analysis.matches, keys)) && findAllergenMatch(analysis, allergen);
    if (match) {
      const { level, reason, spans } = match;
      warnings.push({ childId, allergen, level, reason, spans });
    }
  });
  return warnings.sort((first, second) => Number(isDefinite(second)) - Number(isDefinite(first)));
}

/** Returns the warnings that `matches` alone cause, without whole-word matches of free text. */
export function findFoodWarnings(matches: FoodMatch[], profiles: DietaryProfile[]): LineWarning[] {
  if (matches.length === 0) {
    return [];
  }
  return findWarnings({ text: '', matches, unrecognizedSpans: [], isRecognized: true }, profiles);
}
