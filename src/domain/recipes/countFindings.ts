import type { AdaptedRecipe } from './adaptRecipe';
import { isDefinite } from './findWarnings';
import type { Selection } from './swapChoices';
import type { RecipeCheck } from './swapRecipe';

interface Findings {
  ingredientCount: number;
  swappedCount: number;
  keptCount: number;
  /** Lines that still contain an allergen, and that the parent did not choose to keep. */
  clashCount: number;
  possibleCount: number;
  unrecognizedCount: number;
  stepWarningCount: number;
  /** Includes the title. */
  headingWarningCount: number;
}

export function countFindings({ title }: RecipeCheck, { lines, steps }: AdaptedRecipe): Findings {
  const ingredients = lines.filter(({ line }) => line.state !== 'heading');
  const headings = lines.filter(({ line }) => line.state === 'heading');
  const filterBySelection = (...kinds: Selection['kind'][]): AdaptedRecipe['lines'] =>
    ingredients.filter(({ swaps }) => swaps.some(swap => kinds.includes(swap.selection.kind)));
  const countWarned = (texts: ({ warnings: unknown[] } | null)[]): number =>
    texts.filter(text => text?.warnings.length).length;
  const keptCount = filterBySelection('keep', 'ladder').length;
  const definiteCount = ingredients.filter(({ warnings }) => warnings.some(isDefinite)).length;

  return {
    ingredientCount: ingredients.length,
    swappedCount: filterBySelection('option', 'omit').length,
    keptCount,
    clashCount: definiteCount - keptCount,
    possibleCount: countWarned(ingredients) - definiteCount,
    unrecognizedCount: lines.filter(
      ({ line }) => line.uncheckedReason && line.warnings.length === 0
    ).length,
    stepWarningCount: countWarned(steps),
    headingWarningCount: countWarned([title, ...headings]),
  };
}
