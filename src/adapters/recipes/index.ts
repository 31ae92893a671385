import type { RecipeServices } from '@/services/recipes';

export function createRecipeAdapters(): RecipeServices {
  return {};
}
