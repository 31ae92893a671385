import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { getBackoffMs, LOOKUP_INTERVAL_MS } from '@/domain/scanner/retryRules';

import { deleteScan, openScanner, renderScannerFamily } from './scannerActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import {
  advanceTime,
  readRecords,
  restartApp,
  setDeviceState,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const BANNER_NAME = /^Ada: may contain milk.*Sea salt crisps, scanned earlier/;

function renderPendingScans(...barcodes: string[]) {
  return renderScannerFamily(
    barcodes.map(barcode => buildScan('ada', { barcode, status: 'pending' }))
  );
}

/** Advances by the maximum duration of one due lookup: the throttle interval plus the latency. */
function advancePastLookup({ productLookup }: FakeServices) {
  return advanceTime(LOOKUP_INTERVAL_MS + productLookup.latencyMs);
}

function expectScanStatuses(services: FakeServices, expectedStatuses: string[]) {
  return waitForAsync(async () => {
    const scans = await readRecords(services, 'scan');
    expect(scans.map(scan => scan.status)).toEqual(expectedStatuses);
  });
}

async function foregroundAppAtHour(services: FakeServices, hourCount: number) {
  const clockOffsetMs = hourCount * millisecondsInHour;
  await setDeviceState(services, { isInForeground: false, clockOffsetMs });
  await setDeviceState(services, { isInForeground: true });
  await advancePastLookup(services);
}

describe('a pending scan', () => {
  test('is saved before its lookup completes', async () => {
    const services = await openScanner();
    services.productLookup.latencyMs = 60_000;

    await pressButton('Crisps');
    await screen.findByText('Looking this up for Ada…');

    expect(await readRecords(services, 'scan')).toMatchObject([{ status: 'pending' }]);
  });

  test('resolves on the open result on reconnection', async () => {
    const services = await openScanner([], { isOnline: false });
    await pressButton('Crisps');
    await screen.findByText('Not checked yet');

    await setDeviceState(services, { isOnline: true });

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  });

  test('is retried after a failed lookup while the device stays online', async () => {
    const services = await openScanner();
    services.productLookup.isUnavailable = true;
    await pressButton('Crisps');
    await waitFor(() => expect(services.productLookup.requests).toHaveLength(2));
    await advancePastLookup(services);
    expect(screen.getByText('Not checked yet')).toBeOnTheScreen();

    services.productLookup.isUnavailable = false;
    await advanceTime(getBackoffMs(0));

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  });

  test('is looked up again when its deletion is undone', async () => {
    const scan = buildScan('ada', { status: 'pending' });
    const services = await renderScannerFamily([scan], { isOnline: false });
    await pressButton(/^Scan history/);
    await deleteScan(`Barcode ${SAMPLE_BARCODES.tracesOfMilk}`);
    await screen.findByText('No scans yet');
    await setDeviceState(services, { isOnline: true });
    await waitForIdleDatabase();

    await pressButton('Undo');

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  });

  test('waits for the foreground', async () => {
    const services = await renderScannerFamily([buildScan('ada', { status: 'pending' })], {
      isInForeground: false,
    });
    await advancePastLookup(services);
    expect(services.productLookup.requests).toEqual([]);

    await foregroundAppAtHour(services, 0);

    expect(await readRecords(services, 'scan')).toMatchObject([{ status: 'resolved' }]);
  });

  test('is not written when its retry fails', async () => {
    const services = await renderScannerFamily([buildScan('ada', { status: 'pending' })], {
      isOnline: false,
    });
    const initialScans = await readRecords(services, 'scan');
    services.productLookup.isUnavailable = true;

    await setDeviceState(services, { isOnline: true });
    await advanceTime(getBackoffMs(0));
    await advancePastLookup(services);

    expect(services.productLookup.requests).toHaveLength(2);
    expect(await readRecords(services, 'scan')).toEqual(initialScans);
  });
});

describe('several pending scans', () => {
  test('are retried 4 seconds apart, even across a reconnection', async () => {
    const { noMatch, french, notFound } = SAMPLE_BARCODES;
    const services = await renderPendingScans(noMatch, french, notFound);

    await setDeviceState(services, { isOnline: false });
    await setDeviceState(services, { isOnline: true });
    await waitFor(() => expect(services.productLookup.requests).toHaveLength(3));

    const { requests, latencyMs } = services.productLookup;
    const intervals = requests
      .slice(1)
      .map(({ timeMs }, index) => timeMs - requests[index]!.timeMs);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(latencyMs + 4000);
  });

  test('share one request when they have the same barcode', async () => {
    const services = await renderPendingScans(SAMPLE_BARCODES.noMatch, SAMPLE_BARCODES.noMatch);

    await expectScanStatuses(services, ['resolved', 'resolved']);

    expect(services.productLookup.requests).toHaveLength(1);
  });
});

describe('an unresolved scan', () => {
  const barcode = SAMPLE_BARCODES.notFound;

  test('is retried at most daily, also across a restart', async () => {
    const services = await renderScannerFamily([buildScan('ada', { barcode })]);

    await foregroundAppAtHour(services, 23);
    await foregroundAppAtHour(services, 25);
    await restartApp(services);
    await foregroundAppAtHour(services, 30);
    expect(services.productLookup.requests).toHaveLength(1);

    await foregroundAppAtHour(services, 50);
    expect(services.productLookup.requests).toHaveLength(2);
  });

  test('is not written when it is still not found', async () => {
    const services = await renderScannerFamily([buildScan('ada', { barcode })]);
    const initialScans = await readRecords(services, 'scan');

    await foregroundAppAtHour(services, 25);

    expect(services.productLookup.requests).toHaveLength(1);
    expect(await readRecords(services, 'scan')).toEqual(initialScans);
  });

  test('is retried on request', async () => {
    const services = await openScanner();
    await pressButton('Unknown');
    await screen.findByText('Product not found');
    services.productLookup.products[barcode] = buildProduct({ allergens: ['en:milk'] });

    await pressButton('Look again');

    expect(await screen.findByText('Contains milk')).toBeOnTheScreen();
  });
});

describe('the Home banner', () => {
  test('of a retry at launch persists across a restart', async () => {
    const services = await renderPendingScans(SAMPLE_BARCODES.tracesOfMilk);
    await screen.findByRole('button', { name: BANNER_NAME });

    await restartApp(services);

    expect(await screen.findByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });

  test('disappears once it is opened', async () => {
    await renderPendingScans(SAMPLE_BARCODES.tracesOfMilk);

    await pressButton(BANNER_NAME);
    await screen.findByText('Sea salt crisps');
    await waitForIdleDatabase();
    await pressButton('Back');
    await screen.findByRole('button', { name: /^Scan a label/ });

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('appears when the result screen closes before the first lookup completes', async () => {
    const services = await openScanner();
    services.productLookup.latencyMs = 8000;
    await pressButton('Crisps');
    await screen.findByText('Looking this up for Ada…');

    await pressButton('Back');
    await advanceTime(services.productLookup.latencyMs);

    expect(await screen.findByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });

  test('names a sibling when a retry finds only that sibling’s allergen', async () => {
    await renderScannerFamily([
      buildChild('Theo'),
      buildAllergy('theo', 'sesame'),
      buildScan('ada', { barcode: SAMPLE_BARCODES.noMatch, status: 'pending' }),
    ]);

    expect(await screen.findByText('Theo: contains sesame')).toBeOnTheScreen();
  });

  test('does not appear when a retry finds none of the child’s allergens', async () => {
    const services = await renderPendingScans(SAMPLE_BARCODES.noMatch);

    await expectScanStatuses(services, ['resolved']);
    await waitForIdleDatabase();

    expect(screen.queryByText(/scanned earlier/)).not.toBeOnTheScreen();
  });
});
