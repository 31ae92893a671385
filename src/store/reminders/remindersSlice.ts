import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The reason why at least one reminder is not scheduled on this device. */
export type ReminderFailure = 'requestable' | 'denied' | 'limitExceeded' | 'error';

export const reminderPermissionRequested = createAction('reminders/permissionRequested');

const initialState: { failure: ReminderFailure | null } = { failure: null };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reconciliationFinished: (_state, action: PayloadAction<ReminderFailure | null>) => ({
      failure: action.payload,
    }),
  },
});
