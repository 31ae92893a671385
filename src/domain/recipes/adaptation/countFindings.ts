import type { AdaptedLine, AdaptedRecipe } from './adaptRecipe';
import { isKept, isOriginalRemoved } from './swapChoices';
import type { RecipeCheck } from '../checking/swapRecipe';
import { isInside } from '../parsing/textSpans';

interface Findings {
  ingredientCount: number;
  swappedCount: number;
  keptCount: number;
  /** The lines, steps and headings that are unchecked, or have a warning outside a kept part. */
  unresolvedCount: number;
}

function isUnresolved({ line, swaps, warnings }: AdaptedLine): boolean {
  const keptParts = swaps.filter(isKept).map(swap => swap.part);
  return (
    line.uncheckedReason !== null ||
    warnings.some(({ spans }) => spans.some(span => !keptParts.some(part => isInside(span, part))))
  );
}

export function countFindings({ title }: RecipeCheck, { lines, steps }: AdaptedRecipe): Findings {
  const warnedTexts = [title, ...steps].filter(text => text && text.warnings.length > 0);
  return {
    ingredientCount: lines.filter(({ line }) => line.state !== 'heading').length,
    swappedCount: lines.filter(({ swaps }) => swaps.some(isOriginalRemoved)).length,
    keptCount: lines.filter(({ swaps }) => swaps.some(isKept)).length,
    unresolvedCount: lines.filter(isUnresolved).length + warnedTexts.length,
  };
}
