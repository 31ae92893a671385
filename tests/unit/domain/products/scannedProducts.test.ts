import { listScannedProducts } from '@/domain/products/scannedProducts';

import { SAMPLE_BARCODES } from '../../../../dev/fixtures/scanProducts';
import { createListedScan } from '../scanner/scanFactory';

test('lists a product once, with its newest label', () => {
  const records = [createListedScan(1, 'Oats, salt.'), createListedScan(2, 'Oats, milk.')];

  const products = listScannedProducts(
    [],
    records.map(scan => ({ scan, records }))
  );

  expect(products).toMatchObject([{ labels: [{ ingredientsText: 'Oats, milk.' }] }]);
});

test.each([
  ['has no ingredients', createListedScan(1, '')],
  ['is unconfirmed', createListedScan(1, 'Oats.', { barcode: SAMPLE_BARCODES.storeCode })],
])('omits a product that %s', (_description, scan) => {
  expect(listScannedProducts([], [{ scan, records: [] }])).toEqual([]);
});
