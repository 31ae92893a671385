export type RecipeRoutes = {
  SwapInput: { childId: string };
  SwapResult: { childId: string; text: string };
};
