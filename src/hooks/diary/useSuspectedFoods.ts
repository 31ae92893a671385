import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { QueryResult } from '@/hooks/queryResult';
import { diaryApi } from '@/store/diary/diaryApi';

/** Pass `data` unchanged to the `findSuspectsIn…` functions, which index it by its identity. */
export function useSuspectedFoods(childIds: string[]): QueryResult<SuspectedFood[]> {
  const { currentData, isError, refetch } = diaryApi.useListSuspectedFoodsQuery(childIds);
  // After a failed refetch, `currentData` lacks the entry that caused the refetch.
  return { data: isError ? undefined : currentData, isError, refetch };
}
