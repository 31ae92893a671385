import { isAmbiguousBarcode } from '@/domain/scanner/barcode';
import { compareLabels } from '@/domain/scanner/compareLabels';
import {
  getCurrentLabel,
  haveSameContent,
  listCurrentVersions,
} from '@/domain/scanner/labelVersions';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { applyListing, type ListedProduct } from '@/domain/scanner/scanFields';
import type { RecordFields } from '@/schemas/records';
import type { LabelFields } from '@/schemas/scan';

/**
 * Returns the product's label after a lookup, or null when `listedProduct` may be another shop's
 * product with the same barcode, which only a parent can confirm.
 */
export function getRefreshedLabel(
  records: LabelRecord[],
  listedProduct: ListedProduct,
  now: Date
): LabelFields | null {
  const label = getCurrentLabel(records);
  if (!label?.barcode) {
    return null;
  }
  const { barcode, isUpcE, listing, productName } = label;
  const isSameListing = listing !== null && listedProduct.name === (listing.name ?? productName);
  return isSameListing || !isAmbiguousBarcode({ barcode, isUpcE })
    ? applyListing(label, listedProduct, now)
    : null;
}

/**
 * Returns the label to keep for a starred product, given its `records` and any unsaved `newLabels`,
 * or null when its kept labels are up to date. An unchanged lookup therefore causes no sync.
 */
export function findLabelToKeep(
  records: LabelRecord[],
  newLabels: LabelFields[]
): RecordFields<'productLabel'> | null {
  const label = getCurrentLabel([...newLabels, ...records]);
  if (label === null) {
    return null;
  }
  const keptLabels = records.filter(record => record.recordType === 'productLabel');
  const keptLabel = getCurrentLabel(keptLabels);
  const keptVersions = listCurrentVersions(keptLabels);
  const pairs = listCurrentVersions([label]).map(version => ({
    version,
    kept: keptVersions.find(({ source }) => source === version.source),
  }));
  const isUpToDate =
    pairs.every(({ version, kept }) => kept && haveSameContent(kept, version)) &&
    label.packLabel?.enteredAt === keptLabel?.packLabel?.enteredAt &&
    label.listing?.imageUrl === keptLabel?.listing?.imageUrl;
  if (isUpToDate) {
    return null;
  }
  const isChange = pairs.some(
    ({ version, kept }) => kept && kept.seenAt < version.seenAt && compareLabels(kept, version)
  );
  return { ...label, isChange };
}
