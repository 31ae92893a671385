import { getOriginalId } from '@/domain/records/derivedIds';
import type { ProductLabel } from '@/schemas/product';
import type { LabelFields, Scan } from '@/schemas/scan';

import { isAmbiguousBarcode } from './barcode';

export type LabelRecord = Scan | ProductLabel;

/** Returns a value that is equal for all scans of one product. */
export function getProductKey(scan: Pick<Scan, 'productKey' | 'barcode' | 'id'>): string {
  return scan.productKey ?? scan.barcode ?? getOriginalId(scan.id);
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

/** Drops each unconfirmed scan among `records` whose name is not that of `subject`. */
export function filterSameProduct(
  records: LabelRecord[],
  subject: Pick<LabelFields, 'productName'>
): LabelRecord[] {
  return records.filter(
    record =>
      record.recordType !== 'scan' ||
      !needsConfirmation(record) ||
      (record.productName !== null && record.productName === subject.productName)
  );
}
