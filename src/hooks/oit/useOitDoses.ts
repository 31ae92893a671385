import { getDoseDay } from '@/domain/medicines/doseSlots';
import { filterPlanDoses } from '@/domain/oit/duplicatePlans';
import { combineResults, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { useActivePlans } from './useActivePlans';

/** Newest first. */
export function useLatestDoses(planId: string, limit: number): QueryResult<OitDose[]> {
  return useRecords({ recordType: 'oitDose', parentId: planId, order: 'descending', limit });
}

/** Returns the doses in `range` of `plan` and its possible duplicates, oldest first. */
export function usePlanDoses(
  plan: OitPlan,
  range: { minSortKey: string; maxSortKey?: string }
): QueryResult<OitDose[]> {
  const { data, ...result } = combineResults({
    plans: useActivePlans(),
    doses: useRecords({ recordType: 'oitDose', ...range }),
  });
  return { ...result, data: data && filterPlanDoses(plan, data.plans, data.doses) };
}

/** Like `usePlanDoses`, for the dose day that contains `instant`. */
export function useDayDoses(plan: OitPlan, instant: Date): QueryResult<OitDose[]> {
  const { start, end } = getDoseDay(plan.doseTimes, instant);
  return usePlanDoses(plan, {
    minSortKey: new Date(start).toISOString(),
    maxSortKey: new Date(end - 1).toISOString(),
  });
}
