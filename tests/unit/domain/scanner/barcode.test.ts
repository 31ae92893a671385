import * as fc from 'fast-check';

import {
  expandUpcE,
  extractBarcode,
  isAmbiguousBarcode,
  listLookupCodes,
  parseBarcode,
} from '@/domain/scanner/barcode';

const EAN_13 = '2000000001012';
/** Valid as EAN-8 and as UPC-E. */
const DUAL_CODE = '01234565';

describe('parseBarcode', () => {
  test.each([
    ['spaces as printed', '2 000000 001012'],
    ['hyphens', '2-000000-001012'],
    ['surrounding whitespace', ` ${EAN_13}\n`],
    ['pasted direction marks', `\u202a${EAN_13}\u202c`],
    ['full-width digits', '２００００００００１０１２'],
    ['the leading zero of a GTIN-14', `0${EAN_13}`],
  ])('ignores %s', (_description, text) => {
    expect(parseBarcode(text).barcode).toBe(EAN_13);
  });

  test.each(['012345678905', '0012345678905'])(
    'normalizes the UPC-A code %s to 13 digits',
    text => {
      expect(parseBarcode(text)).toEqual({ barcode: '0012345678905', error: null });
    }
  );

  test.each([
    ['EAN-8', '20000011'],
    ['UPC-E', '04252614'],
  ])('keeps the 8 digits of a %s code', (_symbology, text) => {
    expect(parseBarcode(text).barcode).toBe(text);
  });

  test.each([
    [' ', 'empty'],
    ['2OOOOOOOO1O12', 'invalidCharacters'],
    ['../2000000001012', 'invalidCharacters'],
    ['2000000001', 'invalidLength'],
    ['2000000001013', 'invalidCheckDigit'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseBarcode(text)).toEqual({ barcode: null, error });
  });

  test('detects any single wrong digit of an EAN-13 code', async () => {
    await fc.assert(
      fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (index, offset) => {
        const digits = [...EAN_13];
        digits[index] = String((Number(digits[index]) + offset) % 10);

        expect(parseBarcode(digits.join('')).error).toBe('invalidCheckDigit');
      }),
      { seed: 1 }
    );
  });
});

describe('expandUpcE', () => {
  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands %s to %s', (upcE, upcA) => {
    expect(expandUpcE(upcE)).toBe(upcA);
  });

  test('returns null for an EAN-8 code', () => {
    expect(expandUpcE('20000011')).toBeNull();
  });
});

describe('extractBarcode', () => {
  test.each([
    `https://id.example/01/0${EAN_13}/10/BATCH7?17=270101`,
    `https://brand.example/products/01/${EAN_13}`,
    `010${EAN_13}1727010110BATCH7`,
    `\u001d010${EAN_13}21SERIAL`,
    `]d2010${EAN_13}`,
    `(01)0${EAN_13}(10)BATCH7`,
  ])('takes only the GTIN from %j', data => {
    expect(extractBarcode({ format: 'matrix', data })).toBe(EAN_13);
  });

  test.each(['https://brand.example/competition', EAN_13, 'https://id.example/01/02000000001013'])(
    'ignores the QR code %j',
    data => {
      expect(extractBarcode({ format: 'matrix', data })).toBeNull();
    }
  );
});

describe('listLookupCodes', () => {
  test.each([
    ['a camera’s EAN-8', false, [DUAL_CODE]],
    ['a camera’s UPC-E', true, [DUAL_CODE, '012345000065']],
    ['a typed code', null, [DUAL_CODE, '012345000065']],
  ])('lists the forms of %s', (_description, isUpcE, expected) => {
    expect(listLookupCodes({ barcode: DUAL_CODE, isUpcE })).toEqual(expected);
  });
});

describe('isAmbiguousBarcode', () => {
  test.each([
    ['2000000001012', false, true],
    ['2900000000001', false, true],
    ['0200000000004', false, true],
    ['0400000000008', false, true],
    ['20000011', false, true],
    [DUAL_CODE, false, true],
    [DUAL_CODE, null, true],
    ['11234562', null, true],
    ['11234562', false, false],
    [DUAL_CODE, true, false],
    ['04252614', null, false],
    ['0012345678905', false, false],
    ['9520000000004', null, false],
  ])('for %s with isUpcE=%s is %s', (barcode, isUpcE, expected) => {
    expect(isAmbiguousBarcode({ barcode, isUpcE })).toBe(expected);
  });
});
