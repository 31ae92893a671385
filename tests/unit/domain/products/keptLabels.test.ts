import { getRefreshedLabel, listLabelsToKeep } from '@/domain/products/keptLabels';
import { correctManualScan } from '@/domain/scanner/scanFields';
import type { ProductLabel } from '@/schemas/product';
import type { Scan } from '@/schemas/scan';

import { buildProduct, SAMPLE_BARCODES } from '../../../../dev/fixtures/scanProducts';
import {
  createListedScan,
  createPackScan,
  getJanuaryDate,
  MILK_PROFILE,
} from '../scanner/scanFactory';

function toKeptLabel(scan: Scan): ProductLabel {
  return { ...scan, recordType: 'productLabel', isChange: false };
}

describe('listLabelsToKeep', () => {
  const records = [toKeptLabel(createListedScan(1, 'Rice, salt.'))];

  test('keeps nothing for an identical listing', () => {
    expect(listLabelsToKeep(records, [createListedScan(2, 'Rice, salt.')])).toEqual([]);
  });

  test.each([
    ['RICE (99%), SALT', false],
    ['Rice, sugar, salt.', true],
  ])('keeps %j with isChange=%s', (text, isChange) => {
    expect(listLabelsToKeep(records, [createListedScan(2, text)])).toMatchObject([{ isChange }]);
  });

  test('keeps a correction without marking a change', () => {
    const scan = createPackScan(1, 'Rice, silk.');
    const entry = { productName: '', ingredientsText: 'Rice, milk.', language: 'en' };
    const correction = correctManualScan(entry, scan, MILK_PROFILE, getJanuaryDate(2));

    expect(listLabelsToKeep([toKeptLabel(scan)], [correction])).toMatchObject([
      {
        isChange: false,
        packLabel: { ingredientsText: 'Rice, milk.' },
      },
    ]);
  });
});

test.each([
  ['Corn thins', true],
  ['CORN-THINS', true],
  ['Tomato soup', false],
])('a store code’s listing named %j replaces that of Corn thins: %s', (name, expected) => {
  const scan = createListedScan(1, 'Maize, milk.', {
    barcode: SAMPLE_BARCODES.storeCode,
    name: 'Corn thins',
  });

  const label = getRefreshedLabel([toKeptLabel(scan)], buildProduct({ name }), getJanuaryDate(9));

  expect(label !== null).toBe(expected);
});
