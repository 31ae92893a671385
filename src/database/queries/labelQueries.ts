import type { ProductDetails } from '@/domain/products/productState';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import {
  filterSameProduct,
  getProductKey,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import type { Product } from '@/schemas/product';
import type { LabelFields, Scan } from '@/schemas/scan';

import type { RecordRepository } from '../recordRepository';

/** Bounds the cost of a product that is scanned every week for years. */
const LATEST_SCAN_COUNT = 5;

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

/**
 * Returns the latest scans with `fieldValues`, and each older one that can hold a current label:
 * every manual scan and the scan with the newest listing. A scan can be listed twice.
 */
async function listLabelScans(
  repository: RecordRepository,
  fieldValues: { barcode: string } | { productKey: string }
): Promise<Scan[]> {
  const query = { recordType: 'scan', fieldValues, order: 'descending' } as const;
  const latestScans = await repository.listRecords({ ...query, limit: LATEST_SCAN_COUNT });
  if (latestScans.length < LATEST_SCAN_COUNT) {
    return latestScans;
  }
  const olderScans = await Promise.all([
    repository.listRecords({ ...query, fieldValues: { ...fieldValues, status: 'manual' } }),
    repository.listRecords({ ...query, sortPath: 'listing.fetchedAt', limit: 1 }),
  ]);
  return [...latestScans, ...olderScans.flat()];
}

async function listProductScans(
  repository: RecordRepository,
  { productKey, barcode }: ProductIdentity
): Promise<Scan[]> {
  const scans = await listLabelScans(
    repository,
    productKey === barcode ? { barcode } : { productKey }
  );
  if (barcode === null) {
    scans.push(...(await repository.listRecords({ recordType: 'scan', id: productKey })));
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
        order: 'descending',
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
  /** True when the family has recorded a product with this barcode that is not the database's. */
  isDisputed: boolean;
}

export async function readBarcodeCandidates(
  repository: RecordRepository,
  barcode: string
): Promise<BarcodeCandidates> {
  const scans = await listLabelScans(repository, { barcode });
  const products = await repository.listRecords({
    recordType: 'product',
    fieldValues: { barcode },
    order: 'descending',
  });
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
