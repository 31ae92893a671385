import { findReactionEntry } from '@/domain/trials/allergenHistory';
import { combineResults, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { TrialEntry } from '@/schemas/foodTrial';

export interface IntroductionSummary {
  lastEntry: TrialEntry | undefined;
  reactionEntry: TrialEntry | undefined;
}

/** Reads at most three entries, however many the introduction with `trialId` has. */
export function useIntroductionSummary(trialId: string): QueryResult<IntroductionSummary> {
  const query = {
    recordType: 'trialEntry',
    parentId: trialId,
    order: 'descending',
    limit: 1,
  } as const;
  const { data, ...result } = combineResults({
    entries: useRecords(query),
    reactionEntries: useRecords({ ...query, fieldValues: { outcome: 'reaction' } }),
    unsureEntries: useRecords({ ...query, fieldValues: { outcome: 'unsure' } }),
  });

  return {
    ...result,
    data: data && {
      lastEntry: data.entries[0],
      reactionEntry: findReactionEntry([...data.reactionEntries, ...data.unsureEntries]),
    },
  };
}
