import { findReactionEntry } from '@/domain/trials/allergenHistory';
import { combineResults, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { TrialEntry } from '@/schemas/foodTrial';

export interface TrialSummary {
  lastEntry: TrialEntry | undefined;
  reactionEntry: TrialEntry | undefined;
}

/** Reads at most three entries, however many the trial or its step with `stepId` has. */
export function useTrialSummary(trialId: string, stepId?: string): QueryResult<TrialSummary> {
  const fieldValues = stepId ? { stepId } : {};
  const query = {
    recordType: 'trialEntry',
    parentId: trialId,
    order: 'descending',
    limit: 1,
  } as const;
  const { data, ...result } = combineResults({
    entries: useRecords({ ...query, fieldValues }),
    reactionEntries: useRecords({ ...query, fieldValues: { ...fieldValues, outcome: 'reaction' } }),
    unsureEntries: useRecords({ ...query, fieldValues: { ...fieldValues, outcome: 'unsure' } }),
  });

  return {
    ...result,
    data: data && {
      lastEntry: data.entries[0],
      reactionEntry: findReactionEntry([...data.reactionEntries, ...data.unsureEntries]),
    },
  };
}
