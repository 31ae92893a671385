import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import type { FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

export function getAllergyId({ childId, allergen }: LineWarning): string {
  return [childId, allergen.allergenKey, allergen.customName].join(':');
}

export function isDefinite({ level }: LineWarning): boolean {
  return level === 'contains';
}

/** Returns one warning for each confirmed allergy that `analysis` matches, definite ones first. */
export function findWarnings(analysis: TextAnalysis, profiles: DietaryProfile[]): LineWarning[] {
  const warnings: LineWarning[] = [];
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
