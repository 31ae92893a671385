import { combineResults, type QueryResult } from '@/hooks/queryResult';

/** Like `combineResults`, but `data` is null when any of `results` is a deleted record. */
export function combineRecordResults<TData extends object>(results: {
  [TName in keyof TData]: QueryResult<TData[TName] | null>;
}): QueryResult<TData | null> {
  const { data, ...result } =
    combineResults<{ [TName in keyof TData]: TData[TName] | null }>(results);
  return { ...result, data: data && (Object.values(data).includes(null) ? null : (data as TData)) };
}
