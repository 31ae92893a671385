import { useState } from 'react';

import { swapForFamily, type FamilySwap, type SwapInputs } from '@/domain/recipes/swapForFamily';

import { useChildProfiles } from '../useFamily';
import { useServices } from '../useServices';

/** Checks a recipe against the current allergies, again only when they or the inputs change. */
export function useFamilySwap({ rawText, childId, siblingIds }: SwapInputs): FamilySwap {
  const { clock } = useServices();
  const profiles = useChildProfiles();
  // The time is used only to compute ages, and a stale age can only exclude a substitute.
  const [now] = useState(() => clock.getNow());
  return swapForFamily({ rawText, childId, siblingIds }, profiles, now);
}
