import { useState } from 'react';

import { getKitchen } from '@/domain/amounts/kitchen';
import {
  swapForFamily,
  type FamilySwap,
  type SwapInputs,
} from '@/domain/recipes/checking/swapForFamily';

import { useChildProfiles } from '../useFamily';
import { useServices } from '../useServices';

/** The returned function checks a recipe against the current allergies, in this region's words. */
export function useSwapForFamily(): (inputs: SwapInputs) => FamilySwap {
  const { clock, deviceInfo } = useServices();
  const profiles = useChildProfiles();
  const [now] = useState(() => clock.getNow());
  const kitchen = getKitchen(deviceInfo.regionCode);
  return inputs => swapForFamily({ ...inputs, kitchen }, profiles, now);
}

/** Checks a recipe, again only when the allergies or the inputs change. */
export function useFamilySwap({
  rawText,
  childId,
  siblingIds,
  lineClasses,
  familyRules,
  scale,
}: SwapInputs): FamilySwap {
  const checkRecipe = useSwapForFamily();
  return checkRecipe({ rawText, childId, siblingIds, lineClasses, familyRules, scale });
}
