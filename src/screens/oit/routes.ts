export type OitRoutes = {
  OitPlans: { childId: string };
  OitPlan: { childId: string; planId: string };
  EditOitPlan: { childId: string; planId?: string };
  /** `startedAt` identifies the prescription to correct. Undefined adds one. */
  EditOitPrescription: { childId: string; planId: string; startedAt?: string | null };
  EditOitDose: { childId: string; planId: string; doseId?: string };
};
