import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ScannerState {
  /** The barcodes whose lookup is in flight. */
  activeBarcodes: string[];
  lastLookupEndTimeMs: number;
  /** The scan whose result is on the screen. */
  visibleScanId: string | null;
}

const initialState: ScannerState = {
  activeBarcodes: [],
  lastLookupEndTimeMs: 0,
  visibleScanId: null,
};

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    lookupStarted: (state, { payload: barcode }: PayloadAction<string>) => {
      state.activeBarcodes.push(barcode);
    },
    lookupEnded: (state, { payload }: PayloadAction<{ barcode: string; timeMs: number }>) => {
      state.activeBarcodes.splice(state.activeBarcodes.indexOf(payload.barcode), 1);
      state.lastLookupEndTimeMs = payload.timeMs;
    },
    scanShown: (state, { payload: scanId }: PayloadAction<string>) => {
      state.visibleScanId = scanId;
    },
    scanHidden: (state, { payload: scanId }: PayloadAction<string>) => {
      if (state.visibleScanId === scanId) {
        state.visibleScanId = null;
      }
    },
  },
});

export const { lookupStarted, lookupEnded, scanShown, scanHidden } = scannerSlice.actions;
