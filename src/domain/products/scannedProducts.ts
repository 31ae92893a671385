import { listCurrentVersions } from '@/domain/scanner/labelVersions';
import {
  getProductKey,
  needsConfirmation,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import type { LabelData } from '@/schemas/labelResult';
import type { Scan } from '@/schemas/scan';

import type { ProductDetails } from './productState';

export interface ScannedProduct {
  /** The product key. */
  id: string;
  productName: string | null;
  brand: string | null;
  barcode: string | null;
  /** The current pack labels and listings. A check must read all of them, with their tags. */
  labels: LabelData[];
}

export function listScannedProducts(
  products: ProductDetails[],
  scans: { scan: Scan; records: LabelRecord[] }[]
): ScannedProduct[] {
  const entries = [
    ...products.map(({ product, records }) => ({ subject: product, records })),
    ...scans
      .filter(({ scan }) => !needsConfirmation(scan))
      .map(({ scan, records }) => ({ subject: scan, records: [scan, ...records] })),
  ];
  const productsByKey = new Map<string, ScannedProduct>();
  for (const { subject, records } of entries) {
    const { productName, brand, barcode } = subject;
    const id = getProductKey(subject);
    const labels = listCurrentVersions(records).map(version => version.data);
    if (
      !productsByKey.has(id) &&
      labels.some(label => label.ingredientsText || label.englishText)
    ) {
      productsByKey.set(id, { id, productName, brand, barcode, labels });
    }
  }
  return [...productsByKey.values()];
}
