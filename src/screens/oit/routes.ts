export type OitRoutes = {
  OitPlans: { childId: string };
  OitPlan: { childId: string; planId: string };
  EditOitPlan: { childId: string; planId?: string };
  EditOitDose: { childId: string; planId: string; doseId?: string };
};
