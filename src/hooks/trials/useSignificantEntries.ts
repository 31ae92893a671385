import { hasUnreadableRows } from '@/database/recordQueries';
import type { QueryResult } from '@/hooks/queryResult';
import type { TrialEntry } from '@/schemas/foodTrial';
import { trialsApi } from '@/store/trials/trialsApi';

/** Returns each trial's latest entry without a reaction, and all entries with one, newest first. */
export function useSignificantEntries(childId: string): QueryResult<TrialEntry[]> {
  const { currentData, isError, refetch } = trialsApi.useListSignificantEntriesQuery(childId);
  const isIncomplete = currentData && hasUnreadableRows(currentData);
  return { data: currentData?.records, isIncomplete, isError, refetch };
}
