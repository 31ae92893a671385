import { toDietaryProfile, type ChildProfile } from '@/domain/children/childProfile';
import type { RecipeDraft } from '@/schemas/recipe';

import { swapRecipe, type RecipeCheck, type SwapSettings } from './swapRecipe';

export type SwapInputs = Pick<RecipeDraft, 'rawText' | 'childId' | 'siblingIds'> & SwapSettings;

/** A check with the profiles that its child ids refer to. */
export interface FamilySwap {
  check: RecipeCheck;
  /** The children who are eating. */
  selectedProfiles: ChildProfile[];
  otherProfiles: ChildProfile[];
}

export function swapForFamily(inputs: SwapInputs, profiles: ChildProfile[], now: Date): FamilySwap {
  const selectedIds = [inputs.childId, ...inputs.siblingIds];
  const selectedProfiles = profiles.filter(({ child }) => selectedIds.includes(child.id));
  const otherProfiles = profiles.filter(({ child }) => !selectedIds.includes(child.id));
  const check = swapRecipe(
    inputs.rawText,
    selectedProfiles.map(profile => toDietaryProfile(profile, now)),
    otherProfiles.map(profile => toDietaryProfile(profile, now)),
    inputs
  );
  return { check, selectedProfiles, otherProfiles };
}

/** Makes the first of `childIds` the recipe's owner, unless `ownerId` is among them. */
export function assignOwner(
  childIds: string[],
  ownerId: string
): Pick<RecipeDraft, 'childId' | 'siblingIds'> {
  const childId = childIds.includes(ownerId) ? ownerId : (childIds[0] ?? ownerId);
  return { childId, siblingIds: childIds.filter(id => id !== childId) };
}
