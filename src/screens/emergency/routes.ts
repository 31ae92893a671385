export type EmergencyRoutes = {
  EmergencyPlan: { childId: string };
};
