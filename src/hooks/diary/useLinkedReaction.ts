import { getSourceKey } from '@/domain/diary/reactionSources';
import type { Reaction, ReactionSource } from '@/schemas/reaction';
import { diaryApi } from '@/store/diary/diaryApi';

/** Returns the diary entry of `source`, null if it has none, and undefined while loading. */
export function useLinkedReaction(
  source: Pick<ReactionSource, 'recordId' | 'pausedAt'>
): Reaction | null | undefined {
  const { currentData: reactions } = diaryApi.useListLinkedReactionsQuery();
  const key = getSourceKey(source);
  return (
    reactions && (reactions.find(item => item.source && getSourceKey(item.source) === key) ?? null)
  );
}
