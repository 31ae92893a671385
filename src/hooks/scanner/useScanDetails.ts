import type { ScanDetails } from '@/database/queries/labelQueries';
import { hasUnreadableRows } from '@/database/recordQueries';
import { scannerApi, type ScanFilter } from '@/store/scanner/scannerApi';

import type { PagedQueryResult, QueryResult } from '../queryResult';

/** `data` is null when no visible scan has `scanId`. */
export function useScanDetails(scanId: string): QueryResult<ScanDetails | null> {
  const { currentData: page, isError, refetch } = scannerApi.useGetScanDetailsQuery(scanId);
  const isIncomplete = page && hasUnreadableRows(page);
  return { data: page && (page.records[0] ?? null), isIncomplete, isError, refetch };
}

/** Returns the scans that match `filter`, newest first. */
export function usePagedScanDetails(filter: ScanFilter): PagedQueryResult<ScanDetails> {
  const query = scannerApi.useListScanPagesInfiniteQuery(filter);
  return {
    data: query.currentData?.pages.flatMap(page => page.records),
    isIncomplete: query.currentData?.pages.some(hasUnreadableRows),
    isError: query.isError,
    refetch: query.refetch,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}
