import type { RecipeDraft } from '@/schemas/recipe';

export type RecipeRoutes = {
  SwapInput: { childId: string; sharedText?: string };
  SwapResult: RecipeDraft & { isEdited?: boolean };
  EditRecipeDraft: RecipeDraft;
  /** Lists the whole family's recipes. `childId` is the child for whom a new swap starts. */
  SavedRecipes: { childId: string };
  SavedRecipe: { childId: string; recipeId: string };
  EditSavedRecipe: { childId: string; recipeId: string };
};
