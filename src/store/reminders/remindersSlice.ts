import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The reason why at least one reminder is not scheduled on this device, or may be late. */
export type ReminderFailure = 'requestable' | 'denied' | 'limitExceeded' | 'inexact' | 'error';

export const reminderPermissionRequested = createAction('reminders/permissionRequested');

export const exactAlarmPermissionRequested = createAction(
  'reminders/exactAlarmPermissionRequested'
);

interface RemindersState {
  failure: ReminderFailure | null;
  isExactAlarmDialogVisible: boolean;
  /** The adrenaline device whose expiry was last saved, until the prompt is dismissed. */
  expiryPromptMedicineId: string | null;
}

const initialState: RemindersState = {
  failure: null,
  isExactAlarmDialogVisible: false,
  expiryPromptMedicineId: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reconciliationFinished: (state, action: PayloadAction<ReminderFailure | null>) => {
      state.failure = action.payload;
    },
    expiryPromptChanged: (state, action: PayloadAction<string | null>) => {
      state.expiryPromptMedicineId = action.payload;
    },
    exactAlarmDialogToggled: (state, action: PayloadAction<boolean>) => {
      state.isExactAlarmDialogVisible = action.payload;
    },
  },
});
