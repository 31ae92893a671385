import { compareLabels } from '@/domain/scanner/compareLabels';
import {
  getCurrentLabel,
  haveSameContent,
  includesContent,
  listCurrentVersions,
  listNewestVersions,
} from '@/domain/scanner/labelVersions';
import { mayBeDifferentProduct, type LabelRecord } from '@/domain/scanner/productIdentity';
import { applyListing, copyLabelFields, type ListedProduct } from '@/domain/scanner/scanFields';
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
  return label?.barcode && !mayBeDifferentProduct(label, listedProduct.name)
    ? applyListing(label, listedProduct, now)
    : null;
}

/** Returns the labels in `records` that have a current version which `remainingRecords` lack. */
export function listMissingLabels<T extends LabelFields>(
  records: T[],
  remainingRecords: LabelFields[]
): T[] {
  const remainingVersions = listCurrentVersions(remainingRecords);
  const sourceRecords = listCurrentVersions(records)
    .filter(version => !includesContent(remainingVersions, version))
    .map(version => version.record);
  return records.filter(record => sourceRecords.includes(record));
}

/** Returns the newest label in `records`, or null when `keptLabels` already have it. */
function findNewestUnkeptLabel(
  records: LabelFields[],
  keptLabels: LabelFields[]
): RecordFields<'productLabel'> | null {
  const label = getCurrentLabel(records);
  if (label === null) {
    return null;
  }
  const keptLabel = getCurrentLabel(keptLabels);
  const keptVersions = listNewestVersions(keptLabels);
  const pairs = listNewestVersions([label]).map(version => ({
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

/**
 * Returns the labels to keep for a starred product, given its `records` and any unsaved `newLabels`.
 * The list is empty after an unchanged lookup, which therefore causes no sync.
 */
export function listLabelsToKeep(
  records: LabelRecord[],
  newLabels: LabelFields[]
): RecordFields<'productLabel'>[] {
  const allLabels = [...newLabels, ...records];
  const keptLabels = records.filter(record => record.recordType === 'productLabel');
  const newestLabel = findNewestUnkeptLabel(allLabels, keptLabels);
  const newestLabels = newestLabel ? [newestLabel] : [];
  const concurrentLabels = listMissingLabels(allLabels, [...newestLabels, ...keptLabels]);
  return [
    ...concurrentLabels.map(label => ({ ...copyLabelFields(label), isChange: false })),
    ...newestLabels,
  ];
}
