import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { DoseLog } from '@/schemas/medicine';

/** An entry's medication is its dose log records, so the diary and the dose log cannot disagree. */
export function useReactionDoses(childId: string, reactionId: string): QueryResult<DoseLog[]> {
  return useRecords({ recordType: 'doseLog', childId, fieldValues: { reactionId } });
}
