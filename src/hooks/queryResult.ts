import { hasUnreadableRows, type RecordPage } from '@/database/recordQueries';

export interface QueryResult<TData> {
  /** Undefined while loading. It is never the result of a previous argument. */
  data: TData | undefined;
  /** True when `data` omits records that only a later release can read. */
  isIncomplete?: boolean;
  isError: boolean;
  refetch: () => void;
}

export interface PagedQueryResult<TItem> extends QueryResult<TItem[]> {
  fetchNextPage?: () => void;
}

export function toPageData<TRecord>(
  page: RecordPage<TRecord> | undefined
): Pick<QueryResult<TRecord[]>, 'data' | 'isIncomplete'> {
  return { data: page?.records, isIncomplete: page && hasUnreadableRows(page) };
}

/** Returns one result that has `data` when all of `results` do, and fails when any of them does. */
export function combineResults<TData extends object>(results: {
  [TName in keyof TData]: QueryResult<TData[TName]>;
}): QueryResult<TData> {
  const entries = Object.entries<QueryResult<unknown>>(results);
  const isLoaded = entries.every(([, result]) => result.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, result]) => [name, result.data])) as TData)
      : undefined,
    isIncomplete: entries.some(([, result]) => result.isIncomplete),
    isError: entries.some(([, result]) => result.isError),
    refetch: () => entries.forEach(([, result]) => result.refetch()),
  };
}

/** Named results in which null `data` means a deleted record. */
export type RecordResults<TData> = { [TName in keyof TData]: QueryResult<TData[TName] | null> };

/** Like `combineResults`, but `data` is null when any of `results` is a deleted record. */
export function combineRecordResults<TData extends object>(
  results: RecordResults<TData>
): QueryResult<TData | null> {
  const { data, ...result } =
    combineResults<{ [TName in keyof TData]: TData[TName] | null }>(results);
  return { ...result, data: data && (Object.values(data).includes(null) ? null : (data as TData)) };
}
