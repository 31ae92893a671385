import { checkScan } from '@/domain/scanner/checkScan';
import { readScan } from '@/domain/scanner/readScan';
import {
  applyLookup,
  createManualScan,
  createBarcodeScan,
  getEarlierDataInstant,
  type ListedProduct,
  type ScanFields,
} from '@/domain/scanner/scanFields';
import type { Allergen } from '@/schemas/allergenKeys';

import { buildProduct, SAMPLE_BARCODES } from '../../../../dev/fixtures/scanProducts';
import { createCommonAllergen, createCustomAllergen } from '../foods/createAllergen';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const LATER = new Date('2027-02-01T10:00:00.000Z');
const CODE = { barcode: SAMPLE_BARCODES.notFound, isUpcE: false };
const ALLERGEN_FREE_INGREDIENTS = 'Potatoes, sunflower oil, salt.';
const UNREADABLE_INGREDIENTS = 'Wh3qt fl0vr, svgqr, pq1m 0i1, xkcd rnrn';
const MILK_PROFILE = createProfile(createCommonAllergen('milk'));

function createProfile(...allergies: Allergen[]) {
  return { allergies, isAllergyListIncomplete: false };
}

function createResolvedScan(fields: Partial<ListedProduct>, earlierScan: ScanFields | null = null) {
  const pendingScan = createBarcodeScan(CODE, earlierScan, MILK_PROFILE, NOW);
  return applyLookup(pendingScan, buildProduct(fields), MILK_PROFILE, NOW);
}

function createTypedScan(ingredientsText: string, sourceScan: ScanFields | null = null) {
  const entry = { productName: '', ingredientsText, language: 'en' };
  return createManualScan(entry, sourceScan, MILK_PROFILE, NOW);
}

function getResult(scan: ScanFields, profile = MILK_PROFILE) {
  return checkScan(readScan(scan), profile);
}

describe('a product from the database', () => {
  test.each([
    ['a name and nothing else', {}],
    ['text with OCR errors', { ingredientsText: UNREADABLE_INGREDIENTS }],
    ['a Polish label', { ingredientsText: 'Ziemniaki, olej rzepakowy, sól.', language: 'pl' }],
  ])('is insufficientData with %s', (_description, fields) => {
    expect(getResult(createResolvedScan(fields)).verdict).toBe('insufficientData');
  });

  test('contains pea when only the text says "pea protein"', () => {
    const scan = createResolvedScan({ ingredientsText: 'Water, pea protein, salt.' });

    expect(getResult(scan, createProfile(createCustomAllergen('pea'))).verdict).toBe('contains');
  });

  test('may contain cashew when the text says "may contain nuts"', () => {
    const scan = createResolvedScan({ ingredientsText: 'Rice, salt. May contain nuts.' });

    expect(getResult(scan, createProfile(createCustomAllergen('cashew'))).verdict).toBe(
      'mayContain'
    );
  });

  test('reports a missing ingredient list beside a trace warning', () => {
    expect(getResult(createResolvedScan({ traces: ['en:milk'] }))).toMatchObject({
      verdict: 'mayContain',
      insufficientLabel: { insufficientReason: 'noIngredients' },
    });
  });

  test.each([
    ['noMatch', MILK_PROFILE],
    ['noAllergies', createProfile()],
    ['incompleteAllergies', { ...MILK_PROFILE, isAllergyListIncomplete: true }],
  ])('without a warning is %s according to the allergy list', (verdict, profile) => {
    const scan = createResolvedScan({ ingredientsText: ALLERGEN_FREE_INGREDIENTS });

    expect(getResult(scan, profile).verdict).toBe(verdict);
  });
});

describe('ingredients typed for a looked-up product', () => {
  test('keep the warnings of the database', () => {
    const scan = createTypedScan(
      ALLERGEN_FREE_INGREDIENTS,
      createResolvedScan({ traces: ['en:milk'] })
    );

    expect(getResult(scan).warnings).toMatchObject([{ level: 'mayContain', source: 'database' }]);
  });

  test('do not lower the level of a warning', () => {
    const sourceScan = createResolvedScan({ allergens: ['en:milk'] });
    const scan = createTypedScan(`${ALLERGEN_FREE_INGREDIENTS} May contain milk.`, sourceScan);

    expect(getResult(scan).warnings).toMatchObject([{ level: 'contains', source: 'database' }]);
  });

  test('supply a missing ingredient list', () => {
    const scan = createTypedScan(ALLERGEN_FREE_INGREDIENTS, createResolvedScan({}));

    expect(getResult(scan).verdict).toBe('noMatch');
  });

  test('are insufficientData when unreadable, although the database has no match', () => {
    const sourceScan = createResolvedScan({ ingredientsText: ALLERGEN_FREE_INGREDIENTS });
    const scan = createTypedScan(UNREADABLE_INGREDIENTS, sourceScan);

    expect(getResult(scan).verdict).toBe('insufficientData');
  });
});

describe('a repeated scan', () => {
  test('keeps a warning from ingredients that were typed earlier', () => {
    const earlierScan = createTypedScan(`${ALLERGEN_FREE_INGREDIENTS} May contain milk.`);
    const scan = createResolvedScan({ ingredientsText: ALLERGEN_FREE_INGREDIENTS }, earlierScan);

    expect(getResult(scan).warnings).toMatchObject([{ level: 'mayContain', source: 'pack' }]);
  });

  test('keeps the original lookup instant of data that is copied twice', () => {
    const secondScan = createBarcodeScan(CODE, createResolvedScan({}), MILK_PROFILE, LATER);
    const thirdScan = createBarcodeScan(CODE, secondScan, MILK_PROFILE, LATER);

    expect(getEarlierDataInstant(thirdScan)).toBe(NOW.toISOString());
  });

  test('has no earlier data once its own lookup resolves', () => {
    expect(getEarlierDataInstant(createResolvedScan({}, createResolvedScan({})))).toBeNull();
  });
});
