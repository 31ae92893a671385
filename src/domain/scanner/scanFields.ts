import type { PackEntry } from '@/schemas/forms/packLabelForm';
import type { RecordFields } from '@/schemas/records';
import type { LabelFields } from '@/schemas/scan';

import type { ScannedCode } from './barcode';
import { checkScan, type AllergyProfile } from './checkScan';
import { getNextInstant, listLabelVersions, listPackRevisions } from './labelVersions';
import { readScan } from './readScan';
import { summarizeResult } from './scanSummary';

/** A product database's entry. Empty tag lists mean missing data. */
export interface ListedProduct {
  name: string | null;
  brand: string | null;
  allergens: string[];
  traces: string[];
  ingredientsText: string;
  /** The ISO 639-1 code of `ingredientsText`, or an empty string when it is unknown. */
  language: string;
  englishText: string;
  ingredientTags: string[];
  /** The entry's web page. */
  sourceUrl: string;
  imageUrl: string | null;
  editedAt: string | null;
}

export type ScanFields = RecordFields<'scan'>;

type ScanInputs = Omit<ScanFields, 'savedResult'>;

export function copyLabelFields(label: LabelFields | null): LabelFields {
  return {
    barcode: label?.barcode ?? null,
    isUpcE: label?.isUpcE ?? null,
    productKey: label?.productKey ?? null,
    productName: label?.productName ?? null,
    brand: label?.brand ?? null,
    allergens: label?.allergens ?? [],
    traces: label?.traces ?? [],
    listing: label?.listing ?? null,
    packLabel: label?.packLabel ?? null,
  };
}

function createScanInputs(label: LabelFields | null, now: Date): ScanInputs {
  // A product with its own key is not the one that the database lists for its barcode.
  const status = label?.productKey ? 'resolved' : 'pending';
  return {
    ...copyLabelFields(label),
    status,
    lookupStatus: status,
    isConfirmed: null,
    rejectedProductKeys: [],
    scannedAt: now.toISOString(),
  };
}

function addSavedResult(inputs: ScanInputs, profile: AllergyProfile): ScanFields {
  return { ...inputs, savedResult: summarizeResult(checkScan(readScan(inputs), profile)) };
}

/** The new scan holds `knownLabel`, so it has a result without a connection. */
export function createBarcodeScan(
  code: ScannedCode,
  knownLabel: LabelFields | null,
  profile: AllergyProfile,
  now: Date
): ScanFields {
  return addSavedResult({ ...createScanInputs(knownLabel, now), ...code }, profile);
}

/** Returns a confirmed scan that needs no lookup, dated when `label` was seen. */
export function createScanFromLabel(label: LabelFields, profile: AllergyProfile): ScanFields {
  const inputs = createScanInputs(label, new Date(listLabelVersions([label]).at(-1)!.seenAt));
  return addSavedResult(
    { ...inputs, status: 'resolved', lookupStatus: 'resolved', isConfirmed: true },
    profile
  );
}

/**
 * The new scan keeps the listing and the unfinished lookup of `source`. It replaces the pack labels
 * in `shownRecords`, from which the form started, and no others.
 */
export function createManualScan(
  { productName, ingredientsText, language }: PackEntry,
  source: (LabelFields & Pick<ScanFields, 'lookupStatus'>) | null,
  profile: AllergyProfile,
  now: Date,
  shownRecords: LabelFields[] = source ? [source] : []
): ScanFields {
  const enteredAt = getNextInstant(
    now,
    listPackRevisions(source ? [source] : [])
      .sort()
      .at(-1)
  );
  const replacedRevisions = listPackRevisions(shownRecords);
  return addSavedResult(
    {
      ...createScanInputs(source, now),
      productName: productName || null,
      packLabel: { ingredientsText, language, enteredAt, replacedRevisions },
      status: 'manual',
      lookupStatus: source?.lookupStatus ?? null,
    },
    profile
  );
}

/** Returns the manual `scan` with the text and name of `entry`, and with its original dates. */
export function correctManualScan(
  entry: PackEntry,
  scan: ScanFields,
  profile: AllergyProfile,
  now: Date
): ScanFields {
  const { ingredientsText, language } = entry;
  const enteredAt = scan.packLabel?.enteredAt ?? scan.scannedAt;
  const correctedAt = getNextInstant(now, scan.packLabel?.correctedAt ?? enteredAt);
  const replacedRevisions = listPackRevisions([scan]);
  return {
    ...createManualScan(entry, scan, profile, now),
    packLabel: { ingredientsText, language, enteredAt, correctedAt, replacedRevisions },
    scannedAt: scan.scannedAt,
  };
}

/** Returns `scan` as a scan of a new product with `productKey`. It keeps only what was typed for it. */
export function detachScan(
  scan: ScanFields,
  productKey: string,
  profile: AllergyProfile
): ScanFields {
  const isManual = scan.status === 'manual';
  const hasTypedName = isManual && scan.productName !== scan.listing?.name;
  return addSavedResult(
    {
      ...createScanInputs(null, new Date(scan.scannedAt)),
      barcode: scan.barcode,
      isUpcE: scan.isUpcE,
      productKey,
      productName: hasTypedName ? scan.productName : null,
      packLabel: isManual ? scan.packLabel : null,
      status: isManual ? 'manual' : 'unresolved',
      // A retry would restore the rejected listing.
      lookupStatus: 'resolved',
    },
    profile
  );
}

/** Returns `label` with `product` as its listing. */
export function applyListing(label: LabelFields, product: ListedProduct, now: Date): LabelFields {
  const { brand, allergens, traces, ...listing } = product;
  return {
    ...copyLabelFields(label),
    productName: product.name ?? label.productName,
    brand,
    allergens,
    traces,
    listing: { ...listing, fetchedAt: getNextInstant(now, label.listing?.fetchedAt) },
  };
}

/** Returns `scan` after a completed lookup. `product` is null when the barcode was not found. */
export function applyLookup(
  scan: ScanFields,
  product: ListedProduct | null,
  profile: AllergyProfile,
  now: Date
): ScanFields {
  const isManual = scan.status === 'manual';
  const lookupStatus = product ? 'resolved' : 'unresolved';
  const status = isManual ? 'manual' : lookupStatus;
  if (!product) {
    return scan.lookupStatus === 'unresolved'
      ? scan
      : addSavedResult({ ...scan, status, lookupStatus }, profile);
  }
  const label = applyListing(scan, product, now);
  const productName = (isManual && scan.productName) || label.productName;
  return addSavedResult({ ...scan, ...label, productName, status, lookupStatus }, profile);
}

/** Returns the instant of the oldest data that `scan` took from an earlier scan, or null. */
export function getEarlierDataInstant(scan: ScanFields): string | null {
  const instants = [
    scan.lookupStatus === 'resolved' ? undefined : scan.listing?.fetchedAt,
    scan.status === 'manual' ? undefined : scan.packLabel?.enteredAt,
  ];
  return instants.filter(Boolean).sort()[0] ?? null;
}
