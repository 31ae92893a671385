import {
  applyLookup,
  createBarcodeScan,
  createManualScan,
  type ListedProduct,
  type ScanFields,
} from '@/domain/scanner/scanFields';
import type { Scan } from '@/schemas/scan';

import { buildProduct, SAMPLE_BARCODES } from '../../../../dev/fixtures/scanProducts';
import { createCommonAllergen } from '../foods/createAllergen';

export const MILK_PROFILE = {
  allergies: [createCommonAllergen('milk')],
  isAllergyListIncomplete: false,
};

export function getJanuaryDate(day: number) {
  return new Date(2027, 0, day, 12);
}

function toScan(fields: ScanFields) {
  return { recordType: 'scan', ...fields } as Scan;
}

export function createListedScan(
  day: number,
  ingredientsText: string,
  {
    barcode = SAMPLE_BARCODES.notFound,
    ...fields
  }: Partial<ListedProduct> & { barcode?: string } = {}
) {
  const date = getJanuaryDate(day);
  const scan = createBarcodeScan({ barcode, isUpcE: false }, null, MILK_PROFILE, date);
  return toScan(
    applyLookup(scan, buildProduct({ ingredientsText, ...fields }), MILK_PROFILE, date)
  );
}

export function createPackScan(day: number, ingredientsText: string, source: Scan | null = null) {
  const entry = { productName: '', ingredientsText, language: 'en' };
  return toScan(createManualScan(entry, source, MILK_PROFILE, getJanuaryDate(day)));
}
