export type TrialRoutes = {
  FoodTrials: { childId: string };
};
