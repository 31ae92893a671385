import type { Recognition } from '@/hooks/photos/useTextRecognition';

export type ScannerRoutes = {
  Scanner: { childId: string };
  BarcodeEntry: { childId: string };
  PackLabel: { childId: string; scanId?: string; productId?: string; recognition?: Recognition };
  ScanResult: { childId: string; scanId: string };
  ScanHistory: { childId: string };
};
