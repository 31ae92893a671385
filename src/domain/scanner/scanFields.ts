import type { PackEntry } from '@/schemas/forms/packLabelForm';
import type { RecordFields } from '@/schemas/records';
import type { Scan } from '@/schemas/scan';

import { checkScan, readScan, type AllergyProfile } from './checkScan';
import { summarizeResult } from './scanSummary';

/** A product database's entry. Empty tag lists mean missing data. */
export interface Product {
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
  editedAt: string | null;
}

export type ScanFields = RecordFields<'scan'>;

type ProductFields = Pick<
  Scan,
  'productName' | 'brand' | 'allergens' | 'traces' | 'listing' | 'packLabel'
>;

function copyProductFields(scan: ScanFields | null): ProductFields {
  return {
    productName: scan?.productName ?? null,
    brand: scan?.brand ?? null,
    allergens: scan?.allergens ?? [],
    traces: scan?.traces ?? [],
    listing: scan?.listing ?? null,
    packLabel: scan?.packLabel ?? null,
  };
}

function addSavedResult(
  fields: Omit<ScanFields, 'savedResult'>,
  profile: AllergyProfile
): ScanFields {
  return { ...fields, savedResult: summarizeResult(checkScan(readScan(fields), profile)) };
}

/** The new scan holds the data of `earlierScan`, so it has a result without a connection. */
export function createPendingScan(
  barcode: string,
  earlierScan: ScanFields | null,
  profile: AllergyProfile,
  now: Date
): ScanFields {
  return addSavedResult(
    {
      ...copyProductFields(earlierScan),
      barcode,
      status: 'pending',
      lookupStatus: 'pending',
      scannedAt: now.toISOString(),
    },
    profile
  );
}

/** The new scan keeps the listing and the unfinished lookup of `sourceScan`. */
export function createManualScan(
  { productName, ingredientsText, language }: PackEntry,
  sourceScan: ScanFields | null,
  profile: AllergyProfile,
  now: Date
): ScanFields {
  return addSavedResult(
    {
      ...copyProductFields(sourceScan),
      barcode: sourceScan?.barcode ?? null,
      productName: productName || (sourceScan?.productName ?? null),
      packLabel: { ingredientsText, language, enteredAt: now.toISOString() },
      status: 'manual',
      lookupStatus: sourceScan?.lookupStatus ?? null,
      scannedAt: now.toISOString(),
    },
    profile
  );
}

/** Returns `scan` after a completed lookup. `product` is null when the barcode was not found. */
export function applyLookup(
  scan: ScanFields,
  product: Product | null,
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

  const { name, brand, allergens, traces, ...listing } = product;
  return addSavedResult(
    {
      ...scan,
      status,
      lookupStatus,
      productName: isManual ? (scan.productName ?? name) : (name ?? scan.productName),
      brand,
      allergens,
      traces,
      listing: { ...listing, fetchedAt: now.toISOString() },
    },
    profile
  );
}

/** Returns the instant of the oldest data that `scan` took from an earlier scan, or null. */
export function getEarlierDataInstant(scan: ScanFields): string | null {
  const instants = [
    scan.lookupStatus === 'resolved' ? undefined : scan.listing?.fetchedAt,
    scan.status === 'manual' ? undefined : scan.packLabel?.enteredAt,
  ];
  return instants.filter(Boolean).sort()[0] ?? null;
}
