import type { RecipeSizeProblem } from '@/schemas/forms/recipeForm';

import { parseRecipeText } from './parseRecipeText';

const MAX_RECIPE_LENGTH = 100_000;
/** Counts ingredients, headings and steps. The result screen renders all of them at once. */
const MAX_RECIPE_LINE_COUNT = 300;

export function findSizeProblem(recipeText: string): RecipeSizeProblem | null {
  if (recipeText.length > MAX_RECIPE_LENGTH) {
    return 'tooManyCharacters';
  }
  // Counting the raw lines first refuses a very long list without parsing it.
  if (recipeText.split('\n').filter(line => line.trim() !== '').length > MAX_RECIPE_LINE_COUNT) {
    return 'tooManyLines';
  }
  const { lines, steps } = parseRecipeText(recipeText);
  return lines.length + steps.length > MAX_RECIPE_LINE_COUNT ? 'tooManyLines' : null;
}
