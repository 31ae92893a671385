import { combineSlices } from '@reduxjs/toolkit';

import { recordsApi } from './recordsApi';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(recordsApi, settingsSlice);
