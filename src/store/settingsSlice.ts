import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { settingsSchema, type Settings } from '@/schemas/settings';

import type { AppThunk } from './types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { settingsRepository }) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));
    await settingsRepository.writeSettings(changes);
  };
}
