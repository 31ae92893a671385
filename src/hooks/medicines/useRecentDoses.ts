import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { DoseLog } from '@/schemas/medicine';

export const RECENT_DOSE_LIMIT = 100;

/** Returns the child's latest doses of all drugs, newest first. */
export function useRecentDoses(childId: string): QueryResult<DoseLog[]> {
  return useRecords({
    recordType: 'doseLog',
    childId,
    order: 'descending',
    limit: RECENT_DOSE_LIMIT,
  });
}
