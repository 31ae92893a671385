import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import { compareLabels, type LabelChange } from '@/domain/scanner/compareLabels';
import { getCurrentLabel, listLabelVersions } from '@/domain/scanner/labelVersions';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { getRecentScanCutoff } from '@/domain/scanner/retryRules';
import type { Product } from '@/schemas/product';

export interface ProductDetails {
  product: Product;
  /** Its latest scans, then its kept labels, each newest first. */
  records: LabelRecord[];
  /** True when `records` omits a row that is corrupt or has a higher `schemaVersion`. */
  hasUnreadableRecords?: boolean;
}

export function getPackEnteredInstant({ records }: ProductDetails): string | null {
  return getCurrentLabel(records)?.packLabel?.enteredAt ?? null;
}

/** Returns when a parent last read the pack or entered its ingredients, or null if nobody has. */
export function getPackCheckedInstant(details: ProductDetails): string | null {
  const instants = [details.product.packCheckedAt, getPackEnteredInstant(details)];
  return instants.filter(Boolean).sort().at(-1) ?? null;
}

/** A check on an earlier day counts from its start, so that it hides no change of that day. */
export function toPackCheckedInstant(calendarDate: string, now: Date): string {
  const date = calendarDate === toCalendarDate(now) ? now : parseCalendarDate(calendarDate);
  return date.toISOString();
}

/** Returns the latest label change of the past month, unless the pack was checked after it. */
export function findRecentChange(details: ProductDetails, now: Date): LabelChange | null {
  const versions = listLabelVersions(details.records).reverse();
  const uncheckedVersions = versions.filter(
    ({ seenAt }) =>
      seenAt >= getRecentScanCutoff(now) &&
      seenAt > (details.product.packCheckedAt ?? '') &&
      // Includes the pack entry's own change, which the other parent has not seen.
      seenAt >= (getPackEnteredInstant(details) ?? '')
  );
  for (const version of uncheckedVersions) {
    const previousVersion = versions.find(
      ({ source, seenAt }) => source === version.source && seenAt < version.seenAt
    );
    const change = previousVersion && compareLabels(previousVersion, version);
    if (change) {
      return change;
    }
  }
  return null;
}
