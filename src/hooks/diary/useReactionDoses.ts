import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { DoseLog } from '@/schemas/medicine';

/** An entry's medication is derived from the `doseLog` records that have its `reactionId`. */
export function useReactionDoses(childId: string, reactionId: string): QueryResult<DoseLog[]> {
  return useRecords({ recordType: 'doseLog', childId, fieldValues: { reactionId } });
}
