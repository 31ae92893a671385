import { screen, waitFor } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import { deleteScan, renderScannerFamily } from './scannerActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildScan } from '../../../dev/fixtures/scanner';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

const PRODUCT_NAME_PATTERN = /^(Sea salt crisps|Sesame rice cakes|Galettes au beurre)$/;

async function openHistoryOffline(changes: RecordChange[] = []) {
  await renderScannerFamily(
    [
      buildChild('Theo'),
      buildScan('ada', { scannedAt: new Date(2025, 0, 3) }),
      buildScan('ada', { barcode: SAMPLE_BARCODES.noMatch, scannedAt: new Date(2025, 0, 1) }),
      buildScan('theo', { barcode: SAMPLE_BARCODES.french, scannedAt: new Date(2025, 0, 2) }),
      ...changes,
    ],
    { isOnline: false }
  );
  await pressButton(/^Scan history/);
}

function expectProductNames(expectedNames: string[]) {
  return waitFor(() => {
    const names = screen.queryAllByText(PRODUCT_NAME_PATTERN).map(({ children }) => children[0]);
    expect(names).toEqual(expectedNames);
  });
}

test('lists the child’s scans, newest first', async () => {
  await openHistoryOffline();

  await expectProductNames(['Sea salt crisps', 'Sesame rice cakes']);
});

test.each([
  ['Theo', ['Galettes au beurre']],
  ['Everyone', ['Sea salt crisps', 'Galettes au beurre', 'Sesame rice cakes']],
])('filters by %s', async (filterName, expectedNames) => {
  await openHistoryOffline();

  await selectRadio(filterName);

  await expectProductNames(expectedNames);
});

test.each(['CAKES rice ', SAMPLE_BARCODES.noMatch])('searches for %j', async searchText => {
  await openHistoryOffline();

  await fillField('Search scans', searchText);

  await expectProductNames(['Sesame rice cakes']);
});

test('Undo restores a deleted scan', async () => {
  await openHistoryOffline();

  await deleteScan('Sea salt crisps');
  await expectProductNames(['Sesame rice cakes']);
  await pressButton('Undo');

  expect(await screen.findByText('Sea salt crisps')).toBeOnTheScreen();
});

test('groups the scans by day', async () => {
  await openHistoryOffline([
    buildScan('ada', { barcode: SAMPLE_BARCODES.houmous, scannedAt: new Date(2025, 0, 3, 9) }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /2025/ });

  expect(headings.map(({ children }) => children[0])).toEqual(['3 Jan 2025', '1 Jan 2025']);
});

test('a row shows a sibling’s risk', async () => {
  await openHistoryOffline([buildAllergy('theo', 'sesame')]);

  expect(await screen.findByRole('button', { name: /^Sesame rice cakes/ })).toHaveTextContent(
    /Theo: contains sesame.*None listed for Ada/
  );
});

test('a new scan clears the search', async () => {
  await openHistoryOffline();
  await fillField('Search scans', 'cakes');
  await expectProductNames(['Sesame rice cakes']);

  for (const name of ['Scan a label', 'Use the camera', 'Galettes', 'Scan another', 'Back']) {
    await pressButton(name);
  }

  await expectProductNames(['Galettes au beurre', 'Sea salt crisps', 'Sesame rice cakes']);
});

test('reopens a stored result offline', async () => {
  await openHistoryOffline();

  await pressButton(/^Sea salt crisps/);

  expect(await screen.findByText('Potatoes, sunflower oil, sea salt.')).toBeOnTheScreen();
  expect(screen.getByText('May contain milk')).toBeOnTheScreen();
  expect(screen.queryByText('This result has changed')).not.toBeOnTheScreen();
});

describe('after an allergy is added', () => {
  test('marks only the rows whose result changed', async () => {
    await openHistoryOffline([buildAllergy('ada', 'sesame')]);

    expect(await screen.findByRole('button', { name: /Changed since saved/ })).toHaveTextContent(
      /^Sesame rice cakes.*Contains sesame/
    );
  });

  test('shows the current result with a notice of the saved result', async () => {
    await openHistoryOffline([buildAllergy('ada', 'sesame')]);

    await pressButton(/^Sesame rice cakes/);

    expect(await screen.findByText(/The saved result was “None listed”/)).toBeOnTheScreen();
    expect(screen.getByText('Contains sesame')).toBeOnTheScreen();
  });
});

test('the Home tile counts the pending scans', async () => {
  await renderScannerFamily([buildScan('ada', { status: 'pending' })], { isOnline: false });

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});
