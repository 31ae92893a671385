import { render, screen } from '@testing-library/react-native';

import { NativeBarcodeCamera } from '@/adapters/scanner/NativeBarcodeCamera';
import { extractBarcode } from '@/domain/scanner/barcode';

import { describePlatform } from './nativeModules';

/** Returns the props that expo-camera passes to its native view, and the adapter's callbacks. */
async function renderCamera(isTorchOn = false) {
  const callbacks = { onDecode: jest.fn(), onError: jest.fn() };
  await render(<NativeBarcodeCamera isTorchOn={isTorchOn} {...callbacks} />);
  return { ...callbacks, nativeProps: screen.root!.props };
}

async function decodeSymbol(nativeEvent: { type: string; data: string; raw?: string }) {
  const { nativeProps, onDecode } = await renderCamera();
  nativeProps.onBarcodeScanned({ nativeEvent });
  return onDecode.mock.lastCall[0];
}

test('scans the retail symbologies with the back camera', async () => {
  const { nativeProps } = await renderCamera();

  expect(nativeProps).toMatchObject({
    facing: 'back',
    barcodeScannerEnabled: true,
    barcodeScannerSettings: {
      barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'qr', 'datamatrix'],
    },
  });
});

test.each([true, false])('sets the torch for isTorchOn=%s', async isTorchOn => {
  const { nativeProps } = await renderCamera(isTorchOn);

  expect(nativeProps.enableTorch).toBe(isTorchOn);
});

test.each([
  ['ean13', 'linear'],
  ['ean8', 'linear'],
  ['upc_a', 'linear'],
  ['upc_e', 'upcE'],
  ['qr', 'matrix'],
  ['datamatrix', 'matrix'],
])('reports %s as %s', async (type, expectedFormat) => {
  expect(await decodeSymbol({ type, data: '123' })).toEqual({
    format: expectedFormat,
    data: '123',
  });
});

test('reports a camera that cannot start', async () => {
  const { nativeProps, onError } = await renderCamera();

  nativeProps.onMountError({ nativeEvent: { message: 'Camera permissions not granted' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  test('a UPC-A code, which arrives as a 12-digit ean13, gives the 13-digit barcode', async () => {
    const symbol = await decodeSymbol({ type: 'ean13', data: '012345678905' });

    expect(extractBarcode(symbol)).toBe('0012345678905');
  });
});

describePlatform('android', () => {
  test('reports the raw value instead of the display value', async () => {
    const raw = 'https://id.example.test/01/02000000001012';

    expect(await decodeSymbol({ type: 'qr', data: 'id.example.test', raw })).toMatchObject({
      data: raw,
    });
  });
});
