import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { REFRESH_INTERVAL_MS } from '@/domain/products/refreshRules';
import { getBackoffMs } from '@/domain/scanner/retryRules';

import { findProductRow, openOurFoods } from './productActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { buildScan } from '../../../dev/fixtures/scanner';
import { EARLIER_CHOCOLATE_CREAMS, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import {
  advanceTime,
  readRecords,
  restartApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openScanner, renderScannerFamily, submitIngredients } from '../scanner/scannerActions';

const BARCODE = SAMPLE_BARCODES.changed;
const EARLIER_DATE = new Date(2025, 0, 2, 12);
const BANNER_NAME = /^Ada: contains milk.*Chocolate creams, one of your foods/;
const STARRED_CREAMS = buildStarredProduct(BARCODE, {
  listedProduct: EARLIER_CHOCOLATE_CREAMS,
  fetchedAt: EARLIER_DATE,
});
const STARRED_OAT_DRINK = buildStarredProduct(SAMPLE_BARCODES.oatDrink);

async function foregroundAppOnDay(services: FakeServices, dayCount: number) {
  await setDeviceState(services, {
    isInForeground: false,
    clockOffsetMs: dayCount * millisecondsInDay,
  });
  await setDeviceState(services, { isInForeground: true });
  await advanceTime(REFRESH_INTERVAL_MS + services.productLookup.latencyMs);
}

describe('a rescan of a changed product', () => {
  beforeEach(async () => {
    await openScanner([
      buildScan('ada', {
        barcode: BARCODE,
        listedProduct: EARLIER_CHOCOLATE_CREAMS,
        scannedAt: EARLIER_DATE,
      }),
    ]);
    await pressButton('Creams');
    await screen.findByText('The label has changed since 2 Jan 2025');
  });

  test('lists what was added and removed', () => {
    const chips = screen.getAllByText(/^(Added:|Removed:|Now|No longer) /);

    expect(chips.map(({ children }) => children[0])).toEqual([
      'Now contains milk',
      'Added: whey powder',
      'Removed: palm oil',
    ]);
  });

  test('supersedes the older scan, which shows the newer warning', async () => {
    await pressButton('Scan history');
    await pressButton(/Contains milk.*Superseded/);

    expect(await screen.findByText(/^Superseded by a label from/)).toBeOnTheScreen();
    expect(screen.getByText(/from “whey powder” · on the newer label/)).toBeOnTheScreen();
    expect(screen.queryByText(/^None of Ada’s/)).not.toBeOnTheScreen();
  });
});

describe('the weekly lookup', () => {
  test('runs at most once a week, also across a restart', async () => {
    const services = await renderScannerFamily(STARRED_OAT_DRINK);

    await foregroundAppOnDay(services, 6);
    expect(services.productLookup.requests).toHaveLength(0);
    await foregroundAppOnDay(services, 8);
    await restartApp(services);
    await foregroundAppOnDay(services, 14);
    expect(services.productLookup.requests).toHaveLength(1);

    await foregroundAppOnDay(services, 16);
    expect(services.productLookup.requests).toHaveLength(2);
  });

  test('adds no label when nothing has changed', async () => {
    const services = await renderScannerFamily(STARRED_OAT_DRINK);

    await foregroundAppOnDay(services, 8);

    expect(services.productLookup.requests).toHaveLength(1);
    expect(await readRecords(services, 'productLabel')).toHaveLength(1);
  });

  test('is retried after a failure', async () => {
    const services = await renderScannerFamily(STARRED_CREAMS);
    services.productLookup.isUnavailable = true;
    await foregroundAppOnDay(services, 8);

    services.productLookup.isUnavailable = false;
    await advanceTime(getBackoffMs(0));

    expect(await screen.findByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });

  test('raises a Home banner that lasts until it is opened', async () => {
    const services = await renderScannerFamily(STARRED_CREAMS);
    await foregroundAppOnDay(services, 8);
    await restartApp(services);

    await pressButton(BANNER_NAME);
    await screen.findByText('Added: whey powder');
    await waitForIdleDatabase();
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Our foods' });

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('leaves its warning on an older scan after the star is removed', async () => {
    const scanOptions = { listedProduct: EARLIER_CHOCOLATE_CREAMS, scannedAt: EARLIER_DATE };
    const services = await renderScannerFamily([
      ...STARRED_CREAMS,
      buildScan('ada', { barcode: BARCODE, ...scanOptions }),
    ]);
    await foregroundAppOnDay(services, 8);
    await pressButton(BANNER_NAME);

    await pressButton('Remove from Our foods');
    await pressButton(/^Scan history/);

    expect(
      await screen.findByRole('button', { name: /Contains milk.*Superseded/ })
    ).toBeOnTheScreen();
  });

  test('does not remove a warning from the pack', async () => {
    const services = await openOurFoods(STARRED_OAT_DRINK);
    await pressButton(/^Oat drink/);
    await pressButton('Check the pack');
    await submitIngredients('Water, oats. May contain milk.');
    const { products } = services.productLookup;
    products[SAMPLE_BARCODES.oatDrink] = {
      ...products[SAMPLE_BARCODES.oatDrink]!,
      ingredientsText: 'Water, oats.',
    };

    await restartApp(services);
    await foregroundAppOnDay(services, 8);
    await pressButton('Our foods');

    expect(await findProductRow('Oat drink')).toHaveTextContent(
      /Label changed.*Ada: may contain milk/
    );
  });
});

describe('a lookup on request', () => {
  test('of every product stays within the rate limit', async () => {
    const { productLookup } = await openOurFoods([...STARRED_CREAMS, ...STARRED_OAT_DRINK]);

    await pressButton('Look for label changes');
    await waitFor(() => expect(productLookup.requests).toHaveLength(2));

    const [first, second] = productLookup.requests;
    expect(second!.timeMs - first!.timeMs).toBeGreaterThanOrEqual(REFRESH_INTERVAL_MS);
  });

  test('stops while the app is in the background', async () => {
    const services = await openOurFoods([...STARRED_CREAMS, ...STARRED_OAT_DRINK]);
    await pressButton('Look for label changes');
    await screen.findByText('Looking up 1 food…');

    await setDeviceState(services, { isInForeground: false });
    await advanceTime(2 * REFRESH_INTERVAL_MS);

    expect(services.productLookup.requests).toHaveLength(1);
  });

  test('waits for a connection', async () => {
    const services = await openOurFoods(STARRED_CREAMS, { isOnline: false });
    await pressButton('Look for label changes');
    await screen.findByText('1 food is waiting to be looked up');

    await setDeviceState(services, { isOnline: true });

    expect(await screen.findByRole('heading', { name: 'Changed' })).toBeOnTheScreen();
  });

  test('of one product shows its change until the pack is checked', async () => {
    await openOurFoods(STARRED_CREAMS);
    await pressButton(/^Chocolate creams/);
    await pressButton('Look it up now');
    await screen.findByText('Added: whey powder');

    await pressButton('I’ve read the pack today');

    await waitFor(() => expect(screen.queryByText('Added: whey powder')).not.toBeOnTheScreen());
    expect(screen.getByText('Contains milk')).toBeOnTheScreen();
  });
});
