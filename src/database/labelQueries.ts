import type { ProductDetails } from '@/domain/products/productState';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import {
  filterSameProduct,
  getProductKey,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import type { Product } from '@/schemas/product';
import type { LabelFields, Scan } from '@/schemas/scan';

import type { RecordRepository } from './recordRepository';

/** Bounds the cost of a product that is scanned every week for years. */
const LATEST_RECORDS = { order: 'descending', limit: 5 } as const;

export interface ScanDetails {
  scan: Scan;
  /** Null unless the scanned product is starred. */
  product: Product | null;
  /** The product's latest scans and kept labels. */
  records: LabelRecord[];
}

interface ProductIdentity {
  productKey: string;
  barcode: string | null;
}

async function listProductScans(
  repository: RecordRepository,
  { productKey, barcode }: ProductIdentity
): Promise<Scan[]> {
  const fieldValues = productKey === barcode ? { barcode } : { productKey };
  const query = { recordType: 'scan', ...LATEST_RECORDS } as const;
  const scans = await repository.listRecords({ ...query, fieldValues });
  if (scans.length === LATEST_RECORDS.limit) {
    // A corrected scan keeps its date, so the newest pack label can be in an older scan.
    const manualFilter = { ...fieldValues, status: 'manual' } as const;
    scans.push(...(await repository.listRecords({ ...query, fieldValues: manualFilter })));
  }
  if (barcode === null) {
    scans.push(...(await repository.listRecords({ ...query, id: productKey })));
  }
  const scansById = new Map(scans.map(scan => [scan.id, scan]));
  return [...scansById.values()].filter(scan => getProductKey(scan) === productKey);
}

async function listLabelRecords(
  repository: RecordRepository,
  identity: ProductIdentity,
  product: Product | null
): Promise<LabelRecord[]> {
  const keptLabels = product
    ? await repository.listRecords({
        recordType: 'productLabel',
        parentId: product.id,
        ...LATEST_RECORDS,
      })
    : [];
  return [...(await listProductScans(repository, identity)), ...keptLabels];
}

/** Returns the star and the labels of a product, with its unconfirmed scans. */
export async function readProductRecords(
  repository: RecordRepository,
  identity: ProductIdentity
): Promise<Omit<ScanDetails, 'scan'>> {
  const [product = null] = await repository.listRecords({
    recordType: 'product',
    fieldValues: { productKey: identity.productKey },
    limit: 1,
  });
  return { product, records: await listLabelRecords(repository, identity, product) };
}

export async function readProductDetails(
  repository: RecordRepository,
  product: Product
): Promise<ProductDetails> {
  const records = await listLabelRecords(repository, product, product);
  return { product, records: filterSameProduct(records, product) };
}

/** Reads the records of each product among `scans` once. */
export function listScanDetails(
  repository: RecordRepository,
  scans: Scan[]
): Promise<ScanDetails[]> {
  const readsByKey = new Map<string, ReturnType<typeof readProductRecords>>();
  return Promise.all(
    scans.map(async scan => {
      const productKey = getProductKey(scan);
      const read =
        readsByKey.get(productKey) ??
        readProductRecords(repository, { productKey, barcode: scan.barcode });
      readsByKey.set(productKey, read);
      const { product, records } = await read;
      return { scan, product, records: filterSameProduct(records, scan) };
    })
  );
}

interface BarcodeCandidates {
  /** The products that a scan of the barcode can be, most recently scanned first. */
  candidates: { productKey: string; label: LabelFields | null }[];
  /** True when the family has met a product with this barcode that is not the database's. */
  isDisputed: boolean;
}

export async function readBarcodeCandidates(
  repository: RecordRepository,
  barcode: string
): Promise<BarcodeCandidates> {
  const query = { fieldValues: { barcode }, ...LATEST_RECORDS };
  const scans = await repository.listRecords({ recordType: 'scan', ...query });
  const products = await repository.listRecords({ recordType: 'product', ...query });
  const productKeys = new Set([...[...scans, ...products].map(getProductKey), barcode]);
  const candidates = await Promise.all(
    [...productKeys].map(async productKey => {
      const { records } = await readProductRecords(repository, { productKey, barcode });
      return { productKey, label: getCurrentLabel(records) };
    })
  );
  return {
    candidates: candidates.filter(({ productKey, label }) => productKey === barcode || label),
    isDisputed: productKeys.size > 1,
  };
}
