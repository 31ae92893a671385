import { screen } from '@testing-library/react-native';

import { upsertStoredRecord } from '@/database/recordRows';
import { MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';
import { READ_TIMEOUT_MS } from '@/domain/scanner/readFilter';

import { openScanner, renderScannerFamily, submitIngredients } from './scannerActions';
import { buildScan } from '../../../dev/fixtures/scanner';
import { SAMPLE_BARCODES, SAMPLE_LABEL_LINES } from '../../../dev/fixtures/scanProducts';
import { advanceTime, readRecords, setDeviceState } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

const NO_MATCH_INGREDIENTS = 'Potatoes, rapeseed oil, salt';
const TYPED_SCAN = { status: 'manual', packLabel: { ingredientsText: NO_MATCH_INGREDIENTS } };

async function openPackLabelForm() {
  const services = await openScanner([], { isOnline: false });
  await pressButton('Check the pack');
  return services;
}

describe('typed ingredients', () => {
  test('are checked offline', async () => {
    await openPackLabelForm();

    await submitIngredients('sugar, WHEY powder');

    expect(screen.getByText('Contains milk')).toBeOnTheScreen();
  });

  test('are saved as a manual scan without a barcode', async () => {
    const services = await openPackLabelForm();

    await submitIngredients('sugar, WHEY powder');

    expect(await readRecords(services, 'scan')).toMatchObject([
      { status: 'manual', barcode: null },
    ]);
  });

  test('are parsed in the selected language', async () => {
    await openPackLabelForm();

    await selectRadio('German');
    await submitIngredients('Zucker, Magermilchpulver, Salz');

    expect(screen.getByText('Contains milk')).toBeOnTheScreen();
  });

  test('can be corrected without adding a history entry', async () => {
    const services = await openPackLabelForm();
    await submitIngredients('Potatoes');

    await pressButton('Edit ingredients');
    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue('Potatoes');
    await submitIngredients(NO_MATCH_INGREDIENTS);

    expect(await readRecords(services, 'scan')).toMatchObject([TYPED_SCAN]);
  });

  test.each([
    ['blank', ' \n', /^Type the ingredients, or take a photo/],
    ['too long', 'a'.repeat(MAX_LABEL_LENGTH + 1), /^Please keep this to/],
  ])('are rejected when %s', async (_description, text, expectedMessage) => {
    await openPackLabelForm();

    await fillField('Ingredients', text);
    await pressButton('Check the ingredients');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('do not erase a warning from the product database', async () => {
    await openScanner();
    await pressButton('Crisps');
    await screen.findByText('May contain milk');

    await pressButton('Check the pack');
    await submitIngredients(NO_MATCH_INGREDIENTS);

    expect(screen.getByText('May contain milk')).toBeOnTheScreen();
    expect(screen.getByText(/in the product database$/)).toBeOnTheScreen();
  });
});

describe('correcting an old typed scan', () => {
  const scannedAt = new Date(2025, 2, 14, 12);

  async function openCorrectionForm() {
    const services = await renderScannerFamily([buildScan('ada', { status: 'manual', scannedAt })]);
    for (const name of [/^Scan history/, /^Party biscuits/, 'Edit ingredients']) {
      await pressButton(name);
    }
    return services;
  }

  test('keeps its date', async () => {
    const services = await openCorrectionForm();

    await submitIngredients(NO_MATCH_INGREDIENTS);

    expect(await readRecords(services, 'scan')).toMatchObject([
      { ...TYPED_SCAN, scannedAt: scannedAt.toISOString() },
    ]);
  });

  test('can clear its name', async () => {
    await openCorrectionForm();

    await fillField('Product name (optional)', '');
    await pressButton('Check the ingredients');

    expect(await screen.findByText('Ingredients from a pack')).toBeOnTheScreen();
  });
});

describe('a barcode with several scans', () => {
  test('offers its saved ingredients after a rescan', async () => {
    await openScanner();
    await pressButton('Unknown');
    await pressButton('Type the ingredients');
    await submitIngredients('Sugar, milk.');
    await pressButton('Scan another');
    await advanceTime(READ_TIMEOUT_MS);
    await pressButton('Unknown');
    await screen.findByText('Contains milk');

    await pressButton('Check the pack');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue('Sugar, milk.');
  });

  test('shows typed ingredients in each of its history rows', async () => {
    await openScanner([buildScan('ada', { barcode: SAMPLE_BARCODES.notFound })]);
    await pressButton('Unknown');
    await pressButton('Type the ingredients');
    await submitIngredients('Sugar, milk.');

    await pressButton('Scan history');

    expect(await screen.findAllByRole('button', { name: /Contains milk/ })).toHaveLength(2);
    expect(screen.queryByText('Product not found')).not.toBeOnTheScreen();
  });
});

describe('ingredients typed for a pending scan', () => {
  test('are kept when a retry adds the database’s warning', async () => {
    const services = await openScanner([], { isOnline: false });
    await pressButton('Crisps');
    await pressButton('Type the ingredients');
    await submitIngredients(NO_MATCH_INGREDIENTS);

    await setDeviceState(services, { isOnline: true });

    expect(await screen.findByText('May contain milk')).toBeOnTheScreen();
    expect(await readRecords(services, 'scan')).toMatchObject([TYPED_SCAN]);
  });

  test('are kept when the lookup was in flight', async () => {
    const services = await openScanner();
    services.productLookup.latencyMs = 60_000;
    await pressButton('Crisps');
    await pressButton('Type the ingredients');
    await submitIngredients(NO_MATCH_INGREDIENTS);

    await advanceTime(services.productLookup.latencyMs);

    expect(await readRecords(services, 'scan')).toMatchObject([
      { ...TYPED_SCAN, traces: ['milk'] },
    ]);
  });

  test('take the name from a lookup that completed while the form was open', async () => {
    const services = await openScanner();
    services.productLookup.latencyMs = 60_000;
    await pressButton('Crisps');
    await pressButton('Type the ingredients');
    await screen.findByLabelText('Ingredients');
    await advanceTime(services.productLookup.latencyMs);

    await submitIngredients(NO_MATCH_INGREDIENTS);

    expect(screen.getByRole('heading', { name: 'Sea salt crisps' })).toBeOnTheScreen();
  });

  test('are kept when another device’s later version of the pending scan arrives', async () => {
    const services = await openScanner([], { isOnline: false });
    await pressButton('Crisps');
    await pressButton('Type the ingredients');
    const [pendingScan] = await readRecords(services, 'scan');
    await submitIngredients(NO_MATCH_INGREDIENTS);

    await upsertStoredRecord(await services.openSqlConnection(), {
      ...pendingScan!,
      status: 'unresolved',
      lookupStatus: 'unresolved',
    });

    const scans = await readRecords(services, 'scan');
    expect(scans.find(scan => scan.status === 'manual')).toMatchObject(TYPED_SCAN);
  });
});

describe('a photographed label', () => {
  test('is shown for correction before it is checked', async () => {
    await openScanner();
    await pressButton('Unknown');

    await pressButton('Photograph the ingredients');
    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue(
      SAMPLE_LABEL_LINES.join('\n')
    );
    await pressButton('Check the ingredients');

    expect(await screen.findByText('Contains milk')).toBeOnTheScreen();
  });

  test('is not discarded without confirmation', async () => {
    await openScanner();
    await pressButton('Unknown');
    await pressButton('Photograph the ingredients');
    await screen.findByText('Compare this with the original');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('can be taken in overlapping parts', async () => {
    const services = await openPackLabelForm();
    services.textRecognizer.lines = ['Rice, sugar,', 'salt. May'];
    await pressButton('Take a photo');
    await screen.findByText('Compare this with the original');

    services.textRecognizer.lines = ['salt. May', 'contain milk.'];
    await pressButton('Photograph part 2');

    expect(
      await screen.findByDisplayValue('Rice, sugar,\nsalt. May\ncontain milk.')
    ).toBeOnTheScreen();
  });

  test('is appended to the typed text', async () => {
    const services = await openPackLabelForm();
    services.textRecognizer.lines = ['May contain milk.'];
    await fillField('Ingredients', 'Rice, salt.');

    await pressButton('Take a photo');

    expect(await screen.findByDisplayValue('Rice, salt.\nMay contain milk.')).toBeOnTheScreen();
  });

  test.each([
    [['Rice, sugar, but-', 'ter, salt.'], 'Contains milk'],
    [['Rice, sugar, salt. May', 'contain milk.'], 'May contain milk'],
  ])('is parsed across the line break in %j', async (lines, expectedTitle) => {
    const services = await openPackLabelForm();
    services.textRecognizer.lines = lines;

    await pressButton('Take a photo');
    await screen.findByText('Compare this with the original');
    await pressButton('Check the ingredients');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['the recognizer is not ready', null, 'This phone can’t read photos yet'],
    ['the photo has no text', [], 'No words found in that photo'],
  ])('falls back to manual entry when %s', async (_description, lines, expectedTitle) => {
    const services = await openScanner();
    services.textRecognizer.lines = lines;
    await pressButton('Unknown');

    await pressButton('Photograph the ingredients');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('');
  });
});
