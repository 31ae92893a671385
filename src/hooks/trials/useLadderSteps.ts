import { sortByOrder } from '@/domain/records/recordOrder';
import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { LadderStep } from '@/schemas/foodTrial';

/** Returns the steps in ladder order. */
export function useLadderSteps(trialId: string): QueryResult<LadderStep[]> {
  const result = useRecords({ recordType: 'ladderStep', parentId: trialId });
  return { ...result, data: result.data && sortByOrder(result.data) };
}
