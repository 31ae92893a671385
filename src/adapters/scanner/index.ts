import type { ScannerServices } from '@/services/scanner';

export function createScannerAdapters(): ScannerServices {
  return {};
}
