import { parseAmount as parseIngredient } from '@/domain/amounts/parseAmount';
import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { adaptRecipe as applyChoices } from '@/domain/recipes/adaptation/adaptRecipe';
import { joinSegments } from '@/domain/recipes/adaptation/textEdits';
import { extractRecipe as extractPageRecipe } from '@/domain/recipes/extraction/extractRecipe';
import { toRecipeText } from '@/domain/recipes/extraction/toRecipeText';
import { cleanLine } from '@/domain/recipes/parsing/splitSourceLines';

import { getVerdict } from '../unit/domain/labels/labelFixtures';
import { checkText, createAllergy, getSuggestions } from '../unit/domain/recipes/swapFixtures';

export { findAllergens as analyzeLabel } from '../unit/domain/labels/labelFixtures';

export function detectLineAllergens(text: string) {
  const analysis = matchFoods(cleanLine(text));
  return { ...findCommonAllergens(analysis), isRecognized: analysis.isRecognized };
}

export function parseAmount(text: string) {
  const { amount } = parseIngredient(cleanLine(text));
  return {
    quantity: amount?.quantity ?? null,
    quantityMax: amount?.quantityMax ?? null,
    unit: amount?.unit ?? null,
  };
}

/** Each of `allergies` is a common allergen's key or free text, and counts as confirmed. */
export function suggestSubstitutes(line: string, allergies: string[]): { name: string }[] {
  return getSuggestions(line, allergies);
}

export function extractRecipe(html: string, pageUrl: string) {
  const extraction = extractPageRecipe(html, pageUrl);
  if (extraction.status !== 'extracted') {
    return null;
  }
  const { recipe } = extraction;
  return {
    title: recipe.title,
    ingredients: recipe.entries.filter(entry => !entry.isHeading).map(entry => entry.text),
    servings: recipe.recipeYield?.count ?? null,
    totalMinutes: recipe.totalMinutes,
    text: toRecipeText(recipe),
  };
}

/** Swaps `text` with the preselected choices. `allergies` are as in `suggestSubstitutes`. */
export function adaptRecipe(text: string, allergies: string[]) {
  const check = checkText(text, allergies);
  const { lines, steps } = applyChoices(check);
  return {
    title: check.title?.text ?? null,
    lines: lines.map(({ line, swaps, segments }) => ({
      text: line.text,
      state: line.state,
      hasWarning: line.warnings.length > 0,
      hasUnrecognizedText: line.uncheckedReason !== null,
      adaptedText: swaps.some(swap => swap.selection.kind === 'option')
        ? joinSegments(segments)
        : null,
    })),
    steps: steps.map(({ line, warnings, markedSpans }) => ({
      text: line.text,
      hasWarning: warnings.length > 0,
      markedSpans,
    })),
  };
}

/** `allergy` is a common allergen's key or free text. */
export function checkLabel(text: string, language: string, allergy: string) {
  return { verdict: getVerdict(text, createAllergy(allergy), language) };
}
