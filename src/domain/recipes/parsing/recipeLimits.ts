import type { RecipeSizeProblem } from '@/schemas/forms/recipeForm';

import { parseRecipeText } from './parseRecipeText';

const MAX_RECIPE_LENGTH = 100_000;
/** Counts ingredients, headings and steps. The result screen renders all of them at once. */
const MAX_RECIPE_LINE_COUNT = 300;
/** The start of a line, an inline bullet, or an amount after a comma. */
const ITEM_START_PATTERN = /^[^\S\r\n]*\S|[▢☐•]|[,;] \d/gm;

export function findSizeProblem(recipeText: string): RecipeSizeProblem | null {
  if (recipeText.length > MAX_RECIPE_LENGTH) {
    return 'tooManyCharacters';
  }
  // Counting the starts of items first refuses a very long list without parsing it.
  if ((recipeText.match(ITEM_START_PATTERN)?.length ?? 0) > MAX_RECIPE_LINE_COUNT) {
    return 'tooManyLines';
  }
  const { lines, steps } = parseRecipeText(recipeText);
  return lines.length + steps.length > MAX_RECIPE_LINE_COUNT ? 'tooManyLines' : null;
}
