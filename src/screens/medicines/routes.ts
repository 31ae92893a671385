export type MedicineRoutes = {
  Medicines: { childId: string };
  EditMedicine: { childId: string; medicineId?: string };
};
