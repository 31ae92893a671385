import type { QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { OitPlan } from '@/schemas/oit';

/** Returns the active plans of every child. */
export function useActivePlans(): QueryResult<OitPlan[]> {
  return useRecords({ recordType: 'oitPlan', fieldValues: { active: true } });
}
