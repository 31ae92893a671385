import type { AdaptedRecipe } from './adaptRecipe';
import type { Selection } from './swapChoices';
import type { RecipeCheck } from '../checking/swapRecipe';

interface Findings {
  ingredientCount: number;
  swappedCount: number;
  keptCount: number;
  /** The other lines, steps and headings that still have a warning or were not recognized. */
  unresolvedCount: number;
}

export function countFindings({ title }: RecipeCheck, { lines, steps }: AdaptedRecipe): Findings {
  const countBySelection = (...kinds: Selection['kind'][]): number =>
    lines.filter(({ swaps }) => swaps.some(swap => kinds.includes(swap.selection.kind))).length;
  const keptCount = countBySelection('keep', 'ladder');
  const markedCount =
    [...lines, ...steps].filter(({ line, warnings }) => warnings.length > 0 || line.uncheckedReason)
      .length + (title?.warnings.length ? 1 : 0);

  return {
    ingredientCount: lines.filter(({ line }) => line.state !== 'heading').length,
    swappedCount: countBySelection('option', 'omit'),
    keptCount,
    unresolvedCount: markedCount - keptCount,
  };
}
