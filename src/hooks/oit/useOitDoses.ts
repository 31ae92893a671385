import { getDoseDay } from '@/domain/medicines/doseSlots';
import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { OitDose, OitPlan } from '@/schemas/oit';

/** Newest first. */
export function useLatestDoses(planId: string, limit: number): QueryResult<OitDose[]> {
  return useRecords({ recordType: 'oitDose', parentId: planId, order: 'descending', limit });
}

/** Returns the doses of the dose day that contains `instant`, newest first. */
export function useDayDoses(plan: OitPlan, instant: Date): QueryResult<OitDose[]> {
  const { start, end } = getDoseDay(plan.doseTimes, instant);
  return useRecords({
    recordType: 'oitDose',
    parentId: plan.id,
    minSortKey: new Date(start).toISOString(),
    maxSortKey: new Date(end - 1).toISOString(),
    order: 'descending',
  });
}
