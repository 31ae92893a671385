import { matchFoods } from '@/domain/foods/matchFoods';

import { getComparableWords } from './pageText';
import type { RecipeMarkup } from './types';

interface RecipeSelection {
  /** The recipes that the main one refers to, directly or through another. */
  subrecipes: RecipeMarkup[];
  otherTitles: string[];
}

const POINTER_PATTERN = /\b(?:recipe|below|above|follows|home-?made)\b/i;

function toPhrase(text: string): string {
  return ` ${getComparableWords(text).join(' ')} `;
}

function getListKey({ entries }: RecipeMarkup): string {
  return entries.map(entry => entry.text).join();
}

function listFoodKeys({ entries }: RecipeMarkup): string[] {
  return entries.flatMap(({ text }) => matchFoods(text).matches.map(match => match.key));
}

/** A copy can differ in its units, but has no further food. */
function isCopy(recipe: RecipeMarkup, mainRecipe: RecipeMarkup): boolean {
  if (recipe.title !== mainRecipe.title) {
    return false;
  }
  const mainKeys = new Set(listFoodKeys(mainRecipe));
  return listFoodKeys(recipe).every(key => mainKeys.has(key));
}

/** True when `recipe` names `title` in full, or has a line such as "glaze (recipe below)". */
function hasReference({ entries, steps }: RecipeMarkup, title: string): boolean {
  const titleWords = getComparableWords(title).filter(word => !POINTER_PATTERN.test(word));
  return [...entries.map(entry => entry.text), ...steps].some(line => {
    const words = POINTER_PATTERN.test(line) ? titleWords.slice(-1) : titleWords;
    return toPhrase(line).includes(` ${words.join(' ')} `);
  });
}

/** Divides the further `recipes` of a page. A second copy of `mainRecipe` is in neither part. */
export function selectSubrecipes(
  mainRecipe: RecipeMarkup,
  recipes: RecipeMarkup[]
): RecipeSelection {
  const recipesByList = new Map(recipes.map(recipe => [getListKey(recipe), recipe]));
  recipesByList.delete(getListKey(mainRecipe));
  const remainingRecipes = new Set(
    [...recipesByList.values()].filter(recipe => !isCopy(recipe, mainRecipe))
  );

  const includedRecipes = [mainRecipe];
  // The loop also visits the recipes that it appends.
  for (const includedRecipe of includedRecipes) {
    for (const recipe of remainingRecipes) {
      // A recipe without a title of its own could not be named as not checked.
      if (
        ['', mainRecipe.title].includes(recipe.title) ||
        hasReference(includedRecipe, recipe.title)
      ) {
        remainingRecipes.delete(recipe);
        includedRecipes.push(recipe);
      }
    }
  }
  return {
    subrecipes: includedRecipes.slice(1),
    otherTitles: [...remainingRecipes].map(recipe => recipe.title),
  };
}
