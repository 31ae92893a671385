import { combineSlices } from '@reduxjs/toolkit';

import { recordsApi } from './recordsApi';
import { remindersSlice } from './reminders/remindersSlice';
import { scannerSlice } from './scanner/scannerSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(recordsApi, remindersSlice, scannerSlice, settingsSlice);
