import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import type { TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

/** Returns one warning for each confirmed allergy that `analysis` matches, definite ones first. */
export function findWarnings(analysis: TextAnalysis, profiles: DietaryProfile[]): LineWarning[] {
  const warnings: LineWarning[] = [];
  for (const { childId, allergies } of profiles) {
    for (const { allergenKey, customName, confirmed } of allergies) {
      const allergen = { allergenKey, customName };
      const match = confirmed ? findAllergenMatch(analysis, allergen) : null;
      if (!match) continue;
      warnings.push({
        childId,
        allergen,
        level: match.level,
        reason: match.reason,
        spans: match.spans,
      });
    }
  }
  return [
    ...warnings.filter(warning => warning.level === 'contains'),
    ...warnings.filter(warning => warning.level === 'possible'),
  ];
}
