import type { ProductDetails } from '@/domain/products/productState';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import {
  filterSameProduct,
  getProductKey,
  type LabelRecord,
} from '@/domain/scanner/productIdentity';
import type { Product } from '@/schemas/product';
import type { LabelFields, Scan } from '@/schemas/scan';

import { hasUnreadableRows, type RecordPage } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

/** Bounds the cost of a product that is scanned every week for years. */
const LATEST_SCAN_COUNT = 5;

export interface ScanDetails {
  scan: Scan;
  /** Null unless the scanned product is starred. */
  product: Product | null;
  /** The product's latest scans and kept labels. */
  records: LabelRecord[];
  /** True when `records` omits a row that is corrupt or has a higher `schemaVersion`. */
  hasUnreadableRecords: boolean;
}

interface ProductIdentity {
  productKey: string;
  barcode: string | null;
}

function concatenatePages<TRecord>(pages: RecordPage<TRecord>[]): RecordPage<TRecord> {
  return {
    records: pages.flatMap(page => page.records),
    rowCount: pages.reduce((rowCount, page) => rowCount + page.rowCount, 0),
  };
}

/**
 * Returns the latest scans with `fieldValues`, and each older one that can hold a current label:
 * every manual scan, the scan with the newest listing and the one with the highest `schemaVersion`.
 * A scan can be listed twice.
 */
async function readLabelScans(
  repository: RecordRepository,
  fieldValues: { barcode: string } | { productKey: string }
): Promise<RecordPage<Scan>> {
  const query = { recordType: 'scan', fieldValues, order: 'descending' } as const;
  const latestPage = await repository.getRecordPage({ ...query, limit: LATEST_SCAN_COUNT });
  if (latestPage.rowCount < LATEST_SCAN_COUNT) {
    return latestPage;
  }
  const olderPages = await Promise.all([
    repository.getRecordPage({ ...query, fieldValues: { ...fieldValues, status: 'manual' } }),
    repository.getRecordPage({ ...query, sortPath: 'listing.fetchedAt', limit: 1 }),
    repository.getRecordPage({ ...query, sortPath: 'schemaVersion', limit: 1 }),
  ]);
  return concatenatePages([latestPage, ...olderPages]);
}

async function readLabelRecords(
  repository: RecordRepository,
  { productKey, barcode }: ProductIdentity,
  product: Product | null
): Promise<Pick<ScanDetails, 'records' | 'hasUnreadableRecords'>> {
  const labelPage = product
    ? await repository.getRecordPage({
        recordType: 'productLabel',
        parentId: product.id,
        order: 'descending',
      })
    : { records: [], rowCount: 0 };
  const scanPages = [
    await readLabelScans(repository, productKey === barcode ? { barcode } : { productKey }),
  ];
  if (barcode === null) {
    scanPages.push(await repository.getRecordPage({ recordType: 'scan', id: productKey }));
  }
  const scansById = new Map(scanPages.flatMap(page => page.records).map(scan => [scan.id, scan]));
  const scans = [...scansById.values()].filter(scan => getProductKey(scan) === productKey);
  return {
    records: [...scans, ...labelPage.records],
    hasUnreadableRecords: [...scanPages, labelPage].some(hasUnreadableRows),
  };
}

/** Returns the star and the labels of a product, with its unconfirmed scans. */
export async function readProductRecords(
  repository: RecordRepository,
  identity: ProductIdentity
): Promise<Omit<ScanDetails, 'scan'>> {
  const productPage = await repository.getRecordPage({
    recordType: 'product',
    fieldValues: { productKey: identity.productKey },
    limit: 1,
  });
  const [product = null] = productPage.records;
  const { records, hasUnreadableRecords } = await readLabelRecords(repository, identity, product);
  // The kept labels of an unreadable `product` row are not read.
  return {
    product,
    records,
    hasUnreadableRecords: hasUnreadableRecords || hasUnreadableRows(productPage),
  };
}

export async function readProductDetails(
  repository: RecordRepository,
  product: Product
): Promise<ProductDetails> {
  const { records, hasUnreadableRecords } = await readLabelRecords(repository, product, product);
  return { product, records: filterSameProduct(records, product), hasUnreadableRecords };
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
      const details = await read;
      return { ...details, scan, records: filterSameProduct(details.records, scan) };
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
  const { records: scans } = await readLabelScans(repository, { barcode });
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
