import { CameraView, type BarcodeType } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from '@/services/scanner';

const LINEAR_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const MATRIX_TYPES: BarcodeType[] = ['qr', 'datamatrix'];

export function NativeBarcodeCamera({
  isTorchOn,
  onDecode,
  onError,
}: BarcodeCameraProps): ReactNode {
  return (
    <CameraView
      facing='back'
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...LINEAR_TYPES, ...MATRIX_TYPES] }}
      // On Android `data` is a display value that can omit part of the symbol.
      onBarcodeScanned={({ type, data, raw }) =>
        onDecode({
          format: MATRIX_TYPES.some(matrixType => matrixType === type) ? 'matrix' : 'linear',
          data: raw ?? data,
        })
      }
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
