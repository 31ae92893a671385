export type ClinicRoutes = {
  ClinicReport: { childId: string };
};
