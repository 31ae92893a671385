import type { HistoryRecords } from '@/domain/trials/allergenHistory';
import { combineResults, toPageData, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import { trialsApi } from '@/store/trials/trialsApi';

/** These queries have no limit, because a limit could hide an old reaction. */
export function useHistoryRecords(childId: string): QueryResult<HistoryRecords> {
  const entries = trialsApi.useListSignificantEntriesQuery(childId);
  const diary = trialsApi.useGetDiarySummaryQuery(childId);
  return combineResults<HistoryRecords>({
    trials: useRecords({ recordType: 'foodTrial', childId }),
    entries: { ...entries, ...toPageData(entries.currentData) },
    steps: useRecords({ recordType: 'ladderStep', childId }),
    diary: { ...diary, data: diary.currentData },
  });
}
