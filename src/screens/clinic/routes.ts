export type ClinicRoutes = {
  ClinicVisit: { childId: string };
  ClinicReport: { childId: string };
  EditAppointment: { childId: string; appointmentId?: string };
  EditClinicQuestion: { childId: string; questionId?: string };
  EditTestResult: { childId: string; testResultId?: string };
};
