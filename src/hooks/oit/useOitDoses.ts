import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { OitDose } from '@/schemas/oit';

/** Newest first. */
export function useLatestDoses(planId: string, limit: number): QueryResult<OitDose[]> {
  return useRecords({ recordType: 'oitDose', parentId: planId, order: 'descending', limit });
}

/** Returns the doses of the local day that contains `date`, newest first. */
export function useDayDoses(planId: string, date: Date): QueryResult<OitDose[]> {
  return useRecords({
    recordType: 'oitDose',
    parentId: planId,
    minSortKey: startOfDay(date).toISOString(),
    maxSortKey: endOfDay(date).toISOString(),
    order: 'descending',
  });
}
