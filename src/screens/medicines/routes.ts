import type { MedicineKind } from '@/schemas/medicine';

export type MedicineRoutes = {
  Medicines: { childId: string };
  EditCaregiverName: undefined;
  Medicine: { childId: string; medicineId: string };
  /** `kind` prefills a new medicine. */
  EditMedicine: { childId: string; medicineId?: string; kind?: MedicineKind };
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
