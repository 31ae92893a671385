import { useState } from 'react';

import { adaptRecipe, type AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import type { ChoiceInputs } from '@/domain/recipes/adaptation/swapChoices';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { getSavedChoices, toSavedResult } from '@/domain/recipes/saved/savedResult';
import type { Recipe, RecipeDraft } from '@/schemas/recipe';

import { useFamilySwap, useSwapForFamily } from './useFamilySwap';
import type { SwapSources } from './useSwapSources';

/** A recipe as it is on screen: checked, scaled and with its choices applied. */
export interface RecipeSession {
  swap: FamilySwap;
  adapted: AdaptedRecipe;
  sources: SwapSources;
  /** Lasts while the screen is open. A saved recipe always opens at its own size. */
  scale: number;
  setScale: (scale: number) => void;
  getSavedFields: () => Pick<Recipe, 'result' | 'choices'>;
}

export function useRecipeSession(
  recipe: RecipeDraft,
  sources: SwapSources,
  {
    savedDefaults,
    preferences,
    ladderKey,
  }: Pick<ChoiceInputs, 'savedDefaults' | 'preferences' | 'ladderKey'>
): RecipeSession {
  const [scale, setScale] = useState(1);
  const checkRecipe = useSwapForFamily();
  const { choices } = recipe;
  const { familyRules, suspects } = sources;
  const swap = useFamilySwap({ ...recipe, familyRules, scale });
  const adapted = adaptRecipe(swap.check, {
    choices,
    savedDefaults,
    preferences,
    ladderKey,
    suspects,
    profiles: swap.selectedProfiles,
  });
  const getSavedFields: RecipeSession['getSavedFields'] = () => ({
    result: toSavedResult(checkRecipe(recipe).check),
    choices: getSavedChoices(adapted, choices),
  });
  return { swap, adapted, sources, scale, setScale, getSavedFields };
}
