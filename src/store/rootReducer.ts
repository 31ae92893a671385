import { combineSlices } from '@reduxjs/toolkit';

import { unsavedDosesSlice } from './emergency/unsavedDosesSlice';
import { productsSlice } from './products/productsSlice';
import { recordsApi } from './recordsApi';
import { remindersSlice } from './reminders/remindersSlice';
import { scannerSlice } from './scanner/scannerSlice';
import { settingsSlice } from './settingsSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  productsSlice,
  recordsApi,
  remindersSlice,
  scannerSlice,
  settingsSlice,
  syncSlice,
  unsavedDosesSlice
);
