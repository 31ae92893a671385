import { screen } from '@testing-library/react-native';

import { lightTheme } from '@/styles/theme';

import { openScanner, renderScannerFamily } from './scannerActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { restartApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const NO_MATCH_TITLE = 'None of Ada’s allergens are listed';

test('a pending result links back to the scanner', async () => {
  await openScanner([], { isOnline: false });
  await pressButton('Crisps');
  await screen.findByText('Not checked yet');

  await pressButton('Scan another');

  expect(await screen.findByRole('heading', { name: 'Scan for Ada' })).toBeOnTheScreen();
});

test('an unconfirmed mild allergy shows a danger card with the matched ingredient', async () => {
  await openScanner([buildAllergy('ada', 'egg', { confirmed: false, severity: 'mild' })]);

  await pressButton('Oat bars');

  expect(await screen.findByText('Contains egg')).toHaveStyle({
    color: lightTheme.tones.danger.text,
  });
  expect(screen.getByText(/not confirmed · from “dried egg white”/)).toBeOnTheScreen();
});

test('a free-text allergy is highlighted in the ingredients', async () => {
  await openScanner([buildAllergy('ada', 'Honey')]);

  await pressButton('Oat bars');

  expect(await screen.findByText('honey')).toHaveStyle({
    backgroundColor: lightTheme.tones.danger.fill,
  });
});

test('other common allergens use the neutral tone', async () => {
  await openScanner();

  await pressButton('Oat bars');

  expect(await screen.findByText('Soy')).toHaveStyle({ color: lightTheme.tones.neutral.text });
});

test('a sibling without recorded allergies is not shown as having no match', async () => {
  await openScanner([buildChild('Theo')]);

  await pressButton('Rice cakes');

  expect(await screen.findByText('No allergies recorded')).toBeOnTheScreen();
  expect(screen.queryByText('None listed')).not.toBeOnTheScreen();
});

test('an unreadable allergy record prevents a no-match result', async () => {
  const scan = buildScan('ada', { barcode: SAMPLE_BARCODES.noMatch });
  const services = await renderScannerFamily([buildAllergy('ada', 'sesame'), scan]);
  const connection = await services.openSqlConnection();
  await connection.runStatement("UPDATE records SET payload = '{}' WHERE id = 'ada-sesame'", []);
  await restartApp(services);

  await pressButton(/^Scan history/);
  await pressButton(/^Sesame rice cakes/);

  expect(await screen.findByText(/may be incomplete/)).toBeOnTheScreen();
  expect(screen.queryByText(NO_MATCH_TITLE)).not.toBeOnTheScreen();
});

test('a product without ingredients shows "Not enough information"', async () => {
  await openScanner();

  await pressButton('Chews');

  expect(await screen.findByText('Not enough information')).toBeOnTheScreen();
  expect(screen.queryByText(NO_MATCH_TITLE)).not.toBeOnTheScreen();
});

describe('a no-match result with an unrecognised ingredient', () => {
  beforeEach(async () => {
    const services = await openScanner();
    services.productLookup.products[SAMPLE_BARCODES.notFound] = buildProduct({
      ingredientsText: 'Rice, sugar, sunflower oil, cocoa, water, apple, banana, zorblax, salt.',
    });
    await pressButton('Unknown');
  });

  test('names the ingredient', async () => {
    expect(await screen.findByText(/^Not recognised/)).toBeOnTheScreen();
    expect(screen.getByText('zorblax')).toBeOnTheScreen();
  });

  test('is marked in the history', async () => {
    await pressButton('Scan history');

    expect(await screen.findByText('1 ingredient not recognised')).toBeOnTheScreen();
  });
});

test('the attribution link opens the source page of the product', async () => {
  const services = await openScanner();
  await pressButton('Crisps');

  await pressButton(/^From products\.example/);

  expect(services.systemUi.openedUrls).toEqual(['https://products.example/product']);
});

test('a known barcode scanned offline shows the stored data with its date', async () => {
  await openScanner([buildScan('ada', { scannedAt: new Date(2025, 2, 14, 12) })], {
    isOnline: false,
  });

  await pressButton('Crisps');

  expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
  expect(screen.getByText('Includes details saved on 14 Mar 2025')).toBeOnTheScreen();
});

test('a known barcode scanned online shows the current data', async () => {
  const services = await openScanner([buildScan('ada')]);
  services.productLookup.products[SAMPLE_BARCODES.tracesOfMilk] = buildProduct({
    ingredientsText: 'Potatoes, whey powder.',
  });

  await pressButton('Crisps');

  expect(await screen.findByText('Contains milk')).toBeOnTheScreen();
  expect(screen.queryByText(/^Includes details saved/)).not.toBeOnTheScreen();
});
