import { readHeadedSections } from './readHeadedSections';
import { readJsonLd } from './readJsonLd';
import { readMicrodata } from './readMicrodata';
import { selectImageUrl } from './selectImageUrl';
import type { RecipeMarkup } from './types';
import { splitIngredientList } from '../splitIngredientList';

export interface ExtractedRecipe extends Omit<RecipeMarkup, 'images'> {
  imageUrl: string | null;
}

/** The end of a word that a quantity follows without a space: "50g butter200ml milk". */
const CONCATENATION_PATTERN = /([a-zà-ÿ]{3}|\))(?=[\d¼-¾⅐-⅞])/gi;

/** Repairs the "butter (, cold)" and "flour ((sifted))" that a common recipe plugin writes. */
function repairBrackets(ingredient: string): string {
  return ingredient.replace(/\( ?, ?/g, '(').replace(/\(\(([^()]*)\)\)/g, '($1)');
}

function splitConcatenatedIngredients(text: string): string[] {
  const lines = text.replace(CONCATENATION_PATTERN, '$1\n').split('\n');
  return lines.length > 1 ? lines : splitIngredientList(text);
}

/** Returns null when `html` has neither a schema.org Recipe nor a headed ingredient list. */
export function extractRecipe(html: string, pageUrl: string): ExtractedRecipe | null {
  const markup = readJsonLd(html) ?? readMicrodata(html) ?? readHeadedSections(html);
  if (!markup) {
    return null;
  }
  const { title, steps, images } = markup;
  const ingredients = markup.ingredients.map(repairBrackets);
  return {
    title,
    ingredients:
      ingredients.length === 1 ? ingredients.flatMap(splitConcatenatedIngredients) : ingredients,
    steps,
    imageUrl: selectImageUrl(images, html, pageUrl),
  };
}

/** Returns editable text with the section markers that `parseRecipeText` reads. */
export function toRecipeText({ title, ingredients, steps }: Omit<RecipeMarkup, 'images'>): string {
  const method = steps.length > 0 ? ['', 'Method', ...steps] : [];
  return [title, '', 'Ingredients', ...ingredients, ...method].join('\n').trim();
}
