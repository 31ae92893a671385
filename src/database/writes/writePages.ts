import type { OwnedRecord } from '@/domain/records/derivedIds';
import { getRecordRules } from '@/schemas/records';

/** Bounds the time for which one transaction blocks the queries of open screens. */
export const WRITE_PAGE_SIZE = 100;

/**
 * The first page has every record for which `isRoot` is true, and every high-priority type, so that
 * no child is shown without the allergies or the plan.
 */
export function splitIntoPages<TRecord extends OwnedRecord>(
  records: TRecord[],
  isRoot: (record: TRecord) => boolean
): TRecord[][] {
  const isHighPriority = (record: TRecord): boolean =>
    isRoot(record) || getRecordRules(record.recordType).transferPriority !== 'normal';
  const pages = [records.filter(isHighPriority)];
  for (const record of records.filter(candidate => !isHighPriority(candidate))) {
    if (pages.at(-1)!.length >= WRITE_PAGE_SIZE) {
      pages.push([]);
    }
    pages.at(-1)!.push(record);
  }
  return pages;
}
