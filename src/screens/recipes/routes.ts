import type { FamilySubstitute, RecipeDraft } from '@/schemas/recipe';

export type RecipeRoutes = {
  SwapInput: { childId: string; sharedText?: string };
  SwapResult: RecipeDraft & { isEdited?: boolean };
  EditRecipeDraft: RecipeDraft;
  /** Lists the whole family's recipes. `childId` is the child for whom a new swap starts. */
  SavedRecipes: { childId: string };
  SavedRecipe: { childId: string; recipeId: string };
  EditSavedRecipe: { childId: string; recipeId: string };
  /** Shows a saved recipe for this child alone, with the ladder's `food` kept. It writes nothing. */
  LadderRecipe: { childId: string; recipeId: string; food: string };
  /** `amount` is the default for a new substitute. */
  EditFamilySubstitute: Pick<FamilySubstitute, 'foodId' | 'foodName' | 'amount'> & {
    substituteId?: string;
  };
};
