import type { OwnedRecord } from '@/domain/records/derivedIds';
import { isHighPriorityType } from '@/domain/records/transferPriority';

import type { WriteContext } from './writeContext';

/** Bounds the time for which one transaction blocks the queries of open screens. */
export const WRITE_PAGE_SIZE = 100;

export function splitByPageSize<TItem>(items: TItem[]): TItem[][] {
  return Array.from({ length: Math.ceil(items.length / WRITE_PAGE_SIZE) }, (_value, index) =>
    items.slice(index * WRITE_PAGE_SIZE, (index + 1) * WRITE_PAGE_SIZE)
  );
}

/** Calls `mapPage` for each page of `records` in one transaction. Other children's queries run in between. */
export async function mapPages<TRecord extends { childId: string }, TResult>(
  { runWaitingQueries }: WriteContext,
  records: TRecord[],
  mapPage: (page: TRecord[]) => Promise<TResult>
): Promise<TResult[]> {
  const childIds = [...new Set(records.map(record => record.childId))];
  const results: TResult[] = [];
  for (const page of splitByPageSize(records)) {
    if (page.length < records.length) {
      await runWaitingQueries?.(childIds);
    }
    results.push(await mapPage(page));
  }
  return results;
}

/**
 * The first page has every record for which `isRoot` is true, and every high-priority type, so that
 * no child is shown without the allergies or the plan.
 */
export function splitIntoPages<TRecord extends OwnedRecord>(
  records: TRecord[],
  isRoot: (record: TRecord) => boolean
): TRecord[][] {
  const isHighPriority = (record: TRecord): boolean =>
    isRoot(record) || isHighPriorityType(record.recordType);
  const pages = [records.filter(isHighPriority)];
  for (const record of records.filter(candidate => !isHighPriority(candidate))) {
    if (pages.at(-1)!.length >= WRITE_PAGE_SIZE) {
      pages.push([]);
    }
    pages.at(-1)!.push(record);
  }
  return pages;
}
