import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ScannerState {
  /** The barcodes whose lookup is in flight. */
  activeBarcodes: string[];
  lastLookup: { endTimeMs: number; requestCount: number };
  /** The scan whose result is on the screen. */
  visibleScanId: string | null;
  /** The last scan that this device created since launch. */
  latestScan: { id: string; childId: string } | null;
}

const initialState: ScannerState = {
  activeBarcodes: [],
  lastLookup: { endTimeMs: 0, requestCount: 0 },
  visibleScanId: null,
  latestScan: null,
};

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    lookupStarted: (state, { payload: barcode }: PayloadAction<string>) => {
      state.activeBarcodes.push(barcode);
    },
    lookupEnded: (
      state,
      action: PayloadAction<ScannerState['lastLookup'] & { barcode: string }>
    ) => {
      const { barcode, ...lastLookup } = action.payload;
      state.activeBarcodes.splice(state.activeBarcodes.indexOf(barcode), 1);
      state.lastLookup = lastLookup;
    },
    scanCreated: (state, { payload }: PayloadAction<ScannerState['latestScan']>) => {
      state.latestScan = payload;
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

export const { lookupStarted, lookupEnded, scanCreated, scanShown, scanHidden } =
  scannerSlice.actions;

/** Returns the time until every earlier request, those of new scans included, has had `intervalMs`. */
export function getThrottleDelayMs(
  { activeBarcodes, lastLookup }: ScannerState,
  intervalMs: number,
  now: Date
): number {
  const elapsedMs = Math.abs(now.getTime() - lastLookup.endTimeMs);
  return activeBarcodes.length > 0 ? intervalMs : intervalMs * lastLookup.requestCount - elapsedMs;
}
