import { getOriginalId } from '@/domain/records/derivedIds';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { ProductLabel } from '@/schemas/product';
import type { LabelFields, Scan } from '@/schemas/scan';

import { isAmbiguousBarcode } from './barcode';

export type LabelRecord = Scan | ProductLabel;

/** Returns a value that is equal for all scans of one product. */
export function getProductKey(scan: Pick<Scan, 'productKey' | 'barcode' | 'id'>): string {
  return scan.productKey ?? scan.barcode ?? getOriginalId(scan.id);
}

const PRODUCT_ID_PREFIX = 'product-';

/** Derived, so that two devices that star one product create one record. */
export function getFirstProductId(productKey: string): string {
  return PRODUCT_ID_PREFIX + productKey;
}

export function parseProductKey(productId: string): string {
  return getOriginalId(productId).slice(PRODUCT_ID_PREFIX.length);
}

/** Returns true when the labels of `scan` can belong to another product with the same barcode. */
export function needsConfirmation({
  status,
  isConfirmed,
  barcode,
  isUpcE,
}: Pick<Scan, 'status' | 'isConfirmed' | 'barcode' | 'isUpcE'>): boolean {
  if (status === 'manual' || barcode === null) {
    return false;
  }
  return isConfirmed === null ? isAmbiguousBarcode({ barcode, isUpcE }) : !isConfirmed;
}

/** A format 1 listing has no name of its own. */
export function getListingName({ listing, productName }: Partial<LabelFields>): string | null {
  return listing?.name ?? productName ?? null;
}

function normalizeName(name: string | null): string {
  return normalizeSearchText(name ?? '').replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns true when a listing named `listingName` can be another shop's product than `label`. */
export function mayBeDifferentProduct(label: LabelFields, listingName: string | null): boolean {
  const { barcode, isUpcE, listing } = label;
  return (
    barcode !== null &&
    isAmbiguousBarcode({ barcode, isUpcE }) &&
    (listing === null || normalizeName(getListingName(label)) !== normalizeName(listingName))
  );
}

function isConfirmedRecord(record: LabelRecord): boolean {
  return record.recordType !== 'scan' || !needsConfirmation(record);
}

/** Drops each unconfirmed scan that shares no name with `subject` or with a confirmed record. */
export function filterSameProduct(
  records: LabelRecord[],
  subject: Pick<LabelFields, 'productName'>
): LabelRecord[] {
  const knownNames = [subject, ...records.filter(isConfirmedRecord)]
    .flatMap(record => [record.productName, getListingName(record)])
    .map(normalizeName)
    .filter(Boolean);
  return records.filter(
    record => isConfirmedRecord(record) || knownNames.includes(normalizeName(record.productName))
  );
}
