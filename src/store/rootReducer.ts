import { combineSlices } from '@reduxjs/toolkit';

import { recordsApi } from './recordsApi';
import { scannerSlice } from './scanner/scannerSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(recordsApi, scannerSlice, settingsSlice);
