import { findSuspectsInText } from '@/domain/diary/findSuspects';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';

import type { AdaptedLine, AdaptedRecipe } from './adaptRecipe';
import { findOptionSuspects, getSelectedOption } from './swapChoices';
import type { SwapOption } from '../checking/suggestSubstitutes';

export function listSelectedOptions(lines: AdaptedLine[]): SwapOption[] {
  return lines.flatMap(line => line.swaps).flatMap(swap => getSelectedOption(swap) ?? []);
}

/** Returns the names of the chosen substitutes whose ingredients vary by brand. */
export function listPackNames({ lines }: AdaptedRecipe): string[] {
  const options = listSelectedOptions(lines).filter(option => option.rule.product.isShopBought);
  return [...new Set(options.map(option => option.productName))];
}

/** Returns the `suspects` that are in the dish as it is cooked. */
export function findRecipeSuspects(
  { lines, steps }: AdaptedRecipe,
  suspects: SuspectedFood[]
): SuspectedFood[] {
  const keptText = [...lines, ...steps]
    .map(({ segments }) =>
      segments.map(segment => (segment.mark === 'changed' ? ';' : segment.text)).join('')
    )
    .join(';');
  const optionSuspects = listSelectedOptions(lines).flatMap(option =>
    findOptionSuspects(option, suspects)
  );
  return [...new Set([...findSuspectsInText(suspects, keptText), ...optionSuspects])];
}
