import type { SwapResult } from '@/schemas/swapResult';

import { countFindings } from './countFindings';
import type { FamilySwap } from './swapForFamily';

export interface CheckLimitation {
  kind:
    | 'uncheckedChildren'
    | 'uncheckedAllergies'
    | 'unresolvedTerms'
    | 'noIngredients'
    | 'mostlyUnrecognized';
  /** The first child whose allergy list causes the limitation, if a list does. */
  childId?: string;
}

/** Returns each reason why `result` may omit an allergen. */
export function listCheckLimitations(result: SwapResult): CheckLimitation[] {
  const { ingredientCount, unrecognizedCount } = countFindings(result);
  const [uncheckedChildId] = result.uncheckedChildIds;
  const [uncheckedAllergy] = result.uncheckedAllergies;
  const limitations: CheckLimitation[] = [];

  if (uncheckedChildId) {
    limitations.push({ kind: 'uncheckedChildren', childId: uncheckedChildId });
  }
  if (uncheckedAllergy) {
    limitations.push({ kind: 'uncheckedAllergies', childId: uncheckedAllergy.childId });
  }
  if (result.unresolvedTerms.length > 0) {
    limitations.push({ kind: 'unresolvedTerms' });
  }
  if (ingredientCount === 0) {
    limitations.push({ kind: 'noIngredients' });
  }
  if (unrecognizedCount > ingredientCount / 2) {
    limitations.push({ kind: 'mostlyUnrecognized' });
  }
  return limitations;
}

/** Only with `complete` coverage does a result without findings mean that no allergen matched. */
export function getCheckCoverage({
  result,
  selectedProfiles,
}: FamilySwap): 'none' | 'partial' | 'complete' {
  if (result.uncheckedChildIds.length === selectedProfiles.length) {
    return 'none';
  }
  const isPartial =
    listCheckLimitations(result).length > 0 ||
    selectedProfiles.some(profile => profile.isAllergyListIncomplete);
  return isPartial ? 'partial' : 'complete';
}
