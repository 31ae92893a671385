import { toDietaryProfile, type ChildProfile } from '@/domain/children/childProfile';
import type { RecipeDraft } from '@/schemas/recipe';
import type { SwapResult } from '@/schemas/swapResult';

import { swapRecipe } from './swapRecipe';

export type SwapInputs = Pick<RecipeDraft, 'rawText' | 'childId' | 'siblingIds'>;

/** A result with the profiles that its child ids refer to. */
export interface FamilySwap {
  result: SwapResult;
  /** The children who are eating. */
  selectedProfiles: ChildProfile[];
  otherProfiles: ChildProfile[];
}

export function swapForFamily(
  { rawText, childId, siblingIds }: SwapInputs,
  profiles: ChildProfile[],
  now: Date
): FamilySwap {
  const selectedIds = [childId, ...siblingIds];
  const selectedProfiles = profiles.filter(({ child }) => selectedIds.includes(child.id));
  const otherProfiles = profiles.filter(({ child }) => !selectedIds.includes(child.id));
  const result = swapRecipe(
    rawText,
    selectedProfiles.map(profile => toDietaryProfile(profile, now)),
    otherProfiles.map(profile => toDietaryProfile(profile, now))
  );
  return { result, selectedProfiles, otherProfiles };
}
