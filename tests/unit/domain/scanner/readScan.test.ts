import * as fc from 'fast-check';

import { checkScan } from '@/domain/scanner/checkScan';
import { getCurrentPackText } from '@/domain/scanner/labelVersions';
import { filterSameProduct } from '@/domain/scanner/productIdentity';
import {
  findScanChange,
  findSupersession,
  readCurrentLabels,
  readScan,
} from '@/domain/scanner/readScan';
import { correctManualScan } from '@/domain/scanner/scanFields';
import type { LabelFields, Scan } from '@/schemas/scan';

import { createListedScan, createPackScan, getJanuaryDate, MILK_PROFILE } from './scanFactory';
import { SAMPLE_BARCODES } from '../../../../dev/fixtures/scanProducts';

const PLAIN_TEXT = 'Rice, salt.';
const MILK_TEXT = 'Rice, milk, salt.';

function getVerdict(scan: Scan, records: LabelFields[]) {
  return checkScan(readScan(scan, records), MILK_PROFILE).verdict;
}

describe('an older scan', () => {
  test.each([
    [
      'gains the warning of a newer listing',
      PLAIN_TEXT,
      createListedScan(2, MILK_TEXT),
      'contains',
    ],
    ['gains the warning of a newer pack', PLAIN_TEXT, createPackScan(2, MILK_TEXT), 'contains'],
    [
      'keeps a warning that a newer listing lacks',
      MILK_TEXT,
      createListedScan(2, PLAIN_TEXT),
      'contains',
    ],
    [
      'is insufficientData once the listing is empty',
      PLAIN_TEXT,
      createListedScan(2, ''),
      'insufficientData',
    ],
  ])('%s', (_description, text, newerScan, expectedVerdict) => {
    const scan = createListedScan(1, text);

    expect(getVerdict(scan, [newerScan])).toBe(expectedVerdict);
    expect(findSupersession(scan, [newerScan])?.seenAt).toBe(newerScan.scannedAt);
  });

  test('does not attribute a warning that it already had to the newer label', () => {
    const reading = readScan(createListedScan(1, MILK_TEXT), [createListedScan(2, 'Oats, milk.')]);

    expect(checkScan(reading, MILK_PROFILE).warnings).toMatchObject([{ age: 'current' }]);
  });

  test('is not superseded by the same label in other letter case', () => {
    const newerScan = createListedScan(2, PLAIN_TEXT.toUpperCase());

    expect(findSupersession(createListedScan(1, PLAIN_TEXT), [newerScan])).toBeNull();
  });
});

test('no sequence of lookups removes a pack’s warning', async () => {
  const lookups = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 28 }), fc.constantFrom('', PLAIN_TEXT))
  );
  await fc.assert(
    fc.property(lookups, entries => {
      const records = [
        ...entries.map(([day, text]) => createListedScan(day, text)),
        createPackScan(9, MILK_TEXT),
      ];

      expect(checkScan(readCurrentLabels(records), MILK_PROFILE).verdict).toBe('contains');
      expect(getVerdict(records[0]!, records)).toBe('contains');
    }),
    { seed: 1, numRuns: 30 }
  );
});

test('a readable listing does not override an unreadable pack label', () => {
  const packScan = createPackScan(1, 'Wh3qt fl0vr, svgqr, pq1m 0i1, xkcd rnrn');

  expect(getVerdict(createListedScan(2, PLAIN_TEXT), [packScan])).toBe('insufficientData');
});

test('a pack label with a future date does not hide the next one', () => {
  const futureScan = createPackScan(28, PLAIN_TEXT);
  const records = [futureScan, createPackScan(2, MILK_TEXT, futureScan)];

  expect(checkScan(readCurrentLabels(records), MILK_PROFILE).verdict).toBe('contains');
});

test('a pack entry starts from the text of every label that nothing has replaced', () => {
  const replacedScan = createPackScan(1, 'Rice.');
  const records = [
    replacedScan,
    createPackScan(2, MILK_TEXT, replacedScan),
    createPackScan(3, PLAIN_TEXT, replacedScan),
  ];

  expect(getCurrentPackText(records)).toBe(`${PLAIN_TEXT}\n\n${MILK_TEXT}`);
});

test('a correction replaces the copy in a rescan without superseding it', () => {
  const packScan = createPackScan(1, MILK_TEXT);
  const rescan = { ...packScan, status: 'unresolved' } as const;
  const entry = { productName: '', ingredientsText: PLAIN_TEXT, language: 'en' };
  const records = [correctManualScan(entry, packScan, MILK_PROFILE, getJanuaryDate(3))];

  expect(getVerdict(rescan, records)).toBe('noMatch');
  expect(findSupersession(rescan, records)).toBeNull();
});

test('an unconfirmed scan of another name is not the same product', () => {
  const barcode = SAMPLE_BARCODES.storeCode;
  const scans = ['Corn thins', 'Soup'].map(name =>
    createListedScan(1, PLAIN_TEXT, { barcode, name })
  );

  expect(filterSameProduct(scans, { productName: 'Soup' })).toEqual([scans[1]]);
});

describe('findScanChange', () => {
  const findChange = (previousText: string, text: string) =>
    findScanChange(createListedScan(2, text), [createListedScan(1, previousText)]);

  test('lists the added and removed ingredients and warnings', () => {
    expect(
      findChange('Rice, palm oil. May contain egg.', 'Rice, whey powder. May contain sesame.')
    ).toMatchObject({
      added: [
        { type: 'contains', allergenKey: 'milk' },
        { type: 'mayContain', allergenKey: 'sesame' },
        { type: 'ingredient', text: 'whey powder' },
      ],
      removed: [
        { type: 'mayContain', allergenKey: 'egg' },
        { type: 'ingredient', text: 'palm oil' },
      ],
    });
  });

  test.each([
    'BROWN RICE (80%), PALM OIL, SALT',
    'Brown  rice(80 %),palm oil ,salt.',
    'Brown rice 75,5%, palm oil (4.5%), salt.',
    'Ingredients: Brown rice, palm\noil, _salt_.',
  ])('ignores the differences in %j', text => {
    expect(findChange('Brown rice (80%), palm oil, salt.', text)).toBeNull();
  });

  test('does not report a warning as removed when it became an ingredient', () => {
    expect(findChange('Rice, salt. May contain milk.', MILK_TEXT)?.removed).toEqual([]);
  });

  test('quotes a new statement that names no common allergen', () => {
    expect(findChange(PLAIN_TEXT, 'Rice, salt. May contain kiwi.')?.added).toEqual([
      { type: 'statement', text: expect.stringMatching(/^May contain kiwi/) },
    ]);
  });

  test('reports a new trace tag', () => {
    const scan = createListedScan(2, PLAIN_TEXT, { traces: ['en:milk'] });

    expect(findScanChange(scan, [createListedScan(1, PLAIN_TEXT)])?.added).toEqual([
      { type: 'mayContain', allergenKey: 'milk' },
    ]);
  });

  test('compares with the last label only', () => {
    const records = [createListedScan(1, PLAIN_TEXT), createListedScan(2, MILK_TEXT)];

    expect(findScanChange(createListedScan(3, MILK_TEXT), records)).toBeNull();
  });

  test('compares a first pack label with the listing of an earlier scan', () => {
    const change = findScanChange(createPackScan(2, MILK_TEXT), [createListedScan(1, PLAIN_TEXT)]);

    expect(change?.added).toContainEqual({ type: 'ingredient', text: 'milk' });
  });
});
