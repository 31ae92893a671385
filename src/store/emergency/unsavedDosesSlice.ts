import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnsavedDose } from '@/domain/medicines/adrenalineDoses';

/** Starts the adrenaline timer before the database responds, and keeps it if the write fails. */
export const unsavedDosesSlice = createSlice({
  name: 'unsavedDoses',
  initialState: [] as UnsavedDose[],
  reducers: {
    doseUpserted: (doses, { payload }: PayloadAction<UnsavedDose>) => [
      ...doses.filter(dose => dose.id !== payload.id),
      payload,
    ],
    doseRemoved: (doses, { payload: id }: PayloadAction<string>) =>
      doses.filter(dose => dose.id !== id),
  },
});
