import { findSuspectsInText } from '@/domain/diary/findSuspects';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';

import { getOption } from './adaptMentions';
import type { AdaptedLine, AdaptedRecipe } from './adaptRecipe';
import { findOptionSuspects } from './swapChoices';
import type { SwapOption } from '../checking/suggestSubstitutes';

const BATCH_SCALES = [0.25, 0.5, 1, 1.5, 2, 3, 4];
/** Above this yield, one more or less changes no amount by enough to measure. */
const MAX_STEPPED_SERVING_COUNT = 12;
const MAX_SERVING_COUNT = 48;

/** Returns the scales that the servings stepper offers, in ascending order. */
export function listScales(servingCount: number | null): number[] {
  return servingCount === null || servingCount > MAX_STEPPED_SERVING_COUNT
    ? BATCH_SCALES
    : Array.from({ length: MAX_SERVING_COUNT }, (_, index) => (index + 1) / servingCount);
}

export function listChosenOptions(lines: AdaptedLine[]): SwapOption[] {
  return lines.flatMap(line => line.swaps).flatMap(swap => getOption(swap) ?? []);
}

/** Returns the names of the chosen substitutes whose ingredients vary by brand. */
export function listPackNames({ lines }: AdaptedRecipe): string[] {
  const options = listChosenOptions(lines).filter(option => option.rule.product.isShopBought);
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
  const optionSuspects = listChosenOptions(lines).flatMap(option =>
    findOptionSuspects(option, suspects)
  );
  return [...new Set([...findSuspectsInText(suspects, keptText), ...optionSuspects])];
}
