import type { FamilySwap } from './swapForFamily';
import type { RecipeCheck } from './swapRecipe';

export interface CheckLimitation {
  kind:
    | 'uncheckedChildren'
    | 'uncheckedAllergies'
    | 'unresolvedTerms'
    | 'uncheckedRecipes'
    | 'noIngredients'
    | 'mostlyUnrecognized';
  /** The first child whose allergy list causes the limitation, if a list does. */
  childId?: string;
}

/** Returns each reason why `check` may omit an allergen. */
export function listCheckLimitations(check: RecipeCheck): CheckLimitation[] {
  const ingredientCount = check.lines.filter(line => line.state !== 'heading').length;
  const unrecognizedCount = check.lines.filter(line => line.state === 'unrecognized').length;
  const [uncheckedChildId] = check.uncheckedChildIds;
  const [uncheckedAllergy] = check.uncheckedAllergies;
  const limitations: CheckLimitation[] = [];

  if (uncheckedChildId) {
    limitations.push({ kind: 'uncheckedChildren', childId: uncheckedChildId });
  }
  if (uncheckedAllergy) {
    limitations.push({ kind: 'uncheckedAllergies', childId: uncheckedAllergy.childId });
  }
  if (check.unresolvedTerms.length > 0) {
    limitations.push({ kind: 'unresolvedTerms' });
  }
  if (check.uncheckedRecipeNames.length > 0) {
    limitations.push({ kind: 'uncheckedRecipes' });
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
  check,
  selectedProfiles,
}: FamilySwap): 'none' | 'partial' | 'complete' {
  if (check.uncheckedChildIds.length === selectedProfiles.length) {
    return 'none';
  }
  const isPartial =
    listCheckLimitations(check).length > 0 ||
    selectedProfiles.some(profile => profile.isAllergyListIncomplete);
  return isPartial ? 'partial' : 'complete';
}
