import type { ChildProfile } from '@/domain/children/childProfile';
import { findToleratedForms } from '@/domain/children/toleratedForms';
import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { getSourceKeys, isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import type { FoodKey } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { ToleratedForm } from '@/schemas/allergy';

import { isDefinite } from '../checking/findWarnings';
import type { ListedPart } from '../checking/listedParts';
import { isKindOfAny } from '../parsing/listedFoods';

/**
 * Returns the tolerated forms for each allergy on `part`, confirmed or not. It is empty unless every
 * child tolerates a form of each one.
 */
export function findKeepForms(part: ListedPart, profiles: ChildProfile[]): ToleratedForm[][] {
  if (!part.warnings.some(isDefinite)) {
    return [];
  }
  const analysis = { ...part.analysis, matches: [...part.analysis.matches, ...part.foods] };
  const formLists = profiles.flatMap(profile =>
    profile.allergies
      .filter(allergy => findAllergenMatch(analysis, allergy))
      .map(allergy => findToleratedForms(profile, allergy))
  );
  return formLists.every(forms => forms.length > 0) ? formLists : [];
}

/** Returns the one base food of a ladder: milk for "Baked milk" and "Yogurt", and null for "Cake". */
export function findLadderKey(ladderFood: string): FoodKey | null {
  const keys = matchFoods(ladderFood)
    .matches.filter(match => match.certainty === 'exact')
    .map(match => match.key);
  const baseKeys = keys.some(isBaseFood) ? keys.filter(isBaseFood) : keys.flatMap(getSourceKeys);
  const [key = null, ...otherKeys] = new Set(baseKeys);
  return otherKeys.length === 0 ? key : null;
}

/** Returns true when the ladder's food is the only cause of the warnings on `part`. */
export function isLadderPart(
  part: ListedPart,
  ladderKey: FoodKey,
  profiles: DietaryProfile[]
): boolean {
  const allergies = profiles.flatMap(profile => profile.allergies);
  const allergenicKeys = [...part.analysis.matches, ...part.foods]
    .flatMap(match => getSourceKeys(match.key))
    .filter(key => allergies.some(allergy => canContainAllergen([key], allergy)));
  return (
    allergenicKeys.length > 0 &&
    allergenicKeys.every(key => isKindOfAny(key, [ladderKey])) &&
    part.warnings.every(
      warning => isDefinite(warning) && canContainAllergen([ladderKey], warning.allergen)
    )
  );
}
