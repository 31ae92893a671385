import { parseAmount as parseIngredient } from '@/domain/amounts/parseAmount';
import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { cleanLine } from '@/domain/recipes/parseRecipeText';

import { getSuggestions } from '../unit/domain/recipes/swapFixtures';

export { extractRecipe } from '@/domain/recipes/extraction/extractRecipe';
export { analyzeLabel } from './labels';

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
