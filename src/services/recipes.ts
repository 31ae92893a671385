export type RecipeServices = object;
