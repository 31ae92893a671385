import { hasUnreadableRows, type RecordPage, type RecordQuery } from '@/database/recordQueries';
import type { RecordOf, RecordType } from '@/schemas/records';
import { recordsApi } from '@/store/recordsApi';

import { toPageData, type PagedQueryResult, type QueryResult } from './queryResult';

export function useRecords<T extends RecordType>(
  query: RecordQuery<T>
): QueryResult<RecordOf<T>[]> {
  const { currentData, isError, refetch } = recordsApi.useListRecordsQuery(query);
  return { ...toPageData(currentData as RecordPage<RecordOf<T>> | undefined), isError, refetch };
}

/** `data` is null when no visible record has `id`. */
export function useRecord<T extends RecordType>(
  recordType: T,
  id: string
): QueryResult<RecordOf<T> | null> {
  const result = useRecords({ recordType, id });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export function usePagedRecords<T extends RecordType>(
  query: RecordQuery<T>
): PagedQueryResult<RecordOf<T>> {
  const { currentData, isError, refetch, hasNextPage, fetchNextPage } =
    recordsApi.useListRecordPagesInfiniteQuery(query);
  return {
    data: currentData?.pages.flatMap(page => page.records as RecordOf<T>[]),
    isIncomplete: currentData?.pages.some(hasUnreadableRows),
    isError,
    refetch,
    fetchNextPage: hasNextPage ? fetchNextPage : undefined,
  };
}

export function useRecordCount<T extends RecordType>(query: RecordQuery<T>): QueryResult<number> {
  const { currentData, isError, refetch } = recordsApi.useCountRecordsQuery(query);
  return { data: currentData, isError, refetch };
}
