type BarcodeError = 'empty' | 'invalidCharacters' | 'invalidLength' | 'invalidCheckDigit';

type BarcodeParseResult = { barcode: string; error: null } | { barcode: null; error: BarcodeError };

/** A symbol that the camera decoded. QR codes and DataMatrix codes have the format `matrix`. */
export interface DecodedSymbol {
  format: 'linear' | 'upcE' | 'matrix';
  data: string;
}

export interface ScannedCode {
  barcode: string;
  /** Whether the camera reported UPC-E. Null for a typed barcode. */
  isUpcE: boolean | null;
}

const GTIN_LENGTHS = [8, 12, 13, 14];
/** GS1's restricted-circulation ranges, which each shop assigns by itself. */
const STORE_CODE_PATTERN = /^(?:(?:0[24]|2\d)\d{11}|[02]\d{7})$/;
const SEPARATOR_PATTERN = /[\s.\-\u00ad\u200b-\u2015\u202a-\u202e]/g;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]*\/01\/(\d{8,14})(?:[/?#]|$)/i;
/** Application identifier 01, after an optional symbology identifier or FNC1 character. */
const ELEMENT_STRING_PATTERN = /^(?:\][dQ]\d|\u001d)?(?:01|\(01\))(\d{14})/;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the 10 manufacturer and item digits that the 6 data digits of a UPC-E code encode. */
function restoreSuppressedZeros(data: string): string {
  const mode = Number(data[5]);
  if (mode <= 2) {
    return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  }
  return mode <= 4
    ? `${data.slice(0, mode)}00000${data.slice(mode, 5)}`
    : `${data.slice(0, 5)}0000${mode}`;
}

/** Returns the UPC-A form of `barcode`, or null when it is not a valid UPC-E code. */
export function expandUpcE(barcode: string): string | null {
  if (!/^[01]\d{7}$/.test(barcode)) {
    return null;
  }
  const upcA = `${barcode[0]}${restoreSuppressedZeros(barcode.slice(1, 7))}${barcode[7]}`;
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/**
 * Returns the canonical form of `digits`, since iOS drops a leading zero and a GS1 code adds some.
 */
function normalizeLeadingZeros(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Validates and normalizes `text`, which may contain the separators that packs print. */
export function parseBarcode(text: string): BarcodeParseResult {
  const digits = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  if (digits === '') {
    return { barcode: null, error: 'empty' };
  }
  if (/\D/.test(digits)) {
    return { barcode: null, error: 'invalidCharacters' };
  }
  if (!GTIN_LENGTHS.includes(digits.length)) {
    return { barcode: null, error: 'invalidLength' };
  }
  if (!hasValidCheckDigit(digits) && expandUpcE(digits) === null) {
    return { barcode: null, error: 'invalidCheckDigit' };
  }
  return { barcode: normalizeLeadingZeros(digits), error: null };
}

/** Returns the product's barcode, without any batch or serial number, or null when there is none. */
export function extractBarcode({ format, data }: DecodedSymbol): string | null {
  if (format !== 'matrix') {
    return parseBarcode(data).barcode;
  }
  const match = DIGITAL_LINK_PATTERN.exec(data) ?? ELEMENT_STRING_PATTERN.exec(data);
  return parseBarcode(match?.[1] ?? '').barcode;
}

/**
 * Returns the forms under which the server can hold a product, in the order to try. It does not
 * expand UPC-E, and many EAN-8 codes would expand to the UPC-A code of a different product.
 */
export function listLookupCodes({ barcode, isUpcE }: ScannedCode): string[] {
  const upcA = isUpcE === false ? null : expandUpcE(barcode);
  return upcA === null ? [barcode] : [barcode, upcA];
}

/** Returns true for a store code, and for a typed code that is valid as both EAN-8 and UPC-E. */
export function isAmbiguousBarcode(code: ScannedCode): boolean {
  if (code.isUpcE || !hasValidCheckDigit(code.barcode)) {
    return false;
  }
  return STORE_CODE_PATTERN.test(code.barcode) || listLookupCodes(code).length > 1;
}
