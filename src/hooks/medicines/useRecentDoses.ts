import { toPageData, type QueryResult } from '@/hooks/queryResult';
import type { DoseLog } from '@/schemas/medicine';
import { medicinesApi } from '@/store/medicines/medicinesApi';

/** Returns the child's latest doses, including the last ones of every medicine, newest first. */
export function useRecentDoses(childId: string): QueryResult<DoseLog[]> {
  const { currentData, isError, refetch } = medicinesApi.useListRecentDosesQuery(childId);
  return { ...toPageData(currentData), isError, refetch };
}
