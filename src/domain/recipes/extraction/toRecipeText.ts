import type { ExtractedRecipe, RecipePart } from './extractRecipe';

function formatHeading(text: string): string {
  return text.endsWith(':') || text === '' ? text : `${text}:`;
}

function listIngredientLines({ entries }: RecipePart): string[] {
  return entries.map(({ text, isHeading }) => (isHeading ? formatHeading(text) : text));
}

function listDetailLines({ recipeYield, totalMinutes, otherTitles }: ExtractedRecipe): string[] {
  const lines: string[] = [];
  if (recipeYield) {
    const { count, itemName } = recipeYield;
    lines.push(itemName ? `Makes ${count} ${itemName}` : `Serves ${count}`);
  }
  if (totalMinutes) {
    lines.push(`Total time: ${totalMinutes} minutes`);
  }
  if (otherTitles.length > 0) {
    lines.push(`Not checked, also on this page: ${otherTitles.join('; ')}`);
  }
  return lines;
}

/** Returns editable text with the section markers that `parseRecipeText` reads. */
export function toRecipeText(recipe: ExtractedRecipe): string {
  const ingredientLines = listIngredientLines(recipe);
  const steps = [...recipe.steps];
  for (const subrecipe of recipe.subrecipes) {
    const heading = formatHeading(subrecipe.title);
    ingredientLines.push(heading, ...listIngredientLines(subrecipe));
    if (subrecipe.steps.length > 0) {
      steps.push(heading, ...subrecipe.steps);
    }
  }
  const method = steps.length > 0 ? ['', 'Method', ...steps] : [];
  return [
    recipe.title,
    ...listDetailLines(recipe),
    '',
    'Ingredients',
    ...ingredientLines,
    ...method,
  ]
    .join('\n')
    .trim();
}
