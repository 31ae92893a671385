import { impactAsync } from 'expo-haptics';

import type { ScannerServices } from '@/services/scanner';

import { createCameraPermission } from './cameraPermission';
import { NativeBarcodeCamera } from './NativeBarcodeCamera';
import { createProductLookup } from './productLookup';
import { createTextRecognizer } from './textRecognizer';
import { getDeviceInfo } from '../core/deviceInfo';

export function createScannerAdapters(): ScannerServices {
  return {
    productLookup: createProductLookup({
      baseUrl: process.env.EXPO_PUBLIC_PRODUCT_LOOKUP_URL ?? '',
      contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? '',
      appVersion: getDeviceInfo().appVersion,
    }),
    cameraPermission: createCameraPermission(),
    textRecognizer: createTextRecognizer(),
    // A device without a vibration motor can still scan.
    haptics: { playImpact: () => void impactAsync().catch(() => undefined) },
    BarcodeCamera: NativeBarcodeCamera,
  };
}
