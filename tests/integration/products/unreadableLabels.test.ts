import { screen, waitFor } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import { expectProductNames, findProductRow } from './productActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildKeptLabel, buildStarredProduct } from '../../../dev/fixtures/products';
import { buildScan } from '../../../dev/fixtures/scanner';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { seedStorage } from '../../../dev/storage';
import { createTestServices, launchApp } from '../../support/renderApp';
import { pressButton, toggleCheckbox } from '../../support/userActions';
import { scanBarcode } from '../scanner/scannerActions';

const barcode = SAMPLE_BARCODES.oatDrink;
const STARRED_PRODUCT = buildStarredProduct(barcode);
const LATER_LABEL = buildKeptLabel(barcode, { isChange: true });
const OLD_SCAN = buildScan('ada', { id: 'old', barcode, scannedAt: new Date('2020-03-01') });
const LATER_SCANS = Array.from({ length: 6 }, () => buildScan('ada', { barcode }));
const NEWER_VERSION = { schemaVersion: 99 };
const NO_MATCH_PATTERN = /None listed|allergens are listed/;
const REASON_PATTERN = /needs a newer Pipkin or is damaged/;

async function launchWithPatchedRecord(changes: RecordChange[], id: string, patch: object) {
  const services = createTestServices();
  await seedStorage(services, [
    { changes: [buildChild('Ada'), buildAllergy('ada', 'milk'), ...changes] },
  ]);
  const connection = await services.openSqlConnection();
  await connection.runStatement(
    'UPDATE records SET payload = json_patch(payload, ?) WHERE id = ?',
    [JSON.stringify(patch), id]
  );
  return launchApp(services);
}

test.each([
  ['a corrupt scan', [OLD_SCAN], 'old', { listing: 7 }],
  ['an old scan with a higher schemaVersion', [OLD_SCAN, ...LATER_SCANS], 'old', NEWER_VERSION],
  ['a star with a higher schemaVersion', STARRED_PRODUCT, STARRED_PRODUCT[0]!.id!, NEWER_VERSION],
])('%s withholds "none listed" from the result and history', async (_name, changes, id, patch) => {
  const services = await launchWithPatchedRecord(changes, id, patch);
  await pressButton(/^Scan a label/);
  await pressButton('Use the camera');

  await scanBarcode(services, barcode);

  expect(await screen.findByText(REASON_PATTERN)).toBeOnTheScreen();
  expect(screen.queryByText(NO_MATCH_PATTERN)).toBeNull();
  await pressButton('Scan history');
  await screen.findAllByRole('button', { name: /^Oat drink.*Not enough information/ });
  expect(screen.queryByText(NO_MATCH_PATTERN)).toBeNull();
});

describe('a starred product with an unreadable kept label', () => {
  async function openOurFoodsWithUnreadableLabel() {
    const services = await launchWithPatchedRecord(
      [...STARRED_PRODUCT, LATER_LABEL, ...buildStarredProduct(SAMPLE_BARCODES.houmous)],
      LATER_LABEL.id!,
      NEWER_VERSION
    );
    await pressButton('Our foods');
    return services;
  }

  test('has not enough information, and its screen gives the reason', async () => {
    await openOurFoodsWithUnreadableLabel();
    expect(await findProductRow('Oat drink')).toHaveTextContent(/Not enough information/);

    await pressButton(/^Oat drink/);

    expect(await screen.findByText(REASON_PATTERN)).toBeOnTheScreen();
  });

  test('is excluded by the "None listed" filter', async () => {
    await openOurFoodsWithUnreadableLabel();

    await toggleCheckbox(/^None listed/);

    await expectProductNames(['Houmous']);
  });

  test('has not enough information in the shared text', async () => {
    const { systemUi } = await openOurFoodsWithUnreadableLabel();

    await pressButton('Share this list');

    await waitFor(() => expect(systemUi.sharedTexts).toHaveLength(1));
    expect(systemUi.sharedTexts[0]).toMatch(/Oat drink.*\n• Not enough information\n• Pack/);
  });
});
