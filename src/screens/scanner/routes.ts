export type ScannerRoutes = {
  Scanner: { childId: string };
};
