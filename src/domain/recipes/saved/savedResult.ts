import { capitalizeText } from '@/domain/foods/capitalizeText';
import type { SwapChoices } from '@/schemas/recipe';
import type { Suggestion, SwapResult } from '@/schemas/swapResult';

import type { AdaptedRecipe } from '../adaptation/adaptRecipe';
import { getSelectedOption } from '../adaptation/swapChoices';
import { isDefinite } from '../checking/findWarnings';
import type { SwapOption } from '../checking/suggestSubstitutes';
import type { RecipeCheck } from '../checking/swapRecipe';
import { indexLines } from '../parsing/indexLines';

function toSuggestion(option: SwapOption, index: number): Suggestion {
  const { ruleId, name, measure, amountText, rule, containsCommonAllergens, unsuitableChildIds } =
    option;
  return {
    ruleId,
    rank: index === 0 ? 1 : 2,
    name,
    qty: measure?.quantity ?? null,
    unit: measure?.unit ?? null,
    amountText,
    preparation: capitalizeText(option.preparation) || null,
    adaptedText: capitalizeText(option.listText),
    tasteNote: rule.taste[1],
    textureNote: rule.texture[1],
    containsCommonAllergens,
    isShopBought: rule.product.isShopBought ?? false,
    unsuitableChildIds,
  };
}

/** Returns the part of `check` that a saved recipe stores, to be compared with later checks. */
export function toSavedResult(check: RecipeCheck): SwapResult {
  const { title, lines, steps, uncheckedAllergies, uncheckedChildIds, unresolvedTerms } = check;
  return {
    title: title?.text ?? null,
    titleWarnings: title?.warnings ?? [],
    lines: lines.map(({ text, state, ingredient, uncheckedReason, warnings, swaps }) => ({
      text,
      state,
      qty: ingredient.amount?.quantity ?? null,
      unit: ingredient.amount?.unit ?? null,
      name: ingredient.name,
      hasUnrecognizedText: uncheckedReason !== null,
      warnings,
      suggestions: swaps[0]?.suggestions.map(toSuggestion) ?? [],
    })),
    method: steps.map(({ text, warnings }) => ({ text, warnings })),
    uncheckedAllergies,
    uncheckedChildIds,
    unresolvedTerms,
  };
}

/** Returns the option that each clashing line of a saved `result` had without a choice. */
export function getSavedDefaults(result: SwapResult): SwapChoices {
  return Object.fromEntries(
    [...indexLines(result.lines)].flatMap(([key, { state, suggestions }]) =>
      state === 'clash' && suggestions[0] ? [[key, suggestions[0].ruleId]] : []
    )
  );
}

/** Returns the choices that reproduce `adapted` whatever the family's preferences later become. */
export function getSavedChoices({ lines }: AdaptedRecipe, choices: SwapChoices): SwapChoices {
  return Object.fromEntries(
    lines
      .flatMap(line => line.swaps)
      .flatMap(swap => {
        const { part, suggestions, hasLapsedChoice } = swap;
        const option = getSelectedOption(swap);
        const isDefault = option === suggestions[0] && part.warnings.some(isDefinite);
        const choice =
          (hasLapsedChoice ? undefined : choices[part.key]) ??
          (isDefault ? undefined : option?.ruleId);
        return choice === undefined ? [] : [[part.key, choice]];
      })
  );
}
