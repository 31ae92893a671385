import { createElement } from 'react';

import type { ListedProduct } from '@/domain/scanner/scanFields';
import type {
  BarcodeCameraProps,
  CameraPermission,
  CameraPermissionStatus,
  Haptics,
  ProductLookup,
  ScannerServices,
  TextRecognizer,
} from '@/services/scanner';

import { SAMPLE_LABEL_LINES, SAMPLE_PRODUCTS } from '../../fixtures/scanProducts';
import type { FakeDevice } from '../fakeDevice';
import { FakeBarcodeCamera } from './FakeBarcodeCamera';

interface FakeProductLookup extends ProductLookup {
  products: Record<string, ListedProduct>;
  latencyMs: number;
  /** Simulates a timeout or a rate limit while the device is online. */
  isUnavailable: boolean;
  requests: { barcode: string; timeMs: number }[];
}

export interface ScannerFakes extends ScannerServices {
  productLookup: FakeProductLookup;
  /** Null `lines` simulate a recognizer that is not ready. */
  textRecognizer: TextRecognizer & { lines: string[] | null };
  haptics: Haptics & { impactCount: number };
  /** `props` is null while the camera is not running. */
  camera: { props: BarcodeCameraProps | null };
}

function createFakeProductLookup(device: FakeDevice): FakeProductLookup {
  const lookup: FakeProductLookup = {
    products: { ...SAMPLE_PRODUCTS },
    latencyMs: 400,
    isUnavailable: false,
    requests: [],
    findProduct: async barcode => {
      if (!device.getState().isOnline) {
        return { status: 'unavailable' };
      }
      lookup.requests.push({ barcode, timeMs: Date.now() });
      await new Promise(resolve => setTimeout(resolve, lookup.latencyMs));
      const product = lookup.products[barcode];
      if (lookup.isUnavailable) {
        return { status: 'unavailable' };
      }
      return product ? { status: 'found', product } : { status: 'notFound' };
    },
  };
  return lookup;
}

/** As on Android, the second denial is permanent. */
function createFakeCameraPermission(device: FakeDevice): CameraPermission {
  let requestCount = 0;

  async function getStatus(): Promise<CameraPermissionStatus> {
    if (requestCount === 0) {
      return 'undetermined';
    }
    if (!device.getState().arePermissionsDenied) {
      return 'granted';
    }
    return requestCount === 1 ? 'denied' : 'blocked';
  }

  return {
    getStatus,
    requestAccess: () => {
      requestCount += 1;
      return getStatus();
    },
  };
}

export function createScannerFakes(device: FakeDevice): ScannerFakes {
  function setCameraProps(cameraProps: BarcodeCameraProps | null): void {
    fakes.camera.props = cameraProps;
  }

  const fakes: ScannerFakes = {
    productLookup: createFakeProductLookup(device),
    cameraPermission: createFakeCameraPermission(device),
    textRecognizer: {
      lines: SAMPLE_LABEL_LINES,
      recognizeLines: async () => fakes.textRecognizer.lines,
    },
    haptics: {
      impactCount: 0,
      playImpact: () => {
        fakes.haptics.impactCount += 1;
      },
    },
    camera: { props: null },
    BarcodeCamera: cameraProps =>
      createElement(FakeBarcodeCamera, { cameraProps, onPropsChange: setCameraProps }),
  };
  return fakes;
}
