import { isSameDay } from 'date-fns/isSameDay';

import { getSourceKey } from '@/domain/diary/reactionSources';
import { useRecord } from '@/hooks/useRecords';
import type { Reaction, ReactionSource } from '@/schemas/reaction';
import { diaryApi } from '@/store/diary/diaryApi';

/** Returns the diary entry of `target`, null if it has none, and undefined while loading. */
export function useLinkedReaction(
  target: Pick<ReactionSource, 'recordId' | 'pausedAt'>
): Reaction | null | undefined {
  const { currentData: reactions } = diaryApi.useListLinkedReactionsQuery();
  const { data: step } = useRecord('ladderStep', target.recordId);
  const { pausedAt } = target;
  const ownEntry = reactions?.find(
    ({ source }) => source && getSourceKey(source) === getSourceKey(target)
  );
  // A pause shares the entry of a try on the same day.
  const sharedEntry = reactions?.find(
    ({ source }) =>
      source &&
      pausedAt &&
      source.parentId === step?.parentId &&
      isSameDay(source.details.occurredAt, pausedAt)
  );
  return reactions && (ownEntry ?? sharedEntry ?? null);
}
