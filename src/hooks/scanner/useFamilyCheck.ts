import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { checkFamily, type ChildResult } from '@/domain/scanner/checkFamily';
import type { ScanReading } from '@/domain/scanner/readScan';

import { useSuspectedFoods } from '../diary/useSuspectedFoods';
import type { QueryResult } from '../queryResult';
import { useChildProfiles } from '../useFamily';

export function useFamilySuspects(): QueryResult<SuspectedFood[]> {
  return useSuspectedFoods(useChildProfiles().map(({ child }) => child.id));
}

/**
 * Withholds the data of `result` while the diary loads, so that "none listed" never shows before its
 * notes. A failed diary query must not hide a warning, so screens report it with `DiaryErrorNotice`.
 */
export function useResultAfterSuspects<TResult extends QueryResult<unknown>>(
  result: TResult
): TResult {
  const { data, isError } = useFamilySuspects();
  return data === undefined && !isError ? { ...result, data: undefined } : result;
}

/** Returns each child's result for `reading`, starting with the child with `firstChildId`. */
export function useFamilyCheck(reading: ScanReading, firstChildId?: string): ChildResult[] {
  const profiles = useChildProfiles();
  const suspects = useFamilySuspects().data;
  const orderedProfiles = [
    ...profiles.filter(({ child }) => child.id === firstChildId),
    ...profiles.filter(({ child }) => child.id !== firstChildId),
  ];
  return checkFamily(reading, orderedProfiles, suspects);
}
