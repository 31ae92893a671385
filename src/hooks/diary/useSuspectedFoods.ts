import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { QueryResult } from '@/hooks/queryResult';
import { diaryApi } from '@/store/diary/diaryApi';

/** Pass `data` unchanged to the `findSuspectsIn…` functions, which index it by its identity. */
export function useSuspectedFoods(childIds: string[]): QueryResult<SuspectedFood[]> {
  const { currentData, error, refetch } = diaryApi.useListSuspectedFoodsQuery(childIds);
  // Unlike RTK Query's `isError`, `error` lasts through the retry that each new subscriber starts.
  // A screen that waits for this query would otherwise remount its subscribers forever.
  const isError = error !== undefined;
  // After a failed refetch, `currentData` lacks the entry that caused the refetch.
  return { data: isError ? undefined : currentData, isError, refetch };
}
