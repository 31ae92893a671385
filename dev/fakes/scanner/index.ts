import type { ScannerServices } from '@/services/scanner';

import type { FakeDevice } from '../fakeDevice';

export type ScannerFakes = ScannerServices;

export function createScannerFakes(_device: FakeDevice): ScannerFakes {
  return {};
}
