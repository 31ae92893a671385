export type OitRoutes = {
  OitPlans: { childId: string };
  OitPlan: { childId: string; planId: string };
};
