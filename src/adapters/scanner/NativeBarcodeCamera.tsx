import { CameraView, type BarcodeType } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DecodedSymbol } from '@/domain/scanner/barcode';
import type { BarcodeCameraProps } from '@/services/scanner';

const LINEAR_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const MATRIX_TYPES: BarcodeType[] = ['qr', 'datamatrix'];

function getSymbolFormat(type: string): DecodedSymbol['format'] {
  if (type === 'upc_e') {
    return 'upcE';
  }
  return MATRIX_TYPES.some(matrixType => matrixType === type) ? 'matrix' : 'linear';
}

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
        onDecode({ format: getSymbolFormat(type), data: raw ?? data })
      }
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
