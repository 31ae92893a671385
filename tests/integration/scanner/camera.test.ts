import { act, screen } from '@testing-library/react-native';

import { READ_TIMEOUT_MS, SAVE_RETRY_DELAY_MS } from '@/domain/scanner/readFilter';

import { decodeBarcodes, openScanner, scanBarcode } from './scannerActions';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { advanceTime, readRecords, setDeviceState } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const BARCODE = SAMPLE_BARCODES.tracesOfMilk;

describe('reading a barcode', () => {
  test('consecutive decoded frames are handled once', async () => {
    const services = await openScanner();

    await decodeBarcodes(services, [BARCODE, BARCODE, SAMPLE_BARCODES.noMatch, BARCODE]);
    await screen.findByText('May contain milk');

    expect(await readRecords(services, 'scan')).toHaveLength(1);
    expect(services.haptics.impactCount).toBe(1);
  });

  test('the same barcode is ignored immediately after "Scan another"', async () => {
    const services = await openScanner();
    await scanBarcode(services, BARCODE);
    await advanceTime(2 * READ_TIMEOUT_MS);

    await pressButton('Scan another');
    await scanBarcode(services, BARCODE);

    expect(await screen.findByText(/^Just scanned/)).toBeOnTheScreen();
    expect(await readRecords(services, 'scan')).toHaveLength(1);
  });

  test('the same barcode is accepted after the repeat timeout', async () => {
    const services = await openScanner();
    await scanBarcode(services, BARCODE);
    await pressButton('Scan another');

    await advanceTime(READ_TIMEOUT_MS);
    await scanBarcode(services, BARCODE);
    await screen.findByText('May contain milk');

    expect(await readRecords(services, 'scan')).toHaveLength(2);
  });

  test('a scan that cannot be saved is reported', async () => {
    const services = await openScanner();
    await setDeviceState(services, { storageMode: 'failingWrites' });

    await scanBarcode(services, BARCODE);

    expect(await screen.findByText(/^That scan couldn’t be saved/)).toBeOnTheScreen();
  });

  test('a barcode whose save failed is accepted again while it stays in view', async () => {
    const services = await openScanner();
    await setDeviceState(services, { storageMode: 'failingWrites' });
    await scanBarcode(services, BARCODE);
    await screen.findByText(/^That scan couldn’t be saved/);
    await decodeBarcodes(services, [BARCODE]);
    expect(screen.queryByText(/^Just scanned/)).not.toBeOnTheScreen();

    await setDeviceState(services, { storageMode: 'normal' });
    await advanceTime(SAVE_RETRY_DELAY_MS);
    await decodeBarcodes(services, [BARCODE]);

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  });

  test('a single misread is not looked up', async () => {
    const services = await openScanner();

    await decodeBarcodes(services, [SAMPLE_BARCODES.noMatch, BARCODE, BARCODE]);
    await screen.findByText('May contain milk');

    expect(services.productLookup.requests).toMatchObject([{ barcode: BARCODE }]);
  });
});

describe('the camera', () => {
  test('turns its torch on', async () => {
    const services = await openScanner();

    await pressButton('Turn the torch on');

    expect(services.camera.props?.isTorchOn).toBe(true);
  });

  test('unmounts when its screen loses focus', async () => {
    const services = await openScanner();

    await pressButton('Crisps');
    await screen.findByText('May contain milk');

    expect(services.camera.props).toBeNull();
  });

  test('runs only in the foreground', async () => {
    const services = await openScanner();

    await setDeviceState(services, { isInForeground: false });
    expect(services.camera.props).toBeNull();

    await setDeviceState(services, { isInForeground: true });
    expect(services.camera.props).not.toBeNull();
  });

  test('can be restarted after a failure', async () => {
    const services = await openScanner();
    await act(async () => services.camera.props!.onError());
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(services.camera.props).not.toBeNull();
  });
});

describe('without camera permission', () => {
  test('a typed barcode gives a result', async () => {
    await openScanner([], { arePermissionsDenied: true });
    await screen.findByText('The camera isn’t allowed');

    await pressButton('Type the barcode');
    await fillField('Barcode number', '9 520000 001025');
    await pressButton('Check this product');

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  });

  test('an invalid check digit fails validation before any lookup', async () => {
    const services = await openScanner([], { arePermissionsDenied: true });

    await pressButton('Type the barcode');
    await fillField('Barcode number', '2000000001028');
    await pressButton('Check this product');

    expect(await screen.findByText(/^One of these digits isn’t right/)).toBeOnTheScreen();
    expect(services.productLookup.requests).toEqual([]);
  });

  test('a permanent denial links to the system settings', async () => {
    const services = await openScanner([], { arePermissionsDenied: true });

    await pressButton('Allow the camera');
    await pressButton('Open Settings');

    expect(services.systemUi.openedUrls).toEqual(['app-settings:']);
  });

  test('the camera starts on foreground after permission is granted', async () => {
    const services = await openScanner([], { arePermissionsDenied: true });

    await setDeviceState(services, { isInForeground: false, arePermissionsDenied: false });
    await setDeviceState(services, { isInForeground: true });

    expect(await screen.findByText('Line up the barcode in the frame')).toBeOnTheScreen();
  });
});
