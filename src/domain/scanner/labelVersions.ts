import type { LabelData } from '@/schemas/labelResult';
import type { LabelFields } from '@/schemas/scan';

import { getListingName, mayBeDifferentProduct } from './productIdentity';

/** In order of authority. */
const LABEL_SOURCES = ['pack', 'database'] as const;

export type LabelSource = (typeof LABEL_SOURCES)[number];

/** A product's label from one source at one time. Several records can hold a copy of it. */
export interface LabelVersion {
  source: LabelSource;
  seenAt: string;
  /** Later than `seenAt` after a correction of typed text. */
  revisedAt: string;
  data: LabelData;
  record: LabelFields;
}

function extractVersions(record: LabelFields): LabelVersion[] {
  const versions: LabelVersion[] = [];
  if (record.listing) {
    const { ingredientsText, language, englishText, ingredientTags, fetchedAt } = record.listing;
    const tags = { ingredientTags, allergenTags: record.allergens, traceTags: record.traces };
    const data = { ingredientsText, language, englishText, ...tags };
    versions.push({ source: 'database', seenAt: fetchedAt, revisedAt: fetchedAt, data, record });
  }
  if (record.packLabel) {
    const { ingredientsText, language, enteredAt, correctedAt = enteredAt } = record.packLabel;
    const tags = { ingredientTags: [], allergenTags: [], traceTags: [] };
    const data = { ingredientsText, language, englishText: '', ...tags };
    versions.push({ source: 'pack', seenAt: enteredAt, revisedAt: correctedAt, data, record });
  }
  return versions;
}

/** Returns the latest revision of each version in `records`, oldest version first. */
export function listLabelVersions(records: LabelFields[]): LabelVersion[] {
  const versionsById = new Map<string, LabelVersion>();
  for (const version of records.flatMap(extractVersions)) {
    const id = `${version.source} ${version.seenAt}`;
    if (version.revisedAt > (versionsById.get(id)?.revisedAt ?? '')) {
      versionsById.set(id, version);
    }
  }
  return [...versionsById.values()].sort(
    (first, second) => Date.parse(first.seenAt) - Date.parse(second.seenAt)
  );
}

/** Returns the newest version of each source. */
export function listNewestVersions(records: LabelFields[]): LabelVersion[] {
  const versions = listLabelVersions(records);
  return LABEL_SOURCES.flatMap(
    source => versions.findLast(version => version.source === source) ?? []
  );
}

export function haveSameContent(first: LabelVersion, second: LabelVersion): boolean {
  return (
    first.source === second.source && JSON.stringify(first.data) === JSON.stringify(second.data)
  );
}

export function includesContent(versions: LabelVersion[], version: LabelVersion): boolean {
  return versions.some(other => haveSameContent(other, version));
}

/** Device clocks can be wrong, so a later `seenAt` alone never replaces a version. */
function isReplacedBy(version: LabelVersion, other: LabelVersion): boolean {
  if (version.source === 'pack') {
    return other.record.packLabel?.replacedRevisions?.includes(version.revisedAt) ?? false;
  }
  const editedAt = version.record.listing?.editedAt ?? '';
  return (
    other.seenAt > version.seenAt &&
    (other.record.listing?.editedAt ?? editedAt) >= editedAt &&
    !mayBeDifferentProduct(version.record, getListingName(other.record))
  );
}

/**
 * Returns the versions that a check must read: for each source, the newest one and then any other
 * that nothing has replaced. A listing never replaces a pack's label.
 */
export function listCurrentVersions(records: LabelFields[]): LabelVersion[] {
  const allVersions = records.flatMap(extractVersions);
  return listNewestVersions(records)
    .flatMap(newestVersion => {
      const versions = allVersions.filter(({ source }) => source === newestVersion.source);
      return [
        newestVersion,
        ...versions.filter(version => !versions.some(other => isReplacedBy(version, other))),
      ];
    })
    .filter((version, index, versions) => !includesContent(versions.slice(0, index), version));
}

/** Returns the `revisedAt` of every pack label that `records` hold or have replaced. */
export function listPackRevisions(records: LabelFields[]): string[] {
  const revisions = records.flatMap(({ packLabel }) =>
    packLabel
      ? [...(packLabel.replacedRevisions ?? []), packLabel.correctedAt ?? packLabel.enteredAt]
      : []
  );
  return [...new Set(revisions)];
}

/** Returns the text of every current pack label in `records`, which a new entry starts from. */
export function getCurrentPackText(records: LabelFields[]): string {
  return listCurrentVersions(records)
    .filter(({ source }) => source === 'pack')
    .map(({ data }) => data.ingredientsText)
    .join('\n\n');
}

/** Returns the newest pack label and listing in `records`, or null when they have neither. */
export function getCurrentLabel(records: LabelFields[]): LabelFields | null {
  const versions = listLabelVersions(records);
  const newestRecord = versions.at(-1)?.record;
  if (!newestRecord) {
    return null;
  }
  const listingRecord = versions.findLast(({ source }) => source === 'database')?.record;
  return {
    barcode: newestRecord.barcode,
    isUpcE: newestRecord.isUpcE,
    productKey: newestRecord.productKey,
    productName: newestRecord.productName,
    brand: listingRecord?.brand ?? null,
    allergens: listingRecord?.allergens ?? [],
    traces: listingRecord?.traces ?? [],
    listing: listingRecord?.listing ?? null,
    packLabel: versions.findLast(({ source }) => source === 'pack')?.record.packLabel ?? null,
  };
}

/** Returns `now`, or the instant after `previousInstant` if a wrong clock put that in the future. */
export function getNextInstant(now: Date, previousInstant: string | undefined): string {
  const minTimeMs = previousInstant ? Date.parse(previousInstant) + 1 : 0;
  return new Date(Math.max(now.getTime(), minTimeMs)).toISOString();
}
