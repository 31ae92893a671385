import type { ComponentType } from 'react';

import type { DecodedSymbol } from '@/domain/scanner/barcode';
import type { ListedProduct } from '@/domain/scanner/scanFields';

export type LookupResult =
  { status: 'found'; product: ListedProduct } | { status: 'notFound' | 'unavailable' };

export interface ProductLookup {
  /** A timeout, a network error, a refusal and an unreadable response are all `unavailable`. */
  findProduct(barcode: string): Promise<LookupResult>;
}

/** `blocked` is a denial that only the system settings can reverse. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a symbol is visible. */
  onDecode: (symbol: DecodedSymbol) => void;
  onError: () => void;
}

export interface TextRecognizer {
  /** Returns the image's lines of text, or null until the device has downloaded its model. */
  recognizeLines(imageUri: string): Promise<string[] | null>;
}

export interface Haptics {
  playImpact(): void;
}

export interface ScannerServices {
  productLookup: ProductLookup;
  cameraPermission: CameraPermission;
  textRecognizer: TextRecognizer;
  haptics: Haptics;
  /** Fills its parent. The camera runs while it is mounted. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
