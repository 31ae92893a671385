import { selectLinkedReactions, selectSourceRecords } from '@/database/queries/diaryQueries';
import {
  getSourceKey,
  listReactionSources,
  mergeRepeatedPauses,
  type SourceReaction,
} from '@/domain/diary/reactionSources';
import { formatSourceAmount } from '@/presenters/diaryText';
import type { LinkedReaction } from '@/schemas/reaction';

import type { StoreContext } from '../storeContext';

export type DiaryContext = Pick<StoreContext, 'database' | 'recordRepository'>;

export interface SourceLink extends SourceReaction {
  /** More than one when two devices each linked an entry. */
  reactions: LinkedReaction[];
}

interface SourceLinks {
  links: SourceLink[];
  /** The entries whose trial or plan exists, but does not record their reaction. */
  orphans: LinkedReaction[];
}

/** Reads each reaction in a trial, ladder or OIT plan, with the diary entries that are linked to it. */
export async function readSourceLinks({
  database,
  recordRepository,
}: DiaryContext): Promise<SourceLinks> {
  const trials = await recordRepository.listRecords({ recordType: 'foodTrial' });
  const plans = await recordRepository.listRecords({ recordType: 'oitPlan' });
  const foodsByParentId = new Map([...trials, ...plans].map(({ id, food }) => [id, food]));
  if (foodsByParentId.size === 0) {
    return { links: [], orphans: [] };
  }
  const steps = await recordRepository.listRecords({ recordType: 'ladderStep' });
  // One lock, so that no write separates the sources from their entries.
  const { records, reactions } = await database.runExclusive(async connection => ({
    records: await selectSourceRecords(connection),
    reactions: await selectLinkedReactions(connection),
  }));
  const sourceReactions = records.flatMap(record => {
    const food = foodsByParentId.get(record.parentId);
    const amountEaten = formatSourceAmount(record, steps);
    return food === undefined ? [] : listReactionSources(record, { food, amountEaten });
  });

  const links = mergeRepeatedPauses(sourceReactions).map((item): SourceLink => ({
    ...item,
    reactions: [],
  }));
  const linksByKey = new Map(links.flatMap(link => link.sourceKeys.map(key => [key, link])));
  const orphans: LinkedReaction[] = [];
  for (const reaction of reactions) {
    // A source keeps its key when a merge of two plans gives it another parent.
    const link = linksByKey.get(getSourceKey(reaction.source));
    if (link) {
      link.reactions.push(reaction);
    } else if (foodsByParentId.has(reaction.source.parentId)) {
      orphans.push(reaction);
    }
  }
  return { links, orphans };
}

/** Returns null unless a stored source records the reaction with `sourceKey`. */
export async function findSourceLink(
  context: DiaryContext,
  sourceKey: string
): Promise<SourceLink | null> {
  const { links } = await readSourceLinks(context);
  return links.find(link => link.sourceKeys.includes(sourceKey)) ?? null;
}
