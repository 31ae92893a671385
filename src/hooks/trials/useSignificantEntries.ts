import { toPageData, type QueryResult } from '@/hooks/queryResult';
import type { TrialEntry } from '@/schemas/foodTrial';
import { trialsApi } from '@/store/trials/trialsApi';

/** Returns each trial's latest entry without a reaction, and all entries with one, newest first. */
export function useSignificantEntries(childId: string): QueryResult<TrialEntry[]> {
  const { currentData, isError, refetch } = trialsApi.useListSignificantEntriesQuery(childId);
  return { ...toPageData(currentData), isError, refetch };
}
