export type MedicineRoutes = {
  Medicines: { childId: string };
  EditCaregiverName: undefined;
  Medicine: { childId: string; medicineId: string };
  EditMedicine: { childId: string; medicineId?: string };
  ReplaceMedicine: { childId: string; medicineId: string };
  /** `medicineId`, `reactionId` and `givenAt` prefill a new dose. */
  EditDoseLog: {
    childId: string;
    doseLogId?: string;
    medicineId?: string;
    reactionId?: string;
    givenAt?: string;
  };
};
